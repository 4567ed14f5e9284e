/** Every change to a product, its variants or their prices first locks the product's row. */
import type { TransactionScope } from '../../db/scope';
import { sql } from '../../db/sql';
import { createNotFoundError } from '../../http/errors';

/** Throws a 404 unless all of the products are this business's. */
export async function lockProducts(
  scope: TransactionScope,
  productIds: readonly string[],
): Promise<void> {
  // No index serves IS NOT DISTINCT FROM, so stale statistics cannot favour the business over the ids.
  const rows = await scope.query(sql`
    SELECT 1 FROM products
    WHERE id = ANY (${productIds}::uuid[]) AND business_id IS NOT DISTINCT FROM ${scope.businessId}
    ORDER BY id FOR NO KEY UPDATE`);
  if (rows.length < new Set(productIds).size) throw createNotFoundError();
}

export async function lockProductsOfVariants(
  scope: TransactionScope,
  variants: readonly { variantId: string }[],
): Promise<void> {
  const owners = await scope.query<{ productId: string }>(sql`
    SELECT DISTINCT product_id FROM variants
    WHERE id = ANY (${variants.map(({ variantId }) => variantId)}::uuid[])`);
  await lockProducts(
    scope,
    owners.map(({ productId }) => productId),
  );
}
