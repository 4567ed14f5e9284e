import { useTranslation } from 'react-i18next';
import { accountsApi, type AccountStatement } from '@persiana/contracts/accounts';
import { EmailField, FormSheet } from '@/components/forms';
import { useApiForm } from '@/hooks/useApiForm';
import { useWorkspace } from '@/hooks/useWorkspace';
import { showToast } from '@/stores/useFeedbackStore';

interface EmailStatementSheetProps {
  statement: AccountStatement;
  onClose(): void;
}

export function EmailStatementSheet({
  statement: { customer, from, to },
  onClose,
}: EmailStatementSheetProps) {
  const { t } = useTranslation('customers');
  const { branch } = useWorkspace();
  const form = useApiForm(accountsApi.emailStatement, {
    defaultValues: {
      customerId: customer.id,
      branchId: branch.id,
      from,
      to,
      email: customer.email ?? '',
    },
    onSuccess(_output, { email }) {
      showToast(t('statement.sent', { email }));
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title={t('statement.email')}
      submitLabel={t('statement.send')}
      onClose={onClose}
    >
      <EmailField form={form} name="email" label={t('form.email')} submitsOnEnter />
    </FormSheet>
  );
}
