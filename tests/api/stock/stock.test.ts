import assert from 'node:assert/strict';
import { beforeEach, describe, test } from 'node:test';
import { stockApi } from '@persiana/contracts/stock';
import { sweepLowStockJob } from '@persiana/server/modules/stock/refreshLowStockAlerts';
import { createAcceptedOrder } from '../../support/orders';
import { createProduct } from '../../support/products';
import { confirmSale, ensureRegister } from '../../support/sales';
import { createShop } from '../../support/shop';
import { adjustStock, buildAdjustment, buildLot } from '../../support/stock';
import { setUpTestServer } from '../../support/testServer';

const server = setUpTestServer();
let shop;

async function resetShop() {
  shop = await createShop(server);
}

async function listLowStock() {
  return (await shop.admin.call(stockApi.listLowStockAlerts)).items;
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

  test("each change of a lot is audited with the lot's totals before and after", async () => {
    const product = await createProduct(shop, { name: 'Yerba', lots: [buildLot('L1', 30, 5000)] });
    await confirmSale(shop, [{ ...product, quantity: 2000 }]);
    await createAcceptedOrder(shop, [product]);

    const { rows } = await server.pool.query(
      `SELECT action, label, before, after FROM audit_events
       WHERE entity = 'stockLot' AND branch_id = $1 AND user_id = $2 ORDER BY id`,
      [shop.branchId, shop.admin.id],
    );
    const label = 'Yerba · L1';
    assert.deepEqual(rows, [
      {
        action: 'create',
        label,
        before: null,
        after: { quantity: 5000, reserved: 0, reason: 'initial' },
      },
      {
        action: 'update',
        label,
        before: { quantity: 5000, reserved: 0 },
        after: { quantity: 3000, reserved: 0, reason: 'sale' },
      },
      {
        action: 'update',
        label,
        before: { quantity: 3000, reserved: 0 },
        after: { quantity: 3000, reserved: 1000, reason: 'reservation' },
      },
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
