import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ordersApi } from '@persiana/contracts/orders';
import { wholesaleApi } from '@persiana/contracts/wholesale';
import {
  DESKTOP,
  expect,
  getButton,
  getField,
  getText,
  openRoute,
  setUpBrowser,
} from '../support/browser';
import { getDocument, waitForDocument } from '../support/documents';
import { getOrder, getStockTotals } from '../support/orders';
import { changePrice } from '../support/prices';
import { createProduct, getLots } from '../support/products';
import { createShop } from '../support/shop';
import { publishStore } from '../support/store';
import { setUpTestServer } from '../support/testServer';
import { generateEmail } from '../support/users';
import {
  createNetwork,
  createPaidOrder,
  createSupplier,
  findVariants,
  getRemoteOrder,
  getSoldFigures,
  linkProduct,
  shipRemoteOrder,
  SHOPPER,
  SUPPLIER_COST,
  WHOLESALE_PRICE,
} from '../support/wholesale';

const server = setUpTestServer();
const { openApp, openPage } = setUpBrowser(server);

async function linkCatalog(page) {
  await getText(page, 'Activa').click();
  await getButton(page, 'Sumar a mi catálogo').click();
  await getButton(page, 'Elegir Termo 1 l').click();
  await getButton(page, 'Sumar 1 producto').click();
  await getField(page, 'Margen sobre el costo').fill('50');
  await getButton(page, 'Sumar a mi catálogo').last().click();
  await expect(getText(page, '$ 1.815,00')).toBeVisible();
}

async function buyWithShipping(storeUrl) {
  const page = await openPage({ javaScriptEnabled: false });
  await page.goto(storeUrl);
  await page.getByRole('link', { name: 'Termo 1 l', exact: true }).click();
  await getButton(page, 'Agregar al carrito').click();
  await page.getByRole('link', { name: 'Iniciar compra' }).click();
  await getField(page, 'Nombre y apellido').fill(SHOPPER.name);
  await getField(page, 'Correo electrónico').fill(generateEmail());
  await getField(page, 'Teléfono').fill(SHOPPER.phone);
  await page.getByRole('radio', { name: /^Envío a domicilio/ }).check();
  await getField(page, 'Calle, número y departamento').fill('Mitre 120');
  await getField(page, 'Localidad').fill('Rosario');
  await getField(page, 'Código postal').fill('2000');
  await page.getByRole('radio', { name: 'Transferencia' }).check();
  await getButton(page, 'Continuar').click();
  await getButton(page, 'Confirmar pedido').click();
  return page;
}

async function forwardOrder(page) {
  await openRoute(page, '/orders');
  await getText(page, '#1 · Sofía Ruiz').click();
  await getButton(page, 'Registrar pago').click();
  await getButton(page, 'Confirmar pago').click();
  await getButton(page, 'Pedir a Distribuidora Sur').click();
  await getButton(page, 'Enviar al proveedor').click();
}

async function shipOrder(page) {
  await openRoute(page, '/orders');
  await getText(page, '#1 · Bazar Norte').click();
  await expect(getText(page, 'Envío directo a Sofía Ruiz')).toBeVisible();
  await getButton(page, 'Aceptar pedido').click();
  await getButton(page, 'Enviar').click();
  await page.getByRole('textbox', { name: 'Código de seguimiento' }).fill('TRK-77');
  await getButton(page, 'Confirmar envío').click();
}

async function assertSupplierBooks(supplier, reseller) {
  const order = await getRemoteOrder({ supplier });
  const [{ customer }] = (await supplier.admin.call(wholesaleApi.listResellers)).items;
  assert.deepEqual(await getStockTotals(supplier, supplier.product), {
    quantity: 9000,
    reserved: 0,
  });
  expect(await waitForDocument(supplier, order.invoice.id)).toMatchObject({
    letter: 'A',
    total: WHOLESALE_PRICE,
    buyer: { cuit: reseller.cuit },
  });
  expect(await getDocument(supplier, order.deliveryNoteId)).toMatchObject({
    showsPrices: false,
    buyer: { name: SHOPPER.name },
  });
  assert.equal(customer.balance, WHOLESALE_PRICE);
  assert.deepEqual(await getSoldFigures(supplier), {
    net: 100_000,
    cost: SUPPLIER_COST,
  });
}

