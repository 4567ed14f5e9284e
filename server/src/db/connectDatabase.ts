import { types, type Client } from 'pg';
import { ConnectionError, Sequelize } from 'sequelize';
import { ConfigurationError, type Settings } from '../settings';
import { initializeModels } from './model';
import { preparingDriver } from './preparedStatements';

/** The default for development tools. The production entry requires DATABASE_URL. */
export const LOCAL_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/persiana';

function parseSafeInteger(text: string): number {
  const value = Number(text);
  if (!Number.isSafeInteger(value)) throw new RangeError(`Expected a safe integer, got ${text}`);
  return value;
}

/** Money and quantities are BIGINT and their sums NUMERIC; both are whole numbers by design. */
function installTypeParsers(client: Client): void {
  client.setTypeParser(types.builtins.INT8, parseSafeInteger);
  client.setTypeParser(types.builtins.NUMERIC, parseSafeInteger);
}

export function createUnreachableDatabaseError(databaseUrl: string, cause: Error): Error {
  const { host } = new URL(databaseUrl);
  const reason = cause.message || 'connection refused';
  return new ConfigurationError(
    `Cannot connect to PostgreSQL at ${host} (${reason}): start it, or set DATABASE_URL to its address in the environment or in .env.`,
  );
}

export async function connectDatabase(settings: Settings): Promise<Sequelize> {
  const sequelize = new Sequelize(settings.DATABASE_URL, {
    dialectModule: preparingDriver,
    logging: false,
    pool: { max: settings.DATABASE_POOL_SIZE },
    define: { underscored: true, timestamps: false },
    hooks: { afterConnect: (connection) => installTypeParsers(connection as Client) },
    // JIT compilation costs more than it saves on statements that run for milliseconds.
    dialectOptions: { options: '-c jit=off' },
  });
  initializeModels(sequelize);
  try {
    await sequelize.authenticate();
  } catch (error) {
    if (!(error instanceof ConnectionError)) throw error;
    throw createUnreachableDatabaseError(settings.DATABASE_URL, error);
  }
  return sequelize;
}
