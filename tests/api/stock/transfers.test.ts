import assert from 'node:assert/strict';
import { before, test } from 'node:test';
import { transfersApi } from '@persiana/contracts/transfers';
import { createProduct } from '../../support/products';
import { addMember } from '../../support/shop';
import {
  buildLot,
  buildTransferDraft,
  createTwoBranchShop,
  draftTransfer,
  getBranchStock,
  getTransfer,
  sendAndReceiveTransfer,
  sendTransfer,
} from '../../support/stock';
import { setUpTestServer } from '../../support/testServer';

const server = setUpTestServer();
let shop;
before(async () => (shop = await createTwoBranchShop(server)));

async function getDistribution(product) {
  const origin = await getBranchStock(shop, product);
  const destination = await getBranchStock(shop, product, shop.secondBranchId);
  return {
    origin: origin.onHand,
    inTransit: destination.inTransit,
    destination: destination.onHand,
  };
}

test('sent units are at neither branch', async () => {
  const product = await createProduct(shop, { stock: 8000 });
  await sendTransfer(shop, product, 5000);
  assert.deepEqual(await getDistribution(product), {
    origin: 3000,
    inTransit: 5000,
    destination: 0,
  });
});

test('lots arrive with their batch and expiry, and expired ones stay behind', async () => {
  const lots = [buildLot('L0', -5, 4000), buildLot('L1', 30, 2000), buildLot('L2', 365, 1000)];
  const product = await createProduct(shop, { lots });
  const { transferId } = await sendTransfer(shop, product, 3000);
  const { lines } = await getTransfer(shop, transferId);
  await shop.admin.call(transfersApi.receiveTransfer, {
    transferId,
    lines: lines.map(({ id, quantity }) => ({ lineId: id, received: quantity })),
  });
  const stock = await getBranchStock(shop, product, shop.secondBranchId);
  assert.deepEqual(
    stock.lots.map(({ batchCode, expiry, onHand }) => ({ batchCode, expiry, quantity: onHand })),
    lots.slice(1),
  );
});

test('sending issues a delivery note', async () => {
  const { transferId } = await sendTransfer(shop, await createProduct(shop), 1000);
  const { rows } = await server.pool.query('SELECT id, kind FROM documents WHERE source_id = $1', [
    transferId,
  ]);
  assert.deepEqual(rows, [
    { id: (await getTransfer(shop, transferId)).deliveryNoteId, kind: 'deliveryNote' },
  ]);
});

test('sending more than is available is refused', async () => {
  const draft = await draftTransfer(shop, await createProduct(shop, { stock: 1000 }), 2000);
  assert.equal(
    (await shop.admin.expectRefusal(transfersApi.sendTransfer, draft)).code,
    'insufficient_stock',
  );
});

test('a draft that was edited meanwhile is not sent', async () => {
  const product = await createProduct(shop);
  const draft = await draftTransfer(shop, product, 1000);
  await shop.admin.call(transfersApi.updateTransfer, {
    ...draft,
    ...buildTransferDraft(shop, product, 9000),
  });
  assert.equal(
    (await shop.admin.expectRefusal(transfersApi.sendTransfer, draft)).code,
    'stale_version',
  );
});

test("the destination's manager cannot send", async () => {
  const manager = await addMember(shop, 'manager', { branchIds: [shop.secondBranchId] });
  const draft = await draftTransfer(shop, await createProduct(shop), 1000);
  assert.equal((await manager.expectRefusal(transfersApi.sendTransfer, draft)).status, 403);
});

test("the origin's manager cannot receive", async () => {
  const manager = await addMember(shop, 'manager');
  const { transferId, lineId } = await sendTransfer(shop, await createProduct(shop), 1000);
  const receipt = { transferId, lines: [{ lineId, received: 1000 }] };
  assert.equal((await manager.expectRefusal(transfersApi.receiveTransfer, receipt)).status, 403);
});

test('two receptions add the units once', async () => {
  const product = await createProduct(shop, { stock: 5000 });
  const { transferId, lineId } = await sendTransfer(shop, product, 5000);
  const receiveAll = () =>
    shop.admin.request(transfersApi.receiveTransfer, {
      transferId,
      lines: [{ lineId, received: 5000 }],
    });
  await Promise.all([receiveAll(), receiveAll()]);
  assert.deepEqual(await getDistribution(product), { origin: 0, inTransit: 0, destination: 5000 });
});

for (const { received, outcome, origin, destination } of [
  { received: 4000, outcome: 'arrived', origin: 5000, destination: 5000 },
  { received: 4000, outcome: 'returned', origin: 6000, destination: 4000 },
  { received: 4000, outcome: 'lost', origin: 5000, destination: 4000 },
  { received: 6000, outcome: 'arrived', origin: 4000, destination: 6000 },
  { received: 6000, outcome: 'returned', origin: 5000, destination: 5000 },
]) {
  test(`${received} received of 5000 sent, with the difference resolved as ${outcome}`, async () => {
    const product = await createProduct(shop, { stock: 10_000 });
    const line = await sendAndReceiveTransfer(shop, product, 5000, received);
    await shop.admin.call(transfersApi.resolveDiscrepancy, { ...line, outcome, quantity: 1000 });
    assert.deepEqual(await getDistribution(product), { origin, inTransit: 0, destination });
  });
}

test('a discrepancy stays open until all of it is resolved', async () => {
  const line = await sendAndReceiveTransfer(shop, await createProduct(shop), 5000, 3000);
  const statuses = [];
  for (const outcome of ['arrived', 'lost']) {
    await shop.admin.call(transfersApi.resolveDiscrepancy, { ...line, outcome, quantity: 1000 });
    statuses.push((await getTransfer(shop, line.transferId)).status);
  }
  assert.deepEqual(statuses, ['discrepancy', 'received']);
});

test('a resolution cannot exceed the difference', async () => {
  const line = await sendAndReceiveTransfer(shop, await createProduct(shop), 5000, 4000);
  const resolution = { ...line, outcome: 'arrived', quantity: 2000 };
  assert.equal(
    (await shop.admin.expectRefusal(transfersApi.resolveDiscrepancy, resolution)).code,
    'exceeds_difference',
  );
});
