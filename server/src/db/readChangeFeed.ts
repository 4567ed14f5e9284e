/**
 * A change feed over a `sync_xid` column. The cursor is a PostgreSQL snapshot, so a row written by a
 * transaction that commits late is still sent, which a timestamp or a sequence cannot promise.
 */
import { z } from 'zod';
import { decodeCursor, encodeCursor } from './paging';
import type { Scope } from './scope';
import { buildFilter, sql, type Sql } from './sql';

const FEED_PAGE_SIZE = 5000;

/** "xmin:xmax:running", where PostgreSQL requires the running ids to ascend from xmin to below xmax. */
function isOrderedSnapshot(snapshot: string): boolean {
  const [xmin = 0, xmax = 0, ...running] = (snapshot.match(/\d+/g) ?? []).map(Number);
  return (
    xmin <= xmax && running.every((id, index) => id >= (running[index - 1] ?? xmin) && id < xmax)
  );
}

const snapshotSchema = z
  .string()
  .regex(/^[1-9]\d{0,14}:\d{1,15}:(\d+(,\d+)*)?$/)
  .refine(isOrderedSnapshot);

const feedCursorSchema = z.object({
  /** Changes with a restore: to another cluster, to a point in time, or over the same tables. */
  historyId: z.string(),
  since: snapshotSchema.nullable(),
  /** Present while a pass is being paged. */
  pass: z.object({ snapshot: snapshotSchema, lastId: z.uuid() }).nullable(),
});

interface ChangeFeed<Row> {
  xidColumn: Sql;
  idColumn: Sql;
  getId(row: Row): string;
  /** Builds the page's query from its `AND …` filter and its `ORDER BY … LIMIT …` clause. */
  buildQuery(filter: Sql, orderAndLimit: Sql): Sql;
}

export async function readChangeFeed<Row>(
  scope: Scope,
  encodedCursor: string | undefined,
  { xidColumn, idColumn, getId, buildQuery }: ChangeFeed<Row>,
) {
  const [current] = await scope.query<{ historyId: string; snapshot: string }>(sql`
    SELECT concat_ws('.', system_identifier, timeline_id, 'migrations'::regclass::oid) AS history_id,
      pg_current_snapshot()::text AS snapshot
    FROM pg_control_system(), pg_control_checkpoint()`);
  if (!current) throw new Error('pg_control_system() returned no row');
  const { historyId } = current;

  const decoded = encodedCursor ? decodeCursor(encodedCursor, feedCursorSchema) : null;
  const { since = null, pass = null } = decoded?.historyId === historyId ? decoded : {};
  const changedSince = sql`
    ${xidColumn} >= pg_snapshot_xmin(${since}::pg_snapshot)
    AND ${xidColumn} < pg_snapshot_xmax(${current.snapshot}::pg_snapshot)
    AND NOT pg_visible_in_snapshot(${xidColumn}, ${since}::pg_snapshot)`;
  const items = await scope.query<Row>(
    buildQuery(
      sql`${buildFilter(since, changedSince)} ${buildFilter(pass, sql`${idColumn} > ${pass?.lastId}`)}`,
      sql`ORDER BY ${idColumn} LIMIT ${FEED_PAGE_SIZE}`,
    ),
  );

  const snapshot = pass?.snapshot ?? current.snapshot;
  const lastRow = items.length === FEED_PAGE_SIZE ? items.at(-1) : undefined;
  const nextCursor: z.infer<typeof feedCursorSchema> = lastRow
    ? { historyId, since, pass: { snapshot, lastId: getId(lastRow) } }
    : { historyId, since: snapshot, pass: null };
  return {
    items,
    cursor: encodeCursor(nextCursor),
    hasMore: lastRow !== undefined,
    isReset: since === null && pass === null,
  };
}
