import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { expect } from 'playwright/test';
import { ordersApi } from '@persiana/contracts/orders';
import { purchasingApi } from '@persiana/contracts/purchasing';
import { wholesaleApi } from '@persiana/contracts/wholesale';
import { uploadPicture } from '../../support/images';
import { getStockTotals } from '../../support/orders';
import { changePrice } from '../../support/prices';
import { createProduct } from '../../support/products';
import { setUpTestServer } from '../../support/testServer';
import {
  buildSupplierOrder,
  createNetwork,
  createOfferedProduct,
  findVariants,
  getRemoteOrder,
  getResellerBalance,
  linkProduct,
  placeSupplierOrder,
  shipRemoteOrder,
  SHOPPER,
  WHOLESALE_PRICE,
} from '../../support/wholesale';

const server = setUpTestServer();
const BARCODE = '7790001000019';

async function createShippedOrder(product = {}) {
  const network = await createNetwork(server, { product });
  const supplierOrderId = await placeSupplierOrder(network);
  const remoteOrderId = await shipRemoteOrder(network);
  const receipt = { supplierOrderId, markupRate: 5000 };
  return {
    ...network,
    remoteOrderId,
    receiveOrder: () => network.reseller.admin.request(wholesaleApi.receiveSupplierOrder, receipt),
  };
}

async function getRefusalCode(network, overrides = {}) {
  const { body } = await network.reseller.admin.request(
    wholesaleApi.placeSupplierOrder,
    buildSupplierOrder(network, overrides),
  );
  return body.error?.code;
}

describe('ordering', () => {
  test("an order arrives unread in the supplier's inbox as b2b", async () => {
    const network = await createNetwork(server);
    await placeSupplierOrder(network);
    expect(await getRemoteOrder(network)).toMatchObject({
      channel: 'b2b',
      status: 'new',
      isUnread: true,
      paymentOption: 'account',
      total: 2 * WHOLESALE_PRICE,
    });
  });

  test("shipping charges the reseller's account", async () => {
    assert.equal(await getResellerBalance(await createShippedOrder()), 2 * WHOLESALE_PRICE);
  });

  test('the minimum order applies to stock orders and not to dropship orders', async () => {
    const network = await createNetwork(server, {
      profile: { minimumOrder: 2 * WHOLESALE_PRICE + 1 },
    });
    const destination = { kind: 'customer', ...SHOPPER, address: 'Mitre 120' };
    assert.equal(await getRefusalCode(network), 'below_minimum_order');
    assert.equal(await getRefusalCode(network, { destination }), undefined);
  });

  test('an order is refused when its prices changed meanwhile', async () => {
    const network = await createNetwork(server);
    await changePrice(network.supplier, network.supplier.product, 500_000);
    assert.equal(await getRefusalCode(network), 'prices_changed');
  });

  test("a cancellation by the reseller releases the supplier's reservation", async () => {
    const network = await createNetwork(server);
    const { supplier, reseller } = network;
    const supplierOrderId = await placeSupplierOrder(network);
    await supplier.admin.call(ordersApi.acceptOrder, {
      orderId: (await getRemoteOrder(network)).id,
    });
    await reseller.admin.call(wholesaleApi.cancelSupplierOrder, { supplierOrderId });
    assert.deepEqual(await getStockTotals(supplier, supplier.product), {
      quantity: 10_000,
      reserved: 0,
    });
  });
});

