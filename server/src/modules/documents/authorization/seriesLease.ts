/** Gives one worker a series for a short time. A killed worker's lease simply expires. */
import { generateId } from '../../../db/model';
import type { Scope } from '../../../db/scope';
import { sql, type Sql } from '../../../db/sql';
import { buildSeriesCondition, type Series } from './series';

/** Renewed by every write, and longer than the three calls that can separate two writes. */
const LEASE_DURATION = sql`interval '45 seconds'`;

export interface Lease {
  series: Series;
  holderId: string;
  /** Runs that failed since a document of the series was last settled. */
  failureCount: number;
}

function buildHolderCondition({ series, holderId }: Lease): Sql {
  return sql`${buildSeriesCondition(series)} AND holder_id = ${holderId}`;
}

/** Null while another worker holds the series, or while it backs off. */
export async function acquireLease(scope: Scope, series: Series): Promise<Lease | null> {
  const holderId = generateId();
  const [row] = await scope.query<{ failureCount: number }>(sql`
    INSERT INTO series_leases (business_id, pos_number, kind, letter, holder_id, expires_at)
    VALUES (${series.businessId}, ${series.posNumber}, ${series.kind}, ${series.letter}, ${holderId},
      now() + ${LEASE_DURATION})
    ON CONFLICT (business_id, pos_number, kind, letter) DO UPDATE
      SET holder_id = excluded.holder_id, expires_at = excluded.expires_at
      WHERE series_leases.expires_at <= now()
    RETURNING failure_count`);
  return row ? { series, holderId, failureCount: row.failureCount } : null;
}

/**
 * Updates a pending document and renews the lease in one statement. False, with the document
 * unchanged, when another worker has taken the series or the document is no longer pending.
 */
export async function updateUnderLease(
  scope: Scope,
  lease: Lease,
  documentId: string,
  assignments: Sql,
): Promise<boolean> {
  // With `status = 'pending'`, stale statistics would favour the index of pending rows over the id.
  const rows = await scope.query(sql`
    WITH renewed AS (
      UPDATE series_leases SET expires_at = now() + ${LEASE_DURATION}
      WHERE ${buildHolderCondition(lease)} RETURNING holder_id
    )
    UPDATE documents SET ${assignments}
    WHERE id = ${documentId} AND status NOT IN ('authorized', 'rejected', 'voided')
      AND EXISTS (SELECT FROM renewed)
    RETURNING id`);
  return rows.length > 0;
}

export async function clearFailures(scope: Scope, lease: Lease): Promise<void> {
  await scope.query(sql`
    UPDATE series_leases SET failure_count = 0, delay_message = NULL
    WHERE ${buildHolderCondition(lease)}`);
  lease.failureCount = 0;
}

/** Gives the series up and closes it for `delayMs`. Resolves with the end of that, if still held. */
export async function suspendLease(scope: Scope, lease: Lease, delayMs: number, message: string) {
  const [row] = await scope.query<{ expiresAt: Date }>(sql`
    UPDATE series_leases
    SET holder_id = NULL, expires_at = now() + ${delayMs} * interval '1 millisecond',
      failure_count = failure_count + 1, delay_message = ${message}
    WHERE ${buildHolderCondition(lease)} RETURNING expires_at`);
  return row?.expiresAt ?? null;
}

/** Waits for the transactions that left a document to this worker: see `queueAuthorization`. */
export async function releaseLease(scope: Scope, lease: Lease): Promise<void> {
  await scope.query(sql`DELETE FROM series_leases WHERE ${buildHolderCondition(lease)}`);
}
