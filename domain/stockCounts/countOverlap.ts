import { clamp } from 'es-toolkit';
import type { Quantity } from '../numbers/quantity';
import { ADJUSTMENT_REASONS, type StockMovementReason } from '../stock/movementReasons';

/** Movements that a user may enter some time after the goods moved, so a count may include them. */
export const MANUAL_MOVEMENT_REASONS: StockMovementReason[] = [
  ...ADJUSTMENT_REASONS,
  'import',
  'goodsReceipt',
  'transferIn',
  'transferOut',
];

/** The part of a count's `difference` that the signed `manualChange` can account for. */
export function computeOverlap(difference: Quantity, manualChange: Quantity): Quantity {
  return clamp(manualChange, Math.min(difference, 0), Math.max(difference, 0));
}
