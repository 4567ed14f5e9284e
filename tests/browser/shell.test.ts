import { test } from 'node:test';
import {
  DESKTOP,
  expect,
  getButton,
  getField,
  getText,
  restartApp,
  setUpBrowser,
  signInThroughScreens,
} from '../support/browser';
import { createProduct } from '../support/products';
import { confirmSale } from '../support/sales';
import { addBranch, addMember, createShop } from '../support/shop';
import { setUpTestServer } from '../support/testServer';
import { generateEmail } from '../support/users';

const server = setUpTestServer();
const browser = setUpBrowser(server);

test('the dashboard moves by itself when another device sells', async () => {
  const shop = await createShop(server);
  const page = await browser.openApp(shop.admin);
  await expect(getText(page, '0 ventas · 1 sucursal')).toBeVisible();
  await confirmSale(shop, [await createProduct(shop)]);
  await expect(getText(page, '1 venta · 1 sucursal')).toBeVisible();
});

test('a returning user with two branches works at the one they pick', async () => {
  const shop = await createShop(server);
  await addBranch(shop, 'Norte');
  const page = await browser.openApp();
  await signInThroughScreens(server, page, shop.admin.email);
  await page.getByRole('button', { name: 'Norte' }).click();
  await expect(getText(page, 'Norte · Ana Prueba')).toBeVisible();
});

test('an unreachable server leaves cached data on screen with a stale marker', async () => {
  const shop = await createShop(server);
  await createProduct(shop, { name: 'Yerba guardada' });
  const page = await browser.openApp(shop.admin, { route: '/products' });
  await expect(getText(page, 'Yerba guardada')).toBeVisible();

  await page.route(
    (url) => !url.pathname.startsWith('/app'),
    (route) => route.abort(),
  );
  await restartApp(page);
  await expect(getText(page, 'Yerba guardada')).toBeVisible();
  await expect(getText(page, 'Pueden estar desactualizados')).toBeVisible();
});

test('an expired token returns the user to sign-in', async () => {
  const shop = await createShop(server);
  const page = await browser.openApp(shop.admin);
  await server.pool.query('UPDATE sessions SET expires_at = now() WHERE user_id = $1', [
    shop.admin.id,
  ]);
  await restartApp(page);
  await expect(getText(page, 'Tu sesión terminó')).toBeVisible();
});

test('a screen that the role forbids explains itself', async () => {
  const cashier = await addMember(await createShop(server), 'cashier');
  const page = await browser.openApp(cashier, { route: '/products/new' });
  await expect(getText(page, 'No tenés permiso')).toBeVisible();
});

test('a wrong CUIT is explained and stays in its field', async () => {
  const page = await browser.openApp();
  await signInThroughScreens(server, page, generateEmail());
  await getField(page, 'CUIT').fill('30-71234567-2');
  await getButton(page, 'Crear mi comercio').click();
  await expect(getText(page, 'El dígito verificador no coincide')).toBeVisible();
  await expect(getField(page, 'CUIT')).toHaveValue('30-71234567-2');
});

test('leaving a form asks before typed text is lost', async () => {
  const shop = await createShop(server);
  const page = await browser.openApp(shop.admin, { route: '/products' });
  await getButton(page, 'Agregar producto').first().click();
  await getField(page, 'Nombre').fill('A medio escribir');
  await getButton(page, 'Volver').click();
  await getButton(page, 'Seguir editando').click();
  await expect(getField(page, 'Nombre')).toHaveValue('A medio escribir');
});

test('a money field shows how its text was read once it loses the focus', async () => {
  const shop = await createShop(server);
  const page = await browser.openApp(shop.admin, { route: '/products/new' });
  await getField(page, 'Precio de venta').fill('1234,5');
  await getField(page, 'Nombre').focus();
  await expect(getField(page, 'Precio de venta')).toHaveValue('1.234,50');
});

test('a day picked in the calendar fills its date field', async () => {
  const shop = await createShop(server);
  const page = await browser.openApp(shop.admin, { route: '/quotes/new' });
  await page.getByLabel('Calendario').fill('2099-03-05');
  await expect(getField(page, 'Válido hasta')).toHaveValue('05/03/2099');
});

test('the side menu moves between modules and tabs after a reload', async () => {
  const shop = await createShop(server);
  const page = await browser.openApp(shop.admin, { route: '/team', viewport: DESKTOP });
  for (const name of ['Ajustes', 'Pedidos', 'Productos', 'Equipo', 'Ajustes', 'Pedidos']) {
    await getButton(page.getByRole('navigation'), name).click();
    await expect(page.getByRole('heading', { name, level: 1 })).toBeVisible();
  }
});
