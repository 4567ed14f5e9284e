import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { offlineSalesApi } from '@persiana/contracts/offlineSales';
import { posApi } from '@persiana/contracts/pos';
import { refundsApi } from '@persiana/contracts/refunds';
import { getBusinessDate, shiftDate } from '@persiana/domain/time';
import { createCustomer, getBalance } from '../../support/customers';
import { listOpenReviews } from '../../support/offlineSales';
import { changePrice } from '../../support/prices';
import { createProduct, getAvailableStock, getLots } from '../../support/products';
import { createPromotion } from '../../support/promotions';
import { buildReturn, cancelSale, getSale, returnGoods } from '../../support/refunds';
import { closeRegister } from '../../support/registers';
import {
  buildSaleCommand,
  confirmSale,
  ensureRegister,
  getExpectedCash,
  waitForInvoice,
} from '../../support/sales';
import { addMember, createShop } from '../../support/shop';
import { setUpTestServer } from '../../support/testServer';
import { waitUntil } from '../../support/waitUntil';

const server = setUpTestServer();
const CREDIT_NOTE_B = 8;

/** A cash sale of three units at $1000, out of a stock of ten. */
async function recordTestSale(productOptions = {}) {
  const shop = await createShop(server);
  const product = await createProduct(shop, { price: 100_000, stock: 10_000, ...productOptions });
  return { shop, product, saleId: await confirmSale(shop, [{ ...product, quantity: 3000 }]) };
}

/** The credit note as the tax authority received it. */
function waitForCreditNote(shop) {
  return waitUntil(async () => {
    const records = await server.standIns.tax.listAuthorized();
    return records
      .map(({ document }) => document)
      .find(({ sellerCuit, typeCode }) => sellerCuit === shop.cuit && typeCode === CREDIT_NOTE_B);
  });
}

async function getCommission(saleId) {
  const { rows } = await server.pool.query(
    `SELECT sum(l.commission - coalesce((SELECT sum(commission) FROM refund_lines WHERE sale_line_id = l.id), 0))::int AS amount
    FROM sale_lines l WHERE sale_id = $1`,
    [saleId],
  );
  return rows[0].amount;
}

test('scenario: a return refunds what was paid after a coupon, not the new price', async () => {
  const shop = await createShop(server);
  const seller = await addMember(shop, 'salesperson', { commissionRate: 1000 });
  const product = await createProduct(shop, { price: 500_000 });
  await createPromotion(shop, { code: 'MIL', benefit: { type: 'fixed', amount: 100_000 } });
  const saleId = await confirmSale(shop, [{ ...product, quantity: 2000 }], {
    sellerId: seller.id,
    couponCode: 'MIL',
    payments: [{ method: 'cash', amount: 900_000 }],
  });
  assert.equal(await getCommission(saleId), 74_380);

  await changePrice(shop, product, 600_000);
  await returnGoods(shop, saleId);

  const { total, net, vat } = await waitForCreditNote(shop);
  assert.deepEqual({ total, net, vat }, { total: 450_000, net: 371_901, vat: 78_099 });
  assert.equal(await getCommission(saleId), 37_190);
});

test('a return takes its cash from the register', async () => {
  const { shop, saleId } = await recordTestSale();
  await returnGoods(shop, saleId);
  assert.equal(await getExpectedCash(shop.admin, shop.branchId), 200_000);
});

test('returned goods go back to the lots they came from', async () => {
  const today = getBusinessDate();
  const { shop, product, saleId } = await recordTestSale({
    lots: [
      { batchCode: 'L1', expiry: shiftDate(today, 30), quantity: 2000 },
      { batchCode: 'L2', expiry: shiftDate(today, 300), quantity: 5000 },
    ],
  });
  await returnGoods(shop, saleId, { quantity: 1000 });
  await returnGoods(shop, saleId, { quantity: 2000 });
  const lots = (await getLots(shop, product)).map((lot) => [lot.batchCode, lot.available]);
  assert.deepEqual(Object.fromEntries(lots), { L1: 2000, L2: 5000 });
});

