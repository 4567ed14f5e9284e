import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import { PAGE_SIZE } from '@persiana/contracts/core/paging';
import { dashboardApi } from '@persiana/contracts/dashboard';
import { financeApi } from '@persiana/contracts/finance';
import { reportsApi } from '@persiana/contracts/reports';
import { salesApi } from '@persiana/contracts/sales';
import { findIntegrityFaults } from '@persiana/server/findIntegrityFaults';
import { foldPendingTotals } from '@persiana/server/modules/reports/index';
import { openEventStream } from '../../support/eventStream';
import { createExpense, getSurroundingDays } from '../../support/finance';
import { insertNumberedProducts } from '../../support/numberedCatalog';
import { createAcceptedOrder, deliverOrder } from '../../support/orders';
import { createProduct } from '../../support/products';
import { buildReturn, createShirts } from '../../support/refunds';
import { confirmSale, ensureRegister } from '../../support/sales';
import { addMember, createShop } from '../../support/shop';
import { createTwoBranchShop } from '../../support/stock';
import { setUpTestServer } from '../../support/testServer';
import { waitUntil } from '../../support/waitUntil';

const server = setUpTestServer();

const FILTERS = { ...getSurroundingDays(), groupBy: 'method', interval: 'day', selection: 'all' };
const READS = Object.entries({ ...reportsApi, ...financeApi }).filter(
  ([, { method }]) => method === 'GET',
);

describe('with activity only at branch 1, and staff only at branch 2', () => {
  let shop, product, cashier, manager, emptyShop;

  before(async () => {
    shop = await createTwoBranchShop(server);
    cashier = await addMember(shop, 'cashier', { branchIds: [shop.secondBranchId] });
    manager = await addMember(shop, 'manager', { branchIds: [shop.secondBranchId] });
    emptyShop = await createShop(server);
    product = await createProduct(shop, { cost: 40_000 });
    await createExpense(shop);
    await confirmSale(shop, [product]);
    await foldPendingTotals(server.runtime);
    await confirmSale(shop, [product]);
  });

  for (const [name, endpoint] of READS) {
    test(`${name} refuses the cashier`, async () => {
      assert.equal((await cashier.expectRefusal(endpoint, FILTERS)).status, 403);
    });

    test(`${name} gives the manager what it gives a business with no activity`, async () => {
      assert.deepEqual(
        await manager.call(endpoint, FILTERS),
        await emptyShop.admin.call(endpoint, FILTERS),
      );
    });
  }

  test("the cashier's dashboard has only branch 2", async () => {
    const { branches, openRegisters } = await cashier.call(dashboardApi.getDashboard);
    assert.deepEqual([branches.map(({ id }) => id), openRegisters], [[shop.secondBranchId], []]);
  });

  test("the cashier's event stream says nothing of branch 1", async () => {
    const { events } = await openEventStream(server, cashier);
    await confirmSale(shop, [product]);
    await ensureRegister(cashier, shop.secondBranchId);
    await waitUntil(() => events.some(({ branchId }) => branchId === shop.secondBranchId));
    assert.deepEqual(
      events.filter(({ branchId }) => branchId === shop.branchId),
      [],
    );
  });
});

for (const name of ['listProductProfits', 'listProductValues']) {
  test(`${name} has each product on exactly one page`, async () => {
    const shop = await createShop(server);
    const products = await insertNumberedProducts(shop, PAGE_SIZE + 5);
    await confirmSale(shop, products);
    const firstPage = await shop.admin.call(reportsApi[name], FILTERS);
    const lastPage = await shop.admin.call(reportsApi[name], {
      ...FILTERS,
      cursor: firstPage.nextCursor,
    });
    const listIds = (items) => items.map(({ id }) => id).sort();
    assert.deepEqual(listIds([...firstPage.items, ...lastPage.items]), listIds(products));
  });
}

