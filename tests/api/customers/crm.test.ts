import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import { campaignsApi } from '@persiana/contracts/campaigns';
import { crmApi } from '@persiana/contracts/crm';
import { productsApi } from '@persiana/contracts/products';
import { getDateFromToday } from '../../support/accounts';
import { createSubscriber } from '../../support/campaigns';
import { buildTaskInput, createOpportunity, createTask } from '../../support/crm';
import { createCustomer } from '../../support/customers';
import { createQuote } from '../../support/documents';
import { createProduct } from '../../support/products';
import { returnGoods } from '../../support/refunds';
import { confirmSale } from '../../support/sales';
import { addBranch, addMember, createShop } from '../../support/shop';
import { setUpTestServer } from '../../support/testServer';

const server = setUpTestServer();

test('the pipeline totals each stage', async () => {
  const shop = await createShop(server);
  const [lost] = await Promise.all(
    [700, 100, 200].map((value) => createOpportunity(shop, { value })),
  );
  await shop.admin.call(crmApi.moveOpportunity, { opportunityId: lost.id, stage: 'lost' });
  assert.deepEqual((await shop.admin.call(crmApi.getPipeline)).stages, [
    { stage: 'lead', count: 2, value: 300 },
    { stage: 'proposal', count: 0, value: 0 },
    { stage: 'won', count: 0, value: 0 },
    { stage: 'lost', count: 1, value: 700 },
  ]);
});

describe('an opportunity', () => {
  let shop, product;
  before(async () => {
    shop = await createShop(server);
    product = await createProduct(shop, { price: 100_000 });
  });

  const quoteOpportunity = ({ id, customerId }, quantity) =>
    createQuote(shop, [{ ...product, quantity }], { opportunityId: id, customerId });

  async function getStageAndValue({ id }) {
    const { stage, value } = await shop.admin.call(crmApi.getOpportunity, { opportunityId: id });
    return [stage, value];
  }

  test('with no estimate is worth zero', async () => {
    const opportunity = await createOpportunity(shop, { value: null });
    assert.deepEqual(await getStageAndValue(opportunity), ['lead', 0]);
  });

  test('becomes a proposal worth its quote', async () => {
    const opportunity = await createOpportunity(shop);
    await quoteOpportunity(opportunity, 2000);
    assert.deepEqual(await getStageAndValue(opportunity), ['proposal', 200_000]);
  });

  test('is won by converting the earlier of two quotes', async () => {
    const opportunity = await createOpportunity(shop);
    const earlierQuote = await quoteOpportunity(opportunity, 1000);
    await quoteOpportunity(opportunity, 3000);
    await confirmSale(shop, [product], {
      quoteId: earlierQuote.id,
      customerId: opportunity.customerId,
    });
    assert.deepEqual(await getStageAndValue(opportunity), ['won', 100_000]);
  });

  test('is won at the total of the sale when that differs from the quote', async () => {
    const opportunity = await createOpportunity(shop);
    const quote = await quoteOpportunity(opportunity, 3000);
    await confirmSale(shop, [product], { quoteId: quote.id, customerId: opportunity.customerId });
    assert.deepEqual(await getStageAndValue(opportunity), ['won', 100_000]);
  });

  test('is deleted with its tasks', async () => {
    const { id: opportunityId, customerId } = await createOpportunity(shop);
    await createTask(shop, { opportunityId });
    await shop.admin.call(crmApi.deleteOpportunity, { opportunityId });
    assert.deepEqual((await shop.admin.call(crmApi.listOpportunities, { customerId })).items, []);
    assert.deepEqual((await shop.admin.call(crmApi.listTasks, { customerId })).items, []);
  });

  test('leaves its quote on sale when deleted', async () => {
    const opportunity = await createOpportunity(shop);
    const quote = await quoteOpportunity(opportunity, 1000);
    await shop.admin.call(crmApi.deleteOpportunity, { opportunityId: opportunity.id });
    await assert.doesNotReject(
      confirmSale(shop, [product], { quoteId: quote.id, customerId: opportunity.customerId }),
    );
  });

  test('cannot go from won to lost', async () => {
    const { id: opportunityId } = await createOpportunity(shop);
    await shop.admin.call(crmApi.moveOpportunity, { opportunityId, stage: 'won' });
    const refusal = await shop.admin.expectRefusal(crmApi.moveOpportunity, {
      opportunityId,
      stage: 'lost',
    });
    assert.equal(refusal.code, 'invalid_transition');
  });
});

