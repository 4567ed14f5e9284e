import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createProcessLock } from '../../../src/persistence/exclusiveLock';
import { createSaleQueue } from '../../../src/persistence/saleQueue';
import { createMemoryStorage } from '../../support/memoryStorage';
import { waitUntil } from '../../support/waitUntil';

const LONG_TIMEOUT_MS = 60_000;

const buildFailure = (status, code = 'failed') => ({ status, code, message: `Error ${status}` });
const buildSale = (id, userId = 'ana') => ({
  command: { commandId: id, branchId: 'centro', soldAt: id },
  userId,
});
const selectAll = () => true;

/** `openTab` gives a queue over the device's one storage, as a second tab or a restart would. */
function setUpDevice(getReply = () => null) {
  const storage = createMemoryStorage();
  const runExclusive = createProcessLock();
  const sentCommands = [];
  async function send(command) {
    sentCommands.push(command);
    return getReply(command);
  }
  const openTab = (options = {}) => createSaleQueue({ storage, send, runExclusive, ...options });
  return {
    storage,
    sentCommands,
    openTab,
    queue: openTab(),
    listSentIds: () => sentCommands.map((command) => command.commandId),
    listQueuedIds: async () =>
      (await openTab().refresh()).sales.map((sale) => sale.command.commandId),
  };
}

test('a sale is stored before it is sent, and removed once accepted', async () => {
  let storedCountWhenSent;
  const device = setUpDevice(() => {
    storedCountWhenSent = device.storage.records.size;
    return null;
  });
  await device.queue.confirm(buildSale('a'), LONG_TIMEOUT_MS);
  assert.deepEqual([storedCountWhenSent, device.storage.records.size], [1, 0]);
});

test('a sale that cannot be stored is not sent', async () => {
  const { storage, queue, listSentIds } = setUpDevice();
  storage.setItem = () => Promise.reject(new Error('Quota exceeded'));
  await assert.rejects(queue.confirm(buildSale('a'), LONG_TIMEOUT_MS), /Quota/);
  assert.deepEqual(listSentIds(), []);
});

test('a refusal while confirming removes the entry', async () => {
  const { queue, listQueuedIds } = setUpDevice(() => buildFailure(422));
  await assert.rejects(queue.confirm(buildSale('a'), LONG_TIMEOUT_MS), /Error 422/);
  assert.deepEqual(await listQueuedIds(), []);
});

for (const status of [null, 401, 429, 500]) {
  test(`status ${status} while confirming hands the sale over`, async () => {
    const { queue, listQueuedIds } = setUpDevice(() => buildFailure(status));
    await queue.confirm(buildSale('a'), LONG_TIMEOUT_MS);
    assert.deepEqual(await listQueuedIds(), ['a']);
  });
}

function setUpSlowDevice() {
  const resolvers = [];
  const device = setUpDevice(() => new Promise((resolve) => resolvers.push(resolve)));
  return {
    ...device,
    sendReply: async (reply) => (await waitUntil(() => resolvers.shift()))(reply),
  };
}

test('a refusal after the hand-over keeps the entry', async () => {
  const { queue, sendReply, listQueuedIds } = setUpSlowDevice();
  await queue.confirm(buildSale('a'), 0);
  await sendReply(buildFailure(422));
  assert.deepEqual(await listQueuedIds(), ['a']);
});

test('an acceptance after the hand-over removes the entry', async () => {
  const { queue, storage, sendReply } = setUpSlowDevice();
  await queue.confirm(buildSale('a'), 0);
  await sendReply(null);
  await waitUntil(() => storage.records.size === 0);
});

test('another tab does not hand over a sale that is being refused', async () => {
  const { queue, openTab, sendReply, sentCommands } = setUpSlowDevice();
  const refusal = assert.rejects(queue.confirm(buildSale('a'), LONG_TIMEOUT_MS));
  await waitUntil(() => sentCommands.length === 1);
  await Promise.all([openTab().flush(selectAll), sendReply(buildFailure(422)), refusal]);
  assert.equal(sentCommands.length, 1);
});

test('two tabs send each entry once, oldest first, as handed over', async () => {
  const { queue, openTab, sentCommands, listSentIds } = setUpDevice();
  for (const id of ['c', 'a', 'b']) await queue.enqueue(buildSale(id));
  await Promise.all([queue.flush(selectAll), openTab().flush(selectAll)]);
  assert.deepEqual(listSentIds(), ['a', 'b', 'c']);
  assert.ok(sentCommands.every((command) => command.isHandedOver));
});

test('a refused entry keeps its error and does not hold up the rest', async () => {
  const { queue } = setUpDevice(({ commandId }) => (commandId === 'a' ? buildFailure(422) : null));
  for (const id of ['a', 'b']) await queue.enqueue(buildSale(id));
  const { sales } = await queue.flush(selectAll);
  assert.deepEqual(sales, [{ ...buildSale('a'), errorMessage: 'Error 422' }]);
});

test('an unreadable record is kept and does not hold up the rest', async () => {
  const { queue, storage } = setUpDevice();
  await queue.enqueue(buildSale('a'));
  await storage.setItem([...storage.records.keys()][0], '{"comm');
  await queue.enqueue(buildSale('b'));
  assert.deepEqual(await queue.flush(selectAll), { sales: [], unreadableCount: 1 });
});

test("a flush leaves other users' entries alone", async () => {
  const { queue, listQueuedIds } = setUpDevice();
  await queue.enqueue(buildSale('a', 'ana'));
  await queue.enqueue(buildSale('b', 'beto'));
  await queue.flush((sale) => sale.userId === 'beto');
  assert.deepEqual(await listQueuedIds(), ['a']);
});

test('an entry that the server recorded before an upgrade counts as sent', async () => {
  const { queue } = setUpDevice(() => buildFailure(409, 'command_reused'));
  await queue.enqueue(buildSale('a'));
  assert.deepEqual((await queue.flush(selectAll)).sales, []);
});
