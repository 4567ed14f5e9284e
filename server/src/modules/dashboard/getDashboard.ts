import { sumBy } from 'es-toolkit';
import type { Dashboard } from '@persiana/contracts/dashboard';
import { listPermittedBranchIds } from '@persiana/domain/access/permissions';
import { sumFields } from '@persiana/domain/reports/figures';
import { listDates, type DateRange } from '@persiana/domain/reports/intervals';
import { getBusinessDate, shiftDate, type IsoDate } from '@persiana/domain/time';
import { sql } from '../../db/sql';
import { isPermitted, type RequestContext } from '../../http/context';
import type { Reply } from '../../http/route';
import { selectNoteEntries, selectSaleTotals } from '../reports';
import { listAttention } from './listAttention';
import { listPendingSteps } from './listPendingSteps';

const SALES_FIELDS = ['salesTotal', 'ticketCount'] as const;

type DailySales = Dashboard['recentDays'][number] & { branchId: string; profit: number };
type BranchState = Omit<Dashboard['branches'][number], keyof DailySales>;

function listDailySales(context: RequestContext, period: DateRange) {
  const reportBranchIds = listPermittedBranchIds(context.branches, 'reports.view');
  return context.query<DailySales>(sql`
    SELECT branch_id, date, sum(total) AS sales_total, sum(sale_count) AS ticket_count,
      sum(profit) AS profit
    FROM (
      SELECT branch_id, date, sold - refunded AS total, sale_count, profit
      FROM ${selectSaleTotals(context.branchIds, period)} t
      WHERE branch_id = ANY (${reportBranchIds}::uuid[]) OR user_id = ${context.userId}
      UNION ALL
      SELECT branch_id, date, 0, 0, net - uncosted_net FROM ${selectNoteEntries(reportBranchIds, period)} n
    ) figures
    GROUP BY branch_id, date`);
}

/** An archived branch is listed only while it has sales or refunds of today. */
function listBranchStates(context: RequestContext, today: IsoDate) {
  const orderBranchIds = listPermittedBranchIds(context.branches, 'orders.manage');
  return context.query<BranchState>(sql`
    SELECT b.id, b.name,
      (SELECT coalesce(sum(quantity), 0) FROM stock_lots
        WHERE business_id = b.business_id AND branch_id = b.id AND quantity > 0) AS stock_quantity,
      (SELECT count(*) FROM low_stock_alerts WHERE branch_id = b.id) AS low_stock_count,
      (SELECT count(*) FROM orders
        WHERE branch_id = b.id AND is_unread AND b.id = ANY (${orderBranchIds}::uuid[])
      ) AS unread_order_count
    FROM branches b WHERE b.id = ANY (${context.branchIds}::uuid[]) AND (NOT b.is_archived OR b.id IN (
      SELECT branch_id FROM ${selectSaleTotals(context.branchIds, { from: today, to: today })} t)) ORDER BY b.id`);
}

function listOpenRegisters(context: RequestContext) {
  const supervisedBranchIds = listPermittedBranchIds(context.branches, 'registers.approve');
  return context.query<Reply<Dashboard['openRegisters'][number]>>(sql`
    SELECT r.id, b.name AS branch_name, u.name AS user_name, r.opened_at,
      (SELECT coalesce(sum(amount), 0) FROM money_movements
        WHERE register_id = r.id AND method = 'cash') AS expected_cash
    FROM registers r JOIN users u ON u.id = r.user_id JOIN branches b ON b.id = r.branch_id
    WHERE r.status = 'open' AND r.branch_id = ANY (${context.branchIds}::uuid[])
      AND (r.branch_id = ANY (${supervisedBranchIds}::uuid[]) OR r.user_id = ${context.userId})
    ORDER BY r.opened_at`);
}

export async function getDashboard(context: RequestContext) {
  const today = getBusinessDate();
  const period = { from: shiftDate(today, -7), to: today };
  const [sales, branchStates, openRegisters, attention, pendingSteps] = await Promise.all([
    listDailySales(context, period),
    listBranchStates(context, today),
    listOpenRegisters(context),
    listAttention(context, today),
    listPendingSteps(context),
  ]);

  const branches = branchStates.map((branch) => {
    const rows = sales.filter((row) => row.branchId === branch.id && row.date === today);
    const showsProfit = isPermitted(context, 'reports.view', branch.id);
    const profit = showsProfit ? sumBy(rows, (row) => row.profit) : null;
    return { ...branch, ...sumFields(rows, SALES_FIELDS), profit };
  });
  const recentDays = listDates(period).map((date) => {
    const rows = sales.filter((row) => row.date === date);
    return { date, ...sumFields(rows, SALES_FIELDS) };
  });
  return { date: today, branches, recentDays, openRegisters, attention, pendingSteps };
}
