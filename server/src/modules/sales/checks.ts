import { sql } from '../../db/sql';
import type { IntegrityCheck } from '../../serverModule';
import { buildDrawerCheck } from '../registers';

export const SALES_CHECKS: IntegrityCheck[] = [
  {
    name: 'sale totals equal their lines and their payments',
    mismatches: sql`
      SELECT s.id, s.total, l.total AS line_total, p.total AS payment_total
      FROM sales s
      LEFT JOIN (SELECT sale_id, sum(total) AS total FROM sale_lines GROUP BY sale_id) l
        ON l.sale_id = s.id,
      LATERAL (
        SELECT coalesce(sum(amount), 0) AS total FROM jsonb_to_recordset(s.payments) AS (amount bigint)
      ) p
      WHERE s.total IS DISTINCT FROM l.total OR s.total <> p.total + s.exchange_credit`,
  },
  buildDrawerCheck('sales'),
];
