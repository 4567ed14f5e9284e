import { runEntryPoint, stopOnSignal } from '@persiana/server/runEntryPoint';
import { startConsole } from '../../dev/console/startConsole';
import { dropDatabase } from '../../dev/database';
import { seedDemo } from '../../dev/demo/seedDemo';
import { startDevServer } from '../../dev/startDevServer';
import { createTestDatabaseUrl } from './testServer';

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
  const consoleUrl = `http://127.0.0.1:${devConsole.address().port}`;
  process.send({ url: server.url, port: server.port, consoleUrl, databaseUrl });
});
