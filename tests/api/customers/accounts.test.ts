import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { before, describe, test } from 'node:test';
import { range } from 'es-toolkit';
import { accountsApi } from '@persiana/contracts/accounts';
import { posApi } from '@persiana/contracts/pos';
import {
  buildAccountSale,
  buildPayment,
  collectPayment,
  getDateFromToday,
  listEntries,
} from '../../support/accounts';
import { createCustomer, getBalance, getProfile, postEntry } from '../../support/customers';
import { grantOverride } from '../../support/overrides';
import { createProduct } from '../../support/products';
import { cancelSale, returnGoods } from '../../support/refunds';
import { confirmSale, ensureRegister, getExpectedCash, waitForInvoice } from '../../support/sales';
import { addMember, createShop } from '../../support/shop';
import { setUpTestServer } from '../../support/testServer';
import { generateEmail } from '../../support/users';
import { waitUntil } from '../../support/waitUntil';

const server = setUpTestServer();

async function createAccount(options) {
  const shop = await createShop(server);
  return { shop, customer: await createCustomer(shop, options) };
}

async function sellOnAccount(shop, customer, amount, options = {}) {
  const command = await buildAccountSale(shop, customer, amount, options);
  return (await (options.user ?? shop.admin).call(posApi.confirmSale, command)).saleId;
}

describe('a sale of $8000 with $5000 on account, then $2000 collected in cash', () => {
  let shop, customer;
  before(async () => {
    ({ shop, customer } = await createAccount({ creditLimit: 1_000_000 }));
    const payments = [
      { method: 'cash', amount: 300_000 },
      { method: 'account', amount: 500_000 },
    ];
    await sellOnAccount(shop, customer, 800_000, { payments });
    await collectPayment(shop, customer, { method: 'cash', amount: 200_000 });
  });

  test('leaves a balance of $3000', async () => {
    assert.equal(await getBalance(shop, customer), 300_000);
  });

  test('adds $5000 to the expected cash', async () => {
    assert.equal(await getExpectedCash(shop.admin, shop.branchId), 500_000);
  });

  test('leaves sales at $8000', async () => {
    const { rows } = await server.pool.query(
      'SELECT sum(total)::integer AS total FROM sales WHERE business_id = $1',
      [shop.businessId],
    );
    assert.equal(rows[0].total, 800_000);
  });

  test('shows a running balance in the ledger', async () => {
    assert.deepEqual(
      (await listEntries(shop, customer)).map(({ reason, amount, balance }) => [
        reason,
        amount,
        balance,
      ]),
      [
        ['collection', -200_000, 300_000],
        ['sale', 500_000, 500_000],
      ],
    );
  });
});

describe('the credit limit', () => {
  test('holds when four tills charge at once', async () => {
    const { shop, customer } = await createAccount({ creditLimit: 100_000 });
    const cashiers = await Promise.all(range(4).map(() => addMember(shop, 'cashier')));
    const commands = await Promise.all(
      cashiers.map((user) => buildAccountSale(shop, customer, 40_000, { user })),
    );
    const replies = await Promise.all(
      cashiers.map((user, index) => user.request(posApi.confirmSale, commands[index])),
    );
    assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 200, 422, 422]);
    assert.equal(await getBalance(shop, customer), 80_000);
  });

  test('yields to an override, whose manager is named in the audit log', async () => {
    const { shop, customer } = await createAccount({ creditLimit: 100_000, balance: 90_000 });
    const user = await addMember(shop, 'cashier');
    const overrideId = await grantOverride(shop, user, ['creditLimit']);
    const saleId = await sellOnAccount(shop, customer, 20_000, {
      user,
      overrideId,
      allowsCreditExcess: true,
    });
    const { rows } = await server.pool.query(
      "SELECT label FROM audit_events WHERE entity_id = $1 AND action = 'override'",
      [saleId],
    );
    assert.match(rows[0].label, /Ana Prueba/);
  });

  test("of zero still lets a balance in the customer's favour be spent", async () => {
    const { shop, customer } = await createAccount({ balance: -50_000 });
    await sellOnAccount(shop, customer, 50_000);
    assert.equal(await getBalance(shop, customer), 0);
  });
});

describe('a payment', () => {
  test('in cash needs an open register', async () => {
    const { shop, customer } = await createAccount();
    const refusal = await shop.admin.expectRefusal(
      accountsApi.collectPayment,
      buildPayment(shop, customer, { method: 'cash' }),
    );
    assert.equal(refusal.code, 'register_closed');
  });

  test('repeated with its command id is recorded once', async () => {
    const { shop, customer } = await createAccount({ balance: 500_000 });
    const options = { commandId: randomUUID(), amount: 100_000 };
    await Promise.all([
      collectPayment(shop, customer, options),
      collectPayment(shop, customer, options),
    ]);
    assert.equal(await getBalance(shop, customer), 400_000);
  });

  test("above the debt stays in the customer's favour", async () => {
    const { shop, customer } = await createAccount({ balance: 70_000 });
    await collectPayment(shop, customer, { amount: 100_000 });
    assert.equal(await getBalance(shop, customer), -30_000);
  });

  test('takes the next receipt number, also among concurrent ones', async () => {
    const shop = await createShop(server);
    const numbers = await Promise.all(
      range(4).map(async () => {
        const collectionId = await collectPayment(shop, await createCustomer(shop));
        return (await shop.admin.call(accountsApi.getCollection, { collectionId })).number;
      }),
    );
    assert.deepEqual(numbers.sort(), [1, 2, 3, 4]);
  });
});

