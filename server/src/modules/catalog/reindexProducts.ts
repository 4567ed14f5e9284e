import {
  buildProductSearchText,
  type SearchableProduct,
} from '@persiana/domain/catalog/productSearch';
import type { TransactionScope } from '../../db/scope';
import { sql } from '../../db/sql';

/** Rebuilds the search text of locked products whose name, SKU or variants changed. */
export async function reindexProducts(
  scope: TransactionScope,
  productIds: readonly string[],
): Promise<void> {
  if (productIds.length === 0) return;
  const products = await scope.query<SearchableProduct & { id: string }>(sql`
    SELECT id, name, sku,
      (SELECT coalesce(json_agg(json_build_object('attrs', attrs, 'barcode', barcode) ORDER BY id), '[]')
        FROM variants WHERE product_id = p.id AND NOT is_archived) AS variants
    FROM products p WHERE id = ANY (${productIds}::uuid[])`);
  await scope.execute(sql`
    UPDATE products p SET search_text = c.search_text, version = version + 1
    FROM unnest(${products.map(({ id }) => id)}::uuid[],
      ${products.map(buildProductSearchText)}::text[]) AS c (id, search_text)
    WHERE p.id = c.id`);
  scope.publish('catalog');
}
