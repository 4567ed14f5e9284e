import { useTranslation } from 'react-i18next';
import type { ReportFilters, SalesReport } from '@persiana/contracts/reports';
import { formatMoney } from '@persiana/domain/numbers/money';
import { formatQuantityValue, ONE_UNIT } from '@persiana/domain/numbers/quantity';
import { computeAverage } from '@persiana/domain/reports/figures';
import { Columns, FigureTile } from '@/components/ui';
import { openSales } from './reportParts';
import { formatChange } from './salesChange';

type Totals = SalesReport['totals'];

const FIGURES = [
  { name: 'total', format: formatMoney, getValue: ({ total }: Totals) => total },
  {
    name: 'count',
    format: (count: number) => formatQuantityValue(count * ONE_UNIT),
    getValue: ({ saleCount }: Totals) => saleCount,
  },
  {
    name: 'average',
    format: formatMoney,
    getValue: ({ total, saleCount }: Totals) => computeAverage(total, saleCount),
  },
  { name: 'refunded', format: formatMoney, getValue: ({ refunded }: Totals) => refunded },
] as const;

export function SalesTiles({ report, filters }: { report: SalesReport; filters: ReportFilters }) {
  const { t } = useTranslation('reports');
  return (
    <Columns minWidth={150}>
      {FIGURES.map(({ name, format, getValue }) => {
        const change = formatChange(getValue(report.totals), getValue(report.previousTotals));
        return (
          <FigureTile
            key={name}
            label={t(`sales.${name}`)}
            value={format(getValue(report.totals))}
            caption={change ? t('sales.versusPrevious', { change }) : t('sales.noComparison')}
            color={name === 'total' ? 'brand' : undefined}
            onPress={() => openSales(filters)}
          />
        );
      })}
    </Columns>
  );
}
