import { useTranslation } from 'react-i18next';
import { reportsApi, type ReportFilters, type SalesRow } from '@persiana/contracts/reports';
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

export function SalesReportView({ filters, groupBy, onChangeGrouping }: SalesReportViewProps) {
  const { t } = useTranslation('reports');
  const input = { ...filters, groupBy };
  const query = useApiQuery(reportsApi.getSalesReport, input);
  return (
    <QueryView query={query}>
      {(report) => (
        <>
          <SalesTiles report={report} filters={filters} />
          {report.totals.sold === 0 && report.totals.refunded === 0 ? (
            <NoSalesView />
          ) : (
            <>
              <ChoiceChips
                scrolls
                label={t('sales.groupBy')}
                options={SALE_GROUPINGS.map((value) => ({
                  value,
                  label: SALE_GROUPING_LABELS[value],
                }))}
                value={groupBy}
                onChange={onChangeGrouping}
              />
              <SalesChart rows={report.rows} groupBy={groupBy} />
              <AppText variant="caption">
                {t('sales.basis', { period: formatRange(report.previousPeriod) })}
              </AppText>
              <SalesTable rows={report.rows} filters={input} />
            </>
          )}
        </>
      )}
    </QueryView>
  );
}
