import { RuleViolation } from '@persiana/domain/RuleViolation';
import { normalizeText } from '@persiana/domain/text/search';
import type { TransactionScope } from '../../db/scope';
import { Branch } from './models';
import { lockBusiness } from './updateBusiness';

/** Locks the business, so that the name stays free until the transaction ends. */
export async function assertBranchNameIsFree(
  scope: TransactionScope,
  name: string,
  ownId?: string,
): Promise<void> {
  const { businessId, transaction } = scope;
  await lockBusiness(scope);
  const branches = await Branch.findAll({ where: { businessId }, transaction });
  const isTaken = branches.some(
    (branch) => branch.id !== ownId && normalizeText(branch.name) === normalizeText(name),
  );
  if (isTaken) {
    throw new RuleViolation('duplicate_name', 'Ya hay una sucursal con ese nombre.', 'name');
  }
}
