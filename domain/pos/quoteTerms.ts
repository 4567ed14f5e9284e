import { sumBy } from 'es-toolkit';
import type { Centavos } from '../numbers/money';
import type { Quantity } from '../numbers/quantity';
import type { ManualDiscount } from '../pricing/cart';

export interface SoldQuantity {
  variantId: string | null;
  quantity: Quantity;
}

export interface QuoteTerms {
  lines: (SoldQuantity & { unitPrice: Centavos })[];
  priceListId: string | null;
  manualDiscount: ManualDiscount | null;
}

/** A variant's quoted price, which holds while the sale takes no more than the quoted quantity. */
export function findQuotedPrice(
  quote: QuoteTerms | null,
  variantId: string | null,
  saleLines: readonly SoldQuantity[],
): Centavos | undefined {
  const quoted = quote?.lines.find((line) => line.variantId === variantId);
  if (!quoted || variantId === null) return undefined;
  const sold = sumBy(saleLines, (line) => (line.variantId === variantId ? line.quantity : 0));
  return sold <= quoted.quantity ? quoted.unitPrice : undefined;
}

export function isWithinQuote(
  quote: QuoteTerms | null,
  saleLines: readonly SoldQuantity[],
): boolean {
  return saleLines.every(
    ({ variantId }) => findQuotedPrice(quote, variantId, saleLines) !== undefined,
  );
}

export function sumUnsoldQuantity({ lines }: QuoteTerms): Quantity {
  return sumBy(lines, (line) => line.quantity);
}
