import { Logger, parseCronItems, run, type Runner } from 'graphile-worker';
import type { Runtime } from '../runtime';
import type { JobHandler } from './job';

const JOB_CONCURRENCY = 6;

export function startJobRunner(runtime: Runtime, handlers: JobHandler[]): Promise<Runner> {
  return run({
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
}
