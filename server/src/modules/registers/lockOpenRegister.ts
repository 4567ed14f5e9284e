import { RuleViolation } from '@persiana/domain/RuleViolation';
import type { TransactionScope } from '../../db/scope';
import { sql } from '../../db/sql';

/** The id of the user's open register at a branch. It cannot close until the transaction ends. */
export async function findOpenRegisterId(scope: TransactionScope, branchId: string) {
  const [register] = await scope.query<{ id: string }>(sql`
    SELECT id FROM registers
    WHERE branch_id = ${branchId} AND user_id = ${scope.userId} AND status = 'open'
    FOR NO KEY UPDATE`);
  return register?.id ?? null;
}

/** As `findOpenRegisterId`, for work that cannot be done with no register. */
export async function lockOpenRegister(scope: TransactionScope, branchId: string): Promise<string> {
  const registerId = await findOpenRegisterId(scope, branchId);
  if (!registerId) throw new RuleViolation('register_closed', 'Abrí tu caja para poder cobrar.');
  return registerId;
}
