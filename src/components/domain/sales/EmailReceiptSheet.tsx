import { useTranslation } from 'react-i18next';
import { salesApi } from '@persiana/contracts/sales';
import { EmailField, FormSheet } from '@/components/forms';
import { useApiForm } from '@/hooks/useApiForm';
import { showToast } from '@/stores/useFeedbackStore';

interface EmailReceiptSheetProps {
  saleId: string;
  defaultEmail: string;
  onClose(): void;
}

export function EmailReceiptSheet({ saleId, defaultEmail, onClose }: EmailReceiptSheetProps) {
  const { t } = useTranslation('sales');
  const form = useApiForm(salesApi.emailReceipt, {
    defaultValues: { saleId, email: defaultEmail },
    onSuccess(_output, { email }) {
      showToast(t('receipt.sent', { email }));
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title={t('receipt.email')}
      submitLabel={t('receipt.send')}
      onClose={onClose}
    >
      <EmailField form={form} name="email" label={t('receipt.address')} autoFocus submitsOnEnter />
    </FormSheet>
  );
}
