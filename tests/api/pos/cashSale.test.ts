import assert from 'node:assert/strict';
import { test } from 'node:test';
import { businessApi } from '@persiana/contracts/business';
import { dashboardApi } from '@persiana/contracts/dashboard';
import { posApi } from '@persiana/contracts/pos';
import { getBusinessDate, shiftDate } from '@persiana/domain/time';
import { createProduct, getAvailableStock, getLots } from '../../support/products';
import {
  buildSaleCommand,
  confirmSale,
  ensureRegister,
  getExpectedCash,
} from '../../support/sales';
import { addMember, createShop } from '../../support/shop';
import { setUpTestServer } from '../../support/testServer';

const server = setUpTestServer();

test('expected cash rises by the total, not by the cash handed over', async () => {
  const shop = await createShop(server);
  await ensureRegister(shop.admin, shop.branchId, 500_000);
  await confirmSale(shop, [await createProduct(shop, { price: 750_000 })], {
    payments: [{ method: 'cash', amount: 750_000, tendered: 1_000_000 }],
  });
  assert.equal(await getExpectedCash(shop.admin, shop.branchId), 1_250_000);
});

test('a sale takes the earliest unexpired lots first', async () => {
  const shop = await createShop(server);
  const today = getBusinessDate();
  const product = await createProduct(shop, {
    lots: [
      { batchCode: 'L0', quantity: 4000, expiry: shiftDate(today, -2) },
      { batchCode: 'L1', quantity: 2000, expiry: shiftDate(today, 30) },
      { batchCode: 'L2', quantity: 5000, expiry: shiftDate(today, 365) },
    ],
  });
  await confirmSale(shop, [{ ...product, quantity: 3000 }]);
  const lots = await getLots(shop, product);
  assert.deepEqual(Object.fromEntries(lots.map((lot) => [lot.batchCode, lot.available])), {
    L0: 4000,
    L2: 4000,
  });
});

test('of two tills selling the last unit, one is refused', async () => {
  const shop = await createShop(server);
  const product = await createProduct(shop, { stock: 1000 });
  const replies = await Promise.all(
    [shop.admin, await addMember(shop, 'cashier')].map(async (user) =>
      user.request(posApi.confirmSale, await buildSaleCommand(shop, [product], { user })),
    ),
  );
  assert.deepEqual(replies.map((reply) => reply.status).sort(), [200, 422]);
  assert.equal(await getAvailableStock(shop, product), 0);
});

test('a refused sale can be sent again once negative stock is allowed', async () => {
  const shop = await createShop(server);
  const product = await createProduct(shop, { stock: 0 });
  const command = await buildSaleCommand(shop, [product]);
  const refusal = await shop.admin.expectRefusal(posApi.confirmSale, command);
  assert.equal(refusal.message, 'No hay stock de Yerba 1 kg.');

  await shop.admin.call(businessApi.setNegativeStockPolicy, { allowsNegativeStock: true });
  await shop.admin.call(posApi.confirmSale, command);
  assert.equal(await getAvailableStock(shop, product), -1000);
});

test('a repeated sale moves stock once', async () => {
  const shop = await createShop(server);
  const product = await createProduct(shop, { stock: 5000 });
  const command = await buildSaleCommand(shop, [product]);
  await Promise.all([1, 2, 3].map(() => shop.admin.call(posApi.confirmSale, command)));
  assert.equal(await getAvailableStock(shop, product), 4000);
});

test('a price other than the list price is refused', async () => {
  const shop = await createShop(server);
  const command = await buildSaleCommand(shop, [{ ...(await createProduct(shop)), price: 1 }]);
  assert.equal((await shop.admin.expectRefusal(posApi.confirmSale, command)).code, 'price_changed');
});

test('payments that do not add up to the total are refused', async () => {
  const shop = await createShop(server);
  const command = await buildSaleCommand(shop, [await createProduct(shop, { price: 1000 })], {
    payments: [{ method: 'cash', amount: 999 }],
  });
  const refusal = await shop.admin.expectRefusal(posApi.confirmSale, command);
  assert.equal(refusal.code, 'payment_mismatch');
});

test("a cashier's dashboard counts only their own sales and register", async () => {
  const shop = await createShop(server);
  const cashier = await addMember(shop, 'cashier');
  const product = await createProduct(shop, { price: 1000 });
  await confirmSale(shop, [{ ...product, quantity: 2000 }]);
  await confirmSale(shop, [product], { user: cashier });

  const { branches, openRegisters } = await cashier.call(dashboardApi.getDashboard);
  assert.deepEqual([branches[0].salesTotal, openRegisters.length], [1000, 1]);
});
