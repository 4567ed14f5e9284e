import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseProductionSettings, parseSettings } from '@persiana/server/settings';

test('production start-up names every missing setting', () => {
  assert.throws(() => parseProductionSettings({}), /DATABASE_URL.*\nSMTP_URL.*\nMAIL_FROM/);
});

test('the port defaults to 3000', () => {
  assert.equal(parseSettings({ DATABASE_URL: 'postgres://localhost/persiana' }).PORT, 3000);
});
