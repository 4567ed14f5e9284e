import assert from 'node:assert/strict';
import { test } from 'node:test';
import { priceListsApi } from '@persiana/contracts/priceLists';
import { productsApi } from '@persiana/contracts/products';
import { repricingsApi } from '@persiana/contracts/repricings';
import { syncApi } from '@persiana/contracts/sync';
import { resolveListPrice } from '@persiana/domain/pricing/priceLists';
import { createScope } from '@persiana/server/db/scope';
import { listPricesInForce } from '@persiana/server/modules/catalog/index';
import { changePrice, createPriceList, repriceProducts } from '../../support/prices';
import { createProduct, createSizedProduct, getProduct } from '../../support/products';
import { createShop } from '../../support/shop';
import { setUpTestServer } from '../../support/testServer';

const server = setUpTestServer();
const RAISE = { method: 'raise', rate: 1500 };

async function getPrice(shop, product, priceListId = null) {
  const { items } = await shop.admin.call(priceListsApi.listPriceLists);
  return resolveListPrice((await getProduct(shop, product)).variants[0], priceListId, items);
}

function undoRepricing(shop, { id }) {
  return shop.admin.call(repricingsApi.undoRepricing, { repricingId: id });
}

test('a list follows the own price of its base list', async () => {
  const shop = await createShop(server);
  const product = await createProduct(shop);
  const base = await createPriceList(shop);
  const derived = await createPriceList(shop, { baseListId: base.id, adjustmentRate: 500 });
  await changePrice(shop, product, 80_000, base.id);
  assert.equal(await getPrice(shop, product, derived.id), 84_000);
});

test('two lists cannot become the base of each other, even at the same time', async () => {
  const shop = await createShop(server);
  const lists = [await createPriceList(shop), await createPriceList(shop)];
  const replies = await Promise.all(
    lists.map(({ id, name }, index) =>
      shop.admin.request(priceListsApi.updatePriceList, {
        priceListId: id,
        version: 0,
        name,
        baseListId: lists[1 - index].id,
      }),
    ),
  );
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 422]);
});

test('a list that another follows cannot be archived', async () => {
  const shop = await createShop(server);
  const base = await createPriceList(shop);
  await createPriceList(shop, { baseListId: base.id });
  const { code } = await shop.admin.expectRefusal(priceListsApi.archivePriceList, {
    priceListId: base.id,
  });
  assert.equal(code, 'list_in_use');
});

test('the history lists each change with its cause, newest first', async () => {
  const shop = await createShop(server);
  const product = await createProduct(shop, { price: 50_000 });
  await changePrice(shop, product, 100_000);
  await repriceProducts(shop, { rule: RAISE });
  const { items } = await shop.admin.call(productsApi.listPriceChanges, { productId: product.id });
  assert.deepEqual(
    items.map(({ previousPrice, price, reason }) => [previousPrice, price, reason]),
    [
      [100_000, 115_000, 'repricing'],
      [50_000, 100_000, 'edit'],
    ],
  );
});

test('a price change sends devices only that variant', async () => {
  const shop = await createShop(server);
  const { variants } = await createSizedProduct(shop);
  const { cursor } = await shop.admin.call(syncApi.listCatalogChanges);
  await changePrice(shop, variants[1], 777);
  const { items } = await shop.admin.call(syncApi.listCatalogChanges, { cursor });
  assert.deepEqual(
    items.map(({ price }) => price),
    [777],
  );
});

test('the prices in force include those before a price change and a list change', async () => {
  const shop = await createShop(server);
  const product = await createProduct(shop);
  const { id: priceListId, name } = await createPriceList(shop);
  const since = new Date();
  await changePrice(shop, product, 200_000);
  await shop.admin.call(priceListsApi.updatePriceList, {
    priceListId,
    version: 0,
    name,
    adjustmentRate: -2000,
  });
  const { variants } = await getProduct(shop, product);
  const prices = await listPricesInForce(createScope(server.runtime, shop.businessId), {
    variants,
    priceListId,
    since,
  });
  assert.deepEqual(prices.get(product.variantId), [160_000, 180_000, 90_000]);
});

