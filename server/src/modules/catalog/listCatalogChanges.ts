import type { CatalogFeedEntry } from '@persiana/contracts/sync';
import { readChangeFeed } from '../../db/readChangeFeed';
import { sql } from '../../db/sql';
import type { RequestContext } from '../../http/context';
import { CATALOG_ENTRY_COLUMNS } from './catalogEntryColumns';
import { COVER_IMAGE_ID } from './productQueries';

export function listCatalogChanges(context: RequestContext, { cursor }: { cursor?: string }) {
  return readChangeFeed<CatalogFeedEntry>(context, cursor, {
    xidColumn: sql`v.sync_xid`,
    idColumn: sql`v.id`,
    getId: (entry) => entry.variantId,
    buildQuery: (filter, orderAndLimit) => sql`
      SELECT ${CATALOG_ENTRY_COLUMNS}, ${COVER_IMAGE_ID} AS image_id
      FROM variants v JOIN products p ON p.id = v.product_id
      WHERE v.business_id = ${context.businessId} ${filter} ${orderAndLimit}`,
  });
}
