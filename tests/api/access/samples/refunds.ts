import { formatSaleCode } from '@persiana/domain/sales/saleCode';
import { grantOverride } from '../../../support/overrides';
import { createProduct } from '../../../support/products';
import { buildReturn, buildSwap, createShirts } from '../../../support/refunds';
import { confirmSale } from '../../../support/sales';
import { defineBranchSample } from '../sample';

async function createAuthorizedSale({ shop, user }, action, product?) {
  return {
    saleId: await confirmSale(shop, [product ?? (await createProduct(shop))], { user }),
    overrideId: user === shop.admin ? null : await grantOverride(shop, user, [action]),
  };
}

export const returnGoods = defineBranchSample(async (fixture) => {
  const { saleId, overrideId } = await createAuthorizedSale(fixture, 'return');
  return buildReturn(fixture.shop, saleId, { overrideId });
});

export const getReturnableSale = defineBranchSample(async ({ shop }) => ({
  branchId: shop.branchId,
  code: formatSaleCode(await confirmSale(shop, [await createProduct(shop)])),
}));

export const swapVariants = defineBranchSample(async (fixture) => {
  const { small, medium } = await createShirts(fixture.shop);
  const { saleId, overrideId } = await createAuthorizedSale(fixture, 'return', small);
  return buildSwap(fixture.shop, saleId, medium, { overrideId });
});

export const cancelSale = defineBranchSample(async (fixture) => ({
  ...(await createAuthorizedSale(fixture, 'cancellation')),
  reason: 'Error de carga',
}));
