import { raw, sql } from '../../db/sql';
import type { IntegrityCheck } from '../../serverModule';

/** Compares, per register and method, the payments stored in `table` with the money ledger. */
export function buildDrawerCheck(table: 'sales' | 'refunds'): IntegrityCheck {
  const kind = table === 'sales' ? 'sale' : 'refund';
  return {
    name: `payments of ${table} equal the money movements of their registers`,
    mismatches: sql`
      SELECT id, register_id, method, sum(amount) AS difference FROM (
        SELECT t.id, t.register_id, p.method, p.amount
        FROM ${raw(table)} t, jsonb_to_recordset(t.payments) AS p (method text, amount bigint)
        WHERE t.register_id IS NOT NULL AND p.method <> 'account'
        UNION ALL
        SELECT t.id, m.register_id, m.method, CASE m.kind WHEN 'sale' THEN -m.amount ELSE m.amount END
        FROM ${raw(table)} t JOIN money_movements m ON m.reference_id = t.id AND m.kind = ${kind}
        WHERE t.register_id IS NOT NULL
      ) amounts
      GROUP BY id, register_id, method HAVING sum(amount) <> 0`,
  };
}
