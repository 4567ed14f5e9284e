import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { ordersApi } from '@persiana/contracts/orders';
import { posApi } from '@persiana/contracts/pos';
import { salesApi } from '@persiana/contracts/sales';
import { formatSaleCode } from '@persiana/domain/sales/saleCode';
import { getBusinessDate, shiftDate } from '@persiana/domain/time';
import { createCustomer, getBalance } from '../../support/customers';
import {
  createAcceptedOrder,
  createOrder,
  deliverOrder,
  getOrder,
  getStockTotals,
  listMoneyMovements,
  pasteMessage,
} from '../../support/orders';
import { changePrice } from '../../support/prices';
import { createProduct, getAvailableStock } from '../../support/products';
import { returnGoods } from '../../support/refunds';
import {
  buildSaleCommand,
  ensureRegister,
  getExpectedCash,
  waitForInvoice,
} from '../../support/sales';
import { addMember, createShop } from '../../support/shop';
import { waitForMail } from '../../support/store';
import { setUpTestServer } from '../../support/testServer';
import { generateEmail } from '../../support/users';

const server = setUpTestServer();

async function createStockedShop(productOptions = {}) {
  const shop = await createShop(server);
  return { shop, product: await createProduct(shop, productOptions) };
}

function listStatuses(replies) {
  return replies.map(({ status }) => status).sort();
}

describe('races', () => {
  test('a till and an order competing for the last unit: one is told there is no stock', async () => {
    const { shop, product } = await createStockedShop({ stock: 1000 });
    const orderId = await createOrder(shop, [product]);
    const sale = await buildSaleCommand(shop, [product]);
    const replies = await Promise.all([
      shop.admin.request(posApi.confirmSale, sale),
      shop.admin.request(ordersApi.acceptOrder, { orderId }),
    ]);
    assert.deepEqual(
      replies.flatMap(({ body }) => body.error?.code ?? []),
      ['insufficient_stock'],
    );
    assert.equal(await getAvailableStock(shop, product), 0);
  });

  test('accepting and cancelling twice reserve and release once', async () => {
    const { shop, product } = await createStockedShop();
    const first = await createOrder(shop, [{ ...product, quantity: 3000 }]);
    const second = await createOrder(shop, [{ ...product, quantity: 2000 }]);
    const steps = [
      [ordersApi.acceptOrder, { orderId: first }],
      [ordersApi.acceptOrder, { orderId: first }],
      [ordersApi.cancelOrder, { orderId: first }],
      [ordersApi.cancelOrder, { orderId: first }],
      [ordersApi.acceptOrder, { orderId: second }],
      [
        ordersApi.fulfilOrder,
        { orderId: second, status: 'delivered', payment: { method: 'transfer' } },
      ],
    ];
    const reserved = [];
    for (const [endpoint, input] of steps) {
      await shop.admin.request(endpoint, input);
      reserved.push((await getStockTotals(shop, product)).reserved);
    }
    assert.deepEqual(reserved, [3000, 3000, 0, 0, 2000, 0]);
    assert.equal((await getStockTotals(shop, product)).quantity, 8000);
  });

  test('two people delivering one order make one sale', async () => {
    const { shop, product } = await createStockedShop();
    const salesperson = await addMember(shop, 'salesperson');
    const orderId = await createAcceptedOrder(shop, [product]);
    const input = { orderId, status: 'delivered', payment: { method: 'transfer' } };
    const replies = await Promise.all(
      [shop.admin, salesperson].map((user) => user.request(ordersApi.fulfilOrder, input)),
    );
    assert.deepEqual(listStatuses(replies), [200, 409]);
    assert.deepEqual(await getStockTotals(shop, product), { quantity: 9000, reserved: 0 });
  });
});

describe('accepting', () => {
  test('names every product that is short', async () => {
    const { shop, product } = await createStockedShop({ name: 'Yerba', stock: 1000 });
    const sugar = await createProduct(shop, { name: 'Azúcar', stock: 0 });
    const orderId = await createOrder(shop, [{ ...product, quantity: 3000 }, sugar]);
    const { message } = await shop.admin.expectRefusal(ordersApi.acceptOrder, { orderId });
    assert.equal(
      message,
      'No hay stock suficiente de Yerba (piden 3, hay 1), Azúcar (piden 1, hay 0).',
    );
  });

  test('reserves the earliest lots, which make the picking list', async () => {
    const { shop, product } = await createStockedShop({
      lots: [
        { batchCode: 'L2', expiry: shiftDate(getBusinessDate(), 300), quantity: 5000 },
        { batchCode: 'L1', expiry: shiftDate(getBusinessDate(), 30), quantity: 2000 },
      ],
    });
    const { lines } = await getOrder(
      shop,
      await createAcceptedOrder(shop, [{ ...product, quantity: 3000 }]),
    );
    assert.deepEqual(
      lines[0].reservedLots.map((lot) => `${lot.batchCode} ${lot.quantity}`),
      ['L1 2000', 'L2 1000'],
    );
  });

  test('needs the lines of a message to be confirmed', async () => {
    const shop = await createShop(server);
    const orderId = await pasteMessage(shop, '2 yerbas');
    assert.equal(
      (await shop.admin.expectRefusal(ordersApi.acceptOrder, { orderId })).code,
      'unconfirmed_lines',
    );
  });
});

