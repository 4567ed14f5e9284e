import { startServerProcess } from '../../support/serverProcess';

/** Jest's global setup: one real server with the demo business, shared by both platforms. */
export default async function startDemoServer() {
  const server = await startServerProcess({}, ['--temporary-database', '--demo']);
  globalThis.demoServer = server;
  process.env.EXPO_PUBLIC_API_URL = server.url;
  process.env.DEMO_CONSOLE_URL = server.consoleUrl;
  process.env.DEMO_DATABASE_URL = server.databaseUrl;
}
