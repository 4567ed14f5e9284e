import { queryRows } from '../../db/scope';
import { sql } from '../../db/sql';
import type { JobHandler } from '../../jobs/job';

/** Deletes the staged rows of imports that were never committed. */
export const purgeAbandonedImportsJob: JobHandler = {
  name: 'purgeAbandonedProductImports',
  schedule: '41 * * * *',
  async run({ sequelize }) {
    await queryRows(
      sequelize,
      sql`DELETE FROM product_imports WHERE totals IS NULL AND created_at < now() - interval '1 day'`,
    );
  },
};