describe('a task', () => {
  const listTitles = async (shop, filter) =>
    (await shop.admin.call(crmApi.listTasks, filter)).items.map(({ title }) => title);

  test('is due from its date on, oldest first', async () => {
    const shop = await createShop(server);
    for (const dueDate of ['2027-03-11', '2027-03-10', '2027-03-01'])
      await createTask(shop, { title: dueDate, dueDate });
    assert.deepEqual(await listTitles(shop, { dueBy: '2027-03-10' }), ['2027-03-01', '2027-03-10']);
  });

  test('leaves the open list when completed', async () => {
    const shop = await createShop(server);
    await shop.admin.call(crmApi.setTaskDone, {
      taskId: (await createTask(shop)).id,
      isDone: true,
    });
    assert.deepEqual(await listTitles(shop, {}), []);
  });

  test("of an opportunity is listed for that opportunity's customer", async () => {
    const shop = await createShop(server);
    const { id, customerId } = await createOpportunity(shop);
    await createTask(shop, { title: 'Mandar muestra', opportunityId: id });
    assert.deepEqual(await listTitles(shop, { customerId }), ['Mandar muestra']);
  });

  test('leaves the list when deleted', async () => {
    const shop = await createShop(server);
    await shop.admin.call(crmApi.deleteTask, { taskId: (await createTask(shop)).id });
    assert.deepEqual(await listTitles(shop, {}), []);
  });

  test('cannot be assigned to a cashier', async () => {
    const shop = await createShop(server);
    const input = buildTaskInput(shop, { assigneeId: (await addMember(shop, 'cashier')).id });
    assert.equal((await shop.admin.expectRefusal(crmApi.createTask, input)).code, 'not_assignable');
  });
});

describe('a segment', () => {
  let shop, records;
  before(async () => {
    shop = await createShop(server);
    const branchId = await addBranch(shop);
    const wine = await createProduct(shop, {
      name: 'Vino',
      category: 'Bebidas',
      price: 500_000,
      branchId,
    });
    const recentBuyer = await createSubscriber(shop, { tags: ['vecino'] });
    const formerBuyer = await createCustomer(shop, { balance: 100, dueDate: getDateFromToday(-5) });
    await createCustomer(shop, { balance: 100 });

    await returnGoods(
      shop,
      await confirmSale(shop, [{ ...wine, quantity: 2000 }], {
        branchId,
        customerId: recentBuyer.id,
      }),
    );
    const oldSaleId = await confirmSale(shop, [await createProduct(shop, { price: 100_000 })], {
      customerId: formerBuyer.id,
    });
    await server.pool.query("UPDATE sales SET sold_at = now() - interval '90 days' WHERE id = $1", [
      oldSaleId,
    ]);
    const [category] = (await shop.admin.call(productsApi.listCategories)).items;
    records = { product: wine, category, branch: { id: branchId, name: 'Sucursal 2' } };
  });

  const countSegment = (rules) => shop.admin.call(campaignsApi.countSegment, { rules });

  test('with no rules counts everyone, and those who accept email', async () => {
    assert.deepEqual(await countSegment({}), { customerCount: 3, reachableCount: 1 });
  });

  for (const [rules, expectedCount] of [
    [{ purchasedWithinDays: 30 }, 1],
    [{ inactiveForDays: 60 }, 1],
    [{ minSpent: 500_000, maxSpent: 500_000 }, 1],
    [{ maxSpent: 100_000 }, 2],
    [{ tag: 'Vecino' }, 1],
    [{ balance: 'owes' }, 2],
    [{ balance: 'overdue' }, 1],
    [{ tag: 'vecino', balance: 'owes' }, 0],
  ]) {
    test(`of ${JSON.stringify(rules)} counts ${expectedCount}`, async () => {
      assert.equal((await countSegment(rules)).customerCount, expectedCount);
    });
  }

  for (const rule of ['product', 'category', 'branch']) {
    test(`by ${rule} counts only its buyer`, async () => {
      assert.deepEqual(await countSegment({ [rule]: records[rule] }), {
        customerCount: 1,
        reachableCount: 1,
      });
    });
  }

  test('of one branch subtracts a return that another branch took', async () => {
    const ownShop = await createShop(server);
    const { id: customerId } = await createCustomer(ownShop);
    const saleId = await confirmSale(ownShop, [await createProduct(ownShop)], { customerId });
    await returnGoods(ownShop, saleId, { branchId: await addBranch(ownShop), method: 'transfer' });
    const rules = { branch: { id: ownShop.branchId, name: 'Sucursal 1' }, minSpent: 1 };
    assert.equal((await ownShop.admin.call(campaignsApi.countSegment, { rules })).customerCount, 0);
  });

  test('saved under a name in use replaces it', async () => {
    await shop.admin.call(campaignsApi.saveSegment, { name: 'Fieles', rules: { tag: 'a' } });
    await shop.admin.call(campaignsApi.saveSegment, { name: 'Fieles', rules: { tag: 'b' } });
    const { items } = await shop.admin.call(campaignsApi.listSegments);
    assert.deepEqual(
      items.map(({ rules }) => rules.tag),
      ['b'],
    );
  });
});
