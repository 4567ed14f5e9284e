import type { TransactionScope } from '../../db/scope';
import type { CustomerMerge } from '../customers';
import { Order } from './models';

export async function reassignOrders(
  { businessId, transaction, publish }: TransactionScope,
  { customerId, duplicateId }: CustomerMerge,
): Promise<void> {
  await Order.update(
    { customerId },
    { where: { businessId, customerId: duplicateId }, transaction },
  );
  publish('orders');
}
