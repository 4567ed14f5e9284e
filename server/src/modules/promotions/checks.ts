import { sql } from '../../db/sql';
import type { IntegrityCheck } from '../../serverModule';

export const PROMOTION_CHECKS: IntegrityCheck[] = [
  {
    name: 'coupon use counts equal their redemptions',
    mismatches: sql`
      SELECT p.id, p.use_count, count(r.id) AS redemption_count
      FROM promotions p LEFT JOIN coupon_redemptions r ON r.promotion_id = p.id
      GROUP BY p.id HAVING p.use_count <> count(r.id)`,
  },
];
