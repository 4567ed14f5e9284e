import type { OutputOf } from '@persiana/contracts/core/endpoint';
import type { SaleFilters, salesApi } from '@persiana/contracts/sales';
import { listPermittedBranchIds } from '@persiana/domain/access/permissions';
import { sql } from '../../db/sql';
import type { RequestContext } from '../../http/context';
import { buildSaleFilters } from './buildSaleFilters';

type SalesTotals = OutputOf<typeof salesApi.getSalesTotals>;

const NO_SALES: SalesTotals = { count: 0, total: 0, refundedTotal: 0 };

/** As in the reports, a swap is neither a sale nor a refund, and a refund counts under its origin. */
export async function getSalesTotals(context: RequestContext, filters: SaleFilters) {
  const branchIds = filters.branchId ? [filters.branchId] : context.branchIds;
  const reportBranchIds = listPermittedBranchIds(context.branches, 'reports.view');
  const isCounted = sql`
    s.branch_id = ANY (${branchIds}::uuid[])
    AND (s.branch_id = ANY (${reportBranchIds}::uuid[]) OR s.user_id = ${context.userId})
    ${await buildSaleFilters(context, filters)}`;
  const [totals = NO_SALES] = await context.query<SalesTotals>(sql`
    WITH swaps AS (
      SELECT count(*), coalesce(sum(s.total), 0) AS total
      FROM refunds r JOIN sales s ON s.id = r.exchange_sale_id
      WHERE r.business_id = ${context.businessId} AND r.kind = 'swap' AND ${isCounted})
    SELECT count(*) - (SELECT count FROM swaps) AS count,
      sum(s.total) - (SELECT total FROM swaps) AS total,
      (SELECT coalesce(sum(r.total), 0) FROM refunds r JOIN sales s ON s.id = r.origin_sale_id
        WHERE r.business_id = ${context.businessId} AND r.kind <> 'swap' AND ${isCounted}
      ) + (SELECT coalesce(sum(p.amount), 0) FROM exchange_payouts p JOIN sales s ON s.id = p.sale_id
        WHERE p.branch_id = ANY (${branchIds}::uuid[]) AND ${isCounted}
      ) AS refunded_total
    FROM sales s WHERE ${isCounted} HAVING count(*) > 0`);
  return totals;
}
