import assert from 'node:assert/strict';
import { test } from 'node:test';
import { noop } from 'es-toolkit';
import { authApi } from '@persiana/contracts/auth';
import {
  expect,
  getButton,
  getField,
  getFigure,
  getText,
  openRoute,
  restartApp,
  setUpBrowser,
  signInThroughScreens,
} from '../support/browser';
import {
  openCounter,
  payInCash,
  scanBarcode,
  selectCustomer,
  selectPaymentMethod,
  waitForCounter,
} from '../support/counter';
import { createCustomer } from '../support/customers';
import { insertNumberedProducts } from '../support/numberedCatalog';
import { createHeldSale, listOpenReviews, listRecordedSales } from '../support/offlineSales';
import { changePrice, createPriceList } from '../support/prices';
import { createProduct, getAvailableStock } from '../support/products';
import { confirmSale, getExpectedCash, waitForInvoice } from '../support/sales';
import { addMember, createShop } from '../support/shop';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();
const browser = setUpBrowser(server);
const UNSYNCED_COUNT = /\d ventas? sin sincronizar/;

async function setUpShop(stock = 10_000) {
  const shop = await createShop(server);
  return { shop, product: await createProduct(shop, { name: 'Alfajor', barcode: 'A', stock }) };
}

async function sellInCash(page, barcode = 'A') {
  await scanBarcode(page, barcode);
  await payInCash(page);
}

async function goOffline(page) {
  await page.context().setOffline(true);
  await expect(getText(page, /^Sin conexión/)).toBeVisible();
}

async function restoreConnection(page) {
  await page.context().setOffline(false);
  await expect(getText(page, UNSYNCED_COUNT)).toBeHidden();
}

/** A counter whose app is cached, so that it can restart with no connection. */
async function openInstalledCounter(shop, options = {}) {
  const page = await openCounter(browser, shop, { serviceWorkers: 'allow', ...options });
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
  return page;
}

test('three offline sales reach the server once, with two tabs and a lost reply', async () => {
  const { shop, product } = await setUpShop();
  const page = await openCounter(browser, shop);
  const secondTab = await page.context().newPage();
  await secondTab.goto(page.url());
  await waitForCounter(secondTab);
  await goOffline(page);
  for (let count = 0; count < 3; count += 1) await sellInCash(page);

  async function loseReply(route) {
    await route.fetch();
    await route.abort();
  }
  await page.context().route(`${server.url}/sales`, loseReply, { times: 1 });
  await restoreConnection(page);

  const sales = await listRecordedSales(shop);
  const invoices = await Promise.all(sales.map(({ id }) => waitForInvoice(shop, id)));
  assert.deepEqual(invoices.map(({ number }) => number).sort(), [1, 2, 3]);
  assert.equal(await getAvailableStock(shop, product), 7000);
  assert.equal(await getExpectedCash(shop.admin, shop.branchId), 300_000);
});

test('a queued sale survives a restart and an expired token', async () => {
  const { shop } = await setUpShop();
  const cashier = await addMember(shop, 'cashier');
  const page = await openInstalledCounter(shop, { user: cashier });
  await goOffline(page);
  await sellInCash(page);
  await restartApp(page);
  await expect(getFigure(page, 'Total')).toContainText('$ 0,00');
  await expect(getText(page, '1 venta sin sincronizar')).toBeVisible();

  await cashier.call(authApi.signOutUser);
  await page.context().setOffline(false);
  await expect(getField(page, 'Correo electrónico')).toBeVisible();
  await expect(getText(page, '1 venta sin sincronizar')).toBeVisible();

  await signInThroughScreens(server, page, cashier.email);
  await expect.poll(() => listRecordedSales(shop)).not.toHaveLength(0);
  await expect(getText(page, UNSYNCED_COUNT)).toBeHidden();
  assert.equal((await listRecordedSales(shop)).length, 1);
});

test('a manager sees the conflict when another till sold the last unit', async () => {
  const { shop, product } = await setUpShop(1000);
  await createProduct(shop, { name: 'Bombón', barcode: 'B' });
  const page = await openCounter(browser, shop);
  await goOffline(page);
  await sellInCash(page, 'A');
  await sellInCash(page, 'B');
  await confirmSale(shop, [product], { user: await addMember(shop, 'cashier') });
  await restoreConnection(page);
  assert.equal((await listRecordedSales(shop)).length, 3);

  await openRoute(page, '/offline/reviews');
  await getText(page, 'Faltó stock').click();
  await expect(page.getByRole('dialog')).toContainText('Se vendió Alfajor sin stock');
});

test('an unknown barcode is sold offline at a typed price and listed for a manager', async () => {
  const { shop } = await setUpShop();
  const page = await openCounter(browser, shop, { user: await addMember(shop, 'cashier') });
  await goOffline(page);
  await scanBarcode(page, '7790336060924');
  await getButton(page, 'Vender sin cargarlo').click();
  await getField(page, 'Precio').fill('850');
  await getButton(page, 'Agregar a la venta').click();
  await payInCash(page);
  await restoreConnection(page);
  const [{ findings }] = await listOpenReviews(shop);
  assert.equal(findings[0].message, '1 × Varios 7790336060924 a $\u00a0850,00');
});

