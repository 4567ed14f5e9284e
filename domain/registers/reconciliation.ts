import { formatMoney, type Centavos } from '../numbers/money';
import { RuleViolation } from '../RuleViolation';
import { PAYMENT_LABELS, PAYMENT_METHOD_CODES, type PaymentMethod } from '../sales/payments';

export type AmountsByMethod = Partial<Record<PaymentMethod, Centavos>>;

export interface MethodReconciliation {
  method: PaymentMethod;
  expected: Centavos;
  counted: Centavos;
  /** Counted less expected: negative when money is missing. */
  difference: Centavos;
}

/** One row for cash, and one for each other method with an expected or a counted amount. */
export function reconcileCount(
  expectedAmounts: AmountsByMethod,
  countedAmounts: AmountsByMethod,
): MethodReconciliation[] {
  return PAYMENT_METHOD_CODES.map((method) => {
    const expected = expectedAmounts[method] ?? 0;
    const counted = countedAmounts[method] ?? 0;
    return { method, expected, counted, difference: counted - expected };
  }).filter(
    ({ method, expected, counted }) => method === 'cash' || expected !== 0 || counted !== 0,
  );
}

export function formatDifference(difference: Centavos): string {
  return difference > 0 ? `+${formatMoney(difference)}` : formatMoney(difference);
}

/** Differences that cancel out across methods need a note too. */
export function assertDifferenceIsExplained(
  rows: readonly MethodReconciliation[],
  note: string | null,
): void {
  const unbalanced = rows.find((row) => row.difference !== 0);
  if (!unbalanced || note) return;
  const method = PAYMENT_LABELS[unbalanced.method].toLowerCase();
  const message = `Hay una diferencia de ${formatDifference(unbalanced.difference)} en ${method}. Escribí una nota para poder cerrar.`;
  throw new RuleViolation('note_required', message, 'note');
}
