import assert from 'node:assert/strict';
import { test } from 'node:test';
import { once, range } from 'es-toolkit';
import { PAGE_SIZE } from '@persiana/contracts/core/paging';
import { productsApi } from '@persiana/contracts/products';
import { salesApi } from '@persiana/contracts/sales';
import { priceCart } from '@persiana/domain/pricing/priceCart';
import { formatSaleCode } from '@persiana/domain/sales/saleCode';
import { formatTime, getBusinessDate, shiftDate } from '@persiana/domain/time';
import { createCustomer } from '../../support/customers';
import { createAcceptedOrder, deliverOrder, getOrder } from '../../support/orders';
import { createProduct } from '../../support/products';
import { getSale, returnGoods } from '../../support/refunds';
import { confirmSale, ensureRegister, waitForInvoice } from '../../support/sales';
import { addBranch, addMember, createShop } from '../../support/shop';
import { setUpTestServer } from '../../support/testServer';
import { generateEmail } from '../../support/users';

const server = setUpTestServer();

/** Two counter sales with nothing in common. The other properties describe the second, `saleId`. */
const getHistory = once(async () => {
  const shop = await createShop(server);
  await confirmSale(shop, [await createProduct(shop, { price: 100_000 })]);

  const branchId = await addBranch(shop);
  const seller = await addMember(shop, 'salesperson', { branchIds: [shop.branchId, branchId] });
  const customer = await createCustomer(shop, { name: 'Inés Quiroga' });
  const product = await createProduct(shop, {
    name: 'Termo',
    category: 'Bazar',
    price: 500_000,
    branchId,
  });
  const saleId = await confirmSale(shop, [{ ...product, quantity: 2000 }], {
    user: seller,
    branchId,
    customerId: customer.id,
    payments: [{ method: 'transfer', amount: 1_000_000 }],
  });
  await returnGoods(shop, saleId);
  const [category] = (await shop.admin.call(productsApi.listCategories)).items;
  const registerId = await ensureRegister(seller, branchId);
  return { shop, saleId, branchId, seller, customer, product, category, registerId };
});

async function listSaleIds(user, filters) {
  return (await user.call(salesApi.listSales, filters)).items.map(({ id }) => id);
}

const FILTER_BUILDERS = {
  branch: ({ branchId }) => ({ branchId }),
  register: ({ registerId }) => ({ registerId }),
  method: () => ({ method: 'transfer' }),
  seller: ({ seller }) => ({ sellerId: seller.id }),
  customer: ({ customer }) => ({ customerId: customer.id }),
  category: ({ category }) => ({ categoryId: category.id }),
  product: ({ product }) => ({ productId: product.id }),
  status: () => ({ status: 'refunded' }),
  'receipt code': ({ saleId }) => ({ search: formatSaleCode(saleId) }),
  "customer's name": () => ({ search: 'quiroga ines' }),
};

for (const [name, buildFilters] of Object.entries(FILTER_BUILDERS)) {
  test(`the history filters by ${name}`, async () => {
    const history = await getHistory();
    assert.deepEqual(await listSaleIds(history.shop.admin, buildFilters(history)), [
      history.saleId,
    ]);
  });
}

test('the history lists the sales of goods with no category', async () => {
  const { shop } = await getHistory();
  const totals = await shop.admin.call(salesApi.getSalesTotals, { categoryId: 'none' });
  assert.equal(totals.total, 100_000);
});

test('the history lists the sales with no seller', async () => {
  const shop = await createShop(server);
  const product = await createProduct(shop);
  await confirmSale(shop, [product]);
  const orderId = await createAcceptedOrder(shop, [product]);
  await server.pool.query('UPDATE orders SET seller_id = NULL WHERE id = $1', [orderId]);
  await deliverOrder(shop, orderId);
  const { saleId } = await getOrder(shop, orderId);
  assert.deepEqual(await listSaleIds(shop.admin, { sellerId: 'none' }), [saleId]);
});

test('the history filters by channel', async () => {
  const { shop } = await getHistory();
  assert.equal((await listSaleIds(shop.admin, { channel: 'pos' })).length, 2);
  assert.deepEqual(await listSaleIds(shop.admin, { channel: 'web' }), []);
});

