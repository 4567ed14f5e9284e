import type { Attributes } from 'sequelize';
import { diffFields } from '@persiana/domain/audit/diffFields';
import type { TransactionScope } from '../../db/scope';
import { recordAudit } from '../audit';
import type { Branch } from './models';

/** Applies `changes` to a locked branch, and audits the fields whose value differs. */
export async function saveBranchChanges(
  scope: TransactionScope,
  branch: Branch,
  changes: Partial<Attributes<Branch>>,
): Promise<void> {
  const difference = diffFields(branch.get(), changes);
  if (!difference) return;

  await branch.update(
    { ...difference.after, version: branch.version + 1 },
    { transaction: scope.transaction },
  );
  const { id, name } = branch;
  await recordAudit(scope, [
    { action: 'update', entity: 'branch', entityId: id, branchId: id, label: name, ...difference },
  ]);
  scope.publish('business');
}
