import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createProduct } from '../../support/products';
import { confirmSale, waitForInvoice } from '../../support/sales';
import { createShop } from '../../support/shop';
import { setUpTestServer } from '../../support/testServer';

const server = setUpTestServer();

test('an RI seller issues an authorized invoice B to a final consumer', async () => {
  const shop = await createShop(server);
  const invoice = await waitForInvoice(shop, await confirmSale(shop, [await createProduct(shop)]));
  assert.deepEqual([invoice.letter, invoice.number], ['B', 1]);
  assert.match(invoice.cae, /^\d{14}$/);
});

test('a Monotributo seller issues an invoice C', async () => {
  const shop = await createShop(server, { vatCondition: 'Monotributo' });
  const invoice = await waitForInvoice(shop, await confirmSale(shop, [await createProduct(shop)]));
  assert.equal(invoice.letter, 'C');
});

test('concurrent sales get consecutive numbers', async () => {
  const shop = await createShop(server);
  const product = await createProduct(shop);
  await confirmSale(shop, [product]);
  const saleIds = await Promise.all([1, 2, 3, 4].map(() => confirmSale(shop, [product])));
  const invoices = await Promise.all(saleIds.map((saleId) => waitForInvoice(shop, saleId)));
  assert.deepEqual(invoices.map((invoice) => invoice.number).sort(), [2, 3, 4, 5]);
});

test('an authorization whose reply was lost is recovered, not repeated', async () => {
  const shop = await createShop(server);
  const product = await createProduct(shop);
  server.standIns.switches.tax.mode = 'lose-reply';
  const firstSaleId = await confirmSale(shop, [product]);
  await waitForInvoice(shop, firstSaleId, (invoice) => invoice.statusMessage);

  server.standIns.switches.tax.mode = 'succeed';
  const second = await waitForInvoice(shop, await confirmSale(shop, [product]));
  const first = await waitForInvoice(shop, firstSaleId);
  assert.deepEqual([first.number, second.number], [1, 2]);
});
