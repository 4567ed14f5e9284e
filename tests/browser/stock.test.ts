import assert from 'node:assert/strict';
import { test } from 'node:test';
import { range } from 'es-toolkit';
import { PAGE_SIZE } from '@persiana/contracts/core/paging';
import { stockCountsApi } from '@persiana/contracts/stockCounts';
import {
  DESKTOP,
  PHONE,
  expect,
  getButton,
  getField,
  getFigure,
  getText,
  setUpBrowser,
} from '../support/browser';
import { typeAsScanner } from '../support/counter';
import { createProduct } from '../support/products';
import { confirmSale } from '../support/sales';
import { addMember, createShop } from '../support/shop';
import {
  adjustStock,
  buildLot,
  countProduct,
  createTwoBranchShop,
  getBranchStock,
  sendAndReceiveTransfer,
} from '../support/stock';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();
const browser = setUpBrowser(server);
const BARCODE = '7790336060924';

function getProductRow(page) {
  return page.getByRole('button', { name: /Yerba/ });
}

async function scanRepeatedly(page, scanCount) {
  await getField(page, 'Escaneá o buscá por nombre').click();
  await page.keyboard.type(`${BARCODE}\n`.repeat(scanCount));
}

test('an expired lot is written off from its alert', async () => {
  const shop = await createShop(server);
  await createProduct(shop, { lots: [buildLot('L0', -3, 4000), { quantity: 6000 }] });
  const page = await browser.openApp(shop.admin, { route: '/stock/alerts?kind=expiry' });
  await getProductRow(page).click();
  await getButton(page, 'Ajustar').click();
  await getField(page, 'Cantidad').fill('4');
  await page.getByRole('radio', { name: 'Vencimiento', exact: true }).click();
  await getButton(page, 'Guardar ajuste').click();
  await expect(getFigure(page, 'Físico')).toHaveText('Físico6');
});

test('each crossing of a minimum raises one notification', async () => {
  const shop = await createShop(server);
  const yerba = await createProduct(shop, { name: 'Yerba', stock: 4000, minimum: 3000 });
  const coffee = await createProduct(shop, { name: 'Café', stock: 2000, minimum: 1000 });
  const page = await browser.openApp(shop.admin, { route: '/stock' });
  await page.evaluate(`
    window.bodies = [];
    window.Notification = class extends EventTarget {
      static permission = 'granted';
      constructor(title, { body }) { super(); bodies.push(body); }
    }; undefined`);
  const expectedBodies = [
    'Yerba: hay 3\u00a0u. en Sucursal 1.',
    'Café: hay 1\u00a0u. en Sucursal 1.',
  ];

  await confirmSale(shop, [yerba]);
  await expect.poll(() => page.evaluate('bodies.length')).toBe(1);
  await confirmSale(shop, [yerba, coffee]);
  await expect.poll(() => page.evaluate('bodies')).toEqual(expectedBodies);
});

test('a manager approves a difference that was already adjusted without repeating it', async () => {
  const shop = await createShop(server);
  const product = await createProduct(shop, { stock: 10_000 });
  const countId = await countProduct(shop, product, 8000);
  await shop.admin.call(stockCountsApi.submitStockCount, { countId });
  await adjustStock(shop, product, -2000);
  const page = await browser.openApp(shop.admin, { route: `/stock/counts/${countId}` });
  await getButton(page, 'Aprobar').click();
  await page.getByRole('radio', { name: /^Sí, dejar 8/ }).click();
  await getButton(page, 'Aprobar y ajustar').click();
  await expect(getText(page, /Aprobado por/)).toBeVisible();
  assert.equal((await getBranchStock(shop, product)).onHand, 8000);
});

test('a cashier counts by scanning and a manager approves the difference', async () => {
  const shop = await createShop(server);
  const product = await createProduct(shop, { barcode: BARCODE, stock: 5000 });
  const page = await browser.openApp(await addMember(shop, 'cashier'), { route: '/stock/counts' });
  await getButton(page, 'Contar stock').first().click();
  await scanRepeatedly(page, 3);
  await expect(getProductRow(page)).toContainText('3 u.');
  await getButton(page, 'Terminar recuento').click();
  await getButton(page, 'Enviar para aprobar').click();

  const review = await browser.openApp(shop.admin, { route: '/stock/counts' });
  await review.getByRole('button', { name: /Por aprobar/ }).click();
  await getButton(review, 'Aprobar').click();
  await getButton(review, 'Aprobar y ajustar').click();
  await expect(getText(review, /Aprobado por/)).toBeVisible();
  assert.equal((await getBranchStock(shop, product)).onHand, 3000);
});

test('a scale label and a typed weight are counted with no connection', async () => {
  const shop = await createShop(server);
  const product = await createProduct(shop, { barcode: '00123', unit: 'kg', stock: 1500 });
  const countId = await countProduct(shop, product, 0);
  const page = await browser.openApp(shop.admin, { route: `/stock/counts/${countId}` });
  await getProductRow(page).waitFor();
  await page.context().setOffline(true);
  await getField(page, 'Escaneá o buscá por nombre').pressSequentially('2000123012001\n00123\n');
  await getField(page, 'Cantidad').fill('0,3');
  await getButton(page, 'Guardar').click();
  await page.context().setOffline(false);
  await expect(getProductRow(page)).toContainText('Coincide');
});

