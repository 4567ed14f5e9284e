import type { Centavos } from '../numbers/money';
import type { CartLine, PricedCart } from '../pricing/cart';
import type { PaymentMethod } from '../sales/payments';
import { adjustToChargedTotal } from './adjustToChargedTotal';

/** In centavos. Zero turns rounding off. */
export const CASH_ROUNDING_STEPS = [0, 1000, 5000, 10_000] as const;

/**
 * Rounds a sale that is paid only in cash down to a multiple of `step`, unless that would make it
 * free. The difference is a discount on the lines whose totals are not multiples of `step`.
 */
export function roundCashTotal<Line extends CartLine>(
  cart: PricedCart<Line>,
  step: Centavos,
  payments: readonly { method: PaymentMethod }[],
): PricedCart<Line> {
  const isCashOnly = payments.length > 0 && payments.every(({ method }) => method === 'cash');
  if (!isCashOnly || !step || cart.total < step) return cart;
  const remainders = cart.lines.map((line) => line.total % step);
  return adjustToChargedTotal(cart, cart.total - (cart.total % step), remainders);
}
