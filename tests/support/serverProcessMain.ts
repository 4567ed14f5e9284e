import { runEntryPoint, stopOnSignal } from '@persiana/server/runEntryPoint';
import { startConsole } from '../../dev/console/startConsole';
import { dropDatabase } from '../../dev/database';
import { seedDemo } from '../../dev/demo/seedDemo';
import { startDevServer } from '../../dev/startDevServer';
import { createTestDatabaseUrl } from './testServer';

const MEMORY_SAMPLE_INTERVAL_MS = 50;

/** Sampled, because on Linux a child's `maxRSS` starts from its parent's. */
function reportPeakMemoryOnRequest() {
  let peakResidentBytes = 0;
  const sampleMemory = () =>
    (peakResidentBytes = Math.max(peakResidentBytes, process.memoryUsage.rss()));
  setInterval(sampleMemory, MEMORY_SAMPLE_INTERVAL_MS).unref();
  process.on('message', () => process.send(sampleMemory()));
}

runEntryPoint(async () => {
  const isTemporary = process.argv.includes('--temporary-database');
  const databaseUrl = isTemporary ? createTestDatabaseUrl() : process.env.DATABASE_URL;
  const server = await startDevServer({
    environment: { ...process.env, DATABASE_URL: databaseUrl },
    standInTimeoutMs: 200,
  });
  const devConsole = await startConsole(server, 0);
  if (process.argv.includes('--demo')) await seedDemo(server);

  stopOnSignal(async () => {
    await server.stop();
    if (isTemporary) await dropDatabase(databaseUrl);
  });
  process.once('disconnect', () => process.kill(process.pid, 'SIGTERM'));
  reportPeakMemoryOnRequest();
  const consoleUrl = `http://127.0.0.1:${devConsole.address().port}`;
  process.send({ url: server.url, port: server.port, consoleUrl, databaseUrl });
});
