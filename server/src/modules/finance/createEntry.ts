import type { NewEntry } from '@persiana/contracts/finance';
import { RuleViolation } from '@persiana/domain/RuleViolation';
import { getBusinessDate, getDateInterval } from '@persiana/domain/time';
import type { CommandContext } from '../../http/context';
import { lockRegister } from '../registers';
import { Entry } from './models';
import { postEntry } from './postEntry';

async function lockPayingRegister(context: CommandContext, registerId: string, branchId: string) {
  const register = await lockRegister(context, registerId);
  if (register.branchId !== branchId) {
    throw new RuleViolation('other_branch', 'Esa caja es de otra sucursal.', 'registerId');
  }
  if (register.status !== 'open') {
    throw new RuleViolation('register_closed', 'Esa caja ya no está abierta.', 'registerId');
  }
}

export async function createEntry(
  context: CommandContext,
  { date, commandId: _commandId, ...fields }: NewEntry,
) {
  const { businessId, userId, transaction } = context;
  const now = new Date();
  const today = getBusinessDate(now);
  if (date > today) throw new RuleViolation('future_date', 'La fecha no puede ser futura.', 'date');
  if (fields.registerId && date !== today) {
    throw new RuleViolation('past_date', 'Un movimiento de caja lleva la fecha de hoy.', 'date');
  }
  if (fields.registerId) await lockPayingRegister(context, fields.registerId, fields.branchId);

  const occurredAt = date === today ? now : getDateInterval(date).start;
  const entry = await Entry.create({ ...fields, businessId, userId, occurredAt }, { transaction });
  await postEntry(context, entry);
  return { id: entry.id };
}
