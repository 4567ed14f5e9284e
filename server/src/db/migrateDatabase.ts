import { difference } from 'es-toolkit';
import { Logger, runMigrations as migrateJobTables } from 'graphile-worker';
import type { Pool } from 'pg';
import type { Sequelize } from 'sequelize';
import { Umzug } from 'umzug';
import { ConfigurationError } from '../settings';
import * as migrations from './migrations';
import { queryRows } from './scope';
import { sql, type Sql } from './sql';

/** For a tool that only reads, and so cannot apply the pending migrations itself. */
export async function assertDatabaseIsMigrated(sequelize: Sequelize): Promise<void> {
  const appliedRows = (await sequelize.getQueryInterface().tableExists('migrations'))
    ? await queryRows<{ name: string }>(sequelize, sql`SELECT name FROM migrations`)
    : [];
  const names = Object.keys(migrations);
  const appliedNames = appliedRows.map((row) => row.name);
  const pendingCount = difference(names, appliedNames).length;
  if (pendingCount === 0) return;
  throw new ConfigurationError(
    `The database at DATABASE_URL lacks ${pendingCount} of ${names.length} migrations. Start the server on it once to apply them.`,
  );
}

/** Applies the pending migrations in one transaction. Processes that start together take turns. */
export async function migrateDatabase(sequelize: Sequelize, jobPool: Pool): Promise<void> {
  await sequelize.transaction(async (transaction) => {
    const query = (statement: Sql) =>
      queryRows<{ name: string }>(sequelize, statement, transaction);
    await query(sql`SELECT pg_advisory_xact_lock(hashtext('persiana.migrations'))`);
    await query(sql`CREATE TABLE IF NOT EXISTS migrations (name text PRIMARY KEY)`);

    const umzug = new Umzug({
      migrations: Object.entries<string>({ ...migrations })
        .sort(([left], [right]) => left.localeCompare(right))
        .map(([name, statements]) => ({
          name,
          up: () => sequelize.query(statements, { transaction }),
        })),
      // Umzug's SequelizeStorage would record a migration outside this transaction.
      storage: {
        executed: async () =>
          (await query(sql`SELECT name FROM migrations`)).map((row) => row.name),
        logMigration: async ({ name }) => {
          await query(sql`INSERT INTO migrations VALUES (${name})`);
        },
        unlogMigration: async ({ name }) => {
          await query(sql`DELETE FROM migrations WHERE name = ${name}`);
        },
      },
      logger: undefined,
    });
    await umzug.up();
    await migrateJobTables({ pgPool: jobPool, logger: new Logger(() => () => {}) });
  });
}
