import type { ParsedInputOf } from '@persiana/contracts/core/endpoint';
import type {
  TransferDetail,
  TransferEvent,
  transfersApi,
  TransferSummary,
} from '@persiana/contracts/transfers';
import { buildPage, buildPageClause } from '../../db/paging';
import { buildFilter, sql } from '../../db/sql';
import type { RequestContext } from '../../http/context';
import { createNotFoundError } from '../../http/errors';
import type { Reply } from '../../http/route';
import { buildAnyBranchSql } from '../stock';
import { assertAccessToEitherEnd } from './lockTransfer';
import { listTransferLines } from './transferLines';

const SUMMARY_COLUMNS = sql`
  t.id, t.number, t.status, t.created_at,
  (SELECT name FROM branches WHERE id = t.from_branch_id) AS from_branch_name,
  (SELECT name FROM branches WHERE id = t.to_branch_id) AS to_branch_name,
  (SELECT count(DISTINCT variant_id) FROM transfer_lines WHERE transfer_id = t.id) AS product_count`;

export async function listTransfers(
  context: RequestContext,
  { status, cursor }: ParsedInputOf<typeof transfersApi.listTransfers>,
) {
  const anyBranch = buildAnyBranchSql(context);
  const rows = await context.query<Reply<TransferSummary>>(sql`
    SELECT ${SUMMARY_COLUMNS} FROM transfers t
    WHERE t.business_id = ${context.businessId}
      AND (t.from_branch_id = ${anyBranch} OR t.to_branch_id = ${anyBranch})
      ${buildFilter(status, sql`t.status = ${status}`)}
      ${buildPageClause(cursor, { columns: [sql`t.number`, sql`t.id`], type: 'bigint', direction: 'DESC' })}`);
  return buildPage(rows, (row) => row.number);
}

export async function getTransfer(
  context: RequestContext,
  { transferId }: ParsedInputOf<typeof transfersApi.getTransfer>,
) {
  const [transfer] = await context.query<Reply<Omit<TransferDetail, 'lines' | 'events'>>>(sql`
    SELECT ${SUMMARY_COLUMNS}, t.from_branch_id, t.to_branch_id, t.note, t.delivery_note_id, t.version
    FROM transfers t WHERE t.business_id = ${context.businessId} AND t.id = ${transferId}`);
  if (!transfer) throw createNotFoundError();
  assertAccessToEitherEnd(context, transfer);

  const [lines, events] = await Promise.all([
    listTransferLines(context, transferId),
    context.query<Reply<TransferEvent>>(sql`
      SELECT e.id, e.kind, e.line_id, e.quantity, e.note, u.name AS user_name, e.occurred_at
      FROM transfer_events e JOIN users u ON u.id = e.user_id
      WHERE e.transfer_id = ${transferId} ORDER BY e.id`),
  ]);
  return { ...transfer, lines, events };
}
