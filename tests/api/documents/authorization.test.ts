import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { customersApi } from '@persiana/contracts/customers';
import { documentsApi } from '@persiana/contracts/documents';
import { computeRetryDelayMs } from '@persiana/server/modules/documents/authorization/delays';
import { sweepPendingDocumentsJob } from '@persiana/server/modules/documents/authorization/sweepPendingDocuments';
import { createCustomer } from '../../support/customers';
import {
  createAuthorizedInvoice,
  createDelayedInvoice,
  createRejectedInvoice,
  getDocument,
  listAuthorityRecords,
  retryDocument,
  sellProduct,
  updateTaxSettings,
  waitForDocument,
} from '../../support/documents';
import { cancelSale, getSale, returnGoods } from '../../support/refunds';
import { waitForInvoice } from '../../support/sales';
import { createShop, generateCuit } from '../../support/shop';
import { buildFiscalDocument, suspendNextCall } from '../../support/taxAuthority';
import { setUpTestServer } from '../../support/testServer';
import { waitUntil } from '../../support/waitUntil';

const server = setUpTestServer();
const REJECTION = { status: 'rejected', code: 10015, message: 'Receptor no válido.' };

function restoreAuthorityAndRetry(shop, invoice) {
  server.standIns.switches.tax.mode = 'succeed';
  return retryAndWait(shop, invoice);
}

async function retryAndWait(shop, invoice, correction = {}) {
  await retryDocument(shop, invoice, correction);
  return waitForDocument(shop, invoice.id);
}

function expireLeases(shop) {
  return server.pool.query("UPDATE series_leases SET expires_at = 'epoch' WHERE business_id = $1", [
    shop.businessId,
  ]);
}

describe('numbering', () => {
  test('an RI seller issues an authorized invoice B to a final consumer', async () => {
    const invoice = await createAuthorizedInvoice(await createShop(server));
    assert.deepEqual([invoice.letter, invoice.number], ['B', 1]);
    assert.match(invoice.cae, /^\d{14}$/);
  });

  test('B no. 725 recovers its CAE after a lost reply, and the next is 726', async () => {
    const shop = await createShop(server);
    await server.standIns.tax.recordDocument(buildFiscalDocument(shop.cuit, { number: 724 }));
    const lost = await createDelayedInvoice(shop, { mode: 'lose-reply' });
    const recovered = await restoreAuthorityAndRetry(shop, lost);
    const next = await createAuthorizedInvoice(shop);

    const [, ...records] = await listAuthorityRecords(shop);
    assert.deepEqual([recovered.number, next.number], [725, 726]);
    assert.deepEqual(
      records.map(({ cae }) => cae),
      [recovered.cae, next.cae],
    );
  });

  test('a number in doubt is not shown', async () => {
    const invoice = await createDelayedInvoice(await createShop(server), { mode: 'lose-reply' });
    assert.deepEqual([invoice.status, invoice.number], ['pending', null]);
  });

  test('of two businesses that share a CUIT, neither adopts the identical invoice of the other', async (context) => {
    const shop = await createShop(server);
    const otherShop = await createShop(server, { cuit: shop.cuit });
    const call = suspendNextCall(context, shop, 'authorizeInvoice');
    const saleId = await sellProduct(shop);
    await call.started;
    const otherInvoice = await createAuthorizedInvoice(otherShop);
    call.resume();
    assert.deepEqual([otherInvoice.number, (await waitForInvoice(shop, saleId)).number], [1, 2]);
  });

  test('a number that another system took for a different document is given up', async (context) => {
    const shop = await createShop(server);
    const call = suspendNextCall(context, shop, 'authorizeInvoice');
    const saleId = await sellProduct(shop, { price: 500 });
    await call.started;
    await server.standIns.tax.recordDocument(buildFiscalDocument(shop.cuit));
    call.resume();
    assert.equal((await waitForInvoice(shop, saleId)).number, 2);
  });

  test('a failed consult holds the rest of the series', async (context) => {
    const shop = await createShop(server);
    const consult = context.mock.method(server.standIns.tax, 'consultDocument', () =>
      Promise.reject(new Error('down')),
    );
    const inDoubt = await createDelayedInvoice(shop, { mode: 'lose-reply' });
    server.standIns.switches.tax.mode = 'succeed';
    const saleId = await sellProduct(shop);
    consult.mock.resetCalls();
    await retryDocument(shop, inDoubt);
    await waitUntil(() =>
      consult.mock.calls.some((call) => call.arguments[0].sellerCuit === shop.cuit),
    );
    assert.equal(
      (await waitForInvoice(shop, saleId, (invoice) => invoice.statusMessage)).status,
      'pending',
    );
    assert.equal((await listAuthorityRecords(shop)).length, 1);
  });

  test('an attempt that waited for weeks is sent with a new date', async () => {
    const shop = await createShop(server);
    const { seller } = await createAuthorizedInvoice(shop);
    const invoice = await createDelayedInvoice(shop);
    await server.pool.query(
      'UPDATE documents SET number = 2, issue_date = current_date - 20, seller = $2 WHERE id = $1',
      [invoice.id, seller],
    );
    assert.equal((await restoreAuthorityAndRetry(shop, invoice)).number, 2);
  });

  test('the database refuses to change or delete an authorized document', async () => {
    const { id } = await createAuthorizedInvoice(await createShop(server));
    await assert.rejects(
      server.pool.query('UPDATE documents SET total = 1 WHERE id = $1', [id]),
      /cannot change/,
    );
    await assert.rejects(
      server.pool.query('DELETE FROM documents WHERE id = $1', [id]),
      /cannot change/,
    );
  });
});

