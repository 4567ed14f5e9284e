/** Steps at the counter that browser tests of several areas share. */
import { getButton, getField } from './browser';
import { createProduct } from './products';
import { ensureRegister } from './sales';
import { createShop } from './shop';

export const YERBA = { name: 'Yerba', barcode: '7790336060924', price: 750_000 };
export const SUGAR = { name: 'Azúcar', barcode: '0711719814153', price: 100_000 };
export const CHEESE = { name: 'Queso', barcode: '00123', price: 250_000, unit: 'kg' };

export async function createShopWith(server, ...productDefinitions) {
  const shop = await createShop(server);
  const products = await Promise.all(
    productDefinitions.map((definition) => createProduct(shop, definition)),
  );
  return { shop, products };
}

export function getSearchField(page) {
  return getField(page, 'Buscá o escaneá un producto');
}

/** The counter shows once the catalog is stored on the device. */
export function waitForCounter(page) {
  return getSearchField(page).waitFor();
}

/** The sale screen of `user`, with their register open. Other options go to `browser.openApp`. */
export async function openCounter(browser, shop, { user = shop.admin, ...options } = {}) {
  await ensureRegister(user, shop.branchId);
  const page = await browser.openApp(user, { route: '/sell', ...options });
  await waitForCounter(page);
  return page;
}

export async function selectCustomer(page, name) {
  await page.getByRole('button', { name: 'Consumidor final' }).click();
  await page.getByRole('dialog').getByRole('button', { name }).click();
}

export function selectPaymentMethod(page, name) {
  return page.getByRole('radio', { name, exact: true }).click();
}

export async function scanBarcode(page, barcode) {
  const field = getSearchField(page);
  await field.fill(barcode);
  await field.press('Enter');
}

/** Types into the focused element. A scan is recognized by its timing, so the page's time is fixed. */
export async function typeAsScanner(page, barcode) {
  const pauseBeforeScanMs = 1000;
  await page.clock.setFixedTime(Date.now() + pauseBeforeScanMs);
  await page.keyboard.type(`${barcode}\n`);
}

/** Charges the cart in cash and waits for the receipt. */
export async function payInCash(page, tendered?) {
  await getButton(page, 'Cobrar').click();
  if (tendered) await getField(page, 'Paga con').fill(tendered);
  await getButton(page, 'Confirmar venta').click();
  await getButton(page, 'Nueva venta').waitFor();
}
