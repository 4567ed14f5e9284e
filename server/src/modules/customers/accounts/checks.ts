import { sql } from '../../../db/sql';
import type { IntegrityCheck } from '../../../serverModule';

export const ACCOUNT_CHECKS: IntegrityCheck[] = [
  {
    name: 'customer balances equal charges less payments',
    mismatches: sql`
      SELECT c.id, c.balance, e.total AS ledger_total
      FROM customers c
      LEFT JOIN (SELECT customer_id, sum(amount) AS total FROM account_entries GROUP BY 1) e
        ON e.customer_id = c.id
      WHERE c.balance <> coalesce(e.total, 0)`,
  },
  {
    name: 'running balances equal the sum of the entries up to them',
    mismatches: sql`
      SELECT * FROM (
        SELECT id, balance, sum(amount) OVER (PARTITION BY customer_id ORDER BY sequence) AS expected
        FROM account_entries
      ) entries WHERE balance <> expected`,
  },
  {
    name: 'open charges add up to what each customer owes',
    mismatches: sql`
      SELECT c.id, c.balance, o.total AS open_total
      FROM customers c
      LEFT JOIN (SELECT customer_id, sum(amount) AS total FROM open_charges GROUP BY 1) o
        ON o.customer_id = c.id
      WHERE greatest(c.balance, 0) <> coalesce(o.total, 0)`,
  },
];
