/** SQL fragments that the stock, transfer, count and purchasing queries share. */
import { getBusinessDate } from '@persiana/domain/time';
import { sql, type Sql } from '../../db/sql';
import type { RequestContext } from '../../http/context';

/** A variant's stock at a branch that is neither reserved nor expired. */
export function buildAvailableSql(branchId: Sql, variantId: Sql): Sql {
  return sql`(
    SELECT coalesce(sum(lot.quantity - lot.reserved), 0) FROM stock_lots lot
    WHERE lot.variant_id = ${variantId} AND lot.branch_id = ${branchId}
      AND (lot.expiry IS NULL OR lot.expiry >= ${getBusinessDate()}))`;
}

/** `ANY (…)` over the requested branch, or over all of the user's when none is requested. */
export function buildAnyBranchSql(context: RequestContext, branchId?: string): Sql {
  return sql`ANY (${branchId ? [branchId] : context.branchIds}::uuid[])`;
}
