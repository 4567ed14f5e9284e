import type { Commission, ReportFilters } from '@persiana/contracts/reports';
import { listPermittedBranchIds } from '@persiana/domain/access/permissions';
import { sql } from '../../db/sql';
import type { RequestContext } from '../../http/context';
import { buildReportFile, listReportBranchIds, toMoneyCells } from './reportScope';
import { selectSaleTotals } from './totals/selectTotals';

export async function listCommissions(context: RequestContext, filters: ReportFilters) {
  const supervisedBranchIds = listPermittedBranchIds(context.branches, 'reports.view');
  const items = await context.query<Commission>(sql`
    SELECT u.id, u.name, sum(sale_count) AS sale_count, sum(net - charges_net) AS net,
      sum(earned_commission) AS earned, sum(refunded_commission) AS deducted,
      sum(earned_commission - refunded_commission) AS commission
    FROM ${selectSaleTotals(listReportBranchIds(context, filters), filters)} t
    JOIN users u ON u.id = t.seller_id
    WHERE t.branch_id = ANY (${supervisedBranchIds}::uuid[]) OR t.seller_id = ${context.userId}
    GROUP BY u.id ORDER BY commission DESC, net DESC, u.id`);
  return { items };
}

export async function exportCommissions(context: RequestContext, filters: ReportFilters) {
  const { items } = await listCommissions(context, filters);
  return buildReportFile('comisiones', filters, [
    [
      'Vendedor',
      'Ventas',
      'Venta neta',
      'Comisión por ventas',
      'Descuento por devoluciones',
      'Comisión',
    ],
    ...items.map(({ name, saleCount, net, earned, deducted, commission }) => [
      name,
      saleCount,
      ...toMoneyCells(net, earned, deducted, commission),
    ]),
  ]);
}
