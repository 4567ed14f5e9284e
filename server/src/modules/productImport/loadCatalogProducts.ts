import { isNull, omitBy } from 'es-toolkit';
import type { CatalogProduct } from '@persiana/domain/productImport/catalogProduct';
import type { Scope } from '../../db/scope';
import { sql } from '../../db/sql';

/** The given products of the business, oldest first, with their stock at `branchId`. */
export async function loadCatalogProducts(scope: Scope, branchId: string, productIds: string[]) {
  const rows = await scope.query<CatalogProduct>(sql`
    SELECT p.id, p.name, p.sku, p.description, p.unit, p.cost, p.vat_rate, p.is_archived,
      p.is_store_visible, p.is_wholesale_visible,
      (SELECT name FROM categories WHERE id = p.category_id) AS category,
      (SELECT name FROM brands WHERE id = p.brand_id) AS brand,
      (SELECT name FROM suppliers WHERE id = p.supplier_id) AS supplier,
      (SELECT coalesce(json_agg(json_strip_nulls(json_build_object(
          'id', v.id, 'attrs', v.attrs, 'barcode', v.barcode, 'price', v.price,
          'stock', lots.quantity, 'reserved', lots.reserved,
          'listPrices', (
            SELECT json_object_agg(l.name, lp.price) FROM list_prices lp
            JOIN price_lists l ON l.id = lp.price_list_id AND NOT l.is_archived WHERE lp.variant_id = v.id),
          'minimum', (SELECT minimum FROM stock_minimums
            WHERE variant_id = v.id AND branch_id = ${branchId})
        )) ORDER BY v.id), '[]')
        FROM variants v, LATERAL (
          SELECT coalesce(sum(quantity), 0) AS quantity, coalesce(sum(reserved), 0) AS reserved
          FROM stock_lots WHERE variant_id = v.id AND branch_id = ${branchId}
        ) lots
        WHERE v.product_id = p.id AND NOT v.is_archived) AS variants
    FROM products p WHERE p.id = ANY (${productIds}::uuid[]) ORDER BY p.id`);
  return rows.map((row) => omitBy(row, isNull) as CatalogProduct);
}
