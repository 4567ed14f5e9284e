import type { TransactionScope } from '../../db/scope';
import { recordAudit } from '../audit';
import { assertBranchNameIsFree } from './assertBranchNameIsFree';
import { Branch } from './models';

export async function createBranch(
  scope: TransactionScope,
  { name, address }: { name: string; address: string },
) {
  const { businessId, transaction } = scope;
  await assertBranchNameIsFree(scope, name);
  const { id } = await Branch.create({ businessId, name, address }, { transaction });
  await recordAudit(scope, [
    {
      action: 'create',
      entity: 'branch',
      entityId: id,
      branchId: id,
      label: name,
      after: { name, address },
    },
  ]);
  scope.publish('business');
  return { id };
}
