import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import { sumBy } from 'es-toolkit';
import { documentNotesApi } from '@persiana/contracts/documentNotes';
import { documentsApi } from '@persiana/contracts/documents';
import { vatBookApi } from '@persiana/contracts/vatBook';
import { createCustomer } from '../../support/customers';
import {
  buildNote,
  createMixedRateInvoice,
  getAuthorityCopy,
  issueAuthorizedDocument,
} from '../../support/documentNotes';
import {
  createAuthorizedInvoice,
  createRejectedInvoice,
  listAuthorityRecords,
  sellProduct,
} from '../../support/documents';
import { createProduct } from '../../support/products';
import { cancelSale, getSale, returnGoods } from '../../support/refunds';
import { confirmSale, waitForInvoice } from '../../support/sales';
import { createShop, generateCuit } from '../../support/shop';
import { setUpTestServer } from '../../support/testServer';
import { waitUntil } from '../../support/waitUntil';

const server = setUpTestServer();
let shop;
before(async () => (shop = await createShop(server)));

describe('rounding', () => {
  test('an A of $400 at two rates declares 247.93 + 52.07 and 90.50 + 9.50', async () => {
    const { total, vatRows } = await getAuthorityCopy(server, await createMixedRateInvoice(shop));
    assert.equal(total, 40_000);
    assert.deepEqual(vatRows, [
      { rateCode: 5, net: 24_793, vat: 5207 },
      { rateCode: 4, net: 9050, vat: 950 },
    ]);
  });

  for (const { price, quantity, rate, total } of [
    { price: 230, quantity: 1000, rate: 500, total: 219 },
    { price: 119, quantity: 5000, rate: 3000, total: 417 },
  ]) {
    test(`a discounted sale has ${total} centavos on its line, total, invoice and VAT book`, async () => {
      const issuer = await createShop(server);
      const terms = {
        manualDiscount: { type: 'percent', rate },
        payments: [{ method: 'cash', amount: total }],
      };
      const invoice = await createAuthorizedInvoice(issuer, { price, quantity, ...terms });
      const sale = await getSale(issuer, invoice.saleId);
      const book = await issuer.admin.call(vatBookApi.getVatBookTotals, {
        month: invoice.issueDate.slice(0, 7),
      });
      const records = [sale.lines[0], sale, invoice, await getAuthorityCopy(server, invoice), book];
      assert.deepEqual(
        records.map((record) => record.total),
        Array(5).fill(total),
      );
    });
  }
});

describe('invoicing a sale later', () => {
  test('covers what was not returned', async () => {
    const saleId = await sellProduct(shop, { price: 1000, quantity: 3000, issuesInvoice: false });
    await returnGoods(shop, saleId);
    assert.equal(
      (await issueAuthorizedDocument(shop, documentsApi.invoiceSale, { saleId })).total,
      2000,
    );
  });

  test('succeeds once among concurrent attempts', async () => {
    const saleId = await sellProduct(shop, { issuesInvoice: false });
    const replies = await Promise.all(
      [1, 2, 3].map(() => shop.admin.request(documentsApi.invoiceSale, { saleId })),
    );
    assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 409, 409]);
  });

  test('replaces a wholly credited B with an A', async () => {
    const invoice = await createAuthorizedInvoice(shop);
    await shop.admin.call(documentNotesApi.createCreditNote, buildNote(invoice, invoice.total));
    const { id: customerId } = await createCustomer(shop, {
      cuit: generateCuit(),
      vatCondition: 'RI',
    });
    assert.equal(
      (
        await issueAuthorizedDocument(shop, documentsApi.invoiceSale, {
          saleId: invoice.saleId,
          customerId,
        })
      ).letter,
      'A',
    );
  });

  test('is refused for a cancelled sale', async () => {
    const saleId = await sellProduct(shop, { issuesInvoice: false });
    await cancelSale(shop, saleId);
    assert.equal(
      (await shop.admin.expectRefusal(documentsApi.invoiceSale, { saleId })).code,
      'sale_refunded',
    );
  });
});

