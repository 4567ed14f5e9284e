import { getOwnedRow } from '../../db/model';
import { runTransaction } from '../../db/runTransaction';
import type { Scope } from '../../db/scope';
import { describeParcel } from '../../integrations/shippingCarrier';
import { Branch } from '../business';
import { attemptServiceCall } from './attemptServiceCall';
import { changeOrderStatus } from './changeOrderStatus';
import { defineOrderJob } from './defineOrderJob';
import type { Order } from './models';
import { notifyShopper } from './notifyShopper';
import { notifyObservers } from './observers';
import { lockOrder } from './orderAccess';
import { recordOrderEvent } from './recordOrderEvent';

async function createShipment(
  outer: Scope,
  { id: orderId, branchId, contact, delivery, lines }: Order,
) {
  const branch = await getOwnedRow(outer, Branch, branchId);
  const ownLines = lines.filter((line) => !line.isDropship);
  const shipment = await attemptServiceCall(outer, 'shipping', (carrier) =>
    carrier.createShipment({
      ...describeParcel(branch.address, delivery.postalCode ?? '', ownLines),
      orderId,
      serviceId: delivery.service?.id ?? '',
      recipient: { ...contact, address: delivery.address ?? '' },
    }),
  );
  if (!shipment) return;

  const { trackingCode } = shipment;
  await runTransaction(outer, async (scope) => {
    const order = await lockOrder(scope, orderId);
    if (order.status !== 'shipped' || order.trackingCode) return;
    await order.update({ trackingCode }, { transaction: scope.transaction });
    await recordOrderEvent(scope, order, { kind: 'shipmentCreated', note: trackingCode });
    const detail = `El código de seguimiento es ${trackingCode}.`;
    await notifyShopper(scope, order, { headline: 'Ya podés seguir tu envío', detail });
    await notifyObservers(scope, order);
  });
}

async function trackShipment(outer: Scope, orderId: string, trackingCode: string): Promise<void> {
  const progress = await attemptServiceCall(outer, 'shipping', (carrier) =>
    carrier.trackShipment({ trackingCode }),
  );
  if (!progress) return;

  await runTransaction(outer, async (scope) => {
    const order = await lockOrder(scope, orderId);
    if (order.status !== 'shipped') return;
    await order.update({ carrierStatus: progress.description }, { transaction: scope.transaction });
    scope.publish('orders', order.branchId);
    if (progress.isDelivered) await changeOrderStatus(scope, order, 'delivered');
  });
}

/** Creates the carrier's shipment if it is missing, and otherwise follows it until it is delivered. */
export const syncShipmentJob = defineOrderJob('syncShipment', async (scope, order) => {
  // A parcel that only suppliers send is not with this business's carrier.
  if (order.status !== 'shipped' || order.lines.every((line) => line.isDropship)) return;
  if (order.trackingCode) await trackShipment(scope, order.id, order.trackingCode);
  else await createShipment(scope, order);
});
