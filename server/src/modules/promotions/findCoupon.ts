import {
  assertCouponIsUsable,
  normalizeCouponCode,
  type Coupon,
} from '@persiana/domain/promotions/coupons';
import type { Scope } from '../../db/scope';
import { sql } from '../../db/sql';
import { PromotionRow, toPromotion } from './models';
import { listActiveCoupons } from './revisions';

/** The coupon with this code, usable or not. With `at`, the definition active then comes first. */
export async function findCoupon(
  scope: Scope,
  typedCode: string,
  at?: Date,
): Promise<Coupon | null> {
  const { businessId, transaction } = scope;
  const code = normalizeCouponCode(typedCode);
  const [formerCoupon] = at ? await listActiveCoupons(scope, at, sql`r.code = ${code}`) : [];
  if (formerCoupon) return formerCoupon;

  const row = await PromotionRow.findOne({
    where: { businessId, code, isArchived: false },
    transaction,
  });
  if (!row) return null;
  const { isActive, maxUses, useCount } = row;
  return { ...toPromotion(row), code, isActive, maxUses, useCount };
}

export async function checkCoupon(
  scope: Scope,
  { couponCode }: { couponCode: string },
): Promise<Coupon> {
  const coupon = await findCoupon(scope, couponCode);
  assertCouponIsUsable(coupon, { soldAt: new Date() });
  return coupon;
}
