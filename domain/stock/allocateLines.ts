import { sumBy } from 'es-toolkit';
import type { Quantity } from '../numbers/quantity';
import type { IsoDate } from '../time';
import { assertStockCovers } from './assertStockCovers';
import { allocateLots, sumSellable, type LotAllocation, type LotBalance } from './lots';

export interface StockDemand {
  /** Null for a line that moves no stock. */
  variantId: string | null;
  name: string;
  quantity: Quantity;
}

export type AllocatedLine<Line extends StockDemand> = Line & {
  lots: LotAllocation[];
  /** The part of the quantity that sellable stock did not cover. */
  shortage: Quantity;
};

function subtractAllocations(lots: readonly LotBalance[], taken: LotAllocation[]): LotBalance[] {
  return lots.map((lot) => {
    const takenFromLot = taken.filter(
      ({ batchCode, expiry }) => batchCode === lot.batchCode && expiry === lot.expiry,
    );
    return { ...lot, available: lot.available - sumBy(takenFromLot, (part) => part.quantity) };
  });
}

/** Picks the lots of each line in turn, so that two lines of one variant never share a unit. */
export function allocateLines<Line extends StockDemand>(
  lines: readonly Line[],
  getLots: (variantId: string) => readonly LotBalance[],
  { date, allowsShortage }: { date: IsoDate; allowsShortage: boolean },
): AllocatedLine<Line>[] {
  const takenByVariant = new Map<string, LotAllocation[]>();
  return lines.map((line) => {
    if (line.variantId === null) return { ...line, lots: [], shortage: 0 };
    const balances = getLots(line.variantId);
    const taken = takenByVariant.get(line.variantId) ?? [];
    const requested = line.quantity + sumBy(taken, (part) => part.quantity);
    const sellable = sumSellable(balances, date);
    if (!allowsShortage) assertStockCovers(line.name, requested, sellable);

    const lots = allocateLots(subtractAllocations(balances, taken), line.quantity, date);
    takenByVariant.set(line.variantId, [...taken, ...lots]);
    return { ...line, lots, shortage: Math.min(line.quantity, Math.max(0, requested - sellable)) };
  });
}
