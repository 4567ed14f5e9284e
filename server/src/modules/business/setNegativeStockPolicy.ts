import { literal } from 'sequelize';
import type { CommandContext } from '../../http/context';
import { recordAudit } from '../audit';
import { Business } from './models';

export async function setNegativeStockPolicy(
  context: CommandContext,
  { allowsNegativeStock }: { allowsNegativeStock: boolean },
) {
  const { business, transaction } = context;
  await Business.update(
    { allowsNegativeStock, version: literal('version + 1') },
    { where: { id: business.id }, transaction },
  );
  await recordAudit(context, [
    {
      action: 'update',
      entity: 'business',
      entityId: business.id,
      label: business.name,
      before: { allowsNegativeStock: business.allowsNegativeStock },
      after: { allowsNegativeStock },
    },
  ]);
  context.publish('business');
  return {};
}
