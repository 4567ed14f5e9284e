import type { ParsedInputOf } from '@persiana/contracts/core/endpoint';
import type { documentNotesApi } from '@persiana/contracts/documentNotes';
import type { Centavos } from '@persiana/domain/numbers/money';
import { getDateInterval } from '@persiana/domain/time';
import { sql } from '../../../db/sql';
import type { RequestContext } from '../../../http/context';

/** An adjustment that refers to a note is its reversal, and counts on its own date. */
export async function getAccountNoteTotals(
  context: RequestContext,
  { from, to, branchId }: ParsedInputOf<typeof documentNotesApi.getAccountNoteTotals>,
) {
  const { start, end } = getDateInterval(from, to);
  const [totals] = await context.query<{ credited: Centavos; debited: Centavos }>(sql`
    SELECT sum(CASE d.kind WHEN 'creditNote' THEN -e.amount ELSE 0 END) AS credited,
      sum(CASE d.kind WHEN 'debitNote' THEN e.amount ELSE 0 END) AS debited
    FROM account_entries e JOIN documents d ON d.id = e.reference_id
    WHERE e.business_id = ${context.businessId}
      AND e.reason IN ('creditNote', 'debitNote', 'adjustment')
      AND e.branch_id = ANY (${branchId ? [branchId] : context.branchIds}::uuid[])
      AND e.occurred_at >= ${start} AND e.occurred_at < ${end}
    GROUP BY e.business_id`);
  return totals ?? { credited: 0, debited: 0 };
}
