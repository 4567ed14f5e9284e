import { formatOrderTitle } from '@persiana/domain/orders/order';
import { ORDER_EVENT_LABELS, type OrderEventKind } from '@persiana/domain/orders/orderStatus';
import type { TransactionScope } from '../../db/scope';
import { recordAudit } from '../audit';
import { OrderEvent, type Order } from './models';

interface NewOrderEvent {
  kind: OrderEventKind;
  note?: string | null;
  messageId?: string;
  /** What the event changed, as it was before, for the audit log. */
  before?: Partial<Pick<Order, 'status' | 'total'>>;
}

/** Adds to the order's history and to the audit log, and tells the devices. */
export async function recordOrderEvent(
  scope: TransactionScope,
  order: Order,
  { before, ...event }: NewOrderEvent,
): Promise<void> {
  const { businessId, userId, transaction } = scope;
  const { id: orderId, branchId, status, total } = order;
  await OrderEvent.create({ businessId, orderId, userId, ...event }, { transaction });
  await recordAudit(scope, [
    {
      action: event.kind === 'new' ? 'create' : 'update',
      entity: 'order',
      entityId: orderId,
      branchId,
      label: `${formatOrderTitle(order)} · ${ORDER_EVENT_LABELS[event.kind]}`,
      before: before && { status, total, ...before },
      after: { status, total },
    },
  ]);
  scope.publish('orders', branchId);
}

/** Puts the order at the top of the inbox, after something that its shopper did. */
export async function markOrderUnread({ transaction }: TransactionScope, order: Order) {
  await order.update({ isUnread: true, activityAt: new Date() }, { transaction });
}

export async function markOrderRead(scope: TransactionScope, order: Order): Promise<void> {
  await order.update({ isUnread: false }, { transaction: scope.transaction });
  scope.publish('orders', order.branchId);
}
