import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { ordersApi } from '@persiana/contracts/orders';
import { refundOnlinePaymentJob } from '@persiana/server/modules/orders/payments/refundPayment';
import { sweepOrdersJob } from '@persiana/server/modules/orders/sweepOrders';
import { readHiddenFields } from '../../../dev/shopper';
import { postCallback } from '../../../dev/standIns/signedCallbacks';
import { deliverOrder, getOrder, listMoneyMovements } from '../../support/orders';
import { changePrice } from '../../support/prices';
import { createProduct } from '../../support/products';
import { createPromotion } from '../../support/promotions';
import { confirmSale } from '../../support/sales';
import { addBranch } from '../../support/shop';
import {
  buildShippingDetails,
  buildShopperDetails,
  createStore,
  placeWebOrder,
  publishStore,
  waitForMail,
} from '../../support/store';
import { setUpTestServer } from '../../support/testServer';
import { waitUntil } from '../../support/waitUntil';

const server = setUpTestServer();

async function listInbox(store) {
  return (await store.admin.call(ordersApi.listOrders)).items;
}

async function reviewPurchase({ shopper, product }, details = {}) {
  await shopper.addToCart(product);
  return shopper.request('/comprar/revisar', buildShopperDetails(details));
}

/** Runs the sweep, which is otherwise scheduled, and waits for the order to meet `isExpected`. */
async function sweepUntil(store, orderId, isExpected) {
  await sweepOrdersJob.run(server.runtime);
  await waitUntil(async () => isExpected(await getOrder(store, orderId)));
}

describe('checkout', () => {
  test('the confirmation mail has the bank account and the tracking page', async () => {
    const store = await createStore(server);
    const { email, pageUrl } = await placeWebOrder(store, { paymentOption: 'transfer' });
    const { text } = await waitForMail(server, email, /^Recibimos tu pedido/);
    assert.match(text, /Alias almacen\.prueba/);
    assert.ok(text.includes(pageUrl));
  });

  test('a double submit makes one order', async () => {
    const store = await createStore(server);
    const form = readHiddenFields((await reviewPurchase(store)).body);
    const confirm = () => store.shopper.request('/comprar/confirmar', form);
    const replies = [...(await Promise.all([confirm(), confirm()])), await confirm()];
    assert.equal(new Set(replies.map(({ location }) => location)).size, 1);
    assert.equal((await listInbox(store)).length, 1);
  });

  test('a price that changed since the review is shown before any order is made', async () => {
    const store = await createStore(server);
    const form = readHiddenFields((await reviewPurchase(store)).body);
    await changePrice(store, store.product, 120_000);
    const { body } = await store.shopper.request('/comprar/confirmar', form);
    assert.equal(readHiddenFields(body).total, '120000');
    assert.deepEqual(await listInbox(store), []);
  });

  test('a product that is not store-visible cannot be added', async () => {
    const store = await createStore(server);
    assert.equal((await store.shopper.addToCart(await createProduct(store))).status, 422);
  });

  test('a cart with more than the stock goes back to the cart page', async () => {
    const { shopper, product } = await createStore(server);
    await shopper.addToCart(product, '11');
    assert.match(
      (await shopper.request('/comprar/revisar', buildShopperDetails())).location,
      /\/carrito$/,
    );
    assert.match((await shopper.request('/carrito')).body, /Solo tenemos 10/);
  });

  test('a payment option that is switched off is refused', async () => {
    const store = await createStore(server, { acceptsOnlinePayment: false });
    assert.match(
      (await reviewPurchase(store, { paymentOption: 'online' })).body,
      /Elegí cómo querés pagar/,
    );
  });

  test('the eleventh order from one address in an hour is refused', async () => {
    const store = await createStore(server);
    for (let count = 0; count < 10; count += 1) await placeWebOrder(store);
    await store.shopper.addToCart(store.product);
    assert.equal((await store.shopper.submitCheckout(buildShopperDetails())).status, 429);
  });

  test('a single-use coupon discounts one order', async () => {
    const store = await createStore(server);
    await createPromotion(store, { code: 'HOLA', maxUses: 1 });
    await store.shopper.request('/carrito/cupon', { couponCode: ' hola ' });
    const { orderId } = await placeWebOrder(store);
    assert.equal((await getOrder(store, orderId)).total, 90_000);
    await store.shopper.addToCart(store.product);
    assert.match(
      (await store.shopper.request('/carrito/cupon', { couponCode: 'HOLA' })).body,
      /límite de usos/,
    );
  });

  test("a tracking page is not found in another business's store", async () => {
    const { pageUrl } = await placeWebOrder(await createStore(server));
    const { shopper } = await createStore(server);
    assert.equal((await shopper.request(`/pedido/${pageUrl.split('/').at(-1)}`)).status, 404);
  });
});

