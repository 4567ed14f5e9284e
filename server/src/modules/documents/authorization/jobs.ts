import { runTransaction } from '../../../db/runTransaction';
import { createScope, queryRows } from '../../../db/scope';
import { sql } from '../../../db/sql';
import { enqueueJob, type JobHandler } from '../../../jobs/job';
import { authorizeSeries } from './authorizeSeries';
import type { Series } from './series';

export const authorizeSeriesJob: JobHandler<Series> = {
  name: 'authorizeSeries',
  run: authorizeSeries,
};

/** Takes up what a failed call or a killed worker left pending. */
export const sweepPendingDocumentsJob: JobHandler<void> = {
  name: 'sweepPendingDocuments',
  schedule: '* * * * *',
  async run(runtime) {
    const pendingSeries = await queryRows<Series>(
      runtime.sequelize,
      sql`SELECT DISTINCT business_id, pos_number, kind, letter FROM documents WHERE status = 'pending'`,
    );
    for (const series of pendingSeries) {
      await runTransaction(createScope(runtime, series.businessId), (scope) =>
        enqueueJob(scope, authorizeSeriesJob, series),
      );
    }
  },
};
