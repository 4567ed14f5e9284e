import { sql } from '../../db/sql';

/** The own prices of variant `v`, by list id. */
export const LIST_PRICES = sql`
  (SELECT coalesce(json_object_agg(price_list_id, price), '{}')
    FROM list_prices WHERE variant_id = v.id)`;

/** The columns of a `CatalogEntry`, from `variants v JOIN products p`. Cost is not among them. */
export const CATALOG_ENTRY_COLUMNS = sql`
  v.id AS variant_id, p.id AS product_id, p.category_id, p.name AS product_name, v.attrs, p.sku,
  v.barcode, p.unit, p.vat_rate, v.price, v.is_archived OR p.is_archived AS is_archived,
  ${LIST_PRICES} AS list_prices`;