describe('delivery', () => {
  test("a postal code in the shop's zone pays that zone's rate", async () => {
    const store = await createStore(server);
    const { orderId } = await placeWebOrder(store, buildShippingDetails('S2000ABC'));
    assert.equal((await getOrder(store, orderId)).total, 250_000);
  });

  test('a postal code that nothing covers is refused', async () => {
    const store = await createStore(server, { offersCarrier: false });
    assert.match(
      (await reviewPurchase(store, buildShippingDetails('9410'))).body,
      /no hacemos envíos al código postal 9410/,
    );
  });

  test("the shop's own rate is offered while the carrier is down", async () => {
    const store = await createStore(server);
    server.standIns.switches.shipping.mode = 'fail';
    const { body } = await reviewPurchase(store, buildShippingDetails('2000'));
    assert.equal(readHiddenFields(body).deliveryKey, 'own');
  });

  test("a carrier's shipment is followed until it is delivered", async () => {
    const store = await createStore(server);
    const { orderId } = await placeWebOrder(store, buildShippingDetails('9410'));
    await store.admin.call(ordersApi.acceptOrder, { orderId });
    await deliverOrder(store, orderId, { status: 'shipped' });
    await server.standIns.shipping.markDelivered(
      await waitUntil(async () => (await getOrder(store, orderId)).trackingCode),
    );
    await sweepUntil(store, orderId, ({ status }) => status === 'delivered');
  });
});

