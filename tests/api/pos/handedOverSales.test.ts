import assert from 'node:assert/strict';
import { test } from 'node:test';
import { offlineSalesApi } from '@persiana/contracts/offlineSales';
import { posApi } from '@persiana/contracts/pos';
import { promotionsApi } from '@persiana/contracts/promotions';
import { registersApi } from '@persiana/contracts/registers';
import { salesApi } from '@persiana/contracts/sales';
import { createCustomer } from '../../support/customers';
import { createHeldSale, listOpenReviews, listRecordedSales } from '../../support/offlineSales';
import { changePrice } from '../../support/prices';
import { createProduct, getAvailableStock } from '../../support/products';
import { createPromotion } from '../../support/promotions';
import { buildReturn, cancelSale } from '../../support/refunds';
import { closeRegister, getShift } from '../../support/registers';
import {
  buildSaleCommand,
  confirmSale,
  ensureRegister,
  getExpectedCash,
} from '../../support/sales';
import { addMember, createShop } from '../../support/shop';
import { setUpTestServer } from '../../support/testServer';

const server = setUpTestServer();
const DISCOUNTED_PAYMENTS = [{ method: 'cash', amount: 90_000 }];

/** `handOver` sends a cashier's offline sale of one $1000 product, and describes how it was recorded. */
async function setUpTill(productOptions = {}) {
  const shop = await createShop(server);
  const user = await addMember(shop, 'cashier');
  const product = await createProduct(shop, { price: 100_000, ...productOptions });
  const buildCommand = ({ price = product.price, ...options } = {}) =>
    buildSaleCommand(shop, [{ ...product, price }], { user, isHandedOver: true, ...options });

  async function handOver(options?) {
    const { saleId } = await user.call(posApi.confirmSale, await buildCommand(options));
    const { total, invoice } = await user.call(salesApi.getSale, { saleId });
    const review = (await listOpenReviews(shop)).find(({ id }) => id === saleId);
    const findings = review?.findings.map(({ kind }) => kind) ?? [];
    return { total, hasInvoice: invoice !== null, findings };
  }
  return { shop, user, product, buildCommand, handOver };
}

const describeInvoiced = (total, ...findings) => ({ total, hasInvoice: true, findings });
const describeHeld = (total, ...findings) => ({ total, hasInvoice: false, findings });

test('a sale that breaks no rule needs no review', async () => {
  const { handOver } = await setUpTill();
  assert.deepEqual(await handOver(), describeInvoiced(100_000));
});

test('handing over a sale that the server already has records nothing more', async () => {
  const { shop, user, buildCommand } = await setUpTill();
  const command = await buildCommand();
  await user.call(posApi.confirmSale, { ...command, isHandedOver: false });
  await user.call(posApi.confirmSale, command);
  assert.equal((await listRecordedSales(shop)).length, 1);
});

test('missing stock is a breach', async () => {
  const { handOver } = await setUpTill({ stock: 0 });
  assert.deepEqual(await handOver(), describeInvoiced(100_000, 'insufficient_stock'));
});

test('a passed credit limit is a breach', async () => {
  const { shop, handOver } = await setUpTill();
  const { id: customerId } = await createCustomer(shop, { creditLimit: 1 });
  const result = await handOver({ customerId, payments: [{ method: 'account', amount: 100_000 }] });
  assert.deepEqual(result, describeInvoiced(100_000, 'credit_limit'));
});

test('a coupon that ran out is a breach', async () => {
  const { shop, handOver } = await setUpTill();
  await createPromotion(shop, { code: 'UNAVEZ', maxUses: 1 });
  const sale = { couponCode: 'UNAVEZ', payments: DISCOUNTED_PAYMENTS };
  await handOver(sale);
  assert.deepEqual(await handOver(sale), describeInvoiced(90_000, 'coupon_refused'));
});

test('a price that has since changed is kept, as a breach', async () => {
  const { shop, product, handOver } = await setUpTill();
  await changePrice(shop, product, 120_000);
  assert.deepEqual(await handOver(), describeInvoiced(100_000, 'price_changed'));
});

test('a promotion that ended after the till cached it still applies', async () => {
  const { shop, user, handOver } = await setUpTill();
  const promotion = await createPromotion(shop);
  const { listedAt } = await user.call(promotionsApi.listCounterPromotions);
  await shop.admin.call(promotionsApi.archivePromotion, { promotionId: promotion.id });
  const result = await handOver({ promotionsListedAt: listedAt, payments: DISCOUNTED_PAYMENTS });
  assert.deepEqual(result, describeInvoiced(90_000));
});

test('a price that was never in force is held', async () => {
  const { handOver } = await setUpTill();
  assert.deepEqual(await handOver({ price: 100 }), describeHeld(100, 'unknown_price'));
});

test('a discount without permission is held', async () => {
  const { handOver } = await setUpTill();
  const manualDiscount = { type: 'percent', rate: 1000 };
  const result = await handOver({ manualDiscount, payments: DISCOUNTED_PAYMENTS });
  assert.deepEqual(result, describeHeld(90_000, 'override_required'));
});

