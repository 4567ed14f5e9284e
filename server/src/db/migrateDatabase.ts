import { Logger, runMigrations as migrateJobTables } from 'graphile-worker';
import type { Pool } from 'pg';
import type { Sequelize } from 'sequelize';
import { Umzug } from 'umzug';
import * as migrations from './migrations';
import { queryRows } from './scope';
import { sql, type Sql } from './sql';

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
