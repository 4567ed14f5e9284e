import { sql } from '../../db/sql';
import type { IntegrityCheck } from '../../serverModule';

export const ORDER_CHECKS: IntegrityCheck[] = [
  {
    name: 'accepted and prepared orders reserve their lines, and no other order reserves anything',
    mismatches: sql`
      SELECT o.id, o.status, ordered.quantity, held.quantity AS reserved
      FROM orders o, LATERAL (
        SELECT coalesce(sum(quantity), 0) AS quantity
        FROM jsonb_to_recordset(o.lines) AS (quantity bigint, "isDropship" boolean)
        WHERE NOT "isDropship" AND o.status IN ('accepted', 'prepared')
      ) ordered, LATERAL (
        SELECT coalesce(sum(reserved), 0) AS quantity FROM stock_movements
        WHERE reference_id = o.id AND reserved <> 0
      ) held
      WHERE ordered.quantity <> held.quantity`,
  },
  {
    name: 'order payments equal their money movements',
    mismatches: sql`
      SELECT p.order_id, p.amount, sum(m.amount) AS ledger_amount
      FROM (
        SELECT order_id, sum(amount - CASE status WHEN 'refunded' THEN refund_amount ELSE 0 END) AS amount
        FROM order_payments WHERE method <> 'account' GROUP BY order_id
      ) p
      LEFT JOIN money_movements m ON m.reference_id = p.order_id
      GROUP BY p.order_id, p.amount HAVING p.amount <> coalesce(sum(m.amount), 0)`,
  },
  {
    name: 'shipped and delivered orders have a sale of the same total',
    mismatches: sql`
      SELECT o.id, o.total, s.total AS sale_total FROM orders o LEFT JOIN sales s ON s.id = o.sale_id
      WHERE o.status IN ('shipped', 'delivered') AND o.total IS DISTINCT FROM s.total`,
  },
];
