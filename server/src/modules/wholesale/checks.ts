import { sql } from '../../db/sql';
import type { IntegrityCheck } from '../../serverModule';

export const WHOLESALE_CHECKS: IntegrityCheck[] = [
  {
    name: 'no supplier is still preparing part of a shipped, delivered or cancelled order',
    mismatches: sql`
      SELECT s.id, source.status, remote.status AS remote_status
      FROM supplier_orders s
      JOIN orders source ON source.id = s.source_order_id
      JOIN orders remote ON remote.id = s.remote_order_id
      WHERE source.status IN ('shipped', 'delivered', 'cancelled')
        AND remote.status IN ('new', 'accepted', 'prepared')`,
  },
  {
    name: 'supplier orders that were received are delivered',
    mismatches: sql`
      SELECT s.id, remote.status FROM supplier_orders s JOIN orders remote ON remote.id = s.remote_order_id
      WHERE s.receipt_id IS NOT NULL AND remote.status <> 'delivered'`,
  },
];
