import assert from 'node:assert/strict';
import { beforeEach, describe, test } from 'node:test';
import { posApi } from '@persiana/contracts/pos';
import { stockApi } from '@persiana/contracts/stock';
import { stockCountsApi } from '@persiana/contracts/stockCounts';
import { sweepLowStockJob } from '@persiana/server/modules/stock/refreshLowStockAlerts';
import { createAcceptedOrder } from '../../support/orders';
import { createProduct } from '../../support/products';
import { buildSaleCommand, confirmSale, ensureRegister } from '../../support/sales';
import { addMember, createShop } from '../../support/shop';
import {
  adjustStock,
  buildAdjustment,
  buildLot,
  countProduct,
  getBranchStock,
  submitAndApprove,
} from '../../support/stock';
import { setUpTestServer } from '../../support/testServer';

const server = setUpTestServer();
let shop;

async function resetShop() {
  shop = await createShop(server);
}

async function listLowStock() {
  return (await shop.admin.call(stockApi.listLowStockAlerts)).items;
}

async function getOnHand(product) {
  return (await getBranchStock(shop, product)).onHand;
}

describe('batches and adjustments', () => {
  beforeEach(resetShop);

  test('a sale skips the expired lot, which can then be written off', async () => {
    const expiredLot = buildLot('L0', -10, 4000);
    const product = await createProduct(shop, {
      lots: [expiredLot, buildLot('L1', 30, 2000), buildLot('L2', 365, 5000)],
    });
    await confirmSale(shop, [{ ...product, quantity: 3000 }]);
    await adjustStock(shop, product, -4000, { ...expiredLot, reason: 'expired' });

    const { items } = await shop.admin.call(stockApi.listStockMovements, {
      branchId: shop.branchId,
      variantId: product.variantId,
    });
    const removals = items
      .filter(({ quantity }) => quantity < 0)
      .map(({ batchCode, reason, quantity }) => [batchCode, reason, quantity]);
    assert.deepEqual(removals.sort(), [
      ['L0', 'expired', -4000],
      ['L1', 'sale', -2000],
      ['L2', 'sale', -1000],
    ]);
  });

  test('available stock leaves out reserved and expired units', async () => {
    const product = await createProduct(shop, {
      lots: [buildLot('L0', -10, 4000), { quantity: 6000 }],
    });
    await createAcceptedOrder(shop, [product]);
    const [{ onHand, reserved, available }] = (await shop.admin.call(stockApi.listStock)).items;
    assert.deepEqual(
      { onHand, reserved, available },
      { onHand: 10_000, reserved: 1000, available: 5000 },
    );
  });

  test('an adjustment cannot remove reserved units', async () => {
    const product = await createProduct(shop, { stock: 2000 });
    await createAcceptedOrder(shop, [product]);
    const refusal = await shop.admin.expectRefusal(
      stockApi.adjustStock,
      buildAdjustment(shop, product, -2000),
    );
    assert.match(refusal.fields.quantity, /1 en reserva/);
  });

  test('an adjustment cannot leave a fraction of a unit', async () => {
    const adjustment = buildAdjustment(shop, await createProduct(shop), 500);
    assert.equal(
      (await shop.admin.expectRefusal(stockApi.adjustStock, adjustment)).code,
      'fractional_quantity',
    );
  });
});

describe('alerts', () => {
  beforeEach(resetShop);

  test('further sales under the minimum raise no new alert', async () => {
    const product = await createProduct(shop, { stock: 4000, minimum: 3000 });
    await confirmSale(shop, [product]);
    const [alert] = await listLowStock();
    await confirmSale(shop, [product]);
    assert.deepEqual(await listLowStock(), [{ ...alert, available: 2000 }]);
  });

  test('an alert clears above the minimum and fires again at the next crossing', async () => {
    const product = await createProduct(shop, { stock: 3000, minimum: 3000 });
    const [firstAlert] = await listLowStock();
    await adjustStock(shop, product, 1000);
    assert.deepEqual(await listLowStock(), []);
    await confirmSale(shop, [product]);
    assert.ok((await listLowStock())[0].alertedAt > firstAlert.alertedAt);
  });

  test('a reservation can cross the minimum', async () => {
    await createAcceptedOrder(shop, [await createProduct(shop, { stock: 4000, minimum: 3000 })]);
    assert.equal((await listLowStock()).length, 1);
  });

  test('concurrent changes to different lots leave the alert in step with the stock', async () => {
    const product = await createProduct(shop, { stock: 1000, minimum: 4000 });
    await Promise.all(
      ['A', 'B', 'C', 'D'].map((batchCode) => adjustStock(shop, product, 1000, { batchCode })),
    );
    assert.deepEqual(await listLowStock(), []);
  });

  test('removing the minimum removes its alert', async () => {
    const { variantId } = await createProduct(shop, { stock: 1000, minimum: 3000 });
    await shop.admin.call(stockApi.setStockMinimum, {
      branchId: shop.branchId,
      variantId,
      minimum: null,
    });
    assert.deepEqual(await listLowStock(), []);
  });

  test('the nightly sweep alerts on stock that expired', async () => {
    const { variantId } = await createProduct(shop, {
      lots: [{ ...buildLot('L1', 2, 9000), minimum: 3000 }],
    });
    await server.pool.query('UPDATE stock_lots SET expiry = expiry - 5 WHERE variant_id = $1', [
      variantId,
    ]);
    await sweepLowStockJob.run(server.runtime);
    assert.equal((await listLowStock())[0].available, 0);
  });

  test('a sale evaluates alerts only for a product that has a minimum', async (context) => {
    const plainProduct = await createProduct(shop);
    const watchedProduct = await createProduct(shop, { minimum: 1000 });
    await ensureRegister(shop.admin, shop.branchId);
    const { mock } = context.mock.method(server.runtime.sequelize, 'query');
    const countAlertStatements = () =>
      mock.calls.filter((call) => String(call.arguments[0]).includes('alerted_at')).length;

    await confirmSale(shop, [plainProduct]);
    assert.equal(countAlertStatements(), 0);
    await confirmSale(shop, [watchedProduct]);
    assert.equal(countAlertStatements(), 1);
  });

  test('expiry alerts list expired and soon-expiring lots, earliest first', async () => {
    await createProduct(shop, {
      lots: [buildLot('far', 60, 1000), buildLot('soon', 10, 1000), buildLot('past', -3, 1000)],
    });
    const { items } = await shop.admin.call(stockApi.listExpiryAlerts);
    assert.deepEqual(
      items.map((alert) => alert.batchCode),
      ['past', 'soon'],
    );
  });
});

function buildScanEntry(countId, { variantId }) {
  return { countId, variantId, mode: 'add', quantity: 1000 };
}

describe('counts', () => {
  beforeEach(resetShop);

  test('sales before and after a product is counted are not differences', async () => {
    const product = await createProduct(shop, { stock: 10_000 });
    await shop.admin.call(stockCountsApi.startStockCount, { branchId: shop.branchId });
    await confirmSale(shop, [product]);
    const countId = await countProduct(shop, product, 8000);
    await confirmSale(shop, [{ ...product, quantity: 2000 }]);
    await submitAndApprove(shop, countId);
    assert.equal(await getOnHand(product), 6000);
  });

  test('a recount after a sale takes a new baseline', async () => {
    const product = await createProduct(shop, { stock: 10_000 });
    await countProduct(shop, product, 10_000);
    await confirmSale(shop, [product]);
    await submitAndApprove(shop, await countProduct(shop, product, 9000));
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
    await submitAndApprove(shop, countId);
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
      await submitAndApprove(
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
