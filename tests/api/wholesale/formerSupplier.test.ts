/** What a reseller's linked products become after the affiliation ends. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { businessApi } from '@persiana/contracts/business';
import { wholesaleApi } from '@persiana/contracts/wholesale';
import { createShopper } from '../../../dev/shopper';
import { createProduct } from '../../support/products';
import { addBranch } from '../../support/shop';
import { receiveGoods, sendTransfer } from '../../support/stock';
import { buildShippingDetails, buildShopperDetails, publishStore } from '../../support/store';
import { setUpTestServer } from '../../support/testServer';
import {
  createNetwork,
  findVariants,
  linkProduct,
  placeSupplierOrder,
} from '../../support/wholesale';

const server = setUpTestServer();

async function createLinkedNetwork() {
  const network = await createNetwork(server);
  return { ...network, variant: await linkProduct(network) };
}

function endAffiliation({ supplier, affiliationId }) {
  return supplier.admin.call(wholesaleApi.endAffiliation, { affiliationId });
}

async function endAndUnlink(network, archivesUnstocked = true) {
  await endAffiliation(network);
  const { reseller, affiliationId } = network;
  return (
    await reseller.admin.request(wholesaleApi.unlinkSupplierProducts, {
      affiliationId,
      archivesUnstocked,
    })
  ).body;
}

async function countOrphanedProducts({ reseller, affiliationId }) {
  const supplier = await reseller.admin.call(wholesaleApi.getAffiliatedSupplier, { affiliationId });
  return supplier.orphanedProductCount;
}

for (const allowsNegativeStock of [false, true]) {
  test(`the store stops selling dropship goods with allowsNegativeStock ${allowsNegativeStock}`, async () => {
    const network = await createLinkedNetwork();
    await network.reseller.admin.call(businessApi.setNegativeStockPolicy, { allowsNegativeStock });
    const shopper = createShopper(await publishStore(network.reseller));
    await shopper.addToCart(network.variant);
    const details = buildShopperDetails(buildShippingDetails('2000'));
    assert.equal((await shopper.request('/comprar/revisar', details)).status, 200);
    await endAffiliation(network);
    assert.match((await shopper.request('/comprar/revisar', details)).location, /carrito$/);
  });
}

test('the products that are still linked are counted', async () => {
  const network = await createLinkedNetwork();
  await endAffiliation(network);
  assert.equal(await countOrphanedProducts(network), 1);
});

test('unlinking without archiving keeps the products', async () => {
  const network = await createLinkedNetwork();
  await endAndUnlink(network, false);
  assert.equal(await countOrphanedProducts(network), 0);
  assert.equal((await findVariants(network.reseller, 'Termo')).length, 1);
});

test("archiving takes only the supplier's products", async () => {
  const network = await createLinkedNetwork();
  await createProduct(network.reseller, { name: 'Termo propio', stock: 0 });
  await endAndUnlink(network);
  const variants = await findVariants(network.reseller, 'Termo');
  assert.deepEqual(
    variants.map(({ name }) => name),
    ['Termo propio'],
  );
});

test('a product with stock is not archived', async () => {
  const network = await createLinkedNetwork();
  await receiveGoods(network.reseller, [{ variantId: network.variant.variantId, quantity: 1000 }]);
  assert.deepEqual(await endAndUnlink(network), { archivedCount: 0 });
});

test('a product in transit between branches is not archived', async () => {
  const network = await createLinkedNetwork();
  const { reseller, variant } = network;
  await receiveGoods(reseller, [{ variantId: variant.variantId, quantity: 1000 }]);
  await sendTransfer({ ...reseller, secondBranchId: await addBranch(reseller) }, variant, 1000);
  assert.deepEqual(await endAndUnlink(network), { archivedCount: 0 });
});

test('archiving is refused while an order is unreceived', async () => {
  const network = await createLinkedNetwork();
  await placeSupplierOrder(network);
  assert.equal((await endAndUnlink(network)).error.code, 'unreceived_orders');
});