test('the history filters by the Argentine day', async () => {
  const { shop, saleId, branchId } = await getHistory();
  const date = getBusinessDate((await getSale(shop, saleId)).soldAt);
  assert.deepEqual(await listSaleIds(shop.admin, { branchId, from: date, to: date }), [saleId]);
  assert.deepEqual(await listSaleIds(shop.admin, { branchId, to: shiftDate(date, -1) }), []);
  assert.deepEqual(await listSaleIds(shop.admin, { branchId, from: shiftDate(date, 1) }), []);
});

test('the history filters by the Argentine hour', async () => {
  const { shop, saleId, branchId } = await getHistory();
  const hour = parseInt(formatTime((await getSale(shop, saleId)).soldAt), 10);
  assert.deepEqual(await listSaleIds(shop.admin, { branchId, hour }), [saleId]);
  assert.deepEqual(await listSaleIds(shop.admin, { branchId, hour: (hour + 3) % 24 }), []);
});

test('the totals cover the sales and their refunds', async () => {
  const { shop } = await getHistory();
  assert.deepEqual(await shop.admin.call(salesApi.getSalesTotals), {
    count: 2,
    total: 1_100_000,
    refundedTotal: 500_000,
  });
});

test('a user who cannot view reports gets totals of their own sales only', async () => {
  const { seller } = await getHistory();
  assert.equal((await seller.call(salesApi.getSalesTotals)).total, 1_000_000);
});

test('pages across two branches list every sale once', async () => {
  const shop = await createShop(server);
  const saleIds = [];
  for (const branchId of [shop.branchId, await addBranch(shop)]) {
    const product = await createProduct(shop, { branchId, stock: 100_000 });
    await ensureRegister(shop.admin, branchId);
    const sales = range(PAGE_SIZE / 2 + 1).map(() =>
      confirmSale(shop, [product], { branchId, issuesInvoice: false }),
    );
    saleIds.push(...(await Promise.all(sales)));
  }
  const firstPage = await shop.admin.call(salesApi.listSales);
  const remainingIds = await listSaleIds(shop.admin, { cursor: firstPage.nextCursor });
  assert.deepEqual(
    [...firstPage.items.map(({ id }) => id), ...remainingIds].sort(),
    saleIds.sort(),
  );
});

for (const [description, { price, quantity, rate, expected }] of Object.entries({
  '1 × $2.30 at 5% off': { price: 230, quantity: 1000, rate: 500, expected: 219 },
  '5 × $1.19 at 30% off': { price: 119, quantity: 5000, rate: 3000, expected: 417 },
})) {
  test(`scenario: ${description} is one figure on device, line, sale, invoice and totals`, async () => {
    const shop = await createShop(server);
    const manualDiscount = { type: 'percent', rate };
    const cart = priceCart({
      lines: [{ unitPrice: price, quantity }],
      soldAt: new Date(),
      manualDiscount,
    });
    const saleId = await confirmSale(
      shop,
      [{ ...(await createProduct(shop, { price })), quantity }],
      {
        manualDiscount,
        payments: [{ method: 'cash', amount: cart.total }],
      },
    );
    const sale = await getSale(shop, saleId);
    const invoice = await waitForInvoice(shop, saleId);
    const totals = await shop.admin.call(salesApi.getSalesTotals);
    for (const { total } of [cart, sale.lines[0], sale, invoice, totals])
      assert.equal(total, expected);
  });
}

async function emailReceipt(productName) {
  const shop = await createShop(server);
  const saleId = await confirmSale(shop, [await createProduct(shop, { name: productName })]);
  const invoice = await waitForInvoice(shop, saleId);
  const email = generateEmail();
  await shop.admin.call(salesApi.emailReceipt, { saleId, email });
  return { invoice, message: server.standIns.mailbox.listMessages(email)[0] };
}

test("an emailed receipt shows its invoice's CAE", async () => {
  const { invoice, message } = await emailReceipt('Yerba');
  assert.ok(message.html.includes(invoice.cae));
});

test('an emailed receipt escapes product names', async () => {
  const { message } = await emailReceipt('Té <b>verde</b>');
  assert.ok(message.html.includes('Té &lt;b&gt;verde'));
});

test('a receipt that the mail server refuses is reported', async () => {
  const { shop, saleId } = await getHistory();
  server.standIns.switches.mail.mode = 'fail';
  const refusal = await shop.admin.expectRefusal(salesApi.emailReceipt, {
    saleId,
    email: generateEmail(),
  });
  assert.equal(refusal.code, 'mail_failed');
});
