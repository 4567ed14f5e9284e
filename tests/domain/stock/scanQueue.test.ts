import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createScanQueue } from '../../../src/persistence/scanQueue';
import { createMemoryStorage } from '../../support/memoryStorage';

const buildScan = (id, userId = 'ana') => ({
  command: { commandId: id, scannedAt: id },
  userId,
  status: 'unsent',
});

/** Starts the app on `storage`. The server answers every scan with `outcome`. */
async function startQueue(storage, outcome = { status: 'counted' }) {
  const state = { scans: [], sentIds: [] };
  const queue = createScanQueue({
    storage,
    async send({ commandId }) {
      state.sentIds.push(commandId);
      return outcome;
    },
    onChange: (scans) => (state.scans = scans),
  });
  await queue.restoreScans();
  return { queue, state };
}

/** Stores `scans`, restarts, sends those of "ana", and restarts again. */
async function sendAfterRestart(scans, outcome?) {
  const storage = createMemoryStorage();
  await Promise.all(scans.map((await startQueue(storage)).queue.saveScan));
  const { queue, state } = await startQueue(storage, outcome);
  await queue.sendScans('ana');
  return { sentIds: state.sentIds, storedScans: (await startQueue(storage)).state.scans };
}

test('scans survive a restart, and are sent oldest first and removed', async () => {
  const result = await sendAfterRestart([buildScan('b'), buildScan('a')]);
  assert.deepEqual(result, { sentIds: ['a', 'b'], storedScans: [] });
});

test('sending stops at a scan that gets no answer, and keeps them all', async () => {
  const scans = [buildScan('a'), buildScan('b')];
  const result = await sendAfterRestart(scans, { status: 'unsent' });
  assert.deepEqual(result, { sentIds: ['a'], storedScans: scans });
});

test('a refused scan is kept with its message', async () => {
  const refusal = { status: 'refused', message: 'Unknown barcode' };
  const { storedScans } = await sendAfterRestart([buildScan('a')], refusal);
  assert.deepEqual(storedScans, [{ ...buildScan('a'), ...refusal }]);
});

test("another user's scans are not sent", async () => {
  const { sentIds } = await sendAfterRestart([buildScan('a', 'beto')]);
  assert.deepEqual(sentIds, []);
});
