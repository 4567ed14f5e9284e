import { useTranslation } from 'react-i18next';
import { wholesaleApi } from '@persiana/contracts/wholesale';
import { FormSheet, TextField } from '@/components/forms';
import { AppText } from '@/components/ui';
import { useApiForm } from '@/hooks/useApiForm';
import { showToast } from '@/stores/useFeedbackStore';

interface RequestSheetProps {
  /** Omit it to ask for the supplier's code. */
  supplier?: { name: string; code: string };
  onSent?(): void;
  onClose(): void;
}

export function RequestSheet({ supplier, onSent, onClose }: RequestSheetProps) {
  const { t } = useTranslation('wholesale');
  const form = useApiForm(wholesaleApi.requestAffiliation, {
    defaultValues: { code: supplier?.code ?? '' },
    onSuccess() {
      showToast(t('request.done'));
      onClose();
      onSent?.();
    },
  });
  return (
    <FormSheet
      form={form}
      title={t('request.title')}
      submitLabel={t('request.submit')}
      onClose={onClose}
    >
      {supplier ? (
        <AppText variant="heading">{supplier.name}</AppText>
      ) : (
        <TextField
          form={form}
          name="code"
          label={t('request.code')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      )}
      <TextField form={form} name="message" label={t('request.message')} isOptional multiline />
      <AppText color="muted">{t('request.privacy')}</AppText>
    </FormSheet>
  );
}
