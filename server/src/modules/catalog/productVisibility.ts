import type { ParsedInputOf } from '@persiana/contracts/core/endpoint';
import type { ProductFilter, productsApi } from '@persiana/contracts/products';
import type { Scope, TransactionScope } from '../../db/scope';
import { sql } from '../../db/sql';
import { buildFilterCondition } from './productFilters';
import { updateProducts } from './updateProducts';

const CHANNEL_FLAGS = {
  store: { field: 'isStoreVisible', column: sql`is_store_visible` },
  wholesale: { field: 'isWholesaleVisible', column: sql`is_wholesale_visible` },
};

export async function countProducts(scope: Scope, filter: ProductFilter) {
  const [counts] = await scope.query<Record<'total' | 'store' | 'wholesale', number>>(sql`
    SELECT count(*) AS total, count(*) FILTER (WHERE is_store_visible) AS store,
      count(*) FILTER (WHERE is_wholesale_visible) AS wholesale
    FROM products p WHERE ${buildFilterCondition(scope, filter)}`);
  const { total = 0, store = 0, wholesale = 0 } = counts ?? {};
  return { totalCount: total, visibleCounts: { store, wholesale } };
}

export async function setProductVisibility(
  scope: TransactionScope,
  { channel, isVisible, ...filter }: ParsedInputOf<typeof productsApi.setProductVisibility>,
) {
  const { field, column } = CHANNEL_FLAGS[channel];
  const products = await scope.query<{ id: string }>(sql`
    SELECT id FROM products p
    WHERE ${buildFilterCondition(scope, filter)} AND ${column} <> ${isVisible}`);
  await updateProducts(
    scope,
    products.map(({ id }) => ({ id, [field]: isVisible })),
  );
  return { changeCount: products.length };
}
