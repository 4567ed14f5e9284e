import type { TransactionScope } from '../../db/scope';
import { buildFilter, sql } from '../../db/sql';
import type { StockCount } from './models';

/**
 * Sets `expected` to the quantity on hand at `baseline_at`, in every line or in that of `variantId`.
 * A sale counts from when it was rung up, which for an offline till precedes its stock movement.
 * A movement of an earlier count corrects the past, so it is always part of the baseline.
 */
export async function refreshBaselines(
  scope: TransactionScope,
  { id, branchId }: StockCount,
  variantId?: string,
): Promise<void> {
  await scope.query(sql`
    UPDATE stock_count_lines line SET expected = (
      SELECT coalesce(sum(lot.quantity - later.quantity), 0)
      FROM stock_lots lot, LATERAL (
        SELECT coalesce(sum(m.quantity), 0) AS quantity FROM stock_movements m
        WHERE m.lot_id = lot.id AND m.occurred_at > line.baseline_at AND m.reason <> 'count' AND NOT EXISTS (
          SELECT FROM sales s
          WHERE m.reason = 'sale' AND s.id = m.reference_id AND s.sold_at < line.baseline_at)
      ) later
      WHERE lot.branch_id = ${branchId} AND lot.variant_id = line.variant_id)
    WHERE line.count_id = ${id} ${buildFilter(variantId, sql`line.variant_id = ${variantId}`)}`);
}
