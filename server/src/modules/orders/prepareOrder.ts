import type { TransactionScope } from '../../db/scope';
import { assertOrderTransition, changeOrderStatus } from './changeOrderStatus';
import type { Order } from './models';

export async function prepareOrder(scope: TransactionScope, order: Order): Promise<void> {
  assertOrderTransition(order, 'prepared');
  await changeOrderStatus(scope, order, 'prepared');
}
