import assert from 'node:assert/strict';
import { test } from 'node:test';
import { productsApi } from '@persiana/contracts/products';
import { createProduct } from '../../support/products';
import { createShop } from '../../support/shop';
import { setUpTestServer } from '../../support/testServer';

const server = setUpTestServer();

function listProducts(shop, filters) {
  return shop.admin.call(productsApi.listProducts, { branchId: shop.branchId, ...filters });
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
  await Promise.all(Array.from({ length: 53 }, () => createProduct(shop)));
  const firstPage = await listProducts(shop);
  const lastPage = await listProducts(shop, { cursor: firstPage.nextCursor });
  const ids = [...firstPage.items, ...lastPage.items].map((item) => item.id);
  assert.deepEqual([ids.length, new Set(ids).size, lastPage.nextCursor], [53, 53, null]);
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
