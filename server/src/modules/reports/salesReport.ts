import type { ReportFilters, SalesFilters, SalesReport } from '@persiana/contracts/reports';
import { formatIntervalLabel } from '@persiana/domain/reports/dateLabels';
import { sumFields } from '@persiana/domain/reports/figures';
import {
  isInterval,
  isVariantOption,
  SALE_GROUPING_LABELS,
} from '@persiana/domain/reports/groupings';
import {
  countDays,
  includesDate,
  shiftRange,
  splitPeriod,
  type DateRange,
} from '@persiana/domain/reports/intervals';
import { formatDate, type IsoDate } from '@persiana/domain/time';
import { sql } from '../../db/sql';
import type { RequestContext } from '../../http/context';
import { listSaleGroups } from './listSaleGroups';
import { buildReportFile, listReportBranchIds, toMoneyCells } from './reportScope';
import { selectExchangePayouts, selectNoteEntries } from './totals/selectAdjustments';
import { selectSaleTotals } from './totals/selectTotals';

type DailySales = SalesReport['totals'] & { date: IsoDate };

function listDailySales(context: RequestContext, filters: ReportFilters) {
  return context.query<DailySales>(sql`
    SELECT date, sum(sale_count) AS sale_count, sum(sold) AS sold, sum(refunded) AS refunded,
      sum(sold - refunded) AS total
    FROM ${selectSaleTotals(listReportBranchIds(context, filters), filters)} t GROUP BY date`);
}

async function sumAdjustments(context: RequestContext, filters: ReportFilters) {
  const branchIds = listReportBranchIds(context, filters);
  const [adjustments] = await context.query<SalesReport['adjustments']>(sql`
    SELECT coalesce(sum(total) FILTER (WHERE kind = 'creditNote'), 0) AS credit_notes,
      coalesce(sum(total) FILTER (WHERE kind = 'debitNote'), 0) AS debit_notes,
      (SELECT coalesce(sum(amount), 0) FROM ${selectExchangePayouts(branchIds, filters)} p) AS exchange_payouts
    FROM ${selectNoteEntries(branchIds, filters)} n`);
  if (!adjustments) throw new Error(`The adjustments from ${filters.from} returned no row`);
  return adjustments;
}

function sumDays(days: DailySales[], range: DateRange) {
  const includedDays = days.filter(({ date }) => includesDate(range, date));
  return sumFields(includedDays, ['saleCount', 'sold', 'refunded', 'total']);
}

export async function getSalesReport(
  context: RequestContext,
  filters: SalesFilters,
): Promise<SalesReport> {
  const { groupBy } = filters;
  const dayCount = countDays(filters);
  const previousPeriod = shiftRange(filters, -dayCount);
  const days = await listDailySales(context, { ...filters, from: previousPeriod.from });
  const rows = isInterval(groupBy)
    ? splitPeriod(filters, groupBy).map((range) => ({
        ...range,
        ...sumDays(days, range),
        key: range.from,
        quantity: null,
        label: formatIntervalLabel(range, groupBy),
        previousTotal: sumDays(days, shiftRange(range, -dayCount)).total,
      }))
    : await listSaleGroups(context, groupBy, filters, previousPeriod);
  const totals = sumDays(days, filters);
  const previousTotals = sumDays(days, previousPeriod);
  const adjustments = await sumAdjustments(context, filters);
  return { totals, previousPeriod, previousTotals, rows, adjustments };
}

const FIGURE_TITLES = ['Vendido', 'Devoluciones', 'Total', 'Período anterior'];

export async function exportSalesReport(context: RequestContext, filters: SalesFilters) {
  const { rows } = await getSalesReport(context, filters);
  const countTitle = isVariantOption(filters.groupBy) ? 'Cantidad' : 'Ventas';
  return buildReportFile('ventas', filters, [
    [SALE_GROUPING_LABELS[filters.groupBy], 'Desde', 'Hasta', countTitle, ...FIGURE_TITLES],
    ...rows.map((row) => [
      row.label,
      formatDate(row.from),
      formatDate(row.to),
      row.quantity === null ? row.saleCount : { quantity: row.quantity },
      ...toMoneyCells(row.sold, row.refunded, row.total, row.previousTotal),
    ]),
  ]);
}
