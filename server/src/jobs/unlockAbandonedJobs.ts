import { queryRows } from '../db/scope';
import { sql } from '../db/sql';
import type { JobHandler } from './job';

/** graphile-worker would leave the jobs of a killed process, such as mail, locked for four hours. */
export const unlockAbandonedJobsJob: JobHandler<void> = {
  name: 'unlockAbandonedJobs',
  schedule: '* * * * *',
  async run({ sequelize }) {
    await queryRows(
      sequelize,
      sql`
        SELECT graphile_worker.force_unlock_workers(ARRAY(
          SELECT DISTINCT locked_by FROM graphile_worker.jobs
          WHERE locked_at < now() - interval '10 minutes'))`,
    );
  },
};
