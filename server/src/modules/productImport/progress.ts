import { queryRows, type Scope } from '../../db/scope';
import { sql } from '../../db/sql';
import type { RequestContext } from '../../http/context';
import { findImport } from './findImport';

/**
 * Writes outside the commit's transaction, so that other requests see it. It is not awaited: a
 * transaction that waits for a second connection can deadlock a full pool.
 */
export function reportProgress(
  { runtime }: Scope,
  importId: string,
  appliedBatchCount: number,
): void {
  queryRows(
    runtime.sequelize,
    sql`UPDATE product_imports SET applied_batch_count = ${appliedBatchCount} WHERE id = ${importId}`,
  ).catch((error) => runtime.logger.warn({ err: error, importId }, 'import progress not saved'));
}

export async function getProgress(context: RequestContext, { importId }: { importId: string }) {
  const { batchCount, appliedBatchCount, totals } = await findImport(context, importId);
  return { batchCount, appliedBatchCount: totals ? batchCount : appliedBatchCount };
}
