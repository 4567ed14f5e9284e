import { randomUUID } from 'node:crypto';
import { createPriceList as addPriceList } from '../../../support/prices';
import { defineBusinessSample } from '../sample';

const listsByShop = new Map();

/** One list per shop serves as every sample's base, because a business has at most 20 lists. */
async function getBaseListId(shop) {
  if (!listsByShop.has(shop)) listsByShop.set(shop, await addPriceList(shop));
  return listsByShop.get(shop).id;
}

export const listPriceLists = defineBusinessSample();

export const createPriceList = defineBusinessSample(async ({ shop }) => ({
  name: randomUUID().slice(0, 8),
  baseListId: await getBaseListId(shop),
}));

export const updatePriceList = defineBusinessSample(async ({ shop }) => {
  const { id, name } = await addPriceList(shop);
  return { priceListId: id, version: 0, name, baseListId: await getBaseListId(shop) };
});

export const archivePriceList = defineBusinessSample(async ({ shop }) => ({
  priceListId: (await addPriceList(shop)).id,
}));
