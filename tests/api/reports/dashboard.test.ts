import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sumBy } from 'es-toolkit';
import { dashboardApi } from '@persiana/contracts/dashboard';
import { stockCountsApi } from '@persiana/contracts/stockCounts';
import { shiftDate } from '@persiana/domain/time';
import { createCustomer } from '../../support/customers';
import { createRejectedInvoice, updateTaxSettings } from '../../support/documents';
import { createHeldSale } from '../../support/offlineSales';
import { createProduct } from '../../support/products';
import { returnGoods } from '../../support/refunds';
import { closeRegister } from '../../support/registers';
import { confirmSale } from '../../support/sales';
import { addMember, createShop } from '../../support/shop';
import {
  countProduct,
  createTwoBranchShop,
  sendAndReceiveTransfer,
  sendTransfer,
} from '../../support/stock';
import { setUpTestServer } from '../../support/testServer';

const server = setUpTestServer();

const ATTENTION_CAUSES = {
  saleReviews: createHeldSale,
  documents: (shop) => createRejectedInvoice(shop),
  closedRegisters: (shop) => closeRegister(shop.admin, shop.branchId),
  incomingTransfers: (shop, product) => sendTransfer(shop, product, 1000),
  transferDiscrepancies: (shop, product) => sendAndReceiveTransfer(shop, product, 2000, 1000),
  overdueCustomers: (shop) => createCustomer(shop, { balance: 1000, dueDate: '2025-03-10' }),
  async stockCounts(shop, product) {
    const countId = await countProduct(shop, product, 1000);
    await shop.admin.call(stockCountsApi.submitStockCount, { countId, isComplete: false });
  },
};

for (const [kind, createCause] of Object.entries(ATTENTION_CAUSES)) {
  test(`${kind} need the attention of a manager and not of a cashier`, async () => {
    const shop = await createTwoBranchShop(server);
    const cashier = await addMember(shop, 'cashier');
    await createCause(shop, await createProduct(shop));
    assert.deepEqual((await shop.admin.call(dashboardApi.getDashboard)).attention, [
      { kind, count: 1 },
    ]);
    assert.deepEqual((await cashier.call(dashboardApi.getDashboard)).attention, []);
  });
}

test('a first step is no longer pending once it is done', async () => {
  const shop = await createShop(server);
  await createProduct(shop);
  const { pendingSteps } = await shop.admin.call(dashboardApi.getDashboard);
  assert.deepEqual(pendingSteps, ['sale', 'fiscalData']);
});

test('the fiscal data stays pending after the first sale', async () => {
  const shop = await createShop(server);
  await confirmSale(shop, [await createProduct(shop)]);
  assert.deepEqual((await shop.admin.call(dashboardApi.getDashboard)).pendingSteps, ['fiscalData']);
});

test('a sale and an activity start date end the first steps', async () => {
  const shop = await createShop(server);
  await confirmSale(shop, [await createProduct(shop)]);
  await updateTaxSettings(shop, { activityStartDate: '2020-03-01' });
  assert.deepEqual((await shop.admin.call(dashboardApi.getDashboard)).pendingSteps, []);
});

test('the recent days start on the same weekday of last week', async () => {
  const { admin } = await createShop(server);
  const { date, recentDays } = await admin.call(dashboardApi.getDashboard);
  assert.deepEqual([recentDays[0].date, recentDays.at(-1).date], [shiftDate(date, -7), date]);
});

test('a return lowers the sales on the dashboard', async () => {
  const shop = await createShop(server);
  const product = await createProduct(shop, { price: 1000 });
  await returnGoods(shop, await confirmSale(shop, [{ ...product, quantity: 3000 }]));
  const { recentDays } = await shop.admin.call(dashboardApi.getDashboard);
  assert.equal(
    sumBy(recentDays, (day) => day.salesTotal),
    2000,
  );
});

test("a salesperson's dashboard has no profit", async () => {
  const shop = await createShop(server);
  const user = await addMember(shop, 'salesperson');
  await confirmSale(shop, [await createProduct(shop, { cost: 500 })], { user });
  assert.equal((await user.call(dashboardApi.getDashboard)).branches[0].profit, null);
});
