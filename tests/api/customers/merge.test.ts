import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import { range } from 'es-toolkit';
import { accountsApi } from '@persiana/contracts/accounts';
import { auditApi } from '@persiana/contracts/audit';
import { crmApi } from '@persiana/contracts/crm';
import { customerImportApi } from '@persiana/contracts/customerImport';
import { customersApi } from '@persiana/contracts/customers';
import { documentNotesApi } from '@persiana/contracts/documentNotes';
import { documentsApi } from '@persiana/contracts/documents';
import { posApi } from '@persiana/contracts/pos';
import { runTransaction } from '@persiana/server/db/runTransaction';
import { createScope } from '@persiana/server/db/scope';
import { unsubscribeCustomer } from '@persiana/server/modules/customers/index';
import { createOpportunity } from '../../support/crm';
import { createCustomer, getBalance, getProfile, postEntry } from '../../support/customers';
import { buildNote } from '../../support/documentNotes';
import {
  createAuthorizedInvoice,
  createQuote,
  getDocument,
  waitForDocument,
} from '../../support/documents';
import { createOrder, getOrder } from '../../support/orders';
import { getSurroundingDays } from '../../support/finance';
import { createProduct } from '../../support/products';
import { getSale, returnGoods } from '../../support/refunds';
import { buildSaleCommand, confirmSale } from '../../support/sales';
import { createShop, generateCuit } from '../../support/shop';
import { setUpTestServer } from '../../support/testServer';
import { createNetwork } from '../../support/wholesale';

const server = setUpTestServer();
const ON_ACCOUNT = { payments: [{ method: 'account', amount: 1000 }] };
let shop;
let product;

before(async () => {
  shop = await createShop(server);
  product = await createProduct(shop, { price: 1000, stock: 100_000 });
});

function mergeCustomers(survivor, duplicate, owner = shop) {
  const merge = { customerId: survivor.id, duplicateId: duplicate.id };
  return owner.admin.call(customersApi.mergeCustomers, merge);
}

async function createPair(survivorOptions = {}, duplicateOptions = {}, owner = shop) {
  const survivor = await createCustomer(owner, { name: 'Ana Paz', ...survivorOptions });
  const duplicate = await createCustomer(owner, {
    name: 'Anita Pas',
    creditLimit: 100_000,
    ...duplicateOptions,
  });
  return { survivor, duplicate, merge: () => mergeCustomers(survivor, duplicate, owner) };
}

