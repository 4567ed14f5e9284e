import { omit } from 'es-toolkit';
import type { ParsedInputOf } from '@persiana/contracts/core/endpoint';
import type { customersApi, CustomerSummary } from '@persiana/contracts/customers';
import { normalizeCustomerSearch } from '@persiana/domain/customers/identifiers';
import { buildPage, buildPageClause } from '../../db/paging';
import { readChangeFeed } from '../../db/readChangeFeed';
import { buildFilter, buildSearchFilter, sql } from '../../db/sql';
import type { RequestContext } from '../../http/context';
import { SUMMARY_COLUMNS } from './customerRows';

const MAX_LISTED_TAGS = 500;

export async function listCustomers(
  context: RequestContext,
  { search = '', tag, isArchived, cursor }: ParsedInputOf<typeof customersApi.listCustomers>,
) {
  // A search sorts by an expression that no index has. PostgreSQL would otherwise walk the whole
  // name index for a rare word, such as a DNI, instead of using the search index.
  const sortKey = search ? sql`(name_key || '')` : sql`name_key`;
  const rows = await context.query<CustomerSummary & { nameKey: string }>(sql`
    SELECT ${SUMMARY_COLUMNS}, name_key FROM customers
    WHERE business_id = ${context.businessId} AND is_archived = ${isArchived}
      ${buildSearchFilter(sql`search_text`, normalizeCustomerSearch(search))}
      ${buildFilter(tag, sql`tags <> '{}' AND ${tag} = ANY (tags)`)}
      ${buildPageClause(cursor, { columns: [sortKey, sql`id`], type: 'text', direction: 'ASC' })}`);
  const { items, nextCursor } = buildPage(rows, (row) => row.nameKey);
  return { items: items.map((row) => omit(row, ['nameKey'])), nextCursor };
}

export function listCustomerChanges(context: RequestContext, { cursor }: { cursor?: string }) {
  return readChangeFeed<CustomerSummary>(context, cursor, {
    xidColumn: sql`sync_xid`,
    idColumn: sql`id`,
    getId: (customer) => customer.id,
    buildQuery: (filter, orderAndLimit) => sql`
      SELECT ${SUMMARY_COLUMNS} FROM customers
      WHERE business_id = ${context.businessId} ${filter} ${orderAndLimit}`,
  });
}

export async function listCustomerTags(context: RequestContext) {
  const rows = await context.query<{ tag: string }>(sql`
    SELECT DISTINCT unnest(tags) AS tag
    FROM (
      SELECT DISTINCT tags FROM customers
      WHERE business_id = ${context.businessId} AND tags <> '{}' AND NOT is_archived
    ) tag_sets
    ORDER BY tag LIMIT ${MAX_LISTED_TAGS}`);
  return { tags: rows.map(({ tag }) => tag) };
}
