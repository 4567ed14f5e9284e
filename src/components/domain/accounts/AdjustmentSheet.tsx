import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { accountsApi } from '@persiana/contracts/accounts';
import { ChoiceField, DateField, FormSheet, MoneyField, TextField } from '@/components/forms';
import { Notice } from '@/components/ui';
import { useApiForm } from '@/hooks/useApiForm';

const KINDS = accountsApi.adjustAccount.input.shape.kind.options;

export function AdjustmentSheet({ customerId, onClose }: { customerId: string; onClose(): void }) {
  const { t } = useTranslation('customers');
  const form = useApiForm(accountsApi.adjustAccount, {
    defaultValues: { customerId, kind: 'charge' },
    onSuccess: onClose,
  });
  const kind = useWatch({ control: form.control, name: 'kind' });
  return (
    <FormSheet
      form={form}
      title={t('adjustment.action')}
      submitLabel={t('adjustment.submit')}
      onClose={onClose}
    >
      <Notice message={t('adjustment.hint')} />
      <ChoiceField
        form={form}
        name="kind"
        label={t('adjustment.kind')}
        options={KINDS.map((value) => ({ value, label: t(`adjustment.${value}`) }))}
      />
      <MoneyField form={form} name="amount" label={t('collection.amount')} />
      <TextField
        form={form}
        name="note"
        label={t('adjustment.note')}
        hint={t('adjustment.noteHint')}
      />
      {kind === 'charge' && (
        <DateField form={form} name="dueDate" label={t('adjustment.dueDate')} isOptional />
      )}
    </FormSheet>
  );
}