describe('fulfilling', () => {
  test('invoices the agreed price plus shipping', async () => {
    const { shop, product } = await createStockedShop();
    const delivery = { deliveryMethod: 'own', address: 'Mitre 120', deliveryCost: 30_000 };
    const orderId = await createAcceptedOrder(shop, [product], delivery);
    await changePrice(shop, product, 999_900);
    await deliverOrder(shop, orderId, { status: 'shipped' });
    const invoice = await waitForInvoice(shop, (await getOrder(shop, orderId)).saleId);
    assert.equal(invoice.total, 130_000);
  });

  test('issues only the documents that were asked for', async () => {
    const { shop, product } = await createStockedShop();
    const orderId = await createAcceptedOrder(shop, [product]);
    await deliverOrder(shop, orderId, { issuesInvoice: false, issuesDeliveryNote: true });
    const { invoice, deliveryNoteId } = await getOrder(shop, orderId);
    assert.equal(invoice, null);
    assert.ok(deliveryNoteId);
  });

  test('a prepaid order moves its money once', async () => {
    const { shop, product } = await createStockedShop();
    const orderId = await createAcceptedOrder(shop, [product]);
    await shop.admin.call(ordersApi.recordOrderPayment, {
      orderId,
      payment: { method: 'transfer' },
    });
    await deliverOrder(shop, orderId, { payment: null });
    assert.deepEqual(await listMoneyMovements(shop), [100_000]);
  });

  test('an unpaid order is refused', async () => {
    const { shop, product } = await createStockedShop();
    const orderId = await createAcceptedOrder(shop, [product]);
    const { code } = await shop.admin.expectRefusal(ordersApi.fulfilOrder, {
      orderId,
      status: 'delivered',
    });
    assert.equal(code, 'unpaid_order');
  });

  test("cash goes into the user's register", async () => {
    const { shop, product } = await createStockedShop();
    await ensureRegister(shop.admin, shop.branchId);
    await deliverOrder(shop, await createAcceptedOrder(shop, [product]), {
      payment: { method: 'cash' },
    });
    assert.equal(await getExpectedCash(shop.admin, shop.branchId), 100_000);
  });

  test('an order on account charges its customer', async () => {
    const { shop, product } = await createStockedShop();
    const customer = await createCustomer(shop, { creditLimit: 500_000 });
    const orderId = await createAcceptedOrder(shop, [product], {
      customerId: customer.id,
      paymentOption: 'account',
    });
    await deliverOrder(shop, orderId, { payment: null });
    assert.equal(await getBalance(shop, customer), 100_000);
  });

  test("the shopper is mailed the sale's code, for a return", async () => {
    const { shop, product } = await createStockedShop();
    const email = generateEmail();
    const orderId = await createAcceptedOrder(shop, [product], { contact: { email } });
    await deliverOrder(shop, orderId);
    const { text } = await waitForMail(server, email, /^Entregamos/);
    assert.ok(text.includes(formatSaleCode((await getOrder(shop, orderId)).saleId)));
  });

  test('the shopper is mailed at each step', async () => {
    const { shop, product } = await createStockedShop();
    const email = generateEmail();
    const orderId = await createAcceptedOrder(shop, [product], { contact: { email } });
    await shop.admin.call(ordersApi.prepareOrder, { orderId });
    await deliverOrder(shop, orderId);
    for (const subject of [/^Confirmamos/, /está listo/, /^Entregamos/])
      await waitForMail(server, email, subject);
  });
});

describe('cancelling', () => {
  test('a delivered order gives back its stock and its money', async () => {
    const { shop, product } = await createStockedShop();
    const orderId = await createAcceptedOrder(shop, [product]);
    await deliverOrder(shop, orderId);
    await shop.admin.call(ordersApi.cancelOrder, { orderId });
    assert.equal(await getAvailableStock(shop, product), 10_000);
    assert.deepEqual(await listMoneyMovements(shop), [100_000, -100_000]);
  });

  test('after a partial return refunds only the rest', async () => {
    const { shop, product } = await createStockedShop();
    const orderId = await createAcceptedOrder(shop, [{ ...product, quantity: 3000 }]);
    await deliverOrder(shop, orderId);
    await returnGoods(shop, (await getOrder(shop, orderId)).saleId, { quantity: 1000 });
    await shop.admin.call(ordersApi.cancelOrder, { orderId });
    assert.deepEqual(await listMoneyMovements(shop), [300_000, -100_000, -200_000]);
  });

  test('a salesperson cannot reverse a sale', async () => {
    const { shop, product } = await createStockedShop();
    const salesperson = await addMember(shop, 'salesperson');
    const orderId = await createAcceptedOrder(shop, [product]);
    await deliverOrder(shop, orderId);
    assert.equal((await salesperson.expectRefusal(ordersApi.cancelOrder, { orderId })).status, 403);
    const { saleId } = await getOrder(shop, orderId);
    assert.equal((await shop.admin.call(salesApi.getSale, { saleId })).status, 'paid');
  });
});
