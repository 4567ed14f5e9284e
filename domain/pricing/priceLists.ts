import type { Centavos } from '../numbers/money';
import { applyRate, FULL_RATE, type Rate } from '../numbers/rate';

export const PRICE_LIST_KINDS = ['retail', 'wholesale', 'custom'] as const;
export type PriceListKind = (typeof PRICE_LIST_KINDS)[number];

export const MAX_PRICE_LIST_COUNT = 20;
export const MAX_PRICE_LIST_NAME_LENGTH = 60;
export const WHOLESALE_LIST_NAME = 'Mayorista';

export interface PriceListRule {
  id: string;
  /** Null only for the retail list, where every chain of lists ends. */
  baseListId: string | null;
  /** Added to the base list's price: −1500 is 15% cheaper. */
  adjustmentRate: Rate;
}

export interface VariantPrices {
  /** The retail price. */
  price: Centavos;
  listPrices: Record<string, Centavos>;
}

/** A variant's own price in a list, or else its base list's price adjusted. Null means retail. */
export function resolveListPrice(
  variant: VariantPrices,
  priceListId: string | null,
  priceLists: readonly PriceListRule[],
): Centavos {
  const priceList = priceLists.find((candidate) => candidate.id === priceListId);
  if (!priceList?.baseListId) return variant.price;
  const ownPrice = variant.listPrices[priceList.id];
  if (ownPrice !== undefined) return ownPrice;
  const basePrice = resolveListPrice(variant, priceList.baseListId, priceLists);
  return Math.max(1, applyRate(basePrice, FULL_RATE + priceList.adjustmentRate));
}

export function omitRetailList<List extends { kind: PriceListKind }>(
  priceLists: readonly List[],
): List[] {
  return priceLists.filter(({ kind }) => kind !== 'retail');
}

/** Whether `priceListId` is `otherListId`, or follows it through any chain of base lists. */
export function dependsOnList(
  priceListId: string,
  otherListId: string,
  priceLists: readonly PriceListRule[],
): boolean {
  if (priceListId === otherListId) return true;
  const baseListId = priceLists.find(({ id }) => id === priceListId)?.baseListId;
  return baseListId ? dependsOnList(baseListId, otherListId, priceLists) : false;
}
