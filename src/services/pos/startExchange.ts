import type { Exchange } from '@persiana/contracts/refunds';
import { switchCart } from './cartStorage';

/** Opens a cart that the returned goods help to pay. Nothing is refunded until it is confirmed. */
export function startExchange(start: { exchange: Exchange; customerId: string | null }) {
  return switchCart(start);
}