test('offline stock is the cached stock less the queued sales', async () => {
  const { shop } = await setUpShop(1000);
  const page = await openCounter(browser, shop);
  await goOffline(page);
  await sellInCash(page);
  await scanBarcode(page, 'A');
  await getButton(page, 'Cobrar').click();
  await expect(page.getByRole('alert')).toContainText('No hay stock de Alfajor.');
});

test('offline credit is the cached credit less the queued charges', async () => {
  const { shop } = await setUpShop();
  const customer = await createCustomer(shop, { creditLimit: 150_000 });
  const page = await openCounter(browser, shop);
  await goOffline(page);
  async function chargeAccount() {
    await scanBarcode(page, 'A');
    await selectCustomer(page, customer.name);
    await getButton(page, 'Cobrar').click();
    await selectPaymentMethod(page, 'Cuenta corriente');
    await getButton(page, 'Confirmar venta').click();
  }
  await chargeAccount();
  await getButton(page, 'Nueva venta').click();
  await chargeAccount();
  await expect(page.getByRole('alert')).toContainText('tiene $ 500,00 disponibles');
});

test("a cashier's discount says that it needs a connection", async () => {
  const { shop } = await setUpShop();
  const page = await openCounter(browser, shop, { user: await addMember(shop, 'cashier') });
  await goOffline(page);
  await scanBarcode(page, 'A');
  await getButton(page, 'Descuento').click();
  await getField(page, 'Porcentaje a descontar').fill('5');
  await getButton(page, 'Aplicar descuento').click();
  await getButton(page, 'Cobrar').click();
  await getButton(page, 'Confirmar venta').click();
  await expect(page.getByRole('alert')).toContainText('Necesitás conexión');
});

test('a sale is handed over when the server never answers', async () => {
  const { shop } = await setUpShop();
  const page = await openCounter(browser, shop);
  await page.route(`${server.url}/sales`, noop);
  await sellInCash(page);
  await expect(getText(page, '1 venta sin sincronizar')).toBeVisible();
});

test('a register cannot be opened while the server is unreachable', async () => {
  const { shop } = await setUpShop();
  const page = await browser.openApp(shop.admin, { route: '/sell' });
  await getField(page, 'Efectivo inicial').fill('1000');
  await page.route(`${server.url}/registers`, (route) => route.abort());
  await getButton(page, 'Abrir caja').click();
  await expect(page.getByRole('alert')).toContainText('conexión');
});

test('a dashboard with no cached data leads back to the counter', async () => {
  const page = await openCounter(browser, (await setUpShop()).shop);
  await page.context().setOffline(true);
  await page.getByText('Inicio', { exact: true }).click();
  await getButton(page, 'Ir a vender').click();
  await expect(page).toHaveURL(/\/sell$/);
});

test('a manager sends the queue of a cashier who signed out', async () => {
  const { shop } = await setUpShop();
  const cashier = await addMember(shop, 'cashier');
  const page = await openCounter(browser, shop, { user: cashier });
  await goOffline(page);
  await sellInCash(page);
  await cashier.call(authApi.signOutUser);
  await page.context().setOffline(false);
  await signInThroughScreens(server, page, shop.admin.email);

  await page.getByRole('link', { name: UNSYNCED_COUNT }).click();
  await getButton(page, 'Enviar ahora').click();
  await expect(getText(page, 'Está todo sincronizado')).toBeVisible();
  assert.equal((await listRecordedSales(shop))[0].sellerName, 'Cajero de prueba');
});

test('a manager accepts a held sale', async () => {
  const { shop, product } = await setUpShop();
  const saleId = await createHeldSale(shop, product);
  const page = await browser.openApp(shop.admin, { route: '/offline/reviews' });
  await getText(page, 'Precio que nunca rigió').click();
  await getButton(page, 'Aceptar la venta').click();
  await getButton(page, 'Aceptar').click();
  await expect(getText(page, 'No hay ventas para revisar')).toBeVisible();
  await waitForInvoice(shop, saleId);
});

test('a catalog of 20,000 restarts offline, and later downloads only its change', async () => {
  const shop = await createShop(server);
  const lastProduct = (await insertNumberedProducts(shop, 20_000, { hasStock: false })).at(-1);
  await createPriceList(shop);
  const page = await openInstalledCounter(shop);
  await goOffline(page);
  await restartApp(page);
  await scanBarcode(page, lastProduct.barcode);
  await expect(getFigure(page, 'Venta actual')).toContainText(lastProduct.name);

  await changePrice(shop, lastProduct, 77_700);
  const download = page.waitForResponse(/\/sync\/catalog/);
  await page.context().setOffline(false);
  assert.equal((await (await download).json()).items.length, 1);
  await expect(getFigure(page, 'Total')).toContainText('$ 777,00');
});
