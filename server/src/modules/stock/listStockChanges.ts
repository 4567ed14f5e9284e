import type { ParsedInputOf } from '@persiana/contracts/core/endpoint';
import type { StockEntry, syncApi } from '@persiana/contracts/sync';
import { readChangeFeed } from '../../db/readChangeFeed';
import { sql } from '../../db/sql';
import type { RequestContext } from '../../http/context';

export function listStockChanges(
  context: RequestContext,
  { branchId, cursor }: ParsedInputOf<typeof syncApi.listStockChanges>,
) {
  return readChangeFeed<StockEntry>(context, cursor, {
    xidColumn: sql`sync_xid`,
    idColumn: sql`variant_id`,
    getId: (entry) => entry.variantId,
    buildQuery: (filter, orderAndLimit) => sql`
      SELECT variant_id, (
        SELECT coalesce(json_agg(json_build_object(
          'batchCode', batch_code, 'expiry', expiry, 'available', quantity - reserved)), '[]')
        FROM stock_lots l
        WHERE l.variant_id = changed.variant_id AND branch_id = ${branchId} AND quantity <> reserved
      ) AS lots
      FROM (
        SELECT DISTINCT variant_id FROM stock_lots
        WHERE business_id = ${context.businessId} AND branch_id = ${branchId} ${filter}
        ${orderAndLimit}
      ) changed
      ORDER BY variant_id`,
  });
}
