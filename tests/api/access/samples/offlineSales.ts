import { createHeldSale } from '../../../support/offlineSales';
import { createProduct } from '../../../support/products';
import { defineBranchSample, defineBusinessSample } from '../sample';

export const listSaleReviews = defineBusinessSample();

export const resolveSaleReview = defineBranchSample(async ({ shop }) => ({
  saleId: await createHeldSale(shop, await createProduct(shop)),
  status: 'accepted',
}));
