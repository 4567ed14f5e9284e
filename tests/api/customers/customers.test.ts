import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import { accountsApi } from '@persiana/contracts/accounts';
import { customerImportApi } from '@persiana/contracts/customerImport';
import { customersApi } from '@persiana/contracts/customers';
import { runTransaction } from '@persiana/server/db/runTransaction';
import { createScope } from '@persiana/server/db/scope';
import { findOrCreateCustomer } from '@persiana/server/modules/customers/index';
import { getDateFromToday } from '../../support/accounts';
import { createCustomer, getBalance, getProfile, postEntry } from '../../support/customers';
import { readCustomerRows } from '../../support/customerSpreadsheets';
import { createAcceptedOrder, deliverOrder } from '../../support/orders';
import { createPriceList } from '../../support/prices';
import { createProduct } from '../../support/products';
import { confirmSale } from '../../support/sales';
import { addBranch, addMember, createShop } from '../../support/shop';
import { setUpTestServer } from '../../support/testServer';

const server = setUpTestServer();

const IDENTIFIERS = {
  name: 'José Núñez',
  cuit: '30-71234567-1',
  dni: '28456789',
  phone: '341 555-1234',
  email: 'jose@example.test',
};

const importCustomers = (shop, customers) =>
  shop.admin.call(customerImportApi.importCustomers, {
    customers: customers.map((customer, index) => ({ row: index + 2, ...customer })),
  });

describe('finding a customer', () => {
  let shop;
  before(async () => {
    shop = await createShop(server);
    await createCustomer(shop, IDENTIFIERS);
    await createCustomer(shop);
  });

  for (const search of [
    'nunez jo',
    'jose@example.test',
    '30-71234567-1',
    '28.456.789',
    '555-1234',
    '+54 9 341 555 1234',
    '0341 555',
  ]) {
    test(`the search "${search}" finds only that customer`, async () => {
      const { items } = await shop.admin.call(customersApi.listCustomers, { search });
      assert.deepEqual(
        items.map(({ name }) => name),
        [IDENTIFIERS.name],
      );
    });
  }

  for (const [field, value] of Object.entries(IDENTIFIERS)) {
    test(`the same ${field} is reported as a duplicate`, async () => {
      const { items } = await shop.admin.call(customersApi.listDuplicateCustomers, {
        [field]: value.toUpperCase(),
      });
      assert.deepEqual(
        items.map(({ matchedField }) => matchedField),
        [field],
      );
    });
  }
});

describe('a cashier', () => {
  let shop, cashier;
  before(async () => {
    shop = await createShop(server);
    cashier = await addMember(shop, 'cashier');
  });

  test('cannot create a customer with a credit limit', async () => {
    const refusal = await cashier.expectRefusal(customersApi.createCustomer, {
      name: 'Ana',
      terms: { creditLimit: 1 },
    });
    assert.equal(refusal.status, 403);
  });

  test('leaves the limit as it is when correcting a customer', async () => {
    const { id } = await createCustomer(shop, { creditLimit: 1000 });
    const updated = await cashier.call(customersApi.updateCustomer, {
      customerId: id,
      version: 0,
      name: 'Ana',
      creditLimit: 9000,
      terms: { creditLimit: 9000 },
    });
    assert.deepEqual([updated.name, updated.creditLimit], ['Ana', 1000]);
  });

  test('is refused an edit of an older version', async () => {
    const edit = { customerId: (await createCustomer(shop)).id, version: 0, name: 'Ana' };
    await cashier.call(customersApi.updateCustomer, edit);
    assert.equal(
      (await cashier.expectRefusal(customersApi.updateCustomer, edit)).code,
      'stale_version',
    );
  });

  test('must give a CUIT for a registered taxpayer', async () => {
    const { fields } = await cashier.expectRefusal(customersApi.createCustomer, {
      name: 'Ana',
      vatCondition: 'RI',
    });
    assert.deepEqual(Object.keys(fields), ['cuit']);
  });
});

test('a customer who owes cannot be archived', async () => {
  const shop = await createShop(server);
  const { id } = await createCustomer(shop, { balance: 100 });
  const refusal = await shop.admin.expectRefusal(customersApi.setCustomerArchived, {
    customerId: id,
    isArchived: true,
  });
  assert.equal(refusal.code, 'balance_not_zero');
});

test('the change feed sends only the customer whose balance moved', async () => {
  const shop = await createShop(server);
  const [customer] = await Promise.all([createCustomer(shop), createCustomer(shop)]);
  const { cursor } = await shop.admin.call(customersApi.listCustomerChanges);
  await postEntry(shop, customer, { amount: -500 });
  const { items } = await shop.admin.call(customersApi.listCustomerChanges, { cursor });
  assert.deepEqual(items, [{ ...customer, balance: -500 }]);
});

