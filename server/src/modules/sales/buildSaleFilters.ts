import type { SaleFilters } from '@persiana/contracts/sales';
import { SALE_CODE_LENGTH } from '@persiana/domain/sales/saleCode';
import { BUSINESS_TIME_ZONE, getDateInterval } from '@persiana/domain/time';
import { buildFilter, buildSearchFilter, empty, raw, sql, type Sql } from '../../db/sql';

const SALE_CODE = new RegExp(`^[0-9a-f]{${SALE_CODE_LENGTH}}$`, 'i');

const STATUS_CONDITIONS = {
  paid: sql`s.status = 'paid'`,
  refunded: sql`s.status = 'paid' AND EXISTS (SELECT FROM refunds WHERE sale_id = s.id)`,
  cancelled: sql`s.status = 'cancelled'`,
  held: sql`s.is_held`,
};

function buildProductCondition(condition: Sql): Sql {
  return sql`EXISTS (
    SELECT FROM sale_lines l
    JOIN variants v ON v.id = l.variant_id JOIN products p ON p.id = v.product_id
    WHERE l.sale_id = s.id AND ${condition})`;
}

function buildCodeOrCustomerFilter(businessId: string, search: string | undefined): Sql {
  if (!search) return empty;
  if (SALE_CODE.test(search)) {
    // A literal length, so that the expression matches its index.
    return sql`AND right(s.id::text, ${raw(String(SALE_CODE_LENGTH))}) = ${search.toLowerCase()}`;
  }
  return sql`AND s.customer_id IN (
    SELECT id FROM customers
    WHERE business_id = ${businessId} ${buildSearchFilter(sql`search_text`, search)})`;
}

/** `AND …` conditions on the sale `s`. The caller limits the branches. */
export function buildSaleFilters(businessId: string, filters: SaleFilters): Sql {
  const { from, to, registerId, channel, method, status, hour } = filters;
  const { sellerId, customerId, categoryId, productId } = filters;
  return sql`
    ${from ? sql`AND s.sold_at >= ${getDateInterval(from).start}` : empty}
    ${to ? sql`AND s.sold_at < ${getDateInterval(to).end}` : empty}
    ${status ? sql`AND ${STATUS_CONDITIONS[status]}` : empty}
    ${buildFilter(registerId, sql`s.register_id = ${registerId}`)}
    ${buildFilter(channel, sql`s.channel = ${channel}`)}
    ${buildFilter(method, sql`s.payments @> ${JSON.stringify([{ method }])}::jsonb`)}
    ${buildFilter(sellerId, sql`s.seller_id = ${sellerId}`)}
    ${buildFilter(customerId, sql`s.customer_id = ${customerId}`)}
    ${buildFilter(categoryId, buildProductCondition(sql`p.category_id = ${categoryId}`))}
    ${buildFilter(productId, buildProductCondition(sql`p.id = ${productId}`))}
    ${buildFilter(hour, sql`extract(hour FROM s.sold_at AT TIME ZONE ${BUSINESS_TIME_ZONE}) = ${hour}`)}
    ${buildCodeOrCustomerFilter(businessId, filters.search)}`;
}