test('scans made with no connection are counted after reconnecting', async () => {
  const shop = await createShop(server);
  const countId = await countProduct(
    shop,
    await createProduct(shop, { barcode: BARCODE, stock: 3000 }),
    1000,
  );
  const page = await browser.openApp(shop.admin, { route: `/stock/counts/${countId}` });
  await getProductRow(page).waitFor();
  await page.context().setOffline(true);
  await scanRepeatedly(page, 2);
  await expect(getText(page, /Faltan enviar 2 lecturas/)).toBeVisible();
  await page.context().setOffline(false);
  await expect(getProductRow(page)).toContainText('Coincide');
});

test('a manager resolves a missing unit as lost', async () => {
  const shop = await createTwoBranchShop(server);
  const { transferId } = await sendAndReceiveTransfer(shop, await createProduct(shop), 5000, 4000);
  const page = await browser.openApp(shop.admin, { route: `/transfers/${transferId}` });
  await getButton(page, 'Resolver').click();
  await page.getByRole('radio', { name: 'Se perdió' }).click();
  await getButton(page, 'Confirmar').click();
  await expect(getFigure(page, 'Estado')).toContainText('Recibida');
});

test('goods received at a higher cost lead to new prices', async () => {
  const shop = await createShop(server);
  const product = await createProduct(shop, { cost: 50_000, price: 100_000 });
  const page = await browser.openApp(shop.admin, { route: '/purchasing/receive' });
  await getButton(page, 'Agregar proveedor').click();
  await getField(page, 'Nombre').fill('Molino Sur');
  await getButton(page, 'Guardar').click();
  await getButton(page, 'Agregar producto').click();
  await getProductRow(page).click();
  await getField(page, 'Cantidad').fill('12');
  await getField(page, 'Costo unit. sin IVA').fill('600');
  await getButton(page, 'Confirmar ingreso').click();
  await expect(getFigure(page, 'Proveedor')).toContainText('Molino Sur');
  await getButton(page, 'Revisar precios').click();
  await expect(getField(page, product.name)).toHaveValue('1.200,00');
  await getButton(page, 'Actualizar precios').click();
  await expect(getText(page, 'Precios actualizados')).toBeVisible();
});

for (const { route, fieldName, viewport } of [
  { route: '/purchasing/receive', fieldName: 'Cantidad', viewport: DESKTOP },
  { route: '/transfers/new', fieldName: 'Cantidad de Yerba 1 kg', viewport: PHONE },
]) {
  test(`a scan into a typed quantity at ${route} adds its product and keeps the quantity`, async () => {
    const shop = await createTwoBranchShop(server);
    await createProduct(shop);
    await createProduct(shop, { name: 'Azúcar', barcode: BARCODE });
    const page = await browser.openApp(shop.admin, { route, viewport, branchId: shop.branchId });
    await getButton(page, 'Agregar producto').click();
    await page.getByRole('dialog').getByText('Yerba 1 kg').click();
    await page.getByRole('dialog').waitFor({ state: 'detached' });
    await getField(page, fieldName).fill('3');

    await typeAsScanner(page, BARCODE);

    await expect(getText(page, /^Azúcar$/)).toBeVisible();
    await expect(getField(page, fieldName).first()).toHaveValue('3');
  });
}

test("the restock list fills in a supplier's goods receipt", async () => {
  const shop = await createShop(server);
  const lowStock = { stock: 1000, minimum: 3000, cost: 50_000 };
  await createProduct(shop, { ...lowStock, name: 'Café', supplier: 'Tostadero' });
  await createProduct(shop, { ...lowStock, name: 'Yerba', supplier: 'Molino Sur' });
  const page = await browser.openApp(shop.admin, { route: '/purchasing' });

  await getButton(page, 'Ingresar').last().click();
  await getButton(page, 'Confirmar ingreso').click();

  await expect(getFigure(page, 'Proveedor')).toContainText('Molino Sur');
  await expect(getFigure(page, 'Total al costo')).toContainText('2.500,00');
});

test('a long restock list shows its rows a page at a time', async () => {
  const shop = await createShop(server);
  for (const index of range(PAGE_SIZE + 2)) {
    await createProduct(shop, { name: `Yerba ${index}`, stock: 1000, minimum: 3000 });
  }
  const page = await browser.openApp(shop.admin, { route: '/purchasing' });
  await expect(getText(page, /^Yerba \d+$/)).toHaveCount(PAGE_SIZE);

  await getButton(page, 'Ver más (2 sin mostrar)').click();

  await expect(getText(page, /^Yerba \d+$/)).toHaveCount(PAGE_SIZE + 2);
});

test('the restock list drafts a transfer, which can be edited', async () => {
  const shop = await createTwoBranchShop(server);
  await createProduct(shop, {
    name: 'Yerba',
    lots: [
      { quantity: 1000, minimum: 3000 },
      { branchId: shop.secondBranchId, quantity: 20_000 },
    ],
  });
  const page = await browser.openApp(shop.admin, { route: '/purchasing' });
  await getButton(page, 'Transferir').click();
  await getButton(page, 'Editar').click();
  await getButton(page, 'Sumar uno a Yerba').click();
  await getButton(page, 'Guardar').click();
  await expect(getText(page, '6 u.')).toBeVisible();
});
