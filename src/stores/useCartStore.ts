import { create } from 'zustand';
import type { Exchange } from '@persiana/contracts/refunds';
import type { ChargeCommand } from '@persiana/contracts/terminal';
import type { Centavos } from '@persiana/domain/numbers/money';
import { MAX_QUANTITY, type Quantity } from '@persiana/domain/numbers/quantity';
import type { CustomLine } from '@persiana/domain/pos/customLine';
import type { QuoteTerms } from '@persiana/domain/pos/quoteTerms';
import type { ManualDiscount } from '@persiana/domain/pricing/cart';
import { mergePortions, type Portion } from '@persiana/domain/pricing/lineAmounts';
import type { Coupon } from '@persiana/domain/promotions/coupons';
import { planRefundPayments } from '@persiana/domain/refunds/planRefundPayments';
import type { PaymentHistory } from '@persiana/domain/refunds/refund';
import type { MethodAmount } from '@persiana/domain/sales/payments';
import type { Receipt } from '@persiana/domain/sales/receipt';

export interface PendingCharge {
  command: ChargeCommand;
  receipt: Receipt;
  isCancelling: boolean;
}

type StoredLine = (Portion & { variantId: string }) | (CustomLine & { id: string });

export interface CounterCart {
  /** One per variant or custom item, the most recently added last. */
  lines: StoredLine[];
  customerId: string | null;
  sellerId: string | null;
  /** Null is the customer's own list, or else retail. */
  priceListId: string | null;
  manualDiscount: ManualDiscount | null;
  coupon: Coupon | null;
  issuesInvoice: boolean;
  exchange: Exchange | null;
  /** How the sale whose goods come back in `exchange` was paid. */
  exchangePayments: PaymentHistory;
  quote: (QuoteTerms & { quoteId: string; title: string }) | null;
  /** Stored with the cart, so that a restart follows up the charge instead of starting another. */
  pendingCharge: PendingCharge | null;
}

export interface ParkedCart {
  id: string;
  parkedAt: string;
  cart: CounterCart;
}

export const EMPTY_CART: CounterCart = {
  lines: [],
  customerId: null,
  sellerId: null,
  priceListId: null,
  manualDiscount: null,
  coupon: null,
  issuesInvoice: true,
  exchange: null,
  exchangePayments: { paid: [], refunded: [] },
  quote: null,
  pendingCharge: null,
};

interface CartState {
  /** Where this user's carts at this branch are stored. Null until they are restored. */
  storageKey: string | null;
  cart: CounterCart;
  parkedCarts: ParkedCart[];
  /** A manager is being asked for their PIN for the cart as it is. */
  isAuthorizing: boolean;
  isConfirming: boolean;
  /** Why the last confirmation came back to the cart. */
  refusalMessage: string | null;
  /** The last sale, shown until the next one starts. */
  receipt: Receipt | null;
  /** What the last sale gave back, if it was an exchange for cheaper goods. */
  surplusPayments: MethodAmount[];
}

export const useCartStore = create<CartState>(() => ({
  storageKey: null,
  cart: EMPTY_CART,
  parkedCarts: [],
  isAuthorizing: false,
  isConfirming: false,
  refusalMessage: null,
  receipt: null,
  surplusPayments: [],
}));

export function updateCart(changes: Partial<CounterCart>): void {
  useCartStore.setState(({ cart }) => ({
    cart: { ...cart, ...changes },
    refusalMessage: null,
    receipt: null,
  }));
}

export function getCartQuantity({ lines }: CounterCart, variantId: string): Quantity {
  return lines.find((line) => line.variantId === variantId)?.quantity ?? 0;
}

export function getLineId(line: StoredLine): string {
  return line.variantId === null ? line.id : line.variantId;
}

/** A quantity of zero or less removes the line. */
export function setCartQuantity(lineId: string, quantity: Quantity): void {
  const { cart } = useCartStore.getState();
  const lines = cart.lines.map((line) =>
    getLineId(line) === lineId ? { ...line, quantity, requestedAmount: undefined } : line,
  );
  updateCart({ lines: lines.filter((line) => line.quantity > 0) });
}

export function addToCart(variantId: string, added: Portion, unitPrice: Centavos): void {
  const { lines } = useCartStore.getState().cart;
  const existingLine = lines.find((line) => line.variantId === variantId);
  const portion = existingLine ? mergePortions(existingLine, added, unitPrice) : added;
  const quantity = Math.min(MAX_QUANTITY, portion.quantity);
  const otherLines = lines.filter((line) => line !== existingLine);
  updateCart({ lines: [...otherLines, { ...portion, variantId, quantity }] });
}

export function addCustomLine(id: string, line: CustomLine): void {
  updateCart({ lines: [...useCartStore.getState().cart.lines, { ...line, id }] });
}

export function clearCart(): void {
  updateCart(EMPTY_CART);
}

/** How an exchange gives back what its returned goods are worth beyond `usedCredit`. */
export function listSurplusPayments(
  { exchange, exchangePayments }: CounterCart,
  usedCredit: Centavos,
): MethodAmount[] {
  if (!exchange) return [];
  return planRefundPayments(exchange.credit - usedCredit, exchange.method, exchangePayments);
}

export function showReceipt(receipt: Receipt): void {
  const surplusPayments = listSurplusPayments(useCartStore.getState().cart, receipt.exchangeCredit);
  useCartStore.setState({ cart: EMPTY_CART, refusalMessage: null, receipt, surplusPayments });
}

export function returnToCart(refusalMessage: string | null): void {
  updateCart({ pendingCharge: null });
  useCartStore.setState({ refusalMessage });
}
