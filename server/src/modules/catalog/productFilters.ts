/** Conditions on `products p`. */
import type { ProductFilter, ProductSelection } from '@persiana/contracts/products';
import type { Scope } from '../../db/scope';
import { buildFilter, sql, type Sql } from '../../db/sql';
import { buildAvailableQuantity, buildProductSearchFilter } from './productQueries';

function buildGroupCondition(
  { businessId }: Scope,
  { categoryId, brandId, supplierId }: ProductSelection,
): Sql {
  return sql`p.business_id = ${businessId}
    ${buildFilter(categoryId, sql`p.category_id = ${categoryId}`)}
    ${buildFilter(brandId, sql`p.brand_id = ${brandId}`)}
    ${buildFilter(supplierId, sql`p.supplier_id = ${supplierId}`)}`;
}

function buildVariantCondition(condition: Sql): Sql {
  return sql`EXISTS (
    SELECT 1 FROM variants v WHERE v.product_id = p.id AND NOT v.is_archived AND ${condition})`;
}

function buildViewCondition({ view, branchId }: ProductFilter): Sql {
  if (view === 'archived') return sql`p.is_archived`;
  const conditions = {
    all: sql`true`,
    outOfStock: sql`NOT ${buildVariantCondition(sql`${buildAvailableQuantity(branchId)} > 0`)}`,
    inStore: sql`p.is_store_visible`,
    notInStore: sql`NOT p.is_store_visible`,
    wholesale: sql`p.is_wholesale_visible`,
    noBarcode: buildVariantCondition(sql`v.barcode IS NULL`),
  };
  return sql`NOT p.is_archived AND ${conditions[view]}`;
}

export function buildFilterCondition(scope: Scope, filter: ProductFilter): Sql {
  return sql`${buildGroupCondition(scope, filter)} AND ${buildViewCondition(filter)}
    ${buildProductSearchFilter(filter.search)}`;
}

export function buildSelectionCondition(scope: Scope, selection: ProductSelection): Sql {
  const { productIds } = selection;
  return sql`${buildGroupCondition(scope, selection)} AND NOT p.is_archived
    ${buildFilter(productIds, sql`p.id = ANY (${productIds}::uuid[])`)}`;
}