test('a repeated return is applied once', async () => {
  const { shop, product, saleId } = await recordTestSale();
  const options = { commandId: randomUUID() };
  await Promise.all([returnGoods(shop, saleId, options), returnGoods(shop, saleId, options)]);
  assert.equal(await getAvailableStock(shop, product), 8000);
});

test('two managers cannot return the same units at once', async () => {
  const { shop, saleId } = await recordTestSale();
  const managers = [shop.admin, await addMember(shop, 'manager')];
  const command = await buildReturn(shop, saleId, { quantity: 2000, method: 'transfer' });
  const replies = await Promise.all(
    managers.map((user) => user.request(refundsApi.returnGoods, command)),
  );
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 422]);
});

test('a return of a sale on account lowers the balance', async () => {
  const shop = await createShop(server);
  const customer = await createCustomer(shop, { creditLimit: 1_000_000 });
  const product = await createProduct(shop, { price: 100_000 });
  const saleId = await confirmSale(shop, [{ ...product, quantity: 3000 }], {
    customerId: customer.id,
    payments: [{ method: 'account', amount: 300_000 }],
  });
  await returnGoods(shop, saleId);
  assert.equal(await getBalance(shop, customer), 200_000);
});

async function getRefusalCode(shop, saleId, options = {}) {
  const command = await buildReturn(shop, saleId, options);
  return (await shop.admin.expectRefusal(refundsApi.returnGoods, command)).code;
}

test('a final consumer cannot be refunded on account', async () => {
  const { shop, saleId } = await recordTestSale();
  assert.equal(await getRefusalCode(shop, saleId, { method: 'account' }), 'customer_required');
});

test('a cash refund needs an open register', async () => {
  const { shop, saleId } = await recordTestSale();
  await closeRegister(shop.admin, shop.branchId);
  assert.equal(await getRefusalCode(shop, saleId), 'register_closed');
});

test('a cash refund cannot exceed what the register holds', async () => {
  const { shop, saleId } = await recordTestSale();
  await closeRegister(shop.admin, shop.branchId);
  await ensureRegister(shop.admin, shop.branchId, 99_999);
  assert.equal(await getRefusalCode(shop, saleId), 'insufficient_cash');
});

test('a cancellation reverses only what was not returned before', async () => {
  const { shop, product, saleId } = await recordTestSale();
  await returnGoods(shop, saleId);
  assert.equal((await cancelSale(shop, saleId)).total, 200_000);
  assert.equal(await getAvailableStock(shop, product), 10_000);
  assert.equal((await getSale(shop, saleId)).status, 'cancelled');
});

test('a cancelled sale takes no return', async () => {
  const { shop, saleId } = await recordTestSale();
  await cancelSale(shop, saleId);
  assert.equal(await getRefusalCode(shop, saleId), 'invalid_transition');
});

test('cancelling a sale with an authorized invoice issues a credit note', async () => {
  const { shop, saleId } = await recordTestSale();
  await waitForInvoice(shop, saleId);
  await cancelSale(shop, saleId);
  assert.equal((await waitForCreditNote(shop)).total, 300_000);
});

test('cancelling a sale voids its unsent invoice', async () => {
  server.standIns.switches.tax.mode = 'fail';
  const { shop, saleId } = await recordTestSale();
  await cancelSale(shop, saleId);
  assert.equal((await getSale(shop, saleId)).invoice.status, 'voided');
});

test('cancelling a sale gives back the use of its coupon', async () => {
  const shop = await createShop(server);
  const product = await createProduct(shop, { price: 100_000 });
  await createPromotion(shop, {
    code: 'UNICO',
    maxUses: 1,
    benefit: { type: 'fixed', amount: 10_000 },
  });
  const options = { couponCode: 'UNICO', payments: [{ method: 'cash', amount: 90_000 }] };
  await cancelSale(shop, await confirmSale(shop, [product], options));
  await assert.doesNotReject(confirmSale(shop, [product], options));
});

