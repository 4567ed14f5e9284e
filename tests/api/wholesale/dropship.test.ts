import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { compact, flattenObject, intersection } from 'es-toolkit';
import { expect } from 'playwright/test';
import { customersApi } from '@persiana/contracts/customers';
import { ordersApi } from '@persiana/contracts/orders';
import { wholesaleApi } from '@persiana/contracts/wholesale';
import { createShopper } from '../../../dev/shopper';
import { getDocument } from '../../support/documents';
import { createOrder, getOrder, getStockTotals, listMoneyMovements } from '../../support/orders';
import { createProduct, getLots } from '../../support/products';
import { receiveGoods } from '../../support/stock';
import { buildShopperDetails, publishStore, waitForMail } from '../../support/store';
import { setUpTestServer } from '../../support/testServer';
import { generateEmail } from '../../support/users';
import {
  buildForwarding,
  buildSupplierOrder,
  createNetwork,
  createPaidOrder,
  getRemoteOrder,
  getResellerBalance,
  getSoldFigures,
  linkProduct,
  shipRemoteOrder,
  SHOPPER,
  waitForOrder,
  WHOLESALE_PRICE,
} from '../../support/wholesale';

const server = setUpTestServer();
const RESALE_PRICE = 181_500;

async function createForwardedOrder({ isMixed = false } = {}) {
  const network = await createNetwork(server);
  const { reseller } = network;
  const email = generateEmail();
  const variant = await linkProduct(network);
  const ownProduct = isMixed ? await createProduct(reseller) : null;
  const orderId = await createPaidOrder(reseller, compact([variant, ownProduct]), { email });
  const forwarding = buildForwarding(network, orderId, variant);
  await reseller.admin.call(wholesaleApi.forwardOrder, forwarding);
  const { id: remoteOrderId } = await getRemoteOrder(network);
  return { ...network, email, variant, ownProduct, orderId, remoteOrderId, forwarding };
}

function waitForStatus({ reseller, orderId }, status) {
  return waitForOrder(reseller, orderId, (order) => order.status === status);
}

describe('forwarding', () => {
  test("the supplier sees only the shopper's delivery details", async () => {
    const dropship = await createForwardedOrder();
    const order = await getRemoteOrder(dropship);
    const { items: customers } = await dropship.supplier.admin.call(customersApi.listCustomers);
    expect(order.delivery).toMatchObject({ address: 'Mitre 120, Rosario', recipient: SHOPPER });
    const values = Object.values(flattenObject({ ...order, delivery: null, customers }));
    assert.deepEqual(
      intersection(values, [dropship.email, dropship.orderId, RESALE_PRICE, SHOPPER.name]),
      [],
    );
  });

  test("the delivery note is in the shopper's name and has no prices", async () => {
    const dropship = await createForwardedOrder();
    await shipRemoteOrder(dropship);
    const note = await getDocument(
      dropship.supplier,
      (await getRemoteOrder(dropship)).deliveryNoteId,
    );
    expect(note).toMatchObject({ showsPrices: false, total: 0, buyer: { name: SHOPPER.name } });
  });

  test("the sale's cost is the supplier's price, whatever the product's cost", async () => {
    const dropship = await createForwardedOrder();
    const { reseller, variant } = dropship;
    await receiveGoods(reseller, [
      { variantId: variant.variantId, quantity: 1000, unitCost: 55_500 },
    ]);
    await shipRemoteOrder(dropship);
    await waitForStatus(dropship, 'shipped');
    assert.deepEqual(await getSoldFigures(reseller), { net: 150_000, cost: 100_000 });
  });

  test('a line cannot be forwarded twice', async () => {
    const { reseller, forwarding } = await createForwardedOrder();
    assert.equal((await reseller.admin.request(wholesaleApi.forwardOrder, forwarding)).status, 409);
  });

  test('an unpaid order cannot be forwarded', async () => {
    const network = await createNetwork(server);
    const variant = await linkProduct(network);
    const orderId = await createOrder(network.reseller, [variant], {
      deliveryMethod: 'own',
      address: 'Mitre 120',
    });
    const { body } = await network.reseller.admin.request(
      wholesaleApi.forwardOrder,
      buildForwarding(network, orderId, variant),
    );
    assert.equal(body.error.code, 'unpaid_order');
  });

  test("the store offers no pickup for a supplier's stock", async () => {
    const network = await createNetwork(server);
    const variant = await linkProduct(network);
    const shopper = createShopper(await publishStore(network.reseller));
    await shopper.addToCart(variant);
    const { body } = await shopper.request('/comprar/revisar', buildShopperDetails());
    assert.match(body, /Termo 1 l no tiene stock suficiente en este local/);
  });
});

