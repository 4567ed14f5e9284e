import type { Centavos } from '@persiana/domain/numbers/money';
import { listRemainingParts } from '@persiana/domain/refunds/refundLines';
import { generateId } from '../../db/model';
import type { TransactionScope } from '../../db/scope';
import { isPermitted, type CommandContext } from '../../http/context';
import { createForbiddenError } from '../../http/errors';
import { releaseCoupon } from '../promotions';
import { refundSale } from '../refunds';
import { lockSale } from '../sales';
import { releaseReservation } from '../stock';
import { assertOrderTransition, changeOrderStatus } from './changeOrderStatus';
import type { Order } from './models';
import { findReceivedPayment } from './payments/findReceivedPayment';
import { startRefund } from './payments/refundPayment';

interface Cancellation {
  reason: string | null;
}

/** Reverses what is left of the sale and returns its amount. The order's payment moves the money. */
async function reverseSale(
  scope: TransactionScope,
  saleId: string,
  reason: string | null,
): Promise<Centavos> {
  const { lines } = await lockSale(scope, saleId);
  if (listRemainingParts(lines).length === 0) return 0;
  const refund = await refundSale(scope, {
    id: generateId(),
    saleId,
    kind: 'cancellation',
    registerId: null,
    reason,
    movesMoney: false,
  });
  return refund.total;
}

export async function cancelOrder(scope: TransactionScope, order: Order, { reason }: Cancellation) {
  assertOrderTransition(order, 'cancelled');
  await releaseReservation(scope, order.id);
  await releaseCoupon(scope, order.id);
  const refundAmount = order.saleId ? await reverseSale(scope, order.saleId, reason) : order.total;
  const payment = await findReceivedPayment(scope, order);
  await changeOrderStatus(scope, order, 'cancelled', reason);
  if (payment) await startRefund(scope, order, payment, refundAmount);
}

export async function cancelOrderAsUser(
  context: CommandContext,
  order: Order,
  cancellation: Cancellation,
) {
  if (order.saleId && !isPermitted(context, 'sales.override', order.branchId)) {
    throw createForbiddenError('Este pedido ya es una venta: lo tiene que cancelar un encargado.');
  }
  await cancelOrder(context, order, cancellation);
}
