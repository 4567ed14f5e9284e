import { lockOwnedRow } from '../../db/model';
import type { TransactionScope } from '../../db/scope';
import { getExpectedAmounts } from './expectedAmounts';
import { Register } from './models';
import { updateRegister } from './updateRegister';

/** Call after recording a sale into a closed register: updates its totals and withdraws its approval. */
export async function recomputeClosedRegister(scope: TransactionScope, registerId: string) {
  const register = await lockOwnedRow(scope, Register, registerId);
  if (register.status === 'open') return;

  const expected = await getExpectedAmounts(scope, registerId);
  await updateRegister(
    scope,
    register,
    { expected, lateSaleCount: register.lateSaleCount + 1, approverId: null, approvedAt: null },
    {
      label: 'Venta recibida después del cierre de caja',
      before: { expected: register.expected },
      after: { expected },
    },
  );
}
