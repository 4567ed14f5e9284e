import type { StockItem } from '@persiana/contracts/stock';
import type { Scope } from '../../db/scope';
import { sql } from '../../db/sql';
import { createNotFoundError } from '../../http/errors';
import { queryVariantRows } from './queryVariantRows';

/** The name and unit of one of the business's variants, or a 404. */
export async function getStockItem(scope: Scope, variantId: string): Promise<StockItem> {
  const [item] = await queryVariantRows<StockItem>(
    scope,
    sql`
    SELECT v.id AS variant_id, p.name, v.attrs, p.unit
    FROM variants v JOIN products p ON p.id = v.product_id
    WHERE v.id = ${variantId} AND v.business_id = ${scope.businessId}`,
  );
  if (!item) throw createNotFoundError('Ese producto no está en el catálogo.');
  return item;
}
