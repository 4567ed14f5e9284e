import assert from 'node:assert/strict';
import { beforeEach, describe, test } from 'node:test';
import { posApi } from '@persiana/contracts/pos';
import { stockCountsApi } from '@persiana/contracts/stockCounts';
import { listOpenReviews } from '../../support/offlineSales';
import { createProduct, getLots } from '../../support/products';
import { buildReturn } from '../../support/refunds';
import { buildSaleCommand, confirmSale } from '../../support/sales';
import { addMember, createShop } from '../../support/shop';
import {
  adjustStock,
  buildLot,
  countProduct,
  getBranchStock,
  receiveGoods,
  submitAndApproveCount,
} from '../../support/stock';
import { setUpTestServer } from '../../support/testServer';

const server = setUpTestServer();
let shop;

beforeEach(async () => {
  shop = await createShop(server);
});

async function getOnHand(product) {
  return (await getBranchStock(shop, product)).onHand;
}

function buildScanEntry(countId, { variantId }) {
  return { countId, variantId, mode: 'add', quantity: 1000 };
}

describe('counts', () => {
  test('sales before and after a product is counted are not differences', async () => {
    const product = await createProduct(shop, { stock: 10_000 });
    await shop.admin.call(stockCountsApi.startStockCount, { branchId: shop.branchId });
    await confirmSale(shop, [product]);
    const countId = await countProduct(shop, product, 8000);
    await confirmSale(shop, [{ ...product, quantity: 2000 }]);
    await submitAndApproveCount(shop, countId);
    assert.equal(await getOnHand(product), 6000);
  });

  test('a recount after a sale takes a new baseline', async () => {
    const product = await createProduct(shop, { stock: 10_000 });
    await countProduct(shop, product, 10_000);
    await confirmSale(shop, [product]);
    await submitAndApproveCount(shop, await countProduct(shop, product, 9000));
    assert.equal(await getOnHand(product), 9000);
  });

  test('a sale made while a scan waited on the device is not a difference', async () => {
    const product = await createProduct(shop, { stock: 1000 });
    const { id: countId } = await shop.admin.call(stockCountsApi.startStockCount, {
      branchId: shop.branchId,
    });
    const entry = { ...buildScanEntry(countId, product), countedAt: new Date().toISOString() };
    await confirmSale(shop, [product]);
    await shop.admin.call(stockCountsApi.recordCountedQuantity, entry);
    await submitAndApproveCount(shop, countId);
    assert.equal(await getOnHand(product), 0);
  });

  test('an offline sale that arrives after its product was counted is deducted once', async () => {
    const product = await createProduct(shop, { stock: 10_000 });
    const sale = await buildSaleCommand(shop, [product], { isHandedOver: true });
    const countId = await countProduct(shop, product, 9000);
    await shop.admin.call(stockCountsApi.submitStockCount, { countId });
    await shop.admin.call(posApi.confirmSale, sale);
    await shop.admin.call(stockCountsApi.reviewStockCount, { countId, status: 'approved' });
    assert.equal(await getOnHand(product), 9000);
  });

  test('concurrent scans all count', async () => {
    const product = await createProduct(shop);
    const countId = await countProduct(shop, product, 0);
    const entry = buildScanEntry(countId, product);
    await Promise.all(
      [1, 2, 3].map(() => shop.admin.call(stockCountsApi.recordCountedQuantity, entry)),
    );
    const { items } = await shop.admin.call(stockCountsApi.listCountLines, { countId });
    assert.equal(items[0].counted, 3000);
  });

  for (const [isComplete, expected] of [
    [false, 10_000],
    [true, 0],
  ]) {
    test(`an uncounted product ends at ${expected} when isComplete is ${isComplete}`, async () => {
      const uncounted = await createProduct(shop, { stock: 10_000 });
      await submitAndApproveCount(
        shop,
        await countProduct(shop, await createProduct(shop), 1000),
        isComplete,
      );
      assert.equal(await getOnHand(uncounted), expected);
    });
  }

  test('two approvals apply the difference once', async () => {
    const product = await createProduct(shop, { stock: 10_000 });
    const countId = await countProduct(shop, product, 12_000);
    await shop.admin.call(stockCountsApi.submitStockCount, { countId });
    const approveCount = () =>
      shop.admin.request(stockCountsApi.reviewStockCount, { countId, status: 'approved' });
    await Promise.all([approveCount(), approveCount()]);
    assert.equal(await getOnHand(product), 12_000);
  });

  test('only a role that may see costs gets the cost of the differences', async () => {
    const countId = await countProduct(
      shop,
      await createProduct(shop, { stock: 3000, cost: 50_000 }),
      1000,
    );
    const getCost = async (user) =>
      (await user.call(stockCountsApi.getStockCount, { countId })).differenceCost;
    assert.equal(await getCost(shop.admin), -100_000);
    assert.equal(await getCost(await addMember(shop, 'cashier')), null);
  });
});

