import { subDays } from 'date-fns';
import type { ParsedInputOf } from '@persiana/contracts/core/endpoint';
import {
  RETURNABLE_PURCHASE_DAYS,
  type CustomerPurchase,
  type customersApi,
} from '@persiana/contracts/customers';
import { sql } from '../../db/sql';
import type { CommandContext } from '../../http/context';
import type { Reply } from '../../http/route';
import { verifyOverride } from '../overrides';
import { PURCHASE_COLUMNS } from './listCustomerPurchases';
import { getCustomer } from './getCustomer';

const MAX_LISTED_PURCHASES = 30;

/** The only list of other branches' sales. A manager's audited approval stands in for the receipt. */
export async function findReturnablePurchases(
  context: CommandContext,
  { customerId, branchId, overrideId }: ParsedInputOf<typeof customersApi.findReturnablePurchases>,
) {
  const customer = await getCustomer(context, customerId);
  await verifyOverride(context, {
    overrideId,
    branchId,
    actions: ['purchaseLookup'],
    entity: 'customer',
    referenceId: customer.id,
  });
  const items = await context.query<Reply<CustomerPurchase>>(sql`
    SELECT ${PURCHASE_COLUMNS} FROM sales s JOIN branches b ON b.id = s.branch_id
    WHERE s.customer_id = ${customer.id} AND s.status = 'paid' AND NOT s.is_held
      AND s.branch_id <> ALL (${context.branchIds}::uuid[])
      AND s.sold_at >= ${subDays(new Date(), RETURNABLE_PURCHASE_DAYS)}
      AND EXISTS (
        SELECT FROM sale_lines l WHERE l.sale_id = s.id AND l.quantity >
          (SELECT coalesce(sum(quantity), 0) FROM refund_lines WHERE sale_line_id = l.id))
    ORDER BY s.sold_at DESC, s.id DESC LIMIT ${MAX_LISTED_PURCHASES}`);
  return { items };
}
