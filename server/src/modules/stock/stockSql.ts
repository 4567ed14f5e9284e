/** SQL fragments that the stock, transfer, count and purchasing queries share. */
import { getBusinessDate } from '@persiana/domain/time';
import { sql, type Sql } from '../../db/sql';

/** A variant's stock at a branch that is neither reserved nor expired. */
export function buildAvailableSql(branchId: Sql, variantId: Sql): Sql {
  return sql`(
    SELECT coalesce(sum(lot.quantity - lot.reserved), 0) FROM stock_lots lot
    WHERE lot.variant_id = ${variantId} AND lot.branch_id = ${branchId}
      AND (lot.expiry IS NULL OR lot.expiry >= ${getBusinessDate()}))`;
}
