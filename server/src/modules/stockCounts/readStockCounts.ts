import type { ParsedInputOf } from '@persiana/contracts/core/endpoint';
import type { CountLine, CountSummary, stockCountsApi } from '@persiana/contracts/stockCounts';
import type { Centavos } from '@persiana/domain/numbers/money';
import { ONE_UNIT } from '@persiana/domain/numbers/quantity';
import { getOwnedRow } from '../../db/model';
import { buildPage, buildPageClause } from '../../db/paging';
import { buildFilter, sql } from '../../db/sql';
import { assertBranchAccess, isPermitted, type RequestContext } from '../../http/context';
import { createNotFoundError } from '../../http/errors';
import type { Reply } from '../../http/route';
import { buildAnyBranchSql, queryVariantRows } from '../stock';
import { StockCount } from './models';

const SUMMARY_COLUMNS = sql`
  c.id, c.branch_id, c.status, c.started_at, c.approved_at,
  (SELECT name FROM branches WHERE id = c.branch_id) AS branch_name,
  (SELECT name FROM users WHERE id = c.started_by) AS started_by_name,
  (SELECT name FROM users WHERE id = c.approved_by) AS approved_by_name,
  (SELECT count(*) FROM stock_count_lines WHERE count_id = c.id) AS line_count,
  (SELECT count(*) FROM stock_count_lines WHERE count_id = c.id AND counted <> expected)
    AS difference_count`;

const LINE_SOURCE = sql`
  stock_count_lines l JOIN variants v ON v.id = l.variant_id JOIN products p ON p.id = v.product_id`;

export async function listStockCounts(
  context: RequestContext,
  { cursor }: ParsedInputOf<typeof stockCountsApi.listStockCounts>,
) {
  const rows = await context.query<Reply<CountSummary>>(sql`
    SELECT ${SUMMARY_COLUMNS} FROM stock_counts c WHERE c.branch_id = ${buildAnyBranchSql(context)}
    ${buildPageClause(cursor, { columns: [sql`c.started_at`, sql`c.id`], type: 'timestamptz', direction: 'DESC' })}`);
  return buildPage(rows, (row) => row.startedAt);
}

export async function getStockCount(
  context: RequestContext,
  { countId }: ParsedInputOf<typeof stockCountsApi.getStockCount>,
) {
  const [count] = await context.query<Reply<CountSummary> & { differenceCost: Centavos }>(sql`
    SELECT ${SUMMARY_COLUMNS}, (
      SELECT coalesce(sum(round((l.counted - l.expected) * p.cost::numeric / ${ONE_UNIT})), 0)
      FROM ${LINE_SOURCE} WHERE l.count_id = c.id AND l.counted <> l.expected
    ) AS difference_cost
    FROM stock_counts c WHERE c.business_id = ${context.businessId} AND c.id = ${countId}`);
  if (!count) throw createNotFoundError();
  assertBranchAccess(context, count.branchId);
  return isPermitted(context, 'costs.view', count.branchId)
    ? count
    : { ...count, differenceCost: null };
}

export async function listCountLines(
  context: RequestContext,
  { countId, hasDifference, cursor }: ParsedInputOf<typeof stockCountsApi.listCountLines>,
) {
  const { branchId } = await getOwnedRow(context, StockCount, countId);
  assertBranchAccess(context, branchId);
  const rows = await queryVariantRows<Reply<CountLine>>(
    context,
    sql`
    SELECT l.id, l.variant_id, p.name, v.attrs, p.unit, l.counted, l.expected, l.counted_at
    FROM ${LINE_SOURCE} WHERE l.count_id = ${countId}
      ${buildFilter(hasDifference, sql`(l.counted <> l.expected) = ${hasDifference}`)}
      ${buildPageClause(cursor, { columns: [sql`l.counted_at`, sql`l.id`], type: 'timestamptz', direction: 'DESC' })}`,
  );
  return buildPage(rows, (row) => row.countedAt);
}
