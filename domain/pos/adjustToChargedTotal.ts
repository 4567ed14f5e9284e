import { apportionAmount } from '../numbers/apportionAmount';
import type { Centavos } from '../numbers/money';
import type { CartLine, PricedAmounts, PricedCart } from '../pricing/cart';

function addDifference<Amounts extends PricedAmounts>(amounts: Amounts, difference: Centavos) {
  return {
    ...amounts,
    manualDiscount: amounts.manualDiscount + Math.max(0, -difference),
    surcharge: amounts.surcharge + Math.max(0, difference),
    total: amounts.total + difference,
  };
}

/** Spreads the gap to what a till actually charged over the lines, as a discount or a surcharge. */
export function adjustToChargedTotal<Line extends CartLine>(
  cart: PricedCart<Line>,
  chargedTotal: Centavos,
  weights = cart.lines.map((line) => line.total),
): PricedCart<Line> {
  const difference = chargedTotal - cart.total;
  const shares = apportionAmount(Math.abs(difference), weights);
  const lines = cart.lines.map((line, index) =>
    addDifference(line, Math.sign(difference) * (shares[index] ?? 0)),
  );
  return { ...addDifference(cart, difference), lines };
}
