import { omit } from 'es-toolkit';
import type { ParsedInputOf } from '@persiana/contracts/core/endpoint';
import type { productsApi, ProductSummary } from '@persiana/contracts/products';
import { getBusinessDate } from '@persiana/domain/time';
import { buildPage, buildPageClause } from '../../db/paging';
import { buildSearchFilter, sql } from '../../db/sql';
import type { RequestContext } from '../../http/context';

const SORT_KEY = sql`left(search_text, 100)`;

export async function listProducts(
  context: RequestContext,
  { branchId, search, cursor }: ParsedInputOf<typeof productsApi.listProducts>,
) {
  const rows = await context.query<ProductSummary & { sortKey: string }>(sql`
    SELECT p.*, totals.*
    FROM (
      SELECT id, name, sku, unit, ${SORT_KEY} AS sort_key FROM products
      WHERE business_id = ${context.businessId} AND NOT is_archived
        ${buildSearchFilter(sql`search_text`, search)}
        ${buildPageClause(cursor, { columns: [SORT_KEY, sql`id`], type: 'text', direction: 'ASC' })}
    ) p, LATERAL (
      SELECT count(*) AS variant_count, min(v.price) AS lowest_price,
        coalesce(sum((
          SELECT sum(quantity - reserved) FROM stock_lots
          WHERE variant_id = v.id AND branch_id = ${branchId}
            AND (expiry IS NULL OR expiry >= ${getBusinessDate()})
        )), 0) AS available
      FROM variants v WHERE v.product_id = p.id AND NOT v.is_archived
    ) totals
    ORDER BY p.sort_key, p.id`);
  const { items, nextCursor } = buildPage(rows, (row) => row.sortKey);
  return { items: items.map((row) => omit(row, ['sortKey'])), nextCursor };
}
