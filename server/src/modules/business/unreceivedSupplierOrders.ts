import { sql } from '../../db/sql';

/**
 * The wholesale orders whose goods have yet to enter the reseller's stock, with no column of the supplier's
 * order. It is here because archiving a branch needs it, and the wholesale module imports this one.
 */
export const UNRECEIVED_SUPPLIER_ORDERS = sql`(
  SELECT s.business_id, s.branch_id, s.affiliation_id
  FROM supplier_orders s JOIN orders o ON o.id = s.remote_order_id
  WHERE s.receipt_id IS NULL AND o.status <> 'cancelled' AND o.delivery ->> 'recipient' IS NULL
) unreceived_orders`;
