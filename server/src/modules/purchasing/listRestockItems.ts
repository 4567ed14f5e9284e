import { groupBy, omit } from 'es-toolkit';
import type { ParsedInputOf } from '@persiana/contracts/core/endpoint';
import type { purchasingApi, RestockItem } from '@persiana/contracts/purchasing';
import { MAX_LINE_COUNT } from '@persiana/contracts/stock';
import {
  planRestock,
  REORDER_DAYS,
  SALES_WINDOW_DAYS,
  type StockPosition,
} from '@persiana/domain/purchasing/planRestock';
import { getBusinessDate, getDateInterval, shiftDate } from '@persiana/domain/time';
import { buildFilter, sql, type Sql } from '../../db/sql';
import type { RequestContext } from '../../http/context';
import { buildAnyBranchSql, buildAvailableSql, queryVariantRows } from '../stock';

type RestockFilter = ParsedInputOf<typeof purchasingApi.listRestockItems>;
type Candidate = StockPosition & Omit<RestockItem, 'transfers' | 'purchase'>;

/** The lots `l` with their movements `m` that count as recent sales. */
function buildRecentSalesSource(): Sql {
  const { start } = getDateInterval(shiftDate(getBusinessDate(), 1 - SALES_WINDOW_DAYS));
  return sql`stock_lots l JOIN stock_movements m
    ON m.lot_id = l.id AND m.reason IN ('sale', 'return') AND m.occurred_at >= ${start}`;
}

/** A lateral join that gives the `StockPosition` of `variants v` at `branches b`, named `pos`. */
function buildPositionJoin(): Sql {
  // OFFSET 0 keeps PostgreSQL from repeating these subqueries for each use of their columns.
  return sql`CROSS JOIN LATERAL (
    SELECT b.id AS branch_id, v.id AS variant_id, pending.incoming,
      ${buildAvailableSql(sql`b.id`, sql`v.id`)} - pending.outgoing AS available,
      (SELECT minimum FROM stock_minimums WHERE branch_id = b.id AND variant_id = v.id) AS minimum,
      (SELECT greatest(-sum(m.quantity), 0)
        FROM ${buildRecentSalesSource()} WHERE l.variant_id = v.id AND l.branch_id = b.id) AS sold
    FROM (
      SELECT
        coalesce(sum(l.quantity - l.received - l.resolved) FILTER (WHERE t.to_branch_id = b.id), 0)
          AS incoming,
        coalesce(sum(l.quantity) FILTER (WHERE t.from_branch_id = b.id AND t.status = 'draft'), 0)
          AS outgoing
      FROM transfer_lines l JOIN transfers t ON t.id = l.transfer_id
      WHERE l.variant_id = v.id AND l.quantity > l.received + l.resolved AND t.status <> 'cancelled'
    ) pending
    OFFSET 0
  ) pos`;
}

/** The ids of the variants at or under their reorder point, in one pass over the branch. */
function buildReorderQuery(branchId: string): Sql {
  return sql`
    SELECT variant_id FROM (
      SELECT variant_id, minimum AS reorder_point FROM stock_minimums WHERE branch_id = ${branchId}
      UNION ALL
      SELECT l.variant_id, round(-sum(m.quantity) * ${REORDER_DAYS} / ${SALES_WINDOW_DAYS})::bigint
      FROM ${buildRecentSalesSource()} WHERE l.branch_id = ${branchId}
      GROUP BY l.variant_id HAVING sum(m.quantity) < 0
    ) demand GROUP BY variant_id
    HAVING ${buildAvailableSql(sql`${branchId}`, sql`demand.variant_id`)} <= max(reorder_point)`;
}

/** The most urgent variants, and one more than fits the list if there is one. */
function listCandidates(context: RequestContext, { branchId, supplierId }: RestockFilter) {
  return queryVariantRows<Candidate>(
    context,
    sql`
    SELECT pos.*, p.name, v.attrs, p.unit, p.sku, p.cost, v.barcode, s.id AS supplier_id, s.name AS supplier_name
    FROM products p
    JOIN variants v ON v.product_id = p.id
    JOIN branches b ON b.id = ${branchId}
    LEFT JOIN suppliers s ON s.id = p.supplier_id AND NOT s.is_archived
    ${buildPositionJoin()}
    WHERE p.business_id = ${context.businessId} AND NOT p.is_archived AND NOT v.is_archived
      AND v.id = ANY (ARRAY(${buildReorderQuery(branchId)}))
      ${buildFilter(supplierId, sql`p.supplier_id = ${supplierId}`)}
    ORDER BY pos.available + pos.incoming, pos.sold DESC, v.id
    LIMIT ${MAX_LINE_COUNT + 1}`,
  );
}

export async function listRestockItems(context: RequestContext, filter: RestockFilter) {
  const { branchId } = filter;
  const candidates = await listCandidates(context, filter);
  const otherPositions = await context.query<StockPosition & { variantId: string }>(sql`
    SELECT pos.* FROM variants v CROSS JOIN branches b ${buildPositionJoin()}
    WHERE v.id = ANY (${candidates.map(({ variantId }) => variantId)}::uuid[])
      AND b.id = ${buildAnyBranchSql(context)} AND b.id <> ${branchId}
    ORDER BY b.id`);
  const positionsByVariant = groupBy(otherPositions, (position) => position.variantId);

  const items = candidates.slice(0, MAX_LINE_COUNT).map((candidate) => ({
    ...omit(candidate, ['branchId']),
    ...planRestock(candidate, positionsByVariant[candidate.variantId] ?? []),
  }));
  const neededItems = items.filter((item) => item.purchase > 0 || item.transfers.length > 0);
  return { items: neededItems, isTruncated: candidates.length > MAX_LINE_COUNT };
}
