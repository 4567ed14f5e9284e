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
  setUpBrowser,
} from '../support/browser';
import { createExpense } from '../support/finance';
import { createProduct } from '../support/products';
import { closeRegister } from '../support/registers';
import { confirmSale, ensureRegister, getExpectedCash } from '../support/sales';
import { createShop } from '../support/shop';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();
const browser = setUpBrowser(server);

async function createShopWithSale(productOptions = {}) {
  const shop = await createShop(server);
  const product = await createProduct(shop, { price: 121_000, ...productOptions });
  await confirmSale(shop, [product]);
  return { shop, product };
}

test('the sales report follows a sale made on another device', async () => {
  const { shop, product } = await createShopWithSale();
  const page = await browser.openApp(shop.admin, { route: '/reports' });
  const total = page.getByRole('button', { name: /^Total/ });
  await expect(total).toContainText('1.210,00');
  await confirmSale(shop, [product]);
  await expect(total).toContainText('2.420,00');
});

test('a figure opens the sales behind it', async () => {
  const { shop, product } = await createShopWithSale();
  const payments = [{ method: 'transfer', amount: 242_000 }];
  await confirmSale(shop, [{ ...product, quantity: 2000 }], { payments });
  const page = await browser.openApp(shop.admin, { route: '/reports' });
  await page.getByRole('radio', { name: 'Medio de pago' }).click();
  await page.getByRole('button', { name: /^Transferencia/ }).click();
  await expect(page.getByRole('group').filter({ hasText: '1 venta' })).toContainText('2.420,00');
});

test('a product with no cost is flagged instead of counted as profit', async () => {
  const { shop } = await createShopWithSale({ cost: null });
  const page = await browser.openApp(shop.admin, { route: '/reports?view=profitability' });
  await expect(getText(page, '1.000,00 se vendieron sin costo cargado')).toBeVisible();
  await expect(getFigure(page, 'Ganancia')).not.toContainText('$');
});

test('a custom line is revenue that the profit leaves out, and says so', async () => {
  const { shop } = await createShopWithSale({ cost: 60_000 });
  await confirmSale(shop, [], {
    lines: [{ variantId: null, name: 'Arreglo', quantity: 1000, unitPrice: 60_500, vatRate: '21' }],
    payments: [{ method: 'cash', amount: 60_500 }],
  });
  const page = await browser.openApp(shop.admin, { route: '/reports?view=profitability' });
  await expect(getText(page, '500,00 se vendieron como «Varios»')).toBeVisible();
  await expect(getFigure(page, 'Margen')).toContainText('40');
});

test('the report on screen downloads as CSV', async () => {
  const { shop } = await createShopWithSale({ cost: 60_000 });
  const page = await browser.openApp(shop.admin, { route: '/reports', viewport: DESKTOP });
  await page.getByRole('tab', { name: 'Rentabilidad' }).click();
  await getFigure(page, 'Ganancia').waitFor();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Exportar CSV').click(),
  ]);
  assert.match(
    await readFile(await download.path(), 'utf8'),
    /Yerba 1 kg;;1;1000,00;0,00;600,00;400,00/,
  );
});

test('an expense entered against a register moves its drawer', async () => {
  const shop = await createShop(server);
  await ensureRegister(shop.admin, shop.branchId, 500_000);
  const page = await browser.openApp(shop.admin, { route: '/finance' });
  await getButton(page, 'Cargar movimiento').first().click();
  await getField(page, 'Importe').fill('1.200,50');
  await page.getByRole('button', { name: /^Categoría/ }).click();
  await getButton(page, 'Fletes').click();
  await page.getByRole('radio', { name: 'Caja de Ana Prueba' }).click();
  await getButton(page, 'Guardar').click();
  await expect(getFigure(page, 'Salidas')).toContainText('1.200,50');
  assert.equal(await getExpectedCash(shop.admin, shop.branchId), 379_950);
});

test('a voided entry stays in the list, marked', async () => {
  const shop = await createShop(server);
  await createExpense(shop);
  const page = await browser.openApp(shop.admin, { route: '/finance' });
  await page.getByRole('tab', { name: 'Gastos e ingresos' }).click();
  const row = page.getByRole('button', { name: /^Fletes/ });
  await row.click();
  await getButton(page, 'Anular movimiento').click();
  await getButton(page, 'Anular').click();
  await expect(row).toContainText('Anulado');
});

test('what needs attention on the dashboard opens its list', async () => {
  const shop = await createShop(server);
  await closeRegister(shop.admin, shop.branchId);
  const page = await browser.openApp(shop.admin);
  await getButton(page, '1 cierre de caja para aprobar').click();
  await expect(page).toHaveURL(/register\/history\?status=closed/);
});