describe('delivery notes', () => {
  test('a sale has only one', async () => {
    const saleId = await sellProduct(shop);
    const [first, second] = await Promise.all(
      [1, 2].map(() => shop.admin.call(documentsApi.createSaleDeliveryNote, { saleId })),
    );
    assert.equal(first.documentId, second.documentId);
  });

  test('one without prices prints none', async () => {
    const { documentId } = await shop.admin.call(documentsApi.createSaleDeliveryNote, {
      saleId: await sellProduct(shop),
    });
    const { html } = await shop.admin.call(documentsApi.getDocumentPrintout, {
      documentId,
      format: 'a4',
    });
    assert.doesNotMatch(html, /\d,\d\d/);
  });
});

test('the list finds a document by number, CAE, customer name and CUIT', async () => {
  const issuer = await createShop(server);
  await createAuthorizedInvoice(issuer);
  const customer = await createCustomer(issuer, {
    name: 'José Núñez',
    cuit: '30712345671',
    vatCondition: 'Exento',
  });
  const invoice = await createAuthorizedInvoice(issuer, { customerId: customer.id });
  for (const search of ['2', '00001-00000002', invoice.cae, 'jose nun', '30-71234567-1']) {
    const { items } = await issuer.admin.call(documentsApi.listDocuments, { search });
    assert.deepEqual(
      items.map(({ id }) => id),
      [invoice.id],
      search,
    );
  }
});

describe('the VAT book', () => {
  let issuer;
  let month;
  before(async () => {
    issuer = await createShop(server);
    const invoice = await createMixedRateInvoice(issuer);
    await waitForInvoice(
      issuer,
      await confirmSale(issuer, [await createProduct(issuer, { price: 777, vatRate: 'exempt' })]),
    );
    await issueAuthorizedDocument(
      issuer,
      documentNotesApi.createCreditNote,
      buildNote(invoice, 3333),
    );
    await issueAuthorizedDocument(
      issuer,
      documentNotesApi.createDebitNote,
      buildNote(invoice, 1001),
    );
    await createRejectedInvoice(issuer);
    month = invoice.issueDate.slice(0, 7);
  });

  test("equals the authority's documents to the centavo", async () => {
    const documents = (await listAuthorityRecords(issuer))
      .map(({ document }) => document)
      .filter(({ date }) => date.startsWith(month));
    const totals = await issuer.admin.call(vatBookApi.getVatBookTotals, { month });
    const { items } = await issuer.admin.call(vatBookApi.listVatBookEntries, { month });
    for (const field of ['net', 'vat', 'exempt', 'total']) {
      const expected = sumBy(documents, (document) =>
        document.typeCode === 3 ? -document[field] : document[field],
      );
      assert.deepEqual(
        [totals[field], sumBy(items, (entry) => entry[field])],
        [expected, expected],
        field,
      );
    }
  });

  test('counts the documents that are left out', async () => {
    assert.equal(
      (await issuer.admin.call(vatBookApi.getVatBookTotals, { month })).unsettledCount,
      1,
    );
  });

  test('exports the same totals as CSV', async () => {
    const { content } = await issuer.admin.call(vatBookApi.exportVatBook, { month });
    assert.match(content, /\r\nTotal;+318,50;58,18;7,77;384,45;235,54;49,47;82,96;8,71;/);
  });
});

test('an emailed document arrives as a PDF', async () => {
  const { id } = await createAuthorizedInvoice(shop);
  await shop.admin.call(documentsApi.emailDocument, {
    documentId: id,
    email: 'cliente@example.test',
  });
  const {
    attachments: [attachment],
  } = await waitUntil(() => server.standIns.mailbox.listMessages('cliente@example.test')[0]);
  assert.match(attachment.filename, /^Factura B 00001-\d{8}\.pdf$/);
  assert.equal(attachment.content.subarray(0, 5).toString(), '%PDF-');
});
