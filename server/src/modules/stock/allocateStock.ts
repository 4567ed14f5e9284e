import { groupBy } from 'es-toolkit';
import {
  allocateLines,
  type AllocatedLine,
  type StockDemand,
} from '@persiana/domain/stock/allocateLines';
import type { LotBalance } from '@persiana/domain/stock/lots';
import type { IsoDate } from '@persiana/domain/time';
import type { TransactionScope } from '../../db/scope';
import { sql } from '../../db/sql';

interface AllocationOptions {
  branchId: string;
  /** The day against which expiry is judged. */
  date: IsoDate;
  allowsShortage: boolean;
}

/** Locks the lots of the lines' variants and picks each line's lots. Pass those to `moveStock`. */
export async function allocateStock<Line extends StockDemand>(
  scope: TransactionScope,
  lines: readonly Line[],
  { branchId, date, allowsShortage }: AllocationOptions,
): Promise<AllocatedLine<Line>[]> {
  const lots = await scope.query<LotBalance & { variantId: string }>(sql`
    SELECT variant_id, batch_code, expiry, quantity - reserved AS available
    FROM stock_lots
    WHERE branch_id = ${branchId} AND variant_id = ANY (${lines.map((line) => line.variantId)}::uuid[])
    ORDER BY id FOR NO KEY UPDATE`);
  const lotsByVariant = groupBy(lots, (lot) => lot.variantId);
  return allocateLines(lines, (variantId) => lotsByVariant[variantId] ?? [], {
    date,
    allowsShortage,
  });
}
