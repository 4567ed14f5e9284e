import assert from 'node:assert/strict';
import { test } from 'node:test';
import { posApi } from '@persiana/contracts/pos';
import { registersApi } from '@persiana/contracts/registers';
import { salesApi } from '@persiana/contracts/sales';
import { createCustomer, getBalance } from '../../support/customers';
import { listOpenReviews } from '../../support/offlineSales';
import { grantOverride } from '../../support/overrides';
import { createPriceList } from '../../support/prices';
import { createProduct, getAvailableStock } from '../../support/products';
import { createPromotion } from '../../support/promotions';
import { cancelSale, getSale, returnGoods } from '../../support/refunds';
import { closeRegister } from '../../support/registers';
import { buildSaleCommand, confirmSale, waitForInvoice } from '../../support/sales';
import { addMember, createShop } from '../../support/shop';
import { saveCounterSettings } from '../../support/terminal';
import { setUpTestServer } from '../../support/testServer';

const server = setUpTestServer();

const buildCashPayments = (amount) => [{ method: 'cash', amount }];

/** `trySale` sells one $1000 product, and resolves with the refusal's code or "accepted". */
async function setUpTill(role = 'cashier') {
  const shop = await createShop(server);
  const user = await addMember(shop, role);
  const product = await createProduct(shop, { price: 100_000 });
  async function trySale({ price = product.price, ...options }) {
    const command = await buildSaleCommand(shop, [{ ...product, price }], { user, ...options });
    return (await user.request(posApi.confirmSale, command)).body.error?.code ?? 'accepted';
  }
  return { shop, user, product, trySale };
}

function buildDiscountedSale(amount) {
  return {
    manualDiscount: { type: 'fixed', amount },
    payments: buildCashPayments(100_000 - amount),
  };
}

test("a cashier's discount needs an override", async () => {
  const { shop, user, trySale } = await setUpTill();
  assert.equal(await trySale(buildDiscountedSale(1)), 'override_required');
  const overrideId = await grantOverride(shop, user, ['discount']);
  assert.equal(await trySale({ ...buildDiscountedSale(1), overrideId }), 'accepted');
});

test("a salesperson may discount up to the business's cap", async () => {
  const { trySale } = await setUpTill('salesperson');
  assert.equal(await trySale(buildDiscountedSale(10_000)), 'accepted');
  assert.equal(await trySale(buildDiscountedSale(10_001)), 'override_required');
});

test("a cashier may use only counter lists and the customer's own", async () => {
  const { shop, trySale } = await setUpTill();
  const counterList = await createPriceList(shop, { isForCounter: true });
  const { id: priceListId } = await createPriceList(shop);
  const { id: customerId } = await createCustomer(shop, { priceListId });
  assert.equal(await trySale({ price: 90_000, priceListId: counterList.id }), 'accepted');
  assert.equal(await trySale({ price: 90_000, priceListId, customerId }), 'accepted');
  assert.equal(await trySale({ price: 90_000, priceListId }), 'override_required');
});

test('passing a credit limit needs an override', async () => {
  const { shop, user, trySale } = await setUpTill();
  const customer = await createCustomer(shop, { creditLimit: 50_000 });
  const sale = { customerId: customer.id, payments: [{ method: 'account', amount: 100_000 }] };
  assert.equal(await trySale(sale), 'credit_limit_exceeded');
  assert.equal(await trySale({ ...sale, allowsCreditExcess: true }), 'override_required');

  const overrideId = await grantOverride(shop, user, ['creditLimit']);
  await trySale({ ...sale, allowsCreditExcess: true, overrideId });
  assert.equal(await getBalance(shop, customer), 100_000);
});

test('a promotion for cash does not apply to a split payment', async () => {
  const { shop, trySale } = await setUpTill();
  await createPromotion(shop, { paymentMethods: ['cash'] });
  const splitPayments = [...buildCashPayments(50_000), { method: 'transfer', amount: 40_000 }];
  assert.equal(await trySale({ payments: buildCashPayments(90_000) }), 'accepted');
  assert.equal(await trySale({ payments: splitPayments }), 'payment_mismatch');
});

test('a coupon is refused once its uses are spent', async () => {
  const { shop, trySale } = await setUpTill();
  await createPromotion(shop, { code: 'UNAVEZ', maxUses: 1 });
  const sale = { couponCode: 'unavez', payments: buildCashPayments(90_000) };
  assert.deepEqual([await trySale(sale), await trySale(sale)], ['accepted', 'coupon_refused']);
});

test("installments must carry their plan's surcharge", async () => {
  const { shop, trySale } = await setUpTill();
  await saveCounterSettings(shop, { installmentPlans: [{ count: 3, surchargeRate: 1500 }] });
  const tryInstallments = (surcharge) =>
    trySale({
      payments: [
        { method: 'terminal', amount: 100_000 + surcharge, installmentCount: 3, surcharge },
      ],
    });
  assert.equal(await tryInstallments(15_000), 'accepted');
  assert.equal(await tryInstallments(0), 'surcharge_changed');
});

test('a split payment raises the expected amount of each method', async () => {
  const { shop, product } = await setUpTill();
  await confirmSale(shop, [product], {
    payments: [
      { method: 'terminal', amount: 30_000, reference: '0042' },
      { method: 'cash', amount: 70_000, tendered: 100_000 },
    ],
  });
  const { register } = await shop.admin.call(registersApi.getCurrentRegister, {
    branchId: shop.branchId,
  });
  assert.deepEqual(register.expected, { cash: 70_000, terminal: 30_000 });
});

