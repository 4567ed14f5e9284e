import { markPrepared } from '../../db/preparedStatements';
import type { TransactionScope } from '../../db/scope';
import { sql } from '../../db/sql';
import { createNotFoundError } from '../../http/errors';
import type { Register } from './models';

type LockedRegister = Pick<
  Register,
  'id' | 'branchId' | 'userId' | 'status' | 'openedAt' | 'closedAt'
>;

/** An open or closed register. Its status cannot change until the transaction ends. */
export async function lockRegister(
  scope: TransactionScope,
  registerId: string,
): Promise<LockedRegister> {
  const [register] = await scope.queryInBatch<LockedRegister>(
    markPrepared(sql`
    SELECT id, branch_id, user_id, status, opened_at, closed_at FROM registers
    WHERE business_id = ${scope.businessId} AND id = ${registerId} FOR NO KEY UPDATE`),
  );
  if (!register) throw createNotFoundError('No encontramos esa caja.');
  // In a batch, timestamps come back as text.
  const { openedAt, closedAt } = register;
  return { ...register, openedAt: new Date(openedAt), closedAt: closedAt && new Date(closedAt) };
}
