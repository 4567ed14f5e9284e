import { useTranslation } from 'react-i18next';
import { ImagePickerField } from '@/components/domain/images/ImagePickerField';
import { EmailField, FormSheet, TextField } from '@/components/forms';
import { AppText, Columns } from '@/components/ui';
import { useDraftForm, type StoreSheetProps } from '@/hooks/store/useDraftForm';

const COLOR_FIELDS = ['brandColor', 'backgroundColor'] as const;

export function BrandSheet(props: StoreSheetProps) {
  const { t } = useTranslation('store', { keyPrefix: 'brand' });
  const form = useDraftForm(props);
  return (
    <FormSheet form={form} title={t('title')} onClose={props.onClose}>
      <TextField form={form} name="name" label={t('name')} />
      <ImagePickerField form={form} name="logoImageId" label={t('logo')} isOptional />
      <Columns minWidth={140}>
        {COLOR_FIELDS.map((name) => (
          <TextField
            key={name}
            form={form}
            name={name}
            label={t(name)}
            autoCapitalize="characters"
            autoCorrect={false}
            isNumeric
          />
        ))}
      </Columns>
      <AppText variant="caption">{t('colorHint')}</AppText>
      <TextField
        form={form}
        name="description"
        label={t('description')}
        hint={t('descriptionHint')}
        multiline
        isOptional
      />
      <TextField form={form} name="phone" label={t('phone')} inputMode="tel" isOptional />
      <EmailField form={form} name="email" label={t('email')} isOptional />
    </FormSheet>
  );
}
