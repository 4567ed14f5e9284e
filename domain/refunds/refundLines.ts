import { sumBy } from 'es-toolkit';
import { isSellableQuantity } from '../catalog/units';
import { toDocumentLine, type DocumentLine } from '../documents/documentLine';
import { divideRounded } from '../numbers/fixedPoint';
import type { Centavos } from '../numbers/money';
import { formatQuantityValue, multiplyByQuantity, type Quantity } from '../numbers/quantity';
import type { PricedAmounts } from '../pricing/cart';
import { RuleViolation } from '../RuleViolation';
import type { SettledAmounts } from '../sales/settleLines';
import type { LotAllocation } from '../stock/lots';

export interface RefundableLine extends DocumentLine {
  id: string;
  /** What earlier refunds took back. */
  refundedQuantity: Quantity;
}

export interface RequestedLine {
  saleLineId: string;
  quantity: Quantity;
}

/** A sale line and the quantity of it that one refund takes back. */
export interface ReturnedPart<Line extends RefundableLine = RefundableLine> {
  line: Line;
  quantity: Quantity;
}

function getReturnableQuantity(line: RefundableLine): Quantity {
  return line.quantity - line.refundedQuantity;
}

function assertReturnable({ line, quantity }: ReturnedPart): void {
  const returnable = getReturnableQuantity(line);
  if (quantity > returnable) {
    const message = `De ${line.name} quedan ${formatQuantityValue(returnable)} para devolver.`;
    throw new RuleViolation('exceeds_sold_quantity', message);
  }
  if (!isSellableQuantity(quantity, line.unit)) {
    throw new RuleViolation(
      'fractional_quantity',
      `${line.name} se devuelve por unidades enteras.`,
    );
  }
}

export function listRemainingParts<Line extends RefundableLine>(
  lines: readonly Line[],
): ReturnedPart<Line>[] {
  return lines
    .map((line) => ({ line, quantity: getReturnableQuantity(line) }))
    .filter((part) => part.quantity > 0);
}

export function selectRequestedParts<Line extends RefundableLine>(
  lines: readonly Line[],
  requestedLines: readonly RequestedLine[],
): ReturnedPart<Line>[] {
  const unclaimedLines = new Map(lines.map((line) => [line.id, line]));
  return requestedLines.map(({ saleLineId, quantity }) => {
    const line = unclaimedLines.get(saleLineId);
    if (!line) {
      throw new RuleViolation(
        'unknown_line',
        'Hay un producto repetido o que no es de esta venta.',
      );
    }
    unclaimedLines.delete(saleLineId);
    assertReturnable({ line, quantity });
    return { line, quantity };
  });
}

/**
 * The share of `lineAmount` that belongs to `part`. It is the difference of two rounded running totals,
 * so the shares of all refunds of a line add up exactly to `lineAmount`.
 */
export function prorateAmount(lineAmount: Centavos, { line, quantity }: ReturnedPart): Centavos {
  const before = divideRounded([lineAmount, line.refundedQuantity], line.quantity);
  const after = divideRounded([lineAmount, line.refundedQuantity + quantity], line.quantity);
  return after - before;
}

export function prorateSettledAmounts(
  part: ReturnedPart<RefundableLine & SettledAmounts>,
): SettledAmounts {
  const { net, chargesNet, cost, commission } = part.line;
  return {
    net: prorateAmount(net, part),
    chargesNet: prorateAmount(chargesNet, part),
    cost: cost === null ? null : prorateAmount(cost, part),
    commission: prorateAmount(commission, part),
  };
}

export function computeRefundTotal(
  lines: readonly RefundableLine[],
  requestedLines: readonly RequestedLine[],
): Centavos {
  const quantities = new Map(requestedLines.map((line) => [line.saleLineId, line.quantity]));
  return sumBy(lines, (line) =>
    prorateAmount(line.total, { line, quantity: quantities.get(line.id) ?? 0 }),
  );
}

/** The part as a credit note shows it: at the price that was paid, whatever it costs now. */
export function toCreditLine(part: ReturnedPart): DocumentLine {
  const { line, quantity } = part;
  const total = prorateAmount(line.total, part);
  const subtotal = multiplyByQuantity(line.unitPrice, quantity);
  const surcharge = Math.max(prorateAmount(line.surcharge, part), total - subtotal);
  const discount = subtotal + surcharge - total;
  return { ...toDocumentLine(line), quantity, discount, surcharge, total };
}

/** What was paid for `part`, as the amounts of a new line that replaces it. */
export function toPaidAmounts(part: ReturnedPart): PricedAmounts {
  const { discount, total } = toCreditLine(part);
  // A credit line's surcharge also holds the rounding of a sale by amount, which earns commission.
  const surcharge = prorateAmount(part.line.surcharge, part);
  const discounts = { promotionDiscount: 0, manualDiscount: discount, couponDiscount: 0 };
  return { subtotal: total + discount - surcharge, ...discounts, surcharge, total };
}

/** The lots that `part` goes back to: the line's own, in order, after what earlier refunds took. */
export function listReturnedLots(
  soldLots: readonly LotAllocation[],
  part: ReturnedPart,
): LotAllocation[] {
  let toSkip = part.line.refundedQuantity;
  let toReturn = part.quantity;
  const returnedLots: LotAllocation[] = [];
  for (const lot of soldLots) {
    const skipped = Math.min(toSkip, lot.quantity);
    const quantity = Math.min(toReturn, lot.quantity - skipped);
    toSkip -= skipped;
    toReturn -= quantity;
    if (quantity > 0) returnedLots.push({ ...lot, quantity });
  }
  return returnedLots;
}
