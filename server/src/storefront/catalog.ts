/** The products that a store shows. Every query here leaves out those that are not store-visible. */
import { union } from 'es-toolkit';
import type { Unit } from '@persiana/domain/catalog/units';
import type { VariantAttributes } from '@persiana/domain/catalog/variantName';
import type { Centavos } from '@persiana/domain/numbers/money';
import { ONE_UNIT, type Quantity } from '@persiana/domain/numbers/quantity';
import type { VatRate } from '@persiana/domain/tax/vat';
import { buildFilter, buildSearchFilter, sql, type Sql } from '../db/sql';
import { buildAvailableSql } from '../modules/stock';
import { buildDropshipStockSql, buildIsOrphanedSql } from '../modules/wholesale';
import { offersShipping, type Storefront } from './storefront';

export const MAX_LINE_QUANTITY: Quantity = 9999 * ONE_UNIT;

/** A sitemap holds 50,000 addresses, and the categories need some. */
const MAX_SITEMAP_PRODUCT_COUNT = 45_000;
const NAME_ORDER = sql`left(search_text, 100), id`;

export interface StoreVariant {
  id: string;
  attrs: VariantAttributes;
  price: Centavos;
  /** The most that one line may ask for. */
  available: Quantity;
  /** At each branch that ships or offers pickup. */
  stockByBranch: Record<string, Quantity>;
  /** What a wholesale supplier can ship straight to the shopper. */
  supplierStock: Quantity;
  /** Whether it sells with no stock. Never true of a former supplier's dropship goods. */
  allowsShortage: boolean;
}

export interface StoreProduct {
  id: string;
  name: string;
  description: string | null;
  sku: string | null;
  brand: string | null;
  categoryId: string | null;
  unit: Unit;
  vatRate: VatRate;
  imageIds: string[];
  variants: StoreVariant[];
}

interface ProductSelection {
  limit: number;
  categoryId?: string | null;
  search?: string;
  sortOrder?: 'name' | 'newest';
  /** The last product of the previous page, in name order. */
  afterId?: string;
}

function buildVisibilityFilter({ scope }: Storefront): Sql {
  return sql`business_id = ${scope.businessId} AND is_store_visible AND NOT is_archived`;
}

/** `clause` continues the WHERE of `products`, and may order and limit it. */
function queryProducts(storefront: Storefront, clause: Sql): Promise<StoreProduct[]> {
  const { scope, business, branch, config } = storefront;
  const branchIds = union(config.pickupBranchIds, offersShipping(config) ? [branch.id] : []);
  const supplierStock = offersShipping(config) ? buildDropshipStockSql(sql`v.id`) : sql`0`;
  const allowsShortage = business.allowsNegativeStock
    ? sql`NOT ${buildIsOrphanedSql(sql`v.id`)}`
    : sql`false`;
  const available = sql`
    CASE WHEN allows_shortage THEN ${MAX_LINE_QUANTITY}::bigint ELSE greatest(largest_stock, supplier_stock) END`;
  return scope.query<StoreProduct>(sql`
    SELECT id, name, description, sku, category_id, unit, vat_rate,
      (SELECT name FROM brands WHERE id = p.brand_id) AS brand,
      ARRAY(SELECT image_id::text FROM product_photos WHERE product_id = p.id ORDER BY position) AS image_ids,
      (SELECT coalesce(json_agg(json_build_object(
          'id', v.id, 'attrs', v.attrs, 'price', v.price, 'available', ${available},
          'stockByBranch', stock_by_branch, 'supplierStock', supplier_stock,
          'allowsShortage', allows_shortage) ORDER BY v.id), '[]')
        FROM variants v, LATERAL (
          SELECT coalesce(json_object_agg(branch_id, quantity), '{}') AS stock_by_branch,
            max(quantity) AS largest_stock, ${supplierStock} AS supplier_stock,
            ${allowsShortage} AS allows_shortage
          FROM (
            SELECT b.id AS branch_id, ${buildAvailableSql(sql`b.id`, sql`v.id`)} AS quantity
            FROM unnest(${branchIds}::uuid[]) AS b (id)
            OFFSET 0 -- Computes each quantity once instead of once per use.
          ) branch_stock
        ) stock
        WHERE v.product_id = p.id AND NOT v.is_archived) AS variants
    FROM products p WHERE ${buildVisibilityFilter(storefront)} ${clause}`);
}

export function listProducts(
  storefront: Storefront,
  { limit, categoryId, search, sortOrder, afterId }: ProductSelection,
): Promise<StoreProduct[]> {
  const previousKey = sql`
    SELECT ${NAME_ORDER} FROM products WHERE business_id = ${storefront.scope.businessId} AND id = ${afterId}`;
  return queryProducts(
    storefront,
    sql`
    ${buildFilter(categoryId, sql`category_id = ${categoryId}`)}
    ${buildFilter(afterId, sql`(${NAME_ORDER}) > (${previousKey})`)}
    ${buildSearchFilter(sql`search_text`, search)}
    ORDER BY ${sortOrder === 'newest' ? sql`id DESC` : NAME_ORDER} LIMIT ${limit}`,
  );
}

export async function findProduct(storefront: Storefront, productId: string) {
  const [product] = await queryProducts(storefront, sql`AND id = ${productId}`);
  return product;
}

export function listProductsOfVariants(storefront: Storefront, variantIds: string[]) {
  return queryProducts(
    storefront,
    sql`AND id = ANY (ARRAY(SELECT product_id FROM variants WHERE id = ANY (${variantIds}::uuid[])))`,
  );
}

export function listSitemapProducts(storefront: Storefront) {
  return storefront.scope.query<Pick<StoreProduct, 'id' | 'name'>>(sql`
    SELECT id, name FROM products WHERE ${buildVisibilityFilter(storefront)}
    ORDER BY ${NAME_ORDER} LIMIT ${MAX_SITEMAP_PRODUCT_COUNT}`);
}
