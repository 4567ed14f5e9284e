import { sql } from '../../db/sql';
import type { IntegrityCheck } from '../../serverModule';

export const POS_CHECKS: IntegrityCheck[] = [
  {
    name: 'a terminal charge has a sale exactly when it is completed',
    mismatches: sql`
      SELECT c.id, c.status FROM terminal_charges c LEFT JOIN sales s ON s.id = c.id
      WHERE c.draft IS NOT NULL AND (c.status = 'completed') <> (s.id IS NOT NULL)`,
  },
];
