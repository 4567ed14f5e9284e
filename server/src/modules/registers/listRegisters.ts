import type { ParsedInputOf } from '@persiana/contracts/core/endpoint';
import type { registersApi, Shift } from '@persiana/contracts/registers';
import { listPermittedBranchIds } from '@persiana/domain/access/permissions';
import { buildPage, buildPageClause } from '../../db/paging';
import { buildFilter, sql } from '../../db/sql';
import type { RequestContext } from '../../http/context';
import type { Reply } from '../../http/route';
import { SHIFT_COLUMNS, SHIFT_STATUS, SHIFT_TABLES } from './shiftColumns';

export async function listRegisters(
  context: RequestContext,
  { branchId, status, cursor }: ParsedInputOf<typeof registersApi.listRegisters>,
) {
  const supervisedBranchIds = listPermittedBranchIds(context.branches, 'registers.approve');
  const rows = await context.query<Reply<Shift>>(sql`
    SELECT ${SHIFT_COLUMNS} FROM ${SHIFT_TABLES}
    WHERE r.business_id = ${context.businessId} AND r.branch_id = ANY (${context.branchIds}::uuid[])
      AND (r.user_id = ${context.userId} OR r.branch_id = ANY (${supervisedBranchIds}::uuid[]))
      ${buildFilter(branchId, sql`r.branch_id = ${branchId}`)}
      ${buildFilter(status, sql`${SHIFT_STATUS} = ${status}`)}
      ${buildPageClause(cursor, {
        columns: [sql`r.opened_at`, sql`r.id`],
        type: 'timestamptz',
        direction: 'DESC',
      })}`);
  return buildPage(rows, (row) => row.openedAt);
}
