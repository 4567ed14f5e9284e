import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { storeApi } from '@persiana/contracts/store';
import { createShopper } from '../../../dev/shopper';
import { changePrice } from '../../support/prices';
import { createProduct, createSizedProduct } from '../../support/products';
import { createPromotion } from '../../support/promotions';
import { confirmSale } from '../../support/sales';
import { createShop } from '../../support/shop';
import {
  buildShippingDetails,
  buildShopperDetails,
  claimDomain,
  createStore,
  placeWebOrder,
  publishStore,
  saveDraft,
  waitForMail,
} from '../../support/store';
import { setUpTestServer } from '../../support/testServer';

const server = setUpTestServer();

async function readPage({ shopper }, path = '/') {
  return (await shopper.request(path)).body;
}

describe('catalog', () => {
  test('a product that is not store-visible appears nowhere', async () => {
    const store = await createStore(server);
    const hidden = await createProduct(store, { name: 'Yerba reservada' });
    for (const path of ['/', '/productos', '/productos?q=yerba', '/sitemap.xml']) {
      const page = await readPage(store, path);
      assert.ok(page.includes(store.product.id) && !page.includes(hidden.id), path);
    }
    assert.equal((await store.shopper.request(`/productos/${hidden.id}`)).status, 404);
  });

  test('a product page preselects no size', async () => {
    const store = await createStore(server);
    const { id } = await createSizedProduct(store, { isStoreVisible: true });
    const [radio] = (await readPage(store, `/productos/${id}`)).match(
      /<input\s+type="radio"[^>]*>/,
    );
    assert.deepEqual(radio.match(/required|checked/g), ['required']);
  });

  test('a product page carries its structured data', async () => {
    const store = await createStore(server);
    const page = await readPage(store, `/productos/${store.product.id}`);
    const { name, offers } = JSON.parse(page.match(/ld\+json">(.*?)<\/script>/)[1]);
    assert.deepEqual(
      [name, offers[0].price, offers[0].availability],
      ['Yerba 1 kg', '1000.00', 'https://schema.org/InStock'],
    );
  });

  test('the 25th product is on the second page', async () => {
    const store = await createStore(server, {}, { name: 'Zapallo' });
    await Promise.all(
      Array.from({ length: 24 }, (_, index) =>
        createProduct(store, { name: `Arroz ${index}`, isStoreVisible: true }),
      ),
    );
    const firstPage = await readPage(store, '/productos');
    assert.doesNotMatch(firstPage, /Zapallo/);
    assert.match(await readPage(store, firstPage.match(/\/productos\?desde=[\w-]+/)[0]), /Zapallo/);
  });

  test('markup typed into any field stays text', async () => {
    const markup = '"\'></title></script></textarea><i>x';
    const shop = await createShop(server, { name: markup, branchAddress: markup });
    const product = await createProduct(shop, {
      name: markup,
      category: markup,
      brand: markup,
      description: markup,
      isStoreVisible: true,
    });
    const url = await publishStore(shop, {
      description: markup,
      transfer: { isEnabled: true, account: 'almacen.prueba', holder: markup },
      sections: [
        {
          type: 'banner',
          title: markup,
          subtitle: markup,
          buttonLabel: '<i>x',
          imageId: null,
          categoryId: null,
        },
        {
          type: 'productGrid',
          title: markup,
          categoryId: null,
          sortOrder: 'name',
          productCount: 4,
        },
        { type: 'text', title: markup, body: markup },
      ],
    });
    const store = { ...shop, product, shopper: createShopper(url) };
    const typed = {
      ...buildShippingDetails('2000'),
      name: markup,
      note: markup,
      street: markup,
      city: markup,
    };
    const { pageUrl, email } = await placeWebOrder(store, typed);
    await store.shopper.addToCart(product);

    const requests = [
      ['/'],
      [`/productos?q=${encodeURIComponent(markup)}`],
      [`/productos/${product.id}`],
      [pageUrl],
      ['/carrito/cupon', { couponCode: markup }],
      ['/comprar/revisar', buildShopperDetails(typed)],
      ['/comprar/revisar', buildShopperDetails({ ...typed, email: markup })],
      ['/arrepentimiento', { number: markup, email: markup, reason: markup }],
    ];
    const pages = [(await waitForMail(server, email, /^Recibimos/)).html];
    for (const [path, form] of requests) pages.push((await store.shopper.request(path, form)).body);
    for (const page of pages)
      assert.ok(page.includes('&lt;i&gt;x') && !page.includes('<i>x'), page);
  });
});

describe('page cache', () => {
  test('a price change shows on the next request', async () => {
    const store = await createStore(server);
    await readPage(store);
    await changePrice(store, store.product, 123_400);
    assert.match(await readPage(store), /1\.234/);
  });

  test('a sale of the last unit shows on the next request', async () => {
    const store = await createStore(server, {}, { stock: 1000 });
    await readPage(store);
    await confirmSale(store, [store.product]);
    assert.match(await readPage(store), /Sin stock/);
  });

  test('a new promotion shows on the next request', async () => {
    const store = await createStore(server);
    await readPage(store);
    await createPromotion(store);
    assert.match(await readPage(store), /−10%/);
  });

  test("another process's slow transaction shows as soon as it commits", async () => {
    const store = await createStore(server);
    const client = await server.pool.connect();
    await client.query('BEGIN');
    await client.query('UPDATE variants SET price = 123400 WHERE id = $1', [
      store.product.variantId,
    ]);
    await readPage(store);
    await readPage(store);
    await client.query('COMMIT');
    client.release();
    assert.match(await readPage(store), /1\.234/);
  });
});

describe('publishing', () => {
  async function expectPublishingRefusal(shop, changes) {
    return shop.admin.expectRefusal(storeApi.publishStore, await saveDraft(shop, changes));
  }

  test('a draft shows in the preview and not in the store', async () => {
    const store = await createStore(server);
    await saveDraft(store, { name: 'Nombre nuevo' });
    assert.match((await store.admin.call(storeApi.previewStore)).html, /Nombre nuevo/);
    assert.doesNotMatch(await readPage(store), /Nombre nuevo/);
  });

  test("another store's address is refused", async () => {
    const { cuit: slug } = await createStore(server);
    assert.equal(
      (await expectPublishingRefusal(await createShop(server), { slug })).code,
      'slug_taken',
    );
  });

  test('a store with no way to pay is refused', async () => {
    const { message } = await expectPublishingRefusal(await createShop(server), {
      acceptsPaymentOnPickup: false,
    });
    assert.equal(message, 'Activá al menos una forma de pago.');
  });

  test('a store that offers online payment with no provider is refused', async (context) => {
    context.mock.method(server.runtime.services.connectors, 'payments', () => null);
    const { message } = await expectPublishingRefusal(await createShop(server), {
      acceptsOnlinePayment: true,
    });
    assert.match(message, /^Conectá el pago online/);
  });

  test('a paused store serves only its tracking pages', async () => {
    const store = await createStore(server);
    const { pageUrl } = await placeWebOrder(store);
    await store.admin.call(storeApi.unpublishStore);
    assert.equal((await store.shopper.request('/')).status, 503);
    assert.equal((await store.shopper.request(pageUrl)).status, 200);
  });
});

describe('own domain', () => {
  async function createVerifiedStore(domain) {
    const store = await createStore(server);
    await server.standIns.domain.createTxtRecord(await claimDomain(store, domain));
    await store.admin.call(storeApi.verifyStoreDomain);
    return { ...store, shopper: createShopper(server.url, { Host: domain }) };
  }

  test('is not served until its record exists', async () => {
    const store = await createStore(server);
    await claimDomain(store, 'pending.localhost');
    assert.equal(
      (await store.admin.expectRefusal(storeApi.verifyStoreDomain)).code,
      'record_missing',
    );
    assert.equal(
      (await createShopper(server.url, { Host: 'pending.localhost' }).request('/productos')).status,
      404,
    );
  });

  test('serves the store and nothing else', async () => {
    const store = await createVerifiedStore('only.localhost');
    assert.match(await readPage(store), /Yerba 1 kg/);
    for (const path of ['/app/', '/health', '/openapi.json', '/orders', `/tienda/${store.cuit}`]) {
      assert.equal((await store.shopper.request(path)).status, 404, path);
    }
  });

  test('shows a closed store until the first publication', async () => {
    const shop = await createShop(server);
    await server.standIns.domain.createTxtRecord(await claimDomain(shop, 'closed.localhost'));
    await shop.admin.call(storeApi.verifyStoreDomain);
    const shopper = createShopper(server.url, { Host: 'closed.localhost' });
    assert.match(await readPage({ shopper }, '/app/'), /Abrimos pronto/);
  });

  test('cannot be claimed by another business once verified', async () => {
    const domain = 'taken.localhost';
    await createVerifiedStore(domain);
    const { admin } = await createShop(server);
    assert.equal(
      (await admin.expectRefusal(storeApi.setStoreDomain, { domain })).code,
      'domain_taken',
    );
  });

  test("an earlier claim neither blocks the owner nor passes on the owner's record", async () => {
    const otherShop = await createShop(server);
    await claimDomain(otherShop, 'early.localhost');
    await createVerifiedStore('early.localhost');
    assert.equal(
      (await otherShop.admin.expectRefusal(storeApi.verifyStoreDomain)).code,
      'record_missing',
    );
  });

  test("cannot be the server's own host", async (context) => {
    const { admin } = await createShop(server);
    const { publicUrl } = server.runtime;
    context.after(() => (server.runtime.publicUrl = publicUrl));
    server.runtime.publicUrl = 'http://persiana.localhost';
    const { code } = await admin.expectRefusal(storeApi.setStoreDomain, {
      domain: 'Persiana.localhost.',
    });
    assert.equal(code, 'domain_taken');
  });
});
