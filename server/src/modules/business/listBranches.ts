import { pick } from 'es-toolkit';
import type { RequestContext } from '../../http/context';
import { Branch } from './models';

export async function listBranches({ businessId }: RequestContext) {
  const branches = await Branch.findAll({ where: { businessId }, order: ['isArchived', 'id'] });
  return {
    items: branches.map((branch) =>
      pick(branch.get(), ['id', 'name', 'address', 'isArchived', 'version']),
    ),
  };
}
