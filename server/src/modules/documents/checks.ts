import { sql } from '../../db/sql';
import type { IntegrityCheck } from '../../serverModule';
import { selectUnpostedAmounts } from './notes/noteEntries';

export const DOCUMENT_CHECKS: IntegrityCheck[] = [
  {
    // A series belongs to a CUIT, and may have begun before the business came to this system.
    name: 'fiscal series have no gap and no duplicate',
    mismatches: sql`
      SELECT seller ->> 'cuit' AS cuit, pos_number, kind, letter,
        min(number) AS first_number, max(number) AS last_number, count(*) AS document_count
      FROM documents WHERE status = 'authorized' GROUP BY 1, 2, 3, 4
      HAVING count(*) <> max(number) - min(number) + 1 OR count(*) <> count(DISTINCT number)`,
  },
  {
    name: 'quotes and delivery notes are numbered up to their counters',
    mismatches: sql`
      SELECT * FROM document_counters FULL JOIN (
        SELECT business_id, pos_number, kind, count(*) AS document_count, max(number) AS highest_number
        FROM documents WHERE status = 'na' GROUP BY 1, 2, 3
      ) issued USING (business_id, pos_number, kind)
      WHERE last_number IS DISTINCT FROM document_count OR last_number <> highest_number`,
  },
  {
    name: 'document totals equal their lines and their authorized amounts',
    mismatches: sql`
      SELECT id, total FROM documents d
      WHERE total <> (SELECT sum(l.total) FROM jsonb_to_recordset(d.lines) AS l (total bigint))
        OR total <> (amounts -> 'net')::bigint + (amounts -> 'vat')::bigint + (amounts -> 'exempt')::bigint
        OR (related_id IS NOT NULL
          AND total - (amounts -> 'vat')::bigint <> compute_document_net(letter, lines))`,
  },
  {
    name: 'credit notes do not exceed their invoice',
    mismatches: sql`
      SELECT i.id, i.total, sum(n.total) AS credited_amount
      FROM documents n JOIN documents i ON i.id = n.related_id
      WHERE n.kind = 'creditNote' AND n.status <> 'voided'
      GROUP BY i.id HAVING sum(n.total) > i.total OR i.status = 'voided'`,
  },
  {
    name: 'note entries equal what manual notes add to their sales',
    mismatches: sql`
      SELECT noted.sale_id, unposted.* FROM (
        SELECT sale_id FROM documents WHERE related_id IS NOT NULL
        UNION SELECT exchange_sale_id FROM refunds WHERE kind = 'swap'
        UNION SELECT sale_id FROM note_entries
      ) noted, LATERAL ${selectUnpostedAmounts(sql`noted.sale_id`)} unposted`,
  },
];
