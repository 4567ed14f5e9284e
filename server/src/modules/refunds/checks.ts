import { sql } from '../../db/sql';
import type { IntegrityCheck } from '../../serverModule';
import { buildDrawerCheck } from '../registers';

export const REFUND_CHECKS: IntegrityCheck[] = [
  {
    name: 'refund totals equal their lines and their payments',
    mismatches: sql`
      SELECT r.id, r.total, l.total AS line_total, p.total AS payment_total
      FROM refunds r,
      LATERAL (SELECT sum(total) AS total FROM refund_lines WHERE refund_id = r.id) l,
      LATERAL (
        SELECT coalesce(sum(amount), 0) AS total FROM jsonb_to_recordset(r.payments) AS (amount bigint)
      ) p
      WHERE r.total IS DISTINCT FROM l.total OR r.total <> p.total + r.exchange_credit`,
  },
  {
    name: 'refunds of a line stay within it, and equal it once it is returned in full',
    mismatches: sql`
      SELECT l.id, l.quantity, l.total, r.quantity AS refunded_quantity, r.total AS refunded_total
      FROM (
        SELECT sale_line_id, sum(quantity) AS quantity, sum(total) AS total, sum(net) AS net,
          sum(cost) AS cost, sum(commission) AS commission
        FROM refund_lines GROUP BY sale_line_id
      ) r JOIN sale_lines l ON l.id = r.sale_line_id
      WHERE r.quantity > l.quantity OR r.total > l.total OR (r.quantity = l.quantity
        AND (r.total, r.net, r.cost, r.commission) IS DISTINCT FROM (l.total, l.net, l.cost, l.commission))`,
  },
  {
    name: 'cancelled sales are refunded in full',
    mismatches: sql`
      SELECT s.id, s.total, sum(r.total) AS refunded_total
      FROM sales s LEFT JOIN refunds r ON r.sale_id = s.id
      WHERE s.status = 'cancelled' GROUP BY s.id HAVING s.total IS DISTINCT FROM sum(r.total)`,
  },
  {
    name: 'exchange credits of sales equal those of their refunds',
    mismatches: sql`
      SELECT s.id, s.exchange_credit, r.exchange_credit AS refund_credit
      FROM sales s LEFT JOIN refunds r ON r.exchange_sale_id = s.id
      WHERE s.exchange_credit <> coalesce(r.exchange_credit, 0)`,
  },
  {
    name: 'exchange credits equal the payments behind them',
    mismatches: sql`
      SELECT r.id, r.exchange_credit, p.total AS payment_total
      FROM refunds r, LATERAL (
        SELECT coalesce(sum(amount), 0) AS total
        FROM jsonb_to_recordset(r.credit_payments) AS (amount bigint)
      ) p
      WHERE r.exchange_credit <> p.total`,
  },
  {
    name: 'swaps have the total of their new sales',
    mismatches: sql`
      SELECT r.id, r.total, s.total AS sale_total
      FROM refunds r LEFT JOIN sales s ON s.id = r.exchange_sale_id
      WHERE r.kind = 'swap' AND r.total IS DISTINCT FROM s.total`,
  },
  {
    name: 'refunds name the origin of their sales',
    mismatches: sql`SELECT id FROM refunds WHERE origin_sale_id <> get_origin_sale_id(sale_id)`,
  },
  buildDrawerCheck('refunds'),
];
