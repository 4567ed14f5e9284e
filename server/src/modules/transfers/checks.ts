import { sql } from '../../db/sql';
import type { IntegrityCheck } from '../../serverModule';

export const TRANSFER_CHECKS: IntegrityCheck[] = [
  {
    name: 'every transferred unit is at a branch, in transit or declared lost',
    mismatches: sql`
      SELECT transfer_id, sum(quantity) AS unaccounted
      FROM (
        SELECT reference_id AS transfer_id, quantity FROM stock_movements
        WHERE reason IN ('transferOut', 'transferIn')
        UNION ALL SELECT transfer_id, quantity FROM stock_in_transit
        UNION ALL SELECT transfer_id, quantity FROM transfer_events WHERE kind = 'lost'
      ) parts
      GROUP BY transfer_id HAVING sum(quantity) <> 0`,
  },
  {
    name: 'resolved quantities equal their resolutions',
    mismatches: sql`
      SELECT l.id, l.resolved FROM transfer_lines l
      WHERE l.resolved <> (SELECT coalesce(sum(quantity), 0) FROM transfer_events WHERE line_id = l.id)`,
  },
];
