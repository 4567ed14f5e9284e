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
  /** What the payouts of refused exchanges add, as refunds of no goods. They are few, so never stored. */
  payoutRows: Sql;
}

/**
 * `r` is null for a sale, and `swap` is null unless the event is the new sale of a swap. An event has
 * its own date and amounts. Its branch and all else come from `s`, the sale that first sold the goods.
 */
function joinEvents(source: Sql): Sql {
  return sql`${source} e LEFT JOIN refunds r ON r.id = e.id
    LEFT JOIN refunds swap ON swap.exchange_sale_id = e.id AND swap.kind = 'swap'
    JOIN sales s ON s.id = coalesce(r.origin_sale_id, swap.origin_sale_id, e.sale_id)`;
}

/** `amount` is negative for a refund. A swap lowers what was sold, and is not counted as refunded. */
function selectSold(amount: Sql): Sql {
  return sql`CASE WHEN r.kind <> 'swap' THEN 0 ELSE ${amount} END::bigint`;
}

function selectRefunded(amount: Sql): Sql {
  return sql`CASE WHEN r.kind <> 'swap' THEN -${amount} ELSE 0 END::bigint`;
}

const EVENT_DATE = sql`(coalesce(r.refunded_at, swap.refunded_at, s.sold_at) AT TIME ZONE ${BUSINESS_TIME_ZONE})::date`;
const SALE_TIME = sql`(s.sold_at AT TIME ZONE ${BUSINESS_TIME_ZONE})`;
const SALE_HOUR = sql`extract(hour FROM ${SALE_TIME})::integer`;
const PAYOUT_DATE = sql`(p.occurred_at AT TIME ZONE ${BUSINESS_TIME_ZONE})::date`;

/** Neither the new sale of a swap nor a sale that is cancelled on its own day is counted. */
const SALE_COUNT = sql`CASE
  WHEN r.id IS NULL THEN 1
  WHEN r.kind = 'swap' OR (r.kind = 'cancellation' AND ${EVENT_DATE} = ${SALE_TIME}::date) THEN -1
  ELSE 0 END`;

const LINE_SUMS = sql`
  sum(net) AS net, sum(charges_net) AS charges_net, sum(net - cost) AS profit,
  sum(commission) AS commission`;
const EVENT_TOTAL = sql`coalesce(-r.total, swap.total, s.total)`;
const EVENT_COMMISSION = sql`coalesce(sold_lines.commission, -refunded_lines.commission)`;

export const SALE_TOTALS: TotalsTable = {
  name: 'sale_totals',
  keyColumns: ['branch_id', 'date', 'hour', 'channel', 'seller_id', 'user_id'],
  sumColumns: [
    'sale_count',
    'sold',
    'refunded',
    'net',
    'charges_net',
    'profit',
    'earned_commission',
    'refunded_commission',
  ],
  selectRows: (source) => sql`
    SELECT s.branch_id, ${EVENT_DATE} AS date, ${SALE_HOUR} AS hour,
      s.channel, s.seller_id, s.user_id, ${SALE_COUNT} AS sale_count,
      ${selectSold(EVENT_TOTAL)} AS sold, ${selectRefunded(EVENT_TOTAL)} AS refunded,
      coalesce(sold_lines.net, -refunded_lines.net)::bigint AS net,
      coalesce(sold_lines.charges_net, -refunded_lines.charges_net)::bigint AS charges_net,
      coalesce(sold_lines.profit, -refunded_lines.profit, 0)::bigint AS profit,
      ${selectSold(EVENT_COMMISSION)} AS earned_commission,
      ${selectRefunded(EVENT_COMMISSION)} AS refunded_commission
    FROM ${joinEvents(source)},
      LATERAL (SELECT ${LINE_SUMS} FROM sale_lines WHERE sale_id = e.id) sold_lines,
      LATERAL (SELECT ${LINE_SUMS} FROM refund_lines WHERE refund_id = r.id) refunded_lines`,
  payoutRows: sql`
    SELECT p.branch_id, ${PAYOUT_DATE} AS date, ${SALE_HOUR} AS hour, s.channel, s.seller_id, s.user_id,
      0 AS sale_count, 0 AS sold, p.amount AS refunded, 0 AS net, 0 AS charges_net, -p.amount AS profit,
      0 AS earned_commission, 0 AS refunded_commission
    FROM exchange_payouts p JOIN sales s ON s.id = p.sale_id`,
};

