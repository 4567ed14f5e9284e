import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { STORE_PATH_PREFIX } from '@persiana/domain/store/addresses';
import { FormSheet, TextField } from '@/components/forms';
import { AppText } from '@/components/ui';
import { useDraftForm, type StoreSheetProps } from '@/hooks/store/useDraftForm';
import { getServerUrl } from '@/services/api/serverUrl';

export function AddressSheet(props: StoreSheetProps) {
  const { t } = useTranslation('store', { keyPrefix: 'address' });
  const form = useDraftForm(props);
  const slug = useWatch({ control: form.control, name: 'slug' });
  return (
    <FormSheet form={form} title={t('title')} onClose={props.onClose}>
      <TextField
        form={form}
        name="slug"
        label={t('slug')}
        hint={t('hint')}
        autoCapitalize="none"
        autoCorrect={false}
        submitsOnEnter
      />
      <AppText variant="number">{`${getServerUrl()}${STORE_PATH_PREFIX}/${slug}`}</AppText>
    </FormSheet>
  );
}
