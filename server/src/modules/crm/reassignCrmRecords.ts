import type { TransactionScope } from '../../db/scope';
import type { CustomerMerge } from '../customers';
import { Opportunity, Task } from './models';

export async function reassignCrmRecords(
  { businessId, transaction, publish }: TransactionScope,
  { customerId, duplicateId }: CustomerMerge,
): Promise<void> {
  const options = { where: { businessId, customerId: duplicateId }, transaction };
  await Opportunity.update({ customerId }, options);
  await Task.update({ customerId }, options);
  publish('crm');
}
