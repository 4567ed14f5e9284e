import assert from 'node:assert/strict';
import { test } from 'node:test';
import { noop } from 'es-toolkit';
import { FAULTS } from '../../bench/soak/faults';
import { runSoak } from '../../bench/soak/runSoak';

const SHORT_RUN = { seed: 1, shopCount: 1, expiresTimers: true, log: noop };

test('nothing is lost, duplicated or mismatched under one fault of each kind', async () => {
  const faultCount = Object.keys(FAULTS).length;
  const { findings } = await runSoak({ ...SHORT_RUN, operationCount: 160, faultCount });
  assert.deepEqual(findings, { lost: [], duplicated: [], mismatches: [] });
});

test('the soak reports duplicates when the database forgets command ids', async () => {
  const options = { ...SHORT_RUN, operationCount: 30, faultCount: 2, breaksIdempotency: true };
  const { findings } = await runSoak(options);
  assert.notDeepEqual(findings.duplicated, []);
});
