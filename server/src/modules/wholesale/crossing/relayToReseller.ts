import { RuleViolation } from '@persiana/domain/RuleViolation';
import { coversLines, hasShipped } from '@persiana/domain/wholesale/dropshipStatus';
import type { TransactionScope } from '../../../db/scope';
import { enqueueJob } from '../../../jobs/job';
import { Order } from '../../orders';
import { followShipmentsJob } from '../dropship/followShipments';
import { SupplierOrder } from '../models';

/** Refuses a cancellation that the reseller's books could not follow. */
async function assertIsCancellable(
  { transaction }: TransactionScope,
  supplierOrder: SupplierOrder,
): Promise<void> {
  const { receiptId, sourceOrderId, sourceVariantIds } = supplierOrder;
  if (receiptId) {
    const message =
      'El revendedor ya ingresó esta mercadería. Si te la devuelve, registrá la devolución desde la venta.';
    throw new RuleViolation('order_received', message);
  }
  const source = sourceOrderId && (await Order.findByPk(sourceOrderId, { transaction }));
  if (
    source &&
    hasShipped(source) &&
    !coversLines([{ status: 'cancelled', sourceVariantIds }], source.lines)
  ) {
    const message = 'El revendedor ya facturó este envío. Pedile que primero cancele su venta.';
    throw new RuleViolation('order_resold', message);
  }
}

/** Runs in the supplier's transaction when one of its b2b orders changes. */
export async function relayToReseller(scope: TransactionScope, order: Order): Promise<void> {
  const supplierOrder = await SupplierOrder.findOne({
    where: { remoteOrderId: order.id },
    transaction: scope.transaction,
    rejectOnEmpty: true,
  });
  if (order.status === 'cancelled') await assertIsCancellable(scope, supplierOrder);

  const { businessId, branchId, sourceOrderId } = supplierOrder;
  scope.enterBusiness(businessId).publish('wholesale', branchId);
  if (sourceOrderId)
    await enqueueJob(scope, followShipmentsJob, { businessId, orderId: sourceOrderId });
}
