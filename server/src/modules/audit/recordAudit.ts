import type { AuditAction, AuditEntity } from '@persiana/domain/audit/auditEvents';
import { generateId } from '../../db/model';
import { markPrepared } from '../../db/preparedStatements';
import type { TransactionScope } from '../../db/scope';
import { buildInsert, sql, type Sql } from '../../db/sql';

/** Bulk work writes its events as it goes, so that they do not accumulate in memory. */
const MAX_DEFERRED_EVENT_COUNT = 100;

export interface AuditEvent {
  action: AuditAction;
  entity: AuditEntity;
  entityId: string;
  /** How the user knows the record, such as a product's name. */
  label: string;
  branchId?: string | null;
  before?: object | null;
  after?: object | null;
}

export async function recordAudit(scope: TransactionScope, events: AuditEvent[]): Promise<void> {
  if (events.length === 0) return;
  const rows = events.map(({ action, entity, entityId, label, branchId, before, after }) => ({
    id: generateId(),
    userId: scope.userId,
    action,
    entity,
    entityId,
    label,
    branchId,
    before,
    after,
  }));
  const statement = markPrepared(buildInsert('audit_events', scope.businessId, rows));
  if (events.length > MAX_DEFERRED_EVENT_COUNT) await scope.execute(statement);
  else scope.deferWrite(statement);
}

/** As `recordAudit`, for `events` that SQL selects: an id and the columns of an `AuditEvent`. */
export function buildAuditInsert(scope: TransactionScope, events: Sql): Sql {
  const columns = sql`id, action, entity, entity_id, label, branch_id, before, after`;
  return markPrepared(sql`
    INSERT INTO audit_events (business_id, user_id, ${columns})
    SELECT ${scope.businessId}::uuid, ${scope.userId}::uuid, ${columns} FROM (${events}) events`);
}
