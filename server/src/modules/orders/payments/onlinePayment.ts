import { formatOrderTitle } from '@persiana/domain/orders/order';
import { runTransaction } from '../../../db/runTransaction';
import type { Scope, TransactionScope } from '../../../db/scope';
import type { OnlinePayment } from '../../../integrations/storePayments';
import { attemptServiceCall } from '../attemptServiceCall';
import { getCallbackUrl } from '../callbackUrl';
import { defineOrderJob } from '../defineOrderJob';
import { OrderPayment, type Order } from '../models';
import { lockOrder } from '../orderAccess';
import { markOrderUnread } from '../recordOrderEvent';
import { findPaymentRefusal, insertPayment, recordOrderPayment } from './recordOrderPayment';
import { startRefund } from './refundPayment';

/** The address of the provider's payment page, or null when the provider does not answer. */
export async function startOnlinePayment(scope: Scope, order: Order, returnUrl: string) {
  // Saved first, so that the sweep finds the payment even if the reply and the callback are lost.
  await order.update({ checkoutStartedAt: new Date() });
  const checkout = await attemptServiceCall(scope, 'payments', (service) =>
    service.startCheckout({
      orderId: order.id,
      amount: order.total,
      description: formatOrderTitle(order),
      returnUrl,
      callbackUrl: getCallbackUrl(scope, 'payments'),
    }),
  );
  return checkout?.checkoutUrl ?? null;
}

async function applyApprovedPayment(
  scope: TransactionScope,
  orderId: string,
  { amount, reference }: Extract<OnlinePayment, { status: 'approved' }>,
): Promise<void> {
  const { transaction } = scope;
  const method = 'online';
  const order = await lockOrder(scope, orderId);
  await order.update({ checkoutStartedAt: null }, { transaction });
  if (await OrderPayment.findOne({ where: { orderId, method }, transaction })) return;

  await markOrderUnread(scope, order);
  if (amount === order.total && !(await findPaymentRefusal(scope, order))) {
    await recordOrderPayment(scope, order, { payment: { method, reference } });
  } else {
    const payment = await insertPayment(scope, order, {
      method,
      amount,
      reference,
      status: 'refunding',
    });
    await startRefund(scope, order, payment, amount);
  }
}

/**
 * Asks the provider about a started checkout and records an approved payment once. A payment for a
 * cancelled or already paid order, or for another amount, is refunded.
 */
export async function syncOnlinePayment(outer: Scope, order: Order): Promise<OnlinePayment | null> {
  if (!order.checkoutStartedAt) return null;
  const payment = await attemptServiceCall(outer, 'payments', (service) =>
    service.getPayment({ orderId: order.id }),
  );
  if (payment?.status === 'approved') {
    await runTransaction(outer, (scope) => applyApprovedPayment(scope, order.id, payment));
  }
  return payment;
}

export const syncOnlinePaymentJob = defineOrderJob('syncOnlinePayment', syncOnlinePayment);
