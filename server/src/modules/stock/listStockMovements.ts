import type { ParsedInputOf } from '@persiana/contracts/core/endpoint';
import type { stockApi, StockMovement } from '@persiana/contracts/stock';
import { buildPage, buildPageClause } from '../../db/paging';
import { buildFilter, sql } from '../../db/sql';
import type { RequestContext } from '../../http/context';
import type { Reply } from '../../http/route';

export async function listStockMovements(
  context: RequestContext,
  { branchId, variantId, lotId, cursor }: ParsedInputOf<typeof stockApi.listStockMovements>,
) {
  const pageClause = buildPageClause(cursor, {
    columns: [sql`m.occurred_at`, sql`m.id`],
    type: 'timestamptz',
    direction: 'DESC',
  });
  // A page is first read from each lot's index, so a long history is never sorted whole.
  const rows = await context.query<Reply<StockMovement>>(sql`
    SELECT m.id, l.batch_code, l.expiry, m.reason, m.reference_id, m.quantity, m.reserved, m.note,
      u.name AS user_name, m.occurred_at
    FROM stock_lots l
    CROSS JOIN LATERAL (SELECT * FROM stock_movements m WHERE m.lot_id = l.id ${pageClause}) m
    LEFT JOIN users u ON u.id = m.user_id
    WHERE l.branch_id = ${branchId} AND l.variant_id = ${variantId}
      ${buildFilter(lotId, sql`l.id = ${lotId}`)} ${pageClause}`);
  return buildPage(rows, (row) => row.occurredAt);
}
