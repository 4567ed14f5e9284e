import { queryRows } from '../../db/scope';
import { sql } from '../../db/sql';
import type { JobHandler } from '../../jobs/job';

/** Deletes photos that were removed from their product, or uploaded to a form that was never saved. */
export const purgeUnusedPhotosJob: JobHandler = {
  name: 'purgeUnusedPhotos',
  schedule: '23 6 * * *',
  async run({ sequelize }) {
    await queryRows(
      sequelize,
      sql`
        DELETE FROM images i
        WHERE is_product_photo AND created_at < now() - interval '7 days'
          AND NOT EXISTS (SELECT 1 FROM product_photos WHERE image_id = i.id)`,
    );
  },
};
