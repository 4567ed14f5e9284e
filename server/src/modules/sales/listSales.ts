import type { ParsedInputOf } from '@persiana/contracts/core/endpoint';
import type { salesApi, SaleSummary } from '@persiana/contracts/sales';
import { buildPage, buildPageClause } from '../../db/paging';
import { sql } from '../../db/sql';
import type { RequestContext } from '../../http/context';
import type { Reply } from '../../http/route';
import { buildSaleFilters } from './buildSaleFilters';
import { SALE_HEADER_COLUMNS, SALE_METHODS } from './saleSql';

export async function listSales(
  context: RequestContext,
  { cursor, ...filters }: ParsedInputOf<typeof salesApi.listSales>,
) {
  const branchIds = filters.branchId ? [filters.branchId] : context.branchIds;
  const pageClause = buildPageClause(cursor, {
    columns: [sql`s.sold_at`, sql`s.id`],
    type: 'timestamptz',
    direction: 'DESC',
  });
  // One page per branch, read in index order, so that no long period is ever sorted whole.
  const rows = await context.query<Reply<SaleSummary>>(sql`
    SELECT ${SALE_HEADER_COLUMNS},
      (SELECT name FROM customers WHERE id = s.customer_id) AS customer_name,
      ARRAY ${SALE_METHODS} AS methods
    FROM unnest(${branchIds}::uuid[]) AS branch (id), LATERAL (
      SELECT * FROM sales s
      WHERE s.branch_id = branch.id ${await buildSaleFilters(context, filters)} ${pageClause}
    ) s
    WHERE s.business_id = ${context.businessId} ${pageClause}`);
  return buildPage(rows, (row) => row.soldAt);
}
