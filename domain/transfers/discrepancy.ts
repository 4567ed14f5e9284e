/** The destination takes in no more than was sent. Any difference waits for a manager. */
import { formatQuantityValue, type Quantity } from '../numbers/quantity';
import { RuleViolation } from '../RuleViolation';

export const DISCREPANCY_OUTCOMES = ['arrived', 'returned', 'lost'] as const;
export type DiscrepancyOutcome = (typeof DISCREPANCY_OUTCOMES)[number];

interface ReceivedLine {
  /** What was sent. */
  quantity: Quantity;
  received: Quantity;
  /** The part of the difference that is settled. Never negative. */
  resolved: Quantity;
}

/** Negative for units that are missing, and positive for units received in excess. */
export function getOpenDifference({ quantity, received, resolved }: ReceivedLine): Quantity {
  return received < quantity ? received + resolved - quantity : received - resolved - quantity;
}

export function listOutcomes(line: ReceivedLine): DiscrepancyOutcome[] {
  return DISCREPANCY_OUTCOMES.filter(
    (outcome) => outcome !== 'lost' || getOpenDifference(line) < 0,
  );
}

export function assertResolutionIsValid(
  line: ReceivedLine,
  outcome: DiscrepancyOutcome,
  quantity: Quantity,
): void {
  const openQuantity = Math.abs(getOpenDifference(line));
  if (quantity > openQuantity) {
    const message = `La diferencia sin resolver es de ${formatQuantityValue(openQuantity)}.`;
    throw new RuleViolation('exceeds_difference', message, 'quantity');
  }
  if (!listOutcomes(line).includes(outcome)) {
    const message = 'Lo que llegó de más no se puede dar por perdido.';
    throw new RuleViolation('invalid_outcome', message, 'outcome');
  }
}
