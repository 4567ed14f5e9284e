import { sql } from '../../db/sql';
import type { IntegrityCheck } from '../../serverModule';

export const STOCK_CHECKS: IntegrityCheck[] = [
  {
    name: 'lot quantities equal their movements',
    mismatches: sql`
      SELECT l.id, l.quantity, m.quantity AS ledger_quantity, l.reserved, m.reserved AS ledger_reserved
      FROM stock_lots l
      LEFT JOIN (
        SELECT lot_id, sum(quantity) AS quantity, sum(reserved) AS reserved
        FROM stock_movements GROUP BY lot_id
      ) m ON m.lot_id = l.id
      WHERE l.quantity <> coalesce(m.quantity, 0) OR l.reserved <> coalesce(m.reserved, 0)
        OR l.reserved < 0`,
  },
];