test('an exchange adds only the price difference to a payment method', async () => {
  const shop = await createShop(server);
  const saleId = await confirmSale(shop, [await createProduct(shop, { price: 1000 })]);
  await confirmSale(shop, [await createProduct(shop, { price: 1500 })], {
    exchange: await buildReturn(shop, saleId, { credit: 1000 }),
    payments: [{ method: 'transfer', amount: 500 }],
  });
  const { rows } = await shop.admin.call(reportsApi.getSalesReport, FILTERS);
  const totals = Object.fromEntries(rows.map(({ key, total }) => [key, total]));
  assert.deepEqual(totals, { cash: 1000, transfer: 500, exchange: 0 });
});

describe('with two shirts in size S sold at the counter, and one in M shipped', () => {
  let shop;

  before(async () => {
    shop = await createShop(server);
    const { small, medium } = await createShirts(shop);
    await confirmSale(shop, [{ ...small, quantity: 2000 }]);
    await confirmSale(shop, [await createProduct(shop, { price: 500 })]);
    await foldPendingTotals(server.runtime);
    const delivery = { deliveryMethod: 'own', address: 'Mitre 120', deliveryCost: 30_000 };
    await deliverOrder(shop, await createAcceptedOrder(shop, [medium], delivery));
  });

  async function listRows(groupBy) {
    return (await shop.admin.call(reportsApi.getSalesReport, { ...FILTERS, groupBy })).rows;
  }

  const OTHER_ROWS = [['Envíos y varios', null, 30_000]];
  for (const [groupBy, expected] of Object.entries({
    size: [['S', 2000, 200_000], ['M', 1000, 100_000], ...OTHER_ROWS, ['Sin talle', null, 500]],
    color: [['Negro', 3000, 300_000], ...OTHER_ROWS, ['Sin color', null, 500]],
    category: [['Sin categoría', null, 300_500], ...OTHER_ROWS],
  })) {
    test(`sales by ${groupBy}`, async () => {
      const rows = await listRows(groupBy);
      assert.deepEqual(
        rows.map(({ label, quantity, total }) => [label, quantity, total]),
        expected,
      );
    });
  }

  for (const [filters, expected] of [
    [{ size: 'S' }, 200_000],
    [{ color: 'none' }, 500],
    [{ lineKind: 'offCatalog' }, 130_000],
  ]) {
    test(`the sales behind the row ${JSON.stringify(filters)}`, async () => {
      assert.equal((await shop.admin.call(salesApi.getSalesTotals, filters)).total, expected);
    });
  }

  test('the net behind the commission leaves out shipping', async () => {
    const [{ net }] = (await shop.admin.call(reportsApi.listCommissions, FILTERS)).items;
    assert.equal(net, 165_289 + 413 + 82_645);
  });
});

test('two folds at once count a sale once', async () => {
  const shop = await createShop(server);
  await confirmSale(shop, [await createProduct(shop, { price: 1000 })]);
  await Promise.all([foldPendingTotals(server.runtime), foldPendingTotals(server.runtime)]);
  assert.equal((await shop.admin.call(reportsApi.getSalesReport, FILTERS)).totals.total, 1000);
});

test('a period of more than two years is refused', async () => {
  const { admin } = await createShop(server);
  const period = { from: '2020-01-01', to: '2025-01-01' };
  assert.equal((await admin.expectRefusal(reportsApi.getProfitability, period)).status, 422);
});

for (const table of ['sale_totals', 'payment_totals', 'product_totals']) {
  test(`the integrity check finds a wrong centavo in ${table}`, async (context) => {
    const shop = await createShop(server);
    await confirmSale(shop, [await createProduct(shop)]);
    await foldPendingTotals(server.runtime);
    const update = `UPDATE ${table} SET sold = sold + $1 WHERE branch_id = $2`;
    await server.pool.query(update, [1, shop.branchId]);
    context.after(() => server.pool.query(update, [-1, shop.branchId]));

    const [fault] = await findIntegrityFaults(server.runtime.sequelize);
    assert.equal(fault?.check, `${table} equals the sales and refunds`);
  });
}
