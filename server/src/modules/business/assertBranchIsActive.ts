import { RuleViolation } from '@persiana/domain/RuleViolation';
import type { TransactionScope } from '../../db/scope';
import { Branch } from './models';

/** The shared lock keeps the branch from being archived until the transaction ends. */
export async function assertBranchIsActive(
  { businessId, transaction }: TransactionScope,
  branchId: string,
): Promise<void> {
  const branch = await Branch.findOne({
    where: { id: branchId, businessId },
    transaction,
    lock: transaction.LOCK.SHARE,
  });
  if (branch?.isArchived) {
    const message = `La sucursal ${branch.name} está archivada. Usá otra, o restaurala en Ajustes › Sucursales.`;
    throw new RuleViolation('branch_archived', message);
  }
}
