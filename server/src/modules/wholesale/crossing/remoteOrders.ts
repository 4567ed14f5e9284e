/** What a reseller may do to its own orders in a supplier's inbox. */
import {
  formatOrderTitle,
  type OrderDelivery,
  type OrderLine,
} from '@persiana/domain/orders/order';
import { listRemainingParts, listReturnedLots } from '@persiana/domain/refunds/refundLines';
import { RuleViolation } from '@persiana/domain/RuleViolation';
import { hasShipped } from '@persiana/domain/wholesale/dropshipStatus';
import type { TransactionScope } from '../../../db/scope';
import { getCustomer } from '../../customers';
import {
  cancelOrder,
  changeOrderStatus,
  createOrder,
  markOrderUnread,
  Order,
  recordOrderEvent,
} from '../../orders';
import { lockSale } from '../../sales';
import type { SupplierOrder } from '../models';
import type { SupplierAccess } from './supplierAccess';

interface NewRemoteOrder {
  lines: OrderLine[];
  delivery: OrderDelivery;
  note: string | null;
}

/** The reseller is the contact, so the supplier's mail, with its prices, never reaches a shopper. */
export async function createRemoteOrder(
  scope: TransactionScope,
  access: SupplierAccess,
  order: NewRemoteOrder,
): Promise<string> {
  const { branchId, customerId } = access;
  const supplierScope = scope.enterBusiness(access.supplierId);
  const { creditLimit } = await getCustomer(supplierScope, customerId);
  const { id } = await createOrder(supplierScope, {
    ...order,
    branchId,
    customerId,
    channel: 'b2b',
    contact: { ...access.contact, phone: null },
    paymentOption: creditLimit > 0 ? 'account' : 'transfer',
  });
  return id;
}

async function lockRemoteOrder(scope: TransactionScope, { remoteOrderId }: SupplierOrder) {
  const { transaction } = scope;
  const order = await Order.findByPk(remoteOrderId, {
    transaction,
    lock: transaction.LOCK.NO_KEY_UPDATE,
    rejectOnEmpty: true,
  });
  return { order, supplierScope: scope.enterBusiness(order.businessId) };
}

/** The status cannot change until the transaction ends. */
export async function lockRemoteStatus(scope: TransactionScope, supplierOrder: SupplierOrder) {
  return (await lockRemoteOrder(scope, supplierOrder)).order.status;
}

export async function cancelRemoteOrder(
  scope: TransactionScope,
  supplierOrder: SupplierOrder,
): Promise<void> {
  const { order, supplierScope } = await lockRemoteOrder(scope, supplierOrder);
  if (hasShipped(order)) {
    throw new RuleViolation(
      'invalid_transition',
      'El proveedor ya despachó este pedido. Coordiná la devolución con él.',
    );
  }
  await markOrderUnread(supplierScope, order);
  await cancelOrder(supplierScope, order, { reason: 'Lo canceló el revendedor.' });
}

/** Shipped goods are the supplier's sale, which only the supplier can reverse. */
export async function requestRemoteReturn(
  scope: TransactionScope,
  supplierOrder: SupplierOrder,
): Promise<void> {
  const { order, supplierScope } = await lockRemoteOrder(scope, supplierOrder);
  await order.update({ hasWithdrawal: true }, { transaction: scope.transaction });
  await markOrderUnread(supplierScope, order);
  const note = 'El revendedor canceló su venta y pide la devolución.';
  await recordOrderEvent(supplierScope, order, { kind: 'withdrawal', note });
}

/** The lots that a sale took and that were not returned since, with their price and without their cost. */
async function listShippedLots(supplierScope: TransactionScope, saleId: string) {
  const { lines } = await lockSale(supplierScope, saleId);
  return listRemainingParts(lines).flatMap((part) => {
    const { variantId, unitPrice, vatRate, lots } = part.line;
    if (variantId === null) return [];
    // A line that a third business shipped for the supplier has no lots.
    const shippedLots =
      lots.length > 0
        ? listReturnedLots(lots, part)
        : [{ batchCode: null, expiry: null, quantity: part.quantity }];
    return shippedLots.map(({ batchCode, expiry, quantity }) => ({
      variantId,
      unitPrice,
      vatRate,
      batchCode,
      expiry,
      quantity,
    }));
  });
}

/** Marks the order as delivered, and returns what it brought. */
export async function confirmRemoteDelivery(scope: TransactionScope, supplierOrder: SupplierOrder) {
  const { order, supplierScope } = await lockRemoteOrder(scope, supplierOrder);
  if (!hasShipped(order) || !order.saleId) {
    throw new RuleViolation(
      'invalid_transition',
      'Solo se puede recibir un pedido que el proveedor despachó.',
    );
  }
  if (order.delivery.recipient) {
    throw new RuleViolation(
      'dropship_order',
      'Este pedido va directo a tu cliente: no entra en tu stock.',
    );
  }
  const lots = await listShippedLots(supplierScope, order.saleId);
  if (lots.length === 0) {
    throw new RuleViolation(
      'order_returned',
      'El proveedor registró la devolución de todo este pedido.',
    );
  }
  if (order.status === 'shipped') await changeOrderStatus(supplierScope, order, 'delivered');
  return { reference: formatOrderTitle(order), lots };
}