describe('the account', () => {
  for (const [first, second] of [
    [500, 300],
    [500, -300],
    [-500, 300],
    [-200, -300],
  ]) {
    test(`balances of ${first} and ${second} add up on the survivor`, async () => {
      const { survivor, duplicate, merge } = await createPair(
        { balance: first },
        { balance: second },
      );
      await merge();
      const balances = [await getBalance(shop, survivor), await getBalance(shop, duplicate)];
      assert.deepEqual(balances, [first + second, 0]);
    });
  }

  test('each debt keeps its due date', async () => {
    const { survivor, duplicate, merge } = await createPair(
      {},
      { balance: 700, dueDate: '2020-01-10' },
    );
    await postEntry(shop, duplicate, { amount: 200 });
    await merge();
    assert.equal((await getProfile(shop, survivor)).overdueAmount, 700);
  });

  test('a return of an earlier sale credits the survivor', async () => {
    const { survivor, duplicate, merge } = await createPair({ balance: 50 });
    const saleId = await confirmSale(shop, [product], { customerId: duplicate.id, ...ON_ACCOUNT });
    await merge();
    await returnGoods(shop, saleId);
    assert.equal(await getBalance(shop, survivor), 50);
  });

  test('voiding an earlier payment charges the survivor', async () => {
    const { survivor, duplicate, merge } = await createPair({}, { balance: 400 });
    const payment = {
      branchId: shop.branchId,
      customerId: duplicate.id,
      method: 'transfer',
      amount: 400,
    };
    const { id } = await shop.admin.call(accountsApi.collectPayment, payment);
    await merge();
    await shop.admin.call(accountsApi.voidCollection, { collectionId: id });
    assert.equal(await getBalance(shop, survivor), 400);
  });

  test('a credit note from before the merge is credited once when the goods come back', async () => {
    const { survivor, duplicate, merge } = await createPair();
    const sale = { price: 500, quantity: 2000, customerId: duplicate.id, ...ON_ACCOUNT };
    const invoice = await createAuthorizedInvoice(shop, sale);
    const note = buildNote(invoice, 800, { postsToAccount: true });
    await shop.admin.call(documentNotesApi.createCreditNote, note);
    await merge();
    await returnGoods(shop, invoice.saleId);
    await returnGoods(shop, invoice.saleId);
    assert.equal(await getBalance(shop, survivor), 0);
  });

  test('discarding a note that a return already reversed reverses nothing more', async (context) => {
    const { survivor, duplicate, merge } = await createPair();
    const sale = { price: 1000, customerId: duplicate.id, ...ON_ACCOUNT };
    const invoice = await createAuthorizedInvoice(shop, sale);
    server.standIns.tax.rejection = { code: 10015, message: 'Receptor no válido.' };
    context.after(() => (server.standIns.tax.rejection = null));
    const note = buildNote(invoice, 300, { postsToAccount: true });
    const { documentId } = await shop.admin.call(documentNotesApi.createCreditNote, note);
    await waitForDocument(shop, documentId, 'rejected');
    await merge();
    await returnGoods(shop, invoice.saleId);
    await shop.admin.call(documentsApi.discardDocument, { documentId });
    assert.equal(await getBalance(shop, survivor), 0);
  });
});

describe('the history', () => {
  test('purchases, orders, quotes and opportunities follow the survivor', async () => {
    const { survivor, duplicate, merge } = await createPair();
    const reference = { customerId: duplicate.id };
    const saleId = await confirmSale(shop, [product], reference);
    const orderId = await createOrder(shop, [product], reference);
    const quote = await createQuote(shop, [product], reference);
    const { id: opportunityId } = await createOpportunity(shop, reference);
    await merge();
    const records = await Promise.all([
      getSale(shop, saleId),
      getOrder(shop, orderId),
      getDocument(shop, quote.id),
      shop.admin.call(crmApi.getOpportunity, { opportunityId }),
    ]);
    assert.deepEqual(
      records.map(({ customerId }) => customerId),
      Array(4).fill(survivor.id),
    );
  });

  test("an authorized invoice keeps its buyer and is among the survivor's documents", async () => {
    const { survivor, duplicate, merge } = await createPair({ name: 'Zulema Ortiz' });
    const invoice = await createAuthorizedInvoice(shop, { customerId: duplicate.id });
    await merge();
    assert.equal((await getDocument(shop, invoice.id)).buyer.name, duplicate.name);
    for (const filters of [{ customerId: survivor.id }, { search: 'zulema' }]) {
      const { items } = await shop.admin.call(documentsApi.listDocuments, filters);
      assert.deepEqual(
        items.map(({ id }) => id),
        [invoice.id],
      );
    }
  });

  test('the merge is audited', async () => {
    const { merge } = await createPair({ name: 'Rosa Díaz' }, { name: 'Rosa Dias' });
    await merge();
    const { items } = await shop.admin.call(auditApi.listAuditEvents, {
      ...getSurroundingDays(),
      entity: 'customer',
    });
    assert.ok(items.some(({ label }) => label === 'Rosa Dias se unificó con Rosa Díaz'));
  });
});

