import type { StockDemand } from '@persiana/domain/stock/allocateLines';
import { getBusinessDate } from '@persiana/domain/time';
import type { TransactionScope } from '../../db/scope';
import { allocateStock, type LotsByVariant } from '../stock';

export interface SoldGoods extends StockDemand {
  /** False for goods that another business ships. */
  movesStock?: boolean;
}

interface SaleReference {
  branch: { id: string };
  soldAt: Date;
  allowsShortage: boolean;
  lockedLots?: LotsByVariant;
}

/** Locks a sale's lots. Returns each line with its lots and shortage, and the changes for `moveStock`. */
export async function planStockDeduction<Line extends SoldGoods>(
  scope: TransactionScope,
  { branch, soldAt, allowsShortage, lockedLots }: SaleReference,
  lines: readonly Line[],
) {
  const branchId = branch.id;
  const demands = lines.map((line) => ({
    line,
    name: line.name,
    quantity: line.quantity,
    variantId: line.movesStock === false ? null : line.variantId,
  }));
  const options = { branchId, date: getBusinessDate(soldAt), allowsShortage, lockedLots };
  const allocations = await allocateStock(scope, demands, options);
  const deductions = allocations.flatMap(({ variantId, name, lots }) =>
    variantId === null
      ? []
      : lots.map((lot) => ({ ...lot, branchId, variantId, name, quantity: -lot.quantity })),
  );
  return {
    lines: allocations.map(({ line, lots, shortage }) => ({ ...line, lots, shortage })),
    deductions,
  };
}
