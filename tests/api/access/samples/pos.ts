import { posApi } from '@persiana/contracts/pos';
import { createCustomer } from '../../../support/customers';
import { createProduct } from '../../../support/products';
import { buildSaleCommand } from '../../../support/sales';
import { defineBranchSample, defineBusinessSample } from '../sample';

export const confirmSale = defineBranchSample(async ({ shop, user }) =>
  buildSaleCommand(shop, [await createProduct(shop)], {
    user,
    customerId: (await createCustomer(shop)).id,
    sellerId: shop.admin.id,
  }),
);

export const getCounterSetup = defineBranchSample();
export const listBestSellers = defineBranchSample();
export const getServerTime = defineBusinessSample();
export const getCounterSettings = defineBusinessSample();

export const saveCounterSettings = defineBusinessSample(async ({ shop }) => ({
  ...(await shop.admin.call(posApi.getCounterSettings)),
  terminals: [{ id: 'T1', name: 'Mostrador', branchId: shop.branchId }],
}));
