import { Logger, parseCronItems, run } from 'graphile-worker';
import { isConnectionFailure } from '../db/isConnectionFailure';
import type { Runtime } from '../runtime';
import type { JobHandler } from './job';

const JOB_CONCURRENCY = 6;

export async function startJobRunner(runtime: Runtime, handlers: JobHandler[]) {
  // graphile-worker does not await the statement that ends a job. A connection lost during it would
  // crash the process; this way the job only stays locked until `unlockAbandonedJobs` repeats it.
  function handleRejection(err: unknown): void {
    if (!isConnectionFailure(err)) throw err;
    runtime.logger.warn({ err }, 'job outcome was not saved');
  }
  process.on('unhandledRejection', handleRejection);

  const runner = await run({
    pgPool: runtime.auxiliaryPool,
    concurrency: JOB_CONCURRENCY,
    noHandleSignals: true,
    logger: new Logger(() => (level, message) => {
      runtime.logger[level === 'error' ? 'error' : 'debug'](message);
    }),
    taskList: Object.fromEntries(
      // enqueueJob has checked the payload's type against this handler.
      handlers.map((job) => [job.name, (payload: unknown) => job.run(runtime, payload as never)]),
    ),
    parsedCronItems: parseCronItems(
      handlers.flatMap(({ name, schedule }) =>
        schedule ? [{ task: name, match: schedule, options: { maxAttempts: 1 } }] : [],
      ),
    ),
  });

  return {
    async stop(): Promise<void> {
      await runner.stop();
      process.off('unhandledRejection', handleRejection);
    },
  };
}
