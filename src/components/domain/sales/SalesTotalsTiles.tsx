import { useTranslation } from 'react-i18next';
import { salesApi, type SaleFilters } from '@persiana/contracts/sales';
import { formatMoney } from '@persiana/domain/numbers/money';
import { Columns, FigureTile } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { usePermission } from '@/hooks/useWorkspace';

export function SalesTotalsTiles({ filters }: { filters: SaleFilters }) {
  const { t } = useTranslation('sales');
  const includesAllUsers = usePermission('reports.view');
  const { data: totals } = useApiQuery(salesApi.getSalesTotals, filters);
  if (!totals || totals.count === 0) return null;
  return (
    <Columns minWidth={150}>
      <FigureTile
        label={t(includesAllUsers ? 'totals.sold' : 'totals.soldByUser')}
        value={formatMoney(totals.total)}
        caption={t('totals.count', { count: totals.count })}
        color="good"
      />
      <FigureTile
        label={t('totals.refunded')}
        value={formatMoney(totals.refundedTotal)}
        caption={t('totals.net', { amount: formatMoney(totals.total - totals.refundedTotal) })}
      />
    </Columns>
  );
}
