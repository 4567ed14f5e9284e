import type { CustomerProfile } from '@persiana/contracts/customers';
import { getBusinessDate } from '@persiana/domain/time';
import { sql } from '../../db/sql';
import type { RequestContext } from '../../http/context';
import { createNotFoundError } from '../../http/errors';
import type { Reply } from '../../http/route';
import { SUMMARY_COLUMNS } from './customerRows';

export async function getCustomerProfile(
  context: RequestContext,
  { customerId }: { customerId: string },
) {
  const [profile] = await context.query<Reply<CustomerProfile>>(sql`
    SELECT ${SUMMARY_COLUMNS}, has_opted_in, unsubscribed_at, tags, notes, payment_term_days, version,
      (SELECT name FROM price_lists WHERE id = c.price_list_id AND NOT is_archived) AS price_list_name,
      (SELECT coalesce(sum(amount), 0) FROM open_charges
        WHERE customer_id = c.id AND due_date < ${getBusinessDate()}) AS overdue_amount,
      (SELECT jsonb_build_object('id', id, 'name', name) FROM customers WHERE id = c.merged_into_id)
        AS merged_into,
      EXISTS (SELECT FROM branches WHERE business_id = c.business_id AND id <> ALL (${context.branchIds}))
        AS has_other_branches,
      purchases.*
    FROM customers c, LATERAL (
      SELECT count(*) FILTER (WHERE NOT EXISTS (
          SELECT FROM refunds WHERE exchange_sale_id = s.id AND kind = 'swap')) AS purchase_count,
        coalesce(sum(s.total - (SELECT coalesce(sum(total), 0) FROM refunds WHERE sale_id = s.id)), 0)
          AS amount_spent
      FROM sales s
      WHERE s.customer_id = c.id AND s.status = 'paid' AND s.branch_id = ANY (${context.branchIds})
    ) purchases
    WHERE c.business_id = ${context.businessId} AND c.id = ${customerId}`);
  if (!profile) throw createNotFoundError('No encontramos ese cliente.');
  return profile;
}
