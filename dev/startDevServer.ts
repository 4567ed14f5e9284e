import { Pool } from 'pg';
import type { DestinationStream } from 'pino';
import type { JobHandler } from '@persiana/server/jobs/job';
import { createLogger } from '@persiana/server/logger';
import { parseSettings } from '@persiana/server/settings';
import { startServer } from '@persiana/server/startServer';
import { createDatabaseIfMissing } from './database';
import { createStandIns } from './standIns/createStandIns';

const STAND_IN_POOL_SIZE = 3;
const DEVELOPMENT_KEY = 'development-key-that-protects-nothing';

interface DevServerOptions {
  environment: Record<string, string | undefined>;
  standInTimeoutMs: number;
  logDestination?: DestinationStream;
  jobHandlers?: JobHandler[];
}

export type DevServer = Awaited<ReturnType<typeof startDevServer>>;

/** The real server, built from stand-ins. Development, tests and benchmarks all start it here. */
export async function startDevServer(options: DevServerOptions) {
  const settings = parseSettings({ CREDENTIALS_KEY: DEVELOPMENT_KEY, ...options.environment });
  const logger = createLogger(settings.LOG_LEVEL, options.logDestination);
  await createDatabaseIfMissing(settings.DATABASE_URL);

  const pool = new Pool({ connectionString: settings.DATABASE_URL, max: STAND_IN_POOL_SIZE });
  pool.on('error', (err) => logger.warn({ err }, 'stand-in database connection lost'));
  const standIns = await createStandIns(pool, options.standInTimeoutMs);
  const server = await startServer({
    settings,
    logger,
    services: standIns.services,
    jobHandlers: options.jobHandlers,
  });

  return {
    port: server.port,
    url: `http://localhost:${server.port}`,
    runtime: server.runtime,
    standIns,
    pool,
    async stop() {
      await server.stop();
      await pool.end();
    },
  };
}
