import assert from 'node:assert/strict';
import { before, test } from 'node:test';
import { purchasingApi } from '@persiana/contracts/purchasing';
import { changePrice, createPriceList } from '../../support/prices';
import { createProduct } from '../../support/products';
import { confirmSale } from '../../support/sales';
import { addMember } from '../../support/shop';
import {
  adjustStock,
  buildLot,
  createTwoBranchShop,
  draftTransfer,
  getBranchStock,
  receiveGoods,
} from '../../support/stock';
import { setUpTestServer } from '../../support/testServer';

const server = setUpTestServer();
let shop;
before(async () => (shop = await createTwoBranchShop(server)));

async function getCostAndPrice({ variantId }) {
  const { rows } = await server.pool.query(
    'SELECT cost::int, price::int FROM variants v JOIN products p ON p.id = product_id WHERE v.id = $1',
    [variantId],
  );
  return rows[0];
}

async function receiveAtHigherCost() {
  const { variantId } = await createProduct(shop, { cost: 50_000, price: 100_000 });
  const receipt = await receiveGoods(shop, [{ variantId, quantity: 1000, unitCost: 60_000 }]);
  return { variantId, receipt };
}

async function findRestockItem({ variantId }, branchId, user = shop.admin) {
  const { items } = await user.call(purchasingApi.listRestockItems, { branchId });
  return items.find((item) => item.variantId === variantId);
}

/** The second branch needs 8 units, and the first can spare 3. */
function createUnevenProduct() {
  return createProduct(shop, {
    lots: [
      { quantity: 7000, minimum: 2000 },
      { branchId: shop.secondBranchId, quantity: 2000, minimum: 5000 },
    ],
  });
}

test('received goods enter stock with their batch and expiry', async () => {
  const { variantId } = await createProduct(shop, { stock: 0 });
  const lot = buildLot('A7', 90, 12_000);
  await receiveGoods(shop, [{ variantId, ...lot }]);
  const [{ batchCode, expiry, onHand }] = (await getBranchStock(shop, { variantId })).lots;
  assert.deepEqual({ batchCode, expiry, quantity: onHand }, lot);
});

test('an expiry in the past is refused beside its line', async () => {
  const { variantId } = await createProduct(shop);
  const receipt = { branchId: shop.branchId, lines: [{ variantId, ...buildLot('A7', -5, 1000) }] };
  assert.ok(
    (await shop.admin.expectRefusal(purchasingApi.receiveGoods, receipt)).fields['lines.0.expiry'],
  );
});

test('a new cost is saved, and a price is offered but not applied', async () => {
  const { variantId, receipt } = await receiveAtHigherCost();
  assert.deepEqual(await getCostAndPrice({ variantId }), { cost: 60_000, price: 100_000 });
  assert.equal(receipt.priceOffers[0].suggestedPrice, 120_000);
});

test('an offer sets the price once, and then lapses', async () => {
  const { variantId, receipt } = await receiveAtHigherCost();
  const buildAnswer = (price) => ({ receiptId: receipt.id, prices: [{ variantId, price }] });
  await shop.admin.call(purchasingApi.repriceReceivedGoods, buildAnswer(125_000));
  await shop.admin.expectRefusal(purchasingApi.repriceReceivedGoods, buildAnswer(120_000));
  assert.equal((await getCostAndPrice({ variantId })).price, 125_000);
});

test("an answered offer changes another list's own price in the same proportion", async () => {
  const { id: priceListId } = await createPriceList(shop);
  const { variantId, receipt } = await receiveAtHigherCost();
  await changePrice(shop, { variantId }, 80_050, priceListId);
  await shop.admin.call(purchasingApi.repriceReceivedGoods, {
    receiptId: receipt.id,
    prices: [{ variantId, price: 120_000 }],
    includesOtherLists: true,
  });
  const { rows } = await server.pool.query(
    'SELECT price::int FROM list_prices WHERE variant_id = $1',
    [variantId],
  );
  assert.deepEqual(rows, [{ price: 96_060 }]);
});

test('goods received with no cost keep the previous one', async () => {
  const { variantId } = await createProduct(shop, { cost: 50_000 });
  await receiveGoods(shop, [{ variantId, quantity: 1000 }]);
  assert.equal((await getCostAndPrice({ variantId })).cost, 50_000);
});

test('supplier names are unique, ignoring case and accents', async () => {
  await shop.admin.call(purchasingApi.createSupplier, { name: 'Lácteos Sur' });
  assert.equal(
    (await shop.admin.expectRefusal(purchasingApi.createSupplier, { name: 'lacteos sur' })).code,
    'duplicate_name',
  );
});

test("restocking takes another branch's surplus before it buys", async () => {
  const { transfers, purchase } = await findRestockItem(
    await createUnevenProduct(),
    shop.secondBranchId,
  );
  assert.deepEqual(
    { transfers, purchase },
    { transfers: [{ branchId: shop.branchId, quantity: 3000 }], purchase: 5000 },
  );
});

test('a drafted transfer is not proposed again', async () => {
  const product = await createUnevenProduct();
  await draftTransfer(shop, product, 3000);
  const { transfers, purchase } = await findRestockItem(product, shop.secondBranchId);
  assert.deepEqual({ transfers, purchase }, { transfers: [], purchase: 5000 });
});

test('the purchase stays listed after a transfer lifts stock over the minimum', async () => {
  const product = await createUnevenProduct();
  await adjustStock(shop, product, 2000);
  await draftTransfer(shop, product, 5000);
  assert.equal((await findRestockItem(product, shop.secondBranchId)).purchase, 3000);
});

test("restocking does not reveal the stock of a branch that is not the user's", async () => {
  const manager = await addMember(shop, 'manager', { branchIds: [shop.secondBranchId] });
  const item = await findRestockItem(await createUnevenProduct(), shop.secondBranchId, manager);
  assert.deepEqual(item.transfers, []);
});

test("the restock list can be limited to one supplier's products", async () => {
  const { id: supplierId } = await shop.admin.call(purchasingApi.createSupplier, {
    name: 'Bulonera',
  });
  await createProduct(shop, { name: 'Bulón', stock: 0, minimum: 1000, supplier: 'Bulonera' });
  await createProduct(shop, { name: 'Pincel', stock: 0, minimum: 1000 });
  const { items } = await shop.admin.call(purchasingApi.listRestockItems, {
    branchId: shop.branchId,
    supplierId,
  });
  assert.deepEqual(
    items.map(({ name }) => name),
    ['Bulón'],
  );
});

test('a restock item has the SKU to order it by', async () => {
  const product = await createProduct(shop, { stock: 1000, sku: '608906' });
  await confirmSale(shop, [product]);
  assert.equal((await findRestockItem(product, shop.branchId)).sku, '608906');
});

test('a product with no minimum is listed by its rate of sales', async () => {
  const product = await createProduct(shop, { stock: 30_000 });
  await confirmSale(shop, [{ ...product, quantity: 28_000 }]);
  assert.equal((await findRestockItem(product, shop.branchId)).purchase, 12_000);
});
