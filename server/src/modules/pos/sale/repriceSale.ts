import { sumBy } from 'es-toolkit';
import type { SaleCommand } from '@persiana/contracts/pos';
import { formatMoney } from '@persiana/domain/numbers/money';
import { adjustToChargedTotal } from '@persiana/domain/pos/adjustToChargedTotal';
import { roundCashTotal } from '@persiana/domain/pos/cashRounding';
import { priceCart } from '@persiana/domain/pricing/priceCart';
import { assertCouponIsUsable } from '@persiana/domain/promotions/coupons';
import { findCoupon, listActivePromotions, redeemCoupon } from '../../promotions';
import type { CommandLine, SaleInputs } from './loadSaleInputs';
import { reportRefusal, type SaleScope } from './saleScope';

/** When the promotions of a handed-over sale were downloaded. Undefined means the current ones. */
function getPromotionsTime(scope: SaleScope, command: SaleCommand): Date | undefined {
  if (!command.isHandedOver) return undefined;
  const listedAt = new Date(command.promotionsListedAt ?? scope.soldAt);
  return listedAt > scope.oldestCacheAt ? listedAt : scope.soldAt;
}

async function redeemSaleCoupon(scope: SaleScope, command: SaleCommand, lines: CommandLine[]) {
  const { couponCode, commandId, isHandedOver, payments } = command;
  if (!couponCode) return null;
  const coupon = await findCoupon(scope, couponCode, getPromotionsTime(scope, command));
  const paymentMethods = payments.map((payment) => payment.method);
  await reportRefusal(scope, 'coupon_refused', () =>
    assertCouponIsUsable(coupon, { soldAt: scope.soldAt, paymentMethods, lines }),
  );
  if (coupon) {
    const use = { couponId: coupon.id, referenceId: commandId, allowsOveruse: isHandedOver };
    await redeemCoupon(scope, use);
  }
  return coupon;
}

/**
 * Prices the sale again and counts its coupon. `charged` is `priced` after cash rounding or, for a
 * handed-over sale, at the total that was paid.
 */
export async function repriceSale(
  scope: SaleScope,
  command: SaleCommand,
  { lines, currentPromotions }: SaleInputs,
) {
  const { payments, manualDiscount, exchange } = command;
  const promotions = command.isHandedOver
    ? await listActivePromotions(scope, getPromotionsTime(scope, command))
    : currentPromotions;
  const priced = priceCart({
    lines,
    soldAt: scope.soldAt,
    promotions,
    manualDiscount,
    coupon: await redeemSaleCoupon(scope, command, lines),
    paymentMethods: payments.map((payment) => payment.method),
    surcharge: sumBy(payments, (payment) => payment.surcharge),
  });

  const rounded = roundCashTotal(priced, command.cashRoundingStep, payments);
  const exchangeCredit = Math.min(exchange?.credit ?? 0, rounded.total);
  const chargedTotal = sumBy(payments, (payment) => payment.amount) + exchangeCredit;
  if (!command.isHandedOver || chargedTotal === rounded.total) return { priced, charged: rounded };
  scope.reportFinding(
    'unknown_total',
    `Se cobraron ${formatMoney(chargedTotal)} y correspondían ${formatMoney(rounded.total)}.`,
  );
  return { priced, charged: adjustToChargedTotal(priced, chargedTotal) };
}
