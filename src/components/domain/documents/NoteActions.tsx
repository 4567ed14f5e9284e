/** The ways to correct an authorized invoice, which itself never changes. */
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { DocumentDetail } from '@persiana/contracts/documentSchemas';
import { ListRow, RowPanel, Section } from '@/components/ui';
import { showToast } from '@/stores/useFeedbackStore';
import { CreditNoteSheet, DebitNoteSheet } from './NoteSheets';

export function NoteActions({ invoice }: { invoice: DocumentDetail }) {
  const { t } = useTranslation('documents');
  const [sheet, setSheet] = useState<'creditNote' | 'debitNote' | null>(null);
  const isCreditable = invoice.creditedAmount < invoice.total;
  const sheetProps = {
    invoice,
    onClose: () => setSheet(null),
    onIssued() {
      setSheet(null);
      showToast(t('note.issued'));
    },
  };
  return (
    <Section title={t('note.section')}>
      <RowPanel>
        {isCreditable && (
          <ListRow
            icon="return-down-back-outline"
            title={t('note.refund')}
            subtitle={t('note.hints.refund')}
            onPress={() => router.push(`/sales/refund?saleId=${invoice.saleId}`)}
          />
        )}
        {isCreditable && (
          <ListRow
            icon="remove-circle-outline"
            title={t('note.creditNote')}
            subtitle={t('note.hints.creditNote')}
            onPress={() => setSheet('creditNote')}
          />
        )}
        <ListRow
          icon="add-circle-outline"
          title={t('note.debitNote')}
          subtitle={t('note.hints.debitNote')}
          onPress={() => setSheet('debitNote')}
        />
      </RowPanel>
      {sheet === 'creditNote' && <CreditNoteSheet {...sheetProps} />}
      {sheet === 'debitNote' && <DebitNoteSheet {...sheetProps} />}
    </Section>
  );
}
