import type { CommandContext } from '../../http/context';
import { resetRateLimit } from '../../http/rateLimit';
import { recordAudit } from '../audit';
import { ManagerPin } from './models';
import { hashPin, PIN_ATTEMPTS_PER_MANAGER } from './pinHash';

export async function setPin(context: CommandContext, { pin }: { pin: string }) {
  const { businessId, user, transaction } = context;
  await ManagerPin.upsert({ id: user.id, businessId, ...(await hashPin(pin)) }, { transaction });
  await recordAudit(context, [
    { action: 'update', entity: 'user', entityId: user.id, label: `Nuevo PIN de ${user.name}` },
  ]);
  await resetRateLimit(context.runtime, PIN_ATTEMPTS_PER_MANAGER, user.id);
  context.publish('team');
  return {};
}
