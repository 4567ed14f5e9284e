import { RuleViolation } from '@persiana/domain/RuleViolation';
import type { TransactionScope } from '../../db/scope';
import { sql } from '../../db/sql';

/** The shared lock keeps the branch from being archived until the transaction ends. */
export async function assertBranchIsActive(
  scope: TransactionScope,
  branchId: string,
): Promise<void> {
  // Not a model call, which would overlap the other statements of an import on their connection.
  const [branch] = await scope.query<{ name: string; isArchived: boolean }>(sql`
    SELECT name, is_archived FROM branches
    WHERE business_id = ${scope.businessId} AND id = ${branchId} FOR SHARE`);
  if (branch?.isArchived) {
    const message = `La sucursal ${branch.name} está archivada. Usá otra, o restaurala en Ajustes › Sucursales.`;
    throw new RuleViolation('branch_archived', message);
  }
}
