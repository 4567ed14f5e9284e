import { groupBy, pick, sumBy } from 'es-toolkit';
import type { OrderDetail } from '@persiana/contracts/orders';
import { describeOrderStatus } from '@persiana/domain/orders/describeOrderStatus';
import { sumDiscounts } from '@persiana/domain/pricing/cart';
import { coversLines, hasShipped, type Shipment } from '@persiana/domain/wholesale/dropshipStatus';
import type { Scope } from '../../db/scope';
import { sql } from '../../db/sql';
import { assertBranchAccess, type RequestContext } from '../../http/context';
import type { Reply } from '../../http/route';
import { getCustomer } from '../customers';
import { findSaleInvoice } from '../documents';
import { listReservedLots } from '../stock';
import { OrderPayment, type Order } from './models';
import { buildOrderMessage } from './notifyShopper';
import { getPermittedOrder } from './orderAccess';
import { getAvailableStock } from './orderStock';
import { renderOrderText } from './renderOrderMessage';

const STORED_FIELDS = [
  'id',
  'branchId',
  'number',
  'channel',
  'status',
  'version',
  'activityAt',
  'isUnread',
  'hasWithdrawal',
  'contact',
  'customerId',
  'note',
  'total',
  'couponCode',
  'paymentOption',
  'delivery',
  'trackingCode',
  'carrierStatus',
  'saleId',
  'deliveryNoteId',
] as const;

async function listLines(scope: Scope, order: Order): Promise<OrderDetail['lines']> {
  const stock = await getAvailableStock(scope, order);
  const lotsByVariant = groupBy(await listReservedLots(scope, order.id), (lot) => lot.variantId);
  return order.lines.map((line) => ({
    ...pick(line, ['variantId', 'name', 'unit', 'quantity', 'unitPrice', 'total', 'isDropship']),
    available: stock.get(line.variantId) ?? 0,
    reservedLots: (lotsByVariant[line.variantId] ?? []).map((lot) =>
      pick(lot, ['batchCode', 'expiry', 'quantity']),
    ),
  }));
}

function listEvents(scope: Scope, order: Order) {
  return scope.query<Reply<OrderDetail['events'][number]>>(sql`
    SELECT e.id, e.kind, e.note, u.name AS user_name, e.occurred_at
    FROM order_events e LEFT JOIN users u ON u.id = e.user_id
    WHERE e.order_id = ${order.id} ORDER BY e.id`);
}

async function sumSaleRefunds(scope: Scope, { saleId }: Order) {
  const refunds = await scope.query<{ total: number }>(
    sql`SELECT total FROM refunds WHERE sale_id = ${saleId}`,
  );
  return sumBy(refunds, (refund) => refund.total);
}

async function isAwaitingSupplier(scope: Scope, { id, status, lines }: Order): Promise<boolean> {
  const dropshipLines = lines.filter((line) => line.isDropship);
  if (dropshipLines.length === 0 || status === 'cancelled') return false;
  const shipments = await scope.query<Shipment>(sql`
    SELECT reported_status AS status, source_variant_ids FROM supplier_orders WHERE source_order_id = ${id}`);
  return !coversLines(shipments.filter(hasShipped), dropshipLines);
}

export async function getOrder(
  context: RequestContext,
  { orderId }: { orderId: string },
): Promise<Reply<OrderDetail>> {
  const order = await getPermittedOrder(context, orderId);
  const { customerId, saleId, lines, total } = order;
  const notice = describeOrderStatus(order, assertBranchAccess(context, order.branchId));
  const payments = await OrderPayment.findAll({ where: { orderId }, order: ['id'] });
  return {
    ...pick(order.get(), STORED_FIELDS),
    customerName: customerId && (await getCustomer(context, customerId)).name,
    invoice: saleId ? await findSaleInvoice(context, saleId) : null,
    lines: await listLines(context, order),
    isAwaitingSupplier: await isAwaitingSupplier(context, order),
    discount: sumBy(lines, sumDiscounts),
    returnedAmount: await sumSaleRefunds(context, order),
    isPaid:
      (total === 0 && lines.length > 0) || payments.some(({ status }) => status === 'received'),
    payments: payments.map((payment) =>
      pick(payment.get(), ['id', 'method', 'amount', 'reference', 'status']),
    ),
    events: await listEvents(context, order),
    statusMessage: renderOrderText(await buildOrderMessage(context, order, notice)),
  };
}
