import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getDateFromToday } from '../support/accounts';
import { expect, getButton, getField, getFigure, getText, setUpBrowser } from '../support/browser';
import { createCustomer } from '../support/customers';
import { ensureRegister, getExpectedCash } from '../support/sales';
import { addMember, createShop, generateCuit } from '../support/shop';
import { chooseCsvFile } from '../support/spreadsheetPicker';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();
const browser = setUpBrowser(server);

test('a cashier collects part of an overdue debt in cash', async () => {
  const shop = await createShop(server);
  const cashier = await addMember(shop, 'cashier');
  await ensureRegister(cashier, shop.branchId);
  const customer = await createCustomer(shop, { balance: 500_000, dueDate: getDateFromToday(-45) });
  const page = await browser.openApp(cashier, { route: '/customers/debtors' });

  await expect(getFigure(page, '31–60 días')).toContainText('5.000,00');
  await getText(page, customer.name).click();
  await getButton(page, 'Registrar pago').click();
  await getField(page, 'Importe').fill('2.000');
  await getButton(page, 'Confirmar pago').click();

  const receipt = page.getByRole('dialog', { name: 'Recibo 00000001' });
  await expect(getFigure(receipt, 'Saldo a pagar')).toContainText('3.000,00');
  assert.equal(await getExpectedCash(cashier, shop.branchId), 200_000);
});

test('the tax lookup fills in a new customer', async () => {
  const shop = await createShop(server);
  const page = await browser.openApp(shop.admin, { route: '/customers' });
  await getButton(page, 'Agregar cliente').first().click();
  await getField(page, 'CUIT').fill(generateCuit());
  await getButton(page, 'Buscar en ARCA').click();
  await expect(getField(page, 'Nombre o razón social')).not.toBeEmpty();
  await getButton(page, 'Guardar cliente').click();
  await expect(getFigure(page, 'IVA')).toContainText('Responsable inscripto');
});

test("typing another customer's DNI warns of the duplicate", async () => {
  const shop = await createShop(server);
  await createCustomer(shop, { name: 'Rosa Díaz', dni: '28456789' });
  const page = await browser.openApp(shop.admin, { route: '/customers' });
  await getButton(page, 'Agregar cliente').click();
  await getField(page, 'DNI').fill('28.456.789');
  await expect(getText(page, 'Rosa Díaz ya tiene ese DNI.')).toBeVisible();
});

test('a spreadsheet brings in customers with their balances', async () => {
  const shop = await createShop(server);
  const page = await browser.openApp(shop.admin, { route: '/customers/import' });
  await chooseCsvFile(page, ['Cliente;Saldo', 'Ana Paz;$ 1.500,50', ';20', 'Beto Ruiz;300']);
  await getButton(page, 'Importar 2 clientes').click();
  await getButton(page, 'Ver clientes').click();
  await expect(page.getByRole('button', { name: 'Total a cobrar' })).toContainText('1.800,50');
});
