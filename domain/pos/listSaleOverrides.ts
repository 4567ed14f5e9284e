import { compact, isEqual } from 'es-toolkit';
import { hasPermission, type Role } from '../access/permissions';
import { applyRate, FULL_RATE, type Rate } from '../numbers/rate';
import type { OverrideAction } from '../overrides/overrideActions';
import type { ManualDiscount, PricedAmounts } from '../pricing/cart';
import { isWithinQuote, type QuoteTerms, type SoldQuantity } from './quoteTerms';

interface CounterPriceList {
  id: string;
  baseListId: string | null;
  isForCounter: boolean;
}

interface SaleChoices {
  role: Role;
  maxDiscountRate: Rate;
  amounts: PricedAmounts & { lines: readonly SoldQuantity[] };
  /** Undefined for retail prices. */
  priceList: CounterPriceList | undefined;
  customerPriceListId: string | null;
  sale: {
    manualDiscount: ManualDiscount | null;
    allowsCreditExcess: boolean;
    exchange: object | null;
  };
  /** The terms of the quote being converted, which were allowed when it was written. */
  quote: QuoteTerms | null;
}

export function isPriceListRestricted(
  { id, baseListId, isForCounter }: CounterPriceList,
  customerPriceListId: string | null,
): boolean {
  return baseListId !== null && !isForCounter && id !== customerPriceListId;
}

function exceedsDiscountCap({ role, maxDiscountRate, amounts, sale, quote }: SaleChoices): boolean {
  if (!sale.manualDiscount || isEqual(sale.manualDiscount, quote?.manualDiscount)) return false;
  const allowedRate = hasPermission(role, 'sales.discount') ? maxDiscountRate : 0;
  const discountable = amounts.subtotal - amounts.promotionDiscount;
  return amounts.manualDiscount > discountable - applyRate(discountable, FULL_RATE - allowedRate);
}

function usesRestrictedList({ priceList, customerPriceListId, quote }: SaleChoices): boolean {
  if (!priceList || priceList.id === quote?.priceListId) return false;
  return isPriceListRestricted(priceList, customerPriceListId);
}

/** What in a counter sale only a manager may do or authorize. */
export function listSaleOverrides(choices: SaleChoices): OverrideAction[] {
  const { lines } = choices.amounts;
  const pricing = { ...choices, quote: isWithinQuote(choices.quote, lines) ? choices.quote : null };
  return compact<OverrideAction | false>([
    exceedsDiscountCap(pricing) && 'discount',
    usesRestrictedList(pricing) && 'priceList',
    choices.sale.allowsCreditExcess && 'creditLimit',
    choices.sale.exchange !== null && 'return',
  ]);
}
