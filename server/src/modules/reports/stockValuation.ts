import { omit } from 'es-toolkit';
import type { ProductValue, StockFilters, StockValue } from '@persiana/contracts/reports';
import { ONE_UNIT } from '@persiana/domain/numbers/quantity';
import { buildCsvFile } from '@persiana/domain/text/csv';
import { getBusinessDate } from '@persiana/domain/time';
import { buildPage, buildPageClause } from '../../db/paging';
import { empty, sql, type Sql } from '../../db/sql';
import type { RequestContext } from '../../http/context';
import { buildReportFile, listReportBranchIds, toMoneyCells } from './reportScope';
import { selectProductTotals } from './totals/selectTotals';

const NO_STOCK: StockValue = { productCount: 0, uncostedCount: 0, costValue: 0, retailValue: 0 };

/** A row per variant and branch. Goods in transit count at their destination. */
function selectVariantValues(context: RequestContext, filters: StockFilters): Sql {
  const branchIds = listReportBranchIds(context, filters);
  // NOT IN is hashed once. NOT EXISTS is a join, which a low row estimate makes quadratic.
  const isUnsold = sql`AND p.id NOT IN (
    SELECT product_id FROM ${selectProductTotals(branchIds, filters)} t
    WHERE product_id IS NOT NULL GROUP BY product_id HAVING sum(quantity) > 0)`;
  return sql`(
    SELECT s.branch_id, v.product_id, s.quantity,
      round(s.quantity * p.cost / ${ONE_UNIT}) AS cost_value,
      round(s.quantity * v.price / ${ONE_UNIT}) AS retail_value
    FROM (
      SELECT branch_id, variant_id, sum(quantity) AS quantity FROM (
        SELECT business_id, branch_id, variant_id, quantity FROM stock_lots
        UNION ALL SELECT business_id, branch_id, variant_id, quantity FROM stock_in_transit
      ) lots
      WHERE business_id = ${context.businessId} AND branch_id = ANY (${branchIds}::uuid[])
      GROUP BY branch_id, variant_id
    ) s JOIN variants v ON v.id = s.variant_id JOIN products p ON p.id = v.product_id
    WHERE s.quantity > 0 ${filters.selection === 'unsold' ? isUnsold : empty})`;
}

export async function getStockValuation(context: RequestContext, filters: StockFilters) {
  // A product can be at several branches, so the total is its own grouping set, sorted first.
  const [total, ...branches] = await context.query<StockValue & { id: string; name: string }>(sql`
    SELECT b.id, b.name, count(DISTINCT product_id) AS product_count,
      count(DISTINCT product_id) FILTER (WHERE cost_value IS NULL) AS uncosted_count,
      coalesce(sum(cost_value), 0) AS cost_value, sum(retail_value) AS retail_value
    FROM ${selectVariantValues(context, filters)} t JOIN branches b ON b.id = t.branch_id
    GROUP BY GROUPING SETS ((), (b.id, b.name)) HAVING count(*) > 0 ORDER BY b.id NULLS FIRST`);
  return { totals: total ? omit(total, ['id', 'name']) : NO_STOCK, branches };
}

const PRODUCT_COLUMNS = sql`
  p.id, p.name, p.unit, sum(t.quantity) AS quantity, sum(t.cost_value) AS cost_value,
  sum(t.retail_value) AS retail_value`;

export async function listProductValues(
  context: RequestContext,
  { cursor, ...filters }: StockFilters & { cursor?: string },
) {
  const rows = await context.query<ProductValue>(sql`
    SELECT ${PRODUCT_COLUMNS}
    FROM ${selectVariantValues(context, filters)} t JOIN products p ON p.id = t.product_id
    GROUP BY p.id HAVING true
    ${buildPageClause(cursor, {
      columns: [sql`sum(t.retail_value)`, sql`p.id`],
      type: 'bigint',
      direction: 'DESC',
    })}`);
  return buildPage(rows, (row) => row.retailValue);
}

export async function exportStockValuation(context: RequestContext, filters: StockFilters) {
  const products = await context.query<
    ProductValue & { branchName: string; sku: string | null }
  >(sql`
    SELECT b.name AS branch_name, p.sku, ${PRODUCT_COLUMNS}
    FROM ${selectVariantValues(context, filters)} t
    JOIN branches b ON b.id = t.branch_id JOIN products p ON p.id = t.product_id
    GROUP BY b.id, p.id ORDER BY b.id, retail_value DESC, p.id`);
  const rows = [
    ['Sucursal', 'Producto', 'Código', 'Cantidad', 'Valor al costo', 'Valor de venta'],
    ...products.map((product) => [
      product.branchName,
      product.name,
      product.sku,
      { quantity: product.quantity },
      ...toMoneyCells(product.costValue, product.retailValue),
    ]),
  ];
  return filters.selection === 'unsold'
    ? buildReportFile('sin-ventas', filters, rows)
    : buildCsvFile(`stock-valorizado-${getBusinessDate()}`, rows);
}
