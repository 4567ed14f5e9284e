import { sortBy } from 'es-toolkit';
import type { Quantity } from '../numbers/quantity';
import { DEFAULT_LOT, getExpirySortKey, type LotAllocation, type LotOnHand } from '../stock/lots';

/**
 * The signed lot changes for a count's `difference`. A surplus goes to the default lot. A shortfall
 * comes off the earliest expiry first and off reserved units last, and never takes a lot below zero.
 */
export function planCountAdjustment(
  lots: readonly LotOnHand[],
  difference: Quantity,
): LotAllocation[] {
  if (difference > 0) return [{ ...DEFAULT_LOT, quantity: difference }];

  const sortedLots = sortBy(lots, [getExpirySortKey]);
  const freeParts = sortedLots.map((lot) => ({ ...lot, quantity: lot.available }));
  const reservedParts = sortedLots.map((lot) => ({
    ...lot,
    quantity: lot.quantity - Math.max(lot.available, 0),
  }));
  const changes: LotAllocation[] = [];
  let shortfall = -difference;
  for (const { batchCode, expiry, quantity } of [...freeParts, ...reservedParts]) {
    const removed = Math.min(shortfall, quantity);
    if (removed <= 0) continue;
    changes.push({ batchCode, expiry, quantity: -removed });
    shortfall -= removed;
  }
  return changes;
}

/** Puts `quantity` back into the lots that a count reduced, the last one first. The rest is a surplus. */
export function planCountReversal(
  removedLots: readonly LotAllocation[],
  quantity: Quantity,
): LotAllocation[] {
  const changes: LotAllocation[] = [];
  let remaining = quantity;
  for (const lot of sortBy(removedLots, [getExpirySortKey]).reverse()) {
    const restored = Math.min(remaining, lot.quantity);
    if (restored > 0) changes.push({ ...lot, quantity: restored });
    remaining -= restored;
  }
  if (remaining > 0) changes.push({ ...DEFAULT_LOT, quantity: remaining });
  return changes;
}
