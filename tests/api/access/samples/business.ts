import { randomUUID } from 'node:crypto';
import { buildBusinessInput } from '../../../support/shop';
import { signIn } from '../../../support/users';
import { defineBusinessSample } from '../sample';

export const createBusiness = defineBusinessSample(() => buildBusinessInput(), {
  createUser: (shop) => signIn(shop.server),
});

export const setNegativeStockPolicy = defineBusinessSample(() => ({ allowsNegativeStock: true }));

export const createBranch = defineBusinessSample(() => ({
  name: `Sucursal ${randomUUID()}`,
  address: 'Calle 9',
}));
