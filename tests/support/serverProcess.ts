import { fork } from 'node:child_process';
import { once } from 'node:events';

/** Starts the server with stand-ins in a process of its own. See `serverProcessMain.ts` for flags. */
export async function startServerProcess(environment, flags = []) {
  const child = fork('tests/support/serverProcessMain.ts', flags, {
    execArgv: ['--max-old-space-size=512', '--import', 'tsx'],
    env: {
      ...process.env,
      PORT: '0',
      LOG_LEVEL: 'error',
      TRUSTED_PROXY_COUNT: '1',
      ...environment,
    },
  });
  const exited = once(child, 'exit');
  const [addresses] = await Promise.race([once(child, 'message'), exited]);
  if (!addresses?.url) throw new Error(`The server process exited with code ${addresses}`);
  return {
    ...addresses,
    pid: child.pid,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await exited;
    },
  };
}
