import type { StockDemand } from '@persiana/domain/stock/allocateLines';
import { getBusinessDate } from '@persiana/domain/time';
import type { TransactionScope } from '../../db/scope';
import { allocateStock } from '../stock';

export interface SoldGoods extends StockDemand {
  /** False for goods that another business ships. */
  movesStock?: boolean;
}

interface SaleReference {
  branch: { id: string };
  soldAt: Date;
  allowsShortage: boolean;
}

/** Locks a sale's lots. Returns each line with its lots and shortage, and the changes for `moveStock`. */
export async function planStockDeduction<Line extends SoldGoods>(
  scope: TransactionScope,
  { branch, soldAt, allowsShortage }: SaleReference,
  lines: readonly Line[],
) {
  const branchId = branch.id;
  const demands = lines.map((line) => ({
    line,
    name: line.name,
    quantity: line.quantity,
    variantId: line.movesStock === false ? null : line.variantId,
  }));
  const date = getBusinessDate(soldAt);
  const allocations = await allocateStock(scope, demands, { branchId, date, allowsShortage });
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
