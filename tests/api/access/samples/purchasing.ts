import { randomUUID } from 'node:crypto';
import { purchasingApi } from '@persiana/contracts/purchasing';
import { createProduct } from '../../../support/products';
import * as stock from '../../../support/stock';
import { defineBranchSample, defineBusinessSample } from '../sample';

function buildSupplier() {
  return { name: `Proveedor ${randomUUID()}` };
}

async function insertSupplier(shop) {
  return (await shop.admin.call(purchasingApi.createSupplier, buildSupplier())).id;
}

async function buildLines(shop) {
  const { variantId } = await createProduct(shop, { cost: 50_000 });
  return [{ variantId, quantity: 1000, unitCost: 60_000 }];
}

export const listSuppliers = defineBusinessSample();
export const createSupplier = defineBusinessSample(buildSupplier);
export const listGoodsReceipts = defineBranchSample();
export const listRestockItems = defineBranchSample();

export const updateSupplier = defineBusinessSample(async ({ shop }) => ({
  ...buildSupplier(),
  supplierId: await insertSupplier(shop),
  version: 0,
}));

export const receiveGoods = defineBranchSample(async ({ shop }) => ({
  branchId: shop.branchId,
  supplierId: await insertSupplier(shop),
  lines: await buildLines(shop),
}));

export const getGoodsReceipt = defineBranchSample(async ({ shop }) => ({
  receiptId: (await stock.receiveGoods(shop, await buildLines(shop))).id,
}));

export const repriceReceivedGoods = defineBranchSample(async ({ shop }) => {
  const { id, lines } = await stock.receiveGoods(shop, await buildLines(shop));
  return { receiptId: id, prices: [{ variantId: lines[0].variantId, price: 120_000 }] };
});
