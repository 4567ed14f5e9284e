import type { ParsedInputOf } from '@persiana/contracts/core/endpoint';
import type { ProductProfit, Profit, ReportFilters, reportsApi } from '@persiana/contracts/reports';
import { sumFields, getKnownProfit } from '@persiana/domain/reports/figures';
import { buildPage, buildPageClause } from '../../db/paging';
import { empty, sql, type Sql } from '../../db/sql';
import type { RequestContext } from '../../http/context';
import { buildReportFile, listReportBranchIds, toMoneyCells } from './reportScope';
import { selectProductTotals } from './totals/selectTotals';

const SORT_ORDERS = {
  mostProfit: { field: 'profit', column: sql`profit`, direction: 'DESC' },
  leastProfit: { field: 'profit', column: sql`profit`, direction: 'ASC' },
  mostSold: { field: 'quantity', column: sql`quantity`, direction: 'DESC' },
  uncosted: { field: 'uncostedNet', column: sql`uncosted_net`, direction: 'DESC' },
} as const;

/** Charges such as shipping are not goods, so they are left out. */
function selectProfits(context: RequestContext, filters: ReportFilters, groupColumns: Sql): Sql {
  return sql`(
    SELECT ${groupColumns}, sum(quantity) AS quantity, sum(net) AS net,
      sum(uncosted_net) AS uncosted_net, sum(cost) AS cost,
      sum(net) - sum(uncosted_net) - sum(cost) AS profit
    FROM ${selectProductTotals(listReportBranchIds(context, filters), filters)} t
    WHERE product_id IS NOT NULL GROUP BY ${groupColumns})`;
}

const PROFIT_COLUMNS = sql`t.net, t.uncosted_net, t.cost, t.profit`;

export async function getProfitability(context: RequestContext, filters: ReportFilters) {
  const branches = await context.query<Profit & { id: string; name: string }>(sql`
    SELECT b.id, b.name, ${PROFIT_COLUMNS}
    FROM ${selectProfits(context, filters, sql`branch_id`)} t JOIN branches b ON b.id = t.branch_id
    ORDER BY b.id`);
  return { totals: sumFields(branches, ['net', 'uncostedNet', 'cost', 'profit']), branches };
}

export async function listProductProfits(
  context: RequestContext,
  { order, cursor, ...filters }: ParsedInputOf<typeof reportsApi.listProductProfits>,
) {
  const { field, column, direction } = SORT_ORDERS[order];
  const rows = await context.query<ProductProfit>(sql`
    SELECT p.id, p.name, p.unit, t.quantity, ${PROFIT_COLUMNS}
    FROM ${selectProfits(context, filters, sql`product_id`)} t JOIN products p ON p.id = t.product_id
    WHERE p.business_id = ${context.businessId}
      ${order === 'uncosted' ? sql`AND t.uncosted_net <> 0` : empty}
      ${buildPageClause(cursor, { columns: [column, sql`p.id`], type: 'bigint', direction })}`);
  return buildPage(rows, (row) => row[field]);
}

const FIGURE_TITLES = ['Cantidad', 'Venta neta', 'Venta neta sin costo', 'Costo', 'Ganancia'];

export async function exportProfitability(context: RequestContext, filters: ReportFilters) {
  const rows = await context.query<ProductProfit & { branchName: string; sku: string | null }>(sql`
    SELECT b.name AS branch_name, p.name, p.sku, t.quantity, ${PROFIT_COLUMNS}
    FROM ${selectProfits(context, filters, sql`branch_id, product_id`)} t
    JOIN branches b ON b.id = t.branch_id JOIN products p ON p.id = t.product_id
    ORDER BY b.id, t.profit DESC, p.id`);
  return buildReportFile('rentabilidad', filters, [
    ['Sucursal', 'Producto', 'Código', ...FIGURE_TITLES],
    ...rows.map((row) => [
      row.branchName,
      row.name,
      row.sku,
      { quantity: row.quantity },
      ...toMoneyCells(row.net, row.uncostedNet, row.cost, getKnownProfit(row)),
    ]),
  ]);
}