describe('receiving', () => {
  test('a receipt has the shipped lots at their cost without VAT', async () => {
    const lots = [
      { batchCode: 'A', expiry: '2150-01-01', quantity: 1000 },
      { batchCode: 'B', expiry: '2160-01-01', quantity: 1000 },
    ];
    const { reseller, receiveOrder } = await createShippedOrder({ lots });
    const { lines } = await reseller.admin.call(
      purchasingApi.getGoodsReceipt,
      (await receiveOrder()).body,
    );
    expect(lines).toMatchObject(lots.map((lot) => ({ ...lot, unitCost: 100_000 })));
  });

  test('a missing product is created with the markup', async () => {
    const { reseller, receiveOrder } = await createShippedOrder({ barcode: BARCODE });
    await receiveOrder();
    expect(await findVariants(reseller, BARCODE)).toMatchObject([
      { name: 'Termo 1 l', price: 181_500, available: 2000 },
    ]);
  });

  test('a product with the same barcode takes the stock and keeps its price', async () => {
    const { reseller, receiveOrder } = await createShippedOrder({ barcode: BARCODE });
    await createProduct(reseller, { name: 'Mi termo', barcode: BARCODE, price: 300_000 });
    await receiveOrder();
    const variants = await findVariants(reseller, 'termo');
    assert.deepEqual(
      variants.map(({ price, available }) => [price, available]),
      [[300_000, 12_000]],
    );
  });

  test('two receipts of one order at once add its stock once', async () => {
    const { reseller, receiveOrder } = await createShippedOrder();
    await Promise.all([receiveOrder(), receiveOrder()]);
    assert.deepEqual(
      (await findVariants(reseller, 'termo')).map(({ available }) => available),
      [2000],
    );
  });

  test('the supplier cannot cancel an order that was received', async () => {
    const { supplier, remoteOrderId, receiveOrder } = await createShippedOrder();
    await receiveOrder();
    const { body } = await supplier.admin.request(ordersApi.cancelOrder, {
      orderId: remoteOrderId,
    });
    assert.equal(body.error.code, 'order_received');
  });
});

describe('linked products', () => {
  test('linking copies the barcode and the photos, and applies the markup', async () => {
    const network = await createNetwork(server);
    const imageId = await uploadPicture(network.supplier);
    const product = await createOfferedProduct(network.supplier, {
      name: 'Mate',
      barcode: BARCODE,
      imageIds: [imageId],
    });
    const variant = await linkProduct(network, product);
    expect(variant).toMatchObject({
      barcode: BARCODE,
      price: 181_500,
      cost: 100_000,
      available: 0,
    });
    assert.ok(variant.imageId && variant.imageId !== imageId);
  });

  for (const [description, selectFilter, expectedNames] of [
    ['the whole catalog', () => ({}), ['Mate', 'Termo 1 l']],
    ['a search', () => ({ search: 'termo' }), ['Termo 1 l']],
    ['a category', ([category]) => ({ categoryId: category.id }), ['Mate']],
  ]) {
    test(`${description} is linked in one step, without what is not offered`, async () => {
      const { supplier, reseller, affiliationId } = await createNetwork(server);
      await createOfferedProduct(supplier, { name: 'Mate', category: 'Bazar' });
      await createProduct(supplier, { name: 'Termo oculto', category: 'Bazar' });
      const { items } = await reseller.admin.call(wholesaleApi.listSupplierCategories, {
        affiliationId,
      });
      const selection = { affiliationId, ...selectFilter(items) };

      await reseller.admin.call(wholesaleApi.linkProducts, {
        ...selection,
        productIds: null,
        markupRate: 5000,
      });

      const { productCount } = await reseller.admin.call(
        wholesaleApi.countSupplierProducts,
        selection,
      );
      assert.deepEqual(
        (await findVariants(reseller, '')).map(({ name }) => name),
        expectedNames,
      );
      assert.equal(productCount, expectedNames.length);
    });
  }

  test('linking again creates no second product', async () => {
    const network = await createNetwork(server);
    await Promise.all([linkProduct(network), linkProduct(network)]);
    assert.equal((await findVariants(network.reseller, 'termo')).length, 1);
  });

  test("a supplier's new price is applied with the markup, and is then no longer listed", async () => {
    const network = await createNetwork(server);
    const { supplier, reseller } = network;
    await linkProduct(network);
    await changePrice(supplier, supplier.product, 400_000);
    const { checksum } = await reseller.admin.call(wholesaleApi.listSupplierPriceChanges);
    await reseller.admin.call(wholesaleApi.applySupplierPriceChanges, { checksum });
    assert.equal((await findVariants(reseller, 'termo'))[0].price, 300_000);
    assert.equal((await reseller.admin.call(wholesaleApi.listSupplierPriceChanges)).changeCount, 0);
  });

  test('prices that changed again after they were shown are not applied', async () => {
    const network = await createNetwork(server);
    const { supplier, reseller } = network;
    await linkProduct(network);
    await changePrice(supplier, supplier.product, 400_000);
    const { checksum } = await reseller.admin.call(wholesaleApi.listSupplierPriceChanges);
    await changePrice(supplier, supplier.product, 900_000);
    assert.equal(
      (await reseller.admin.request(wholesaleApi.applySupplierPriceChanges, { checksum })).status,
      409,
    );
  });
});
