import type { CounterCart } from '@/stores/useCartStore';
import { switchCart } from './cartStorage';

type Quote = NonNullable<CounterCart['quote']> & { customerId: string | null };

export function loadQuoteIntoCart({ customerId, ...quote }: Quote): Promise<void> {
  const { priceListId, manualDiscount } = quote;
  const lines = quote.lines.flatMap(({ variantId, quantity }) =>
    variantId ? [{ variantId, quantity }] : [],
  );
  return switchCart({ quote, lines, customerId, priceListId, manualDiscount });
}