describe('a sale from the order form', () => {
  async function createFormOrder() {
    const network = await createNetwork(server);
    const destination = {
      kind: 'customer',
      ...SHOPPER,
      address: 'Mitre 120',
      recordsSale: true,
      markupRate: 5000,
    };
    const { sourceOrderId } = await network.reseller.admin.call(
      wholesaleApi.placeSupplierOrder,
      buildSupplierOrder(network, { destination }),
    );
    return { ...network, orderId: sourceOrderId };
  }

  test("is invoiced at the reseller's price when the supplier ships", async () => {
    const dropship = await createFormOrder();
    const { reseller, orderId } = dropship;
    await reseller.admin.call(ordersApi.recordOrderPayment, {
      orderId,
      payment: { method: 'transfer' },
    });
    await shipRemoteOrder(dropship);
    expect(await waitForStatus(dropship, 'shipped')).toMatchObject({
      trackingCode: 'TRK-1',
      invoice: { total: 2 * RESALE_PRICE },
    });
  });

  test('is flagged when it ships unpaid', async () => {
    const dropship = await createFormOrder();
    await shipRemoteOrder(dropship);
    const order = await waitForOrder(
      dropship.reseller,
      dropship.orderId,
      ({ isUnread }) => isUnread,
    );
    assert.match(order.events.at(-1).note, /Registrá el pago/);
  });
});

describe('a mixed order', () => {
  test("cannot be shipped before the supplier's part", async () => {
    const { reseller, orderId } = await createForwardedOrder({ isMixed: true });
    const { body } = await reseller.admin.request(ordersApi.fulfilOrder, {
      orderId,
      status: 'shipped',
    });
    assert.equal(body.error.code, 'awaiting_supplier');
  });

  test("tells the shopper the tracking code of the supplier's part", async () => {
    const dropship = await createForwardedOrder({ isMixed: true });
    await shipRemoteOrder(dropship);
    const mail = await waitForMail(server, dropship.email, /Parte de tu pedido/);
    assert.match(mail.text, /TRK-1/);
    assert.doesNotMatch(mail.text, /Distribuidora Sur/);
  });

  test("moves only the reseller's own line", async () => {
    const dropship = await createForwardedOrder({ isMixed: true });
    const { reseller, orderId, ownProduct, variant } = dropship;
    await shipRemoteOrder(dropship);
    await reseller.admin.call(ordersApi.fulfilOrder, { orderId, status: 'shipped' });
    assert.deepEqual(await getStockTotals(reseller, ownProduct), { quantity: 9000, reserved: 0 });
    assert.deepEqual(await getLots(reseller, variant), []);
  });

  test("has a delivery note with only the reseller's own line", async () => {
    const dropship = await createForwardedOrder({ isMixed: true });
    const { reseller, orderId, ownProduct } = dropship;
    await shipRemoteOrder(dropship);
    await reseller.admin.call(ordersApi.fulfilOrder, {
      orderId,
      status: 'shipped',
      issuesDeliveryNote: true,
    });
    const { deliveryNoteId } = await getOrder(reseller, orderId);
    const { lines } = await getDocument(reseller, deliveryNoteId);
    expect(lines).toMatchObject([{ variantId: ownProduct.variantId }]);
  });

  test('cannot be cancelled by the supplier once the reseller has invoiced it', async () => {
    const dropship = await createForwardedOrder({ isMixed: true });
    const { supplier, reseller, orderId, remoteOrderId } = dropship;
    await shipRemoteOrder(dropship);
    await reseller.admin.call(ordersApi.fulfilOrder, { orderId, status: 'shipped' });
    const { body } = await supplier.admin.request(ordersApi.cancelOrder, {
      orderId: remoteOrderId,
    });
    assert.equal(body.error.code, 'order_resold');
  });
});

