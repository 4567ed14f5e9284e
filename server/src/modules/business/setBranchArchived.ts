import type { businessApi } from '@persiana/contracts/business';
import type { ParsedInputOf } from '@persiana/contracts/core/endpoint';
import { RuleViolation } from '@persiana/domain/RuleViolation';
import { lockOwnedRow } from '../../db/model';
import type { TransactionScope } from '../../db/scope';
import { listArchiveBlockers } from './listArchiveBlockers';
import { Branch } from './models';
import { saveBranchChanges } from './saveBranchChanges';
import { lockBusiness } from './updateBusiness';

async function assertCanArchive(scope: TransactionScope, branch: Branch): Promise<void> {
  const { businessId, transaction } = scope;
  if ((await Branch.count({ where: { businessId, isArchived: false }, transaction })) === 1) {
    throw new RuleViolation('last_branch', 'El comercio necesita al menos una sucursal activa.');
  }
  const blockers = await listArchiveBlockers(scope, branch.id);
  if (blockers.length > 0) {
    const message = `Para archivar ${branch.name} falta ${new Intl.ListFormat('es').format(blockers)}.`;
    throw new RuleViolation('branch_in_use', message);
  }
}

export async function setBranchArchived(
  scope: TransactionScope,
  { branchId, isArchived }: ParsedInputOf<typeof businessApi.setBranchArchived>,
) {
  // Serializes archiving, so that the last two branches cannot be archived at once.
  await lockBusiness(scope);
  const branch = await lockOwnedRow(scope, Branch, branchId);
  if (isArchived && !branch.isArchived) await assertCanArchive(scope, branch);
  await saveBranchChanges(scope, branch, { isArchived });
  scope.publish('stockAlerts', branchId);
  return {};
}
