import type { RequestContext } from '../../http/context';
import { Branch } from './models';

export async function listBranches({ businessId }: RequestContext) {
  const branches = await Branch.findAll({ where: { businessId }, order: ['id'] });
  return {
    items: branches.map(({ id, name, address, version }) => ({ id, name, address, version })),
  };
}
