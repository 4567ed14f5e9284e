import assert from 'node:assert/strict';
import { salesApi } from '@persiana/contracts/sales';
import { defineAcceptanceCheck } from '../support/acceptance';
import {
  expect,
  getButton,
  getField,
  getFigure,
  getText,
  openRoute,
  setUpBrowser,
} from '../support/browser';
import { openCounter, payInCash, scanBarcode } from '../support/counter';
import { suspendAutomaticRetry } from '../support/documents';
import { createProduct, getAvailableStock } from '../support/products';
import { getShift } from '../support/registers';
import { ensureRegister } from '../support/sales';
import { addMember, createShop } from '../support/shop';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();
const browser = setUpBrowser(server);
const BARCODE = '7790336060924';

async function openRegisterThroughScreens(viewport) {
  const shop = await createShop(server);
  const product = await createProduct(shop, { barcode: BARCODE, price: 150_000, stock: 5000 });
  const page = await browser.openApp(shop.admin, { route: '/sell', viewport });
  await getField(page, 'Efectivo inicial').fill('1.000');
  await getButton(page, 'Abrir caja').click();
  return { shop, product, page };
}

defineAcceptanceCheck(
  2,
  'selling 2 units in cash lowers stock and raises expected cash',
  async (viewport) => {
    const { shop, product, page } = await openRegisterThroughScreens(viewport);
    await scanBarcode(page, BARCODE);
    await scanBarcode(page, BARCODE);
    await payInCash(page, '5000');
    await expect(getFigure(page, 'Vuelto')).toContainText('$ 2.000,00');
    // On a slow server the receipt shows before the sale is recorded.
    await expect(getText(page, 'Registrada')).toBeVisible();

    await openRoute(page, '/register');
    await expect(getFigure(page, 'Efectivo esperado')).toContainText('$ 4.000,00');
    assert.equal(await getAvailableStock(shop, product), 3000);
  },
);

defineAcceptanceCheck(
  3,
  'an RI sale to a final consumer gets an invoice B with a CAE',
  async (viewport) => {
    const { page } = await openRegisterThroughScreens(viewport);
    await scanBarcode(page, BARCODE);
    await payInCash(page);
    await expect(getText(page, 'Factura B')).toBeVisible();
    await expect(getFigure(page, 'CAE')).toContainText(/\d{14}/);
  },
);

defineAcceptanceCheck(
  4,
  'with the tax service failing, the sale is paid and a retry authorizes its pending invoice',
  async (viewport) => {
    const shop = await createShop(server);
    await createProduct(shop, { barcode: BARCODE });
    server.standIns.switches.tax.mode = 'fail';
    const page = await openCounter(browser, shop, { viewport });
    await scanBarcode(page, BARCODE);
    await payInCash(page);

    await openRoute(page, '/documents');
    await page.getByRole('button', { name: /Factura B.*Pendiente/ }).click();
    await expect(getText(page, 'Pendiente de autorización')).toBeVisible();
    await expect(getText(page, 'ARCA no responde')).toBeVisible();
    const {
      items: [sale],
    } = await shop.admin.call(salesApi.listSales);
    assert.equal(sale.status, 'paid');

    await suspendAutomaticRetry(shop);
    server.standIns.switches.tax.mode = 'succeed';
    await getButton(page, 'Reintentar ahora').click();
    await expect(getFigure(page, 'CAE')).toContainText(/\d{14}/);
  },
);

defineAcceptanceCheck(
  9,
  'closing $50 short is blocked until a note is entered',
  async (viewport) => {
    const shop = await createShop(server);
    const cashier = await addMember(shop, 'cashier');
    const registerId = await ensureRegister(cashier, shop.branchId, 1_800_000);
    const page = await browser.openApp(cashier, { route: '/register', viewport });

    await getButton(page, 'Cerrar caja').click();
    await getField(page, 'Efectivo contado').fill('17.950');
    await getButton(page, 'Confirmar cierre').click();
    await expect(getText(page, 'Escribí una nota para poder cerrar')).toBeVisible();
    assert.equal((await getShift(cashier, registerId)).status, 'open');

    await getField(page, 'Nota').fill('Di mal un vuelto');
    await getButton(page, 'Confirmar cierre').click();
    await expect(getText(page, 'Por aprobar')).toBeVisible();
    await expect(getFigure(page, 'Diferencia')).toContainText('−$ 50,00');
  },
);
