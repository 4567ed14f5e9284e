import type { TransactionScope } from '../../db/scope';
import { sql } from '../../db/sql';

/** Serializes, per business and until the transaction ends, work that has no row to lock yet. */
export async function lockBusinessResource(
  scope: TransactionScope,
  resource: 'customerMatching' | 'receiptNumbering',
): Promise<void> {
  const key = `${resource}:${scope.businessId}`;
  await scope.query(sql`SELECT pg_advisory_xact_lock(hashtextextended(${key}, 0))`);
}
