import { afterAll, beforeAll } from '@jest/globals';
import axios from 'axios';
import { Client } from 'pg';
import { resolveRoutePath } from '../../support/routes';
import { startServerProcess } from '../../support/serverProcess';

/** A real server with the demo business, in its own process and database. */
export function setUpDemoServer() {
  let server;
  let database;
  beforeAll(async () => {
    server = await startServerProcess({}, ['--temporary-database', '--demo']);
    process.env.EXPO_PUBLIC_API_URL = server.url;
    database = new Client(server.databaseUrl);
    await database.connect();
  });
  afterAll(async () => {
    await database.end();
    await server.stop();
  });

  return {
    async readSignInCode(email) {
      const { data } = await axios.get(`${server.consoleUrl}/mail`, { params: { to: email } });
      return data[0].text.match(/\d{6}/)[0];
    },
    resolveRoutePath: (viewer, route) => resolveRoutePath(database, viewer, route),
  };
}
