import { randomUUID } from 'node:crypto';
import { productsApi } from '@persiana/contracts/products';
import { createProduct } from '../../../support/products';
import { createPromotion as addPromotion } from '../../../support/promotions';
import { defineBusinessSample } from '../sample';

async function buildDefinition({ shop }) {
  const product = await createProduct(shop, { category: 'Almacén' });
  const { items } = await shop.admin.call(productsApi.listCategories);
  return {
    name: 'Promo',
    benefit: { type: 'fixed', amount: 100 },
    productIds: [product.id],
    categoryIds: [items[0].id],
  };
}

async function buildReference({ shop }) {
  return { promotionId: (await addPromotion(shop)).id };
}

export const listCounterPromotions = defineBusinessSample();
export const listPromotions = defineBusinessSample();
export const getPromotion = defineBusinessSample(buildReference);
export const archivePromotion = defineBusinessSample(buildReference);
export const createPromotion = defineBusinessSample(buildDefinition);

export const updatePromotion = defineBusinessSample(async (fixture) => ({
  ...(await buildDefinition(fixture)),
  ...(await buildReference(fixture)),
  version: 0,
}));

export const checkCoupon = defineBusinessSample(async ({ shop }) => {
  const code = randomUUID().slice(0, 8);
  await addPromotion(shop, { code });
  return { couponCode: code };
});
