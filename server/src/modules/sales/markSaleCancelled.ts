import type { TransactionScope } from '../../db/scope';
import { sql } from '../../db/sql';

/** Changes only the status. `refundSale` reverses the sale's effects and audits the change. */
export function markSaleCancelled(scope: TransactionScope, saleId: string): Promise<void> {
  return scope.execute(sql`
    UPDATE sales SET status = 'cancelled', is_held = false
    WHERE business_id = ${scope.businessId} AND id = ${saleId}`);
}