describe('what still names the duplicate', () => {
  test('a queued sale lands on the last survivor of two merges', async () => {
    const { survivor, duplicate, merge } = await createPair();
    const options = { customerId: duplicate.id, isHandedOver: true, ...ON_ACCOUNT };
    const command = await buildSaleCommand(shop, [product], options);
    const lastSurvivor = await createCustomer(shop);
    await merge();
    await mergeCustomers(lastSurvivor, survivor);
    await shop.admin.call(posApi.confirmSale, command);
    const { balance, purchaseCount } = await getProfile(shop, lastSurvivor);
    assert.deepEqual({ balance, purchaseCount }, { balance: 1000, purchaseCount: 1 });
  });

  test('sales that race with the merge all end on the survivor', async () => {
    const { survivor, duplicate, merge } = await createPair({ creditLimit: 100_000 });
    const sell = (index) =>
      confirmSale(shop, [product], { customerId: duplicate.id, ...(index % 2 ? ON_ACCOUNT : {}) });
    await sell(0);
    const sales = range(1, 9).map(sell);
    await Promise.race(sales);
    await Promise.all([merge(), ...sales]);
    const { balance, purchaseCount } = await getProfile(shop, survivor);
    assert.deepEqual({ balance, purchaseCount }, { balance: 4000, purchaseCount: 9 });
  });

  test("an order from the duplicate's phone finds the survivor", async () => {
    const phone = '341 555-7788';
    const { survivor, merge } = await createPair({ phone: '341 555-0001' }, { phone });
    await merge();
    const orderId = await createOrder(shop, [product], { contact: { phone } });
    assert.equal((await getOrder(shop, orderId)).customerId, survivor.id);
  });

  test('an earlier unsubscribe link opts the survivor out', async () => {
    const { survivor, duplicate, merge } = await createPair(
      { email: 'ana@example.test', hasOptedIn: true },
      { email: 'anita@example.test', hasOptedIn: true },
    );
    await merge();
    await runTransaction(createScope(server.runtime, shop.businessId, null), (scope) =>
      unsubscribeCustomer(scope, { customerId: duplicate.id, email: duplicate.email }),
    );
    assert.equal((await getProfile(shop, survivor)).hasOptedIn, false);
  });

  test('importing the same file again brings back neither the profile nor its debt', async () => {
    const owner = await createShop(server);
    const { merge } = await createPair({}, { balance: 900 }, owner);
    await merge();
    const { createdCount, postedBalance } = await owner.admin.call(
      customerImportApi.importCustomers,
      {
        customers: [{ row: 2, name: 'Anita Pas', balance: 900 }],
      },
    );
    assert.deepEqual([createdCount, postedBalance], [0, 0]);
  });

  test('the duplicate cannot be restored', async () => {
    const { duplicate, merge } = await createPair();
    await merge();
    const restoration = { customerId: duplicate.id, isArchived: false };
    const { code } = await shop.admin.expectRefusal(customersApi.setCustomerArchived, restoration);
    assert.equal(code, 'customer_merged');
  });
});

describe('a refusal', () => {
  async function readRefusalCode(survivor, duplicate, owner = shop) {
    const merge = { customerId: survivor.id, duplicateId: duplicate.id };
    return (await owner.admin.expectRefusal(customersApi.mergeCustomers, merge)).code;
  }

  test('two CUITs are two customers', async () => {
    const { survivor, duplicate } = await createPair(
      { cuit: generateCuit() },
      { cuit: generateCuit() },
    );
    assert.equal(await readRefusalCode(survivor, duplicate), 'different_cuit');
  });

  test('a merge cannot be made in reverse afterwards', async () => {
    const { survivor, duplicate, merge } = await createPair();
    await merge();
    assert.equal(await readRefusalCode(duplicate, survivor), 'customer_merged');
  });

  test("a reseller's account cannot be the duplicate", async () => {
    const { supplier } = await createNetwork(server);
    const [account] = (await supplier.admin.call(customersApi.listCustomers)).items;
    const survivor = await createCustomer(supplier);
    assert.equal(await readRefusalCode(survivor, account, supplier), 'reseller_account');
  });
});
