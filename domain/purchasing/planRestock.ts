import { orderBy } from 'es-toolkit';
import { divideRounded } from '../numbers/fixedPoint';
import { ONE_UNIT, type Quantity } from '../numbers/quantity';

/** The rate of sales is measured over this many days. */
export const SALES_WINDOW_DAYS = 28;
/** A variant is listed when its stock covers no more than this many days. */
export const REORDER_DAYS = 7;
/** A proposal covers this many days on top of the minimum. */
export const COVERAGE_DAYS = 14;

/** One variant at one branch. */
export interface StockPosition {
  branchId: string;
  /** Available stock, less what draft transfers will take away. */
  available: Quantity;
  /** In transit or in draft transfers to the branch. */
  incoming: Quantity;
  minimum: Quantity | null;
  /** Net of returns, over `SALES_WINDOW_DAYS`. */
  sold: Quantity;
}

interface RestockPlan {
  transfers: { branchId: string; quantity: Quantity }[];
  purchase: Quantity;
}

function forecastSales({ sold }: StockPosition, dayCount: number): Quantity {
  return divideRounded([sold, dayCount], SALES_WINDOW_DAYS);
}

/** Always above the minimum, so that reaching it clears the low-stock alert. */
function computeTarget(position: StockPosition): Quantity {
  const forecast = forecastSales(position, COVERAGE_DAYS);
  if (position.minimum === null) return forecast;
  return position.minimum + Math.max(forecast, position.minimum, ONE_UNIT);
}

function computeNeed(position: StockPosition): Quantity {
  if (position.minimum === null && position.sold === 0) return 0;

  const reorderPoint = Math.max(position.minimum ?? 0, forecastSales(position, REORDER_DAYS));
  if (position.available > reorderPoint) return 0;
  const need = computeTarget(position) - position.available - position.incoming;
  return Math.max(0, Math.ceil(need / ONE_UNIT) * ONE_UNIT);
}

function computeSurplus(position: StockPosition): Quantity {
  return Math.floor((position.available - computeTarget(position)) / ONE_UNIT) * ONE_UNIT;
}

/** Covers a branch's need from the other branches' surplus, largest first, and buys the rest. */
export function planRestock(
  position: StockPosition,
  otherPositions: readonly StockPosition[],
): RestockPlan {
  const transfers: RestockPlan['transfers'] = [];
  let remaining = computeNeed(position);
  for (const source of orderBy(otherPositions, [computeSurplus], ['desc'])) {
    const quantity = Math.min(remaining, computeSurplus(source));
    if (quantity <= 0) break;
    transfers.push({ branchId: source.branchId, quantity });
    remaining -= quantity;
  }
  return { transfers, purchase: remaining };
}
