import { Client, DatabaseError, escapeIdentifier } from 'pg';
import {
  createUnreachableDatabaseError,
  LOCAL_DATABASE_URL,
} from '@persiana/server/db/connectDatabase';

const INVALID_CATALOG_NAME = '3D000';

/** The configured database, or the database called `name` on the same server. */
export function getDatabaseUrl(name?: string): string {
  const url = new URL(process.env.DATABASE_URL ?? LOCAL_DATABASE_URL);
  if (name) url.pathname = `/${name}`;
  return url.href;
}

async function runStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = new Client(databaseUrl);
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

function quoteDatabaseName(databaseUrl: string): string {
  return escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await runStatement(databaseUrl, 'SELECT 1');
  } catch (error) {
    if (!(error instanceof DatabaseError && error.code === INVALID_CATALOG_NAME)) {
      throw createUnreachableDatabaseError(databaseUrl, error as Error);
    }
    const name = quoteDatabaseName(databaseUrl);
    await runStatement(
      getDatabaseUrl('postgres'),
      `CREATE DATABASE ${name} ENCODING 'UTF8' TEMPLATE template0`,
    );
  }
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  const name = quoteDatabaseName(databaseUrl);
  return runStatement(getDatabaseUrl('postgres'), `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`);
}
