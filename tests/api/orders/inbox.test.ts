import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { businessApi } from '@persiana/contracts/business';
import { ordersApi } from '@persiana/contracts/orders';
import { productsApi } from '@persiana/contracts/products';
import {
  buildLineConfirmation,
  createAcceptedOrder,
  createOrder,
  deliverOrder,
  getOrder,
  listMoneyMovements,
} from '../../support/orders';
import { createProduct } from '../../support/products';
import { getSale } from '../../support/refunds';
import { addBranch, addMember, createShop } from '../../support/shop';
import { sendAndReceiveTransfer } from '../../support/stock';
import { createStore, placeWebOrder, sendInboundMessage, waitForMail } from '../../support/store';
import { setUpTestServer } from '../../support/testServer';
import { waitUntil } from '../../support/waitUntil';

const server = setUpTestServer();

async function listInbox(shop, filter = {}) {
  return (await shop.admin.call(ordersApi.listOrders, filter)).items;
}

describe('messages', () => {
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
    const shop = await createShop(server);
    const product = await createProduct(shop);
    const phone = '341 555-0888';
    const orderId = await createOrder(shop, [product], { contact: { phone } });
    await sendInboundMessage(shop, { phone, text: 'un pan' });
    const { proposals } = await shop.admin.call(ordersApi.proposeOrderLines, { orderId });
    assert.deepEqual(proposals, [{ text: 'un pan', candidates: [] }]);
  });

  test('accepting replies to the sender', async () => {
    const shop = await createShop(server);
    const product = await createProduct(shop);
    await createAcceptedOrder(shop, [product], { contact: { phone: '341 555-0777' } });
    const reply = await waitUntil(async () =>
      (await server.standIns.messaging.listReplies()).find(({ phone }) => phone === '341 555-0777'),
    );
    assert.match(reply.text, /Confirmamos tu pedido/);
  });

  test('lines confirmed from a stale version are refused', async () => {
    const shop = await createShop(server);
    const product = await createProduct(shop);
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
    const shop = await createShop(server);
    const product = await createProduct(shop);
    await createOrder(shop, [product]);
    const acceptedId = await createAcceptedOrder(shop, [product]);
    assert.deepEqual(
      (await listInbox(shop, { status: 'accepted' })).map(({ id }) => id),
      [acceptedId],
    );
    assert.deepEqual(await listInbox(shop, { channel: 'web' }), []);
  });
});

describe('withdrawal', () => {
  test('a request reaches the inbox and gives the shopper a code', async () => {
    const store = await createStore(server);
    const { orderId, email } = await placeWebOrder(store);
    await store.admin.call(ordersApi.markOrderRead, { orderId });
    const { body } = await store.shopper.request('/arrepentimiento', { number: '#1', email });
    const [order] = await listInbox(store);
    assert.match(body, /ARR-000001/);
    assert.ok(order.hasWithdrawal && order.isUnread);
  });

  test("a request needs the order's own email address", async () => {
    const store = await createStore(server);
    await placeWebOrder(store);
    const { status } = await store.shopper.request('/arrepentimiento', {
      number: '1',
      email: 'otra@example.test',
    });
    assert.equal(status, 422);
  });
});

describe('moving an order to another branch', () => {
  /** A pickup order at the first branch, whose stock has since gone to the second. */
  async function createShortOrder() {
    const store = await createStore(server);
    const shop = { ...store, secondBranchId: await addBranch(store) };
    const { orderId, email } = await placeWebOrder(shop);
    await sendAndReceiveTransfer(shop, shop.product, 10_000, 10_000);
    return { shop, orderId, email, move: { orderId, branchId: shop.secondBranchId } };
  }

  test('lists what each other branch lacks', async () => {
    const { shop, orderId } = await createShortOrder();
    await addBranch(shop, 'Sucursal 3');
    const { items } = await shop.admin.call(ordersApi.listOrderDestinations, { orderId });
    assert.deepEqual(
      items.map(({ name, shortages }) => [name, shortages]),
      [
        ['Sucursal 2', []],
        ['Sucursal 3', [`${shop.product.name} (piden 1, hay 0)`]],
      ],
    );
  });

  test('makes the sale there, and counts an earlier payment once', async () => {
    const { shop, orderId, move } = await createShortOrder();
    await shop.admin.call(ordersApi.recordOrderPayment, {
      orderId,
      payment: { method: 'transfer' },
    });
    await shop.admin.call(ordersApi.moveOrder, move);
    await shop.admin.call(ordersApi.acceptOrder, { orderId });
    await deliverOrder(shop, orderId, { payment: null });
    const { saleId } = await getOrder(shop, orderId);
    assert.equal((await getSale(shop, saleId)).branchId, shop.secondBranchId);
    assert.deepEqual(await listMoneyMovements(shop), [shop.product.price]);
  });

  test('tells the shopper the new pickup address', async () => {
    const { shop, email, move } = await createShortOrder();
    await shop.admin.call(ordersApi.moveOrder, move);
    assert.match((await waitForMail(server, email, /lugar de retiro/)).text, /en Calle 2\./);
  });

  test('is refused once it is accepted', async () => {
    const { shop, orderId, move } = await createShortOrder();
    await shop.admin.call(ordersApi.moveOrder, move);
    await shop.admin.call(ordersApi.acceptOrder, { orderId });
    const reply = await shop.admin.request(ordersApi.moveOrder, {
      orderId,
      branchId: shop.branchId,
    });
    assert.equal(reply.body.error.code, 'invalid_transition');
  });

  test('is refused for an archived branch', async () => {
    const { shop, orderId } = await createShortOrder();
    const branchId = await addBranch(shop, 'Sucursal 3');
    await shop.admin.call(businessApi.setBranchArchived, { branchId, isArchived: true });
    const { code } = await shop.admin.expectRefusal(ordersApi.moveOrder, { orderId, branchId });
    assert.equal(code, 'branch_archived');
  });

  test('is refused to a user who does not work there', async () => {
    const { shop, move } = await createShortOrder();
    const manager = await addMember(shop, 'manager');
    assert.equal((await manager.request(ordersApi.moveOrder, move)).status, 403);
  });
});
