import { linkedVariantSchema, type LinkedVariant } from '@persiana/contracts/wholesaleSchemas';
import { buildPage, buildPageClause } from '../../../db/paging';
import type { Scope } from '../../../db/scope';
import { sql, type Sql } from '../../../db/sql';
import { buildProductSearchFilter, COVER_IMAGE_ID, PRODUCT_SORT_KEY } from '../../catalog';
import { queryVariantRows } from '../../stock';

interface LinkRow extends LinkedVariant {
  variantId: string;
  supplierVariantId: string;
  sortKey: string;
}

/** The links that follow an active supplier's price. `clause` continues the WHERE of `variant_links l`. */
export function selectFollowingLinks(scope: Scope, clause: Sql) {
  return queryVariantRows<LinkRow>(
    scope,
    sql`
    SELECT l.id, l.variant_id, l.supplier_variant_id, l.supplier_price, l.markup_rate,
      l.is_dropship AND s.accepts_dropship AS is_dropship, s.name AS supplier_name,
      v.product_id, p.name, v.attrs, v.price, ${COVER_IMAGE_ID} AS image_id, ${PRODUCT_SORT_KEY} AS sort_key
    FROM variant_links l
    JOIN affiliations a ON a.id = l.affiliation_id AND a.status = 'active'
    JOIN supplier_profiles s ON s.business_id = a.supplier_id
    JOIN variants v ON v.id = l.variant_id AND NOT v.is_archived
    JOIN products p ON p.id = v.product_id AND NOT p.is_archived
    WHERE l.business_id = ${scope.businessId} AND l.markup_rate IS NOT NULL ${clause}`,
  );
}

export async function listLinkedVariants(
  scope: Scope,
  { search, cursor }: { search?: string; cursor?: string },
) {
  const rows = await selectFollowingLinks(
    scope,
    sql`${buildProductSearchFilter(search)}
    ${buildPageClause(cursor, { columns: [PRODUCT_SORT_KEY, sql`l.id`], type: 'text', direction: 'ASC' })}`,
  );
  const { items, nextCursor } = buildPage(rows, (row) => row.sortKey);
  return { items: linkedVariantSchema.array().parse(items), nextCursor };
}
