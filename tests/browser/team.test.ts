import assert from 'node:assert/strict';
import { test } from 'node:test';
import { teamApi } from '@persiana/contracts/team';
import {
  DESKTOP,
  expect,
  getButton,
  getField,
  getText,
  openRoute,
  setUpBrowser,
  signInThroughScreens,
} from '../support/browser';
import { addMember, createShop } from '../support/shop';
import { buildInvitation } from '../support/team';
import { setUpTestServer } from '../support/testServer';
import { generateEmail, signIn } from '../support/users';

const server = setUpTestServer();
const browser = setUpBrowser(server);

test('an invited cashier joins from the setup screen', async () => {
  const shop = await createShop(server);
  const email = generateEmail();
  const ownerPage = await browser.openApp(shop.admin, { route: '/team' });
  await getButton(ownerPage, 'Invitar').first().click();
  await getField(ownerPage, 'Correo electrónico').fill(email);
  await getField(ownerPage, 'Nombre').fill('Luz');
  await getButton(ownerPage, 'Enviar invitación').click();
  await expect(getText(ownerPage, 'Invitaciones pendientes')).toBeVisible();

  const page = await browser.openApp();
  await signInThroughScreens(server, page, email);
  await getButton(page, 'Aceptar invitación').click();
  await expect(getText(page, 'Sucursal 1 · Luz')).toBeVisible();
  await expect(getText(ownerPage, 'Invitaciones pendientes')).toBeHidden();
});

test('an invitation reaches an open setup screen, which keeps the typed text', async () => {
  const shop = await createShop(server);
  const invitee = await signIn(server);
  const page = await browser.openApp(invitee);
  await getField(page, 'CUIT').fill('30712');
  await shop.admin.call(teamApi.inviteMember, buildInvitation(shop, { email: invitee.email }));
  await getButton(page, 'Prefiero crear mi propio comercio').click();
  await expect(getField(page, 'CUIT')).toHaveValue('30712');
});

test("an employee leaves a business created by mistake for their employer's", async () => {
  const employer = await createShop(server);
  const { admin: employee } = await createShop(server, { name: 'Comercio equivocado' });
  const page = await browser.openApp(employee);
  await getText(page, 'Comercio equivocado').waitFor();
  await employer.admin.call(
    teamApi.inviteMember,
    buildInvitation(employer, { email: employee.email }),
  );
  await getButton(page, 'Aceptar invitación').click();
  await getButton(page, 'Dejarlo y aceptar').click();
  await expect(getText(page, 'Sucursal 1 · Luz Invitada')).toBeVisible();
});

test('a change of role shows in the audit log with before and after', async () => {
  const shop = await createShop(server);
  await addMember(shop, 'cashier', { name: 'Nico' });
  const page = await browser.openApp(shop.admin, { route: '/team', viewport: DESKTOP });
  await page.getByRole('button', { name: 'Nico' }).click();
  await page.getByRole('radio', { name: 'Encargado' }).click();
  await getButton(page, 'Guardar').click();
  await expect(getText(page, 'Cambios guardados')).toBeVisible();

  await openRoute(page, '/audit');
  await page.getByRole('button', { name: 'Nico' }).click();
  await expect(getText(page, 'Antes: Cajero Ahora: Encargado')).toBeVisible();
});

test('ending a sign-in returns that device to the sign-in screen', async () => {
  const { admin } = await createShop(server);
  const lostPhone = await browser.openApp(await signIn(server, admin.email));
  const page = await browser.openApp(admin, { route: '/settings/sessions' });
  await page.getByRole('button', { name: 'Cerrar sesión en' }).click();
  await getButton(page, 'Cerrar sesión').click();
  await expect(getText(lostPhone, 'Tu sesión terminó')).toBeVisible();
});

test("an administrator downloads the business's data", async () => {
  const page = await browser.openApp((await createShop(server)).admin, { route: '/settings' });
  const downloading = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Descargar todos los datos' }).click();
  const download = await downloading;
  assert.equal(await download.failure(), null);
  assert.match(download.suggestedFilename(), /^persiana-.*\.zip$/);
});
