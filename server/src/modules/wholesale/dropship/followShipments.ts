/** Brings a reseller's inbox order up to date with the orders that it was forwarded as. */
import { compact } from 'es-toolkit';
import { ORDER_STATUS_LABELS } from '@persiana/domain/orders/orderStatus';
import { RuleViolation } from '@persiana/domain/RuleViolation';
import {
  coversLines,
  deriveOrderStatus,
  hasShipped,
} from '@persiana/domain/wholesale/dropshipStatus';
import { runTransaction } from '../../../db/runTransaction';
import type { Scope, TransactionScope } from '../../../db/scope';
import {
  cancelOrder,
  defineOrderJob,
  fulfilOrder,
  lockOrder,
  markOrderUnread,
  notifyShopper,
  recordOrderEvent,
  type Order,
} from '../../orders';
import { listShipments, type SupplierOrderRow } from '../crossing/readSupplierOrders';
import { SupplierOrder } from '../models';

/** The shopper is never told who the supplier is. */
function announcePartialShipment(
  scope: TransactionScope,
  order: Order,
  { sourceVariantIds, trackingCode }: SupplierOrderRow,
) {
  const names = order.lines
    .filter(({ variantId }) => sourceVariantIds.includes(variantId))
    .map(({ name }) => name);
  const detail = compact([
    `Ya salió: ${names.join(', ')}.`,
    trackingCode && `El código de seguimiento es ${trackingCode}.`,
  ]).join(' ');
  return notifyShopper(scope, order, { headline: 'Parte de tu pedido está en camino', detail });
}

async function reportProgress(scope: TransactionScope, order: Order): Promise<void> {
  const { transaction } = scope;
  const shipments = await listShipments(scope, order.id);
  const trackingCodes = compact(
    shipments.filter(hasShipped).map(({ trackingCode }) => trackingCode),
  );
  const dropshipTrackingCode = trackingCodes.join(', ') || null;
  const hasOwnParcel = order.lines.some((line) => !line.isDropship);
  const trackingCode = hasOwnParcel ? order.trackingCode : dropshipTrackingCode;
  await order.update({ dropshipTrackingCode, trackingCode }, { transaction });

  for (const shipment of shipments) {
    const { id, status, reportedStatus, supplierName } = shipment;
    if (status === reportedStatus) continue;
    await SupplierOrder.update({ reportedStatus: status }, { where: { id }, transaction });
    const details = [
      supplierName,
      ORDER_STATUS_LABELS[status],
      shipment.cancellationReason ?? shipment.trackingCode,
    ];
    await recordOrderEvent(scope, order, { kind: 'dropship', note: compact(details).join(' · ') });
    if (order.status === 'cancelled') continue;

    const isPartialShipment =
      hasShipped(shipment) &&
      !hasShipped({ status: reportedStatus }) &&
      !coversLines([shipment], order.lines);
    if (isPartialShipment) await announcePartialShipment(scope, order, shipment);
    if (isPartialShipment || status === 'cancelled') await markOrderUnread(scope, order);
  }
}

async function advanceOrder(scope: TransactionScope, order: Order): Promise<void> {
  const shipments = await listShipments(scope, order.id);
  // A later change has a job of its own, which reports it first.
  const reported = shipments.map((shipment) => ({ ...shipment, status: shipment.reportedStatus }));
  const status = deriveOrderStatus(order, reported);
  if (status === order.status) return;
  if (status === 'cancelled')
    await cancelOrder(scope, order, { reason: 'No pudimos completar el envío.' });
  if (status === 'shipped' || status === 'delivered') {
    const { trackingCode } = order;
    await fulfilOrder(scope, order, {
      status,
      trackingCode,
      payment: null,
      issuesInvoice: true,
      issuesDeliveryNote: false,
    });
  }
}

function runWithLockedOrder(outer: Scope, orderId: string, work: typeof advanceOrder) {
  return runTransaction(outer, async (scope) => work(scope, await lockOrder(scope, orderId)));
}

export const followShipmentsJob = defineOrderJob('followShipments', async (outer, { id }) => {
  await runWithLockedOrder(outer, id, reportProgress);
  try {
    await runWithLockedOrder(outer, id, advanceOrder);
  } catch (error) {
    if (!(error instanceof RuleViolation)) throw error;
    // A retry cannot lift a refusal, such as the shopper's credit limit, so staff are told instead.
    await runWithLockedOrder(outer, id, async (scope, order) => {
      await markOrderUnread(scope, order);
      await recordOrderEvent(scope, order, {
        kind: 'dropship',
        note: `El pedido no pudo avanzar. ${error.message}`,
      });
    });
  }
});
