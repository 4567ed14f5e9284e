import { useTranslation } from 'react-i18next';
import {
  reportsApi,
  type ReportFilters,
  type SalesFilters,
  type SalesReport,
  type SalesRow,
} from '@persiana/contracts/reports';
import { formatAxisLabel } from '@persiana/domain/reports/dateLabels';
import {
  isInterval,
  SALE_GROUPING_LABELS,
  SALE_GROUPINGS,
  type SaleGrouping,
} from '@persiana/domain/reports/groupings';
import { formatRange } from '@persiana/domain/reports/intervals';
import { AppText, ChoiceChips, Panel, QueryView } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { AmountChart } from './AmountChart';
import { NoSalesView } from './NoSalesView';
import { SalesAdjustments } from './SalesAdjustments';
import { SalesTable } from './SalesTable';
import { SalesTiles } from './SalesTiles';

interface SalesReportViewProps {
  filters: ReportFilters;
  groupBy: SaleGrouping;
  onChangeGrouping(grouping: SaleGrouping): void;
}

function SalesChart({ rows, groupBy }: { rows: SalesRow[]; groupBy: SaleGrouping }) {
  const { t } = useTranslation('reports');
  if (!isInterval(groupBy) && groupBy !== 'hour') return null;
  return (
    <Panel>
      <AmountChart
        label={t('views.sales')}
        items={rows}
        getAxisLabel={(row) =>
          isInterval(groupBy) ? formatAxisLabel(row.from, groupBy) : row.label
        }
        series={[
          { label: t('sales.previous'), color: 'brandLine', getAmount: (row) => row.previousTotal },
          { label: t('sales.current'), color: 'brand', getAmount: (row) => row.total },
        ]}
      />
    </Panel>
  );
}

function SalesBreakdown({ filters }: { filters: SalesFilters }) {
  const { t } = useTranslation('reports');
  const query = useApiQuery(reportsApi.getSalesReport, filters);
  // The tiles above already carry the stale marker.
  return (
    <QueryView query={{ ...query, staleSince: null }}>
      {({ rows, previousPeriod }) => (
        <>
          <SalesChart rows={rows} groupBy={filters.groupBy} />
          <AppText variant="caption">
            {t('sales.basis', { period: formatRange(previousPeriod) })}
          </AppText>
          <SalesTable rows={rows} filters={filters} />
        </>
      )}
    </QueryView>
  );
}

function isEmpty({ totals, adjustments }: SalesReport): boolean {
  return [totals.sold, totals.refunded, ...Object.values(adjustments)].every(
    (amount) => amount === 0,
  );
}

export function SalesReportView({ filters, groupBy, onChangeGrouping }: SalesReportViewProps) {
  const { t } = useTranslation('reports');
  // A read of their own keeps the tiles and the chips in place while another grouping loads.
  const query = useApiQuery(reportsApi.getSalesReport, { ...filters, groupBy: 'month' });
  if (query.data && isEmpty(query.data)) return <NoSalesView />;
  return (
    <QueryView query={query}>
      {(report) => (
        <>
          <SalesTiles report={report} filters={filters} />
          <SalesAdjustments adjustments={report.adjustments} />
          <ChoiceChips
            scrolls
            label={t('sales.groupBy')}
            options={SALE_GROUPINGS.map((value) => ({ value, label: SALE_GROUPING_LABELS[value] }))}
            value={groupBy}
            onChange={onChangeGrouping}
          />
          <SalesBreakdown filters={{ ...filters, groupBy }} />
        </>
      )}
    </QueryView>
  );
}
