import type { ReportFilters, SalesRow } from '@persiana/contracts/reports';
import {
  isVariantOption,
  OFF_CATALOG_GROUP,
  UNASSIGNED_KEY,
  UNASSIGNED_LABELS,
  type SaleDimension,
} from '@persiana/domain/reports/groupings';
import { SALE_CHANNEL_LABELS } from '@persiana/domain/sales/channels';
import { SETTLEMENT_METHOD_LABELS } from '@persiana/domain/sales/payments';
import { sql, type Sql } from '../../db/sql';
import type { RequestContext } from '../../http/context';
import { buildOptionSql } from '../sales';
import { listReportBranchIds } from './reportScope';
import { selectPaymentTotals, selectProductTotals, selectSaleTotals } from './totals/selectTotals';

function buildGoodsLabel(name: Sql, unassignedLabel: string): Sql {
  return sql`CASE key WHEN ${OFF_CATALOG_GROUP.key} THEN ${OFF_CATALOG_GROUP.label}
    ELSE coalesce(${name}, ${unassignedLabel}) END`;
}

const LABELS: Record<SaleDimension, Sql> = {
  hour: sql`key || ' h'`,
  branch: sql`(SELECT name FROM branches WHERE id = key)`,
  channel: sql`${JSON.stringify(SALE_CHANNEL_LABELS)}::json ->> key`,
  method: sql`${JSON.stringify(SETTLEMENT_METHOD_LABELS)}::json ->> key`,
  seller: sql`coalesce((SELECT name FROM users WHERE id = key), ${UNASSIGNED_LABELS.seller})`,
  category: buildGoodsLabel(
    sql`(SELECT name FROM categories WHERE id = key::uuid)`,
    UNASSIGNED_LABELS.category,
  ),
  size: buildGoodsLabel(sql`key`, UNASSIGNED_LABELS.size),
  color: buildGoodsLabel(sql`key`, UNASSIGNED_LABELS.color),
};

const KEYS: Record<SaleDimension, Sql> = {
  hour: sql`hour`,
  branch: sql`branch_id`,
  channel: sql`channel`,
  method: sql`method`,
  seller: sql`seller_id`,
  category: sql`(SELECT category_id::text FROM products WHERE id = v.product_id)`,
  size: buildOptionSql('size'),
  color: buildOptionSql('color'),
};

/** Rows of `(key, sale_count, quantity, sold, refunded)`. */
function selectKeyedTotals(branchIds: string[], period: ReportFilters, dimension: SaleDimension) {
  const key = KEYS[dimension];
  if (dimension === 'method') {
    return sql`
      SELECT ${key} AS key, NULL::bigint AS sale_count, NULL::bigint AS quantity, sold, refunded
      FROM ${selectPaymentTotals(branchIds, period)} t`;
  }
  if (dimension === 'category' || isVariantOption(dimension)) {
    // A category, like the goods with no size, can mix units, kilos and metres.
    const hasQuantity = sql`${isVariantOption(dimension)}::boolean AND ${key} IS NOT NULL`;
    return sql`
      SELECT CASE WHEN v.id IS NULL THEN ${OFF_CATALOG_GROUP.key} ELSE ${key} END AS key,
        NULL::bigint AS sale_count, CASE WHEN ${hasQuantity} THEN quantity END AS quantity,
        sold, refunded
      FROM (
        SELECT variant_id, sum(quantity) AS quantity, sum(sold) AS sold, sum(refunded) AS refunded
        FROM ${selectProductTotals(branchIds, period)} t GROUP BY variant_id
      ) t LEFT JOIN variants v ON v.id = t.variant_id`;
  }
  return sql`
    SELECT ${key} AS key, sale_count, NULL::bigint AS quantity, sold, refunded
    FROM ${selectSaleTotals(branchIds, period)} t`;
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
    SELECT coalesce(key::text, ${UNASSIGNED_KEY}) AS key, ${LABELS[dimension]} AS label,
      ${filters.from}::text AS "from", ${filters.to}::text AS "to",
      sum(sale_count) AS sale_count, sum(quantity) AS quantity, sum(sold) AS sold,
      sum(refunded) AS refunded, sum(sold - refunded) AS total, sum(previous_total) AS previous_total
    FROM (
      SELECT key, sale_count, quantity, sold, refunded, 0 AS previous_total
      FROM (${selectKeyedTotals(branchIds, filters, dimension)}) current_period
      UNION ALL
      -- Multiplying by zero keeps a NULL.
      SELECT key, sale_count * 0, quantity * 0, 0, 0, sold - refunded
      FROM (${selectKeyedTotals(branchIds, previousPeriod, dimension)}) previous_period
    ) periods
    GROUP BY periods.key
    ORDER BY ${dimension === 'hour' ? sql`periods.key` : sql`total DESC, label`}`);
}
