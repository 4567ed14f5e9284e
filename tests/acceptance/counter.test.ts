import assert from 'node:assert/strict';
import { defineAcceptanceCheck } from '../support/acceptance';
import { expect, getButton, getField, getText, setUpBrowser } from '../support/browser';
import {
  openCounter,
  payInCash,
  scanBarcode,
  selectCustomer,
  selectPaymentMethod,
} from '../support/counter';
import { createCustomer, getBalance } from '../support/customers';
import { listRecordedSales } from '../support/offlineSales';
import { setPin, TEST_PIN } from '../support/overrides';
import { createProduct, getAvailableStock } from '../support/products';
import { createPromotion } from '../support/promotions';
import { confirmSale } from '../support/sales';
import { addMember, createShop } from '../support/shop';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();
const browser = setUpBrowser(server);
const BARCODE = '7790336060924';

async function setUpShop() {
  const shop = await createShop(server);
  return { shop, product: await createProduct(shop, { barcode: BARCODE, price: 20_000 }) };
}

async function openCashierCounter(shop, viewport) {
  return openCounter(browser, shop, { user: await addMember(shop, 'cashier'), viewport });
}

defineAcceptanceCheck(7, 'a coupon with one use that is spent is rejected', async (viewport) => {
  const { shop, product } = await setUpShop();
  await createPromotion(shop, { code: 'UNAVEZ', maxUses: 1 });
  await confirmSale(shop, [product], {
    couponCode: 'UNAVEZ',
    payments: [{ method: 'cash', amount: 18_000 }],
  });

  const page = await openCashierCounter(shop, viewport);
  await scanBarcode(page, BARCODE);
  await getButton(page, 'Cupón').click();
  await getField(page, 'Código del cupón').fill('unavez');
  await getButton(page, 'Aplicar cupón').click();
  await expect(getText(page, 'El cupón UNAVEZ ya alcanzó su límite de usos.')).toBeVisible();
});

defineAcceptanceCheck(
  8,
  "a charge over the credit limit needs a manager's override",
  async (viewport) => {
    const { shop } = await setUpShop();
    const customer = await createCustomer(shop, { creditLimit: 100_000, balance: 90_000 });
    await setPin(shop.admin);

    const page = await openCashierCounter(shop, viewport);
    await scanBarcode(page, BARCODE);
    await selectCustomer(page, customer.name);
    await getButton(page, 'Cobrar').click();
    await selectPaymentMethod(page, 'Cuenta corriente');
    await getButton(page, 'Confirmar venta').click();
    await expect(page.getByRole('alert')).toContainText('Supera el límite de crédito');
    assert.equal(await getBalance(shop, customer), 90_000);

    await page.getByRole('switch', { name: 'Superar el límite de crédito' }).click();
    await getButton(page, 'Confirmar venta').click();
    await page.getByLabel('PIN').fill(TEST_PIN);
    await getButton(page, 'Autorizar').click();
    await expect(getText(page, 'Registrada')).toBeVisible();
    assert.equal(await getBalance(shop, customer), 110_000);
  },
);

defineAcceptanceCheck(11, 'three offline sales sync with no duplicates', async (viewport) => {
  const { shop, product } = await setUpShop();
  const page = await openCashierCounter(shop, viewport);
  await page.context().setOffline(true);
  for (let count = 0; count < 3; count += 1) {
    await scanBarcode(page, BARCODE);
    await payInCash(page);
  }
  await expect(getText(page, '3 ventas sin sincronizar')).toBeVisible();

  await page.context().setOffline(false);
  await expect(getText(page, /sin sincronizar/)).toBeHidden();
  assert.equal((await listRecordedSales(shop)).length, 3);
  assert.equal(await getAvailableStock(shop, product), 7000);
});
