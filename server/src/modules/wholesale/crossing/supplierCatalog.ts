/** A supplier's catalog as a reseller sees it: one price per variant, and no cost. */
import type { CatalogEntry } from '@persiana/contracts/sync';
import type { SupplierItem } from '@persiana/contracts/wholesaleSchemas';
import { formatVariantName } from '@persiana/domain/catalog/variantName';
import { resolveListPrice } from '@persiana/domain/pricing/priceLists';
import { generateId } from '../../../db/model';
import type { Scope, TransactionScope } from '../../../db/scope';
import { sql, type Sql } from '../../../db/sql';
import {
  CATALOG_ENTRY_COLUMNS,
  COVER_IMAGE_ID,
  listPriceListRules,
  PRODUCT_SORT_KEY,
} from '../../catalog';
import { buildAvailableSql } from '../../stock';
import type { SupplierAccess } from './supplierAccess';

export type CatalogTerms = Pick<SupplierAccess, 'supplierId' | 'branchId' | 'priceListId'>;

interface VariantRow
  extends CatalogEntry, Pick<SupplierItem, 'id' | 'imageId' | 'available' | 'isLinked'> {
  description: string | null;
  category: string | null;
  brand: string | null;
}

export type SupplierVariant = Omit<VariantRow, 'price' | 'listPrices'> &
  Pick<SupplierItem, 'name' | 'unitPrice'>;

const IS_OFFERED = sql`p.is_wholesale_visible AND NOT p.is_archived AND NOT v.is_archived`;

async function selectVariants(
  scope: Scope,
  terms: CatalogTerms,
  condition: Sql,
): Promise<SupplierVariant[]> {
  const priceLists = await listPriceListRules({ ...scope, businessId: terms.supplierId });
  const rows = await scope.query<VariantRow>(sql`
    SELECT v.id, ${CATALOG_ENTRY_COLUMNS}, p.description, ${COVER_IMAGE_ID} AS image_id,
      (SELECT name FROM categories WHERE id = p.category_id) AS category,
      (SELECT name FROM brands WHERE id = p.brand_id) AS brand,
      greatest(0, ${buildAvailableSql(sql`${terms.branchId}::uuid`, sql`v.id`)}) AS available,
      EXISTS (
        SELECT FROM affiliations a JOIN variant_links l ON l.affiliation_id = a.id
        WHERE a.supplier_id = v.business_id AND a.reseller_id = ${scope.businessId}
          AND l.supplier_variant_id = v.id AND l.markup_rate IS NOT NULL) AS is_linked
    FROM variants v JOIN products p ON p.id = v.product_id
    WHERE p.business_id = ${terms.supplierId} AND ${condition}
    ORDER BY ${PRODUCT_SORT_KEY}, p.id, v.id`);
  return rows.map(({ price, listPrices, ...variant }) => ({
    ...variant,
    name: formatVariantName(variant.productName, variant.attrs),
    unitPrice: resolveListPrice({ price, listPrices }, terms.priceListId, priceLists),
  }));
}

export function listOfferedVariants(scope: Scope, terms: CatalogTerms, variantIds: string[]) {
  return selectVariants(scope, terms, sql`v.id = ANY (${variantIds}::uuid[]) AND ${IS_OFFERED}`);
}

export function listOfferedProductVariants(
  scope: Scope,
  terms: CatalogTerms,
  productIds: string[],
) {
  return selectVariants(scope, terms, sql`p.id = ANY (${productIds}::uuid[]) AND ${IS_OFFERED}`);
}

/** Every variant of the products that the reseller bought, whether or not they are still offered. */
export function listPurchasedProductVariants(
  scope: Scope,
  terms: CatalogTerms,
  variantIds: string[],
) {
  const productIds = sql`ARRAY(SELECT product_id FROM variants WHERE id = ANY (${variantIds}::uuid[]))`;
  return selectVariants(scope, terms, sql`p.id = ANY (${productIds})`);
}

/** What the supplier of the reseller's variant `variantId` can ship to a shopper. 0 with no such supplier. */
export function buildDropshipStockSql(variantId: Sql): Sql {
  return sql`coalesce((
    SELECT ${buildAvailableSql(sql`profile.branch_id`, sql`offered.id`)}
    FROM variant_links link
    JOIN affiliations ON affiliations.id = link.affiliation_id AND affiliations.status = 'active'
    JOIN supplier_profiles profile ON profile.business_id = affiliations.supplier_id AND profile.accepts_dropship
    JOIN (SELECT v.id FROM variants v JOIN products p ON p.id = v.product_id WHERE ${IS_OFFERED}) offered
      ON offered.id = link.supplier_variant_id
    WHERE link.variant_id = ${variantId} AND link.markup_rate IS NOT NULL AND link.is_dropship), 0)`;
}

/** Whether the reseller's variant `variantId` is dropshipped by a supplier whose affiliation is not active. */
export function buildIsOrphanedSql(variantId: Sql): Sql {
  return sql`coalesce((
    SELECT affiliations.status <> 'active'
    FROM variant_links link JOIN affiliations ON affiliations.id = link.affiliation_id
    WHERE link.variant_id = ${variantId} AND link.markup_rate IS NOT NULL AND link.is_dropship), false)`;
}

/** Copies the photos of a supplier's products into the reseller's images, cover first. */
export async function copyProductPhotos(
  scope: TransactionScope,
  { supplierId }: CatalogTerms,
  productIds: string[],
) {
  const photos = await scope.query<{ productId: string; imageId: string }>(sql`
    SELECT product_id, image_id FROM product_photos
    WHERE business_id = ${supplierId} AND product_id = ANY (${productIds}::uuid[]) ORDER BY position`);
  const copies = photos.map((photo) => ({ ...photo, copyId: generateId() }));
  await scope.execute(sql`
    INSERT INTO images (id, business_id, is_product_photo, small, medium, large)
    SELECT c.copy_id, ${scope.businessId}::uuid, true, small, medium, large
    FROM unnest(${copies.map(({ copyId }) => copyId)}::uuid[], ${copies.map(({ imageId }) => imageId)}::uuid[])
      AS c (copy_id, image_id)
    JOIN images ON images.id = c.image_id`);
  return copies;
}
