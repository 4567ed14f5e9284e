import type { Scope } from '../../db/scope';
import { Branch } from '../business';

export async function listTransferBranches({ businessId, transaction }: Scope) {
  const branches = await Branch.findAll({
    where: { businessId, isArchived: false },
    order: ['id'],
    transaction,
  });
  return { items: branches.map(({ id, name }) => ({ id, name })) };
}
