import type { businessApi } from '@persiana/contracts/business';
import type { ParsedInputOf } from '@persiana/contracts/core/endpoint';
import { lockOwnedRow } from '../../db/model';
import type { CommandContext } from '../../http/context';
import { assertVersion } from '../../http/errors';
import { assertBranchNameIsFree } from './assertBranchNameIsFree';
import { Branch } from './models';
import { saveBranchChanges } from './saveBranchChanges';

export async function updateBranch(
  context: CommandContext,
  { branchId, version, ...details }: ParsedInputOf<typeof businessApi.updateBranch>,
) {
  await assertBranchNameIsFree(context, details.name, branchId);
  const branch = await lockOwnedRow(context, Branch, branchId);
  assertVersion(branch.version, version);
  await saveBranchChanges(context, branch, details);
  return {};
}
