import type { businessApi } from '@persiana/contracts/business';
import type { ParsedInputOf } from '@persiana/contracts/core/endpoint';
import { generateId } from '../../db/model';
import { runTransaction } from '../../db/runTransaction';
import { createScope } from '../../db/scope';
import { createConflictError } from '../../http/errors';
import type { SignedInContext } from '../../http/route';
import { recordAudit } from '../audit';
import { Business, createBranch, User } from '../business';
import { createRetailPriceList } from '../catalog';

export function createBusiness(
  { runtime, session: { user } }: SignedInContext,
  input: ParsedInputOf<typeof businessApi.createBusiness>,
) {
  const { ownerName, branchName, branchAddress, ...profile } = input;
  const businessId = generateId();

  return runTransaction(createScope(runtime, businessId, user.id), async (scope) => {
    const { transaction } = scope;
    await Business.create({ id: businessId, ...profile }, { transaction });
    const [updatedCount] = await User.update(
      { businessId, name: ownerName, role: 'admin' },
      { where: { id: user.id, businessId: null }, transaction },
    );
    if (updatedCount === 0) {
      throw createConflictError('business_exists', 'Tu cuenta ya pertenece a un comercio.');
    }
    await recordAudit(scope, [
      {
        action: 'create',
        entity: 'business',
        entityId: businessId,
        label: profile.name,
        after: profile,
      },
      {
        action: 'create',
        entity: 'user',
        entityId: user.id,
        label: ownerName,
        after: { email: user.email, role: 'admin' },
      },
    ]);
    await createBranch(scope, { name: branchName, address: branchAddress });
    await createRetailPriceList(scope);
    return { businessId };
  });
}
