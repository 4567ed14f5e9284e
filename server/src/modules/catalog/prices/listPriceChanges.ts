import type { ParsedInputOf } from '@persiana/contracts/core/endpoint';
import type { PriceChange, productsApi } from '@persiana/contracts/products';
import { buildPage, buildPageClause } from '../../../db/paging';
import type { Scope } from '../../../db/scope';
import { sql } from '../../../db/sql';
import { createNotFoundError } from '../../../http/errors';
import type { Reply } from '../../../http/route';

export async function listPriceChanges(
  scope: Scope,
  { productId, cursor }: ParsedInputOf<typeof productsApi.listPriceChanges>,
) {
  const [product] = await scope.query(
    sql`SELECT 1 FROM products WHERE id = ${productId} AND business_id = ${scope.businessId}`,
  );
  if (!product) throw createNotFoundError();

  const rows = await scope.query<Reply<PriceChange>>(sql`
    SELECT c.id, v.attrs, c.previous_price, c.price, c.reason, c.changed_at,
      (SELECT name FROM price_lists WHERE id = c.price_list_id) AS price_list_name,
      (SELECT name FROM users WHERE id = c.user_id) AS user_name
    FROM variants v JOIN price_changes c ON c.variant_id = v.id
    WHERE v.product_id = ${productId}
      ${buildPageClause(cursor, { columns: [sql`c.changed_at`, sql`c.id`], type: 'timestamptz', direction: 'DESC' })}`);
  return buildPage(rows, (row) => row.changedAt);
}
