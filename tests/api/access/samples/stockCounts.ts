import { stockCountsApi } from '@persiana/contracts/stockCounts';
import { createProduct } from '../../../support/products';
import { countProduct } from '../../../support/stock';
import { defineBranchSample, defineBusinessSample } from '../sample';

/** A sample on a new count with one line. `buildInput` adds to its `countId`. */
function defineCountSample(buildInput = (_count) => ({})) {
  return defineBranchSample(async ({ shop }) => {
    await shop.server.pool.query(
      "UPDATE stock_counts SET status = 'cancelled' WHERE branch_id = $1",
      [shop.branchId],
    );
    const { variantId } = await createProduct(shop);
    const countId = await countProduct(shop, { variantId }, 1000);
    return { countId, ...(await buildInput({ shop, countId, variantId })) };
  });
}

export const listStockCounts = defineBusinessSample();
export const startStockCount = defineBranchSample();
export const getStockCount = defineCountSample();
export const listCountLines = defineCountSample();
export const listCountOverlaps = defineCountSample();
export const submitStockCount = defineCountSample();
export const reviewStockCount = defineCountSample(() => ({ status: 'cancelled' }));
export const recordCountedQuantity = defineCountSample(({ variantId }) => ({
  variantId,
  mode: 'add',
  quantity: 1000,
}));

export const removeCountLine = defineCountSample(async ({ shop, countId }) => {
  const { items } = await shop.admin.call(stockCountsApi.listCountLines, { countId });
  return { lineId: items[0].id };
});
