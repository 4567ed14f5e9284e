import { omit, orderBy, uniq } from 'es-toolkit';
import type { Centavos } from '../numbers/money';
import { resolveListPrice, type PriceListRule, type VariantPrices } from './priceLists';

export const PRICE_CHANGE_REASONS = ['edit', 'import', 'repricing', 'undo'] as const;
export type PriceChangeReason = (typeof PRICE_CHANGE_REASONS)[number];

/** A variant's own price in a list until `changedAt`. A null `priceListId` is the retail list. */
export interface FormerPrice {
  changedAt: Date;
  priceListId: string | null;
  previousPrice: Centavos | null;
}

/** A list's rule until `changedAt`. */
export interface FormerRule {
  changedAt: Date;
  previousRule: PriceListRule;
}

/** Null when the variant has no price of its own in that list. */
export function getOwnPrice(variant: VariantPrices, priceListId: string | null): Centavos | null {
  return priceListId === null ? variant.price : (variant.listPrices[priceListId] ?? null);
}

function revertPrice(
  { price, listPrices }: VariantPrices,
  { priceListId, previousPrice }: FormerPrice,
): VariantPrices {
  if (priceListId === null) return { price: previousPrice ?? price, listPrices };
  if (previousPrice === null) return { price, listPrices: omit(listPrices, [priceListId]) };
  return { price, listPrices: { ...listPrices, [priceListId]: previousPrice } };
}

/** The variant's price in a list now, and before each of `changes`, newest first. */
export function listSuccessivePrices(
  variant: VariantPrices,
  priceListId: string | null,
  priceLists: readonly PriceListRule[],
  changes: readonly (FormerPrice | FormerRule)[],
): Centavos[] {
  let ownPrices = variant;
  let rules = priceLists;
  const prices = [resolveListPrice(ownPrices, priceListId, rules)];
  for (const change of orderBy(changes, [({ changedAt }) => changedAt.getTime()], ['desc'])) {
    if ('previousRule' in change) {
      rules = [change.previousRule, ...rules.filter(({ id }) => id !== change.previousRule.id)];
    } else {
      ownPrices = revertPrice(ownPrices, change);
    }
    prices.push(resolveListPrice(ownPrices, priceListId, rules));
  }
  return uniq(prices);
}
