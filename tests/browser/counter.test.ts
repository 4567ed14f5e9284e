import assert from 'node:assert/strict';
import { test } from 'node:test';
import { posApi } from '@persiana/contracts/pos';
import { DECLINING_TERMINAL_ID, WAITING_TERMINAL_ID } from '../../dev/standIns/cardTerminal';
import {
  DESKTOP,
  expect,
  getButton,
  getField,
  getFigure,
  getText,
  pauseClock,
  restartApp,
  setUpBrowser,
} from '../support/browser';
import {
  CHEESE,
  createShopWith,
  getSearchField,
  openCounter,
  payInCash,
  scanBarcode,
  selectPaymentMethod,
  SUGAR,
  YERBA,
} from '../support/counter';
import { insertNumberedProducts } from '../support/numberedCatalog';
import { listRecordedSales } from '../support/offlineSales';
import { getAvailableStock } from '../support/products';
import { createPromotion } from '../support/promotions';
import { confirmSale } from '../support/sales';
import { saveCounterSettings, setTerminal } from '../support/terminal';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();
const browser = setUpBrowser(server);

async function openCardPayment(shop) {
  const page = await openCounter(browser, shop);
  await scanBarcode(page, YERBA.barcode);
  await getButton(page, 'Cobrar').click();
  await selectPaymentMethod(page, 'Tarjeta');
  return page;
}

test('the start of a barcode adds nothing', async () => {
  const { shop } = await createShopWith(server, YERBA);
  const page = await openCounter(browser, shop);
  await scanBarcode(page, YERBA.barcode.slice(0, 8));
  await expect(page.getByRole('alert')).toContainText('No hay ningún producto con «77903360».');
});

test('an unknown code keeps its multiplier through later scans', async () => {
  const page = await openCounter(browser, (await createShopWith(server, YERBA)).shop);
  await scanBarcode(page, `3*${SUGAR.barcode}`);
  await scanBarcode(page, YERBA.barcode);
  await getButton(page, 'Vender sin cargarlo').click();
  await getField(page, 'Precio').fill('100');
  await getButton(page, 'Agregar a la venta').click();
  await expect(getFigure(page, 'Total')).toContainText('$ 7.800,00');
});

const WEIGHING_STEPS = {
  'a scale label': (page) => scanBarcode(page, '2000123012001'),
  async 'a typed weight'(page) {
    await scanBarcode(page, CHEESE.barcode);
    await getField(page, 'Cantidad').fill('1,2');
    await getButton(page, 'Agregar a la venta').click();
  },
  async 'a typed amount'(page) {
    await scanBarcode(page, CHEESE.barcode);
    await getField(page, 'O por importe').fill('3.000');
    await getButton(page, 'Agregar a la venta').click();
  },
};

for (const [title, addCheese] of Object.entries(WEIGHING_STEPS)) {
  test(`${title} sells 1.2 kg`, async () => {
    const { shop, products } = await createShopWith(server, CHEESE);
    const page = await openCounter(browser, shop);
    await addCheese(page);
    await payInCash(page);
    await expect(getText(page, 'Registrada')).toBeVisible();
    await expect(getFigure(page, 'Total')).toContainText('$ 3.000,00');
    assert.equal(await getAvailableStock(shop, products[0]), 8800);
  });
}

test('the cart names the promotion that applied', async () => {
  const { shop } = await createShopWith(server, YERBA);
  await createPromotion(shop, { name: 'Semana del mate' });
  const page = await openCounter(browser, shop);
  await scanBarcode(page, YERBA.barcode);
  await expect(getFigure(page, 'Semana del mate')).toContainText('−$ 750,00');
});

test('parked and current carts survive a restart', async () => {
  const { shop } = await createShopWith(server, YERBA, SUGAR);
  const page = await openCounter(browser, shop);
  await scanBarcode(page, YERBA.barcode);
  await getButton(page, 'En espera').click();
  await getButton(page, 'Dejar esta venta en espera').click();
  await page.getByRole('button', { name: 'Azúcar' }).click();
  await getButton(page, 'Ver la venta').click();

  await restartApp(page);
  await expect(getField(page, 'Cantidad de Azúcar')).toBeVisible();
  await getButton(page, 'En espera (1)').click();
  await page.getByRole('dialog').getByText('Yerba').click();
  await expect(getField(page, 'Cantidad de Yerba')).toBeVisible();
});

test('a payment splits over a typed voucher and cash with change', async () => {
  const page = await openCardPayment((await createShopWith(server, YERBA)).shop);
  await getField(page, 'Importe').fill('3000');
  await getField(page, 'Número de cupón de la tarjeta').fill('0042');
  await getButton(page, 'Agregar pago').click();
  await getField(page, 'Paga con').fill('10.000');
  await getButton(page, 'Confirmar venta').click();
  await expect(getText(page, 'Registrada')).toBeVisible();
  await expect(getFigure(page, 'Vuelto')).toContainText('$ 5.500,00');
});

test('the terminal charges installments with their surcharge', async () => {
  const { shop } = await createShopWith(server, YERBA);
  await setTerminal(shop);
  await saveCounterSettings(shop, { installmentPlans: [{ count: 3, surchargeRate: 1000 }] });
  const page = await openCardPayment(shop);
  await page.getByRole('radio', { name: '3 cuotas' }).click();
  await getButton(page, 'Enviar a la terminal').click();
  await expect(getText(page, 'Registrada')).toBeVisible();
  const [sale] = await listRecordedSales(shop);
  assert.equal(await server.standIns.terminal.getChargedAmount(sale.id), 825_000);
});

