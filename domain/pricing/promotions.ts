import type { PaymentMethod } from '../sales/payments';
import { getBusinessDate, getWeekday } from '../time';

export type PromotionBenefit =
  | { type: 'percent'; rate: number }
  /** Off each unit for an automatic promotion; off the cart once for a coupon. */
  | { type: 'fixed'; amount: number }
  | { type: 'nXm'; takeCount: number; payCount: number };

/** In every list of the scope, empty means "any". */
export interface Promotion {
  id: string;
  name: string;
  benefit: PromotionBenefit;
  startsAt: string | null;
  /** Exclusive. */
  endsAt: string | null;
  productIds: string[];
  categoryIds: string[];
  weekdays: number[];
  paymentMethods: PaymentMethod[];
}

export interface PromotionContext {
  soldAt: Date;
  paymentMethods: readonly PaymentMethod[];
}

export type PromotionBlocker = 'notStarted' | 'expired' | 'weekday' | 'paymentMethod';

/** The first condition of `promotion` that the sale does not meet, or null when it applies. */
export function findPromotionBlocker(
  promotion: Promotion,
  { soldAt, paymentMethods }: PromotionContext,
): PromotionBlocker | null {
  if (promotion.startsAt && soldAt < new Date(promotion.startsAt)) return 'notStarted';
  if (promotion.endsAt && soldAt >= new Date(promotion.endsAt)) return 'expired';
  if (promotion.weekdays.length > 0) {
    if (!promotion.weekdays.includes(getWeekday(getBusinessDate(soldAt)))) return 'weekday';
  }
  if (promotion.paymentMethods.length > 0) {
    const isEligible = (method: PaymentMethod) => promotion.paymentMethods.includes(method);
    if (paymentMethods.length === 0 || !paymentMethods.every(isEligible)) return 'paymentMethod';
  }
  return null;
}

export function coversProduct(
  { productIds, categoryIds }: Promotion,
  line: { productId: string; categoryId: string | null },
): boolean {
  if (productIds.length === 0 && categoryIds.length === 0) return true;
  return (
    productIds.includes(line.productId) ||
    (line.categoryId !== null && categoryIds.includes(line.categoryId))
  );
}
