import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  DESKTOP,
  expect,
  getButton,
  getField,
  getFigure,
  getText,
  openRoute,
  setUpBrowser,
} from '../support/browser';
import { payInCash, scanBarcode } from '../support/counter';
import { createProduct } from '../support/products';
import { closeRegister, getShift } from '../support/registers';
import { ensureRegister } from '../support/sales';
import { addMember, createShop } from '../support/shop';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();
const browser = setUpBrowser(server);
const BARCODE = '7790336060924';

async function openRegisterScreen(openingFloat) {
  const shop = await createShop(server);
  await ensureRegister(shop.admin, shop.branchId, openingFloat);
  return browser.openApp(shop.admin, { route: '/register' });
}

test('a withdrawal appears in the expected cash and the printed summary', async () => {
  const page = await openRegisterScreen(500_000);
  await getButton(page, 'Retirar efectivo').click();
  await getField(page, 'Importe').fill('1.200');
  await getField(page, 'Motivo').fill('Pago al sodero');
  await getButton(page, 'Registrar').click();
  await expect(getFigure(page, 'Efectivo esperado')).toContainText('$ 3.800,00');

  await getText(page, 'Pago al sodero').waitFor();
  await getButton(page, 'Imprimir resumen').click();
  await expect(page.frameLocator('iframe').locator('body')).toContainText('Pago al sodero');
});

test('the banknote counter fills in the counted cash', async () => {
  const page = await openRegisterScreen(0);
  await getButton(page, 'Cerrar caja').click();
  await getButton(page, 'Contar billetes').click();
  await getField(page, 'Billetes de $ 10.000').fill('2');
  await getField(page, 'Billetes de $ 500').fill('3');
  await getField(page, 'Monedas y otros').fill('7,50');
  await getButton(page, 'Usar este total').click();
  await expect(getField(page, 'Efectivo contado')).toHaveValue('21.507,50');
});

test("closing sends the device's queue first", async () => {
  const shop = await createShop(server);
  await createProduct(shop, { barcode: BARCODE, price: 100_000 });
  const registerId = await ensureRegister(shop.admin, shop.branchId);
  const page = await browser.openApp(shop.admin, { route: '/sell' });
  await page.route(`${server.url}/sales`, (route) => route.abort());
  await scanBarcode(page, BARCODE);
  await payInCash(page);

  await openRoute(page, `/register/${registerId}/close`);
  await getField(page, 'Efectivo contado').fill('1.000');
  await page.unrouteAll();
  await getButton(page, 'Confirmar cierre').click();
  await expect(getText(page, 'Por aprobar')).toBeVisible();
  const { expected, lateSaleCount } = await getShift(shop.admin, registerId);
  assert.deepEqual({ expected, lateSaleCount }, { expected: { cash: 100_000 }, lateSaleCount: 0 });
});

test("a manager approves a cashier's close", async () => {
  const shop = await createShop(server);
  await closeRegister(await addMember(shop, 'cashier'), shop.branchId);
  const page = await browser.openApp(shop.admin, { route: '/register', viewport: DESKTOP });
  await getButton(page, 'Revisar').click();
  await getText(page, 'Cajero de prueba').click();
  await getButton(page, 'Aprobar cierre').click();
  await expect(getFigure(page, 'Aprobó')).toContainText('Ana Prueba');
});
