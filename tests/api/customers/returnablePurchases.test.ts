import assert from 'node:assert/strict';
import { test } from 'node:test';
import { auditApi } from '@persiana/contracts/audit';
import { customersApi, RETURNABLE_PURCHASE_DAYS } from '@persiana/contracts/customers';
import { createCustomer } from '../../support/customers';
import { grantOverride } from '../../support/overrides';
import { getSurroundingDays } from '../../support/finance';
import { createProduct } from '../../support/products';
import { returnGoods } from '../../support/refunds';
import { confirmSale } from '../../support/sales';
import { addMember } from '../../support/shop';
import { createTwoBranchShop } from '../../support/stock';
import { setUpTestServer } from '../../support/testServer';

const server = setUpTestServer();
const { findReturnablePurchases } = customersApi;

/** Branch 1 sold to the customer and to somebody else. `user` works only at branch 2. */
async function createPurchase(role) {
  const shop = await createTwoBranchShop(server);
  const branchId = shop.secondBranchId;
  const user = await addMember(shop, role, { branchIds: [branchId] });
  const { id: customerId } = await createCustomer(shop);
  const product = await createProduct(shop);
  await confirmSale(shop, [product]);
  const saleId = await confirmSale(shop, [product], { customerId });
  const lookup = { customerId, branchId };
  const requestOverride = (action) => grantOverride(shop, user, [action], branchId);
  const listSaleIds = async (overrideId = null) =>
    (await user.call(findReturnablePurchases, { ...lookup, overrideId })).items.map(({ id }) => id);
  return { shop, user, saleId, lookup, requestOverride, listSaleIds };
}

test("a manager finds only that customer's purchase", async () => {
  const { saleId, listSaleIds } = await createPurchase('manager');
  assert.deepEqual(await listSaleIds(), [saleId]);
});

test('a cashier is refused without an override for the look-up', async () => {
  const { user, lookup, requestOverride } = await createPurchase('cashier');
  for (const overrideId of [null, await requestOverride('discount')]) {
    const { code } = await user.expectRefusal(findReturnablePurchases, { ...lookup, overrideId });
    assert.equal(code, 'override_required');
  }
});

test('an override allows one look-up', async () => {
  const { user, saleId, lookup, requestOverride, listSaleIds } = await createPurchase('cashier');
  const overrideId = await requestOverride('purchaseLookup');
  assert.deepEqual(await listSaleIds(overrideId), [saleId]);
  const { code } = await user.expectRefusal(findReturnablePurchases, { ...lookup, overrideId });
  assert.equal(code, 'override_required');
});

test('the look-up is audited on the customer', async () => {
  const { shop, listSaleIds } = await createPurchase('manager');
  await listSaleIds();
  const { items } = await shop.admin.call(auditApi.listAuditEvents, {
    ...getSurroundingDays(),
    entity: 'customer',
  });
  assert.equal(items[0].label, 'Ver compras de otras sucursales');
});

test('a purchase with nothing left to return is not listed', async () => {
  const { shop, saleId, listSaleIds } = await createPurchase('manager');
  await returnGoods(shop, saleId);
  assert.deepEqual(await listSaleIds(), []);
});

test('an old purchase is not listed', async (context) => {
  const { saleId, listSaleIds } = await createPurchase('manager');
  const shiftSale = (days) =>
    server.pool.query(
      'UPDATE sales SET sold_at = sold_at + make_interval(days => $2) WHERE id = $1',
      [saleId, days],
    );
  await shiftSale(-RETURNABLE_PURCHASE_DAYS - 1);
  context.after(() => shiftSale(RETURNABLE_PURCHASE_DAYS + 1));
  assert.deepEqual(await listSaleIds(), []);
});
