import assert from 'node:assert/strict';
import { test } from 'node:test';
import { productsApi } from '@persiana/contracts/products';
import { promotionsApi } from '@persiana/contracts/promotions';
import {
  DESKTOP,
  expect,
  getButton,
  getField,
  getFigure,
  getText,
  setUpBrowser,
} from '../support/browser';
import { renderPicture } from '../support/images';
import { createPriceList } from '../support/prices';
import { createProduct, createSizedProduct, getProduct } from '../support/products';
import { createShop } from '../support/shop';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();
const browser = setUpBrowser(server);

async function addOptionValues(page, buttonName, values) {
  await getButton(page, buttonName).click();
  await getField(page, 'Valores').fill(values);
  await getButton(page, 'Agregar').click();
}

async function saveProduct(page) {
  await getButton(page, 'Guardar producto').click();
  await expect(getText(page, 'Producto guardado.')).toBeVisible();
}

test('the size and colour grid makes the ticked variants', async () => {
  const shop = await createShop(server);
  const page = await browser.openApp(shop.admin, { route: '/products/new' });
  await getField(page, 'Nombre').fill('Remera');
  await getField(page, 'Precio de venta').fill('9.000');
  await addOptionValues(page, 'Talles', 'S, M');
  await addOptionValues(page, 'Colores', 'Rojo, Azul');
  await page.getByRole('checkbox', { name: 'S / Azul' }).click();
  await getField(getFigure(page, 'M / Azul'), 'Precio de venta').fill('9.500');
  await getField(getFigure(page, 'M / Azul'), 'Stock inicial').fill('4');
  await saveProduct(page);

  const { items } = await shop.admin.call(productsApi.searchVariants, { branchId: shop.branchId });
  assert.deepEqual(
    items.map(({ name, price, available }) => [name, price, available]),
    [
      ['Remera (S / Rojo)', 900_000, 0],
      ['Remera (M / Rojo)', 900_000, 0],
      ['Remera (M / Azul)', 950_000, 4000],
    ],
  );
});

test('a size that is removed and added again is still the same variant', async () => {
  const shop = await createShop(server);
  const product = await createSizedProduct(shop);
  const page = await browser.openApp(shop.admin, { route: `/products/${product.id}/edit` });
  await getButton(page, 'S').click();
  await getButton(page, 'Quitar S').click();
  await addOptionValues(page, 'Agregar a Talle', 'S');
  await saveProduct(page);
  assert.deepEqual((await getProduct(shop, product)).variants, product.variants);
});

test("the first variant's price is copied to all", async () => {
  const shop = await createShop(server);
  const product = await createSizedProduct(shop);
  const page = await browser.openApp(shop.admin, { route: `/products/${product.id}/edit` });
  await getField(getFigure(page, 'S'), 'Precio de venta').fill('1.500');
  await getButton(page, 'Copiar estos precios a todas').click();
  await expect(getField(getFigure(page, 'M'), 'Precio de venta')).toHaveValue('1.500,00');
});

test('an edited list price shows in the detail beside the list', async () => {
  const shop = await createShop(server);
  await createProduct(shop);
  await createPriceList(shop, { name: 'Gremio' });
  const page = await browser.openApp(shop.admin, { route: '/products', viewport: DESKTOP });
  await getText(page, 'Yerba 1 kg').click();
  await getButton(page, 'Editar').click();
  await getField(page, 'Precio Gremio').fill('750');
  await saveProduct(page);
  await expect(getFigure(page, 'Gremio')).toContainText('750,00');
});

test('a picked photo is saved with the product', async () => {
  const shop = await createShop(server);
  const product = await createProduct(shop);
  const page = await browser.openApp(shop.admin, { route: `/products/${product.id}/edit` });
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, 'Agregar foto').click(),
  ]);
  await chooser.setFiles({
    name: 'foto.png',
    mimeType: 'image/png',
    buffer: Buffer.from(await renderPicture(), 'base64'),
  });
  await getButton(page, 'Quitar la foto 1').waitFor();
  await saveProduct(page);
  assert.equal((await getProduct(shop, product)).imageIds.length, 1);
});

test('a previewed raise is applied and then undone', async () => {
  const shop = await createShop(server);
  await createProduct(shop, { price: 123_400 });
  const page = await browser.openApp(shop.admin, { route: '/prices/reprice' });
  await getField(page, 'Porcentaje').fill('10');
  await getButton(page, 'Ver vista previa').click();
  await expect(getText(page, '$ 1.358,00')).toBeVisible();
  await getButton(page, 'Cambiar 1 precio').click();
  await getText(page, 'Aumento del 10 %').click();
  await getButton(page, 'Deshacer').click();
  await getButton(page, 'Volver a los anteriores').click();
  await expect(getText(page, 'Se restauró 1 precio.')).toBeVisible();
});

test('a product with no barcode gets one on its way to the label printer', async () => {
  const shop = await createShop(server);
  const product = await createProduct(shop);
  const page = await browser.openApp(shop.admin, {
    route: `/products/labels?productIds=${product.id}`,
  });
  await page.getByRole('radio', { name: 'Código en rollo' }).click();
  await getButton(page, 'Generar códigos').click();
  await getText(page, /^299\d{10}$/).waitFor();
  await getButton(page, 'Imprimir 1 etiqueta').click();
  await expect(page.frameLocator('iframe').locator('article')).toContainText(/299\d{10}/);
});

test("a coupon's last day is saved as the following midnight in Argentina", async () => {
  const shop = await createShop(server);
  const page = await browser.openApp(shop.admin, { route: '/promotions/new' });
  await getField(page, 'Nombre').fill('Verano');
  await page.getByRole('radio', { name: 'Con cupón' }).click();
  await getField(page, 'Código del cupón').fill('verano');
  await getField(page, 'Descuento').fill('12,5');
  await getField(page, 'Hasta').fill('28/2/2099');
  await getButton(page, 'Guardar promoción').click();
  await expect(getText(page, 'Cupón VERANO')).toBeVisible();
  const { endsAt } = await shop.admin.call(promotionsApi.checkCoupon, { couponCode: 'VERANO' });
  assert.equal(endsAt, '2099-03-01T03:00:00.000Z');
});

test("a stale edit shows the server's reason", async () => {
  const shop = await createShop(server);
  const route = `/products/${(await createProduct(shop)).id}/edit`;
  const stalePage = await browser.openApp(shop.admin, { route });
  await getField(stalePage, 'Nombre').fill('Yerba suave');
  const otherPage = await browser.openApp(shop.admin, { route });
  await getField(otherPage, 'Nombre').fill('Yerba fuerte');
  await saveProduct(otherPage);

  await getButton(stalePage, 'Guardar producto').click();
  await expect(stalePage.getByRole('alert')).toContainText('Alguien cambió estos datos');
});
