import type { ParsedInputOf } from '@persiana/contracts/core/endpoint';
import type { CustomerPurchase, customersApi } from '@persiana/contracts/customers';
import { buildPage, buildPageClause } from '../../db/paging';
import { sql } from '../../db/sql';
import type { RequestContext } from '../../http/context';
import type { Reply } from '../../http/route';
import { getCustomer } from './getCustomer';

/** The properties of a `CustomerPurchase`, for the sale `s` at the branch `b`. */
export const PURCHASE_COLUMNS = sql`
  s.id, s.sold_at, s.channel, s.total, s.status = 'cancelled' AS is_cancelled, b.name AS branch_name,
  ARRAY(SELECT name FROM sale_lines WHERE sale_id = s.id ORDER BY id LIMIT 3) AS line_names,
  (SELECT coalesce(sum(total), 0) FROM refunds WHERE sale_id = s.id) AS refunded_total`;

export async function listCustomerPurchases(
  context: RequestContext,
  { customerId, cursor }: ParsedInputOf<typeof customersApi.listCustomerPurchases>,
) {
  const customer = await getCustomer(context, customerId);
  const rows = await context.query<Reply<CustomerPurchase>>(sql`
    SELECT ${PURCHASE_COLUMNS} FROM sales s JOIN branches b ON b.id = s.branch_id
    WHERE s.customer_id = ${customer.id} AND s.status <> 'draft'
      AND s.branch_id = ANY (${context.branchIds})
      ${buildPageClause(cursor, { columns: [sql`s.sold_at`, sql`s.id`], type: 'timestamptz', direction: 'DESC' })}`);
  return buildPage(rows, (row) => row.soldAt);
}
