import { RuleViolation } from '@persiana/domain/RuleViolation';
import { lockOwnedRow } from '../../db/model';
import { assertBranchAccess, type CommandContext } from '../../http/context';
import { createConflictError } from '../../http/errors';
import { lockRegister } from '../registers';
import { Entry } from './models';
import { postEntry } from './postEntry';

export async function voidEntry(context: CommandContext, { entryId }: { entryId: string }) {
  const entry = await lockOwnedRow(context, Entry, entryId);
  assertBranchAccess(context, entry.branchId);
  if (entry.voidedAt)
    throw createConflictError('already_voided', 'Este movimiento ya está anulado.');
  if (entry.registerId && (await lockRegister(context, entry.registerId)).status !== 'open') {
    const message = 'La caja de este movimiento ya se cerró. Corregilo con un movimiento opuesto.';
    throw new RuleViolation('register_closed', message);
  }

  await entry.update({ voidedAt: new Date() }, { transaction: context.transaction });
  await postEntry(context, entry);
  return {};
}
