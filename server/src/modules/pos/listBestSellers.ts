import type { Scope } from '../../db/scope';
import { sql } from '../../db/sql';

const SAMPLED_SALE_COUNT = 500;
const BEST_SELLER_COUNT = 24;

export async function listBestSellers(scope: Scope, { branchId }: { branchId: string }) {
  const rows = await scope.query<{ productId: string }>(sql`
    SELECT v.product_id
    FROM sale_lines l JOIN variants v ON v.id = l.variant_id
    WHERE l.sale_id = ANY (ARRAY(
      SELECT id FROM sales WHERE business_id = ${scope.businessId} AND branch_id = ${branchId}
      ORDER BY sold_at DESC LIMIT ${SAMPLED_SALE_COUNT}))
    GROUP BY v.product_id ORDER BY count(*) DESC, v.product_id LIMIT ${BEST_SELLER_COUNT}`);
  return { productIds: rows.map((row) => row.productId) };
}
