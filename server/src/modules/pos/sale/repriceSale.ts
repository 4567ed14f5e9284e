import { sumBy } from 'es-toolkit';
import type { SaleCommand } from '@persiana/contracts/pos';
import { formatMoney } from '@persiana/domain/numbers/money';
import { adjustToChargedTotal } from '@persiana/domain/pos/adjustToChargedTotal';
import { priceCart } from '@persiana/domain/pricing/priceCart';
import type { Promotion } from '@persiana/domain/pricing/promotions';
import { assertCouponIsUsable } from '@persiana/domain/promotions/coupons';
import { findCoupon, listActivePromotions, redeemCoupon } from '../../promotions';
import type { CommandLine } from './checkUnitPrices';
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

export function listSalePromotions(scope: SaleScope, command: SaleCommand): Promise<Promotion[]> {
  return listActivePromotions(scope, getPromotionsTime(scope, command));
}

/** Prices the sale again and counts its coupon. A handed-over sale keeps the total it was paid at. */
export async function repriceSale(
  scope: SaleScope,
  command: SaleCommand,
  lines: CommandLine[],
  promotions: Promotion[],
) {
  const { payments, manualDiscount, exchange } = command;
  const cart = priceCart({
    lines,
    soldAt: scope.soldAt,
    promotions,
    manualDiscount,
    coupon: await redeemSaleCoupon(scope, command, lines),
    paymentMethods: payments.map((payment) => payment.method),
    surcharge: sumBy(payments, (payment) => payment.surcharge),
  });

  const exchangeCredit = Math.min(exchange?.credit ?? 0, cart.total);
  const chargedTotal = sumBy(payments, (payment) => payment.amount) + exchangeCredit;
  if (!command.isHandedOver || chargedTotal === cart.total) return cart;
  scope.reportFinding(
    'unknown_total',
    `Se cobraron ${formatMoney(chargedTotal)} y correspondían ${formatMoney(cart.total)}.`,
  );
  return adjustToChargedTotal(cart, chargedTotal);
}
