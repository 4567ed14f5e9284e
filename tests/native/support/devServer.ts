import { afterAll, beforeAll } from '@jest/globals';
import axios from 'axios';
import { startServerProcess } from '../../support/serverProcess';

/** A real server with the demo business, in its own process and database. */
export function setUpDemoServer() {
  let server;
  beforeAll(async () => {
    server = await startServerProcess({}, ['--temporary-database', '--demo']);
    process.env.EXPO_PUBLIC_API_URL = server.url;
  });
  afterAll(() => server.stop());

  return {
    async readSignInCode(email) {
      const { data } = await axios.get(`${server.consoleUrl}/mail`, { params: { to: email } });
      return data[0].text.match(/\d{6}/)[0];
    },
  };
}
