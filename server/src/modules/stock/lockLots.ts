import { groupBy } from 'es-toolkit';
import type { LotOnHand } from '@persiana/domain/stock/lots';
import { buildAnyId, markPrepared } from '../../db/preparedStatements';
import type { TransactionScope } from '../../db/scope';
import { sql } from '../../db/sql';

export type LotsByVariant = Partial<Record<string, LotOnHand[]>>;

/** Locks the variants' lots at a branch, in a fixed order, and returns them by variant id. */
export async function lockLots(
  scope: TransactionScope,
  branchId: string,
  variantIds: string[],
): Promise<LotsByVariant> {
  const lots = await scope.queryInBatch<LotOnHand & { variantId: string }>(
    markPrepared(sql`
    SELECT variant_id, batch_code, expiry, quantity, quantity - reserved AS available
    FROM stock_lots WHERE branch_id = ${branchId} AND variant_id = ${buildAnyId(variantIds)}
    ORDER BY id FOR NO KEY UPDATE`),
  );
  return groupBy(lots, (lot) => lot.variantId);
}