test('an unexplained total is held at what was charged', async () => {
  const { handOver } = await setUpTill();
  assert.deepEqual(
    await handOver({ payments: DISCOUNTED_PAYMENTS }),
    describeHeld(90_000, 'unknown_total'),
  );
});

test('a time outside the shift is held', async () => {
  const { handOver } = await setUpTill();
  assert.deepEqual(
    await handOver({ soldAt: '2001-01-01T00:00:00.000Z' }),
    describeHeld(100_000, 'outside_shift'),
  );
});

test('a late sale recomputes its closed shift', async () => {
  const { shop, user, buildCommand } = await setUpTill();
  const command = await buildCommand();
  await closeRegister(user, shop.branchId);
  await user.call(posApi.confirmSale, command);
  const shift = await user.call(registersApi.getRegister, { registerId: command.registerId });
  assert.equal(shift.expected.cash, 100_000);
});

test("a sale that a manager sends goes to its cashier's register", async () => {
  const { shop, user, buildCommand } = await setUpTill();
  await (await addMember(shop, 'manager')).call(posApi.confirmSale, await buildCommand());
  assert.equal(await getExpectedCash(user, shop.branchId), 100_000);
});

test("a sale that a manager sends is checked against its cashier's role", async () => {
  const { shop, buildCommand } = await setUpTill();
  const manualDiscount = { type: 'percent', rate: 1000 };
  await shop.admin.call(
    posApi.confirmSale,
    await buildCommand({ manualDiscount, payments: DISCOUNTED_PAYMENTS }),
  );
  assert.equal((await listOpenReviews(shop))[0].status, 'held');
});

test("a cashier cannot send another cashier's sale", async () => {
  const { shop, buildCommand } = await setUpTill();
  const other = await addMember(shop, 'cashier');
  assert.equal((await other.expectRefusal(posApi.confirmSale, await buildCommand())).status, 403);
});

test('accepting a held sale invoices it', async () => {
  const { shop, product } = await setUpTill();
  const saleId = await createHeldSale(shop, product);
  await shop.admin.call(offlineSalesApi.resolveSaleReview, { saleId, status: 'accepted' });
  assert.equal((await shop.admin.call(salesApi.getSale, { saleId })).invoice.total, 50_000);
});

test('reversing a held sale restores its stock and its drawer', async () => {
  const { shop, product } = await setUpTill({ stock: 1000 });
  const saleId = await createHeldSale(shop, product);
  await shop.admin.call(offlineSalesApi.resolveSaleReview, { saleId, status: 'reversed' });
  assert.equal(await getAvailableStock(shop, product), 1000);
  assert.equal(await getExpectedCash(shop.admin, shop.branchId), 0);
});

test('a review is resolved only once', async () => {
  const { shop, product } = await setUpTill();
  const saleId = await createHeldSale(shop, product);
  const replies = await Promise.all(
    ['accepted', 'reversed'].map((status) =>
      shop.admin.request(offlineSalesApi.resolveSaleReview, { saleId, status }),
    ),
  );
  assert.deepEqual(replies.map((reply) => reply.status).sort(), [200, 409]);
});

test('a reversal after the close is not counted as a late sale', async () => {
  const { shop, product } = await setUpTill();
  const saleId = await createHeldSale(shop, product);
  const registerId = await closeRegister(shop.admin, shop.branchId);
  await shop.admin.call(offlineSalesApi.resolveSaleReview, { saleId, status: 'reversed' });
  assert.equal((await getShift(shop.admin, registerId)).lateSaleCount, 0);
});

/** With a $5000 float, $1000 in goods paid by `method` are exchanged for $700 after being refunded. */
async function sendRefusedExchange(method) {
  const { shop, product } = await setUpTill();
  const registerId = await ensureRegister(shop.admin, shop.branchId, 500_000);
  const originalId = await confirmSale(shop, [product], {
    payments: [{ method, amount: 100_000 }],
  });
  const exchange = await buildReturn(shop, originalId, { credit: 100_000 });
  await cancelSale(shop, originalId);
  const replacement = await createProduct(shop, { price: 70_000 });
  const saleId = await confirmSale(shop, [replacement], {
    exchange,
    payments: [],
    isHandedOver: true,
  });
  const getExpected = async () => (await getShift(shop.admin, registerId)).expected;
  return { shop, saleId, getExpected };
}

test('cash handed back in a refused exchange leaves the expected cash', async () => {
  const { getExpected } = await sendRefusedExchange('cash');
  assert.deepEqual(await getExpected(), { cash: 470_000 });
});

test('a refused exchange gives its difference back by the method that paid', async () => {
  const { getExpected } = await sendRefusedExchange('transfer');
  assert.deepEqual(await getExpected(), { cash: 500_000, transfer: -30_000 });
});

test('reversing a refused exchange restores the cash handed back', async () => {
  const { shop, saleId, getExpected } = await sendRefusedExchange('cash');
  await shop.admin.call(offlineSalesApi.resolveSaleReview, { saleId, status: 'reversed' });
  assert.deepEqual(await getExpected(), { cash: 500_000 });
});
