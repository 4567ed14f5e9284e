import { formatQuantityValue, type Quantity } from '../numbers/quantity';
import { RuleViolation } from '../RuleViolation';
import type { AdjustmentReason } from './movementReasons';

interface Adjustment {
  direction: 'add' | 'remove';
  quantity: Quantity;
  reason: AdjustmentReason;
}

/** The signed change of a lot. Expired units can be removed, and reserved ones cannot. */
export function planAdjustment(
  { direction, quantity, reason }: Adjustment,
  lot: { quantity: Quantity; available: Quantity } = { quantity: 0, available: 0 },
): Quantity {
  if (direction === 'add') {
    if (reason === 'correction') return quantity;
    throw new RuleViolation('invalid_reason', 'Ese motivo solo sirve para restar stock.', 'reason');
  }
  if (quantity <= lot.available) return -quantity;
  const message =
    quantity <= lot.quantity
      ? `Hay ${formatQuantityValue(lot.quantity - lot.available)} en reserva para pedidos. Cancelá esos pedidos o restá menos.`
      : `No podés restar ${formatQuantityValue(quantity)}: hay ${formatQuantityValue(lot.quantity)}.`;
  throw new RuleViolation('insufficient_stock', message, 'quantity');
}
