import assert from 'node:assert/strict';
import { test } from 'node:test';
import { AxeBuilder } from '@axe-core/playwright';
import { storeApi } from '@persiana/contracts/store';
import { startConsole } from '../../dev/console/startConsole';
import {
  DESKTOP,
  expect,
  getButton,
  getField,
  getText,
  PHONE,
  setUpBrowser,
} from '../support/browser';
import { getStockTotals } from '../support/orders';
import { createProduct } from '../support/products';
import { createShop } from '../support/shop';
import { createStore, sendInboundMessage } from '../support/store';
import { setUpTestServer } from '../support/testServer';
import { generateEmail } from '../support/users';

const server = setUpTestServer();
const { openApp, openPage } = setUpBrowser(server);

const RECORD_NOTIFICATIONS = `void (window.Notification = class extends EventTarget {
  static permission = 'granted';
  constructor(title) {
    super();
    window.notificationTitle = title;
  }
})`;

function getLink(page, name) {
  return page.getByRole('link', { name, exact: true });
}

async function fillShopperDetails(page) {
  await getField(page, 'Nombre y apellido').fill('Sofía Ruiz');
  await getField(page, 'Correo electrónico').fill(generateEmail());
  await getField(page, 'Teléfono').fill('341 555-0199');
}

function openMenuItem(page, name) {
  return page.getByRole('navigation').getByText(name, { exact: true }).click();
}

async function acceptAndDeliver(page) {
  await getButton(page, 'Aceptar pedido').click();
  await getButton(page, 'Preparar').click();
  await getButton(page, 'Marcar como preparado').click();
  await expect(getButton(page, 'Preparar')).toBeHidden();
  await getButton(page, 'Entregar').click();
  await page.getByRole('radio', { name: 'Transferencia' }).click();
  await getButton(page, 'Confirmar entrega').click();
}

/** Two of ten units were sold for $2,000. */
async function expectCompletedSale(page, shop, product) {
  await expect(getText(page, 'Factura B')).toBeVisible();
  await expect(getText(page, '00001-00000001')).toBeVisible();
  assert.deepEqual(await getStockTotals(shop, product), { quantity: 8000, reserved: 0 });
  await page.setViewportSize(DESKTOP);
  await openMenuItem(page, 'Inicio');
  await expect(getText(page, 'Factura B')).toBeHidden();
  await expect(getText(page, '$ 2.000,00').first()).toBeVisible();
}

test('a store is published, sells on its own host name with no JavaScript, and delivers', async () => {
  const shop = await createShop(server, { name: 'El Ceibo' });
  const product = await createProduct(shop, { isStoreVisible: true });
  const page = await openApp(shop.admin, { viewport: DESKTOP });
  await openMenuItem(page, 'Tienda online');
  await getButton(page, 'Publicar tienda').click();
  await getButton(page, 'Abrir tienda').waitFor();
  await getText(page, 'Dominio propio').click();
  await getField(page, 'Dominio').fill('ceibo.localhost');
  await getButton(page, 'Agregar dominio').click();
  const value = await getText(page, /^persiana-store=/).textContent();
  await server.standIns.domain.createTxtRecord({ name: '_persiana.ceibo.localhost', value });
  await getButton(page, 'Verificar dominio').click();
  await expect(getButton(page, 'Verificar dominio')).toBeHidden();
  await page.keyboard.press('Escape');
  await openMenuItem(page, 'Pedidos');
  await expect(getText(page, 'Todavía no hay pedidos')).toBeVisible();

  const shopper = await openPage({ javaScriptEnabled: false });
  await shopper.goto(`http://ceibo.localhost:${server.port}`);
  await getLink(shopper, product.name).click();
  await shopper.getByLabel('Cantidad').fill('2');
  await getButton(shopper, 'Agregar al carrito').click();
  await getLink(shopper, 'Iniciar compra').click();
  await fillShopperDetails(shopper);
  await getButton(shopper, 'Continuar').click();
  await getButton(shopper, 'Confirmar pedido').click();

  await getText(page, '#1 · Sofía Ruiz').click();
  await acceptAndDeliver(page);
  await expectCompletedSale(page, shop, product);
  await shopper.reload();
  await expect(shopper.getByRole('heading', { name: 'Entregamos tu pedido' })).toBeVisible();
});

