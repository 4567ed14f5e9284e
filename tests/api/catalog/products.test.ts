import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PAGE_SIZE } from '@persiana/contracts/core/paging';
import { productsApi } from '@persiana/contracts/products';
import { stockApi } from '@persiana/contracts/stock';
import { syncApi } from '@persiana/contracts/sync';
import { uploadPicture } from '../../support/images';
import { createProduct, createSizedProduct, getProduct } from '../../support/products';
import { addMember, createShop } from '../../support/shop';
import { setUpTestServer } from '../../support/testServer';

const server = setUpTestServer();

function listProducts(shop, filters) {
  return shop.admin.call(productsApi.listProducts, { branchId: shop.branchId, ...filters });
}

async function listNames(shop, filters) {
  return (await listProducts(shop, filters)).items.map(({ name }) => name);
}

function editProduct(shop, product, changes) {
  return shop.admin.request(productsApi.editProduct, {
    ...product,
    productId: product.id,
    ...changes,
  });
}

function setArchived(shop, product, isArchived) {
  return shop.admin.call(productsApi.setProductArchived, { productId: product.id, isArchived });
}

test('search ignores accents, case, word order and punctuation', async () => {
  const shop = await createShop(server);
  await createProduct(shop, { name: 'Café molido' });
  await createProduct(shop, { name: 'Café en grano' });
  const { items } = await listProducts(shop, { search: "MOL' & cafe:*" });
  assert.deepEqual(
    items.map((item) => item.name),
    ['Café molido'],
  );
});

test('paging returns every product once, equal names included', async () => {
  const shop = await createShop(server);
  const productCount = PAGE_SIZE + 3;
  await Promise.all(Array.from({ length: productCount }, () => createProduct(shop)));
  const firstPage = await listProducts(shop);
  const lastPage = await listProducts(shop, { cursor: firstPage.nextCursor });
  const ids = [...firstPage.items, ...lastPage.items].map((item) => item.id);
  assert.deepEqual(
    [ids.length, new Set(ids).size, lastPage.nextCursor],
    [productCount, productCount, null],
  );
});

test('a barcode in use is refused with the name of its product', async () => {
  const shop = await createShop(server);
  await createProduct(shop, { name: 'Joystick', barcode: '0711719814153' });
  const { fields } = await shop.admin.expectRefusal(productsApi.createProduct, {
    name: 'Otro',
    variants: [{ price: 100, barcode: '711719814153' }],
  });
  assert.deepEqual(fields, { 'variants.0.barcode': 'Ese código ya es de «Joystick».' });
});

for (const [barcode, search] of [
  ['0711719814153', '711719814153'],
  ['7790336060924', '07790336060924'],
]) {
  test(`searching ${search} finds the barcode ${barcode}`, async () => {
    const shop = await createShop(server);
    await createProduct(shop, { name: 'Joystick', barcode });
    assert.deepEqual(await listNames(shop, { search }), ['Joystick']);
    assert.equal((await shop.admin.call(stockApi.listStock, { search })).items.length, 1);
  });
}

for (const search of ['m buzo', '1002']) {
  test(`the variant search for "${search}" lists only that size`, async () => {
    const shop = await createShop(server);
    await createSizedProduct(shop);
    const { items } = await shop.admin.call(productsApi.searchVariants, {
      branchId: shop.branchId,
      search,
    });
    assert.deepEqual(
      items.map(({ name }) => name),
      ['Buzo (M)'],
    );
  });
}

test('a product whose only lot has expired is out of stock', async () => {
  const shop = await createShop(server);
  await createProduct(shop);
  await createProduct(shop, { name: 'Yogur', lots: [{ quantity: 1000, expiry: '2020-01-01' }] });
  assert.deepEqual(await listNames(shop, { view: 'outOfStock' }), ['Yogur']);
});

test('a renamed product is found by its new name', async () => {
  const shop = await createShop(server);
  await editProduct(shop, await createSizedProduct(shop), { name: 'Canguro' });
  assert.deepEqual(await listNames(shop, { search: 'cang' }), ['Canguro']);
});

test('a renamed product reaches devices with all of its variants', async () => {
  const shop = await createShop(server);
  const product = await createSizedProduct(shop);
  const { cursor } = await shop.admin.call(syncApi.listCatalogChanges);
  await editProduct(shop, product, { name: 'Canguro' });
  const { items } = await shop.admin.call(syncApi.listCatalogChanges, { cursor });
  assert.deepEqual(
    items.map(({ productName }) => productName),
    ['Canguro', 'Canguro'],
  );
});

test('a new cover photo reaches devices', async () => {
  const shop = await createShop(server);
  const product = await getProduct(shop, await createProduct(shop));
  const imageIds = [await uploadPicture(shop)];
  const { cursor } = await shop.admin.call(syncApi.listCatalogChanges);
  await editProduct(shop, product, { imageIds });
  const { items } = await shop.admin.call(syncApi.listCatalogChanges, { cursor });
  assert.deepEqual(
    items.map(({ imageId }) => imageId),
    imageIds,
  );
});

