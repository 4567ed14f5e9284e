import {
  allocateLines,
  type AllocatedLine,
  type StockDemand,
} from '@persiana/domain/stock/allocateLines';
import type { IsoDate } from '@persiana/domain/time';
import type { TransactionScope } from '../../db/scope';
import { lockLots, type LotsByVariant } from './lockLots';

interface AllocationOptions {
  branchId: string;
  /** The day against which expiry is judged. */
  date: IsoDate;
  allowsShortage: boolean;
  /** The result of `lockLots` for these lines, if the transaction has it and has moved no stock since. */
  lockedLots?: LotsByVariant;
}

/** Locks the lots of the lines' variants and picks each line's lots. Pass those to `moveStock`. */
export async function allocateStock<Line extends StockDemand>(
  scope: TransactionScope,
  lines: readonly Line[],
  { branchId, date, allowsShortage, lockedLots }: AllocationOptions,
): Promise<AllocatedLine<Line>[]> {
  const variantIds = lines.flatMap((line) => line.variantId ?? []);
  const lotsByVariant = lockedLots ?? (await lockLots(scope, branchId, variantIds));
  return allocateLines(lines, (variantId) => lotsByVariant[variantId] ?? [], {
    date,
    allowsShortage,
  });
}
