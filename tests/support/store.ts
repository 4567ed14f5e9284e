import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { storeApi } from '@persiana/contracts/store';
import { createShopper } from '../../dev/shopper';
import { postCallback } from '../../dev/standIns/signedCallbacks';
import { createProduct } from './products';
import { createShop } from './shop';
import { generateEmail } from './users';
import { waitUntil } from './waitUntil';

/** Switches on every way to pay and to deliver. */
const FULL_CONFIG = {
  transfer: { isEnabled: true, account: 'almacen.prueba', holder: 'Ana Prueba' },
  acceptsOnlinePayment: true,
  offersCarrier: true,
  ownShipping: {
    isEnabled: true,
    zones: [{ firstPostalCode: '2000', lastPostalCode: '2009', cost: 150_000 }],
    freeThreshold: 500_000,
  },
};

export async function saveDraft(shop, changes = {}) {
  const { version, draft } = await shop.admin.call(storeApi.getStore);
  return shop.admin.call(storeApi.saveStoreDraft, { version, draft: { ...draft, ...changes } });
}

/** Resolves with the store's address. */
export async function publishStore(shop, changes = {}) {
  const { version } = await saveDraft(shop, { slug: shop.cuit, ...FULL_CONFIG, ...changes });
  return (await shop.admin.call(storeApi.publishStore, { version })).url;
}

/** A shop with a published store that sells 10 units of one product at $1,000. */
export async function createStore(server, changes = {}, productOptions = {}) {
  const shop = await createShop(server);
  const product = await createProduct(shop, { isStoreVisible: true, ...productOptions });
  const url = await publishStore(shop, changes);
  return { ...shop, product, url, shopper: createShopper(url) };
}

/** Sets the store's domain and resolves with the TXT record that would prove it. */
export async function claimDomain(shop, domain) {
  await shop.admin.call(storeApi.setStoreDomain, { domain });
  return (await shop.admin.call(storeApi.getStore)).domain.records[0];
}

export function buildShopperDetails(overrides = {}) {
  return {
    name: 'Sofía Ruiz',
    email: generateEmail(),
    phone: '341 555-0199',
    deliveryKind: 'pickup',
    paymentOption: 'onDelivery',
    ...overrides,
  };
}

export function buildShippingDetails(postalCode) {
  return {
    deliveryKind: 'shipping',
    street: 'Mitre 120',
    city: 'Rosario',
    postalCode,
    paymentOption: 'transfer',
  };
}

/** Buys the store's product, and resolves with the order's id and its tracking page. */
export async function placeWebOrder(store, overrides = {}, quantity = '1') {
  const details = buildShopperDetails(overrides);
  await store.shopper.addToCart(store.product, quantity);
  assert.equal((await store.shopper.submitCheckout(details)).status, 303);
  const { rows } = await store.server.pool.query(
    'SELECT id, page_url FROM orders WHERE business_id = $1 ORDER BY number DESC LIMIT 1',
    [store.businessId],
  );
  return { orderId: rows[0].id, pageUrl: rows[0].page_url, email: details.email };
}

export function sendInboundMessage(shop, message, credential?) {
  const url = `${shop.server.url}/callbacks/messaging/${shop.businessId}`;
  const sender = { name: 'Sofía Ruiz', phone: '+54 9 341 555-0199' };
  return postCallback(url, { id: randomUUID(), ...sender, ...message }, credential);
}

export function waitForMail(server, address, subjectPattern) {
  return waitUntil(() =>
    server.standIns.mailbox
      .listMessages(address)
      .find(({ subject }) => subjectPattern.test(subject)),
  );
}
