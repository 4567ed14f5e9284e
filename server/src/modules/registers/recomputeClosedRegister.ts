import { lockOwnedRow } from '../../db/model';
import type { TransactionScope } from '../../db/scope';
import { getExpectedAmounts } from './expectedAmounts';
import { Register } from './models';
import { updateRegister } from './updateRegister';

const CAUSE_LABELS = {
  lateSale: 'Venta recibida después del cierre de caja',
  reversal: 'Venta anulada después del cierre de caja',
};

/** Updates a closed register's totals and withdraws its approval. Does nothing to an open one. */
export async function recomputeClosedRegister(
  scope: TransactionScope,
  registerId: string,
  cause: keyof typeof CAUSE_LABELS,
) {
  const register = await lockOwnedRow(scope, Register, registerId);
  if (register.status === 'open') return;
  const expected = await getExpectedAmounts(scope, registerId);
  const lateSaleCount = register.lateSaleCount + (cause === 'lateSale' ? 1 : 0);
  await updateRegister(
    scope,
    register,
    { expected, lateSaleCount, approverId: null, approvedAt: null },
    { label: CAUSE_LABELS[cause], before: { expected: register.expected }, after: { expected } },
  );
}
