import assert from 'node:assert/strict';
import { test } from 'node:test';
import { posApi } from '@persiana/contracts/pos';
import { salesApi } from '@persiana/contracts/sales';
import { formatSaleCode } from '@persiana/domain/sales/saleCode';
import { buildAccountSale } from '../support/accounts';
import {
  DESKTOP,
  expect,
  getButton,
  getField,
  getFigure,
  getText,
  setUpBrowser,
} from '../support/browser';
import { payInCash, scanBarcode } from '../support/counter';
import { createCustomer } from '../support/customers';
import { TEST_PIN } from '../support/overrides';
import { createProduct } from '../support/products';
import { createShirts } from '../support/refunds';
import { confirmSale, ensureRegister, waitForInvoice } from '../support/sales';
import { addMember, createShop } from '../support/shop';
import { createTwoBranchShop } from '../support/stock';
import { setUpTestServer } from '../support/testServer';
import { waitUntil } from '../support/waitUntil';

const server = setUpTestServer();
const browser = setUpBrowser(server);
const BARCODE = '7790336060924';

/** A cash sale of two units of "Yerba" at $1000. */
async function recordTestSale(shop, user = shop.admin) {
  const product = await createProduct(shop, { name: 'Yerba', price: 100_000 });
  return confirmSale(shop, [{ ...product, quantity: 2000 }], { user });
}

test("the history applies a link's valid filters until they are removed", async () => {
  const shop = await createShop(server);
  await recordTestSale(shop);
  const thermos = await createProduct(shop, { name: 'Termo', price: 700_000 });
  await confirmSale(shop, [thermos]);
  const route = `/sales?from=2020-01-01&productId=${thermos.id}&hour=99`;
  const page = await browser.openApp(shop.admin, { route, viewport: DESKTOP });
  await expect(getFigure(page, 'Vendido')).toContainText('$ 7.000,00');

  await getButton(page, 'Termo').click();
  await expect(getFigure(page, 'Vendido')).toContainText('$ 9.000,00');
});

test('a sale on account is not shown as paid', async () => {
  const shop = await createShop(server);
  const customer = await createCustomer(shop, { creditLimit: 100_000 });
  await shop.admin.call(posApi.confirmSale, await buildAccountSale(shop, customer, 50_000));
  const page = await browser.openApp(shop.admin, { route: '/sales' });
  await expect(page.getByRole('button', { name: customer.name })).toContainText('En cuenta');
});

test('a receipt is reprinted with its CAE within a 58 mm roll', async () => {
  const shop = await createShop(server);
  const saleId = await recordTestSale(shop);
  const { cae } = await waitForInvoice(shop, saleId);
  const page = await browser.openApp(shop.admin, { route: `/sales/${saleId}` });
  await page.getByRole('radio', { name: '58 mm' }).click();
  await getButton(page, 'Imprimir ticket').click();

  const ticket = page.frameLocator('iframe').locator('body');
  await expect(ticket).toContainText(cae);
  const pixelsPerMillimeter = 96 / 25.4;
  assert.ok((await ticket.evaluate((body) => body.scrollWidth)) <= 58 * pixelsPerMillimeter);
});

test('a cashier returns a unit with the PIN that a manager has just set', async () => {
  const shop = await createShop(server);
  const cashier = await addMember(shop, 'cashier');
  const saleId = await recordTestSale(shop, cashier);
  const managerPage = await browser.openApp(shop.admin, { route: '/settings/pin' });
  await getButton(managerPage, 'Crear PIN').click();
  await getField(managerPage, 'PIN nuevo').fill(TEST_PIN);
  await getField(managerPage, 'Repetí el PIN').fill(TEST_PIN);
  await getButton(managerPage, 'Guardar').click();
  await getButton(managerPage, 'Cambiar PIN').waitFor();

  const page = await browser.openApp(cashier, { route: `/sales/${saleId}` });
  await getButton(page, 'Devolver o cambiar').click();
  await getButton(page, 'Sumar uno a Yerba').click();
  await getButton(page, 'Devolver').click();
  await getButton(page, 'Confirmar devolución').click();
  await getField(page, 'PIN').fill(TEST_PIN);
  await getButton(page, 'Autorizar').click();
  await expect(getText(page, 'Devuelto: 1')).toBeVisible();
});

test("an exchange charges only the difference, under the original sale's seller", async () => {
  const shop = await createShop(server);
  const saleId = await recordTestSale(shop, await addMember(shop, 'salesperson', { name: 'Luz' }));
  await ensureRegister(shop.admin, shop.branchId);
  await createProduct(shop, { name: 'Termo', barcode: BARCODE, price: 150_000 });
  const page = await browser.openApp(shop.admin, { route: `/sales/refund?saleId=${saleId}` });
  await page.getByRole('radio', { name: 'Cambio de producto' }).click();
  await getButton(page, 'Sumar uno a Yerba').click();
  await getButton(page, 'Elegir lo que se lleva').click();
  await scanBarcode(page, BARCODE);
  await payInCash(page);
  // A slow reply lets the counter show the receipt before the server has recorded the sale.
  const refund = await waitUntil(
    async () => (await shop.admin.call(salesApi.getSale, { saleId })).refunds[0],
  );
  const newSale = await shop.admin.call(salesApi.getSale, { saleId: refund.exchangeSaleId });
  assert.deepEqual([newSale.sellerName, newSale.payments[0].amount], ['Luz', 50_000]);
});

test("a size is swapped at another branch, found by the receipt's code", async () => {
  const shop = await createTwoBranchShop(server);
  const { small } = await createShirts(shop, [shop.branchId, shop.secondBranchId]);
  const saleId = await confirmSale(shop, [small]);
  const manager = await addMember(shop, 'manager', { branchIds: [shop.secondBranchId] });
  const page = await browser.openApp(manager, { route: `/sales?search=${formatSaleCode(saleId)}` });

  await getButton(page, 'Devolver o cambiar').click();
  await page.getByRole('radio', { name: 'Cambio de talle o color' }).click();
  await getButton(page, 'Se lleva: No lo cambia').click();
  await page.getByRole('button', { name: /^Talle M/ }).click();
  await getButton(page, 'Confirmar cambio').click();
  await expect(getText(page, 'Remera (M / Negro)')).toBeVisible();
});

test('a manager cancels a sale from the history', async () => {
  const shop = await createShop(server);
  await recordTestSale(shop);
  const page = await browser.openApp(shop.admin, {
    route: '/sales?from=2020-01-01',
    viewport: DESKTOP,
  });
  await getText(page, 'Consumidor final').click();
  await getButton(page, 'Anular venta').click();
  await getField(page, 'Motivo').fill('Se cobró dos veces');
  await getButton(page, 'Confirmar anulación').click();
  await expect(getFigure(page, 'Total')).toContainText('Anulada');
});
