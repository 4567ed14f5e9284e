import { sql } from '../../db/sql';
import type { IntegrityCheck } from '../../serverModule';

export const MERGE_CHECKS: IntegrityCheck[] = [
  {
    name: 'no sale or order belongs to a merged customer',
    mismatches: sql`
      SELECT c.id FROM customers c
      WHERE c.merged_into_id IS NOT NULL AND (
        EXISTS (SELECT FROM sales WHERE customer_id = c.id)
        OR EXISTS (SELECT FROM orders WHERE customer_id = c.id))`,
  },
  {
    name: 'merges neither create nor cancel debt',
    mismatches: sql`
      SELECT business_id, sum(amount) AS total FROM account_entries WHERE reason = 'merge'
      GROUP BY business_id HAVING sum(amount) <> 0`,
  },
];
