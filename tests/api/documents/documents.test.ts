import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import { pick, sumBy } from 'es-toolkit';
import { documentNotesApi } from '@persiana/contracts/documentNotes';
import { documentsApi } from '@persiana/contracts/documents';
import { vatBookApi } from '@persiana/contracts/vatBook';
import { getDateFromToday } from '../../support/accounts';
import { createCustomer, getBalance } from '../../support/customers';
import {
  createAuthorizedInvoice,
  createRejectedInvoice,
  getDocument,
  listAuthorityRecords,
  sellProduct,
  waitForDocument,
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

function buildNote(invoice, amount, overrides = {}) {
  return {
    invoiceId: invoice.id,
    amount,
    reason: 'Diferencia de precio',
    vatRate: '21',
    ...overrides,
  };
}

async function issueAndWait(issuer, endpoint, input) {
  return waitForDocument(issuer, (await issuer.admin.call(endpoint, input)).documentId);
}

async function createMixedRateInvoice(issuer) {
  const customer = await createCustomer(issuer, {
    name: 'Ferretería Güemes',
    cuit: generateCuit(),
    vatCondition: 'RI',
  });
  const products = await Promise.all(
    ['21', '21', '21', '10.5'].map((vatRate) => createProduct(issuer, { price: 10_000, vatRate })),
  );
  return waitForInvoice(issuer, await confirmSale(issuer, products, { customerId: customer.id }));
}

async function getAuthorityCopy({ cae }) {
  return (await server.standIns.tax.listAuthorized()).find((record) => record.cae === cae).document;
}

describe('rounding', () => {
  test('an A of $400 at two rates declares 247.93 + 52.07 and 90.50 + 9.50', async () => {
    const { total, vatRows } = await getAuthorityCopy(await createMixedRateInvoice(shop));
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
      const records = [sale.lines[0], sale, invoice, await getAuthorityCopy(invoice), book];
      assert.deepEqual(
        records.map((record) => record.total),
        Array(5).fill(total),
      );
    });
  }
});

describe('notes', () => {
  test("a whole credit note repeats the invoice's lines", async () => {
    const invoice = await getDocument(shop, (await createMixedRateInvoice(shop)).id);
    const note = await issueAndWait(
      shop,
      documentNotesApi.createCreditNote,
      buildNote(invoice, invoice.total),
    );
    assert.deepEqual(
      pick(note, ['letter', 'buyer', 'lines']),
      pick(invoice, ['letter', 'buyer', 'lines']),
    );
  });

  test('a partial credit note takes a share of each VAT rate', async () => {
    const note = await issueAndWait(
      shop,
      documentNotesApi.createCreditNote,
      buildNote(await createMixedRateInvoice(shop), 4000),
    );
    assert.deepEqual(
      note.lines.map(({ vatRate, total }) => [vatRate, total]),
      [
        ['21', 3000],
        ['10.5', 1000],
      ],
    );
  });

  test('concurrent credit notes never add up to more than the invoice', async () => {
    const note = buildNote(await createAuthorizedInvoice(shop, { price: 1000 }), 400);
    const replies = await Promise.all(
      [1, 2, 3].map(() => shop.admin.request(documentNotesApi.createCreditNote, note)),
    );
    assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 200, 422]);
  });

  test('a cancellation credits only what an earlier note left', async () => {
    const invoice = await createAuthorizedInvoice(shop, { price: 1000 });
    await shop.admin.call(documentNotesApi.createCreditNote, buildNote(invoice, 400));
    await cancelSale(shop, invoice.saleId);
    assert.deepEqual(
      (await getDocument(shop, invoice.id)).relatedDocuments.map(({ total }) => total),
      [400, 600],
    );
  });

  test('a debit note names its invoice to the authority', async () => {
    const invoice = await createAuthorizedInvoice(shop);
    const { typeCode, relatedInvoice } = await getAuthorityCopy(
      await issueAndWait(shop, documentNotesApi.createDebitNote, buildNote(invoice, 500)),
    );
    assert.deepEqual([typeCode, relatedInvoice.number], [7, invoice.number]);
  });

  test("notes change the customer's balance when asked to", async () => {
    const customer = await createCustomer(shop);
    const invoice = await createAuthorizedInvoice(shop, { customerId: customer.id });
    await issueAndWait(
      shop,
      documentNotesApi.createDebitNote,
      buildNote(invoice, 500, { postsToAccount: true }),
    );
    await issueAndWait(
      shop,
      documentNotesApi.createCreditNote,
      buildNote(invoice, 200, { postsToAccount: true }),
    );
    assert.equal(await getBalance(shop, customer), 300);
  });

  test('discarding a rejected note reverses its account entry', async (context) => {
    const customer = await createCustomer(shop);
    const invoice = await createAuthorizedInvoice(shop, { customerId: customer.id });
    server.standIns.tax.rejection = { code: 10015, message: 'Receptor no válido.' };
    context.after(() => (server.standIns.tax.rejection = null));
    const { documentId } = await shop.admin.call(
      documentNotesApi.createDebitNote,
      buildNote(invoice, 500, { postsToAccount: true }),
    );
    await waitForDocument(shop, documentId, 'rejected');
    await shop.admin.call(documentsApi.discardDocument, { documentId });
    assert.equal(await getBalance(shop, customer), 0);
  });

  test('a note needs an authorized invoice', async () => {
    const note = buildNote(await createRejectedInvoice(shop), 100);
    assert.equal(
      (await shop.admin.expectRefusal(documentNotesApi.createCreditNote, note)).code,
      'invoice_not_authorized',
    );
  });

  test('an authorized invoice cannot be discarded', async () => {
    const { id } = await createAuthorizedInvoice(shop);
    assert.equal(
      (await shop.admin.expectRefusal(documentsApi.discardDocument, { documentId: id })).status,
      409,
    );
  });
});

