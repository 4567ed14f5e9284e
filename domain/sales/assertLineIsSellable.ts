import { isSellableQuantity, type Unit } from '../catalog/units';
import type { Quantity } from '../numbers/quantity';
import { RuleViolation } from '../RuleViolation';

interface CandidateLine {
  name: string;
  unit: Unit;
  quantity: Quantity;
  isArchived: boolean;
}

export function assertLineIsSellable({ name, unit, quantity, isArchived }: CandidateLine): void {
  if (isArchived) throw new RuleViolation('archived_product', `${name} ya no está a la venta.`);
  if (!isSellableQuantity(quantity, unit)) {
    throw new RuleViolation('fractional_quantity', `${name} se vende por unidades enteras.`);
  }
}
