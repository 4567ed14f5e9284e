/** Which of a supplier's products a reseller's search and category select. */
import type { ProductGroup } from '@persiana/contracts/products';
import type { SupplierCatalogFilter } from '@persiana/contracts/supplierCatalog';
import { buildPage } from '../../../db/paging';
import type { Scope } from '../../../db/scope';
import { buildFilter, sql, type Sql } from '../../../db/sql';
import { buildProductPageClause, buildProductSearchFilter, PRODUCT_SORT_KEY } from '../../catalog';
import { listOfferedProductVariants, type CatalogTerms } from './supplierCatalog';

/** `products p` with its WHERE clause. */
function buildOfferedSource(
  { supplierId }: CatalogTerms,
  { search, categoryId }: SupplierCatalogFilter,
): Sql {
  return sql`products p
    WHERE p.business_id = ${supplierId} AND p.is_wholesale_visible AND NOT p.is_archived
      ${buildFilter(categoryId, sql`p.category_id = ${categoryId}`)} ${buildProductSearchFilter(search)}`;
}

export async function getCatalogPage(
  scope: Scope,
  terms: CatalogTerms,
  { cursor, ...filter }: SupplierCatalogFilter & { cursor?: string },
) {
  const products = await scope.query<{ id: string; sortKey: string }>(sql`
    SELECT p.id, ${PRODUCT_SORT_KEY} AS sort_key
    FROM ${buildOfferedSource(terms, filter)} ${buildProductPageClause(cursor)}`);
  const { items, nextCursor } = buildPage(products, (product) => product.sortKey);
  const productIds = items.map(({ id }) => id);
  return { variants: await listOfferedProductVariants(scope, terms, productIds), nextCursor };
}

export async function listOfferedProductIds(
  scope: Scope,
  terms: CatalogTerms,
  filter: SupplierCatalogFilter,
) {
  const products = await scope.query<{ id: string }>(
    sql`SELECT p.id FROM ${buildOfferedSource(terms, filter)} ORDER BY p.id`,
  );
  return products.map(({ id }) => id);
}

export async function countOfferedProducts(
  scope: Scope,
  terms: CatalogTerms,
  filter: SupplierCatalogFilter,
) {
  const [row] = await scope.query<{ count: number }>(
    sql`SELECT count(*) FROM ${buildOfferedSource(terms, filter)}`,
  );
  return row?.count ?? 0;
}

export function listOfferedCategories(scope: Scope, terms: CatalogTerms) {
  return scope.query<ProductGroup>(sql`
    SELECT id, name FROM categories
    WHERE id = ANY (ARRAY(SELECT DISTINCT p.category_id FROM ${buildOfferedSource(terms, {})}))
    ORDER BY normalized_name`);
}
