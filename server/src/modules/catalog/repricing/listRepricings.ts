import type { Repricing } from '@persiana/contracts/repricings';
import { buildPage, buildPageClause } from '../../../db/paging';
import type { Scope } from '../../../db/scope';
import { sql } from '../../../db/sql';
import type { Reply } from '../../../http/route';

export async function listRepricings(scope: Scope, { cursor }: { cursor?: string }) {
  const rows = await scope.query<Reply<Repricing>>(sql`
    SELECT r.id, r.rule, r.group_names, r.change_count, r.applied_at, r.undone_at,
      l.name AS price_list_name, u.name AS user_name
    FROM repricings r JOIN price_lists l ON l.id = r.price_list_id JOIN users u ON u.id = r.user_id
    WHERE r.business_id = ${scope.businessId}
      ${buildPageClause(cursor, { columns: [sql`r.applied_at`, sql`r.id`], type: 'timestamptz', direction: 'DESC' })}`);
  return buildPage(rows, (row) => row.appliedAt);
}
