import type { TransactionScope } from '../../db/scope';
import { sql } from '../../db/sql';
import type { CustomerMerge } from '../customers';

export async function reassignSales(scope: TransactionScope, merge: CustomerMerge): Promise<void> {
  await scope.execute(sql`
    UPDATE sales SET customer_id = ${merge.customerId}
    WHERE business_id = ${scope.businessId} AND customer_id = ${merge.duplicateId}`);
  scope.publish('sales');
}