describe('an outage', () => {
  test('ends with an automatic retry', async () => {
    const shop = await createShop(server);
    const invoice = await createDelayedInvoice(shop, { mode: 'timeout' });
    server.standIns.switches.tax.mode = 'succeed';
    assert.equal((await waitForDocument(shop, invoice.id)).statusMessage, null);
  });

  test('doubles the delay after each failure, up to a minute', () => {
    assert.deepEqual(
      [0, 1, 2, 6, 5000].map(computeRetryDelayMs),
      [1000, 2000, 4000, 60_000, 60_000],
    );
  });

  test('of a worker ends when the sweep takes over its expired lease', async (context) => {
    const shop = await createShop(server);
    const call = suspendNextCall(context, shop, 'authorizeInvoice');
    const saleId = await sellProduct(shop);
    await call.started;
    await expireLeases(shop);
    await sweepPendingDocumentsJob.run(server.runtime);
    const invoice = await waitForInvoice(shop, saleId);
    call.resume();
    assert.equal(invoice.number, 1);
  });

  test('leaves a worker that lost its lease unable to send', async (context) => {
    const shop = await createShop(server);
    const call = suspendNextCall(context, shop, 'getLastNumber');
    await sellProduct(shop);
    await call.started;
    await server.pool.query(
      "UPDATE series_leases SET holder_id = gen_random_uuid(), expires_at = 'infinity' WHERE business_id = $1",
      [shop.businessId],
    );
    call.resume();
    await waitUntil(async () => {
      const { rowCount } = await server.pool.query(
        'SELECT FROM graphile_worker.jobs WHERE locked_at IS NOT NULL',
      );
      return rowCount === 0;
    });
    assert.deepEqual(await listAuthorityRecords(shop), []);
  });
});

