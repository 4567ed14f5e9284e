/** How each table of totals is derived. Reads, the folding job and the checks all use these. */
import { SPAN_DAY_COUNTS, SPAN_ORIGIN } from '@persiana/domain/reports/dateSpans';
import { BUSINESS_TIME_ZONE } from '@persiana/domain/time';
import { sql, type Sql } from '../../../db/sql';

export interface TotalsTable {
  name: string;
  keyColumns: string[];
  sumColumns: string[];
  /** What the sales and refunds of `source`, a relation of `(id, sale_id)`, add to the table. */
  selectRows(source: Sql): Sql;
}

/** `r` is null for a sale. A refund has its own date, and all else from its sale `s`. */
function joinEvents(source: Sql): Sql {
  return sql`${source} e JOIN sales s ON s.id = e.sale_id LEFT JOIN refunds r ON r.id = e.id`;
}

const EVENT_DATE = sql`(coalesce(r.refunded_at, s.sold_at) AT TIME ZONE ${BUSINESS_TIME_ZONE})::date`;
const SALE_TIME = sql`(s.sold_at AT TIME ZONE ${BUSINESS_TIME_ZONE})`;

/** A sale that is cancelled on its own day is not counted. */
const SALE_COUNT = sql`CASE
  WHEN r.id IS NULL THEN 1
  WHEN r.kind = 'cancellation' AND ${EVENT_DATE} = ${SALE_TIME}::date THEN -1
  ELSE 0 END`;

const LINE_SUMS = sql`sum(net) AS net, sum(net - cost) AS profit, sum(commission) AS commission`;

export const SALE_TOTALS: TotalsTable = {
  name: 'sale_totals',
  keyColumns: ['branch_id', 'date', 'hour', 'channel', 'seller_id', 'user_id'],
  sumColumns: [
    'sale_count',
    'sold',
    'refunded',
    'net',
    'profit',
    'earned_commission',
    'refunded_commission',
  ],
  selectRows: (source) => sql`
    SELECT s.branch_id, ${EVENT_DATE} AS date, extract(hour FROM ${SALE_TIME})::integer AS hour,
      s.channel, s.seller_id, s.user_id, ${SALE_COUNT} AS sale_count,
      CASE WHEN r.id IS NULL THEN s.total ELSE 0 END AS sold, coalesce(r.total, 0) AS refunded,
      coalesce(sold_lines.net, -refunded_lines.net)::bigint AS net,
      coalesce(sold_lines.profit, -refunded_lines.profit, 0)::bigint AS profit,
      coalesce(sold_lines.commission, 0)::bigint AS earned_commission,
      coalesce(refunded_lines.commission, 0)::bigint AS refunded_commission
    FROM ${joinEvents(source)},
    LATERAL (SELECT ${LINE_SUMS} FROM sale_lines WHERE sale_id = e.id) sold_lines,
    LATERAL (SELECT ${LINE_SUMS} FROM refund_lines WHERE refund_id = r.id) refunded_lines`,
};

export const PAYMENT_TOTALS: TotalsTable = {
  name: 'payment_totals',
  keyColumns: ['branch_id', 'date', 'method'],
  sumColumns: ['sold', 'refunded'],
  selectRows: (source) => sql`
    SELECT s.branch_id, ${EVENT_DATE} AS date, p.method,
      CASE WHEN r.id IS NULL THEN p.amount ELSE 0 END AS sold,
      CASE WHEN r.id IS NULL THEN 0 ELSE p.amount END AS refunded
    FROM ${joinEvents(source)},
    LATERAL (
      SELECT * FROM jsonb_to_recordset(coalesce(r.payments, s.payments)) AS (method text, amount bigint)
      UNION ALL SELECT 'exchange', coalesce(r.exchange_credit, s.exchange_credit)
    ) p
    WHERE p.amount <> 0`,
};

export const PRODUCT_TOTALS: TotalsTable = {
  name: 'product_totals',
  keyColumns: ['branch_id', 'day_count', 'first_date', 'product_id'],
  sumColumns: ['quantity', 'sold', 'refunded', 'net', 'uncosted_net', 'cost'],
  selectRows: (source) => sql`
    SELECT s.branch_id, day_count,
      ${EVENT_DATE} - (${EVENT_DATE} - ${SPAN_ORIGIN}::date) % day_count AS first_date, v.product_id,
      coalesce(-rl.quantity, l.quantity) AS quantity,
      CASE WHEN r.id IS NULL THEN l.total ELSE 0 END AS sold, coalesce(rl.total, 0) AS refunded,
      coalesce(-rl.net, l.net) AS net,
      CASE WHEN l.cost IS NULL THEN coalesce(-rl.net, l.net) ELSE 0 END AS uncosted_net,
      coalesce(-rl.cost, l.cost, 0) AS cost
    FROM ${joinEvents(source)}
    JOIN sale_lines l ON l.sale_id = s.id
    LEFT JOIN refund_lines rl ON rl.refund_id = r.id AND rl.sale_line_id = l.id
    LEFT JOIN variants v ON v.id = l.variant_id
    CROSS JOIN unnest(${SPAN_DAY_COUNTS}::integer[]) day_count
    WHERE r.id IS NULL OR rl.id IS NOT NULL`,
};

export const TOTALS_TABLES = [SALE_TOTALS, PAYMENT_TOTALS, PRODUCT_TOTALS];