describe('cancellation', () => {
  test('a refusal returns the order to the reseller, unread and with the reason', async () => {
    const { supplier, reseller, orderId, remoteOrderId } = await createForwardedOrder();
    await supplier.admin.call(ordersApi.cancelOrder, {
      orderId: remoteOrderId,
      reason: 'Sin stock',
    });
    const order = await waitForOrder(reseller, orderId, ({ isUnread }) => isUnread);
    assert.equal(order.status, 'accepted');
    assert.equal(order.events.at(-1).note, 'Distribuidora Sur · Cancelado · Sin stock');
  });

  test('after a refusal the reseller may use its own stock', async () => {
    const { supplier, reseller, variant, orderId, remoteOrderId } = await createForwardedOrder();
    await supplier.admin.call(ordersApi.cancelOrder, { orderId: remoteOrderId });
    await receiveGoods(reseller, [{ variantId: variant.variantId, quantity: 3000 }]);
    await reseller.admin.call(wholesaleApi.reserveUnsentLines, { orderId });
    await reseller.admin.call(ordersApi.fulfilOrder, { orderId, status: 'shipped' });
    assert.deepEqual(await getStockTotals(reseller, variant), { quantity: 2000, reserved: 0 });
  });

  test("the reseller's cancellation cancels an order that has not shipped", async () => {
    const dropship = await createForwardedOrder();
    await dropship.reseller.admin.call(ordersApi.cancelOrder, { orderId: dropship.orderId });
    assert.equal((await getRemoteOrder(dropship)).status, 'cancelled');
  });

  test("the reseller's cancellation after shipping asks for a return and leaves its debt", async () => {
    const dropship = await createForwardedOrder();
    await shipRemoteOrder(dropship);
    await dropship.reseller.admin.call(ordersApi.cancelOrder, { orderId: dropship.orderId });
    expect(await getRemoteOrder(dropship)).toMatchObject({
      status: 'shipped',
      hasWithdrawal: true,
    });
    assert.equal(await getResellerBalance(dropship), WHOLESALE_PRICE);
  });

  test("the supplier's cancellation after shipping reverses both sales", async () => {
    const dropship = await createForwardedOrder();
    await shipRemoteOrder(dropship);
    await waitForStatus(dropship, 'shipped');
    await dropship.supplier.admin.call(ordersApi.cancelOrder, { orderId: dropship.remoteOrderId });
    await waitForStatus(dropship, 'cancelled');
    assert.equal(await getResellerBalance(dropship), 0);
    assert.deepEqual(await listMoneyMovements(dropship.reseller), [RESALE_PRICE, -RESALE_PRICE]);
  });

  test('both sides cancelling at once leaves both orders cancelled', async () => {
    const { supplier, reseller, orderId, remoteOrderId } = await createForwardedOrder();
    await Promise.all([
      reseller.admin.call(ordersApi.cancelOrder, { orderId }),
      supplier.admin.request(ordersApi.cancelOrder, { orderId: remoteOrderId }),
    ]);
    assert.equal((await getOrder(reseller, orderId)).status, 'cancelled');
    assert.equal((await getOrder(supplier, remoteOrderId)).status, 'cancelled');
  });
});
