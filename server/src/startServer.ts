import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { Pool } from 'pg';
import { connectDatabase } from './db/connectDatabase';
import { migrateDatabase } from './db/migrateDatabase';
import { startEventBus } from './events/eventBus';
import { createApp } from './http/createApp';
import { startJobRunner } from './jobs/startJobRunner';
import { JOB_HANDLERS } from './moduleRegistry';
import type { Runtime } from './runtime';

const AUXILIARY_POOL_SIZE = 6;
const IDLE_SOCKET_SWEEP_MS = 100;

export interface RunningServer {
  port: number;
  runtime: Runtime;
  /** Finishes the requests and jobs in progress, then releases every connection. */
  stop(): Promise<void>;
}

export async function startServer({
  settings,
  services,
  logger,
}: Pick<Runtime, 'settings' | 'services' | 'logger'>): Promise<RunningServer> {
  const sequelize = await connectDatabase(settings);
  const auxiliaryPool = new Pool({
    connectionString: settings.DATABASE_URL,
    max: AUXILIARY_POOL_SIZE,
  });
  const logConnectionError = (err: Error) => logger.warn({ err }, 'database connection lost');
  auxiliaryPool.on('error', logConnectionError);
  auxiliaryPool.on('connect', (client) => client.on('error', logConnectionError));

  await migrateDatabase(sequelize, auxiliaryPool);
  const events = await startEventBus(auxiliaryPool, logger);

  const httpServer = createServer().listen(settings.PORT);
  await once(httpServer, 'listening');
  const { port } = httpServer.address() as AddressInfo;
  const publicUrl = new URL(settings.PUBLIC_URL ?? `http://localhost:${port}`).origin;
  const runtime = { settings, publicUrl, services, logger, sequelize, auxiliaryPool, events };
  httpServer.on('request', createApp(runtime));
  const jobRunner = await startJobRunner(runtime, JOB_HANDLERS);

  async function stop(): Promise<void> {
    const closed = once(httpServer.close(), 'close');
    events.disconnectSubscribers();
    const sweep = setInterval(() => httpServer.closeIdleConnections(), IDLE_SOCKET_SWEEP_MS);
    await Promise.all([closed, jobRunner.stop()]);
    clearInterval(sweep);
    await events.stop();
    await Promise.all([sequelize.close(), auxiliaryPool.end()]);
  }

  return { port, runtime, stop };
}
