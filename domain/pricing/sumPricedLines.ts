import { sumBy } from 'es-toolkit';
import type { PricedAmounts, PricedLine } from './cart';

export function sumPricedLines<Line extends PricedLine>(
  lines: Line[],
): PricedAmounts & { lines: Line[] } {
  return {
    lines,
    subtotal: sumBy(lines, (line) => line.subtotal),
    promotionDiscount: sumBy(lines, (line) => line.promotionDiscount),
    manualDiscount: sumBy(lines, (line) => line.manualDiscount),
    couponDiscount: sumBy(lines, (line) => line.couponDiscount),
    surcharge: sumBy(lines, (line) => line.surcharge),
    total: sumBy(lines, (line) => line.total),
  };
}
