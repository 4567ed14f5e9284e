import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { ordersApi } from '@persiana/contracts/orders';
import { productsApi } from '@persiana/contracts/products';
import { posApi } from '@persiana/contracts/pos';
import { salesApi } from '@persiana/contracts/sales';
import { getBusinessDate, shiftDate } from '@persiana/domain/time';
import { createCustomer, getBalance } from '../../support/customers';
import {
  buildLineConfirmation,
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
import { sendInboundMessage, waitForMail } from '../../support/store';
import { setUpTestServer } from '../../support/testServer';
import { generateEmail } from '../../support/users';
import { waitUntil } from '../../support/waitUntil';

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

describe('messages', () => {
  async function listInbox(shop, filter = {}) {
    return (await shop.admin.call(ordersApi.listOrders, filter)).items;
  }

  test('an inbound message becomes proposed lines', async () => {
    const shop = await createShop(server);
    for (const name of [
      'Yerba Playadito 500 g',
      'Yerba Playadito 1 kg',
      'Coca-Cola 2,25 l',
      'Coca-Cola 500 ml',
    ]) {
      await createProduct(shop, { name });
    }
    await sendInboundMessage(shop, { text: '2 yerba playadito 1kg y una coca grande' });
    const [{ id: orderId }] = await listInbox(shop);
    const { proposals } = await shop.admin.call(ordersApi.proposeOrderLines, { orderId });
    assert.deepEqual(
      proposals.map(({ candidates: [best] }) => `${best.quantity} ${best.name}`),
      ['2000 Yerba Playadito 1 kg', '1000 Coca-Cola 2,25 l'],
    );
  });

  test('a colour with no noun is looked up in the product of the previous item', async () => {
    const shop = await createShop(server);
    await createProduct(shop, { name: 'Buzo blanco' });
    const variants = ['Negro', 'Blanco'].map((color) => ({ attrs: { Color: color }, price: 100 }));
    await shop.admin.call(productsApi.createProduct, { name: 'Remera lisa', variants });
    await sendInboundMessage(shop, { text: '2 remeras negras y una blanca' });
    const [{ id: orderId }] = await listInbox(shop);
    const { proposals } = await shop.admin.call(ordersApi.proposeOrderLines, { orderId });
    assert.equal(proposals[1].candidates[0].name, 'Remera lisa (Blanco)');
  });

  test('a wrongly signed message is refused', async () => {
    const shop = await createShop(server);
    assert.equal(await sendInboundMessage(shop, { text: '2 yerbas' }, 'another-credential'), 401);
    assert.deepEqual(await listInbox(shop), []);
  });

  test("a follow-up joins its sender's open order, and a repeat is ignored", async () => {
    const shop = await createShop(server);
    await sendInboundMessage(shop, { id: 'a', text: '2 yerbas' });
    await Promise.all([1, 2].map(() => sendInboundMessage(shop, { id: 'b', text: 'y un pan' })));
    const [order, ...otherOrders] = await listInbox(shop);
    const { events } = await getOrder(shop, order.id);
    assert.deepEqual(otherOrders, []);
    assert.deepEqual(
      events.flatMap(({ note }) => note ?? []),
      ['2 yerbas', 'y un pan'],
    );
  });

  test('only what was written after the last confirmation is proposed', async () => {
    const { shop, product } = await createStockedShop();
    const phone = '341 555-0888';
    const orderId = await createOrder(shop, [product], { contact: { phone } });
    await sendInboundMessage(shop, { phone, text: 'un pan' });
    const { proposals } = await shop.admin.call(ordersApi.proposeOrderLines, { orderId });
    assert.deepEqual(proposals, [{ text: 'un pan', candidates: [] }]);
  });

  test('accepting replies to the sender', async () => {
    const { shop, product } = await createStockedShop();
    await createAcceptedOrder(shop, [product], { contact: { phone: '341 555-0777' } });
    const reply = await waitUntil(async () =>
      (await server.standIns.messaging.listReplies()).find(({ phone }) => phone === '341 555-0777'),
    );
    assert.match(reply.text, /Confirmamos tu pedido/);
  });

  test('lines confirmed from a stale version are refused', async () => {
    const { shop, product } = await createStockedShop();
    const confirmation = buildLineConfirmation(await createOrder(shop, [product]), [product]);
    assert.equal(
      (await shop.admin.expectRefusal(ordersApi.confirmOrderLines, confirmation)).code,
      'stale_version',
    );
  });

  test('an order is unread until someone opens it', async () => {
    const shop = await createShop(server);
    await sendInboundMessage(shop, { text: '2 yerbas' });
    const { counts, latest } = await shop.admin.call(ordersApi.countUnreadOrders);
    assert.deepEqual(counts, [{ status: 'new', channel: 'messaging', count: 1 }]);
    await shop.admin.call(ordersApi.markOrderRead, { orderId: latest.id });
    assert.deepEqual((await shop.admin.call(ordersApi.countUnreadOrders)).counts, []);
  });

  test('the inbox filters by status and channel', async () => {
    const { shop, product } = await createStockedShop();
    await createOrder(shop, [product]);
    const acceptedId = await createAcceptedOrder(shop, [product]);
    assert.deepEqual(
      (await listInbox(shop, { status: 'accepted' })).map(({ id }) => id),
      [acceptedId],
    );
    assert.deepEqual(await listInbox(shop, { channel: 'web' }), []);
  });
});
