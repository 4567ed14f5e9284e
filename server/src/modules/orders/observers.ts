import type { TransactionScope } from '../../db/scope';
import type { Order } from './models';

type OrderObserver = (scope: TransactionScope, order: Order) => Promise<void>;

const observers = new Set<OrderObserver>();

/** Runs `observer` in the transaction of each change of an order's status or tracking code. */
export function observeOrders(observer: OrderObserver): void {
  observers.add(observer);
}

export async function notifyObservers(scope: TransactionScope, order: Order): Promise<void> {
  for (const observer of observers) await observer(scope, order);
}
