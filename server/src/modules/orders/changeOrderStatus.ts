import {
  ORDER_STATUS_LABELS,
  ORDER_TRANSITIONS,
  type OrderStatus,
} from '@persiana/domain/orders/orderStatus';
import { RuleViolation } from '@persiana/domain/RuleViolation';
import { assertTransition } from '@persiana/domain/transitions';
import type { TransactionScope } from '../../db/scope';
import type { Order } from './models';
import { notifyOrderStatus } from './notifyShopper';
import { notifyObservers } from './observers';
import { recordOrderEvent } from './recordOrderEvent';

export function assertOrderTransition(order: Order, status: OrderStatus): void {
  if (order.status === status) {
    const message = `Este pedido ya está ${ORDER_STATUS_LABELS[status].toLowerCase()}.`;
    throw new RuleViolation('invalid_transition', message);
  }
  assertTransition(ORDER_TRANSITIONS, ORDER_STATUS_LABELS, order.status, status);
}

/** The last step of each transition, after `assertOrderTransition` and the transition's own work. */
export async function changeOrderStatus(
  scope: TransactionScope,
  order: Order,
  status: OrderStatus,
  note: string | null = null,
): Promise<void> {
  const before = { status: order.status };
  const isUnread = order.isUnread && scope.userId === null;
  await order.update(
    { status, isUnread, version: order.version + 1 },
    { transaction: scope.transaction },
  );
  await recordOrderEvent(scope, order, { kind: status, note, before });
  await notifyOrderStatus(scope, order, note);
  await notifyObservers(scope, order);
}
