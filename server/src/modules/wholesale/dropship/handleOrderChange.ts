import { RuleViolation } from '@persiana/domain/RuleViolation';
import { coversLines, hasShipped } from '@persiana/domain/wholesale/dropshipStatus';
import type { TransactionScope } from '../../../db/scope';
import type { Order } from '../../orders';
import { relayToReseller } from '../crossing/relayToReseller';
import { cancelRemoteOrder, lockRemoteStatus, requestRemoteReturn } from '../crossing/remoteOrders';
import { SupplierOrder } from '../models';

async function lockShipments(scope: TransactionScope, order: Order) {
  const supplierOrders = await SupplierOrder.findAll({
    where: { sourceOrderId: order.id },
    order: ['id'],
    transaction: scope.transaction,
  });
  const shipments = [];
  for (const supplierOrder of supplierOrders) {
    const status = await lockRemoteStatus(scope, supplierOrder);
    shipments.push({ supplierOrder, status, sourceVariantIds: supplierOrder.sourceVariantIds });
  }
  return shipments;
}

async function withdrawShipments(scope: TransactionScope, order: Order): Promise<void> {
  for (const shipment of await lockShipments(scope, order)) {
    if (hasShipped(shipment)) await requestRemoteReturn(scope, shipment.supplierOrder);
    else if (shipment.status !== 'cancelled')
      await cancelRemoteOrder(scope, shipment.supplierOrder);
  }
}

/** The sale invoices every line, so it waits until the suppliers' parts have left. */
async function assertSuppliersHaveShipped(scope: TransactionScope, order: Order): Promise<void> {
  const shipped = (await lockShipments(scope, order)).filter(hasShipped);
  const waitingLine = order.lines.find((line) => line.isDropship && !coversLines(shipped, [line]));
  if (waitingLine) {
    throw new RuleViolation(
      'awaiting_supplier',
      `El proveedor todavía no despachó ${waitingLine.name}.`,
    );
  }
}

/** Runs in the transaction of every order change. One order may be both a b2b order and forwarded. */
export async function handleOrderChange(scope: TransactionScope, order: Order): Promise<void> {
  if (order.channel === 'b2b') await relayToReseller(scope, order);
  if (!order.lines.some((line) => line.isDropship)) return;
  if (order.status === 'cancelled') await withdrawShipments(scope, order);
  if (hasShipped(order)) await assertSuppliersHaveShipped(scope, order);
}
