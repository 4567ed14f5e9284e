import type { Scope } from '../../db/scope';
import { sql } from '../../db/sql';
import { listActiveCoupons, listActivePromotions } from './revisions';

export async function listCounterPromotions(scope: Scope) {
  const listedAt = new Date();
  const [promotions, coupons] = await Promise.all([
    listActivePromotions(scope, listedAt),
    listActiveCoupons(scope, listedAt, sql`p.max_uses IS NULL`),
  ]);
  return { promotions, coupons, listedAt };
}
