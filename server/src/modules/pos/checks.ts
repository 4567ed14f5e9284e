import { sql } from '../../db/sql';
import type { IntegrityCheck } from '../../serverModule';

export const POS_CHECKS: IntegrityCheck[] = [
  {
    name: 'a terminal charge has a sale exactly when it is completed',
    mismatches: sql`
      SELECT c.id, c.status FROM terminal_charges c LEFT JOIN sales s ON s.id = c.id
      WHERE c.draft IS NOT NULL AND (c.status = 'completed') <> (s.id IS NOT NULL)`,
  },
  {
    name: 'payouts of refused exchanges equal their money movements',
    mismatches: sql`
      SELECT sale_id, method, sum(amount) AS difference FROM (
        SELECT sale_id, method, amount FROM exchange_payouts
        UNION ALL
        SELECT s.id, m.method, m.amount
        FROM money_movements m JOIN sales s ON s.id = m.reference_id WHERE m.kind = 'refund'
      ) amounts
      GROUP BY sale_id, method HAVING sum(amount) <> 0`,
  },
];
