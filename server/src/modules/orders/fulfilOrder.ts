import type { ParsedInputOf } from '@persiana/contracts/core/endpoint';
import type { ordersApi } from '@persiana/contracts/orders';
import { RuleViolation } from '@persiana/domain/RuleViolation';
import type { TransactionScope } from '../../db/scope';
import { enqueueJob } from '../../jobs/job';
import { assertOrderTransition, changeOrderStatus } from './changeOrderStatus';
import type { Order, OrderPayment } from './models';
import { findReceivedPayment } from './payments/findReceivedPayment';
import { recordOrderPayment } from './payments/recordOrderPayment';
import { recordOrderSale } from './recordOrderSale';
import { syncShipmentJob } from './syncShipment';

type Fulfilment = Omit<ParsedInputOf<typeof ordersApi.fulfilOrder>, 'commandId' | 'orderId'>;

/** The payment that the sale will carry. Null for an order that costs nothing. */
async function settlePayment(
  scope: TransactionScope,
  order: Order,
  { payment }: Fulfilment,
): Promise<OrderPayment | null> {
  if (order.total === 0) return null;
  if (payment) return recordOrderPayment(scope, order, { payment });
  const received = await findReceivedPayment(scope, order);
  if (received) return received;
  if (order.paymentOption !== 'account') {
    throw new RuleViolation('unpaid_order', 'Registrá el pago antes de entregar el pedido.');
  }
  return recordOrderPayment(scope, order, { payment: { method: 'account', reference: null } });
}

/** Ships or delivers an order. Whichever happens first makes the sale. */
export async function fulfilOrder(scope: TransactionScope, order: Order, fulfilment: Fulfilment) {
  const { businessId, transaction } = scope;
  const { status, trackingCode } = fulfilment;
  assertOrderTransition(order, status);
  if (status === 'shipped' && order.delivery.method === 'pickup') {
    throw new RuleViolation('pickup_order', 'Este pedido se retira en el local: no lleva envío.');
  }

  if (!order.saleId) {
    await recordOrderSale(scope, order, await settlePayment(scope, order, fulfilment), fulfilment);
  }
  if (trackingCode) {
    await order.update({ trackingCode }, { transaction });
  } else if (status === 'shipped' && order.delivery.method === 'carrier') {
    await enqueueJob(scope, syncShipmentJob, { businessId, orderId: order.id });
  }
  await changeOrderStatus(scope, order, status);
}
