import type { ParsedInputOf } from '@persiana/contracts/core/endpoint';
import type { registersApi } from '@persiana/contracts/registers';
import {
  assertDifferenceIsExplained,
  reconcileCount,
} from '@persiana/domain/registers/reconciliation';
import { lockOwnedRow } from '../../db/model';
import type { CommandContext } from '../../http/context';
import { createConflictError } from '../../http/errors';
import { assertRegisterAccess } from './assertRegisterAccess';
import { getExpectedAmounts } from './expectedAmounts';
import { Register } from './models';
import { updateRegister } from './updateRegister';

export async function closeRegister(
  context: CommandContext,
  { registerId, counted, note }: ParsedInputOf<typeof registersApi.closeRegister>,
) {
  const register = await lockOwnedRow(context, Register, registerId);
  assertRegisterAccess(context, register);
  if (register.status !== 'open') {
    throw createConflictError('register_closed', 'Esta caja ya está cerrada.');
  }

  const expected = await getExpectedAmounts(context, registerId);
  assertDifferenceIsExplained(reconcileCount(expected, counted), note);

  const state = { status: 'closed', expected, counted, note } as const;
  await updateRegister(
    context,
    register,
    { ...state, closedAt: new Date() },
    { label: 'Cierre de caja', before: { status: 'open' }, after: state },
  );
  return {};
}
