import { divideRounded } from '../numbers/fixedPoint';
import type { Centavos } from '../numbers/money';
import { ONE_UNIT, type Quantity } from '../numbers/quantity';
import { FULL_RATE, type Rate } from '../numbers/rate';

/** How much of a product is sold. */
export interface Portion {
  quantity: Quantity;
  /** For measured goods sold by amount ("$2.000 of cheese"). `quantity` is then a rounded figure. */
  requestedAmount?: Centavos;
}

type PricedPortion = Portion & { unitPrice: Centavos };

/** What `requestedAmount` buys at a positive `unitPrice`, to the nearest thousandth of a unit. */
export function buildAmountPortion(requestedAmount: Centavos, unitPrice: Centavos): Portion {
  return { quantity: divideRounded([requestedAmount, ONE_UNIT], unitPrice), requestedAmount };
}

/** `requestedAmount` counts only while it buys `quantity`, so it cannot be used to set a price. */
function getExactQuantity({ quantity, requestedAmount, unitPrice }: PricedPortion) {
  const isSoldByAmount =
    requestedAmount !== undefined &&
    unitPrice > 0 &&
    buildAmountPortion(requestedAmount, unitPrice).quantity === quantity;
  return isSoldByAmount
    ? { numerator: requestedAmount, denominator: unitPrice }
    : { numerator: quantity, denominator: ONE_UNIT };
}

/** The line's exact quantity times `rate` of `chargedUnitPrice`, rounded once. */
export function computeLineAmount(
  line: PricedPortion,
  chargedUnitPrice: Centavos = line.unitPrice,
  rate: Rate = FULL_RATE,
): Centavos {
  const { numerator, denominator } = getExactQuantity(line);
  return divideRounded([chargedUnitPrice, numerator, rate], denominator * FULL_RATE);
}

/** If either portion is sold by amount, the result costs exactly what the two cost apart. */
export function mergePortions(first: Portion, second: Portion, unitPrice: Centavos): Portion {
  const isSoldByAmount = (first.requestedAmount ?? second.requestedAmount) !== undefined;
  if (!isSoldByAmount) return { quantity: first.quantity + second.quantity };
  const amount =
    computeLineAmount({ ...first, unitPrice }) + computeLineAmount({ ...second, unitPrice });
  return buildAmountPortion(amount, unitPrice);
}
