import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import { documentsApi } from '@persiana/contracts/documents';
import { posApi } from '@persiana/contracts/pos';
import { quotesApi } from '@persiana/contracts/quotes';
import { taxSettingsApi } from '@persiana/contracts/taxSettings';
import { createCustomer } from '../../support/customers';
import {
  buildQuote,
  buildTaxSettings,
  createAuthorizedInvoice,
  createQuote,
  getDocument,
  updateTaxSettings,
} from '../../support/documents';
import { uploadPicture } from '../../support/images';
import { changePrice, createPriceList } from '../../support/prices';
import { createProduct } from '../../support/products';
import { cancelSale, getSale } from '../../support/refunds';
import { buildSaleCommand } from '../../support/sales';
import { addBranch, addMember, createShop, generateCuit } from '../../support/shop';
import { setUpTestServer } from '../../support/testServer';

const server = setUpTestServer();

async function printDocument(shop, { id: documentId }) {
  const { html } = await shop.admin.call(documentsApi.getDocumentPrintout, {
    documentId,
    format: 'a4',
  });
  return html;
}

describe('quotes', () => {
  let shop;
  before(async () => (shop = await createShop(server)));

  function buildConversion(quote, overrides = {}) {
    const items = quote.lines.map((line) => ({ ...line, price: line.unitPrice }));
    return buildSaleCommand(shop, items, {
      quoteId: quote.id,
      payments: [{ method: 'cash', amount: quote.total }],
      ...overrides,
    });
  }

  test('are numbered in sequence, also when written at once', async () => {
    const issuer = await createShop(server);
    const product = await createProduct(issuer);
    const quotes = await Promise.all([1, 2, 3].map(() => createQuote(issuer, [product])));
    assert.deepEqual(quotes.map(({ number }) => number).sort(), [1, 2, 3]);
  });

  test('apply the price list and then the discount', async () => {
    const { id: priceListId } = await createPriceList(shop, { adjustmentRate: -1000 });
    const quote = await createQuote(shop, [await createProduct(shop, { price: 100_000 })], {
      priceListId,
      discountRate: 500,
    });
    assert.equal(quote.total, 85_500);
  });

  test('let a cashier sell at the quoted price and discount after a price rise', async () => {
    const product = await createProduct(shop, { price: 100_000 });
    const quote = await createQuote(shop, [product], { discountRate: 500 });
    await changePrice(shop, product, 150_000);
    const user = await addMember(shop, 'cashier');
    const command = await buildConversion(quote, {
      user,
      manualDiscount: { type: 'percent', rate: 500 },
    });
    const { saleId } = await user.call(posApi.confirmSale, command);
    assert.equal((await getSale(shop, saleId)).total, 95_000);
    assert.equal((await getDocument(shop, quote.id)).saleId, saleId);
  });

  test('are converted only once', async () => {
    const quote = await createQuote(shop, [await createProduct(shop)]);
    const commands = [await buildConversion(quote), await buildConversion(quote)];
    const replies = await Promise.all(
      commands.map((command) => shop.admin.request(posApi.confirmSale, command)),
    );
    assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 422]);
  });

  /** A quote of three units at $1000, one of which is sold before the price rises to $1500. */
  async function createPartlySoldQuote() {
    const product = await createProduct(shop, { price: 100_000 });
    const { id: quoteId } = await createQuote(shop, [{ ...product, quantity: 3000 }]);
    const buildSale = (quantity) => buildSaleCommand(shop, [{ ...product, quantity }], { quoteId });
    const { saleId } = await shop.admin.call(posApi.confirmSale, await buildSale(1000));
    await changePrice(shop, product, 150_000);
    return { quoteId, saleId, buildSale };
  }

  test('list what a partial sale leaves', async () => {
    const { quoteId } = await createPartlySoldQuote();
    const { unsoldLines } = await shop.admin.call(quotesApi.getQuoteTerms, { quoteId });
    assert.deepEqual(
      unsoldLines.map(({ quantity, unitPrice }) => [quantity, unitPrice]),
      [[2000, 100_000]],
    );
    assert.equal((await getDocument(shop, quoteId)).soldPart, 'some');
  });

  test('sell the remainder at the quoted price', async () => {
    const { quoteId, buildSale } = await createPartlySoldQuote();
    await shop.admin.call(posApi.confirmSale, await buildSale(2000));
    assert.equal((await getDocument(shop, quoteId)).soldPart, 'all');
  });

  test('do not hold their price for more than the remainder', async () => {
    const { buildSale } = await createPartlySoldQuote();
    const { code } = await shop.admin.expectRefusal(posApi.confirmSale, await buildSale(3000));
    assert.equal(code, 'price_changed');
  });

  test('refuse a cart that was loaded before another till sold its units', async () => {
    const { buildSale } = await createPartlySoldQuote();
    const command = { ...(await buildSale(3000)), quoteUnsoldQuantity: 3000 };
    const { code } = await shop.admin.expectRefusal(posApi.confirmSale, command);
    assert.equal(code, 'quote_unavailable');
  });

  test('accept a cart that was loaded before another sale and fits the remainder', async () => {
    const { quoteId, buildSale } = await createPartlySoldQuote();
    const command = { ...(await buildSale(2000)), quoteUnsoldQuantity: 3000 };
    await shop.admin.call(posApi.confirmSale, command);
    assert.equal((await getDocument(shop, quoteId)).soldPart, 'all');
  });

  /** Its author works only at the new branch. */
  async function createOtherBranchQuote(branchName) {
    const branchId = await addBranch(shop, branchName);
    const author = await addMember(shop, 'salesperson', { branchIds: [branchId] });
    const input = buildQuote(shop, [await createProduct(shop)], { branchId });
    return getDocument(shop, (await author.call(quotesApi.createQuote, input)).documentId);
  }

  test('of another branch are sold by a user of both, who becomes the seller', async () => {
    const command = await buildConversion(await createOtherBranchQuote('Funes'));
    const { saleId } = await shop.admin.call(posApi.confirmSale, command);
    assert.equal((await getSale(shop, saleId)).sellerName, 'Ana Prueba');
  });

  test('of another branch are refused to a user who does not work there', async () => {
    const user = await addMember(shop, 'cashier');
    const command = await buildConversion(await createOtherBranchQuote('Roldán'), { user });
    assert.equal((await user.expectRefusal(posApi.confirmSale, command)).code, 'quote_unavailable');
  });

  test('get back the units of a cancelled sale', async () => {
    const { quoteId, saleId, buildSale } = await createPartlySoldQuote();
    await cancelSale(shop, saleId);
    assert.equal((await getDocument(shop, quoteId)).soldPart, null);
    await shop.admin.call(posApi.confirmSale, await buildSale(3000));
  });

  test("print each item's SKU, as do their invoice and delivery note", async () => {
    const quote = await createQuote(shop, [await createProduct(shop, { sku: 'TOR-0815' })]);
    const command = await buildConversion(quote, { issuesInvoice: true });
    const { saleId } = await shop.admin.call(posApi.confirmSale, command);
    await shop.admin.call(documentsApi.createSaleDeliveryNote, { saleId, showsPrices: false });
    const { items } = await shop.admin.call(documentsApi.listSaleDocuments, { saleId });
    assert.equal(items.length, 3);
    for (const document of items) assert.match(await printDocument(shop, document), /TOR-0815/);
  });

  test('are not converted after their validity date', async () => {
    const quote = await createQuote(shop, [await createProduct(shop)]);
    await server.pool.query('UPDATE documents SET valid_until = current_date - 3 WHERE id = $1', [
      quote.id,
    ]);
    assert.match(
      (await shop.admin.expectRefusal(posApi.confirmSale, await buildConversion(quote))).message,
      /vencido/,
    );
  });

  test("hold a salesperson to the business's discount cap", async () => {
    const salesperson = await addMember(shop, 'salesperson');
    const quote = buildQuote(shop, [await createProduct(shop)], { discountRate: 1001 });
    assert.equal(
      (await salesperson.expectRefusal(quotesApi.createQuote, quote)).code,
      'discount_above_cap',
    );
  });
});

