import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { authApi } from '@persiana/contracts/auth';
import { expect, getButton, getFigure, getText, setUpBrowser } from '../support/browser';
import { createProduct } from '../support/products';
import { createShop } from '../support/shop';
import { chooseCsvFile } from '../support/spreadsheetPicker';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();
const browser = setUpBrowser(server);

async function openImport(shop, lines) {
  const page = await browser.openApp(shop.admin, { route: '/products/import' });
  await chooseCsvFile(page, lines);
  return page;
}

test('after a list with no stock, the administrator can allow negative stock', async () => {
  const shop = await createShop(server);
  const page = await openImport(shop, ['Nombre;Precio', 'Yerba;100']);
  await getButton(page, 'Continuar').click();
  await getButton(page, 'Importar 1 producto').click();
  const policySwitch = page.getByRole('switch', { name: 'Permitir vender sin stock' });
  await policySwitch.click();
  await expect(policySwitch).toBeChecked();
  assert.equal((await shop.admin.call(authApi.getSession)).business.allowsNegativeStock, true);
});

test('the user supplies the column and the number format that the file leaves open', async () => {
  const page = await openImport(await createShop(server), ['Nombre;Enero', 'Yerba;1.234']);
  await expect(getText(page, /Falta la columna de precio de venta/)).toBeVisible();
  await getButton(page, 'Cambiar columnas').click();
  await getButton(page, 'Precio de venta: No importar').click();
  await page.getByRole('button', { name: /^Enero/ }).click();
  await getButton(page, 'Listo').click();

  await expect(getButton(page, 'Continuar')).toBeDisabled();
  await page.getByRole('radio', { name: '1234 (separa miles)' }).click();
  await expect(getText(page, '$ 1.234,00')).toBeVisible();
});

test('the list of skipped rows can be saved', async () => {
  const page = await openImport(await createShop(server), ['Nombre;Precio', 'Yerba;100', 'Mate;']);
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Guardar lista').click(),
  ]);
  assert.match(
    await readFile(await download.path(), 'utf8'),
    /3;Mate;No se importa;Falta el precio/,
  );
});

test('a known SKU under another name updates its product only if the user says so', async () => {
  const shop = await createShop(server);
  await createProduct(shop, { name: 'Yerba', sku: 'A1', price: 100_000 });
  const page = await openImport(shop, ['Código;Nombre;Precio', 'A1;Yerba mate;1200']);
  await getButton(page, 'Continuar').click();
  await expect(getButton(page, 'Importar 1 producto')).toBeDisabled();
  await page.getByRole('radio', { name: 'Sí, actualizar' }).click();
  await expect(getText(page, 'Precio de venta: de $ 1.000,00 a $ 1.200,00')).toBeVisible();
  await getButton(page, 'Importar 1 producto').click();
  await getButton(page, 'Ver productos').waitFor();
  await expect(getFigure(page, 'Con cambios')).toContainText('1');
});

test('a commit whose reply is lost is retried without importing twice', async () => {
  const page = await openImport(await createShop(server), ['Nombre;Precio', 'Yerba;100']);
  await getButton(page, 'Continuar').click();
  await page.route('**/commit', async (route) => {
    await route.fetch();
    await route.abort();
  });
  await getButton(page, 'Importar 1 producto').click();
  await expect(getText(page, /No pudimos conectarnos/)).toBeVisible();
  await page.unroute('**/commit');
  await getButton(page, 'Importar 1 producto').click();
  await expect(getText(page, 'Listo: importamos 1 producto.')).toBeVisible();
});

test('the product list exports the catalog', async () => {
  const shop = await createShop(server);
  await createProduct(shop, { name: 'Yerba', price: 123_450 });
  const page = await browser.openApp(shop.admin, { route: '/products' });
  await getButton(page, 'Más acciones').click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Exportar planilla').click(),
  ]);
  assert.match(await readFile(await download.path(), 'utf8'), /Yerba;;;1234,50/);
});
