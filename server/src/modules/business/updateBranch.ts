import type { businessApi } from '@persiana/contracts/business';
import type { ParsedInputOf } from '@persiana/contracts/core/endpoint';
import { lockOwnedRow } from '../../db/model';
import type { CommandContext } from '../../http/context';
import { assertVersion } from '../../http/errors';
import { recordAudit } from '../audit';
import { assertBranchNameIsFree } from './assertBranchNameIsFree';
import { Branch } from './models';

export async function updateBranch(
  context: CommandContext,
  { branchId, version, ...after }: ParsedInputOf<typeof businessApi.updateBranch>,
) {
  const branch = await lockOwnedRow(context, Branch, branchId);
  assertVersion(branch.version, version);
  await assertBranchNameIsFree(context, after.name, branchId);
  const before = { name: branch.name, address: branch.address };
  await branch.update({ ...after, version: version + 1 }, { transaction: context.transaction });
  await recordAudit(context, [
    {
      action: 'update',
      entity: 'branch',
      entityId: branchId,
      branchId,
      label: after.name,
      before,
      after,
    },
  ]);
  context.publish('business');
  return {};
}
