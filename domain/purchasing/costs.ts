import { clamp, sumBy } from 'es-toolkit';
import { divideRounded } from '../numbers/fixedPoint';
import { MAX_AMOUNT, type Centavos } from '../numbers/money';
import { multiplyByQuantity, ONE_UNIT, type Quantity } from '../numbers/quantity';

const ONE_PESO: Centavos = 100;
/** From this price up, a suggestion is a multiple of ten pesos. */
const COARSE_ROUNDING_THRESHOLD: Centavos = 1000 * ONE_PESO;

interface CostedLine {
  quantity: Quantity;
  unitCost: Centavos | null;
}

export function sumLineCosts(lines: readonly CostedLine[]): Centavos {
  return sumBy(lines, (line) => multiplyByQuantity(line.unitCost ?? 0, line.quantity));
}

/** A product's cost from its lines in one receipt, weighted by quantity. Null if none states a cost. */
export function computeAverageCost(lines: readonly CostedLine[]): Centavos | null {
  const costedLines = lines.filter((line) => line.unitCost !== null);
  const firstCost = costedLines[0]?.unitCost ?? null;
  if (costedLines.every((line) => line.unitCost === firstCost)) return firstCost;
  return divideRounded(
    [sumLineCosts(costedLines), ONE_UNIT],
    sumBy(costedLines, (line) => line.quantity),
  );
}

/** `price` changed in the proportion of `previousAmount` to `amount`. */
export function scalePrice(price: Centavos, previousAmount: Centavos, amount: Centavos): Centavos {
  return clamp(divideRounded([price, amount], previousAmount), 1, MAX_AMOUNT);
}

/** The price that keeps the markup of `price` over `previousCost`, rounded up. */
export function suggestPrice(price: Centavos, previousCost: Centavos, cost: Centavos): Centavos {
  const exactPrice = scalePrice(price, previousCost, cost);
  const step = exactPrice >= COARSE_ROUNDING_THRESHOLD ? 10 * ONE_PESO : ONE_PESO;
  return Math.min(Math.ceil(exactPrice / step) * step, MAX_AMOUNT);
}