/** Requests the exchange of one $1000 unit for one unit of a new product. */
async function requestExchange(
  { shop, saleId },
  { price, stock, payments = [], credit = 100_000 },
) {
  const exchange = await buildReturn(shop, saleId, { credit });
  const replacement = await createProduct(shop, { name: 'Termo', price, stock });
  const command = await buildSaleCommand(shop, [replacement], { exchange, payments });
  return shop.admin.request(posApi.confirmSale, command);
}

test('an exchange for dearer goods charges only the difference', async () => {
  const sale = await recordTestSale();
  await requestExchange(sale, { price: 150_000, payments: [{ method: 'cash', amount: 50_000 }] });
  assert.equal(await getExpectedCash(sale.shop.admin, sale.shop.branchId), 350_000);
});

test('an exchange for cheaper goods refunds the difference', async () => {
  const sale = await recordTestSale();
  await requestExchange(sale, { price: 70_000 });
  assert.equal(await getExpectedCash(sale.shop.admin, sale.shop.branchId), 270_000);
});

/** Sends, as a device's queue would, an exchange of $1000 in goods for a product at `price`. */
async function sendQueuedExchange(shop, exchange, { price = 150_000, user = shop.admin } = {}) {
  const replacement = await createProduct(shop, { name: 'Termo', price });
  const payments = price > 100_000 ? [{ method: 'cash', amount: price - 100_000 }] : [];
  return confirmSale(shop, [replacement], { exchange, payments, user, isHandedOver: true });
}

/** A queued exchange whose original sale was cancelled before it arrived. */
async function createRefusedExchange(options = {}) {
  const { shop, saleId } = await recordTestSale();
  const exchange = await buildReturn(shop, saleId, { credit: 100_000 });
  await cancelSale(shop, saleId);
  return { shop, saleId: await sendQueuedExchange(shop, exchange, options) };
}

test('a queued exchange restocks the returned goods once', async () => {
  const { shop, product, saleId } = await recordTestSale();
  await sendQueuedExchange(shop, await buildReturn(shop, saleId, { credit: 100_000 }));
  assert.equal(await getAvailableStock(shop, product), 8000);
});

test('a queued exchange whose return is refused is held at the amount paid', async () => {
  const { shop } = await createRefusedExchange();
  const [{ status, findings }] = await listOpenReviews(shop);
  assert.deepEqual([status, findings[0].kind], ['held', 'return_refused']);
  assert.equal(await getExpectedCash(shop.admin, shop.branchId), 50_000);
});

for (const status of ['accepted', 'reversed']) {
  test(`a held exchange with nothing paid can be ${status}`, async () => {
    const { shop, saleId } = await createRefusedExchange({ price: 100_000 });
    await shop.admin.call(offlineSalesApi.resolveSaleReview, { saleId, status });
    assert.deepEqual(await listOpenReviews(shop), []);
  });
}

test("a queued exchange without a manager's authorization returns nothing", async () => {
  const { shop, product, saleId } = await recordTestSale();
  const exchange = await buildReturn(shop, saleId, { credit: 100_000 });
  await sendQueuedExchange(shop, exchange, { user: await addMember(shop, 'cashier') });
  assert.equal(await getAvailableStock(shop, product), 7000);
});

test('an exchange whose new sale is refused returns nothing', async () => {
  const sale = await recordTestSale();
  const { body } = await requestExchange(sale, { price: 100_000, stock: 0 });
  assert.equal(body.error.code, 'insufficient_stock');
  assert.deepEqual((await getSale(sale.shop, sale.saleId)).refunds, []);
});

test('an exchange cannot claim more credit than the goods are worth', async () => {
  const { body } = await requestExchange(await recordTestSale(), {
    price: 200_000,
    credit: 200_000,
  });
  assert.equal(body.error.code, 'credit_changed');
});
