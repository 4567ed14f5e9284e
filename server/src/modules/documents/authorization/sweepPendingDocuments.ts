import { runTransaction } from '../../../db/runTransaction';
import { createScope, queryRows } from '../../../db/scope';
import { sql } from '../../../db/sql';
import type { JobHandler } from '../../../jobs/job';
import { IS_READY_TO_SEND } from '../documentSql';
import { queueAuthorization } from './queueAuthorization';
import type { Series } from './series';

/** Takes up what a killed worker left pending, whatever became of its job. */
export const sweepPendingDocumentsJob: JobHandler<void> = {
  name: 'sweepPendingDocuments',
  schedule: '* * * * *',
  async run(runtime) {
    const pendingSeries = await queryRows<Series>(
      runtime.sequelize,
      sql`SELECT DISTINCT business_id, pos_number, kind, letter FROM documents d WHERE ${IS_READY_TO_SEND}`,
    );
    for (const series of pendingSeries) {
      await runTransaction(createScope(runtime, series.businessId), (scope) =>
        queueAuthorization(scope, series),
      );
    }
  },
};
