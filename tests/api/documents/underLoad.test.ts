import assert from 'node:assert/strict';
import { test } from 'node:test';
import { groupBy, omit, range } from 'es-toolkit';
import fc from 'fast-check';
import { authApi } from '@persiana/contracts/auth';
import { posApi } from '@persiana/contracts/pos';
import { taxSettingsApi } from '@persiana/contracts/taxSettings';
import { priceCart } from '@persiana/domain/pricing/priceCart';
import { settleLines } from '@persiana/domain/sales/settleLines';
import { VAT_RATES } from '@persiana/domain/tax/vat';
import { BUYER_VAT_CONDITIONS } from '@persiana/domain/tax/vatCondition';
import { runTransaction } from '@persiana/server/db/runTransaction';
import { createScope } from '@persiana/server/db/scope';
import { issueInvoice } from '@persiana/server/modules/documents/index';
import { createCustomer } from '../../support/customers';
import { listAuthorityRecords, updateTaxSettings } from '../../support/documents';
import { createProduct } from '../../support/products';
import { buildSaleCommand, confirmSale, waitForInvoice } from '../../support/sales';
import { startServerProcess } from '../../support/serverProcess';
import { createShop, generateCuit } from '../../support/shop';
import { setUpTestServer } from '../../support/testServer';
import { createCheckedClient } from '../../support/users';
import { waitUntil } from '../../support/waitUntil';

const SEED = 20270108;
const DRAIN_TIMEOUT_MS = 240_000;
const server = setUpTestServer();

const SELLERS = [
  { vatCondition: 'RI' },
  { vatCondition: 'RI', issuesAToMonotributo: true },
  { vatCondition: 'Monotributo' },
  { vatCondition: 'Exento' },
];

const lineArbitrary = fc.record({
  quantity: fc.integer({ min: 1, max: 20_000 }),
  unitPrice: fc.oneof(fc.integer({ min: 1, max: 300 }), fc.integer({ min: 1, max: 5_000_000 })),
  vatRate: fc.constantFrom(...VAT_RATES),
});

const cartArbitrary = fc
  .record({
    lines: fc.array(
      lineArbitrary.map((line) => ({
        ...line,
        variantId: null,
        name: 'Artículo',
        unit: 'kg',
        unitCost: null,
      })),
      { minLength: 1, maxLength: 8 },
    ),
    manualDiscount: fc.oneof(
      fc.constant(null),
      fc.nat(9000).map((rate) => ({ type: 'percent', rate })),
      fc.nat(100_000).map((amount) => ({ type: 'fixed', amount })),
    ),
    surcharge: fc.oneof(fc.constant(0), fc.nat(50_000)),
  })
  .map((cart) => priceCart({ ...cart, soldAt: new Date() }))
  .filter((cart) => cart.total > 0);

const buyerArbitrary = fc.constantFrom(...BUYER_VAT_CONDITIONS).map((vatCondition) => ({
  name: 'Cliente',
  vatCondition,
  cuit: vatCondition === 'FinalConsumer' ? null : generateCuit(),
  dni: null,
  address: null,
}));

async function isDrained() {
  const { rowCount } = await server.pool.query(
    "SELECT FROM documents WHERE status = 'pending' LIMIT 1",
  );
  return rowCount === 0;
}

async function listAuthorized(shops) {
  const { rows } = await server.pool.query(
    "SELECT letter, number, cae FROM documents WHERE business_id = ANY ($1) AND status = 'authorized' ORDER BY letter, number",
    [shops.map((shop) => shop.businessId)],
  );
  return rows;
}

async function invoiceGeneratedCarts(taxSettings, sellerIndex) {
  const shop = await createShop(server);
  await updateTaxSettings(shop, taxSettings);
  const {
    business,
    branches: [branch],
  } = await shop.admin.call(authApi.getSession);
  const samples = fc.sample(fc.tuple(cartArbitrary, buyerArbitrary), {
    seed: SEED + sellerIndex,
    numRuns: 1000 / SELLERS.length,
  });
  await runTransaction(createScope(server.runtime, shop.businessId), async (scope) => {
    for (const [cart, buyer] of samples) {
      const lines = settleLines(cart.lines, business.vatCondition, 0);
      await issueInvoice(scope, { business, branch, saleId: null, customerId: null, buyer, lines });
    }
  });
  return shop;
}

test('the stand-in accepts 1,000 generated carts of every seller and buyer condition', async () => {
  const shops = await Promise.all(SELLERS.map(invoiceGeneratedCarts));
  await waitUntil(isDrained, DRAIN_TIMEOUT_MS);
  assert.equal((await listAuthorized(shops)).length, 1000);
});

test('200 concurrent sales through two processes, with lost replies, leave no gap and no duplicate', async (context) => {
  const shop = await createShop(server);
  const product = await createProduct(shop, { stock: 1_000_000 });
  const customer = await createCustomer(shop, { cuit: generateCuit(), vatCondition: 'RI' });
  const secondProcess = await startServerProcess({ DATABASE_URL: server.databaseUrl });
  context.after(() => secondProcess.stop());
  const clients = [shop.admin, createCheckedClient(secondProcess, shop.admin.token)];

  async function setMode(mode) {
    server.standIns.switches.tax.mode = mode;
    await fetch(`${secondProcess.consoleUrl}/stand-ins/tax`, {
      method: 'PUT',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ mode }),
    });
  }

  // The first reply is always lost, so that the test cannot pass with no fault.
  await setMode('lose-reply');
  await waitForInvoice(
    shop,
    await confirmSale(shop, [product]),
    (invoice) => invoice.statusMessage,
  );

  const command = omit(await buildSaleCommand(shop, [product]), ['commandId']);
  const selling = Promise.all(
    range(200).map((index) =>
      clients[index % 2].call(posApi.confirmSale, {
        ...command,
        customerId: index % 3 === 0 ? customer.id : null,
      }),
    ),
  );
  const modes = fc.sample(fc.constantFrom('succeed', 'succeed', 'lose-reply'), {
    seed: SEED,
    numRuns: 100,
  });
  let switchCount = 0;
  const switching = waitUntil(async () => {
    await setMode(modes[switchCount++ % modes.length]);
    // This ends the back-off, which would otherwise cost the test seconds for each lost reply.
    await shop.admin.call(taxSettingsApi.testTaxConnection);
    return (await listAuthorized([shop])).length === 201;
  }, DRAIN_TIMEOUT_MS);
  await Promise.all([selling, switching]);

  const invoices = await listAuthorized([shop]);
  const series = groupBy(invoices, (invoice) => invoice.letter);
  assert.deepEqual(
    series.A.map(({ number }) => number),
    range(1, 68),
  );
  assert.deepEqual(
    series.B.map(({ number }) => number),
    range(1, 135),
  );
  assert.deepEqual(
    invoices.map(({ cae }) => cae),
    (await listAuthorityRecords(shop)).map(({ cae }) => cae),
  );
});
