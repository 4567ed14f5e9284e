import { createProduct } from '../../../support/products';
import { buildSaleCommand } from '../../../support/sales';
import { defineBranchSample } from '../sample';

export const confirmSale = defineBranchSample(async ({ shop, user }) =>
  buildSaleCommand(shop, [await createProduct(shop)], { user }),
);
