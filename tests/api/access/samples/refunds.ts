import { grantOverride } from '../../../support/overrides';
import { createProduct } from '../../../support/products';
import { buildReturn } from '../../../support/refunds';
import { confirmSale } from '../../../support/sales';
import { defineBranchSample } from '../sample';

async function createAuthorizedSale({ shop, user }, action) {
  return {
    saleId: await confirmSale(shop, [await createProduct(shop)], { user }),
    overrideId: user === shop.admin ? null : await grantOverride(shop, user, [action]),
  };
}

export const returnGoods = defineBranchSample(async (fixture) => {
  const { saleId, overrideId } = await createAuthorizedSale(fixture, 'return');
  return buildReturn(fixture.shop, saleId, { overrideId });
});

export const cancelSale = defineBranchSample(async (fixture) => ({
  ...(await createAuthorizedSale(fixture, 'cancellation')),
  reason: 'Error de carga',
}));
