import type { Rate } from '../numbers/rate';
import type { CartLine, ManualDiscount } from '../pricing/cart';
import { priceCart } from '../pricing/priceCart';
import { resolveListPrice, type PriceListRule, type VariantPrices } from '../pricing/priceLists';
import { getBusinessDate, type IsoDate } from '../time';

export const DEFAULT_QUOTE_VALIDITY_DAYS = 7;

export const SOLD_PARTS = ['some', 'all'] as const;

export type QuoteStatus = 'open' | 'expired' | 'partlySold' | 'converted';

interface QuoteState {
  /** Null while no sale of the quote stands. */
  soldPart: (typeof SOLD_PARTS)[number] | null;
  validUntil: IsoDate | null;
}

/** A quote is valid through the whole of its last day. */
export function isQuoteExpired(
  { validUntil }: Pick<QuoteState, 'validUntil'>,
  today = getBusinessDate(),
): boolean {
  return validUntil !== null && validUntil < today;
}

export function getQuoteStatus(quote: QuoteState): QuoteStatus {
  if (quote.soldPart === 'all') return 'converted';
  if (quote.soldPart === 'some') return 'partlySold';
  return isQuoteExpired(quote) ? 'expired' : 'open';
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
