import type { ParsedInputOf } from '@persiana/contracts/core/endpoint';
import type { registersApi } from '@persiana/contracts/registers';
import { SHIFT_STATUS_LABELS, SHIFT_TRANSITIONS } from '@persiana/domain/registers/shiftStatus';
import { assertTransition } from '@persiana/domain/transitions';
import { lockOwnedRow } from '../../db/model';
import { assertBranchAccess, type CommandContext } from '../../http/context';
import { assertVersion } from '../../http/errors';
import { Register } from './models';
import { updateRegister } from './updateRegister';

export async function approveRegister(
  context: CommandContext,
  { registerId, version }: ParsedInputOf<typeof registersApi.approveRegister>,
) {
  const register = await lockOwnedRow(context, Register, registerId);
  assertBranchAccess(context, register.branchId);
  // A late sale changes the version, so a manager approves only the figures that they saw.
  assertVersion(register.version, version);
  const status = register.approvedAt ? 'approved' : register.status;
  assertTransition(SHIFT_TRANSITIONS, SHIFT_STATUS_LABELS, status, 'approved');

  await updateRegister(
    context,
    register,
    { approverId: context.userId, approvedAt: new Date() },
    { label: 'Aprobación del cierre de caja', before: { status }, after: { status: 'approved' } },
  );
  return {};
}
