import type { ReportFilters, SalesRow } from '@persiana/contracts/reports';
import type { SaleDimension } from '@persiana/domain/reports/groupings';
import { SALE_CHANNEL_LABELS } from '@persiana/domain/sales/channels';
import { PAYMENT_METHOD_LABELS } from '@persiana/domain/sales/payments';
import { sql, type Sql } from '../../db/sql';
import type { RequestContext } from '../../http/context';
import { listReportBranchIds } from './reportScope';
import { selectPaymentTotals, selectProductTotals, selectSaleTotals } from './totals/selectTotals';

const METHOD_LABELS = { ...PAYMENT_METHOD_LABELS, exchange: 'Cambio de mercadería' };

const LABELS: Record<SaleDimension, Sql> = {
  hour: sql`key || ' h'`,
  branch: sql`(SELECT name FROM branches WHERE id = key)`,
  channel: sql`${JSON.stringify(SALE_CHANNEL_LABELS)}::json ->> key`,
  method: sql`${JSON.stringify(METHOD_LABELS)}::json ->> key`,
  seller: sql`coalesce((SELECT name FROM users WHERE id = key), 'Sin vendedor')`,
  category: sql`coalesce((SELECT name FROM categories WHERE id = key), 'Sin categoría')`,
};

const KEY_COLUMNS = {
  hour: sql`hour`,
  branch: sql`branch_id`,
  channel: sql`channel`,
  seller: sql`seller_id`,
};

function selectKeyedTotals(branchIds: string[], period: ReportFilters, dimension: SaleDimension) {
  switch (dimension) {
    case 'method':
      return sql`
        SELECT method AS key, NULL::bigint AS sale_count, sold, refunded
        FROM ${selectPaymentTotals(branchIds, period)} t`;
    case 'category':
      return sql`
        SELECT p.category_id AS key, NULL::bigint AS sale_count, sold, refunded
        FROM ${selectProductTotals(branchIds, period)} t LEFT JOIN products p ON p.id = t.product_id`;
    default:
      return sql`
        SELECT ${KEY_COLUMNS[dimension]} AS key, sale_count, sold, refunded
        FROM ${selectSaleTotals(branchIds, period)} t`;
  }
}

/** A row for each value of `dimension` that has sales in either period. */
export function listSaleGroups(
  context: RequestContext,
  dimension: SaleDimension,
  filters: ReportFilters,
  previousPeriod: ReportFilters,
) {
  const branchIds = listReportBranchIds(context, filters);
  return context.query<SalesRow>(sql`
    SELECT key::text, ${LABELS[dimension]} AS label,
      ${filters.from}::text AS "from", ${filters.to}::text AS "to",
      sum(sale_count) AS sale_count, sum(sold) AS sold, sum(refunded) AS refunded,
      sum(sold - refunded) AS total, sum(previous_total) AS previous_total
    FROM (
      SELECT key, sale_count, sold, refunded, 0 AS previous_total
      FROM (${selectKeyedTotals(branchIds, filters, dimension)}) current_period
      UNION ALL
      SELECT key, CASE WHEN sale_count IS NOT NULL THEN 0 END, 0, 0, sold - refunded
      FROM (${selectKeyedTotals(branchIds, previousPeriod, dimension)}) previous_period
    ) periods
    GROUP BY periods.key
    ORDER BY ${dimension === 'hour' ? sql`periods.key` : sql`total DESC, label`}`);
}
