import type { Dashboard } from '@persiana/contracts/dashboard';
import { listPermittedBranchIds } from '@persiana/domain/access/permissions';
import { getBusinessDate, getDateInterval, type IsoDate } from '@persiana/domain/time';
import { sql } from '../../db/sql';
import type { RequestContext } from '../../http/context';
import type { Reply } from '../../http/route';

function listBranchFigures(context: RequestContext, date: IsoDate) {
  const { start, end } = getDateInterval(date);
  const reportBranchIds = listPermittedBranchIds(context.branches, 'reports.view');
  const orderBranchIds = listPermittedBranchIds(context.branches, 'orders.manage');
  return context.query<Dashboard['branches'][number]>(sql`
    SELECT b.id, b.name, today.sales_total, today.ticket_count,
      (SELECT coalesce(sum(quantity), 0) FROM stock_lots
        WHERE business_id = b.business_id AND branch_id = b.id AND quantity > 0) AS stock_quantity,
      (SELECT count(*) FROM stock_minimums m
        WHERE m.branch_id = b.id AND m.minimum >= (
          SELECT coalesce(sum(quantity - reserved), 0) FROM stock_lots l
          WHERE l.variant_id = m.variant_id AND l.branch_id = b.id
            AND (l.expiry IS NULL OR l.expiry >= ${date}))) AS low_stock_count,
      (SELECT count(*) FROM orders
        WHERE branch_id = b.id AND is_unread AND b.id = ANY (${orderBranchIds}::uuid[])
      ) AS unread_order_count
    FROM branches b, LATERAL (
      SELECT coalesce(sum(total), 0) AS sales_total, count(*) AS ticket_count FROM sales
      WHERE branch_id = b.id AND sold_at >= ${start} AND sold_at < ${end} AND status = 'paid'
        AND (b.id = ANY (${reportBranchIds}::uuid[]) OR user_id = ${context.userId})
    ) today
    WHERE b.id = ANY (${context.branchIds}::uuid[])
    ORDER BY b.id`);
}

function listOpenRegisters(context: RequestContext) {
  const supervisedBranchIds = listPermittedBranchIds(context.branches, 'registers.approve');
  return context.query<Reply<Dashboard['openRegisters'][number]>>(sql`
    SELECT r.id, r.branch_id, u.name AS user_name, r.opened_at,
      (SELECT coalesce(sum(amount), 0) FROM money_movements
        WHERE register_id = r.id AND method = 'cash') AS expected_cash
    FROM registers r JOIN users u ON u.id = r.user_id
    WHERE r.status = 'open' AND r.branch_id = ANY (${context.branchIds}::uuid[])
      AND (r.branch_id = ANY (${supervisedBranchIds}::uuid[]) OR r.user_id = ${context.userId})
    ORDER BY r.opened_at`);
}

export async function getDashboard(context: RequestContext) {
  const date = getBusinessDate();
  const [branches, openRegisters, products] = await Promise.all([
    listBranchFigures(context, date),
    listOpenRegisters(context),
    context.query(sql`SELECT id FROM products WHERE business_id = ${context.businessId} LIMIT 1`),
  ]);
  return { date, hasProducts: products.length > 0, branches, openRegisters };
}
