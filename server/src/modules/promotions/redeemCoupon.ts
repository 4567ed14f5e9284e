import { describeExhaustion, isExhausted } from '@persiana/domain/promotions/coupons';
import { RuleViolation } from '@persiana/domain/RuleViolation';
import { generateId, lockOwnedRow } from '../../db/model';
import type { TransactionScope } from '../../db/scope';
import { sql } from '../../db/sql';
import { PromotionRow } from './models';

interface Redemption {
  couponId: string;
  /** The sale or order that uses the coupon. */
  referenceId: string;
  /** Counts the use even past the limit, for a sale that was already handed over. */
  allowsOveruse?: boolean;
}

/** Counts one use. The row lock makes concurrent sales take turns, so the limit holds. */
export async function redeemCoupon(
  scope: TransactionScope,
  { couponId, referenceId, allowsOveruse = false }: Redemption,
) {
  const coupon = await lockOwnedRow(scope, PromotionRow, couponId);
  if (isExhausted(coupon) && !allowsOveruse) {
    throw new RuleViolation(
      'coupon_refused',
      describeExhaustion(coupon.code ?? coupon.name),
      'couponCode',
    );
  }
  await Promise.all([
    scope.insert('coupon_redemptions', [{ id: generateId(), promotionId: couponId, referenceId }]),
    scope.execute(sql`UPDATE promotions SET use_count = use_count + 1 WHERE id = ${couponId}`),
  ]);
}

/** Gives back the use of a cancelled sale or order. Does nothing if it used no coupon. */
export async function releaseCoupon(scope: TransactionScope, referenceId: string): Promise<void> {
  await scope.query(sql`
    WITH released AS (
      DELETE FROM coupon_redemptions
      WHERE business_id = ${scope.businessId} AND reference_id = ${referenceId}
      RETURNING promotion_id
    )
    UPDATE promotions SET use_count = use_count - 1 WHERE id = (SELECT promotion_id FROM released)`);
}