describe('tax settings', () => {
  test('give a branch its own series with its own point of sale', async () => {
    const shop = await createShop(server);
    await createAuthorizedInvoice(shop);
    await updateTaxSettings(shop, { branches: [{ id: shop.branchId, posNumber: 7 }] });
    const { posNumber, number } = await createAuthorizedInvoice(shop);
    assert.deepEqual([posNumber, number], [7, 1]);
  });

  test('give a Monotributo customer an A only once that is switched on', async () => {
    const shop = await createShop(server);
    const { id: customerId } = await createCustomer(shop, {
      cuit: generateCuit(),
      vatCondition: 'Monotributo',
    });
    assert.equal((await createAuthorizedInvoice(shop, { customerId })).letter, 'B');
    await updateTaxSettings(shop, { issuesAToMonotributo: true });
    assert.equal((await createAuthorizedInvoice(shop, { customerId })).letter, 'A');
  });

  test('do not change the printout of an authorized invoice', async () => {
    const shop = await createShop(server);
    const invoice = await createAuthorizedInvoice(shop);
    const expected = await printDocument(shop, invoice);
    await updateTaxSettings(shop, { legalName: 'Otra S.A.', showsVatTransparency: true });
    assert.equal(await printDocument(shop, invoice), expected);
  });

  test('put the logo inside the printout', async () => {
    const shop = await createShop(server);
    await updateTaxSettings(shop, { logoImageId: await uploadPicture(shop) });
    assert.match(
      await printDocument(shop, await createAuthorizedInvoice(shop)),
      /src="data:image\/png;base64,/,
    );
  });

  test('keep the CUIT once it has invoiced', async () => {
    const shop = await createShop(server);
    await createAuthorizedInvoice(shop);
    const settings = await buildTaxSettings(shop, { cuit: generateCuit() });
    assert.equal(
      (await shop.admin.expectRefusal(taxSettingsApi.updateTaxSettings, settings)).code,
      'cuit_in_use',
    );
  });

  test('tell a known CUIT from an unknown one and from an outage', async () => {
    const { admin } = await createShop(server);
    const getStatus = async (cuit) =>
      (await admin.call(taxSettingsApi.lookupTaxId, { cuit })).status;
    assert.equal(await getStatus('30-71234567-1'), 'found');
    assert.equal(await getStatus('34-99903208-9'), 'unknown');
    server.standIns.switches.tax.mode = 'fail';
    assert.equal(await getStatus('30-71234567-1'), 'unavailable');
  });
});
