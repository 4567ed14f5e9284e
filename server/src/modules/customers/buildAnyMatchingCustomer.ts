import { normalizeCustomerSearch } from '@persiana/domain/customers/identifiers';
import { buildSearchFilter, sql, type Sql } from '../../db/sql';

/** `ANY (ids)` of the customers that match `search`. As a join, no match would read every sale. */
export function buildAnyMatchingCustomer(businessId: string, search: string): Sql {
  return sql`ANY (ARRAY(
    SELECT id FROM customers WHERE business_id = ${businessId}
      ${buildSearchFilter(sql`search_text`, normalizeCustomerSearch(search) || search)}))`;
}
