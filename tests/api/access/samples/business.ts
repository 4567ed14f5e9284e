import { randomUUID } from 'node:crypto';
import { authApi } from '@persiana/contracts/auth';
import { addBranch, buildBusinessInput } from '../../../support/shop';
import { signIn } from '../../../support/users';
import { defineBranchSample, defineBusinessSample } from '../sample';

export const createBusiness = defineBusinessSample(() => buildBusinessInput(), {
  createUser: (shop) => signIn(shop.server),
});

export const setNegativeStockPolicy = defineBusinessSample(() => ({ allowsNegativeStock: true }));

export const createBranch = defineBusinessSample(() => ({
  name: `Sucursal ${randomUUID()}`,
  address: 'Calle 9',
}));

export const listBranches = defineBusinessSample();

export const updateBranch = defineBranchSample(async ({ shop }) => ({
  branchId: await addBranch(shop, randomUUID()),
  name: `Sucursal ${randomUUID()}`,
  address: 'Calle 9',
  version: 0,
}));

export const setBranchArchived = defineBranchSample(({ shop }) => ({
  branchId: shop.branchId,
  isArchived: false,
}));

export const updateBusinessSettings = defineBusinessSample(async ({ shop }) => {
  const { version } = (await shop.admin.call(authApi.getSession)).business;
  return { name: 'Otro nombre', allowsNegativeStock: false, maxDiscountRate: 500, version };
});