test('the sale is credited to the chosen seller', async () => {
  const { shop, user, product } = await setUpTill('salesperson');
  const saleId = await confirmSale(shop, [product], { sellerId: user.id });
  assert.equal((await user.call(salesApi.getSale, { saleId })).sellerName, 'Vendedor de prueba');
});

test("an online sale from a till with a wrong clock takes the server's time", async () => {
  const { shop, product } = await setUpTill();
  const startedAt = new Date().toISOString();
  const saleId = await confirmSale(shop, [product], { soldAt: '2001-01-01T00:00:00.000Z' });
  assert.ok((await shop.admin.call(salesApi.getSale, { saleId })).soldAt >= startedAt);
});

test('a closed register refuses a sale that was not handed over', async () => {
  const { shop, product } = await setUpTill();
  const command = await buildSaleCommand(shop, [product]);
  await closeRegister(shop.admin, shop.branchId);
  assert.equal(
    (await shop.admin.expectRefusal(posApi.confirmSale, command)).code,
    'register_closed',
  );
});

/** $2000 of cheese at $8900 a kilo, which weighs 225 g. */
async function setUpSaleByAmount(quantity = 225) {
  const till = await setUpTill();
  const cheese = await createProduct(till.shop, { unit: 'kg', price: 890_000, stock: 1000 });
  const line = {
    variantId: cheese.variantId,
    quantity,
    unitPrice: 890_000,
    requestedAmount: 200_000,
  };
  return { ...till, cheese, sale: { lines: [line], payments: buildCashPayments(200_000) } };
}

test('goods sold by amount are invoiced at that amount and leave stock by weight', async () => {
  const { shop, cheese, sale } = await setUpSaleByAmount();
  const invoice = await waitForInvoice(shop, await confirmSale(shop, [], sale));
  assert.deepEqual([invoice.total, await getAvailableStock(shop, cheese)], [200_000, 775]);
});

test('returning goods sold by amount refunds that amount', async () => {
  const { shop, sale } = await setUpSaleByAmount();
  const refund = await returnGoods(shop, await confirmSale(shop, [], sale), { quantity: 225 });
  assert.equal(refund.total, 200_000);
});

test('an amount cannot buy a gram more than it is worth', async () => {
  const { trySale, sale } = await setUpSaleByAmount(226);
  assert.equal(await trySale(sale), 'payment_mismatch');
});

test('goods sold by the unit cannot be sold by amount', async () => {
  const { product, trySale } = await setUpTill();
  const line = { ...product, quantity: 1000, unitPrice: 100_000, requestedAmount: 99_950 };
  assert.equal(
    await trySale({ lines: [line], payments: buildCashPayments(99_950) }),
    'unsellable_line',
  );
});

const CUSTOM_SALE = {
  lines: [{ variantId: null, name: 'Fotocopia', quantity: 2000, unitPrice: 15_000, vatRate: '21' }],
  payments: buildCashPayments(30_000),
};

test("a cashier's custom line is invoiced at once", async () => {
  const { shop, user } = await setUpTill();
  const saleId = await confirmSale(shop, [], { ...CUSTOM_SALE, user });
  assert.equal((await waitForInvoice(shop, saleId)).total, 30_000);
});

for (const isHandedOver of [false, true]) {
  test(`a cashier's custom line is listed for a manager when isHandedOver is ${isHandedOver}`, async () => {
    const { shop, user } = await setUpTill();
    await confirmSale(shop, [], { ...CUSTOM_SALE, user, isHandedOver });
    const [{ findings }] = await listOpenReviews(shop);
    assert.deepEqual(findings, [{ kind: 'custom_line', message: '2 × Fotocopia a $\u00a0150,00' }]);
  });
}

test("a manager's custom line needs no review", async () => {
  const { shop, user } = await setUpTill('manager');
  await confirmSale(shop, [], { ...CUSTOM_SALE, user });
  assert.deepEqual(await listOpenReviews(shop), []);
});

test('a sale of a custom line can be cancelled', async () => {
  const { shop } = await setUpTill();
  const refund = await cancelSale(shop, await confirmSale(shop, [], CUSTOM_SALE));
  assert.equal(refund.total, 30_000);
});

/** A cashier's sale of a $1049 product for $1000 in cash. */
async function setUpRoundedSale() {
  const { shop, user } = await setUpTill();
  const product = await createProduct(shop, { price: 104_900 });
  const options = { user, cashRoundingStep: 5000, payments: buildCashPayments(100_000) };
  return { shop, user, command: await buildSaleCommand(shop, [product], options) };
}

test("the business's cash rounding needs no override and lowers the invoice", async () => {
  const { shop, user, command } = await setUpRoundedSale();
  await saveCounterSettings(shop, { cashRoundingStep: 5000 });
  const { saleId } = await user.call(posApi.confirmSale, command);
  assert.equal((await getSale(shop, saleId)).invoice.total, 100_000);
});

test('cash rounding that the business did not choose is refused', async () => {
  const { user, command } = await setUpRoundedSale();
  assert.equal((await user.expectRefusal(posApi.confirmSale, command)).code, 'unknown_total');
});
