import { repricingsApi } from '@persiana/contracts/repricings';
import { repriceProducts } from '../../../support/prices';
import { createProduct } from '../../../support/products';
import { defineBusinessSample } from '../sample';

const rule = { method: 'raise', rate: 1000 };

async function buildRequest(shop) {
  return { rule, selection: { productIds: [(await createProduct(shop)).id] } };
}

export const listRepricings = defineBusinessSample();
export const previewRepricing = defineBusinessSample(() => ({ rule }));

export const applyRepricing = defineBusinessSample(async ({ shop }) => {
  const request = await buildRequest(shop);
  const { checksum } = await shop.admin.call(repricingsApi.previewRepricing, request);
  return { ...request, checksum };
});

export const undoRepricing = defineBusinessSample(async ({ shop }) => ({
  repricingId: (await repriceProducts(shop, await buildRequest(shop))).id,
}));
