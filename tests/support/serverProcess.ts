import { fork } from 'node:child_process';
import { once } from 'node:events';

export const SERVER_PROCESS_ENTRY = 'tests/support/serverProcessMain.ts';

/** Starts the server with stand-ins in a process of its own. See `serverProcessMain.ts` for flags. */
export async function startServerProcess(environment, flags = [], bundlePath?) {
  const child = fork(bundlePath ?? SERVER_PROCESS_ENTRY, flags, {
    execArgv: ['--max-old-space-size=512', bundlePath ? '--enable-source-maps' : '--import=tsx'],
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
    async getPeakMegabytes() {
      child.send('getPeakResidentBytes');
      const [peakResidentBytes] = await once(child, 'message');
      return peakResidentBytes / 2 ** 20;
    },
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await exited;
    },
  };
}
