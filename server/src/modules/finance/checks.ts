import { sql } from '../../db/sql';
import type { IntegrityCheck } from '../../serverModule';

export const FINANCE_CHECKS: IntegrityCheck[] = [
  {
    name: 'income and expense entries equal their money movements',
    mismatches: sql`
      SELECT e.id, e.amount, sum(m.amount) AS ledger
      FROM finance_entries e LEFT JOIN money_movements m ON m.reference_id = e.id AND m.kind = e.kind
      GROUP BY e.id
      HAVING sum(m.amount) IS DISTINCT FROM
        CASE WHEN e.voided_at IS NOT NULL THEN 0 WHEN e.kind = 'income' THEN e.amount ELSE -e.amount END`,
  },
];
