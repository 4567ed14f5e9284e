import type { SaleFilters } from '@persiana/contracts/sales';
import { UNASSIGNED_KEY } from '@persiana/domain/reports/groupings';
import { parseSaleCode } from '@persiana/domain/sales/saleCode';
import { BUSINESS_TIME_ZONE, getDateInterval } from '@persiana/domain/time';
import type { Scope } from '../../db/scope';
import { buildFilter, empty, sql, type Sql } from '../../db/sql';
import { buildAnyMatchingCustomer } from '../customers';
import { buildOptionSql, SALE_CODE } from './saleSql';

const STATUS_CONDITIONS = {
  paid: sql`s.status = 'paid'`,
  refunded: sql`s.status = 'paid' AND EXISTS (SELECT FROM refunds WHERE sale_id = s.id)`,
  cancelled: sql`s.status = 'cancelled'`,
  held: sql`s.is_held`,
};

const HAS_OFF_CATALOG_LINE = sql`
  EXISTS (SELECT FROM sale_lines WHERE sale_id = s.id AND variant_id IS NULL)`;

function buildGroupFilter(column: Sql, key: string | undefined): Sql {
  return buildFilter(
    key,
    key === UNASSIGNED_KEY ? sql`${column} IS NULL` : sql`${column} = ${key}`,
  );
}

function buildMethodFilter({ method }: SaleFilters): Sql {
  if (method === 'exchange') return sql`AND s.exchange_credit > 0`;
  return buildFilter(method, sql`s.payments @> ${JSON.stringify([{ method }])}::jsonb`);
}

async function buildGoodsFilter(scope: Scope, { categoryId, productId, size, color }: SaleFilters) {
  if (!categoryId && !productId && !size && !color) return empty;
  // Read apart, so that the planner can tell from the ids whether these goods sell often or rarely.
  const variants = await scope.query<{ id: string }>(sql`
    SELECT v.id FROM products p JOIN variants v ON v.product_id = p.id
    WHERE p.business_id = ${scope.businessId}
      ${buildFilter(productId, sql`p.id = ${productId}`)}
      ${buildGroupFilter(sql`p.category_id`, categoryId)}
      ${buildGroupFilter(buildOptionSql('size'), size)}
      ${buildGroupFilter(buildOptionSql('color'), color)}`);
  return sql`AND EXISTS (
    SELECT FROM sale_lines
    WHERE sale_id = s.id AND variant_id = ANY (${variants.map(({ id }) => id)}::uuid[]))`;
}

function buildCodeOrCustomerFilter(businessId: string, search: string | undefined): Sql {
  if (!search) return empty;
  const code = parseSaleCode(search);
  if (code) return sql`AND ${SALE_CODE} = ${code}`;
  return sql`AND s.customer_id = ${buildAnyMatchingCustomer(businessId, search)}`;
}

/** `AND …` conditions on the sale `s`. The caller limits the branches. */
export async function buildSaleFilters(scope: Scope, filters: SaleFilters): Promise<Sql> {
  const { from, to, registerId, channel, status, hour, sellerId, customerId, lineKind } = filters;
  return sql`
    ${from ? sql`AND s.sold_at >= ${getDateInterval(from).start}` : empty}
    ${to ? sql`AND s.sold_at < ${getDateInterval(to).end}` : empty}
    ${status ? sql`AND ${STATUS_CONDITIONS[status]}` : empty}
    ${buildFilter(registerId, sql`s.register_id = ${registerId}`)}
    ${buildFilter(channel, sql`s.channel = ${channel}`)}
    ${buildMethodFilter(filters)}
    ${buildGroupFilter(sql`s.seller_id`, sellerId)}
    ${buildFilter(customerId, sql`s.customer_id = ${customerId}`)}
    ${await buildGoodsFilter(scope, filters)}
    ${buildFilter(lineKind, HAS_OFF_CATALOG_LINE)}
    ${buildFilter(hour, sql`extract(hour FROM s.sold_at AT TIME ZONE ${BUSINESS_TIME_ZONE}) = ${hour}`)}
    ${buildCodeOrCustomerFilter(scope.businessId, filters.search)}`;
}
