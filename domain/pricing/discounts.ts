/** Each function returns one discount per line given, never above that line's running total. */
import { sortBy, sum, sumBy } from 'es-toolkit';
import { apportionAmount } from '../numbers/apportionAmount';
import { divideRounded } from '../numbers/fixedPoint';
import type { Centavos } from '../numbers/money';
import { ONE_UNIT } from '../numbers/quantity';
import { applyRate, FULL_RATE } from '../numbers/rate';
import type { ManualDiscount, PricedLine } from './cart';
import { computeLineAmount } from './lineAmounts';
import type { PromotionBenefit } from './promotions';

type Bundle = Extract<PromotionBenefit, { type: 'nXm' }>;

function spreadDiscount(amount: Centavos, lines: PricedLine[]): Centavos[] {
  const totals = lines.map((line) => line.total);
  return apportionAmount(Math.min(amount, sum(totals)), totals);
}

export function computeCartDiscounts(discount: ManualDiscount, lines: PricedLine[]): Centavos[] {
  if (discount.type === 'fixed') return spreadDiscount(discount.amount, lines);
  const total = sumBy(lines, (line) => line.total);
  return spreadDiscount(total - applyRate(total, FULL_RATE - discount.rate), lines);
}

function countWholeUnits(line: PricedLine): number {
  return Math.floor(line.quantity / ONE_UNIT);
}

/**
 * The cheapest units are the free ones. Their value is spread over all the lines, so that returning
 * only the paid unit does not leave the customer with the other one for nothing.
 */
function computeBundleDiscounts({ takeCount, payCount }: Bundle, lines: PricedLine[]): Centavos[] {
  let freeUnitCount =
    Math.floor(sumBy(lines, countWholeUnits) / takeCount) * (takeCount - payCount);
  let freeValue = 0;
  for (const line of sortBy(lines, ['unitPrice'])) {
    const unitCount = Math.min(freeUnitCount, countWholeUnits(line));
    freeValue += divideRounded([line.total, unitCount, ONE_UNIT], line.quantity);
    freeUnitCount -= unitCount;
  }
  return spreadDiscount(freeValue, lines);
}

export function computeAutomaticDiscounts(
  benefit: PromotionBenefit,
  lines: PricedLine[],
): Centavos[] {
  if (benefit.type === 'nXm') return computeBundleDiscounts(benefit, lines);
  return lines.map((line) => {
    const discountedTotal =
      benefit.type === 'percent'
        ? computeLineAmount(line, line.unitPrice, FULL_RATE - benefit.rate)
        : computeLineAmount(line, Math.max(0, line.unitPrice - benefit.amount));
    return line.subtotal - discountedTotal;
  });
}

export function computeCouponDiscounts(benefit: PromotionBenefit, lines: PricedLine[]): Centavos[] {
  return benefit.type === 'nXm'
    ? computeBundleDiscounts(benefit, lines)
    : computeCartDiscounts(benefit, lines);
}
