import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseProductionSettings, parseSettings } from '@persiana/server/settings';

test('production start-up names every missing setting', () => {
  assert.throws(() => parseProductionSettings({}), /DATABASE_URL.*\nSMTP_URL.*\nMAIL_FROM/);
});

test('a blank setting takes its default', () => {
  assert.equal(
    parseSettings({ DATABASE_URL: 'postgres://localhost/persiana', PORT: '' }).PORT,
    3000,
  );
});

test('a public address with no scheme is refused', () => {
  const environment = {
    DATABASE_URL: 'postgres://localhost/persiana',
    PUBLIC_URL: 'localhost:3000',
  };
  assert.throws(() => parseSettings(environment), /PUBLIC_URL/);
});

test('the port defaults to 3000', () => {
  assert.equal(parseSettings({ DATABASE_URL: 'postgres://localhost/persiana' }).PORT, 3000);
});
