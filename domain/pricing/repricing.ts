import { divideRounded } from '../numbers/fixedPoint';
import type { Centavos } from '../numbers/money';
import { applyRate, FULL_RATE, type Rate } from '../numbers/rate';
import { removeVat, VAT_BASIS_POINTS, type VatRate } from '../tax/vat';
import type { SellerVatCondition } from '../tax/vatCondition';

export const REPRICING_METHODS = ['raise', 'lower', 'markup'] as const;
export const ROUNDING_STEPS = [1, 100, 1000, 5000, 10_000, 50_000, 100_000] as const;
export const ROUNDING_MODES = ['up', 'nearest'] as const;
export const ROUNDING_WARNING_RATE: Rate = 500;

export interface RepricingRule {
  method: (typeof REPRICING_METHODS)[number];
  rate: Rate;
  roundingStep: (typeof ROUNDING_STEPS)[number];
  roundingMode: (typeof ROUNDING_MODES)[number];
}

interface PricedItem {
  price: Centavos;
  cost: Centavos | null;
  vatRate: VatRate;
}

function roundPrice(price: Centavos, { roundingStep, roundingMode }: RepricingRule): Centavos {
  const remainder = price % roundingStep;
  const roundsUp = roundingMode === 'up' ? remainder > 0 : remainder * 2 >= roundingStep;
  return Math.max(roundingStep, price - remainder + (roundsUp ? roundingStep : 0));
}

/**
 * The new price, or null for a markup on a product with no cost. An RI seller's cost is without VAT,
 * so its markup adds VAT; any other seller's cost is all that was paid.
 */
export function computeNewPrice(
  { price, cost, vatRate }: PricedItem,
  rule: RepricingRule,
  seller: SellerVatCondition,
): Centavos | null {
  if (rule.method === 'raise') return roundPrice(applyRate(price, FULL_RATE + rule.rate), rule);
  if (rule.method === 'lower') return roundPrice(applyRate(price, FULL_RATE - rule.rate), rule);
  if (!cost) return null;
  const addedVat = seller === 'RI' ? VAT_BASIS_POINTS[vatRate] : 0;
  return roundPrice(
    divideRounded([cost, FULL_RATE + rule.rate, FULL_RATE + addedVat], FULL_RATE * FULL_RATE),
    rule,
  );
}

/** Whether the rounding step is too coarse for the item, as $10 is for a $7 wall plug. */
export function hasExcessiveRounding(
  item: PricedItem,
  rule: RepricingRule,
  seller: SellerVatCondition,
): boolean {
  const exactPrice = computeNewPrice(item, { ...rule, roundingStep: 1 }, seller);
  if (exactPrice === null) return false;
  const difference = Math.abs(roundPrice(exactPrice, rule) - exactPrice);
  return difference > applyRate(exactPrice, ROUNDING_WARNING_RATE);
}

/** The net price less the cost, or null for a product with no cost. */
export function computeUnitProfit(
  { price, cost, vatRate }: PricedItem,
  seller: SellerVatCondition,
): Centavos | null {
  if (cost === null) return null;
  return (seller === 'RI' ? removeVat(price, vatRate) : price) - cost;
}
