import { runTransaction } from '../../../db/runTransaction';
import { createScope, type Scope } from '../../../db/scope';
import { sql } from '../../../db/sql';
import { enqueueJob, type JobHandler } from '../../../jobs/job';
import type { Runtime } from '../../../runtime';
import { connectIntegration } from '../../connections';
import { IS_READY_TO_SEND } from '../documentSql';
import { computeRetryDelayMs, describeFailure, NOT_CONNECTED_MESSAGE } from './delays';
import { listPendingDocuments } from './pendingDocument';
import { sendBatch } from './sendBatch';
import { buildSeriesCondition, type Series } from './series';
import { acquireLease, releaseLease, suspendLease, type Lease } from './seriesLease';

export const authorizeSeriesJob: JobHandler<Series> = {
  name: 'authorizeSeries',
  run: authorizeSeries,
};

function scheduleRetry(outer: Scope, lease: Lease, message: string): Promise<void> {
  return runTransaction(outer, async (scope) => {
    const runAt = await suspendLease(
      scope,
      lease,
      computeRetryDelayMs(lease.failureCount),
      message,
    );
    if (runAt) await enqueueJob(scope, authorizeSeriesJob, lease.series, { runAt });
    scope.publish('documents');
  });
}

/** Queues what has no job: the rest of this series, and credit notes that waited for an invoice. */
async function queueRemainingWork(outer: Scope, series: Series): Promise<void> {
  const idleSeries = await outer.query<Series>(sql`
    (SELECT business_id, pos_number, kind, letter FROM documents d
      WHERE ${buildSeriesCondition(series)} AND ${IS_READY_TO_SEND} LIMIT 1)
    UNION
    SELECT business_id, pos_number, kind, letter FROM documents d
    WHERE business_id = ${series.businessId} AND kind = 'creditNote' AND ${IS_READY_TO_SEND}
    EXCEPT
    SELECT business_id, pos_number, kind, letter FROM series_leases
    WHERE business_id = ${series.businessId} AND expires_at > now()`);
  if (idleSeries.length === 0) return;
  await runTransaction(outer, (scope) =>
    Promise.all(idleSeries.map((idle) => enqueueJob(scope, authorizeSeriesJob, idle))),
  );
}

/** Sends one batch of a series' pending documents, and backs off if the authority does not answer. */
async function authorizeSeries(runtime: Runtime, series: Series): Promise<void> {
  const scope = createScope(runtime, series.businessId);
  const lease = await acquireLease(scope, series);
  if (!lease) return;
  try {
    const documents = await listPendingDocuments(scope, series);
    if (documents.length > 0) {
      const authority = await connectIntegration(scope, 'tax');
      if (!authority) return await scheduleRetry(scope, lease, NOT_CONNECTED_MESSAGE);
      await sendBatch({ scope, authority, lease }, documents);
    }
    await releaseLease(scope, lease);
  } catch (err) {
    runtime.logger.warn({ err, series }, 'authorization postponed');
    await scheduleRetry(scope, lease, describeFailure(err));
  }
  await queueRemainingWork(scope, series);
}
