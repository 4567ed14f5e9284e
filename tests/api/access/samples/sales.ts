import { createProduct } from '../../../support/products';
import { confirmSale } from '../../../support/sales';
import { defineBranchSample } from '../sample';

export const getSale = defineBranchSample(async ({ shop, user }) => ({
  saleId: await confirmSale(shop, [await createProduct(shop)], { user }),
}));

export const listSales = defineBranchSample();

export const getSalesTotals = defineBranchSample();

export const emailReceipt = defineBranchSample(async (fixture) => ({
  ...(await getSale.buildInput(fixture)),
  email: 'cliente@example.test',
}));
