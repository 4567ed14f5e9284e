import { sql } from '../../db/sql';
import type { IntegrityCheck } from '../../serverModule';
import { LEDGER_AMOUNTS } from './expectedAmounts';

export const REGISTER_CHECKS: IntegrityCheck[] = [
  {
    name: 'expected amounts of closed registers equal their money movements',
    mismatches: sql`
      SELECT * FROM (
        SELECT r.id, r.expected, ${LEDGER_AMOUNTS} AS ledger FROM registers r
        WHERE r.expected IS NOT NULL
      ) closed WHERE expected <> ledger`,
  },
  {
    name: 'opening floats equal their money movements',
    mismatches: sql`
      SELECT r.id, r.opening_float, sum(m.amount) AS ledger
      FROM registers r LEFT JOIN money_movements m ON m.register_id = r.id AND m.kind = 'float'
      GROUP BY r.id HAVING r.opening_float <> coalesce(sum(m.amount), 0)`,
  },
];
