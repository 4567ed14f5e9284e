import { randomInt } from 'node:crypto';
import type {
  CheckoutRequest,
  OnlinePayment,
  StorePayments,
} from '@persiana/server/integrations/storePayments';
import type { RecordStore } from './recordStore';
import { verifyCallback } from './signedCallbacks';
import type { StandInSwitch } from './standIn';

export interface Checkout extends CheckoutRequest {
  payment: OnlinePayment;
  refundedAmount: number;
}

export interface StorePaymentsStandIn extends StorePayments {
  /** Where the payment pages are served. The dev console sets it when it starts. */
  pageOrigin: string;
  getCheckout(orderId: string): Promise<Checkout>;
  /** What the shopper does on the payment page. It sends no callback. */
  settleCheckout(orderId: string, status: 'approved' | 'rejected', amount?: number): Promise<void>;
}

export function createStorePaymentsStandIn(
  control: StandInSwitch,
  store: RecordStore<Checkout>,
): StorePaymentsStandIn {
  async function getCheckout(orderId: string): Promise<Checkout> {
    const checkout = await store.get(orderId);
    if (!checkout) throw new Error(`Order ${orderId} has no checkout`);
    return checkout;
  }

  return {
    pageOrigin: 'http://localhost',
    getCheckout,
    verifyCallback,
    startCheckout(request) {
      return control.runCommand(async () => {
        await store.insert(request.orderId, {
          ...request,
          payment: { status: 'pending' },
          refundedAmount: 0,
        });
        return { checkoutUrl: `${this.pageOrigin}/payments/${request.orderId}` };
      });
    },
    getPayment: ({ orderId }) =>
      control.runQuery(async () => (await store.get(orderId))?.payment ?? { status: 'pending' }),
    refundPayment: ({ orderId, amount }) =>
      control.runCommand(async () => {
        await store.update(orderId, { ...(await getCheckout(orderId)), refundedAmount: amount });
        return { status: 'refunded' };
      }),
    async settleCheckout(orderId, status, amount) {
      const checkout = await getCheckout(orderId);
      if (checkout.payment.status === 'approved') return;
      const reference = String(randomInt(1_000_000_000, 10_000_000_000));
      const payment = { status, amount: amount ?? checkout.amount, reference };
      await store.update(orderId, { ...checkout, payment });
    },
  };
}
