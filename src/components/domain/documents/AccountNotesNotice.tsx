/** Manual notes belong to no product or seller, so reports state them beside their own totals. */
import { useTranslation } from 'react-i18next';
import { documentNotesApi } from '@persiana/contracts/documentNotes';
import type { ReportFilters } from '@persiana/contracts/reports';
import { formatMoney } from '@persiana/domain/numbers/money';
import { Notice } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';

export function AccountNotesNotice({ filters }: { filters: ReportFilters }) {
  const { t } = useTranslation('documents');
  const { data: totals } = useApiQuery(documentNotesApi.getAccountNoteTotals, filters);
  if (!totals) return null;
  const amounts = (['credited', 'debited'] as const)
    .filter((name) => totals[name] !== 0)
    .map((name) => t(`note.report.${name}`, { amount: formatMoney(totals[name]) }));
  if (amounts.length === 0) return null;
  return <Notice tone="caution" message={[t('note.report.excluded'), ...amounts].join(' ')} />;
}
