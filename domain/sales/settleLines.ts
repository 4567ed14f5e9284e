import { divideRounded } from '../numbers/fixedPoint';
import type { Centavos } from '../numbers/money';
import { multiplyByQuantity } from '../numbers/quantity';
import { applyRate, type Rate } from '../numbers/rate';
import { sumDiscounts, type PricedLine } from '../pricing/cart';
import { attachNetAmounts } from '../tax/vat';
import type { SellerVatCondition } from '../tax/vatCondition';

/** The figures of a sale line that reports read. */
export interface SettledAmounts {
  net: Centavos;
  chargesNet: Centavos;
  cost: Centavos | null;
  commission: Centavos;
}

interface SoldLine extends PricedLine {
  /** Of the goods that a swap takes back. They are copied, since rounding again could change them. */
  inheritedAmounts?: SettledAmounts;
  isShipping?: boolean;
  unitCost: Centavos | null;
}

/** The part of `net` that pays a carrier or a card issuer, and so earns no commission. */
function computeChargesNet({ isShipping, surcharge, total }: SoldLine, net: Centavos): Centavos {
  if (isShipping) return net;
  return surcharge === 0 ? 0 : divideRounded([net, surcharge], total);
}

/** Fixes the figures that reports read, so that later edits of costs or rates change no history. */
export function settleLines<Line extends SoldLine>(
  lines: readonly Line[],
  sellerVatCondition: SellerVatCondition,
  commissionRate: Rate,
) {
  return attachNetAmounts(lines).map((line) => {
    // Only an RI seller passes VAT on to the state; for any other it is part of the revenue.
    const net = sellerVatCondition === 'RI' ? line.net : line.total;
    const chargesNet = computeChargesNet(line, net);
    return {
      ...line,
      discount: sumDiscounts(line),
      net,
      chargesNet,
      cost: line.unitCost === null ? null : multiplyByQuantity(line.unitCost, line.quantity),
      commissionRate,
      commission: applyRate(net - chargesNet, commissionRate),
      ...line.inheritedAmounts,
    };
  });
}