/** Either half of a swap, which pays and refunds nothing. */
const IS_SWAP_EVENT = sql`(swap.id IS NOT NULL OR r.kind IS NOT DISTINCT FROM 'swap')`;
const PAYMENT_AMOUNT = sql`CASE WHEN r.id IS NULL THEN p.amount ELSE -p.amount END`;

export const PAYMENT_TOTALS: TotalsTable = {
  name: 'payment_totals',
  keyColumns: ['branch_id', 'date', 'method'],
  sumColumns: ['sold', 'refunded'],
  selectRows: (source) => sql`
    SELECT s.branch_id, ${EVENT_DATE} AS date, p.method,
      ${selectSold(PAYMENT_AMOUNT)} AS sold, ${selectRefunded(PAYMENT_AMOUNT)} AS refunded
    FROM ${joinEvents(source)}, LATERAL (
      SELECT * FROM jsonb_to_recordset(coalesce(r.payments, s.payments)) AS (method text, amount bigint)
      UNION ALL SELECT 'exchange', coalesce(r.exchange_credit, s.exchange_credit)
    ) p
    WHERE p.amount <> 0 AND NOT ${IS_SWAP_EVENT}`,
  payoutRows: sql`
    SELECT branch_id, ${PAYOUT_DATE} AS date, method, 0 AS sold, amount AS refunded FROM exchange_payouts p`,
};

const LINE_TOTAL = sql`coalesce(-rl.total, l.total)`;
const LINE_NET = sql`coalesce(-rl.net, l.net)`;
/** A line with no product is shipping in an order, and a custom line at the counter. */
const IS_SHIPPING = sql`l.variant_id IS NULL AND s.channel <> 'pos'`;
const SPANS = sql`unnest(${SPAN_DAY_COUNTS}::integer[]) day_count`;

function selectFirstDate(date: Sql): Sql {
  return sql`${date} - (${date} - ${SPAN_ORIGIN}::date) % day_count`;
}

export const PRODUCT_TOTALS: TotalsTable = {
  name: 'product_totals',
  keyColumns: ['branch_id', 'day_count', 'first_date', 'product_id', 'variant_id'],
  sumColumns: ['quantity', 'sold', 'refunded', 'net', 'uncosted_net', 'shipping_net', 'cost'],
  selectRows: (source) => sql`
    SELECT s.branch_id, day_count, ${selectFirstDate(EVENT_DATE)} AS first_date,
      v.product_id, l.variant_id, coalesce(-rl.quantity, l.quantity) AS quantity,
      ${selectSold(LINE_TOTAL)} AS sold, ${selectRefunded(LINE_TOTAL)} AS refunded,
      ${LINE_NET} AS net, CASE WHEN l.cost IS NULL THEN ${LINE_NET} ELSE 0 END AS uncosted_net,
      CASE WHEN ${IS_SHIPPING} THEN ${LINE_NET} ELSE 0 END AS shipping_net,
      coalesce(-rl.cost, l.cost, 0) AS cost
    FROM ${joinEvents(source)}
      JOIN sale_lines l ON l.sale_id = e.sale_id
      LEFT JOIN refund_lines rl ON rl.refund_id = r.id AND rl.sale_line_id = l.id
      LEFT JOIN variants v ON v.id = l.variant_id
      CROSS JOIN ${SPANS}
    WHERE r.id IS NULL OR rl.id IS NOT NULL`,
  payoutRows: sql`
    SELECT branch_id, day_count, ${selectFirstDate(PAYOUT_DATE)} AS first_date,
      NULL::uuid AS product_id, NULL::uuid AS variant_id, 0 AS quantity, 0 AS sold, amount AS refunded,
      0 AS net, 0 AS uncosted_net, 0 AS shipping_net, 0 AS cost
    FROM exchange_payouts p, ${SPANS}`,
};

export const TOTALS_TABLES = [SALE_TOTALS, PAYMENT_TOTALS, PRODUCT_TOTALS];
