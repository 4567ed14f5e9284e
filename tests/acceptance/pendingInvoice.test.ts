import assert from 'node:assert/strict';
import { salesApi } from '@persiana/contracts/sales';
import { defineAcceptanceCheck } from '../support/acceptance';
import { expect, getButton, getFigure, getText, openRoute, setUpBrowser } from '../support/browser';
import { openCounter, payInCash, scanBarcode } from '../support/counter';
import { suspendAutomaticRetry } from '../support/documents';
import { createProduct } from '../support/products';
import { createShop } from '../support/shop';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();
const browser = setUpBrowser(server);
const BARCODE = '7790336060924';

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
