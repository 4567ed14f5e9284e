/** Explains the amounts by which sales differ from the VAT book and from the returns on record. */
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { SalesReport } from '@persiana/contracts/reports';
import { formatMoney } from '@persiana/domain/numbers/money';
import { Notice } from '@/components/ui';

const NOTE_FIELDS = ['creditNotes', 'debitNotes'] as const;

export function SalesAdjustments({ adjustments }: Pick<SalesReport, 'adjustments'>) {
  const { t } = useTranslation('reports');
  const notes = NOTE_FIELDS.filter((field) => adjustments[field] !== 0).map((field) =>
    t(`sales.${field}`, { amount: formatMoney(adjustments[field]) }),
  );
  return (
    <>
      {notes.length > 0 && <Notice message={[...notes, t('sales.notesBasis')].join(' ')} />}
      {adjustments.exchangePayouts !== 0 && (
        <Notice
          tone="caution"
          message={t('sales.exchangePayouts', { amount: formatMoney(adjustments.exchangePayouts) })}
          action={{ label: t('sales.showReviews'), onPress: () => router.push('/offline/reviews') }}
        />
      )}
    </>
  );
}
