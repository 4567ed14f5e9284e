import { ATTENTION_KINDS, type AttentionKind, type Dashboard } from '@persiana/contracts/dashboard';
import { listPermittedBranchIds, type Permission } from '@persiana/domain/access/permissions';
import type { IsoDate } from '@persiana/domain/time';
import { join, sql, type Sql } from '../../db/sql';
import { isPermitted, type RequestContext } from '../../http/context';
import { DOCUMENT_NEEDS_ATTENTION } from '../documents';

function buildCountQueries(context: RequestContext, today: IsoDate): Record<AttentionKind, Sql> {
  const matchPermittedBranch = (permission: Permission) =>
    sql`ANY (${listPermittedBranchIds(context.branches, permission)}::uuid[])`;
  const anyStockBranch = matchPermittedBranch('stock.manage');
  return {
    saleReviews: sql`
      SELECT count(*) FROM sale_reviews
      WHERE status IN ('open', 'held') AND branch_id = ${matchPermittedBranch('sales.override')}`,
    documents: sql`
      SELECT count(*) FROM documents d
      WHERE d.business_id = ${context.businessId} AND ${DOCUMENT_NEEDS_ATTENTION}
        AND d.branch_id = ${matchPermittedBranch('documents.manage')}`,
    closedRegisters: sql`
      SELECT count(*) FROM registers
      WHERE status = 'closed' AND approved_at IS NULL
        AND branch_id = ${matchPermittedBranch('registers.approve')}`,
    incomingTransfers: sql`
      SELECT count(*) FROM transfers WHERE status = 'sent' AND to_branch_id = ${anyStockBranch}`,
    transferDiscrepancies: sql`
      SELECT count(*) FROM transfers
      WHERE status = 'discrepancy'
        AND (to_branch_id = ${anyStockBranch} OR from_branch_id = ${anyStockBranch})`,
    stockCounts: sql`
      SELECT count(*) FROM stock_counts WHERE status = 'submitted' AND branch_id = ${anyStockBranch}`,
    overdueCustomers: sql`
      SELECT count(DISTINCT customer_id) FROM open_charges
      WHERE ${isPermitted(context, 'accounts.manage')}::boolean
        AND business_id = ${context.businessId} AND due_date < ${today}`,
  };
}

/** What is waiting for this user, at the branches where they can resolve it. */
export function listAttention(context: RequestContext, today: IsoDate) {
  const queries = buildCountQueries(context, today);
  const rows = ATTENTION_KINDS.map((kind) => sql`(${kind}, (${queries[kind]}))`);
  return context.query<Dashboard['attention'][number]>(
    sql`SELECT * FROM (VALUES ${join(rows)}) AS attention (kind, count) WHERE count > 0`,
  );
}
