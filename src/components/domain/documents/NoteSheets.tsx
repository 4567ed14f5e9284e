import { useTranslation } from 'react-i18next';
import { documentNotesApi } from '@persiana/contracts/documentNotes';
import type { DocumentDetail } from '@persiana/contracts/documentSchemas';
import { formatMoney } from '@persiana/domain/numbers/money';
import { DEFAULT_VAT_RATE, VAT_OPTIONS } from '@persiana/domain/tax/vat';
import { ChoiceField, FormSheet, MoneyField, SwitchField, TextField } from '@/components/forms';
import { Notice } from '@/components/ui';
import { useApiForm } from '@/hooks/useApiForm';

interface NoteSheetProps {
  invoice: DocumentDetail;
  onIssued(): void;
  onClose(): void;
}

export function CreditNoteSheet({ invoice, onIssued, onClose }: NoteSheetProps) {
  const { t } = useTranslation('documents');
  const amount = invoice.total - invoice.creditedAmount;
  const form = useApiForm(documentNotesApi.createCreditNote, {
    defaultValues: {
      invoiceId: invoice.id,
      amount,
      reason: '',
      postsToAccount: invoice.customerId !== null,
    },
    onSuccess: onIssued,
  });
  return (
    <FormSheet
      form={form}
      title={t('note.creditNote')}
      submitLabel={t('note.submit.creditNote')}
      onClose={onClose}
    >
      <MoneyField
        form={form}
        name="amount"
        label={t('note.amount')}
        hint={t('note.creditHint', { amount: formatMoney(amount) })}
      />
      <TextField form={form} name="reason" label={t('note.reason')} />
      {invoice.customerId !== null && (
        <SwitchField
          form={form}
          name="postsToAccount"
          label={t('note.postsToAccount.creditNote')}
        />
      )}
      <Notice tone="caution" message={`${t('note.keepsSale')} ${t('note.movesNothing')}`} />
    </FormSheet>
  );
}

export function DebitNoteSheet({ invoice, onIssued, onClose }: NoteSheetProps) {
  const { t } = useTranslation('documents');
  const form = useApiForm(documentNotesApi.createDebitNote, {
    defaultValues: {
      invoiceId: invoice.id,
      reason: '',
      vatRate: DEFAULT_VAT_RATE,
      postsToAccount: invoice.customerId !== null,
    },
    onSuccess: onIssued,
  });
  return (
    <FormSheet
      form={form}
      title={t('note.debitNote')}
      submitLabel={t('note.submit.debitNote')}
      onClose={onClose}
    >
      <MoneyField form={form} name="amount" label={t('note.amount')} hint={t('note.debitHint')} />
      {invoice.letter !== 'C' && (
        <ChoiceField form={form} name="vatRate" label={t('note.vatRate')} options={VAT_OPTIONS} />
      )}
      <TextField form={form} name="reason" label={t('note.reason')} />
      {invoice.customerId !== null && (
        <SwitchField form={form} name="postsToAccount" label={t('note.postsToAccount.debitNote')} />
      )}
      <Notice message={t('note.movesNothing')} />
    </FormSheet>
  );
}
