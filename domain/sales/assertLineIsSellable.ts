import { isSellableQuantity, type Unit } from '../catalog/units';
import type { Portion } from '../pricing/lineAmounts';
import { RuleViolation } from '../RuleViolation';

interface CandidateLine extends Portion {
  name: string;
  unit: Unit;
  isArchived: boolean;
}

export function assertLineIsSellable(line: CandidateLine): void {
  const { name, unit, quantity, requestedAmount, isArchived } = line;
  if (isArchived) throw new RuleViolation('archived_product', `${name} ya no está a la venta.`);
  if (!isSellableQuantity(quantity, unit) || (unit === 'unit' && requestedAmount !== undefined)) {
    throw new RuleViolation('fractional_quantity', `${name} se vende por unidades enteras.`);
  }
}