describe('a voided payment', () => {
  let shop, customer, collectionId;
  before(async () => {
    ({ shop, customer } = await createAccount({
      balance: 100_000,
      dueDate: getDateFromToday(-10),
    }));
    await ensureRegister(shop.admin, shop.branchId);
    collectionId = await collectPayment(shop, customer, { method: 'cash', amount: 100_000 });
    await shop.admin.call(accountsApi.voidCollection, { collectionId });
  });

  test('makes the debt overdue again', async () => {
    assert.equal((await getProfile(shop, customer)).overdueAmount, 100_000);
  });

  test('takes its cash out of the register', async () => {
    assert.equal(await getExpectedCash(shop.admin, shop.branchId), 0);
  });

  test('cannot be voided twice', async () => {
    assert.equal(
      (await shop.admin.expectRefusal(accountsApi.voidCollection, { collectionId })).code,
      'already_voided',
    );
  });
});

describe('the debtors list', () => {
  let shop;
  before(async () => {
    shop = await createShop(server);
    const customer = await createCustomer(shop, { name: 'Atrasada', creditLimit: 10_000 });
    for (const dueInDays of [15, -15, -45, -75, -120]) {
      await postEntry(shop, customer, { amount: 1000, dueDate: getDateFromToday(dueInDays) });
    }
    await collectPayment(shop, customer, { amount: 400 });
    await createCustomer(shop, { name: 'Al día', balance: 500 });
  });

  const listNames = async (filter) =>
    (await shop.admin.call(accountsApi.listDebtors, filter)).items.map(({ name }) => name);

  test('splits a debt by age, after paying the oldest first', async () => {
    const { items } = await shop.admin.call(accountsApi.listDebtors);
    assert.deepEqual(items[0].amounts, {
      current: 1000,
      days30: 1000,
      days60: 1000,
      days90: 1000,
      over90: 600,
    });
  });

  test('filters by overdue debt', async () => {
    assert.deepEqual(await listNames({ isOverdue: true }), ['Atrasada']);
  });

  test('filters by one age', async () => {
    assert.deepEqual(await listNames({ age: 'over90' }), ['Atrasada']);
  });
});

test("a charge is due after the customer's payment term, counted in Argentine days", async () => {
  const { shop, customer } = await createAccount({ creditLimit: 1000, paymentTermDays: 15 });
  await postEntry(shop, customer, { amount: 1000, occurredAt: new Date('2026-03-02T01:00:00Z') });
  assert.equal((await listEntries(shop, customer))[0].dueDate, '2026-03-16');
});

test('cancelling a new sale leaves older debt overdue', async () => {
  const { shop, customer } = await createAccount({
    creditLimit: 500_000,
    balance: 100_000,
    dueDate: getDateFromToday(-100),
  });
  await cancelSale(shop, await sellOnAccount(shop, customer, 100_000));
  assert.equal((await getProfile(shop, customer)).overdueAmount, 100_000);
});

describe('a statement', () => {
  let shop, input;
  before(async () => {
    shop = await createShop(server);
    const customer = await createCustomer(shop, { name: 'Ana <b>', creditLimit: 100_000 });
    for (const [month, amount] of [
      ['01', 50_000],
      ['02', -20_000],
      ['03', 9000],
    ]) {
      await postEntry(shop, customer, {
        amount,
        occurredAt: new Date(`2026-${month}-15T12:00:00Z`),
      });
    }
    input = { customerId: customer.id, from: '2026-02-01', to: '2026-02-28' };
  });

  test('names the invoice of a sale', async () => {
    const customer = await createCustomer(shop, { creditLimit: 100_000 });
    const saleId = await sellOnAccount(shop, customer, 50_000, { issuesInvoice: true });
    const { posNumber, number } = await waitForInvoice(shop, saleId);
    const { entries } = await shop.admin.call(accountsApi.getStatement, {
      customerId: customer.id,
      from: getDateFromToday(-1),
      to: getDateFromToday(1),
    });
    assert.deepEqual(entries[0].document, { kind: 'invoice', letter: 'B', posNumber, number });
  });

  test('names the credit note of each return of a sale', async () => {
    const shop = await createShop(server);
    const customer = await createCustomer(shop, { creditLimit: 100_000 });
    const product = await createProduct(shop, { price: 25_000 });
    const saleId = await confirmSale(shop, [{ ...product, quantity: 2000 }], {
      customerId: customer.id,
      payments: [{ method: 'account', amount: 50_000 }],
    });
    await returnGoods(shop, saleId);
    await returnGoods(shop, saleId);
    await waitUntil(async () =>
      (await listEntries(shop, customer)).every((entry) => entry.document),
    );
    assert.deepEqual(
      (await listEntries(shop, customer)).map(
        ({ document }) => `${document.kind} ${document.number}`,
      ),
      ['creditNote 2', 'creditNote 1', 'invoice 1'],
    );
  });

  test('opens and closes with the balances of its period', async () => {
    const { openingBalance, entries, closingBalance } = await shop.admin.call(
      accountsApi.getStatement,
      input,
    );
    assert.deepEqual([openingBalance, entries.length, closingBalance], [50_000, 1, 30_000]);
  });

  test('is emailed with its text escaped', async () => {
    const email = generateEmail();
    await shop.admin.call(accountsApi.emailStatement, { ...input, branchId: shop.branchId, email });
    assert.match(
      server.standIns.mailbox.listMessages(email)[0].html,
      /Ana &lt;b&gt;.*Saldo a pagar.*300,00/s,
    );
  });
});
