import { normalizeCustomerSearch } from '@persiana/domain/customers/identifiers';
import { buildSearchFilter, sql, type Sql } from '../../db/sql';

/** `ANY (ids)` of a customer and the profiles merged into them, which authorized documents keep. */
export function buildAnyProfileOf(customerId: Sql): Sql {
  return sql`ANY (${customerId} || ARRAY(SELECT id FROM customers WHERE merged_into_id = ${customerId}))`;
}

/**
 * `ANY (ids)` of the customers that match `search`, with their merged and surviving profiles. As a join,
 * no match would read every sale.
 */
export function buildAnyMatchingCustomer(businessId: string, search: string): Sql {
  return sql`ANY (ARRAY(
    WITH matches AS (
      SELECT coalesce(merged_into_id, id) AS id FROM customers WHERE business_id = ${businessId}
        ${buildSearchFilter(sql`search_text`, normalizeCustomerSearch(search) || search)})
    SELECT id FROM matches
    UNION ALL SELECT id FROM customers WHERE merged_into_id = ANY (ARRAY(SELECT id FROM matches))))`;
}
