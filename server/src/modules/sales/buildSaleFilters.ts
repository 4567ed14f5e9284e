import type { SaleFilters } from '@persiana/contracts/sales';
import { SALE_CODE_LENGTH } from '@persiana/domain/sales/saleCode';
import { BUSINESS_TIME_ZONE, getDateInterval } from '@persiana/domain/time';
import type { Scope } from '../../db/scope';
import { buildFilter, buildSearchFilter, empty, raw, sql, type Sql } from '../../db/sql';

const SALE_CODE = new RegExp(`^[0-9a-f]{${SALE_CODE_LENGTH}}$`, 'i');

const STATUS_CONDITIONS = {
  paid: sql`s.status = 'paid'`,
  refunded: sql`s.status = 'paid' AND EXISTS (SELECT FROM refunds WHERE sale_id = s.id)`,
  cancelled: sql`s.status = 'cancelled'`,
  held: sql`s.is_held`,
};

async function buildProductFilter(scope: Scope, { categoryId, productId }: SaleFilters) {
  if (!categoryId && !productId) return empty;
  // Read apart, so that the planner can tell from the ids whether these goods sell often or rarely.
  const variants = await scope.query<{ id: string }>(sql`
    SELECT v.id FROM products p JOIN variants v ON v.product_id = p.id
    WHERE p.business_id = ${scope.businessId}
      ${buildFilter(categoryId, sql`p.category_id = ${categoryId}`)}
      ${buildFilter(productId, sql`p.id = ${productId}`)}`);
  return sql`AND EXISTS (
    SELECT FROM sale_lines
    WHERE sale_id = s.id AND variant_id = ANY (${variants.map(({ id }) => id)}::uuid[]))`;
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
export async function buildSaleFilters(scope: Scope, filters: SaleFilters): Promise<Sql> {
  const { from, to, registerId, channel, method, status, hour, sellerId, customerId } = filters;
  return sql`
    ${from ? sql`AND s.sold_at >= ${getDateInterval(from).start}` : empty}
    ${to ? sql`AND s.sold_at < ${getDateInterval(to).end}` : empty}
    ${status ? sql`AND ${STATUS_CONDITIONS[status]}` : empty}
    ${buildFilter(registerId, sql`s.register_id = ${registerId}`)}
    ${buildFilter(channel, sql`s.channel = ${channel}`)}
    ${buildFilter(method, sql`s.payments @> ${JSON.stringify([{ method }])}::jsonb`)}
    ${buildFilter(sellerId, sql`s.seller_id = ${sellerId}`)}
    ${buildFilter(customerId, sql`s.customer_id = ${customerId}`)}
    ${await buildProductFilter(scope, filters)}
    ${buildFilter(hour, sql`extract(hour FROM s.sold_at AT TIME ZONE ${BUSINESS_TIME_ZONE}) = ${hour}`)}
    ${buildCodeOrCustomerFilter(scope.businessId, filters.search)}`;
}
