import type { TransitionTable } from '../transitions';

export const CHARGE_STATUSES = [
  'pending',
  'completed',
  'declined',
  'cancelling',
  'cancelled',
] as const;
export type ChargeStatus = (typeof CHARGE_STATUSES)[number];

/** `cancelling` is saved before the refund is requested, so a refunded charge never gets a sale. */
export const CHARGE_TRANSITIONS: TransitionTable<ChargeStatus> = {
  pending: ['completed', 'declined', 'cancelling'],
  cancelling: ['cancelled'],
  completed: [],
  declined: [],
  cancelled: [],
};

export function isChargeSettled(status: ChargeStatus): boolean {
  return CHARGE_TRANSITIONS[status].length === 0;
}