test('a declined card comes back to the cart', async () => {
  const { shop } = await createShopWith(server, YERBA);
  await setTerminal(shop, DECLINING_TERMINAL_ID);
  const page = await openCardPayment(shop);
  await getButton(page, 'Enviar a la terminal').click();
  await expect(page.getByRole('alert')).toContainText(
    'La tarjeta fue rechazada. Fondos insuficientes.',
  );
});

test('a 409 on a card charge comes back to the cart with its message', async () => {
  const { shop } = await createShopWith(server, YERBA);
  await setTerminal(shop);
  const page = await openCardPayment(shop);
  const error = { code: 'invalid_transition', message: 'El presupuesto ya se vendió.' };
  await page.route(/terminal-charges$/, (route) => route.fulfill({ status: 409, json: { error } }));
  await getButton(page, 'Enviar a la terminal').click();
  await expect(page.getByRole('alert')).toContainText(error.message);
});

test('a scan during a card charge is refused and presses no button', async () => {
  const { shop } = await createShopWith(server, YERBA);
  await setTerminal(shop, WAITING_TERMINAL_ID);
  const page = await openCardPayment(shop);
  await getButton(page, 'Enviar a la terminal').click();
  await getButton(page, 'Cancelar el cobro').focus();
  await pauseClock(page);
  await page.keyboard.type(`${YERBA.barcode}\n`);
  await expect(getText(page, 'No se agregó «Yerba»')).toBeVisible();
  await expect(getText(page, 'Esperando la tarjeta')).toBeVisible();
});

test('a waiting charge resumes after a restart and can be cancelled', async () => {
  const { shop } = await createShopWith(server, YERBA);
  await setTerminal(shop, WAITING_TERMINAL_ID);
  const page = await openCardPayment(shop);
  const firstReply = page.waitForResponse(/terminal-charges/);
  await getButton(page, 'Enviar a la terminal').click();
  await firstReply;
  await restartApp(page);
  await getButton(page, 'Cancelar el cobro').click();
  await expect(page.getByRole('alert')).toContainText('quedó sin efecto');
});

test("the server's refusal comes back to the cart", async () => {
  const { shop, products } = await createShopWith(server, { ...YERBA, stock: 1000 });
  const page = await openCounter(browser, shop);
  await page.route(/\/sync\/stock/, () => undefined);
  await confirmSale(shop, products);
  await scanBarcode(page, YERBA.barcode);
  await getButton(page, 'Cobrar').click();
  await pauseClock(page);
  await getButton(page, 'Confirmar venta').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByRole('alert')).toContainText('No hay stock de Yerba.');
});

test('an administrator adds an installment plan', async () => {
  const { shop } = await createShopWith(server);
  const page = await browser.openApp(shop.admin, { route: '/settings/counter' });
  await getButton(page, 'Agregar plan').click();
  await getField(page, 'Recargo').fill('12,5');
  await getButton(page, 'Guardar').click();
  await expect(getText(page, 'Guardamos los ajustes')).toBeVisible();
  const { installmentPlans } = await shop.admin.call(posApi.getCounterSettings);
  assert.deepEqual(installmentPlans, [{ count: 3, surchargeRate: 1250 }]);
});

test('an SKU that two products share asks which one to sell', async () => {
  const { shop } = await createShopWith(server, { ...YERBA, sku: 'A45' }, { ...SUGAR, sku: 'A45' });
  const page = await openCounter(browser, shop);
  await scanBarcode(page, 'A45');
  await page.getByRole('button', { name: /^Yerba/ }).click();
  await payInCash(page);
  await expect(getText(page, 'Registrada')).toBeVisible();
  assert.deepEqual(
    (await listRecordedSales(shop)).map((sale) => sale.total),
    [YERBA.price],
  );
});

test('a screen opened over the counter does not make it render the whole catalog', async () => {
  const { shop } = await createShopWith(server);
  await insertNumberedProducts(shop, 1000);
  const page = await openCounter(browser, shop, { viewport: DESKTOP });
  await getButton(page.getByRole('navigation'), 'Equipo').click();
  await expect(getText(page, 'Invitá a quienes')).toBeVisible();
  assert.ok((await page.locator('button').count()) < 200);
});

test('an upright tablet shows the catalog beside the cart', async () => {
  const { shop } = await createShopWith(server, YERBA, SUGAR);
  const viewport = { width: 768, height: 1024 };
  const page = await openCounter(browser, shop, { viewport, hasTouch: true });
  await page.getByRole('button', { name: YERBA.name }).tap();
  await expect(getFigure(page, 'Venta actual')).toContainText(YERBA.name);
  await expect(page.getByRole('button', { name: SUGAR.name })).toBeVisible();
});

test('a tablet as wide as a computer does not raise its keyboard', async () => {
  const { shop } = await createShopWith(server, YERBA);
  const page = await openCounter(browser, shop, { viewport: DESKTOP, hasTouch: true });
  await expect(getSearchField(page)).not.toBeFocused();
});
