import type { ParsedInputOf } from '@persiana/contracts/core/endpoint';
import type { GoodsReceiptSummary, purchasingApi } from '@persiana/contracts/purchasing';
import { getOwnedRow } from '../../db/model';
import { buildPage, buildPageClause } from '../../db/paging';
import { sql, type Sql } from '../../db/sql';
import { assertBranchAccess, type RequestContext } from '../../http/context';
import { createNotFoundError } from '../../http/errors';
import type { Reply } from '../../http/route';
import { buildAnyBranchSql } from '../stock';
import { listOpenOffers } from './listOpenOffers';
import { GoodsReceipt } from './models';

function querySummaries(context: RequestContext, condition: Sql) {
  return context.query<Reply<GoodsReceiptSummary>>(sql`
    SELECT r.id, r.branch_id, b.name AS branch_name, s.name AS supplier_name, r.reference, r.total,
      u.name AS user_name, r.received_at,
      (SELECT count(DISTINCT line ->> 'variantId') FROM json_array_elements(r.lines) line)
        AS product_count
    FROM goods_receipts r
    JOIN branches b ON b.id = r.branch_id
    LEFT JOIN suppliers s ON s.id = r.supplier_id
    LEFT JOIN users u ON u.id = r.user_id
    WHERE r.business_id = ${context.businessId} AND ${condition}`);
}

export async function listGoodsReceipts(
  context: RequestContext,
  { branchId, cursor }: ParsedInputOf<typeof purchasingApi.listGoodsReceipts>,
) {
  const pageClause = buildPageClause(cursor, {
    columns: [sql`r.received_at`, sql`r.id`],
    type: 'timestamptz',
    direction: 'DESC',
  });
  const rows = await querySummaries(
    context,
    sql`r.branch_id = ${buildAnyBranchSql(context, branchId)} ${pageClause}`,
  );
  return buildPage(rows, (row) => row.receivedAt);
}

export async function getGoodsReceipt(
  context: RequestContext,
  { receiptId }: ParsedInputOf<typeof purchasingApi.getGoodsReceipt>,
) {
  const [summary] = await querySummaries(context, sql`r.id = ${receiptId}`);
  if (!summary) throw createNotFoundError();
  assertBranchAccess(context, summary.branchId);
  const receipt = await getOwnedRow(context, GoodsReceipt, receiptId);
  return { ...summary, lines: receipt.lines, priceOffers: await listOpenOffers(context, receipt) };
}