describe('online payment', () => {
  const isRefunded = ({ payments }) => payments.some(({ status }) => status === 'refunded');

  async function startPayment() {
    const store = await createStore(server);
    const { orderId, pageUrl } = await placeWebOrder(store, { paymentOption: 'online' });
    await store.shopper.request(`${pageUrl}/pagar`);
    const { callbackUrl } = await server.standIns.payments.getCheckout(orderId);
    return {
      store,
      orderId,
      approve: (amount?) => server.standIns.payments.settleCheckout(orderId, 'approved', amount),
      sendCallback: (credential?) => postCallback(callbackUrl, { orderId }, credential),
    };
  }

  test('repeated callbacks record one payment', async () => {
    const { store, approve, sendCallback } = await startPayment();
    await approve();
    await Promise.all([sendCallback(), sendCallback()]);
    await sendCallback();
    assert.deepEqual(await listMoneyMovements(store), [100_000]);
  });

  test('a wrongly signed callback changes nothing', async () => {
    const { store, orderId, sendCallback } = await startPayment();
    assert.equal(await sendCallback('another-credential'), 401);
    assert.equal((await getOrder(store, orderId)).isPaid, false);
  });

  test('a callback for a payment that the provider has not approved records none', async () => {
    const { store, orderId, sendCallback } = await startPayment();
    await sendCallback();
    assert.equal((await getOrder(store, orderId)).isPaid, false);
  });

  test('a payment that arrives after the cancellation is refunded', async () => {
    const { store, orderId, approve, sendCallback } = await startPayment();
    await store.admin.call(ordersApi.cancelOrder, { orderId });
    await approve();
    await sendCallback();
    await waitUntil(async () => isRefunded(await getOrder(store, orderId)));
    assert.equal((await getOrder(store, orderId)).status, 'cancelled');
    assert.equal((await server.standIns.payments.getCheckout(orderId)).refundedAmount, 100_000);
  });

  test('a payment of another amount is refunded and leaves the order unpaid', async () => {
    const { store, orderId, approve } = await startPayment();
    await approve(100);
    await sweepUntil(store, orderId, isRefunded);
    assert.equal((await getOrder(store, orderId)).isPaid, false);
  });

  test('the sweep records a payment whose callback was lost', async () => {
    const { store, orderId, approve } = await startPayment();
    await approve();
    await sweepUntil(store, orderId, ({ isPaid }) => isPaid);
  });

  test('a refund counts only once the provider has confirmed it', async () => {
    const { store, orderId, approve, sendCallback } = await startPayment();
    await approve();
    await sendCallback();
    server.standIns.switches.payments.mode = 'lose-reply';
    await store.admin.call(ordersApi.cancelOrder, { orderId });
    await refundOnlinePaymentJob.run(server.runtime, { businessId: store.businessId, orderId });
    assert.deepEqual(await listMoneyMovements(store), [100_000]);

    server.standIns.switches.payments.mode = 'succeed';
    await sweepUntil(store, orderId, isRefunded);
    assert.deepEqual(await listMoneyMovements(store), [100_000, -100_000]);
  });

  test('the order survives a provider that is down', async () => {
    const store = await createStore(server);
    const { pageUrl } = await placeWebOrder(store, { paymentOption: 'online' });
    server.standIns.switches.payments.mode = 'fail';
    assert.match(
      (await store.shopper.request(`${pageUrl}/pagar`)).body,
      /Tu pedido quedó guardado/,
    );
  });
});

describe('pickup at two branches', () => {
  /** The store's product is in stock, one unit, only at the branch that does not ship. */
  async function createPickupStore() {
    const store = await createStore(server);
    const secondBranchId = await addBranch(store);
    await publishStore(store, { pickupBranchIds: [store.branchId, secondBranchId] });
    const options = { name: 'Buzo', isStoreVisible: true, branchId: secondBranchId, stock: 1000 };
    return { ...store, secondBranchId, product: await createProduct(store, options) };
  }

  test('the order goes to the branch that the shopper chose', async () => {
    const store = await createPickupStore();
    const { orderId } = await placeWebOrder(store, { pickupBranchId: store.secondBranchId });
    assert.equal((await getOrder(store, orderId)).branchId, store.secondBranchId);
  });

  test('a branch that lacks the goods is refused', async () => {
    const store = await createPickupStore();
    const { body } = await reviewPurchase(store, { pickupBranchId: store.branchId });
    assert.match(body, /id="deliveryKind-error">Buzo no tiene stock suficiente/);
  });

  test('a branch that the store does not list is refused', async () => {
    const store = await createPickupStore();
    const { body } = await reviewPurchase(store, {
      pickupBranchId: await addBranch(store, 'Depósito'),
    });
    assert.match(body, /Elegí en qué local retirás/);
  });

  test('goods that the shipping branch lacks are not shipped', async () => {
    const { body } = await reviewPurchase(await createPickupStore(), buildShippingDetails('2000'));
    assert.match(body, /Buzo no tiene stock para envío/);
  });

  test('a cart that no one branch can fulfil says what to order apart', async () => {
    const store = await createPickupStore();
    await store.shopper.addToCart(store.product);
    await store.shopper.addToCart(await createProduct(store, { isStoreVisible: true }));
    assert.match((await store.shopper.request('/carrito')).body, /comprá en otro pedido: Buzo\./);
  });

  test("a sale of a pickup branch's last unit shows on the next request", async () => {
    const store = await createPickupStore();
    await store.shopper.request('/');
    await confirmSale(store, [store.product], { branchId: store.secondBranchId });
    assert.match((await store.shopper.request('/')).body, /Sin stock/);
  });
});
