import type { ProductGroup } from '@persiana/contracts/products';
import type { Scope } from '../../db/scope';
import { sql, type Sql } from '../../db/sql';

/** Only names that a product uses, so that a corrected misspelling disappears by itself. */
function listUsedGroups(scope: Scope, table: Sql, productColumn: Sql) {
  return scope.query<ProductGroup>(sql`
    SELECT id, name FROM ${table}
    WHERE id = ANY (ARRAY(
      SELECT DISTINCT ${productColumn} FROM products
      WHERE business_id = ${scope.businessId} AND NOT is_archived))
    ORDER BY normalized_name`);
}

export async function listCategories(scope: Scope) {
  return { items: await listUsedGroups(scope, sql`categories`, sql`category_id`) };
}

export async function listProductGroups(scope: Scope) {
  const [categories, brands, suppliers] = await Promise.all([
    listUsedGroups(scope, sql`categories`, sql`category_id`),
    listUsedGroups(scope, sql`brands`, sql`brand_id`),
    scope.query<ProductGroup>(sql`
      SELECT id, name FROM suppliers WHERE business_id = ${scope.businessId} AND NOT is_archived
      ORDER BY normalized_name`),
  ]);
  return { categories, brands, suppliers };
}