describe('an offline sale that syncs after a later count was approved', () => {
  /** One unit is sold offline, and a count of `counted` is approved before the sale arrives. */
  async function syncAfterApproval(product, counted) {
    const sale = await buildSaleCommand(shop, [product], { isHandedOver: true });
    const countId = await countProduct(shop, product, counted);
    await submitAndApproveCount(shop, countId);
    await shop.admin.call(posApi.confirmSale, sale);
    return countId;
  }

  for (const counted of [7000, 9000, 10_000, 12_000]) {
    test(`leaves the counted ${counted} on hand`, async () => {
      const product = await createProduct(shop, { stock: 10_000 });
      await syncAfterApproval(product, counted);
      assert.equal(await getOnHand(product), counted);
    });
  }

  test('is no longer a difference of the count', async () => {
    const countId = await syncAfterApproval(await createProduct(shop, { stock: 10_000 }), 9000);
    const count = await shop.admin.call(stockCountsApi.getStockCount, { countId });
    assert.equal(count.differenceCount, 0);
  });

  test('is no shortage when it sold the last unit', async () => {
    await syncAfterApproval(await createProduct(shop, { stock: 1000 }), 0);
    assert.deepEqual(await listOpenReviews(shop), []);
  });

  test('takes nothing from a second batch', async () => {
    const lots = [buildLot('early', 10, 1000), buildLot('late', 90, 5000)];
    const product = await createProduct(shop, { lots });
    await syncAfterApproval(product, 5000);
    const lateLot = (await getLots(shop, product)).find((lot) => lot.batchCode === 'late');
    assert.equal(lateLot.available, 5000);
  });

  test('is no difference of the next count', async () => {
    const product = await createProduct(shop, { stock: 10_000 });
    const sale = await buildSaleCommand(shop, [product], { isHandedOver: true });
    await submitAndApproveCount(shop, await countProduct(shop, product, 9000));
    const nextCountId = await countProduct(shop, product, 9000);
    await shop.admin.call(posApi.confirmSale, sale);
    await submitAndApproveCount(shop, nextCountId);
    assert.equal(await getOnHand(product), 9000);
  });
});

describe('the returned unit of an offline exchange', () => {
  /** One of ten units is sold, comes back in an exchange that stays unsent, and is counted. */
  async function countAfterExchange() {
    const product = await createProduct(shop, { stock: 10_000 });
    const saleId = await confirmSale(shop, [product]);
    const command = await buildSaleCommand(shop, [await createProduct(shop)], {
      exchange: await buildReturn(shop, saleId, { credit: product.price }),
      payments: [],
      isHandedOver: true,
    });
    return { product, command, countId: await countProduct(shop, product, 10_000) };
  }

  test('is added once when it syncs before the count is approved', async () => {
    const { product, command, countId } = await countAfterExchange();
    await shop.admin.call(posApi.confirmSale, command);
    await submitAndApproveCount(shop, countId);
    assert.equal(await getOnHand(product), 10_000);
  });

  test('is added once when it syncs after the count is approved', async () => {
    const { product, command, countId } = await countAfterExchange();
    await submitAndApproveCount(shop, countId);
    await shop.admin.call(posApi.confirmSale, command);
    assert.equal(await getOnHand(product), 10_000);
  });
});

test('an offline sale rung up after a count is deducted', async () => {
  const product = await createProduct(shop, { stock: 10_000 });
  await submitAndApproveCount(shop, await countProduct(shop, product, 9000));
  await confirmSale(shop, [product], { isHandedOver: true });
  assert.equal(await getOnHand(product), 8000);
});

describe('a manual movement between a count and its approval', () => {
  /** A submitted count of a product that has ten units in the system. */
  async function submitCount(counted) {
    const product = await createProduct(shop, { stock: 10_000 });
    const countId = await countProduct(shop, product, counted);
    await shop.admin.call(stockCountsApi.submitStockCount, { countId });
    return { product, countId };
  }

  async function buildApproval(countId, isSameDifference) {
    const { items } = await shop.admin.call(stockCountsApi.listCountOverlaps, { countId });
    const decisions = items.map((overlap) => ({ ...overlap, isSameDifference }));
    return { countId, status: 'approved', decisions };
  }

  for (const [change, isSameDifference, expected] of [
    [-2000, true, 8000],
    [-1000, true, 8000],
    [-3000, true, 7000],
    [-2000, false, 6000],
  ]) {
    test(`a count of 8000 adjusted by ${change} ends at ${expected} when isSameDifference is ${isSameDifference}`, async () => {
      const { product, countId } = await submitCount(8000);
      await adjustStock(shop, product, change);
      const approval = await buildApproval(countId, isSameDifference);
      await shop.admin.call(stockCountsApi.reviewStockCount, approval);
      assert.equal(await getOnHand(product), expected);
    });
  }

  test('goods counted before their receipt was entered are added once', async () => {
    const { product, countId } = await submitCount(15_000);
    await receiveGoods(shop, [{ variantId: product.variantId, quantity: 5000 }]);
    await shop.admin.call(stockCountsApi.reviewStockCount, await buildApproval(countId, true));
    assert.equal(await getOnHand(product), 15_000);
  });

  test('blocks an approval that has no decision on it', async () => {
    const { product, countId } = await submitCount(8000);
    const approval = await buildApproval(countId, true);
    await adjustStock(shop, product, -2000);
    const refusal = await shop.admin.expectRefusal(stockCountsApi.reviewStockCount, approval);
    assert.equal(refusal.code, 'undecided_overlap');
  });

  test('needs no decision when the count found no difference', async () => {
    const { product, countId } = await submitCount(10_000);
    await adjustStock(shop, product, -2000);
    await shop.admin.call(stockCountsApi.reviewStockCount, { countId, status: 'approved' });
    assert.equal(await getOnHand(product), 8000);
  });
});
