import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { waitUntil } from './waitUntil';

export const BUILT_SERVER_PATH = 'server/dist/main.js';

/** Lets the fixtures read sign-in codes from a server of `startSmtpServer`. */
function createSmtpMailbox({ messages }) {
  return { listMessages: (address) => messages.filter(({ to }) => to.text === address).reverse() };
}

/** Runs the output of `npm run build` with only the required settings and `settings`. */
export async function startProductionServer(databaseUrl, smtp, settings = {}) {
  const child = spawn(process.execPath, [BUILT_SERVER_PATH], {
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      DATABASE_URL: databaseUrl,
      SMTP_URL: smtp.url,
      MAIL_FROM: 'persiana@example.test',
      PORT: '0',
      ...settings,
    },
  });
  const exited = once(child, 'exit');
  const logEntries = [];
  createInterface(child.stdout).on('line', (line) => logEntries.push(JSON.parse(line)));

  function waitForLogEntry(message) {
    return waitUntil(() => {
      if (child.exitCode !== null) throw new Error(`The server exited with code ${child.exitCode}`);
      return logEntries.find((entry) => entry.msg === message);
    });
  }

  const { port } = await waitForLogEntry('listening');
  return {
    url: `http://localhost:${port}`,
    standIns: { mailbox: createSmtpMailbox(smtp) },
    waitForLogEntry,
    /** Resolves with the exit code. */
    async stop() {
      child.kill('SIGTERM');
      return (await exited)[0];
    },
  };
}
