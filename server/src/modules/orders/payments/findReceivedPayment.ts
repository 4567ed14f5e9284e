import type { Scope } from '../../../db/scope';
import { OrderPayment, type Order } from '../models';

/** The payment that covers the order. One that is being refunded, or was, does not count. */
export function findReceivedPayment({ transaction }: Scope, order: Order) {
  return OrderPayment.findOne({ where: { orderId: order.id, status: 'received' }, transaction });
}

export async function isPaymentDue(scope: Scope, order: Order): Promise<boolean> {
  if (order.status === 'cancelled' || order.total === 0) return false;
  return (await findReceivedPayment(scope, order)) === null;
}