for (const [field, listName] of [
  ['category', 'categories'],
  ['brand', 'brands'],
  ['supplier', 'suppliers'],
]) {
  test(`repricing by ${field} leaves other products alone`, async () => {
    const shop = await createShop(server);
    const selected = await createProduct(shop, { [field]: 'Norte' });
    const other = await createProduct(shop);
    const groups = await shop.admin.call(productsApi.listProductGroups);
    await repriceProducts(shop, {
      rule: RAISE,
      selection: { [`${field}Id`]: groups[listName][0].id },
    });
    assert.deepEqual(
      [await getPrice(shop, selected), await getPrice(shop, other)],
      [115_000, 100_000],
    );
  });
}

test('a raise can include own prices in other lists', async () => {
  const shop = await createShop(server);
  const product = await createProduct(shop);
  const list = await createPriceList(shop);
  await changePrice(shop, product, 60_000, list.id);
  await repriceProducts(shop, { rule: RAISE, includesOtherLists: true });
  assert.equal(await getPrice(shop, product, list.id), 69_000);
});

test('the preview counts the products that a markup cannot price', async () => {
  const shop = await createShop(server);
  await createProduct(shop, { cost: 50_000 });
  await createProduct(shop);
  const preview = await shop.admin.call(repricingsApi.previewRepricing, {
    rule: { method: 'markup', rate: 10_000 },
  });
  assert.deepEqual([preview.changeCount, preview.missingCostCount], [1, 1]);
});

test('the preview warns of prices whose net is below cost', async () => {
  const shop = await createShop(server);
  await createProduct(shop, { cost: 80_000 });
  const preview = await shop.admin.call(repricingsApi.previewRepricing, {
    rule: { method: 'lower', rate: 500 },
  });
  assert.equal(preview.belowCostCount, 1);
});

test('the preview warns of prices that rounding moves by more than 5%', async () => {
  const shop = await createShop(server);
  await createProduct(shop, { price: 1068 });
  await createProduct(shop, { price: 121_000 });
  const preview = await shop.admin.call(repricingsApi.previewRepricing, {
    rule: { method: 'raise', rate: 1000, roundingStep: 1000 },
  });
  assert.equal(preview.excessiveRoundingCount, 1);
});

test('one preview confirmed twice at once raises prices once', async () => {
  const shop = await createShop(server);
  const product = await createProduct(shop);
  const { checksum } = await shop.admin.call(repricingsApi.previewRepricing, { rule: RAISE });
  const applyPreview = () =>
    shop.admin.request(repricingsApi.applyRepricing, { rule: RAISE, checksum });
  await Promise.all([applyPreview(), applyPreview()]);
  assert.equal(await getPrice(shop, product), 115_000);
});

test('undo restores prices, except one that was edited since', async () => {
  const shop = await createShop(server);
  const untouched = await createProduct(shop);
  const edited = await createProduct(shop);
  const repricing = await repriceProducts(shop, { rule: RAISE });
  await changePrice(shop, edited, 130_000);
  assert.deepEqual(await undoRepricing(shop, repricing), { restoredCount: 1, skippedCount: 1 });
  assert.deepEqual(
    [await getPrice(shop, untouched), await getPrice(shop, edited)],
    [100_000, 130_000],
  );
});

test('undo makes a repriced list follow its base again', async () => {
  const shop = await createShop(server);
  const product = await createProduct(shop);
  const list = await createPriceList(shop);
  await undoRepricing(shop, await repriceProducts(shop, { rule: RAISE, priceListId: list.id }));
  assert.deepEqual((await getProduct(shop, product)).variants[0].listPrices, {});
});

test('a product form opened before a repricing cannot write the old price back', async () => {
  const shop = await createShop(server);
  const product = await getProduct(shop, await createProduct(shop));
  await repriceProducts(shop, { rule: RAISE });
  const { code } = await shop.admin.expectRefusal(productsApi.editProduct, {
    ...product,
    productId: product.id,
  });
  assert.equal(code, 'stale_version');
});
