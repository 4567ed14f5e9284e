import { isSellableQuantity, type Unit } from '../catalog/units';
import type { Quantity } from '../numbers/quantity';
import { RuleViolation } from '../RuleViolation';

/** Refuses a fraction of a product that is counted by the unit. */
export function assertWholeUnits(
  { name, unit }: { name: string; unit: Unit },
  quantity: Quantity,
  field: string,
): void {
  if (quantity === 0 || isSellableQuantity(quantity, unit)) return;
  throw new RuleViolation('fractional_quantity', `${name} va por unidades enteras.`, field);
}
