/** SQL fragments over `products p` and `variants v`. */
import { stripGtinPadding } from '@persiana/domain/catalog/barcode';
import { buildPageClause } from '../../db/paging';
import { buildSearchFilter, sql, type Sql } from '../../db/sql';
import { buildAvailableSql } from '../stock';

export const PRODUCT_SORT_KEY = sql`left(p.search_text, 100)`;

export const COVER_IMAGE_ID = sql`
  (SELECT image_id FROM product_photos WHERE product_id = p.id AND position = 0)`;

export function buildProductPageClause(cursor: string | undefined): Sql {
  return buildPageClause(cursor, {
    columns: [PRODUCT_SORT_KEY, sql`p.id`],
    type: 'text',
    direction: 'ASC',
  });
}

export function buildProductSearchFilter(search = ''): Sql {
  return buildSearchFilter(sql`p.search_text`, stripGtinPadding(search));
}

/** The variant's sellable quantity: neither reserved nor expired. */
export function buildAvailableQuantity(branchId: string): Sql {
  return buildAvailableSql(sql`${branchId}::uuid`, sql`v.id`);
}
