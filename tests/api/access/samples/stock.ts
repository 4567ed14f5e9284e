import { createProduct } from '../../../support/products';
import { defineBranchSample, defineBusinessSample } from '../sample';

function defineVariantSample(input = {}) {
  return defineBranchSample(async ({ shop }) => {
    const { variantId } = await createProduct(shop);
    return { branchId: shop.branchId, variantId, ...input };
  });
}

export const listStock = defineBranchSample();
export const listLowStockAlerts = defineBranchSample();
export const listExpiryAlerts = defineBranchSample();
export const countStockAlerts = defineBranchSample();
export const listStockMovements = defineVariantSample();
export const setStockMinimum = defineVariantSample({ minimum: 1000 });
export const adjustStock = defineVariantSample({
  direction: 'add',
  quantity: 1000,
  reason: 'correction',
});

export const getVariantStock = defineBusinessSample(async ({ shop }) => ({
  variantId: (await createProduct(shop)).variantId,
}));