describe('notes on a sale on account', () => {
  /** Two units at 500 centavos on account, and a credit note of `amount` posted to that account. */
  async function createCreditedSale(issuer, amount) {
    const customer = await createCustomer(issuer, { creditLimit: 1000 });
    const invoice = await createAuthorizedInvoice(issuer, {
      price: 500,
      quantity: 2000,
      customerId: customer.id,
      payments: [{ method: 'account', amount: 1000 }],
    });
    const note = buildNote(invoice, amount, { postsToAccount: true });
    await issuer.admin.call(documentNotesApi.createCreditNote, note);
    return { customer, invoice };
  }

  function getNoteTotals(issuer) {
    const period = { from: getDateFromToday(-1), to: getDateFromToday(1) };
    return issuer.admin.call(documentNotesApi.getAccountNoteTotals, period);
  }

  test('a cancellation after a credit note leaves the account at zero', async () => {
    const { customer, invoice } = await createCreditedSale(shop, 400);
    await cancelSale(shop, invoice.saleId);
    assert.equal(await getBalance(shop, customer), 0);
  });

  test('a return within what is left of the invoice keeps the earlier credit', async () => {
    const { customer, invoice } = await createCreditedSale(shop, 400);
    await returnGoods(shop, invoice.saleId);
    assert.equal(await getBalance(shop, customer), 100);
  });

  test('two returns charge an earlier credit back only once', async () => {
    const { customer, invoice } = await createCreditedSale(shop, 700);
    await returnGoods(shop, invoice.saleId);
    await returnGoods(shop, invoice.saleId);
    assert.equal(await getBalance(shop, customer), 0);
  });

  test('invoicing a wholly credited sale again restores the debt', async () => {
    const { customer, invoice } = await createCreditedSale(shop, 1000);
    await shop.admin.call(documentsApi.invoiceSale, { saleId: invoice.saleId });
    assert.equal(await getBalance(shop, customer), 1000);
  });

  test('the totals for reports count only the notes posted to an account', async () => {
    const issuer = await createShop(server);
    const { invoice } = await createCreditedSale(issuer, 400);
    const { createDebitNote } = documentNotesApi;
    await issuer.admin.call(createDebitNote, buildNote(invoice, 50, { postsToAccount: true }));
    await issuer.admin.call(createDebitNote, buildNote(invoice, 7));
    assert.deepEqual(await getNoteTotals(issuer), { credited: 400, debited: 50 });
  });

  test('the totals for reports leave out a credit that was charged back', async () => {
    const issuer = await createShop(server);
    const { invoice } = await createCreditedSale(issuer, 400);
    await cancelSale(issuer, invoice.saleId);
    assert.deepEqual(await getNoteTotals(issuer), { credited: 0, debited: 0 });
  });
});

describe('invoicing a sale later', () => {
  test('covers what was not returned', async () => {
    const saleId = await sellProduct(shop, { price: 1000, quantity: 3000, issuesInvoice: false });
    await returnGoods(shop, saleId);
    assert.equal((await issueAndWait(shop, documentsApi.invoiceSale, { saleId })).total, 2000);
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
      (await issueAndWait(shop, documentsApi.invoiceSale, { saleId: invoice.saleId, customerId }))
        .letter,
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
    await issueAndWait(issuer, documentNotesApi.createCreditNote, buildNote(invoice, 3333));
    await issueAndWait(issuer, documentNotesApi.createDebitNote, buildNote(invoice, 1001));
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
