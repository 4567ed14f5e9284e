import { Op } from 'sequelize';
import type { ParsedInputOf } from '@persiana/contracts/core/endpoint';
import type { wholesaleApi } from '@persiana/contracts/wholesale';
import { RuleViolation } from '@persiana/domain/RuleViolation';
import { assertTransition } from '@persiana/domain/transitions';
import {
  AFFILIATION_STATUS_LABELS,
  AFFILIATION_TRANSITIONS,
  type AffiliationStatus,
} from '@persiana/domain/wholesale/affiliationStatus';
import type { TransactionScope } from '../../../db/scope';
import type { CommandContext } from '../../../http/context';
import { assertVersion, createNotFoundError } from '../../../http/errors';
import { recordAudit } from '../../audit';
import { getBusinessProfile } from '../../business';
import { Affiliation, SupplierProfile } from '../models';
import { saveResellerCustomer } from '../saveResellerCustomer';

async function lockAffiliation({ businessId, transaction }: TransactionScope, id: string) {
  const affiliation = await Affiliation.findOne({
    where: { id, [Op.or]: { supplierId: businessId, resellerId: businessId } },
    transaction,
    lock: transaction.LOCK.NO_KEY_UPDATE,
  });
  if (!affiliation) throw createNotFoundError();
  return affiliation;
}

function setStatus(affiliation: Affiliation, status: AffiliationStatus): void {
  assertTransition(AFFILIATION_TRANSITIONS, AFFILIATION_STATUS_LABELS, affiliation.status, status);
  affiliation.set({ status });
}

/** Saves the affiliation and tells both businesses. Each audits a new status under the other's name. */
async function saveAffiliation(scope: TransactionScope, affiliation: Affiliation): Promise<void> {
  const { id, supplierId, resellerId, status, isNewRecord } = affiliation;
  const before = isNewRecord ? null : { status: affiliation.previous('status') };
  affiliation.set({ version: isNewRecord ? 0 : affiliation.version + 1 });
  await affiliation.save({ transaction: scope.transaction });

  const otherScope = scope.enterBusiness(scope.businessId === supplierId ? resellerId : supplierId);
  for (const [own, other] of [
    [scope, otherScope],
    [otherScope, scope],
  ] as const) {
    own.publish('wholesale');
    if (before?.status === status) continue;
    const { name: label } = await getBusinessProfile(other);
    const action = before ? 'update' : 'create';
    await recordAudit(own, [
      { action, entity: 'affiliation', entityId: id, label, before, after: { status } },
    ]);
  }
}

export async function requestAffiliation(
  context: CommandContext,
  { code, message }: ParsedInputOf<typeof wholesaleApi.requestAffiliation>,
) {
  const { businessId: resellerId, transaction } = context;
  // The profile's lock makes two first requests take turns.
  const options = { transaction, lock: transaction.LOCK.NO_KEY_UPDATE };
  const profile = await SupplierProfile.findOne({ where: { code }, ...options });
  if (!profile)
    throw new RuleViolation('unknown_supplier', 'No hay un proveedor con ese código.', 'code');
  if (profile.businessId === resellerId) {
    throw new RuleViolation('own_code', 'Ese es el código de tu propio comercio.', 'code');
  }

  const parties = { supplierId: profile.businessId, resellerId };
  const request = { message, contactEmail: context.user.email, requestedAt: new Date() };
  const existing = await Affiliation.findOne({ where: parties, ...options });
  if (existing?.status === 'pending' || existing?.status === 'active') {
    const statusLabel = AFFILIATION_STATUS_LABELS[existing.status].toLowerCase();
    throw new RuleViolation(
      'already_affiliated',
      `Ya tenés una afiliación ${statusLabel} con ${profile.name}.`,
      'code',
    );
  }
  if (existing) setStatus(existing.set(request), 'pending');
  const affiliation = existing ?? Affiliation.build({ ...parties, ...request, status: 'pending' });
  await saveAffiliation(context, affiliation);
  return { affiliationId: affiliation.id };
}

export async function acceptAffiliation(
  context: CommandContext,
  { affiliationId, version, ...terms }: ParsedInputOf<typeof wholesaleApi.acceptAffiliation>,
) {
  const affiliation = await lockAffiliation(context, affiliationId);
  if (affiliation.supplierId !== context.businessId) throw createNotFoundError();
  assertVersion(affiliation.version, version);
  if (affiliation.status !== 'active') setStatus(affiliation, 'active');

  const reseller = await getBusinessProfile(context.enterBusiness(affiliation.resellerId));
  const customerId = await saveResellerCustomer(context, affiliation, reseller, terms);
  await saveAffiliation(context, affiliation.set({ customerId, priceListId: terms.priceListId }));
  return {};
}

export async function endAffiliation(
  scope: TransactionScope,
  { affiliationId }: { affiliationId: string },
) {
  const affiliation = await lockAffiliation(scope, affiliationId);
  const isRefusal = affiliation.status === 'pending' && affiliation.supplierId === scope.businessId;
  setStatus(affiliation, isRefusal ? 'declined' : 'ended');
  await saveAffiliation(scope, affiliation);
  return {};
}
