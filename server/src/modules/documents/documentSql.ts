/** Fragments for queries in which `d` is a row of documents. */
import { sql } from '../../db/sql';

const SOLD_PART = sql`
  CASE WHEN d.kind <> 'quote' THEN NULL
    WHEN NOT EXISTS (
      SELECT FROM quote_sales q JOIN sales s ON s.id = q.id
      WHERE q.quote_id = d.id AND s.status <> 'cancelled') THEN NULL
    WHEN EXISTS (SELECT FROM unsold_quote_lines WHERE quote_id = d.id) THEN 'some'
    ELSE 'all' END`;

/** The number of a pending attempt is in doubt, so it is never shown. */
export const SUMMARY_COLUMNS = sql`
  d.id, d.kind, d.letter, d.status, d.pos_number, d.seller, d.buyer, d.total, d.shows_prices,
  d.cae, d.cae_due_date, d.valid_until, d.sale_id, d.related_id, d.created_at, ${SOLD_PART} AS sold_part,
  CASE WHEN d.status <> 'pending' THEN d.number END AS number,
  CASE WHEN d.status <> 'pending' THEN d.issue_date END AS issue_date,
  CASE WHEN d.status <> 'pending' THEN d.status_message ELSE (
    SELECT l.delay_message FROM series_leases l
    WHERE (l.business_id, l.pos_number, l.kind, l.letter) = (d.business_id, d.pos_number, d.kind, d.letter)
  ) END AS status_message`;

/** Rejected, or pending for long enough that someone should look. */
export const NEEDS_ATTENTION = sql`(
  d.status = 'rejected' OR (d.status = 'pending' AND d.created_at < now() - interval '15 minutes'))`;

/** A note waits until its invoice is authorized. */
export const IS_READY_TO_SEND = sql`
  d.status = 'pending' AND (
    d.related_id IS NULL OR (SELECT i.status FROM documents i WHERE i.id = d.related_id) = 'authorized')`;
