import { canAnnounceCoupon, describeCouponOffer } from '@persiana/domain/campaigns/campaignMail';
import { RuleViolation } from '@persiana/domain/RuleViolation';
import type { Scope } from '../../db/scope';
import { findCoupon } from '../promotions';

/** The coupon as the email shows it. `advice` ends the refusal of one that is no longer valid. */
export async function resolveCouponOffer(
  scope: Scope,
  couponCode: string | null,
  advice = 'Elegí otro.',
) {
  if (couponCode === null) return { couponCode, couponDescription: null };
  const coupon = await findCoupon(scope, couponCode);
  if (!coupon || !canAnnounceCoupon(coupon)) {
    throw new RuleViolation(
      'coupon_refused',
      `El cupón ${couponCode} ya no está vigente. ${advice}`,
      'couponCode',
    );
  }
  return { couponCode: coupon.code, couponDescription: describeCouponOffer(coupon) };
}
