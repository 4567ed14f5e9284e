import type { ParsedInputOf } from '@persiana/contracts/core/endpoint';
import type { wholesaleApi } from '@persiana/contracts/wholesale';
import { supplierProfileSchema } from '@persiana/contracts/wholesaleSchemas';
import { buildSearchText } from '@persiana/domain/text/search';
import { generateSupplierCode } from '@persiana/domain/wholesale/supplierCode';
import type { Scope, TransactionScope } from '../../db/scope';
import { assertVersion } from '../../http/errors';
import { recordAudit } from '../audit';
import { assertBranchIsActive, lockBusiness } from '../business';
import { Affiliation, SupplierProfile } from './models';
import { pick } from 'es-toolkit';

const AUDITED_FIELDS = ['name', 'minimumOrder', 'isListed', 'acceptsDropship'] as const;

export function findOwnProfile({ businessId, transaction }: Scope) {
  return SupplierProfile.findOne({ where: { businessId }, transaction });
}

export async function getSupplierProfile(scope: Scope) {
  const profile = await findOwnProfile(scope);
  return {
    profile: profile && supplierProfileSchema.parse(profile.get()),
    pendingCount: await Affiliation.count({
      where: { supplierId: scope.businessId, status: 'pending' },
    }),
  };
}

export async function saveSupplierProfile(
  scope: TransactionScope,
  input: ParsedInputOf<typeof wholesaleApi.saveSupplierProfile>,
) {
  const { businessId, transaction } = scope;
  await lockBusiness(scope);
  await assertBranchIsActive(scope, input.branchId);
  const stored = await findOwnProfile(scope);
  assertVersion(stored?.version ?? 0, input.version);

  const before = stored && pick(stored.get(), AUDITED_FIELDS);
  const fields = {
    ...input,
    version: input.version + 1,
    searchText: buildSearchText([input.name, input.description]),
  };
  const profile = stored
    ? await stored.update(fields, { transaction })
    : await SupplierProfile.create(
        { ...fields, businessId, code: generateSupplierCode() },
        { transaction },
      );
  await recordAudit(scope, [
    {
      action: before ? 'update' : 'create',
      entity: 'affiliation',
      entityId: profile.id,
      label: 'Condiciones mayoristas',
      before,
      after: pick(input, AUDITED_FIELDS),
    },
  ]);
  scope.publish('wholesale');
  return { code: profile.code };
}
