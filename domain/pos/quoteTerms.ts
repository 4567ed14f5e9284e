import type { Centavos } from '../numbers/money';
import type { Quantity } from '../numbers/quantity';
import type { ManualDiscount } from '../pricing/cart';

export interface QuoteTerms {
  lines: { variantId: string | null; quantity: Quantity; unitPrice: Centavos }[];
  priceListId: string | null;
  manualDiscount: ManualDiscount | null;
}

/** A quoted price holds up to the quoted quantity. */
export function findQuotedPrice(
  quote: QuoteTerms | null,
  { variantId, quantity }: { variantId: string; quantity: Quantity },
): Centavos | undefined {
  return quote?.lines.find((line) => line.variantId === variantId && line.quantity >= quantity)
    ?.unitPrice;
}
