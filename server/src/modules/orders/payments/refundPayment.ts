import { formatMoney, type Centavos } from '@persiana/domain/numbers/money';
import { runTransaction } from '../../../db/runTransaction';
import type { Scope, TransactionScope } from '../../../db/scope';
import { enqueueJob } from '../../../jobs/job';
import { attemptServiceCall } from '../attemptServiceCall';
import { defineOrderJob } from '../defineOrderJob';
import { OrderPayment, type Order } from '../models';
import { notifyShopper } from '../notifyShopper';
import { lockOrder } from '../orderAccess';
import { recordOrderEvent } from '../recordOrderEvent';
import { moveOrderMoney } from './moveOrderMoney';

async function completeRefund(scope: TransactionScope, order: Order, payment: OrderPayment) {
  await payment.update({ status: 'refunded' }, { transaction: scope.transaction });
  if (payment.refundAmount === 0) return;
  await moveOrderMoney(scope, order, payment.method, -payment.refundAmount);
  await recordOrderEvent(scope, order, {
    kind: 'refunded',
    note: formatMoney(payment.refundAmount),
  });
}

async function refundOnlinePayment(outer: Scope, { id: orderId }: Order): Promise<void> {
  const where = { orderId, status: 'refunding' };
  const pending = await OrderPayment.findOne({ where });
  if (!pending) return;
  const result = await attemptServiceCall(outer, 'payments', (service) =>
    service.refundPayment({ orderId, amount: pending.refundAmount }),
  );
  if (result?.status !== 'refunded') return;

  await runTransaction(outer, async (scope) => {
    const order = await lockOrder(scope, orderId);
    const payment = await OrderPayment.findOne({ where, transaction: scope.transaction });
    if (!payment) return;
    await completeRefund(scope, order, payment);
    await notifyShopper(scope, order, {
      headline: 'Te devolvimos el pago',
      detail: `Vas a ver ${formatMoney(payment.refundAmount)} en el medio de pago que usaste.`,
    });
  });
}

export const refundOnlinePaymentJob = defineOrderJob('refundOnlinePayment', refundOnlinePayment);

/** An online refund counts only once the provider confirms it. Staff hand back any other at once. */
export async function startRefund(
  scope: TransactionScope,
  order: Order,
  payment: OrderPayment,
  refundAmount: Centavos,
): Promise<void> {
  const { businessId, transaction } = scope;
  await payment.update({ status: 'refunding', refundAmount }, { transaction });
  if (payment.method === 'online' && refundAmount > 0) {
    await enqueueJob(scope, refundOnlinePaymentJob, { businessId, orderId: order.id });
  } else {
    await completeRefund(scope, order, payment);
  }
}
