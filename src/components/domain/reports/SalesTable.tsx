import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import type { SalesFilters, SalesRow } from '@persiana/contracts/reports';
import type { SaleFilters } from '@persiana/contracts/sales';
import { formatMoney } from '@persiana/domain/numbers/money';
import { formatQuantityValue } from '@persiana/domain/numbers/quantity';
import {
  isInterval,
  isVariantOption,
  SALE_GROUPING_LABELS,
  OFF_CATALOG_GROUP,
  type SaleDimension,
} from '@persiana/domain/reports/groupings';
import { ShortTable } from '@/components/ui';
import { buildMoneyColumn, NO_VALUE, openSales } from './reportParts';
import { ChangeTag } from './salesChange';

const FILTER_NAMES: Record<SaleDimension, keyof SaleFilters> = {
  hour: 'hour',
  branch: 'branchId',
  channel: 'channel',
  method: 'method',
  seller: 'sellerId',
  category: 'categoryId',
  size: 'size',
  color: 'color',
};

function renderChange(row: SalesRow) {
  return <ChangeTag current={row.total} previous={row.previousTotal} />;
}

export function SalesTable({ rows, filters }: { rows: SalesRow[]; filters: SalesFilters }) {
  const { t } = useTranslation('reports');
  const { groupBy, branchId } = filters;
  const hasCounts = rows.some(({ saleCount }) => saleCount !== null);

  function openRowSales({ key, from, to }: SalesRow): void {
    if (isInterval(groupBy)) openSales({ from, to, branchId });
    else if (key === OFF_CATALOG_GROUP.key) openSales({ from, to, branchId, lineKind: key });
    else openSales({ from, to, branchId, [FILTER_NAMES[groupBy]]: key });
  }

  return (
    <ShortTable<SalesRow>
      items={isInterval(groupBy) ? [...rows].reverse() : rows}
      onPressItem={openRowSales}
      columns={compact([
        { title: SALE_GROUPING_LABELS[groupBy], flex: 1.3, render: (row: SalesRow) => row.label },
        hasCounts && {
          title: t('sales.count'),
          flex: 0.5,
          isNumeric: true,
          render: (row: SalesRow) => row.saleCount,
        },
        isVariantOption(groupBy) && {
          title: t('quantity'),
          flex: 0.6,
          isNumeric: true,
          render: ({ quantity }: SalesRow) =>
            quantity === null ? NO_VALUE : formatQuantityValue(quantity),
        },
        buildMoneyColumn<SalesRow>(t('sales.refunded'), (row) => row.refunded || null),
        buildMoneyColumn<SalesRow>(t('sales.total'), (row) => row.total),
        buildMoneyColumn<SalesRow>(t('sales.previous'), (row) => row.previousTotal),
        { title: t('sales.change'), flex: 0.8, isNumeric: true, render: renderChange },
      ])}
      describeItem={(row) => ({
        title: row.label,
        subtitle: compact([
          row.saleCount !== null && t('saleCount', { count: row.saleCount }),
          row.quantity !== null &&
            t('sales.quantity', { quantity: formatQuantityValue(row.quantity) }),
          row.refunded > 0 && t('sales.refundedAmount', { amount: formatMoney(row.refunded) }),
          row.previousTotal !== 0 &&
            t('sales.previousAmount', { amount: formatMoney(row.previousTotal) }),
        ]).join('\n'),
        value: formatMoney(row.total),
        status: renderChange(row),
      })}
    />
  );
}
