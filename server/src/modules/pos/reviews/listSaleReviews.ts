import type { ParsedInputOf } from '@persiana/contracts/core/endpoint';
import type { offlineSalesApi, SaleReview } from '@persiana/contracts/offlineSales';
import { buildPage, buildPageClause } from '../../../db/paging';
import { sql } from '../../../db/sql';
import type { RequestContext } from '../../../http/context';
import type { Reply } from '../../../http/route';

export async function listSaleReviews(
  context: RequestContext,
  { isResolved, cursor }: ParsedInputOf<typeof offlineSalesApi.listSaleReviews>,
) {
  const pageClause = buildPageClause(cursor, {
    columns: [sql`s.sold_at`, sql`r.id`],
    type: 'timestamptz',
    direction: 'DESC',
  });
  const rows = await context.query<Reply<SaleReview>>(sql`
    SELECT r.id, r.status, r.findings, s.sold_at, s.total, b.name AS branch_name,
      cashier.name AS cashier_name, resolver.name AS resolver_name
    FROM sale_reviews r
    JOIN sales s ON s.id = r.id
    JOIN branches b ON b.id = r.branch_id
    JOIN users cashier ON cashier.id = s.user_id
    LEFT JOIN users resolver ON resolver.id = r.resolved_by
    WHERE r.business_id = ${context.businessId} AND r.branch_id = ANY (${context.branchIds}::uuid[])
      AND (r.resolved_at IS NOT NULL) = ${isResolved} ${pageClause}`);
  return buildPage(rows, (row) => row.soldAt);
}
