import type { TransactionScope } from '../../../db/scope';
import { sql } from '../../../db/sql';
import { enqueueJob } from '../../../jobs/job';
import { IS_READY_TO_SEND } from '../documentSql';
import { authorizeSeriesJob } from './authorizeSeries';
import { buildSeriesCondition, type Series } from './series';

/**
 * Has a new document sent. While the series has a worker or a scheduled retry, it needs no job of its
 * own: the row lock delays that worker's release until this commits, and it then finds the document.
 */
export function queueAuthorization(scope: TransactionScope, series: Series): Promise<void> {
  const condition = sql`NOT EXISTS (
    SELECT FROM series_leases WHERE ${buildSeriesCondition(series)} AND expires_at > now() FOR KEY SHARE)`;
  return enqueueJob(scope, authorizeSeriesJob, series, { condition });
}

/** Ends the back-off of every series of the business, and has their pending documents sent now. */
export async function resumeAuthorization(scope: TransactionScope): Promise<void> {
  await scope.execute(sql`
    UPDATE series_leases SET expires_at = 'epoch', failure_count = 0, delay_message = NULL
    WHERE business_id = ${scope.businessId} AND holder_id IS NULL`);
  const pendingSeries = await scope.query<Series>(sql`
    SELECT DISTINCT business_id, pos_number, kind, letter FROM documents d
    WHERE business_id = ${scope.businessId} AND ${IS_READY_TO_SEND}`);
  await Promise.all(pendingSeries.map((series) => queueAuthorization(scope, series)));
  scope.publish('documents');
}
