import assert from 'node:assert/strict';
import { test } from 'node:test';
import { noop } from 'es-toolkit';
import { createProcessLock } from '../../../src/persistence/exclusiveLock';
import { createFeedReplica } from '../../../src/persistence/feedReplica';
import { createMemoryStorage } from '../../support/memoryStorage';

const buildPage = (cursor, values, hasMore = false) => ({
  cursor,
  changes: Object.entries(values),
  hasMore,
});

/** Starts the app on `storage`. The server answers with `pages` and is unreachable after them. */
async function startReplica(storage, pages = []) {
  const state = { values: null, requestedCursors: [] };
  const replica = createFeedReplica({
    storage,
    runExclusive: createProcessLock(),
    storageKey: 'feed',
    async fetchPage(cursor) {
      state.requestedCursors.push(cursor);
      return pages.shift() ?? Promise.reject(new Error('Unreachable'));
    },
    onChange: (view) => (state.values = view.list().sort()),
  });
  await replica.restore();
  await Promise.allSettled([replica.pull()]);
  return state;
}

async function createSyncedStorage() {
  const storage = createMemoryStorage();
  await startReplica(storage, [
    buildPage('1', { aa: 'yerba' }, true),
    buildPage('2', { bb: 'arroz' }),
  ]);
  return storage;
}

test('a restart restores every page and resumes from the last cursor', async () => {
  const state = await startReplica(await createSyncedStorage());
  assert.deepEqual(state, { values: ['arroz', 'yerba'], requestedCursors: ['2'] });
});

test('a change rewrites only its own page', async (t) => {
  const storage = await createSyncedStorage();
  const setItems = t.mock.method(storage, 'setItems');
  await startReplica(storage, [buildPage('3', { bb: 'azúcar' })]);
  const writtenKeys = setItems.mock.calls[0].arguments[0].map(([key]) => key);
  assert.deepEqual(writtenKeys, ['feed.page.bb', 'feed.cursor']);
});

test('a full copy removes the records that it lacks', async () => {
  const storage = await createSyncedStorage();
  await startReplica(storage, [{ ...buildPage('3', { bb: 'arroz' }), isReset: true }]);
  assert.deepEqual((await startReplica(storage)).values, ['arroz']);
});

test('a removal survives a restart', async () => {
  const storage = await createSyncedStorage();
  await startReplica(storage, [buildPage('3', { aa: null })]);
  assert.deepEqual((await startReplica(storage)).values, ['arroz']);
});

test('half of a first download is never shown as the catalog', async () => {
  const storage = createMemoryStorage();
  await startReplica(storage, [buildPage('1', { aa: 'yerba' }, true)]);
  assert.equal((await startReplica(storage)).values, null);
});

test('a copy that another tab erased is stored whole again', async () => {
  const storage = await createSyncedStorage();
  const replica = createFeedReplica({
    storage,
    runExclusive: createProcessLock(),
    storageKey: 'feed',
    fetchPage: async () => buildPage('3', { bb: 'azúcar' }),
    onChange: noop,
  });
  await replica.restore();
  storage.records.clear();
  await replica.pull();
  assert.deepEqual((await startReplica(storage)).values, ['azúcar', 'yerba']);
});

test('a damaged page causes a full download', async () => {
  const storage = await createSyncedStorage();
  await storage.setItem('feed.page.aa', '{"aa');
  assert.deepEqual((await startReplica(storage)).requestedCursors, [undefined]);
});
