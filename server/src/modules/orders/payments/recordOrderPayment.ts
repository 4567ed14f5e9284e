import { formatMoney } from '@persiana/domain/numbers/money';
import { RuleViolation } from '@persiana/domain/RuleViolation';
import { PAYMENT_LABELS } from '@persiana/domain/sales/payments';
import type { TransactionScope } from '../../../db/scope';
import { OrderPayment, type Order } from '../models';
import { notifyShopper } from '../notifyShopper';
import { recordOrderEvent } from '../recordOrderEvent';
import { findReceivedPayment } from './findReceivedPayment';
import { moveOrderMoney } from './moveOrderMoney';

type NewPayment = Pick<OrderPayment, 'method' | 'amount' | 'reference' | 'status'>;

/** Records money that has arrived, whether or not the order can keep it. */
export async function insertPayment(scope: TransactionScope, order: Order, fields: NewPayment) {
  const { businessId, transaction } = scope;
  const { method, amount } = fields;
  await moveOrderMoney(scope, order, method, amount);
  const note = `${PAYMENT_LABELS[method]} · ${formatMoney(amount)}`;
  await recordOrderEvent(scope, order, { kind: 'paid', note });
  return OrderPayment.create({ businessId, orderId: order.id, ...fields }, { transaction });
}

/** Why the order cannot take a payment, in the user's words, or null when it can. */
export async function findPaymentRefusal(scope: TransactionScope, order: Order) {
  if (order.status === 'cancelled') return 'Este pedido está cancelado.';
  if (order.lines.length === 0) return 'Primero confirmá los productos del pedido.';
  return (await findReceivedPayment(scope, order)) ? 'Este pedido ya está pagado.' : null;
}

export async function recordOrderPayment(
  scope: TransactionScope,
  order: Order,
  { payment }: { payment: Pick<OrderPayment, 'method' | 'reference'> },
): Promise<OrderPayment> {
  const refusal = await findPaymentRefusal(scope, order);
  if (refusal) throw new RuleViolation('invalid_transition', refusal);

  const amount = order.total;
  const received = await insertPayment(scope, order, { ...payment, amount, status: 'received' });
  if (payment.method === 'online' || payment.method === 'transfer') {
    const detail = `Se acreditaron ${formatMoney(amount)}.`;
    await notifyShopper(scope, order, { headline: 'Recibimos tu pago', detail });
  }
  return received;
}
