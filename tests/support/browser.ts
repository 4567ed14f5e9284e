import assert from 'node:assert/strict';
import { after, afterEach } from 'node:test';
import { chromium } from 'playwright';
import { expect as baseExpect } from 'playwright/test';
import which from 'which';
import { authApi } from '@persiana/contracts/auth';
import { readSignInCode } from '../../dev/standIns/mail';
import { generateClientHeaders } from './users';

const TIMEOUT_MS = 30_000;

export const PHONE = { width: 390, height: 844 };
export const DESKTOP = { width: 1280, height: 800 };

export const expect = baseExpect.configure({ timeout: TIMEOUT_MS });

/** Chromium logs these itself for a refusal or an outage, which tests cause on purpose. */
const NETWORK_LOG = /^Failed to load resource: (net::|.* status of (401|403|409|422|429|503))/;

/**
 * Chromium would load two address-bar pages for every context. This flag replaces Playwright's own,
 * so it repeats the entries of that list which these tests rely on.
 */
const DISABLED_FEATURES = `--disable-features=${[
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsUpgrades',
  'MediaRouter',
  'OptimizationHints',
  'PaintHolding',
  'AimEnabled',
  'AvoidCorsURLLoaderRestartOnRedirect',
  'HttpsFirstBalancedModeAutoEnable',
  'LensOverlay',
  'NetworkTimeServiceQuerying',
  'ThirdPartyStoragePartitioning',
  'Translate',
].join(',')}`;

export function launchChromium(args = []) {
  const names = ['chromium', 'chromium-browser', 'google-chrome'];
  const executablePath =
    process.env.CHROMIUM_PATH ??
    names.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  assert.ok(executablePath, 'Chromium is not on PATH; set CHROMIUM_PATH to its executable');
  return chromium.launch({ executablePath, args: [DISABLED_FEATURES, ...args] });
}

function isOutsideUrl(url) {
  const { protocol, hostname } = new URL(url);
  return protocol.startsWith('http') && !/(^|\.)localhost$|\.test$/.test(hostname);
}

export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

export function getField(scope, name) {
  return scope.getByRole('textbox', { name, exact: true });
}

/** Text on the screen in front. Screens behind it stay in the document. */
export function getText(page, text) {
  return page
    .getByText(text)
    .and(page.locator(':not([aria-hidden="true"] *)'))
    .filter({ visible: true });
}

/** A `DetailRow` or a `FigureTile`, by its label. */
export function getFigure(scope, name) {
  return scope.getByRole('group', { name, exact: true });
}

/** Stops the page's clock and timers, so that a slow machine cannot change the outcome. */
export async function pauseClock(page) {
  await page.clock.install({ time: 0 });
  await page.clock.pauseAt(Date.now());
}

export async function signInThroughScreens(server, page, email) {
  await getField(page, 'Correo electrónico').fill(email);
  await getButton(page, 'Enviar código').click();
  await getField(page, 'Código').waitFor();
  await getField(page, 'Código').fill(readSignInCode(server.standIns.mailbox, email));
  await getButton(page, 'Ingresar').click();
  await getField(page, 'Código').waitFor({ state: 'detached' });
}

/** Leaves the device as a sign-in would, which saves each test one load of the app. */
export async function storeSession(server, page, user, branchId?) {
  const session = await user.call(authApi.getSession);
  const profile = { session, branchId: branchId ?? session.branches[0]?.id ?? null };
  await page.goto(`${server.url}/health`);
  await page.evaluate(
    async (entries) => {
      const request = indexedDB.open('keyval-store');
      request.addEventListener('upgradeneeded', () => {
        const store = request.result.createObjectStore('keyval');
        for (const [key, value] of Object.entries(entries)) store.put(value, key);
      });
      await new Promise((resolve) => request.addEventListener('success', resolve));
    },
    { 'session.token': user.token, 'session.profile': JSON.stringify(profile) },
  );
}

/**
 * The app stores carts and cached reads after it renders them, and unloading the page aborts an
 * unfinished write. IndexedDB starts a read only after the writes before it have committed.
 */
function waitForStorageWrites(page) {
  return page.evaluate(async () => {
    // The query persister starts its write from a zero-delay timer.
    await new Promise((resolve) => setTimeout(resolve));
    for (const { name } of await indexedDB.databases()) {
      const opening = indexedDB.open(name);
      await new Promise((resolve) => opening.addEventListener('success', resolve));
      const counting = opening.result.transaction('keyval').objectStore('keyval').count();
      await new Promise((resolve) => counting.addEventListener('success', resolve));
    }
  });
}

export async function restartApp(page) {
  await waitForStorageWrites(page);
  await page.reload();
}

/** Restarts the app at a route such as "/products". */
export async function openRoute(page, route) {
  await waitForStorageWrites(page);
  await page.goto(new URL(`/app${route}`, page.url()).href);
}

/** Chromium for the tests of this file. A console error or a request to an outside host fails a test. */
export function setUpBrowser(server, launchArguments = []) {
  const launching = launchChromium(launchArguments);
  const contexts = [];
  const problems = [];

  afterEach(async () => {
    await Promise.all(contexts.splice(0).map((context) => context.close()));
    assert.deepEqual(problems.splice(0), []);
  });
  after(async () => (await launching).close());

  /** A blank page on a new device. Options go to Playwright's `newContext`. */
  async function openPage(options = {}) {
    const context = await (
      await launching
    ).newContext({
      viewport: PHONE,
      locale: 'es-AR',
      serviceWorkers: 'block',
      // Compressing the app's bundle again for each new device would take 200 ms.
      extraHTTPHeaders: { ...generateClientHeaders(), 'Accept-Encoding': 'identity' },
      ...options,
    });
    contexts.push(context);
    context.setDefaultTimeout(TIMEOUT_MS);
    context.on('weberror', (webError) => problems.push(webError.error().stack));
    context.on('console', (message) => {
      if (message.type() === 'error' && !NETWORK_LOG.test(message.text()))
        problems.push(message.text());
    });
    context.on('request', (request) => {
      if (isOutsideUrl(request.url())) problems.push(`Request to outside host: ${request.url()}`);
    });
    return context.newPage();
  }

  /** The app on a new device, signed in as `user` if one is given. */
  async function openApp(user?, { route = '/', branchId = undefined, ...options } = {}) {
    const page = await openPage(options);
    if (user) await storeSession(server, page, user, branchId);
    await page.goto(`${server.url}/app${route}`);
    return page;
  }

  return { openPage, openApp };
}
