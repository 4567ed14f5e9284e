/** Goods that the customer got through a swap or an exchange. */
import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { refundsApi } from '@persiana/contracts/refunds';
import { salesApi } from '@persiana/contracts/sales';
import { createCustomer, getBalance, getProfile } from '../../support/customers';
import { createProduct } from '../../support/products';
import {
  buildReturn,
  buildSwap,
  cancelSale,
  createShirts,
  getSale,
  returnGoods,
} from '../../support/refunds';
import { confirmSale } from '../../support/sales';
import { createShop } from '../../support/shop';
import { setUpTestServer } from '../../support/testServer';

const server = setUpTestServer();
let shop;
let customer;
let shirts;

beforeEach(async () => {
  shop = await createShop(server);
  customer = await createCustomer(shop, { creditLimit: 1_000_000 });
  shirts = await createShirts(shop);
});

/** Sells a $1000 shirt in size S to the customer. */
function sellShirt(method) {
  const payments = [{ method, amount: 100_000 }];
  return confirmSale(shop, [shirts.small], { customerId: customer.id, payments });
}

/** Resolves with the id of the new sale. */
async function swapShirt(saleId, replacement = shirts.medium) {
  const swap = await buildSwap(shop, saleId, replacement);
  return (await shop.admin.call(refundsApi.swapVariants, swap)).saleId;
}

/** Exchanges the shirt for a product of `price`, and resolves with the id of the new sale. */
async function exchangeShirt(saleId, price, overrides = {}) {
  return confirmSale(shop, [await createProduct(shop, { price })], {
    customerId: customer.id,
    exchange: await buildReturn(shop, saleId, { credit: 100_000 }),
    payments: [],
    ...overrides,
  });
}

for (const method of ['account', 'terminal', 'transfer', 'cash']) {
  test(`swapped goods that were paid by ${method} are refunded that way`, async () => {
    const { payments } = await returnGoods(shop, await swapShirt(await sellShirt(method)));
    assert.deepEqual(payments, [{ method, amount: 100_000 }]);
  });
}

test('returning goods that were swapped twice clears their debt', async () => {
  const firstSwapId = await swapShirt(await sellShirt('account'));
  await returnGoods(shop, await swapShirt(firstSwapId, shirts.small));
  assert.equal(await getBalance(shop, customer), 0);
});

test('cancelling an exchange gives back in cash only the difference paid in cash', async () => {
  const saleId = await exchangeShirt(await sellShirt('account'), 150_000, {
    payments: [{ method: 'cash', amount: 50_000 }],
  });
  assert.deepEqual((await cancelSale(shop, saleId)).payments, [
    { method: 'account', amount: 100_000 },
    { method: 'cash', amount: 50_000 },
  ]);
});

test('returning the cheaper goods of an exchange clears the rest of the debt', async () => {
  await returnGoods(shop, await exchangeShirt(await sellShirt('account'), 60_000));
  assert.equal(await getBalance(shop, customer), 0);
});

test('a payment that a swap inherited is not refunded by the first sale too', async () => {
  const saleId = await confirmSale(shop, [{ ...shirts.small, quantity: 2000 }], {
    payments: [
      { method: 'terminal', amount: 100_000 },
      { method: 'cash', amount: 100_000 },
    ],
  });
  await swapShirt(saleId);
  assert.deepEqual((await returnGoods(shop, saleId)).payments, [
    { method: 'cash', amount: 100_000 },
  ]);
});

test('goods sold on account are not exchanged under another customer', async () => {
  const saleId = await sellShirt('account');
  await assert.rejects(exchangeShirt(saleId, 100_000, { customerId: null }), /mismo cliente/);
});

test('a swap changes no total of the sales history', async () => {
  await swapShirt(await sellShirt('cash'));
  assert.deepEqual(await shop.admin.call(salesApi.getSalesTotals), {
    count: 1,
    total: 100_000,
    refundedTotal: 0,
  });
});

test('a swap is not another purchase of its customer', async () => {
  await swapShirt(await sellShirt('cash'));
  assert.equal((await getProfile(shop, customer)).purchaseCount, 1);
});

test('the swap of free goods is marked as a swap', async () => {
  const saleId = await confirmSale(shop, [shirts.small], {
    manualDiscount: { type: 'percent', rate: 10_000 },
    payments: [],
  });
  assert.equal((await getSale(shop, await swapShirt(saleId))).isSwap, true);
});
