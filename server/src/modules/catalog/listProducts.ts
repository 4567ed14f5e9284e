import type { ParsedInputOf } from '@persiana/contracts/core/endpoint';
import type { productsApi, ProductSummary } from '@persiana/contracts/products';
import { buildPage } from '../../db/paging';
import { markPrepared } from '../../db/preparedStatements';
import type { Scope } from '../../db/scope';
import { sql } from '../../db/sql';
import { buildFilterCondition } from './productFilters';
import {
  buildAvailableQuantity,
  buildProductPageClause,
  COVER_IMAGE_ID,
  PRODUCT_SORT_KEY,
} from './productQueries';

export async function listProducts(
  scope: Scope,
  { cursor, ...filter }: ParsedInputOf<typeof productsApi.listProducts>,
) {
  const statement = sql`
    SELECT p.*, totals.*, ${COVER_IMAGE_ID} AS image_id
    FROM (
      SELECT id, name, sku, category_id, unit, ${PRODUCT_SORT_KEY} AS sort_key FROM products p
      WHERE ${buildFilterCondition(scope, filter)} ${buildProductPageClause(cursor)}
    ) p, LATERAL (
      SELECT count(*) AS variant_count, min(v.price) AS lowest_price,
        sum(${buildAvailableQuantity(filter.branchId)}) AS available
      FROM variants v WHERE v.product_id = p.id AND NOT v.is_archived
    ) totals
    ORDER BY p.sort_key, p.id`;
  // A search has one plan, through the search index, and runs on each keystroke.
  const rows = await scope.query<ProductSummary & { sortKey: string }>(
    filter.search ? markPrepared(statement) : statement,
  );
  const { items, nextCursor } = buildPage(rows, (row) => row.sortKey);
  return { items: items.map(({ sortKey: _sortKey, ...product }) => product), nextCursor };
}
