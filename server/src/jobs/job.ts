import { markPrepared } from '../db/preparedStatements';
import type { TransactionScope } from '../db/scope';
import { sql, type Sql } from '../db/sql';
import type { Runtime } from '../runtime';

export interface JobHandler<Payload = never> {
  name: string;
  /** A crontab pattern in UTC, for a job that runs by itself with no payload. */
  schedule?: string;
  /** A job that throws is retried with back-off, so it must be safe to repeat. */
  run(runtime: Runtime, payload: Payload): Promise<void>;
}

interface JobOptions {
  runAt?: Date;
  /** Lower numbers run first. */
  priority?: number;
  /** Replaces a waiting job with the same key. */
  key?: string;
  /** The job is added only if this holds. */
  condition?: Sql;
}

/** Adds a job as part of the transaction: it runs only if that commits. */
export async function enqueueJob<Payload>(
  scope: TransactionScope,
  job: JobHandler<Payload>,
  payload: Payload,
  { runAt, priority = 0, key, condition = sql`true` }: JobOptions = {},
): Promise<void> {
  await scope.queryInBatch(
    markPrepared(sql`
    SELECT graphile_worker.add_job(
      ${job.name}::text, ${JSON.stringify(payload)}::json, run_at => ${runAt ?? null}::timestamptz,
      priority => ${priority}::integer, job_key => ${key ?? null}::text)
    WHERE ${condition}`),
  );
}
