import { sumBy } from 'es-toolkit';
import type { Quantity } from '../numbers/quantity';
import { allocateLots, DEFAULT_LOT, type LotAllocation, type LotOnHand } from '../stock/lots';

/** No lot is expired on this date, so expired lots are reduced first. */
const EARLIEST_DATE = '0001-01-01';

/** The signed lot changes that bring the quantity on hand to `targetQuantity`. */
export function planStockChange(
  lots: readonly LotOnHand[],
  targetQuantity: Quantity,
): LotAllocation[] {
  const difference = targetQuantity - sumBy(lots, (lot) => lot.quantity);
  if (difference > 0) return [{ ...DEFAULT_LOT, quantity: difference }];
  const reductions = allocateLots(lots, -difference, EARLIEST_DATE);
  return reductions.map((lot) => ({ ...lot, quantity: -lot.quantity }));
}
