import { RuleViolation } from '@persiana/domain/RuleViolation';
import { normalizeText } from '@persiana/domain/text/search';
import type { Scope } from '../../db/scope';
import { Branch } from './models';

export async function assertBranchNameIsFree(scope: Scope, name: string, ownId?: string) {
  const { businessId, transaction } = scope;
  const branches = await Branch.findAll({ where: { businessId }, transaction });
  if (
    branches.some(
      (branch) => branch.id !== ownId && normalizeText(branch.name) === normalizeText(name),
    )
  ) {
    throw new RuleViolation('duplicate_name', 'Ya hay una sucursal con ese nombre.', 'name');
  }
}
