/** Online payments of the store. Amounts are centavos, and an order has at most one payment. */
import { z } from 'zod';
import { amountSchema, createTextSchema } from '@persiana/contracts/core/fields';
import type { GatewayCall } from './gateway';
import { hasValidSignature, type SignedCall } from './gatewaySignature';

const checkoutSchema = z.object({ checkoutUrl: z.url({ protocol: /^https?$/ }) });
const refundSchema = z.object({ status: z.enum(['refunded', 'pending']) });
const paymentSchema = z.discriminatedUnion('status', [
  z.object({ status: z.enum(['pending', 'rejected']) }),
  z.object({
    status: z.literal('approved'),
    amount: amountSchema,
    reference: createTextSchema(100),
  }),
]);

export type OnlinePayment = z.infer<typeof paymentSchema>;

export interface CheckoutRequest {
  orderId: string;
  amount: number;
  description: string;
  /** Where the shopper goes afterwards. */
  returnUrl: string;
  /** Where the provider posts a signed `{ orderId }` when the payment changes. */
  callbackUrl: string;
}

/** Every call may be repeated with no further effect. One that gets no answer throws. */
export interface StorePayments {
  startCheckout(request: CheckoutRequest): Promise<z.infer<typeof checkoutSchema>>;
  getPayment(key: { orderId: string }): Promise<OnlinePayment>;
  refundPayment(refund: { orderId: string; amount: number }): Promise<z.infer<typeof refundSchema>>;
  verifyCallback(call: SignedCall): boolean;
}

export function createStorePaymentsClient(call: GatewayCall, credential: string): StorePayments {
  return {
    startCheckout: (request) => call('startCheckout', request, checkoutSchema),
    getPayment: (key) => call('getPayment', key, paymentSchema),
    refundPayment: (refund) => call('refundPayment', refund, refundSchema),
    verifyCallback: (callback) => hasValidSignature(credential, callback),
  };
}
