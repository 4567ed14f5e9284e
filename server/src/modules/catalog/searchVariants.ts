import type { ParsedInputOf } from '@persiana/contracts/core/endpoint';
import type { productsApi, VariantMatch } from '@persiana/contracts/products';
import { getBarcodeKey, stripGtinPadding } from '@persiana/domain/catalog/barcode';
import { buildProductSearchText } from '@persiana/domain/catalog/productSearch';
import { formatVariantName } from '@persiana/domain/catalog/variantName';
import { tokenizeText } from '@persiana/domain/text/search';
import { buildPage } from '../../db/paging';
import { sql, type Sql } from '../../db/sql';
import { isPermitted, type RequestContext } from '../../http/context';
import { CATALOG_ENTRY_COLUMNS } from './catalogEntryColumns';
import {
  buildAvailableQuantity,
  buildProductPageClause,
  buildProductSearchFilter,
  COVER_IMAGE_ID,
  PRODUCT_SORT_KEY,
} from './productQueries';

async function selectVariants(
  context: RequestContext,
  branchId: string,
  condition: Sql,
): Promise<VariantMatch[]> {
  const cost = isPermitted(context, 'costs.view') ? sql`p.cost` : sql`NULL`;
  const rows = await context.query<Omit<VariantMatch, 'name'>>(sql`
    SELECT v.id, ${CATALOG_ENTRY_COLUMNS}, ${cost} AS cost, ${COVER_IMAGE_ID} AS image_id,
      ${buildAvailableQuantity(branchId)} AS available
    FROM variants v JOIN products p ON p.id = v.product_id
    WHERE ${condition} AND NOT v.is_archived AND NOT p.is_archived
    ORDER BY ${PRODUCT_SORT_KEY}, p.id, v.id`);
  return rows.map((row) => ({ ...row, name: formatVariantName(row.productName, row.attrs) }));
}

/** The index finds a product by any of its variants; "remera azul" must list only the blue ones. */
function matchesSearch(variant: VariantMatch, search: string): boolean {
  const text = buildProductSearchText({
    name: variant.productName,
    sku: variant.sku,
    variants: [variant],
  });
  return tokenizeText(stripGtinPadding(search)).every((word) => ` ${text}`.includes(` ${word}`));
}

/** A page holds the variants of up to `PAGE_SIZE` products. */
export async function searchVariants(
  context: RequestContext,
  { branchId, search = '', cursor }: ParsedInputOf<typeof productsApi.searchVariants>,
) {
  const { businessId } = context;
  const hasBarcode = sql`v.business_id = ${businessId} AND v.barcode_key = ${getBarcodeKey(search)}`;
  const scanned = await selectVariants(context, branchId, hasBarcode);
  if (scanned.length > 0) return { items: scanned, nextCursor: null };

  const products = await context.query<{ id: string; sortKey: string }>(sql`
    SELECT p.id, ${PRODUCT_SORT_KEY} AS sort_key FROM products p
    WHERE p.business_id = ${businessId} AND NOT p.is_archived
      ${buildProductSearchFilter(search)} ${buildProductPageClause(cursor)}`);
  const { items, nextCursor } = buildPage(products, (product) => product.sortKey);
  const variants = await selectVariants(
    context,
    branchId,
    sql`p.id = ANY (${items.map(({ id }) => id)}::uuid[])`,
  );
  return { items: variants.filter((variant) => matchesSearch(variant, search)), nextCursor };
}
