import { config as loadDotenv } from 'dotenv';
import { ConfigurationError } from './settings';

/** Runs a command-line entry point with `.env` loaded, and exits non-zero if it fails. */
export function runEntryPoint(main: () => Promise<void>): void {
  loadDotenv({ quiet: true });
  main().catch((error: unknown) => {
    console.error(error instanceof ConfigurationError ? error.message : error);
    process.exit(1);
  });
}

export function stopOnSignal(stop: () => Promise<void>): void {
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => void stop().then(() => process.exit(0)));
  }
}
