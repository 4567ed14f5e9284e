import {
  coversProduct,
  findPromotionBlocker,
  type Promotion,
  type PromotionBlocker,
} from '../pricing/promotions';
import { RuleViolation } from '../RuleViolation';
import type { PaymentMethod } from '../sales/payments';
import { normalizeText } from '../text/search';
import { describePaymentMethods, describeWeekdays, getValidityDates } from './describePromotion';
import { formatDate } from '../time';

export interface Coupon extends Promotion {
  code: string;
  isActive: boolean;
  maxUses: number | null;
  useCount: number;
}

/** `paymentMethods` and `lines` are checked only when given, so a cart can ask before it has them. */
interface CouponContext {
  soldAt: Date;
  paymentMethods?: readonly PaymentMethod[];
  lines?: readonly { productId: string; categoryId: string | null }[];
}

/** Codes are stored and compared in this form. */
export function normalizeCouponCode(text: string): string {
  return normalizeText(text).replaceAll(' ', '').toUpperCase();
}

export function isExhausted({ maxUses, useCount }: Pick<Coupon, 'maxUses' | 'useCount'>): boolean {
  return maxUses !== null && useCount >= maxUses;
}

export function describeExhaustion(code: string): string {
  return `El cupón ${code} ya alcanzó su límite de usos.`;
}

function describeBlocker(coupon: Coupon, blocker: PromotionBlocker): string {
  const { firstDate, lastDate } = getValidityDates(coupon);
  switch (blocker) {
    case 'notStarted':
      return `vale recién desde el ${formatDate(firstDate ?? '')}`;
    case 'expired':
      return `venció el ${formatDate(lastDate ?? '')}`;
    case 'weekday':
      return `vale solo los ${describeWeekdays(coupon.weekdays)}`;
    case 'paymentMethod':
      return `vale solo pagando con ${describePaymentMethods(coupon.paymentMethods)}`;
  }
}

/** Why the coupon cannot be used, in the user's words, or null when it can. */
export function findCouponRefusal(
  coupon: Coupon,
  { soldAt, paymentMethods = coupon.paymentMethods, lines }: CouponContext,
): string | null {
  if (!coupon.isActive) return `El cupón ${coupon.code} no está activo.`;
  if (isExhausted(coupon)) return describeExhaustion(coupon.code);
  const blocker = findPromotionBlocker(coupon, { soldAt, paymentMethods });
  if (blocker) return `El cupón ${coupon.code} ${describeBlocker(coupon, blocker)}.`;
  if (lines && !lines.some((line) => coversProduct(coupon, line))) {
    return `El cupón ${coupon.code} no aplica a ninguno de estos productos.`;
  }
  return null;
}

export function assertCouponIsUsable(
  coupon: Coupon | null,
  context: CouponContext,
): asserts coupon is Coupon {
  const refusal = coupon
    ? findCouponRefusal(coupon, context)
    : 'No existe un cupón con ese código.';
  if (refusal) throw new RuleViolation('coupon_refused', refusal, 'couponCode');
}