test('a message arrives live, and its proposed lines are confirmed and delivered', async () => {
  const shop = await createShop(server);
  const product = await createProduct(shop, { name: 'Yerba Playadito 1 kg' });
  const page = await openApp(shop.admin, { route: '/orders' });
  await expect(getText(page, 'Todavía no hay pedidos')).toBeVisible();
  await page.evaluate(RECORD_NOTIFICATIONS);
  // The app announces no order that is in its first count of unread ones.
  await page.waitForFunction(() =>
    performance.getEntriesByType('resource').some(({ name }) => name.endsWith('/orders/unread')),
  );
  await sendInboundMessage(shop, { text: 'Hola! 2 yerba playadito 1kg' });

  await expect.poll(() => page.evaluate('window.notificationTitle')).toBe('Nuevo pedido #1');

  await expect(getText(page, '1 sin leer')).toBeVisible();
  await getText(page, '#1 · Sofía Ruiz').click();
  await getButton(page, 'Revisar productos').click();
  await getButton(page, 'Confirmar productos').click();
  await acceptAndDeliver(page);
  await expectCompletedSale(page, shop, product);
});

test('the preview follows sections as they are added, reordered and removed', async () => {
  const shop = await createShop(server);
  const [banner] = (await shop.admin.call(storeApi.getStore)).draft.sections;
  const page = await openApp(shop.admin, { route: '/store', viewport: DESKTOP });
  const headings = page.frameLocator('iframe').locator('main h2');

  await getButton(page, 'Agregar sección').click();
  await getText(page, /^Texto$/).click();
  await getField(page, 'Título').fill('<b>Horarios</b>');
  await getField(page, 'Texto').fill('De 9 a 20.');
  await getButton(page, 'Guardar').click();
  await getButton(page, 'Subir <b>Horarios</b>').click();
  await expect(headings).toHaveText([banner.title, '<b>Horarios</b>', 'Novedades']);

  await getText(page, 'Novedades').click();
  await getButton(page, 'Quitar sección').click();
  await getButton(page, 'Quitar').click();
  await expect(headings).toHaveText([banner.title, '<b>Horarios</b>']);
});

const LOOKS = {
  'a light store on a phone': {
    viewport: PHONE,
    brandColor: '#FFE600',
    backgroundColor: '#FFFFFF',
  },
  'a dark store on a computer': {
    viewport: DESKTOP,
    brandColor: '#202060',
    backgroundColor: '#303030',
  },
};

for (const [name, { viewport, ...colors }] of Object.entries(LOOKS)) {
  test(`paying online in ${name} meets no serious axe finding`, async (context) => {
    const store = await createStore(server, colors, { category: 'Almacén' });
    const devConsole = await startConsole(server, 0);
    context.after(() => devConsole.close());
    const page = await openPage({ viewport });

    async function assertAccessible(heading) {
      await expect(page.getByRole('heading', { level: 1 })).toContainText(heading);
      await page.waitForLoadState();
      const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
      assert.deepEqual(
        violations.filter(({ impact }) => impact === 'serious' || impact === 'critical'),
        [],
      );
    }

    await page.goto(store.url);
    await assertAccessible('Almacén de prueba');
    await getLink(page, store.product.name).click();
    await assertAccessible(store.product.name);
    await getButton(page, 'Agregar al carrito').click();
    await assertAccessible('Tu carrito');
    await getLink(page, 'Iniciar compra').click();
    await fillShopperDetails(page);
    await assertAccessible('Completá tu compra');
    await getButton(page, 'Continuar').click();
    await assertAccessible('Revisá y confirmá');
    await getButton(page, 'Confirmar y pagar').click();
    await getButton(page, 'Approve').click();
    await expect(getText(page, 'Tu pedido ya está pagado.')).toBeVisible();
    await assertAccessible('Recibimos tu pedido');
    await getLink(page, 'Botón de arrepentimiento').click();
    await assertAccessible('Botón de arrepentimiento');
  });
}
