import { generateId } from '../../../db/model';
import type { Scope } from '../../../db/scope';
import { sql } from '../../../db/sql';
import { getTypeCode, type Series } from './series';

/** Longer than the three calls that one document can take, so a live holder never loses it. */
const LEASE_SECONDS = 60;

/** Gives one worker a series for a short time. A killed worker's lease simply expires. */
export function createSeriesLease(scope: Scope, series: Series) {
  const holderId = generateId();
  return {
    /** Takes or renews the lease. False when another worker holds it. */
    async acquire(): Promise<boolean> {
      const rows = await scope.query(sql`
        INSERT INTO series_leases (business_id, pos_number, type_code, holder_id, expires_at)
        VALUES (${series.businessId}, ${series.posNumber}, ${getTypeCode(series)}, ${holderId},
          now() + make_interval(secs => ${LEASE_SECONDS}))
        ON CONFLICT (business_id, pos_number, type_code) DO UPDATE
          SET holder_id = excluded.holder_id, expires_at = excluded.expires_at
          WHERE series_leases.holder_id = excluded.holder_id OR series_leases.expires_at < now()
        RETURNING holder_id`);
      return rows.length > 0;
    },
    async release(): Promise<void> {
      await scope.query(sql`
        DELETE FROM series_leases
        WHERE business_id = ${series.businessId} AND holder_id = ${holderId}`);
    },
  };
}
