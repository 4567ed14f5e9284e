import { omit } from 'es-toolkit';
import type { AccountEntry, accountsApi } from '@persiana/contracts/accounts';
import type { ParsedInputOf } from '@persiana/contracts/core/endpoint';
import { buildPage, buildPageClause } from '../../../db/paging';
import { sql } from '../../../db/sql';
import type { RequestContext } from '../../../http/context';
import type { Reply } from '../../../http/route';
import { getCustomer } from '../getCustomer';
import { ENTRY_DOCUMENT } from './entrySql';

/** An account spans branches, so every entry is listed; only those of the user's branches link on. */
export async function listAccountEntries(
  context: RequestContext,
  { customerId, cursor }: ParsedInputOf<typeof accountsApi.listAccountEntries>,
) {
  const customer = await getCustomer(context, customerId);
  const isOwnBranch = sql`e.branch_id = ANY (${context.branchIds})`;
  const rows = await context.query<Reply<AccountEntry> & { sequence: number }>(sql`
    SELECT e.id, e.sequence, e.reason, e.amount, e.balance, e.due_date, e.note, e.occurred_at,
      coalesce(o.amount, 0) AS unpaid_amount, ${ENTRY_DOCUMENT} AS document,
      CASE WHEN ${isOwnBranch} THEN e.reference_id END AS reference_id,
      CASE WHEN ${isOwnBranch} THEN e.sale_id END AS sale_id
    FROM account_entries e LEFT JOIN open_charges o USING (id)
    WHERE e.customer_id = ${customer.id}
      ${buildPageClause(cursor, { columns: [sql`e.sequence`, sql`e.id`], type: 'bigint', direction: 'DESC' })}`);
  const { items, nextCursor } = buildPage(rows, (row) => row.sequence);
  return { items: items.map((row) => omit(row, ['sequence'])), nextCursor };
}
