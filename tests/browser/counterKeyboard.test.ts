import assert from 'node:assert/strict';
import { test } from 'node:test';
import { productsApi } from '@persiana/contracts/products';
import {
  DESKTOP,
  expect,
  getButton,
  getField,
  getFigure,
  getText,
  pauseClock,
  setUpBrowser,
} from '../support/browser';
import {
  CHEESE,
  createShopWith,
  getSearchField,
  openCounter,
  scanBarcode,
  SUGAR,
  typeAsScanner,
  YERBA,
} from '../support/counter';
import { listRecordedSales } from '../support/offlineSales';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();
const browser = setUpBrowser(server);

/** The counter with one Yerba in the cart. Its timers run only through `page.clock`. */
async function openCounterWithPausedClock() {
  const { shop } = await createShopWith(server, YERBA);
  const page = await openCounter(browser, shop, { viewport: DESKTOP });
  await scanBarcode(page, YERBA.barcode);
  await getField(page, 'Cantidad de Yerba').waitFor();
  await pauseClock(page);
  return page;
}

/** A busy browser handles a key before the timers that were already due. */
async function typeBeforeTimers(page, keys) {
  for (const key of keys) {
    await page.keyboard.type(key);
    await page.clock.runFor(1);
  }
}

test('a keyboard scanner fills the cart with no tap and confirms nothing', async () => {
  const { shop } = await createShopWith(server, YERBA, SUGAR);
  const page = await openCounter(browser, shop, { viewport: DESKTOP });
  for (const { barcode } of [YERBA, SUGAR, YERBA]) {
    await page.keyboard.type(`${barcode}\n`, { delay: 10 });
  }
  await page.keyboard.press('Enter');
  await expect(getField(page, 'Cantidad de Yerba')).toHaveValue('2');
  await expect(getField(page, 'Cantidad de Azúcar')).toHaveValue('1');
  await expect(getSearchField(page)).toHaveValue('');
  await expect(getSearchField(page)).toBeFocused();
  assert.deepEqual(await listRecordedSales(shop), []);
});

test('a scan reaches the cart after a click took the focus away', async () => {
  const { shop } = await createShopWith(server, YERBA, SUGAR);
  const page = await openCounter(browser, shop, { viewport: DESKTOP });
  await page.getByRole('button', { name: 'Yerba' }).click();
  await page.keyboard.type(`${SUGAR.barcode}\n`);
  await expect(getFigure(page, 'Total')).toContainText('$ 8.500,00');
});

test('a scan typed into a quantity field is added as a product', async () => {
  const { shop } = await createShopWith(server, YERBA, CHEESE);
  const page = await openCounter(browser, shop, { viewport: DESKTOP });
  await scanBarcode(page, `2*${CHEESE.barcode}`);
  await getField(page, 'Cantidad de Queso').fill('1.5');
  await typeAsScanner(page, YERBA.barcode);
  await expect(getField(page, 'Cantidad de Yerba')).toHaveValue('1');
  await expect(getField(page, 'Cantidad de Queso')).toHaveValue('1,5');
});

test('a scan appended to a half-typed search is added as a product', async () => {
  const page = await openCounter(browser, (await createShopWith(server, YERBA)).shop);
  await scanBarcode(page, `yerv${YERBA.barcode}`);
  await expect(getField(page, 'Cantidad de Yerba')).toHaveValue('1');
});

test('a scan into the payment amount joins the sale and confirms nothing', async () => {
  const { shop } = await createShopWith(server, YERBA);
  const page = await openCounter(browser, shop, { viewport: DESKTOP });
  await scanBarcode(page, YERBA.barcode);
  await getButton(page, 'Cobrar').click();
  await getField(page, 'Paga con').fill('22222');
  await typeAsScanner(page, YERBA.barcode);
  await expect(getFigure(page, 'Vuelto')).toContainText('$ 7.222,00');
  assert.deepEqual(await listRecordedSales(shop), []);
});

test('a variant is picked and paid exactly from the keyboard', async () => {
  const { shop } = await createShopWith(server);
  const stock = [{ branchId: shop.branchId, quantity: 5000 }];
  await shop.admin.call(productsApi.createProduct, {
    name: 'Remera',
    variants: ['S', 'M'].map((Talle, index) => ({ attrs: { Talle }, price: 1000 + index, stock })),
  });
  const page = await openCounter(browser, shop, { viewport: DESKTOP });
  await page.keyboard.type('2*reme\n');
  await page.getByRole('dialog', { name: 'Remera' }).waitFor();
  for (const key of ['ArrowDown', 'ArrowDown', 'Enter']) await page.keyboard.press(key);
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.keyboard.press('F9');
  await expect(getField(page, 'Paga con')).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(getText(page, 'Registrada')).toBeVisible();
  assert.equal((await listRecordedSales(shop))[0].total, 2002);
});

test('a quantity typed right after a click replaces the previous one whole', async () => {
  const page = await openCounterWithPausedClock();
  await getField(page, 'Cantidad de Yerba').click();
  await typeBeforeTimers(page, '15');
  await expect(getField(page, 'Cantidad de Yerba')).toHaveValue('15');
});

test('a quantity of units typed as "1.000" is a thousand', async () => {
  const page = await openCounterWithPausedClock();
  await getField(page, 'Cantidad de Yerba').click();
  await page.keyboard.type('1.000');
  await expect(getFigure(page, 'Total')).toContainText('$ 7.500.000,00');
});

test('an amount typed as the payment sheet opens keeps its first digit', async () => {
  const page = await openCounterWithPausedClock();
  await page.keyboard.press('F9');
  await expect(getField(page, 'Paga con')).toBeFocused();
  await typeBeforeTimers(page, '50000');
  await expect(getField(page, 'Paga con')).toHaveValue('50000');
});