describe('purchases', () => {
  let shop, customerId;
  before(async () => {
    shop = await createShop(server);
    customerId = (await createCustomer(shop)).id;
    const product = await createProduct(shop);
    await confirmSale(shop, [product], { customerId });
    await deliverOrder(shop, await createAcceptedOrder(shop, [product], { customerId }));
  });

  test('come from every channel', async () => {
    const { items } = await shop.admin.call(customersApi.listCustomerPurchases, { customerId });
    assert.deepEqual(
      items.map(({ channel }) => channel),
      ['messaging', 'pos'],
    );
  });

  test('are hidden from the staff of another branch', async () => {
    const cashier = await addMember(shop, 'cashier', { branchIds: [await addBranch(shop)] });
    assert.deepEqual(
      (await cashier.call(customersApi.listCustomerPurchases, { customerId })).items,
      [],
    );
  });
});

describe('the customer of an order', () => {
  const matchShopper = (shop, contact) =>
    runTransaction(createScope(server.runtime, shop.businessId), (scope) =>
      findOrCreateCustomer(scope, contact),
    );

  test('is created once when two orders arrive together', async () => {
    const shop = await createShop(server);
    const contact = { name: 'Ana', email: IDENTIFIERS.email };
    const [first, second] = await Promise.all([
      matchShopper(shop, contact),
      matchShopper(shop, contact),
    ]);
    assert.equal(first.id, second.id);
  });

  test('keeps the profile that the shop has', async () => {
    const shop = await createShop(server);
    const customer = await createCustomer(shop, IDENTIFIERS);
    assert.deepEqual(
      await matchShopper(shop, { name: 'Otro', email: IDENTIFIERS.email }),
      customer,
    );
  });
});

describe('an import', () => {
  const DEBTOR = { name: 'Ana Paz', balance: 150_000, dueDate: getDateFromToday(-45) };

  test('ages an opening balance from its due date', async () => {
    const shop = await createShop(server);
    await importCustomers(shop, [DEBTOR, { name: 'Beto Ruiz', balance: -5000 }]);
    assert.deepEqual((await shop.admin.call(accountsApi.getDebtSummary)).amounts, {
      days60: 150_000,
    });
  });

  test('assigns a price list by its name', async () => {
    const shop = await createShop(server);
    const priceList = await createPriceList(shop, { name: 'Corralón' });
    const { customers } = readCustomerRows('Nombre;Lista de precios\nAna Paz;CORRALON');
    await importCustomers(shop, customers);
    const { items } = await shop.admin.call(customersApi.listCustomers);
    assert.equal(items[0].priceListId, priceList.id);
  });

  test('warns of a price list that the business does not have', async () => {
    const shop = await createShop(server);
    const { warnings } = await importCustomers(shop, [{ ...DEBTOR, priceListName: 'Gremio' }]);
    assert.match(warnings[0].reason, /No tenés la lista «Gremio»/);
  });

  test('sent twice at once posts each balance once', async () => {
    const shop = await createShop(server);
    await Promise.all([importCustomers(shop, [DEBTOR]), importCustomers(shop, [DEBTOR])]);
    const { items } = await shop.admin.call(customersApi.listCustomers);
    assert.deepEqual(
      items.map(({ balance }) => balance),
      [150_000],
    );
  });

  test('leaves the balance of an account in use, with a warning', async () => {
    const shop = await createShop(server);
    const customer = await createCustomer(shop, { name: DEBTOR.name, balance: 700 });
    const { warnings } = await importCustomers(shop, [DEBTOR]);
    assert.equal(await getBalance(shop, customer), 700);
    assert.match(warnings[0].reason, /ya tiene movimientos/);
  });

  test('updates filled cells and keeps the rest', async () => {
    const shop = await createShop(server);
    const customer = await createCustomer(shop, IDENTIFIERS);
    await importCustomers(shop, [{ name: 'Núñez S.A.', cuit: IDENTIFIERS.cuit }]);
    const { name, email } = await getProfile(shop, customer);
    assert.deepEqual([name, email], ['Núñez S.A.', IDENTIFIERS.email]);
  });

  test('of an export reproduces it in another business', async () => {
    const [source, target] = await Promise.all([createShop(server), createShop(server)]);
    await createPriceList(target, { name: 'Gremio' });
    await createCustomer(source, {
      priceListId: (await createPriceList(source, { name: 'Gremio' })).id,
      ...IDENTIFIERS,
      ...DEBTOR,
      vatCondition: 'RI',
      phone: '+54 341 555-1234',
      tags: ['a', 'b'],
      notes: '=1+1',
      hasOptedIn: true,
      creditLimit: 900_050,
    });
    const exported = await source.admin.call(customerImportApi.exportCustomers);
    await importCustomers(target, readCustomerRows(exported.content).customers);
    assert.equal(
      (await target.admin.call(customerImportApi.exportCustomers)).content,
      exported.content,
    );
  });
});
