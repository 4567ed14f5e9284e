import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createCountQueue } from '../../../src/persistence/countQueue';
import { createMemoryStorage } from '../../support/memoryStorage';

const buildEntry = (id, userId = 'ana') => ({
  command: { commandId: id, countedAt: id },
  userId,
  status: 'unsent',
});

/** Starts the app on `storage`. The server answers every entry with `outcome`. */
async function startQueue(storage, outcome = { status: 'counted' }) {
  const state = { entries: [], sentIds: [] };
  const queue = createCountQueue({
    storage,
    async send({ commandId }) {
      state.sentIds.push(commandId);
      return outcome;
    },
    onChange: (entries) => (state.entries = entries),
  });
  await queue.restoreEntries();
  return { queue, state };
}

/** Stores `entries`, restarts, sends those of "ana", and restarts again. */
async function sendAfterRestart(entries, outcome?) {
  const storage = createMemoryStorage();
  await Promise.all(entries.map((await startQueue(storage)).queue.saveEntry));
  const { queue, state } = await startQueue(storage, outcome);
  await queue.sendEntries('ana');
  return { sentIds: state.sentIds, storedEntries: (await startQueue(storage)).state.entries };
}

test('entries survive a restart, and are sent oldest first and removed', async () => {
  const result = await sendAfterRestart([buildEntry('b'), buildEntry('a')]);
  assert.deepEqual(result, { sentIds: ['a', 'b'], storedEntries: [] });
});

test('sending stops at an entry that gets no answer, and keeps them all', async () => {
  const entries = [buildEntry('a'), buildEntry('b')];
  const result = await sendAfterRestart(entries, { status: 'unsent' });
  assert.deepEqual(result, { sentIds: ['a'], storedEntries: entries });
});

test('a refused entry is kept with its message', async () => {
  const refusal = { status: 'refused', message: 'The count is closed' };
  const { storedEntries } = await sendAfterRestart([buildEntry('a')], refusal);
  assert.deepEqual(storedEntries, [{ ...buildEntry('a'), ...refusal }]);
});

test("another user's entries are not sent", async () => {
  const { sentIds } = await sendAfterRestart([buildEntry('a', 'beto')]);
  assert.deepEqual(sentIds, []);
});
