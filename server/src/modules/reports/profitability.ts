import { sumBy, uniqBy } from 'es-toolkit';
import type { ParsedInputOf } from '@persiana/contracts/core/endpoint';
import type {
  ProductProfit,
  Profit,
  ProfitBreakdown,
  ReportFilters,
  reportsApi,
} from '@persiana/contracts/reports';
import { sumFields, getKnownProfit } from '@persiana/domain/reports/figures';
import { PROFIT_LINE_LABELS, type ProfitLineKind } from '@persiana/domain/reports/profitLines';
import { buildPage, buildPageClause } from '../../db/paging';
import { empty, sql, type Sql } from '../../db/sql';
import type { RequestContext } from '../../http/context';
import { buildReportFile, listReportBranchIds, toMoneyCells } from './reportScope';
import { selectExchangePayouts, selectNoteEntries } from './totals/selectAdjustments';
import { selectProductTotals } from './totals/selectTotals';

const SORT_ORDERS = {
  mostProfit: { field: 'profit', column: sql`profit`, direction: 'DESC' },
  leastProfit: { field: 'profit', column: sql`profit`, direction: 'ASC' },
  mostSold: { field: 'quantity', column: sql`quantity`, direction: 'DESC' },
  uncosted: { field: 'uncostedNet', column: sql`uncosted_net`, direction: 'DESC' },
} as const;

function selectProductProfits(
  context: RequestContext,
  filters: ReportFilters,
  groupColumns: Sql,
): Sql {
  return sql`(
    SELECT ${groupColumns}, sum(quantity) AS quantity, sum(net) AS net,
      sum(uncosted_net) AS uncosted_net, sum(cost) AS cost,
      sum(net) - sum(uncosted_net) - sum(cost) AS profit
    FROM ${selectProductTotals(listReportBranchIds(context, filters), filters)} t
    WHERE product_id IS NOT NULL GROUP BY ${groupColumns})`;
}

const PROFIT_COLUMNS = sql`t.net, t.uncosted_net, t.cost, t.profit`;

interface ProfitLine extends Profit {
  branchId: string;
  branchName: string;
  kind: ProfitLineKind | 'product' | 'shipping';
}

/** One row per branch and kind. `net` is zero for a payout, which has no credit note. */
function listProfitLines(context: RequestContext, filters: ReportFilters) {
  const branchIds = listReportBranchIds(context, filters);
  return context.query<ProfitLine>(sql`
    WITH sold AS (
      SELECT branch_id, product_id IS NOT NULL AS is_product, sum(net) AS net,
        sum(uncosted_net) AS uncosted_net, sum(shipping_net) AS shipping_net, sum(cost) AS cost
      FROM ${selectProductTotals(branchIds, filters)} t GROUP BY 1, 2
    )
    SELECT b.id AS branch_id, b.name AS branch_name, kind, sum(net) AS net,
      sum(uncosted_net) AS uncosted_net, sum(cost) AS cost,
      sum(net - uncosted_net - cost - payout) AS profit
    FROM (
      SELECT branch_id, CASE WHEN is_product THEN 'product' ELSE 'custom' END AS kind,
        net - shipping_net AS net, uncosted_net - shipping_net AS uncosted_net, cost, 0 AS payout FROM sold
      UNION ALL SELECT branch_id, 'shipping', shipping_net, shipping_net, 0, 0 FROM sold
      UNION ALL SELECT branch_id, kind, net, uncosted_net, 0, 0 FROM ${selectNoteEntries(branchIds, filters)} n
      UNION ALL SELECT branch_id, 'exchangePayout', 0, 0, 0, amount
        FROM ${selectExchangePayouts(branchIds, filters)} p
    ) t JOIN branches b ON b.id = t.branch_id
    GROUP BY b.id, kind ORDER BY b.id, kind`);
}

/** Shipping pays a carrier, so it is in neither net nor profit. */
function sumProfitLines(lines: ProfitLine[]): ProfitBreakdown {
  const sumKind = (kind: ProfitLine['kind'], field: keyof Profit = 'net') =>
    sumBy(lines, (line) => (line.kind === kind ? line[field] : 0));
  const countedLines = lines.filter(({ kind }) => kind !== 'shipping');
  return {
    ...sumFields(countedLines, ['net', 'uncostedNet', 'cost', 'profit']),
    productNet: sumKind('product'),
    uncostedProductNet: sumKind('product', 'uncostedNet'),
    customNet: sumKind('custom'),
    creditNoteNet: sumKind('creditNote'),
    debitNoteNet: sumKind('debitNote'),
    shippingNet: sumKind('shipping'),
    exchangePayouts: -sumKind('exchangePayout', 'profit'),
  };
}

export async function getProfitability(context: RequestContext, filters: ReportFilters) {
  const lines = await listProfitLines(context, filters);
  const branches = uniqBy(lines, (line) => line.branchId).map(({ branchId, branchName }) => ({
    id: branchId,
    name: branchName,
    ...sumProfitLines(lines.filter((line) => line.branchId === branchId)),
  }));
  return { totals: sumProfitLines(lines), branches };
}

export async function listProductProfits(
  context: RequestContext,
  { order, cursor, ...filters }: ParsedInputOf<typeof reportsApi.listProductProfits>,
) {
  const { field, column, direction } = SORT_ORDERS[order];
  const rows = await context.query<ProductProfit>(sql`
    SELECT p.id, p.name, p.unit, t.quantity, ${PROFIT_COLUMNS}
    FROM ${selectProductProfits(context, filters, sql`product_id`)} t JOIN products p ON p.id = t.product_id
    WHERE p.business_id = ${context.businessId}
      ${order === 'uncosted' ? sql`AND t.uncosted_net <> 0` : empty}
      ${buildPageClause(cursor, { columns: [column, sql`p.id`], type: 'bigint', direction })}`);
  return buildPage(rows, (row) => row[field]);
}

const FIGURE_TITLES = ['Cantidad', 'Venta neta', 'Venta neta sin costo', 'Costo', 'Ganancia'];

function toProfitCells(figures: Profit) {
  return toMoneyCells(figures.net, figures.uncostedNet, figures.cost, getKnownProfit(figures));
}

/** The rows that the products' rows need in order to add up to the totals. */
function buildOtherRows(lines: ProfitLine[]) {
  return lines.flatMap(({ branchName, kind, ...figures }) => {
    if (kind === 'product' || kind === 'shipping') return [];
    if (figures.net === 0 && figures.uncostedNet === 0 && figures.profit === 0) return [];
    return [[branchName, PROFIT_LINE_LABELS[kind], null, null, ...toProfitCells(figures)]];
  });
}

export async function exportProfitability(context: RequestContext, filters: ReportFilters) {
  const rows = await context.query<ProductProfit & { branchName: string; sku: string | null }>(sql`
    SELECT b.name AS branch_name, p.name, p.sku, t.quantity, ${PROFIT_COLUMNS}
    FROM ${selectProductProfits(context, filters, sql`branch_id, product_id`)} t
    JOIN branches b ON b.id = t.branch_id JOIN products p ON p.id = t.product_id
    ORDER BY b.id, t.profit DESC, p.id`);
  return buildReportFile('rentabilidad', filters, [
    ['Sucursal', 'Producto', 'Código', ...FIGURE_TITLES],
    ...rows.map((row) => [
      row.branchName,
      row.name,
      row.sku,
      { quantity: row.quantity },
      ...toProfitCells(row),
    ]),
    ...buildOtherRows(await listProfitLines(context, filters)),
  ]);
}
