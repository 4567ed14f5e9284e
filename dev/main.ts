import { spawn } from 'node:child_process';
import { runEntryPoint, stopOnSignal } from '@persiana/server/runEntryPoint';
import { startConsole } from './console/startConsole';
import { getDatabaseUrl } from './database';
import { listTestLogins } from './demo/listTestLogins';
import { seedDemo } from './demo/seedDemo';
import { startDevServer } from './startDevServer';

const STAND_IN_TIMEOUT_MS = 10_000;

function startExpo(expoPort: string, apiPort: number) {
  const expoArguments = [require.resolve('expo/bin/cli'), 'start', '--port', expoPort];
  // The app finds the API on the host that served its bundle, so a phone needs no other setting.
  const env = { ...process.env, EXPO_PUBLIC_API_PORT: String(apiPort) };
  return spawn(process.execPath, expoArguments, { stdio: 'inherit', env });
}

runEntryPoint(async () => {
  const server = await startDevServer({
    environment: { LOG_LEVEL: 'warn', ...process.env, DATABASE_URL: getDatabaseUrl() },
    standInTimeoutMs: STAND_IN_TIMEOUT_MS,
  });
  await startConsole(server, server.port + 1);
  await seedDemo(server);

  const expoPort = process.env.EXPO_PORT ?? '8081';
  const expo = process.argv.includes('--with-expo') ? startExpo(expoPort, server.port) : null;

  console.log(`
Persiana is running with stand-ins for every outside service.

  App          ${expo ? `http://localhost:${expoPort}` : `${server.url}/app (after npm run build:web)`}
  API          ${server.url}
  Demo store   ${server.url}/tienda/el-ceibo
  Dev console  http://127.0.0.1:${server.port + 1} (sign-in codes arrive here)
  Test logins  ${listTestLogins().join('\n               ')}
`);

  stopOnSignal(async () => {
    expo?.removeAllListeners('exit').kill();
    await server.stop();
  });
  // Expo reads the terminal in raw mode, so Ctrl+C reaches only Expo.
  expo?.once('exit', () => process.kill(process.pid, 'SIGTERM'));
});
