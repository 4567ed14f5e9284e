import { VARIANT_OPTION_NAMES, type VariantOption } from '@persiana/domain/reports/groupings';
import { SALE_CODE_LENGTH } from '@persiana/domain/sales/saleCode';
import { raw, sql, type Sql } from '../../db/sql';

/** What `parseSaleCode` gives, for the sale `s`. The length is a literal, to match the index. */
export const SALE_CODE = sql`right(s.id::text, ${raw(String(SALE_CODE_LENGTH))})`;

/** Whether `s` is the new sale of a swap. Its total is zero if the swapped goods were free. */
export const IS_SWAP = sql`(s.exchange_credit = s.total AND EXISTS (
  SELECT FROM refunds swap WHERE swap.exchange_sale_id = s.id AND swap.kind = 'swap'))`;

/** How the sale `s` was paid, as rows of `(method)`. Returned goods count as a method. */
export const SALE_METHODS = sql`(
  SELECT method FROM jsonb_to_recordset(s.payments) AS (method text, amount bigint) WHERE amount > 0
  UNION SELECT 'exchange' WHERE s.exchange_credit > 0
  ORDER BY method)`;

/** The properties of a `SaleHeader`, for the sale `s`. */
export const SALE_HEADER_COLUMNS = sql`
  s.id, s.branch_id, s.channel, s.status, s.is_held, s.sold_at, s.total,
  (SELECT coalesce(sum(total), 0) FROM refunds WHERE sale_id = s.id) AS refunded_total,
  (SELECT name FROM branches WHERE id = s.branch_id) AS branch_name,
  (SELECT name FROM users WHERE id = s.seller_id) AS seller_name`;

/** The properties of a `RefundableLine`, for the sale line `l`. */
export const SALE_LINE_COLUMNS = sql`
  l.id, l.variant_id, l.name, l.unit, l.quantity, l.unit_price, l.discount, l.surcharge, l.total,
  l.vat_rate,
  (SELECT coalesce(sum(quantity), 0) FROM refund_lines WHERE sale_line_id = l.id) AS refunded_quantity`;

/** The size or the colour of the variant `v`, or NULL when it has none. */
export function buildOptionSql(option: VariantOption): Sql {
  return sql`(
    SELECT min(attribute.value) FROM json_each_text(v.attrs) attribute
    WHERE lower(attribute.key) = ANY (${VARIANT_OPTION_NAMES[option]}::text[]))`;
}
