import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertDatabaseIsMigrated } from '@persiana/server/db/migrateDatabase';
import { setUpTestServer } from '../../support/testServer';

const server = setUpTestServer();

test('a database that a server has started on counts as migrated', async () => {
  await assert.doesNotReject(assertDatabaseIsMigrated(server.runtime.sequelize));
});

test('a database of an earlier release is refused with its pending count', async (testContext) => {
  const { rows } = await server.pool.query(
    'DELETE FROM migrations WHERE name = (SELECT max(name) FROM migrations) RETURNING name',
  );
  testContext.after(() => server.pool.query('INSERT INTO migrations VALUES ($1)', [rows[0].name]));
  await assert.rejects(assertDatabaseIsMigrated(server.runtime.sequelize), /lacks 1 of/);
});

test('a database with no migrations table is refused', async (testContext) => {
  await server.pool.query('ALTER TABLE migrations RENAME TO renamed_migrations');
  testContext.after(() => server.pool.query('ALTER TABLE renamed_migrations RENAME TO migrations'));
  await assert.rejects(assertDatabaseIsMigrated(server.runtime.sequelize), /lacks (\d+) of \1 /);
});
