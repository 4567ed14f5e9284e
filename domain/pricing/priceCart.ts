import { maxBy, sortBy, sum } from 'es-toolkit';
import { apportionAmount } from '../numbers/apportionAmount';
import type { Centavos } from '../numbers/money';
import type { PaymentMethod } from '../sales/payments';
import type { CartLine, ManualDiscount, PricedCart, PricedLine } from './cart';
import {
  computeAutomaticDiscounts,
  computeCartDiscounts,
  computeCouponDiscounts,
} from './discounts';
import { computeLineAmount } from './lineAmounts';
import { coversProduct, findPromotionBlocker, type Promotion } from './promotions';
import { sumPricedLines } from './sumPricedLines';

export interface Cart<Line extends CartLine> {
  lines: readonly Line[];
  soldAt: Date;
  promotions?: readonly Promotion[];
  manualDiscount?: ManualDiscount | null;
  coupon?: Promotion | null;
  paymentMethods?: readonly PaymentMethod[];
  surcharge?: Centavos;
}

type DiscountField = 'promotionDiscount' | 'manualDiscount' | 'couponDiscount';

function applyDiscounts(lines: PricedLine[], field: DiscountField, discounts: Centavos[]): void {
  lines.forEach((line, index) => {
    line[field] = discounts[index] ?? 0;
    line.total -= line[field];
  });
}

/** A line takes at most one automatic promotion; the one that saves most is applied first. */
function applyPromotions(lines: PricedLine[], promotions: Promotion[]): void {
  for (;;) {
    const offers = promotions.map((promotion) => {
      const covered = lines.filter((line) => !line.promotionId && coversProduct(promotion, line));
      const discounts = computeAutomaticDiscounts(promotion.benefit, covered);
      return { promotion, covered, discounts, saving: sum(discounts) };
    });
    const bestOffer = maxBy(offers, (offer) => offer.saving);
    if (!bestOffer || bestOffer.saving === 0) return;
    applyDiscounts(bestOffer.covered, 'promotionDiscount', bestOffer.discounts);
    for (const line of bestOffer.covered) line.promotionId = bestOffer.promotion.id;
  }
}

function applySurcharge(lines: PricedLine[], surcharge: Centavos): void {
  const shares = apportionAmount(
    surcharge,
    lines.map((line) => line.total),
  );
  lines.forEach((line, index) => {
    line.surcharge = shares[index] ?? 0;
    line.total += line.surcharge;
  });
}

/**
 * Prices a cart for every channel: list price, automatic promotions, manual discount, one coupon,
 * payment surcharge. Extra properties of the lines are carried through.
 */
export function priceCart<Line extends CartLine>(cart: Cart<Line>): PricedCart<Line> {
  const { soldAt, promotions = [], manualDiscount, coupon, paymentMethods = [] } = cart;
  const isInForce = (promotion: Promotion) =>
    findPromotionBlocker(promotion, { soldAt, paymentMethods }) === null;

  const lines = cart.lines.map((line): PricedLine<Line> => {
    const subtotal = computeLineAmount(line);
    return {
      ...line,
      subtotal,
      promotionId: null,
      promotionDiscount: 0,
      manualDiscount: 0,
      couponDiscount: 0,
      surcharge: 0,
      total: subtotal,
    };
  });

  // Sorted so that the device and the server break ties in the same way.
  applyPromotions(lines, sortBy(promotions.filter(isInForce), ['id']));
  if (manualDiscount) {
    applyDiscounts(lines, 'manualDiscount', computeCartDiscounts(manualDiscount, lines));
  }
  if (coupon && isInForce(coupon)) {
    const covered = lines.filter((line) => coversProduct(coupon, line));
    applyDiscounts(covered, 'couponDiscount', computeCouponDiscounts(coupon.benefit, covered));
  }
  applySurcharge(lines, cart.surcharge ?? 0);

  return sumPricedLines(lines);
}
