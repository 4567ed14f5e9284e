import { config as loadDotenv } from 'dotenv';
import { once } from 'es-toolkit';
import { ConfigurationError } from './settings';

/** Runs a command-line entry point with `.env` loaded, and exits non-zero if it fails. */
export function runEntryPoint(main: () => Promise<void>): void {
  loadDotenv({ quiet: true });
  main().catch((error: unknown) => {
    console.error(error instanceof ConfigurationError ? error.message : error);
    process.exit(1);
  });
}

/** Later signals are ignored, because Ctrl+C arrives twice: from the terminal and from npm. */
export function stopOnSignal(stop: () => Promise<void>): void {
  const shutDown = once(() => void stop().then(() => process.exit(0)));
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, shutDown);
}
