import type { Attributes } from 'sequelize';
import type { TransactionScope } from '../../db/scope';
import { recordAudit, type AuditEvent } from '../audit';
import type { Register } from './models';

/** Saves `changes` as the next version of a locked register, with its audit event. */
export async function updateRegister(
  scope: TransactionScope,
  register: Register,
  changes: Partial<Attributes<Register>>,
  audit: Pick<AuditEvent, 'label' | 'before' | 'after'>,
): Promise<void> {
  const { id, branchId, version } = register;
  await register.update({ ...changes, version: version + 1 }, { transaction: scope.transaction });
  await recordAudit(scope, [
    { action: 'update', entity: 'register', entityId: id, branchId, ...audit },
  ]);
  scope.publish('registers', branchId);
}
