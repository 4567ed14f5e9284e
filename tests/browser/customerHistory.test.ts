import assert from 'node:assert/strict';
import { test } from 'node:test';
import { expect, getButton, getText, setUpBrowser } from '../support/browser';
import { createCustomer, getBalance } from '../support/customers';
import { setPin, TEST_PIN } from '../support/overrides';
import { createProduct } from '../support/products';
import { confirmSale } from '../support/sales';
import { addMember, createShop } from '../support/shop';
import { createTwoBranchShop } from '../support/stock';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();
const browser = setUpBrowser(server);

test("a cashier reaches the return of another branch's sale with a manager's PIN", async () => {
  const shop = await createTwoBranchShop(server);
  const cashier = await addMember(shop, 'cashier', { branchIds: [shop.secondBranchId] });
  const { id: customerId } = await createCustomer(shop);
  await confirmSale(shop, [await createProduct(shop, { name: 'Campera' })], { customerId });
  await setPin(shop.admin);
  const page = await browser.openApp(cashier, { route: `/customers/${customerId}` });
  await page.getByRole('tab', { name: 'Compras' }).click();
  await page.getByRole('button', { name: 'Buscar en otras sucursales' }).click();
  await page.getByLabel('PIN', { exact: true }).fill(TEST_PIN);
  await getButton(page, 'Autorizar').click();
  await page.getByRole('button', { name: 'Campera' }).click();
  await expect(page).toHaveURL(/sales\/refund/);
  await expect(getText(page, 'Campera')).toBeVisible();
});

test('a manager merges a profile into the other one', async () => {
  const shop = await createShop(server);
  const survivor = await createCustomer(shop, { name: 'Ana Paz', balance: 500 });
  const duplicate = await createCustomer(shop, { name: 'Anita Pas', balance: 300 });
  const page = await browser.openApp(shop.admin, { route: `/customers/${duplicate.id}` });
  await getButton(page, 'Acciones del cliente').click();
  await getText(page, 'Unificar con un duplicado').click();
  await page.getByRole('button', { name: survivor.name }).click();
  await getButton(page, 'Que quede el otro').click();
  await getButton(page, 'Unificar').click();
  await expect(getText(page, 'Esta ficha se unificó con la de Ana Paz')).toBeVisible();
  assert.equal(await getBalance(shop, survivor), 800);
});
