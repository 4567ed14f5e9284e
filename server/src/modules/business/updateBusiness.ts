import { pick } from 'es-toolkit';
import type { Attributes } from 'sequelize';
import type { TransactionScope } from '../../db/scope';
import { assertVersion } from '../../http/errors';
import { recordAudit } from '../audit';
import { Business } from './models';

type BusinessChanges = Partial<Omit<Attributes<Business>, 'id'>>;

export function lockBusiness({ businessId, transaction }: TransactionScope): Promise<Business> {
  const lock = transaction.LOCK.NO_KEY_UPDATE;
  return Business.findByPk(businessId, { transaction, lock, rejectOnEmpty: true });
}

/** Applies and audits changes of the business's settings. A single switch needs no `version`. */
export async function updateBusiness(
  scope: TransactionScope,
  { version, ...after }: BusinessChanges,
) {
  const business = await lockBusiness(scope);
  if (version !== undefined) assertVersion(business.version, version);
  const before = pick(business.get(), Object.keys(after) as (keyof BusinessChanges)[]);
  await business.update(
    { ...after, version: business.version + 1 },
    { transaction: scope.transaction },
  );
  await recordAudit(scope, [
    {
      action: 'update',
      entity: 'business',
      entityId: business.id,
      label: business.name,
      before,
      after,
    },
  ]);
  scope.publish('business');
  return {};
}
