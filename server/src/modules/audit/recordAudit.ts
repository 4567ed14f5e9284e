import type { AuditAction, AuditEntity } from '@persiana/domain/audit/auditEvents';
import { generateId } from '../../db/model';
import type { TransactionScope } from '../../db/scope';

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

export function recordAudit(scope: TransactionScope, events: AuditEvent[]): Promise<void> {
  return scope.insert(
    'audit_events',
    events.map(({ action, entity, entityId, label, branchId, before, after }) => ({
      id: generateId(),
      userId: scope.userId,
      action,
      entity,
      entityId,
      label,
      branchId,
      before,
      after,
    })),
  );
}