describe('a rejection', () => {
  test("keeps the authority's message and the sale, and uses no number", async () => {
    const shop = await createShop(server);
    const rejected = await createRejectedInvoice(shop);
    assert.match(rejected.statusMessage, /padrón/);
    assert.equal((await getSale(shop, rejected.saleId)).status, 'paid');
    assert.equal((await createAuthorizedInvoice(shop)).number, 1);
  });

  test('is retried with the corrected customer', async () => {
    const shop = await createShop(server);
    const customer = await createCustomer(shop);
    const rejected = await createRejectedInvoice(shop, { customerId: customer.id });
    const correction = { name: 'Kiosco Sur S.R.L.', cuit: generateCuit(), vatCondition: 'RI' };
    await shop.admin.call(customersApi.updateCustomer, {
      customerId: customer.id,
      version: 0,
      ...correction,
    });
    const invoice = await retryAndWait(shop, rejected);
    assert.deepEqual([invoice.letter, invoice.buyer.cuit], ['A', correction.cuit]);
  });

  test('for the letter is reissued as A', async (context) => {
    const shop = await createShop(server);
    const customer = await createCustomer(shop, {
      cuit: generateCuit(),
      vatCondition: 'Monotributo',
    });
    server.standIns.tax.enforcesLetter = true;
    context.after(() => (server.standIns.tax.enforcesLetter = false));
    const saleId = await sellProduct(shop, { customerId: customer.id });
    const rejected = await waitForInvoice(shop, saleId, ({ status }) => status === 'rejected');
    const reissued = await retryAndWait(shop, rejected, { usesSuggestedLetter: true });
    assert.deepEqual([rejected.letter, reissued.letter], ['B', 'A']);
  });

  test('of an unidentified buyer above the threshold keeps a handed-over sale', async () => {
    const shop = await createShop(server);
    await updateTaxSettings(shop, { identificationThreshold: 100_000 });
    const { status, invoice } = await getSale(
      shop,
      await sellProduct(shop, { isHandedOver: true }),
    );
    assert.deepEqual([status, invoice.status], ['paid', 'rejected']);

    const customer = await createCustomer(shop, { dni: '28456789' });
    assert.equal(
      (await retryAndWait(shop, invoice, { customerId: customer.id })).buyer.dni,
      '28456789',
    );
  });

  test('needs attention, and so does a long wait', async () => {
    const shop = await createShop(server);
    const rejected = await createRejectedInvoice(shop);
    const delayed = await createDelayedInvoice(shop);
    await sellProduct(shop);
    await server.pool.query(
      "UPDATE documents SET created_at = now() - interval '1 hour' WHERE id = $1",
      [delayed.id],
    );
    const { items } = await shop.admin.call(documentsApi.listDocuments, { status: 'attention' });
    assert.deepEqual(
      items.map(({ id }) => id),
      [rejected.id, delayed.id],
    );
  });

  test('holds a credit note, which then follows the corrected invoice', async () => {
    const shop = await createShop(server);
    const rejected = await createRejectedInvoice(shop, { quantity: 2000 });
    await returnGoods(shop, rejected.saleId);
    const customer = await createCustomer(shop, { cuit: generateCuit(), vatCondition: 'RI' });
    const { relatedDocuments } = await retryAndWait(shop, rejected, { customerId: customer.id });
    const note = await waitForDocument(shop, relatedDocuments[0].id);
    assert.deepEqual([note.kind, note.letter, note.buyer.cuit], ['creditNote', 'A', customer.cuit]);
  });
});

describe('cancelling a sale', () => {
  async function cancelDuringCall(context, result?) {
    const shop = await createShop(server);
    const call = suspendNextCall(context, shop, 'authorizeInvoice');
    const saleId = await sellProduct(shop);
    await call.started;
    await cancelSale(shop, saleId);
    call.resume(result);
    const {
      items: [note, invoice],
    } = await shop.admin.call(documentsApi.listSaleDocuments, { saleId });
    return { shop, note, invoice };
  }

  test('voids an invoice that was never sent', async () => {
    const shop = await createShop(server);
    const invoice = await createDelayedInvoice(shop);
    await cancelSale(shop, invoice.saleId);
    const { status, relatedDocuments } = await getDocument(shop, invoice.id);
    assert.deepEqual([status, relatedDocuments], ['voided', []]);
  });

  test('while its invoice is being approved issues a credit note after it', async (context) => {
    const { shop, note } = await cancelDuringCall(context);
    await waitForDocument(shop, note.id);
    const [, { document }] = await listAuthorityRecords(shop);
    assert.deepEqual(document.relatedInvoice, { posNumber: 1, typeCode: 6, number: 1 });
  });

  test('while its invoice is being rejected voids both documents', async (context) => {
    const { shop, note, invoice } = await cancelDuringCall(context, REJECTION);
    await waitForDocument(shop, invoice.id, 'voided');
    assert.equal((await getDocument(shop, note.id)).status, 'voided');
  });
});
