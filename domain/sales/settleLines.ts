import type { Centavos } from '../numbers/money';
import { multiplyByQuantity } from '../numbers/quantity';
import { applyRate, type Rate } from '../numbers/rate';
import { sumDiscounts, type PricedLine } from '../pricing/cart';
import { attachNetAmounts } from '../tax/vat';
import type { SellerVatCondition } from '../tax/vatCondition';

/** Fixes the figures that reports read, so that later edits of costs or rates change no history. */
export function settleLines<Line extends PricedLine & { unitCost: Centavos | null }>(
  lines: readonly Line[],
  sellerVatCondition: SellerVatCondition,
  commissionRate: Rate,
) {
  return attachNetAmounts(lines).map((line) => {
    // Only an RI seller passes VAT on to the state; for any other it is part of the revenue.
    const net = sellerVatCondition === 'RI' ? line.net : line.total;
    return {
      ...line,
      discount: sumDiscounts(line),
      net,
      cost: line.unitCost === null ? null : multiplyByQuantity(line.unitCost, line.quantity),
      commissionRate,
      commission: applyRate(net, commissionRate),
    };
  });
}
