import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import express from 'express';
import { Pool } from 'pg';
import { connectDatabase } from './db/connectDatabase';
import { migrateDatabase } from './db/migrateDatabase';
import { startEventBus } from './events/eventBus';
import { configureApp } from './http/configureApp';
import { createHttpServer } from './http/createHttpServer';
import type { JobHandler } from './jobs/job';
import { startJobRunner } from './jobs/startJobRunner';
import { JOB_HANDLERS } from './moduleRegistry';
import type { Runtime } from './runtime';
import { ConfigurationError } from './settings';

const AUXILIARY_POOL_SIZE = 6;
const IDLE_SOCKET_SWEEP_MS = 100;
/** A request still unfinished this long after `stop`, such as a stalled upload, is cut off. */
const SHUTDOWN_TIMEOUT_MS = 30_000;

export interface RunningServer {
  port: number;
  runtime: Runtime;
  /** Finishes the requests and jobs in progress, then releases every connection. */
  stop(): Promise<void>;
}

interface ServerOptions extends Pick<Runtime, 'settings' | 'services' | 'logger'> {
  jobHandlers?: JobHandler[];
}

export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { settings, services, logger, jobHandlers = JOB_HANDLERS } = options;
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

  const app = express();
  const httpServer = createHttpServer(app);
  await once(httpServer.listen(settings.PORT), 'listening').catch((error: Error) => {
    throw new ConfigurationError(`Cannot listen on PORT ${settings.PORT} (${error.message}).`);
  });
  const { port } = httpServer.address() as AddressInfo;
  const publicUrl = new URL(settings.PUBLIC_URL ?? `http://localhost:${port}`).origin;
  const runtime = { settings, publicUrl, services, logger, sequelize, auxiliaryPool, events };
  configureApp(app, runtime);
  const jobRunner = await startJobRunner(runtime, jobHandlers);

  async function stop(): Promise<void> {
    const closed = once(httpServer.close(), 'close');
    // Repeated, because a request in progress may still become an event stream or an idle socket.
    const sweep = setInterval(() => {
      events.disconnectSubscribers();
      httpServer.closeIdleConnections();
    }, IDLE_SOCKET_SWEEP_MS);
    const deadline = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
    await Promise.all([closed, jobRunner.stop()]);
    clearInterval(sweep);
    clearTimeout(deadline);
    await events.stop();
    await Promise.all([sequelize.close(), auxiliaryPool.end()]);
  }

  return { port, runtime, stop };
}
