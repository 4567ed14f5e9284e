import { findPromotionBlocker } from '../pricing/promotions';
import { isExhausted, type Coupon } from './coupons';

export type PromotionStatus = 'current' | 'scheduled' | 'expired' | 'exhausted' | 'paused';

export function getPromotionStatus(
  promotion: Omit<Coupon, 'code'>,
  now = new Date(),
): PromotionStatus {
  const blocker = findPromotionBlocker(promotion, { soldAt: now, paymentMethods: [] });
  if (blocker === 'expired') return 'expired';
  if (isExhausted(promotion)) return 'exhausted';
  if (!promotion.isActive) return 'paused';
  return blocker === 'notStarted' ? 'scheduled' : 'current';
}
