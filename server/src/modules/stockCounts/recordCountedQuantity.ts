import type { ParsedInputOf } from '@persiana/contracts/core/endpoint';
import type { stockCountsApi } from '@persiana/contracts/stockCounts';
import { assertWholeUnits } from '@persiana/domain/stock/assertWholeUnits';
import { generateId } from '../../db/model';
import { sql } from '../../db/sql';
import type { CommandContext } from '../../http/context';
import { getStockItem } from '../stock';
import { lockOpenCount } from './countLifecycle';

/** Adding keeps the quantity on hand at the first scan as the baseline. A recount takes a new one. */
const ASSIGNMENTS_BY_MODE = {
  add: sql`counted = line.counted + excluded.counted`,
  replace: sql`counted = excluded.counted, expected = excluded.expected`,
};

/** With `countedAt`, the baseline leaves out the stock movements made since then. */
export async function recordCountedQuantity(
  context: CommandContext,
  {
    countId,
    variantId,
    mode,
    quantity,
  }: ParsedInputOf<typeof stockCountsApi.recordCountedQuantity>,
  countedAt: string | null = null,
) {
  const { branchId } = await lockOpenCount(context, countId);
  assertWholeUnits(await getStockItem(context, variantId), quantity, 'quantity');
  await context.execute(sql`
    INSERT INTO stock_count_lines AS line (id, business_id, count_id, variant_id, counted, expected)
    VALUES (${generateId()}, ${context.businessId}, ${countId}, ${variantId}, ${quantity}, (
      SELECT coalesce(sum(lot.quantity - later.quantity), 0)
      FROM stock_lots lot, LATERAL (
        SELECT coalesce(sum(quantity), 0) AS quantity FROM stock_movements
        WHERE lot_id = lot.id AND occurred_at > ${countedAt}::timestamptz) later
      WHERE lot.branch_id = ${branchId} AND lot.variant_id = ${variantId}))
    ON CONFLICT (count_id, variant_id) DO UPDATE SET ${ASSIGNMENTS_BY_MODE[mode]}, counted_at = now()`);
  context.publish('stockCounts', branchId);
  return {};
}
