import type { auditApi, AuditEntry } from '@persiana/contracts/audit';
import type { ParsedInputOf } from '@persiana/contracts/core/endpoint';
import { ADMINISTRATIVE_ENTITIES } from '@persiana/domain/audit/auditEvents';
import { describeChanges, type Snapshot } from '@persiana/domain/audit/describeChanges';
import { getDateInterval } from '@persiana/domain/time';
import { buildPage, buildPageClause } from '../../db/paging';
import { buildFilter, sql } from '../../db/sql';
import { isPermitted, type RequestContext } from '../../http/context';
import type { Reply } from '../../http/route';

type AuditRow = Reply<Omit<AuditEntry, 'changes'>> & { before: Snapshot; after: Snapshot };

export async function listAuditEvents(
  context: RequestContext,
  input: ParsedInputOf<typeof auditApi.listAuditEvents>,
) {
  const { userId, branchId, action, entity, cursor } = input;
  const { start, end } = getDateInterval(input.from, input.to);
  const hiddenEntities = isPermitted(context, 'team.manage') ? [] : ADMINISTRATIVE_ENTITIES;
  const rows = await context.query<AuditRow>(sql`
    SELECT id, occurred_at, action, entity, entity_id, label, before, after,
      (SELECT name FROM users WHERE id = e.user_id) AS user_name,
      (SELECT name FROM branches WHERE id = e.branch_id) AS branch_name
    FROM audit_events e
    WHERE business_id = ${context.businessId} AND occurred_at >= ${start} AND occurred_at < ${end}
      AND (branch_id IS NULL OR branch_id = ANY (${context.branchIds}::uuid[]))
      AND entity <> ALL (${hiddenEntities}::text[])
      ${buildFilter(userId, sql`user_id = ${userId}`)}
      ${buildFilter(branchId, sql`branch_id = ${branchId}`)}
      ${buildFilter(action, sql`action = ${action}`)}
      ${buildFilter(entity, sql`entity = ${entity}`)}
      ${buildPageClause(cursor, { columns: [sql`occurred_at`, sql`id`], type: 'timestamptz', direction: 'DESC' })}`);
  const entries = rows.map(({ before, after, ...row }) => ({
    ...row,
    changes: describeChanges(row.entity, before, after),
  }));
  return buildPage(entries, (entry) => entry.occurredAt);
}
