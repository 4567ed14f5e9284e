import assert from 'node:assert/strict';
import { test } from 'node:test';
import { authApi } from '@persiana/contracts/auth';
import { syncApi } from '@persiana/contracts/sync';
import { openEventStream } from '../../support/eventStream';
import { createProduct } from '../../support/products';
import { confirmSale } from '../../support/sales';
import { addBranch, addMember, createShop } from '../../support/shop';
import { setUpTestServer } from '../../support/testServer';
import { waitUntil } from '../../support/waitUntil';

const server = setUpTestServer();

function waitForSaleEvents(stream) {
  return waitUntil(() => {
    const events = stream.events.filter(({ topic }) => topic === 'sales');
    return events.length > 0 && events;
  });
}

test('the event stream needs a token', async () => {
  assert.equal((await openEventStream(server, { token: 'unknown' })).status, 401);
});

test("a stream carries only the sales of its user's branches", async () => {
  const [shop, otherShop] = [await createShop(server), await createShop(server)];
  const branchId = await addBranch(shop);
  const cashier = await addMember(shop, 'cashier', { branchIds: [branchId] });
  const stream = await openEventStream(server, cashier);

  await confirmSale(otherShop, [await createProduct(otherShop)]);
  await confirmSale(shop, [await createProduct(shop)]);
  await confirmSale(shop, [await createProduct(shop, { branchId })], { branchId });

  assert.deepEqual(await waitForSaleEvents(stream), [{ topic: 'sales', branchId }]);
});

test('signing out ends the stream of that token', async () => {
  const { admin } = await createShop(server);
  const stream = await openEventStream(server, admin);
  await admin.call(authApi.signOutUser);
  assert.ok(await waitUntil(() => stream.isClosed));
});

test('the catalog feed sends only what changed since the cursor', async () => {
  const shop = await createShop(server);
  await createProduct(shop, { name: 'Anterior' });
  const { cursor } = await shop.admin.call(syncApi.listCatalogChanges);
  await createProduct(shop, { name: 'Nuevo' });
  const { items } = await shop.admin.call(syncApi.listCatalogChanges, { cursor });
  assert.deepEqual(
    items.map((entry) => entry.productName),
    ['Nuevo'],
  );
});

test('the catalog feed does not skip a transaction that commits late', async () => {
  const shop = await createShop(server);
  const product = await createProduct(shop);
  const slowClient = await server.pool.connect();
  await slowClient.query('BEGIN');
  await slowClient.query("UPDATE products SET name = 'Tardío' WHERE id = $1", [product.id]);

  await createProduct(shop, { name: 'Posterior' });
  const { cursor } = await shop.admin.call(syncApi.listCatalogChanges);
  await slowClient.query('COMMIT');
  slowClient.release();

  const { items } = await shop.admin.call(syncApi.listCatalogChanges, { cursor });
  assert.deepEqual(
    items.map((entry) => entry.productName),
    ['Tardío'],
  );
});
