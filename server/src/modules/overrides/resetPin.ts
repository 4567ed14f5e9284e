import { getOwnedRow } from '../../db/model';
import type { CommandContext } from '../../http/context';
import { recordAudit } from '../audit';
import { User } from '../business';
import { ManagerPin } from './models';

export async function resetPin(context: CommandContext, { managerId }: { managerId: string }) {
  const { id, name } = await getOwnedRow(context, User, managerId);
  await ManagerPin.destroy({ where: { id }, transaction: context.transaction });
  await recordAudit(context, [
    { action: 'update', entity: 'user', entityId: id, label: `PIN de ${name} blanqueado` },
  ]);
  context.publish('team');
  return {};
}
