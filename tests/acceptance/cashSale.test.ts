import assert from 'node:assert/strict';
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
import { payInCash, scanBarcode } from '../support/counter';
import { createProduct, getAvailableStock } from '../support/products';
import { createShop } from '../support/shop';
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
