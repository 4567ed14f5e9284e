import { sortBy } from 'es-toolkit';
import type { Centavos } from '../numbers/money';
import type { IsoDate } from '../time';

export interface OpenCharge {
  id: string;
  saleId: string | null;
  dueDate: IsoDate;
  /** The part of the charge that is still unpaid. */
  amount: Centavos;
}

/**
 * Applies `credit` to the charges of `saleId`, then to the earliest due, and returns the charges it
 * reached with what is left of each. A return thus cancels its own sale and leaves older debt overdue.
 */
export function settleCharges(
  charges: readonly OpenCharge[],
  credit: Centavos,
  saleId: string | null,
): OpenCharge[] {
  const getPriority = (charge: OpenCharge) => (saleId && charge.saleId === saleId ? 0 : 1);
  const settled: OpenCharge[] = [];
  let remainingCredit = credit;
  for (const charge of sortBy(charges, [getPriority, 'dueDate', 'id'])) {
    if (remainingCredit === 0) break;
    const applied = Math.min(remainingCredit, charge.amount);
    remainingCredit -= applied;
    settled.push({ ...charge, amount: charge.amount - applied });
  }
  return settled;
}
