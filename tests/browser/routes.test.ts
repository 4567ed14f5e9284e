import assert from 'node:assert/strict';
import { before, test } from 'node:test';
import { authApi } from '@persiana/contracts/auth';
import { DEMO_LOGINS } from '../../dev/demo/logins';
import { seedDemo } from '../../dev/demo/seedDemo';
import { createAppNavigator, suspendEventStream } from '../support/appNavigator';
import {
  DESKTOP,
  expect,
  getText,
  setUpBrowser,
  signInThroughScreens,
  storeSession,
} from '../support/browser';
import { createProduct } from '../support/products';
import { listRoutes, resolveRoutePath } from '../support/routes';
import { ensureRegister } from '../support/sales';
import {
  findAccessibilityViolations,
  findCrampedScrollers,
  findHorizontalOverflow,
  findRawText,
  findSmallText,
  findBrokenWords,
  injectAxe,
  readScreenText,
} from '../support/screenDefects';
import { createShop } from '../support/shop';
import { setUpTestServer } from '../support/testServer';
import { generateEmail, signIn } from '../support/users';

const SMALL_PHONE = { width: 360, height: 740 };
const TABLET = { width: 768, height: 1024 };
const LANDSCAPE_PHONE = { width: 844, height: 390 };
const ROLE_VIEWPORTS = {
  admin: SMALL_PHONE,
  manager: DESKTOP,
  salesperson: TABLET,
  cashier: SMALL_PHONE,
};

const server = setUpTestServer();
const browser = setUpBrowser(server);
const analyzedScreens = new Set();

before(async () => {
  await server.started;
  await seedDemo(server);
});

async function findLayoutDefects(page) {
  return [
    ...(await findHorizontalOverflow(page)),
    ...(await findBrokenWords(page)),
    ...(await findSmallText(page)),
    ...(await findCrampedScrollers(page)),
  ];
}

async function findDefects(page) {
  const lines = await readScreenText(page);
  const defects = [...findRawText(lines), ...(await findLayoutDefects(page))];
  if (lines.includes('No pudimos cargar esto')) defects.push('a read failed');
  if (lines.includes('¿Descartar los cambios?')) defects.push('an untouched form blocks leaving');

  // The no-permission screens differ only in their titles.
  const content = lines.includes('No tenés permiso') ? 'forbidden' : lines.join('\n');
  const screenKey = `${page.viewportSize().width} ${content}`;
  if (analyzedScreens.has(screenKey)) return defects;
  analyzedScreens.add(screenKey);
  return [...defects, ...(await findAccessibilityViolations(page))];
}

async function assertScreenHasNoDefects(page, expectedText) {
  await getText(page, expectedText).waitFor();
  await injectAxe(page);
  assert.deepEqual(await findDefects(page), []);
}

for (const [role, viewport] of Object.entries(ROLE_VIEWPORTS)) {
  test(`every route opens without defects for the ${role} at ${viewport.width} px`, async () => {
    const user = await signIn(server, DEMO_LOGINS[role].email);
    const { business, branches } = await user.call(authApi.getSession);
    const viewer = { businessId: business.id, branchId: branches[0].id, userId: user.id };
    // Without an open register, the counter shows only the form that opens one.
    await ensureRegister(user, viewer.branchId);
    const page = await browser.openPage({ viewport });
    const appNavigator = createAppNavigator(page);
    await storeSession(server, page, user);
    await suspendEventStream(page);
    await page.goto(`${server.url}/app/`);
    await injectAxe(page);
    await appNavigator.waitForScreen();

    const defects = [];
    for (const route of listRoutes()) {
      await appNavigator.openPath(await resolveRoutePath(server.pool, viewer, route));
      for (const defect of await findDefects(page)) defects.push(`${route} ${defect}`);
    }
    assert.deepEqual(defects, []);
  });
}

async function findLayoutDefectsAt(user, route, viewport, expectedText) {
  const page = await browser.openApp(user, { route, viewport });
  await getText(page, expectedText).first().waitFor();
  return findLayoutDefects(page);
}

test('the counter leaves room for its catalog on a phone on its side', async () => {
  const cashier = await signIn(server, DEMO_LOGINS.cashier.email);
  assert.deepEqual(await findLayoutDefectsAt(cashier, '/sell', LANDSCAPE_PHONE, /^Hay \d/), []);
});

test("the team's table breaks no word on a tablet", async () => {
  const admin = await signIn(server, DEMO_LOGINS.admin.email);
  assert.deepEqual(await findLayoutDefectsAt(admin, '/team', TABLET, 'Comisión'), []);
});

test("a nine-digit price stays legible in a tablet's table", async () => {
  const shop = await createShop(server);
  await createProduct(shop, { price: 12_345_678_900 });
  const page = await browser.openApp(shop.admin, { route: '/products', viewport: TABLET });
  await expect(getText(page, '$ 123.456.789,00')).toHaveCSS('font-size', '12px');
});

test('sign-in has no defects', async () => {
  const page = await browser.openApp(null, { viewport: SMALL_PHONE });
  await assertScreenHasNoDefects(page, 'Enviar código');
});

test('business setup has no defects', async () => {
  const page = await browser.openApp(null, { viewport: SMALL_PHONE });
  await signInThroughScreens(server, page, generateEmail());
  await assertScreenHasNoDefects(page, 'Contanos de tu comercio');
});

test('branch selection has no defects', async () => {
  const page = await browser.openApp(null, { viewport: SMALL_PHONE });
  await signInThroughScreens(server, page, DEMO_LOGINS.manager.email);
  await assertScreenHasNoDefects(page, '¿En qué sucursal estás?');
});

test('the screen of an unknown address has no defects', async () => {
  const page = await browser.openApp(null, { route: '/unknown', viewport: SMALL_PHONE });
  await assertScreenHasNoDefects(page, 'Esta página no existe');
});
