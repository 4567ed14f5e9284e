import type { CountEntryCommand } from '@persiana/contracts/stockCounts';
import { assertWholeUnits } from '@persiana/domain/stock/assertWholeUnits';
import { generateId } from '../../db/model';
import { sql } from '../../db/sql';
import type { CommandContext } from '../../http/context';
import { getStockItem } from '../stock';
import { lockOpenCount } from './countLifecycle';
import { refreshBaselines } from './refreshBaselines';

/** Adding keeps the baseline of the first entry. A recount takes a new one. */
const ASSIGNMENTS_BY_MODE = {
  add: sql`counted = line.counted + excluded.counted`,
  replace: sql`counted = excluded.counted, baseline_at = excluded.baseline_at`,
};

export async function recordCountedQuantity(context: CommandContext, command: CountEntryCommand) {
  const { countId, variantId, mode, quantity, countedAt = null } = command;
  const count = await lockOpenCount(context, countId);
  assertWholeUnits(await getStockItem(context, variantId), quantity, 'quantity');
  await context.execute(sql`
    INSERT INTO stock_count_lines AS line
      (id, business_id, count_id, variant_id, counted, expected, baseline_at)
    VALUES (${generateId()}, ${context.businessId}, ${countId}, ${variantId}, ${quantity}, 0,
      least(${countedAt}::timestamptz, now()))
    ON CONFLICT (count_id, variant_id) DO UPDATE SET ${ASSIGNMENTS_BY_MODE[mode]}, counted_at = now()`);
  await refreshBaselines(context, count, variantId);
  context.publish('stockCounts', count.branchId);
  return {};
}
