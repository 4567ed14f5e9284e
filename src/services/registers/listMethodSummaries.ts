import type { ShiftDetail } from '@persiana/contracts/registers';
import { MONEY_MOVEMENT_KIND_LABELS } from '@persiana/domain/registers/moneyMovements';
import { reconcileCount } from '@persiana/domain/registers/reconciliation';

/** Each payment method's reconciliation, with the totals that add up to its expected amount. */
export function listMethodSummaries({ expected, counted, totals }: ShiftDetail) {
  return reconcileCount(expected, counted ?? {}).map((row) => ({
    ...row,
    movements: totals
      .filter(({ method }) => method === row.method)
      .map(({ kind, amount }) => ({ label: MONEY_MOVEMENT_KIND_LABELS[kind], amount })),
  }));
}
