import type { SwapOption } from '@persiana/contracts/refunds';
import type { Scope } from '../../db/scope';
import { sql } from '../../db/sql';
import { buildAvailableSql } from '../stock';

/** What each line can be swapped for: the product's other variants that are no dearer today. */
export function listSwapOptions(scope: Scope, saleId: string, branchId: string) {
  return scope.query<SwapOption>(sql`
    SELECT l.id AS sale_line_id, v.id AS variant_id, v.attrs,
      ${buildAvailableSql(sql`${branchId}::uuid`, sql`v.id`)} AS available
    FROM sale_lines l
      JOIN variants sold ON sold.id = l.variant_id
      JOIN variants v ON v.product_id = sold.product_id AND v.id <> sold.id
    WHERE l.business_id = ${scope.businessId} AND l.sale_id = ${saleId}
      AND v.price <= sold.price AND NOT v.is_archived
    ORDER BY v.id`);
}
