import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import { pick } from 'es-toolkit';
import { documentNotesApi } from '@persiana/contracts/documentNotes';
import { documentsApi } from '@persiana/contracts/documents';
import { createCustomer, getBalance } from '../../support/customers';
import {
  buildNote,
  createMixedRateInvoice,
  getAuthorityCopy,
  issueAuthorizedDocument,
} from '../../support/documentNotes';
import {
  createAuthorizedInvoice,
  createRejectedInvoice,
  getDocument,
  waitForDocument,
} from '../../support/documents';
import { cancelSale, returnGoods } from '../../support/refunds';
import { createShop } from '../../support/shop';
import { setUpTestServer } from '../../support/testServer';

const server = setUpTestServer();
let shop;
before(async () => (shop = await createShop(server)));

describe('notes', () => {
  test("a whole credit note repeats the invoice's lines", async () => {
    const invoice = await getDocument(shop, (await createMixedRateInvoice(shop)).id);
    const note = await issueAuthorizedDocument(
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
    const note = await issueAuthorizedDocument(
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
      server,
      await issueAuthorizedDocument(
        shop,
        documentNotesApi.createDebitNote,
        buildNote(invoice, 500),
      ),
    );
    assert.deepEqual([typeCode, relatedInvoice.number], [7, invoice.number]);
  });

  test("notes change the customer's balance when asked to", async () => {
    const customer = await createCustomer(shop);
    const invoice = await createAuthorizedInvoice(shop, { customerId: customer.id });
    await issueAuthorizedDocument(
      shop,
      documentNotesApi.createDebitNote,
      buildNote(invoice, 500, { postsToAccount: true }),
    );
    await issueAuthorizedDocument(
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

  test('a rejected credit note cannot be discarded once its sale is invoiced again', async (context) => {
    const invoice = await createAuthorizedInvoice(shop);
    server.standIns.tax.rejection = { code: 10015, message: 'Receptor no válido.' };
    context.after(() => (server.standIns.tax.rejection = null));
    const note = await shop.admin.call(
      documentNotesApi.createCreditNote,
      buildNote(invoice, invoice.total),
    );
    await waitForDocument(shop, note.documentId, 'rejected');
    await shop.admin.call(documentsApi.invoiceSale, { saleId: invoice.saleId });
    const { code } = await shop.admin.expectRefusal(documentsApi.discardDocument, note);
    assert.equal(code, 'invoice_replaced');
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
});
