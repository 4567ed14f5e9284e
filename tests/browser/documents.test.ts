import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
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
import { payInCash } from '../support/counter';
import { createCustomer } from '../support/customers';
import { createAuthorizedInvoice, sellProduct } from '../support/documents';
import { changePrice } from '../support/prices';
import { createProduct } from '../support/products';
import { ensureRegister, getExpectedCash } from '../support/sales';
import { createShop, generateCuit } from '../support/shop';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();
const browser = setUpBrowser(server);

async function downloadFile(page, buttonName) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, buttonName).click(),
  ]);
  return readFile(await download.path(), 'utf8');
}

test('a quote becomes a sale at its own prices', async () => {
  const shop = await createShop(server);
  const product = await createProduct(shop, { price: 100_000 });
  await ensureRegister(shop.admin, shop.branchId);
  const page = await browser.openApp(shop.admin, { route: '/quotes/new', viewport: DESKTOP });
  await getButton(page, 'Agregar producto').click();
  await page.getByRole('dialog').getByRole('button', { name: product.name }).click();
  await getField(page, 'Descuento').fill('10');
  await getButton(page, 'Emitir presupuesto').click();
  await expect(getFigure(page, 'Número')).toContainText('00001-00000001');

  await changePrice(shop, product, 200_000);
  await getButton(page, 'Convertir en venta').click();
  await payInCash(page);
  await openRoute(page, '/documents?kind=quote');
  await expect(getText(page, 'Vendido')).toBeVisible();
  assert.equal(await getExpectedCash(shop.admin, shop.branchId), 90_000);
});

test('an invoice rejected for its letter is reissued as A', async (context) => {
  const shop = await createShop(server);
  const customer = await createCustomer(shop, {
    cuit: generateCuit(),
    vatCondition: 'Monotributo',
  });
  server.standIns.tax.enforcesLetter = true;
  context.after(() => (server.standIns.tax.enforcesLetter = false));
  await sellProduct(shop, { customerId: customer.id });

  const page = await browser.openApp(shop.admin, { route: '/documents?status=attention' });
  await page.getByRole('button', { name: /Factura B.*Rechazada/ }).click();
  await getButton(page, 'Emitir como factura A').click();
  await expect(getFigure(page, 'CAE')).toContainText(/\d{14}/);
  await expect(getText(page, 'Factura A')).toBeVisible();
});

test('a sale is invoiced later to a customer found by CUIT', async () => {
  const shop = await createShop(server);
  const saleId = await sellProduct(shop, { issuesInvoice: false });
  const page = await browser.openApp(shop.admin, { route: `/sales/${saleId}` });
  await getButton(page, 'Facturar').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Consumidor final' }).click();
  await getButton(page, 'Nuevo cliente').click();
  await getField(page, 'CUIT').fill('30-71234567-1');
  await getButton(page, 'Buscar en ARCA').click();
  await expect(getText(page, 'En ARCA figura Comercial del Litoral S.A.')).toBeVisible();
  await getButton(page, 'Guardar cliente').click();
  await getButton(page, 'Emitir factura A').click();
  await expect(getFigure(page, 'CAE')).toContainText(/\d{14}/);
});

test('a partial credit note lowers the VAT book, on screen and in its CSV', async () => {
  const shop = await createShop(server);
  const invoice = await createAuthorizedInvoice(shop, { price: 121_000 });
  const page = await browser.openApp(shop.admin, { route: `/documents/${invoice.id}` });
  await page.getByRole('button', { name: 'Nota de crédito' }).click();
  await getField(page, 'Importe').fill('121');
  await getField(page, 'Motivo').fill('Bonificación');
  await getButton(page, 'Emitir nota de crédito').click();
  await expect(getFigure(page, 'Acreditado')).toContainText('121,00');

  await openRoute(page, '/documents/vat-book');
  await expect(getFigure(page, 'IVA')).toContainText('$ 189,00');
  assert.match(await downloadFile(page, 'Exportar CSV'), /Total;+900,00;189,00;0,00;1089,00/);
});

test('an invoice is printed with its QR and shared as a PDF', async () => {
  const shop = await createShop(server);
  const invoice = await createAuthorizedInvoice(shop);
  const page = await browser.openApp(shop.admin, { route: `/documents/${invoice.id}` });
  assert.match(await downloadFile(page, 'Compartir PDF'), /^%PDF-/);
  await getButton(page, 'Imprimir').click();
  await page.getByRole('button', { name: 'Hoja A4' }).click();
  await expect(page.locator('iframe')).toHaveAttribute(
    'srcdoc',
    new RegExp(`Código QR[^]*${invoice.cae}`),
  );
});

test('an RI administrator connects only after answering both regulation questions', async () => {
  const shop = await createShop(server);
  const page = await browser.openApp(shop.admin, { route: '/settings/tax' });
  await getButton(page, 'Guardar').click();
  await expect(getText(page, 'Respondé sí o no.')).toHaveCount(2);
  for (const answer of await page.getByRole('radio', { name: 'Sí' }).all()) await answer.click();
  await getButton(page, 'Guardar').click();
  await expect(getText(page, 'Guardaste los datos de facturación.')).toBeVisible();

  await getButton(page, 'Cargar credencial').click();
  await getField(page, 'Credencial').fill('credential-of-the-test-business');
  await getField(page, 'Credencial').press('Enter');
  await expect(getButton(page, 'Cambiar credencial')).toBeVisible();
});