async function assertResellerBooks(reseller) {
  const [variant] = await findVariants(reseller, 'termo');
  const [{ id }] = (await reseller.admin.call(ordersApi.listOrders)).items;
  const { invoice, delivery } = await getOrder(reseller, id);
  assert.deepEqual(await getLots(reseller, variant), []);
  expect(await waitForDocument(reseller, invoice.id)).toMatchObject({
    letter: 'B',
    total: 181_500 + delivery.cost,
    buyer: { name: SHOPPER.name },
  });
  assert.deepEqual(await getSoldFigures(reseller), { net: 150_000, cost: 100_000 });
}

test("two businesses go from a request to a delivered dropship order from the reseller's store", async () => {
  const supplier = await createSupplier(server, { profile: { isListed: true } });
  const reseller = await createShop(server, { name: 'Bazar Norte' });
  const storeUrl = await publishStore(reseller);
  const supplierPage = await openApp(supplier.admin, { route: '/wholesale' });
  const resellerPage = await openApp(reseller.admin, { route: '/wholesale', viewport: DESKTOP });

  await getButton(resellerPage, 'Buscar proveedor').first().click();
  await getText(resellerPage, 'Distribuidora Sur').click();
  await getButton(resellerPage, 'Enviar solicitud').click();
  await getButton(supplierPage, 'Revisar').click();
  await getText(supplierPage, 'Bazar Norte').click();
  await getField(supplierPage, 'Límite de crédito').fill('50.000');
  await getButton(supplierPage, 'Aceptar revendedor').click();
  await linkCatalog(resellerPage);

  const shopperPage = await buyWithShipping(storeUrl);
  await forwardOrder(resellerPage);
  await shipOrder(supplierPage);
  await expect(getText(resellerPage, 'Factura B')).toBeVisible();
  await getButton(supplierPage, 'Marcar como entregado').click();
  await expect(getButton(resellerPage, 'Marcar como entregado')).toBeHidden();

  await shopperPage.reload();
  await expect(shopperPage.getByRole('heading', { name: 'Entregamos tu pedido' })).toBeVisible();
  await expect(shopperPage.getByText('Seguimiento TRK-77')).toBeVisible();
  await assertSupplierBooks(supplier, reseller);
  await assertResellerBooks(reseller);
});

test("a mixed order asks for the reseller's part once the supplier has shipped", async () => {
  const network = await createNetwork(server);
  const { reseller } = network;
  const orderId = await createPaidOrder(reseller, [
    await linkProduct(network),
    await createProduct(reseller),
  ]);
  const page = await openApp(reseller.admin, { route: `/orders/${orderId}` });

  await getButton(page, 'Pedir a Distribuidora Sur').click();
  await getButton(page, 'Enviar al proveedor').click();
  await expect(getText(page, 'Cuando el proveedor despache su parte')).toBeVisible();
  await shipRemoteOrder(network);

  await expect(getText(page, 'Falta que envíes la tuya')).toBeVisible();
});

test('a reseller orders, receives, applies a new price and repeats the order', async () => {
  const network = await createNetwork(server);
  const { supplier, reseller, affiliationId } = network;
  const page = await openApp(reseller.admin, { route: `/wholesale/suppliers/${affiliationId}` });
  await getField(page, 'Cantidad de Termo 1 l').fill('3');
  await getButton(page, 'Revisar pedido').click();
  await getButton(page, 'Enviar pedido').click();
  await expect(getText(page, 'Por confirmar')).toBeVisible();

  await shipRemoteOrder(network);
  await getButton(page, 'Recibir mercadería').click();
  await getButton(page, 'Ingresar al stock').click();
  await expect(getText(page, '$ 3.000,00').first()).toBeVisible();

  await changePrice(supplier, supplier.product, 400_000);
  await openRoute(page, '/wholesale');
  await getButton(page, 'Ver').click();
  await getButton(page, 'Aplicar el precio nuevo').click();
  await expect(getText(page, 'Precios actualizados')).toBeVisible();
  expect(await findVariants(reseller, 'termo')).toMatchObject([
    { price: 280_000, available: 3000 },
  ]);

  await openRoute(page, '/wholesale?tab=orders');
  await getText(page, 'Ingresado').click();
  await getButton(page, 'Repetir pedido').click();
  await expect(getText(page, '$ 6.000,00')).toBeVisible();
});
