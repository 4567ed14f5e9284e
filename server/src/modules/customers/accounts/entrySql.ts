import { sql } from '../../../db/sql';

/** The `DocumentIdentity` behind `account_entries e`: its note, or its sale's first invoice. */
export const ENTRY_DOCUMENT = sql`(
  SELECT jsonb_build_object('kind', d.kind, 'letter', d.letter, 'posNumber', d.pos_number, 'number', d.number)
  FROM documents d
  WHERE d.sale_id = e.sale_id AND d.status = 'authorized'
    AND (e.reason = 'sale' AND d.kind = 'invoice' OR e.reason = d.kind AND e.reference_id = d.id)
  ORDER BY d.created_at LIMIT 1)`;
