import assert from 'node:assert/strict';
import { before, test } from 'node:test';
import { authApi } from '@persiana/contracts/auth';
import { DEMO_LOGINS } from '../../dev/demo/logins';
import { seedDemo } from '../../dev/demo/seedDemo';
import { createAppNavigator, suspendEventStream } from '../support/appNavigator';
import {
  DESKTOP,
  getText,
  setUpBrowser,
  signInThroughScreens,
  storeSession,
} from '../support/browser';
import { listRoutes, resolveRoutePath } from '../support/routes';
import { ensureRegister } from '../support/sales';
import {
  findAccessibilityViolations,
  findHorizontalOverflow,
  findRawText,
  findWrappedNumbers,
  injectAxe,
  readScreenText,
} from '../support/screenDefects';
import { setUpTestServer } from '../support/testServer';
import { generateEmail, signIn } from '../support/users';

const SMALL_PHONE = { width: 360, height: 740 };
const TABLET = { width: 768, height: 1024 };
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

async function findDefects(page) {
  const lines = await readScreenText(page);
  const defects = [
    ...findRawText(lines),
    ...(await findHorizontalOverflow(page)),
    ...(await findWrappedNumbers(page)),
  ];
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
