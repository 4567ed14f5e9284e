import { promotionsApi } from '@persiana/contracts/promotions';
import { canAnnounceCoupon, describeCouponOffer } from '@persiana/domain/campaigns/campaignMail';
import { usePagedQuery } from '../useApiQuery';

/** The coupons that a campaign can carry, each with the text that the email gives it. */
export function useCouponOffers() {
  const { data: coupons = [] } = usePagedQuery(promotionsApi.listPromotions, { kind: 'coupon' });
  return coupons.flatMap((coupon) =>
    coupon.code && canAnnounceCoupon(coupon)
      ? { code: coupon.code, description: describeCouponOffer(coupon) }
      : [],
  );
}
