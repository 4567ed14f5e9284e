import { pick } from 'es-toolkit';
import type { CartLine } from '../pricing/cart';
import { priceCart } from '../pricing/priceCart';
import type { Promotion } from '../pricing/promotions';
import type { PaymentMethod } from '../sales/payments';
import type { OrderLine, PaymentOption } from './order';

type RequestedLine = CartLine &
  Pick<OrderLine, 'variantId' | 'name' | 'unit'> & { isDropship?: boolean };

interface PricingTerms {
  promotions: readonly Promotion[];
  coupon?: Promotion | null;
  /** Null until the shopper chooses. */
  paymentOption: PaymentOption | null;
}

const STORED_FIELDS = [
  'variantId',
  'productId',
  'categoryId',
  'name',
  'unit',
  'quantity',
  'unitPrice',
  'vatRate',
] as const;

/** Paying on delivery promises no method, so it earns no promotion that requires one. */
export function listPromisedMethods(paymentOption: PaymentOption | null): PaymentMethod[] {
  return paymentOption === null || paymentOption === 'onDelivery' ? [] : [paymentOption];
}

/** Prices lines as of now. Every other property is dropped, so that no cost is stored on an order. */
export function priceOrderLines(
  lines: readonly RequestedLine[],
  { paymentOption, ...discounts }: PricingTerms,
): OrderLine[] {
  return priceCart({
    lines: lines.map((line) => ({
      ...pick(line, STORED_FIELDS),
      isDropship: line.isDropship ?? false,
    })),
    soldAt: new Date(),
    paymentMethods: listPromisedMethods(paymentOption),
    ...discounts,
  }).lines;
}
