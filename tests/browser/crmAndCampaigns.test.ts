import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createSmtpMailer } from '@persiana/server/integrations/smtpMailer';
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
import { blockCampaignMail, createSubscriber, startCampaign } from '../support/campaigns';
import { payInCash } from '../support/counter';
import { createTask } from '../support/crm';
import { createProduct } from '../support/products';
import { ensureRegister } from '../support/sales';
import { addMember, createShop } from '../support/shop';
import { startSmtpServer } from '../support/smtpServer';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();
const browser = setUpBrowser(server);

const pickFromSheet = (page, name) =>
  page.getByRole('dialog').getByRole('button', { name }).first().click();

test('an opportunity is won when its quote is sold', async () => {
  const shop = await createShop(server);
  const salesperson = await addMember(shop, 'salesperson');
  await ensureRegister(salesperson, shop.branchId);
  const customer = await createSubscriber(shop);
  const product = await createProduct(shop, { price: 250_000 });
  const page = await browser.openApp(salesperson, { route: '/crm', viewport: DESKTOP });

  await getButton(page, 'Nueva oportunidad').click();
  await pickFromSheet(page, 'Elegir cliente');
  await pickFromSheet(page, customer.name);
  await getField(page, 'Qué quiere comprar').fill('Regalos de fin de año');
  await getField(page, 'Valor estimado').fill('9.000');
  await getButton(page, 'Guardar oportunidad').click();
  await getFigure(page, 'Contacto').getByText('Regalos de fin de año').click();

  await getButton(page, 'Hacer presupuesto').click();
  await getButton(page, 'Agregar producto').click();
  await pickFromSheet(page, product.name);
  await getButton(page, 'Emitir presupuesto').click();
  await getButton(page, 'Convertir en venta').click();
  await payInCash(page);

  await openRoute(page, '/crm');
  await expect(getFigure(page, 'Ganada')).toContainText(/2\.500,00.*Regalos de fin de año/);
});

test('a task for today is listed until it is completed', async () => {
  const shop = await createShop(server);
  const page = await browser.openApp(shop.admin, { route: '/crm/tasks' });
  await getButton(page, 'Anotar una tarea').click();
  await getField(page, 'Qué hay que hacer').fill('Llamar al club');
  await getButton(page, 'Guardar tarea').click();
  await expect(page.getByRole('heading', { name: 'Para hoy' })).toBeVisible();
  await getButton(page, 'Completar «Llamar al club»').click();
  await expect(getText(page, 'No hay tareas pendientes')).toBeVisible();
});

test('a task is deleted from its sheet', async () => {
  const shop = await createShop(server);
  await createTask(shop, { title: 'Llamar al club' });
  const page = await browser.openApp(shop.admin, { route: '/crm/tasks' });
  await getText(page, 'Llamar al club').click();
  await getButton(page, 'Eliminar tarea').click();
  await getButton(page, 'Eliminar').click();
  await expect(getText(page, 'No hay tareas pendientes')).toBeVisible();
});

test('a campaign is stopped while it is being sent, and resumed', async (testContext) => {
  const shop = await createShop(server);
  await Promise.all([createSubscriber(shop), createSubscriber(shop)]);
  const mail = blockCampaignMail(server, testContext);
  const { campaignId } = await startCampaign(shop);
  const page = await browser.openApp(shop.admin, { route: `/campaigns/${campaignId}` });
  await getButton(page, 'Detener envío').click();
  await getButton(page, 'Detener').click();
  await expect(getText(page, 'Envío detenido: se enviaron 0 de 2')).toBeVisible();
  mail.release();
  await getButton(page, 'Reanudar envío').click();
  await getButton(page, 'Reanudar').click();
  await expect(getFigure(page, 'Enviados')).toContainText('2');
});

test('a saved segment restores its rules and its count', async () => {
  const shop = await createShop(server);
  await createSubscriber(shop);
  const page = await browser.openApp(shop.admin, { route: '/campaigns/new' });
  const spentChip = page.getByRole('checkbox', { name: 'Monto gastado' });
  await spentChip.click();
  await getField(page, 'Gastó al menos').fill('500');
  await getButton(page, 'Guardar segmento').click();
  await getField(page, 'Nombre del segmento').fill('Los mejores');
  await getButton(page, 'Guardar').click();
  await spentChip.click();
  await expect(getFigure(page, 'En el segmento')).toContainText('1');

  await getButton(page, 'Segmentos guardados').click();
  await pickFromSheet(page, 'Los mejores');
  await expect(getField(page, 'Gastó al menos')).toHaveValue('500,00');
  await expect(getFigure(page, 'En el segmento')).toContainText('0');
});

test('a campaign reaches its segment by SMTP, and its link unsubscribes', async (testContext) => {
  const shop = await createShop(server);
  const customer = await createSubscriber(shop, { name: 'Rosa Díaz', tags: ['vecino'] });
  await createSubscriber(shop);
  const smtp = await startSmtpServer(testContext);
  testContext.mock.method(
    server.standIns.mailbox,
    'send',
    createSmtpMailer(smtp.url, 'hola@example.test').send,
  );
  const page = await browser.openApp(shop.admin, { route: '/campaigns' });

  await getButton(page, 'Escribir una campaña').click();
  await page.getByRole('checkbox', { name: 'Etiqueta' }).click();
  await page.getByRole('button', { name: 'Tiene la etiqueta' }).click();
  await pickFromSheet(page, 'vecino');
  await getField(page, 'Asunto').fill('Novedades para {nombre}');
  await getButton(page, 'Guardar y revisar').click();
  await getButton(page, 'Enviar campaña').click();
  await getButton(page, 'Enviar ahora').click();
  await expect(getText(page, 'Campaña enviada el')).toBeVisible();
  assert.deepEqual(
    smtp.messages.map(({ to, subject }) => [to.text, subject]),
    [[customer.email, 'Novedades para Rosa Díaz']],
  );

  const mailClient = await browser.openPage();
  await mailClient.setContent(smtp.messages[0].html);
  await mailClient.getByRole('link', { name: 'Darme de baja' }).click();
  await getButton(mailClient, 'Darme de baja').click();
  await expect(mailClient.getByRole('heading')).toHaveText('Listo, te diste de baja');

  await openRoute(page, `/customers/${customer.id}`);
  await expect(getFigure(page, 'Promociones')).toContainText('Se dio de baja');
});
