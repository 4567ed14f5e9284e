import { sql } from '../../../db/sql';

/** The `DocumentIdentity` behind `account_entries e`: its sale's first invoice, or its note. */
export const ENTRY_DOCUMENT = sql`(
  SELECT jsonb_build_object('kind', d.kind, 'letter', d.letter, 'posNumber', d.pos_number, 'number', d.number)
  FROM documents d
  WHERE d.sale_id = e.sale_id AND d.status = 'authorized'
    AND CASE e.reason
      WHEN 'sale' THEN d.kind = 'invoice'
      WHEN 'refund' THEN d.id = (SELECT credit_note_id FROM refunds WHERE id = e.reference_id)
      ELSE d.kind = e.reason AND d.id = e.reference_id END
  ORDER BY d.created_at LIMIT 1)`;
