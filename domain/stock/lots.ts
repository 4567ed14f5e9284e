import { sortBy, sumBy } from 'es-toolkit';
import type { Quantity } from '../numbers/quantity';
import type { IsoDate } from '../time';

/** Identifies a lot among those of one variant at one branch. */
export interface LotKey {
  batchCode: string | null;
  expiry: IsoDate | null;
}

export interface LotBalance extends LotKey {
  /** On hand less reserved. Negative when goods were sold without stock. */
  available: Quantity;
}

export interface LotOnHand extends LotBalance {
  quantity: Quantity;
}

export interface LotAllocation extends LotKey {
  quantity: Quantity;
}

export const DEFAULT_LOT: LotKey = { batchCode: null, expiry: null };

const NO_EXPIRY: IsoDate = '9999-12-31';

/** Lots with no expiry sort last. */
export function getExpirySortKey(lot: LotKey): IsoDate {
  return lot.expiry ?? NO_EXPIRY;
}

/** A lot can be sold through the day of its expiry. */
export function isExpired(lot: LotKey, today: IsoDate): boolean {
  return getExpirySortKey(lot) < today;
}

export function sumSellable(lots: readonly LotBalance[], today: IsoDate): Quantity {
  return sumBy(lots, (lot) => (isExpired(lot, today) ? 0 : lot.available));
}

/**
 * Splits `quantity` over the unexpired lots, earliest expiry first. What they cannot cover is charged
 * to the default lot, so the allocations always add up; callers decide whether a shortage is allowed.
 */
export function allocateLots(
  lots: readonly LotBalance[],
  quantity: Quantity,
  today: IsoDate,
): LotAllocation[] {
  const sellableLots = lots.filter((lot) => lot.available > 0 && !isExpired(lot, today));
  const allocations: LotAllocation[] = [];
  let remaining = quantity;
  for (const lot of sortBy(sellableLots, [getExpirySortKey])) {
    if (remaining === 0) break;
    const allocated = Math.min(remaining, lot.available);
    allocations.push({ batchCode: lot.batchCode, expiry: lot.expiry, quantity: allocated });
    remaining -= allocated;
  }
  if (remaining > 0) allocations.push({ ...DEFAULT_LOT, quantity: remaining });
  return allocations;
}
