import type { Rate } from '../numbers/rate';
import type { CartLine, ManualDiscount } from '../pricing/cart';
import { priceCart } from '../pricing/priceCart';
import { resolveListPrice, type PriceListRule, type VariantPrices } from '../pricing/priceLists';
import { getBusinessDate, type IsoDate } from '../time';

export const DEFAULT_QUOTE_VALIDITY_DAYS = 7;

export type QuoteStatus = 'open' | 'expired' | 'converted';

/** A quote is valid through the whole of its last day. */
export function getQuoteStatus(
  { saleId, validUntil }: { saleId: string | null; validUntil: IsoDate | null },
  today = getBusinessDate(),
): QuoteStatus {
  if (saleId !== null) return 'converted';
  return validUntil !== null && validUntil < today ? 'expired' : 'open';
}

export function toManualDiscount(discountRate: Rate | null): ManualDiscount | null {
  return discountRate ? { type: 'percent', rate: discountRate } : null;
}

/** Promotions are left out, because one could end while the quote is valid and raise its total. */
export function priceQuote<Line extends Omit<CartLine, 'unitPrice'> & VariantPrices>(
  lines: readonly Line[],
  { priceListId, discountRate }: { priceListId: string | null; discountRate: Rate | null },
  priceLists: readonly PriceListRule[],
) {
  return priceCart({
    lines: lines.map((line) => ({
      ...line,
      unitPrice: resolveListPrice(line, priceListId, priceLists),
    })),
    manualDiscount: toManualDiscount(discountRate),
    soldAt: new Date(),
  });
}
