import type { Promotion } from '@persiana/domain/pricing/promotions';
import type { Coupon } from '@persiana/domain/promotions/coupons';
import { generateId } from '../../db/model';
import { markPrepared } from '../../db/preparedStatements';
import type { Scope, TransactionScope } from '../../db/scope';
import { sql, type Sql } from '../../db/sql';
import { toPromotion, type PromotionRow } from './models';

/** Closes the promotion's current revision, and opens another if the promotion is active. */
export async function publishRevision(scope: TransactionScope, row: PromotionRow): Promise<void> {
  const publishedAt = new Date();
  await scope.execute(sql`
    UPDATE promotion_revisions SET replaced_at = ${publishedAt}
    WHERE promotion_id = ${row.id} AND replaced_at = 'infinity'`);
  if (row.isActive) {
    await scope.insert('promotion_revisions', [
      {
        id: generateId(),
        promotionId: row.id,
        code: row.code,
        definition: toPromotion(row),
        publishedAt,
      },
    ]);
  }
  scope.publish('promotions');
}

/** Keeps a promotion for a day after it ends, for a till whose clock is behind the server's. */
function buildRevisionFilter({ businessId }: Scope, at: Date): Sql {
  return sql`
    r.business_id = ${businessId} AND r.published_at <= ${at} AND r.replaced_at > ${at}
    AND coalesce((r.definition ->> 'endsAt')::timestamptz + interval '1 day' > ${at}, true)`;
}

/** The automatic promotions as they were defined at `at`. `priceCart` checks their dates. */
export async function listActivePromotions(scope: Scope, at = new Date()): Promise<Promotion[]> {
  const rows = await scope.queryInBatch<{ definition: Promotion }>(
    markPrepared(sql`
    SELECT definition FROM promotion_revisions r
    WHERE ${buildRevisionFilter(scope, at)} AND code IS NULL ORDER BY promotion_id`),
  );
  return rows.map((row) => row.definition);
}

/** The coupons as they were defined at `at`. `condition` is on revision `r` and promotion `p`. */
export async function listActiveCoupons(scope: Scope, at: Date, condition: Sql): Promise<Coupon[]> {
  const rows = await scope.query<
    { definition: Promotion } & Pick<Coupon, 'code' | 'maxUses' | 'useCount'>
  >(sql`
    SELECT r.definition, r.code, p.max_uses, p.use_count
    FROM promotion_revisions r JOIN promotions p ON p.id = r.promotion_id
    WHERE ${buildRevisionFilter(scope, at)} AND r.code IS NOT NULL AND ${condition}`);
  return rows.map(({ definition, ...usage }) => ({ ...definition, ...usage, isActive: true }));
}