test('two variants can swap their barcodes', async () => {
  const shop = await createShop(server);
  const product = await createSizedProduct(shop);
  const [small, medium] = product.variants;
  await editProduct(shop, product, {
    variants: [
      { ...small, barcode: medium.barcode },
      { ...medium, barcode: small.barcode },
    ],
  });
  assert.deepEqual(
    (await getProduct(shop, product)).variants.map(({ barcode }) => barcode),
    ['1002', '1001'],
  );
});

test('a removed variant reaches devices as archived', async () => {
  const shop = await createShop(server);
  const product = await createSizedProduct(shop);
  await editProduct(shop, product, { variants: product.variants.slice(0, 1) });
  const { items } = await shop.admin.call(syncApi.listCatalogChanges);
  assert.deepEqual(
    items.map(({ isArchived }) => isArchived),
    [false, true],
  );
});

test('a variant with stock cannot be removed', async () => {
  const shop = await createShop(server);
  const product = await createSizedProduct(shop);
  const { body } = await editProduct(shop, product, { variants: product.variants.slice(1) });
  assert.equal(body.error.code, 'variant_has_stock');
});

test('an archived product is listed only among the archived', async () => {
  const shop = await createShop(server);
  await setArchived(shop, await createProduct(shop, { name: 'Mate' }), true);
  assert.deepEqual(
    [await listNames(shop), await listNames(shop, { view: 'archived' })],
    [[], ['Mate']],
  );
});

test('a restored product has the stock that it had', async () => {
  const shop = await createShop(server);
  const product = await createProduct(shop, { stock: 3000 });
  await setArchived(shop, product, true);
  await setArchived(shop, product, false);
  assert.equal((await listProducts(shop)).items[0].available, 3000);
});

test('bulk visibility publishes only the filtered products', async () => {
  const shop = await createShop(server);
  await createProduct(shop, { name: 'Mate' });
  await createProduct(shop, { name: 'Termo' });
  await shop.admin.call(productsApi.setProductVisibility, {
    branchId: shop.branchId,
    search: 'termo',
    channel: 'store',
    isVisible: true,
  });
  assert.deepEqual(await listNames(shop, { view: 'inStore' }), ['Termo']);
});

test('a cost never reaches a salesperson', async () => {
  const shop = await createShop(server);
  const { id } = await createProduct(shop, { cost: 55_000 });
  const salesperson = await addMember(shop, 'salesperson');
  const detail = await salesperson.call(productsApi.getProduct, { productId: id });
  const { items } = await salesperson.call(productsApi.searchVariants, { branchId: shop.branchId });
  assert.deepEqual([detail.cost, items[0].cost], [null, null]);
});

test("an archived product's stock is listed when asked for by product", async () => {
  const shop = await createShop(server);
  const product = await createSizedProduct(shop);
  await setArchived(shop, product, true);
  const { items } = await shop.admin.call(stockApi.listStock, { productId: product.id });
  assert.deepEqual(
    items.map(({ onHand }) => onHand),
    [2000, 0],
  );
});

async function listCategories(shop) {
  return (await shop.admin.call(productsApi.listCategories)).items;
}

async function renameCategory(shop, currentName, name) {
  const { id } = (await listCategories(shop)).find((category) => category.name === currentName);
  return shop.admin.request(productsApi.renameProductGroup, {
    kind: 'category',
    groupId: id,
    name,
  });
}

test('a renamed category keeps its id', async () => {
  const shop = await createShop(server);
  await createProduct(shop, { category: 'Remras' });
  const [{ id }] = await listCategories(shop);
  await renameCategory(shop, 'Remras', 'Remeras');
  assert.deepEqual(await listCategories(shop), [{ id, name: 'Remeras' }]);
});

test("a brand's capitalization can be corrected", async () => {
  const shop = await createShop(server);
  const product = await createProduct(shop, { brand: 'nandu' });
  const { brands } = await shop.admin.call(productsApi.listProductGroups);
  await shop.admin.call(productsApi.renameProductGroup, {
    kind: 'brand',
    groupId: brands[0].id,
    name: 'Nandú',
  });
  assert.equal((await getProduct(shop, product)).brand, 'Nandú');
});

test('a category cannot take the name of another that has products', async () => {
  const shop = await createShop(server);
  await createProduct(shop, { category: 'Remeras' });
  await createProduct(shop, { category: 'Buzos' });
  assert.equal((await renameCategory(shop, 'Buzos', 'remeras')).status, 422);
});

test('a category can take the name of another that has no products', async () => {
  const shop = await createShop(server);
  const product = await createProduct(shop, { category: 'Remeras' });
  await editProduct(shop, await getProduct(shop, product), { category: 'Buzos' });
  await renameCategory(shop, 'Buzos', 'Remeras');
  assert.equal((await getProduct(shop, product)).category, 'Remeras');
});

test('a product edit that predates the renaming of its category is refused', async () => {
  const shop = await createShop(server);
  const product = await getProduct(shop, await createProduct(shop, { category: 'Remras' }));
  await renameCategory(shop, 'Remras', 'Remeras');
  assert.equal((await editProduct(shop, product, {})).status, 409);
});
