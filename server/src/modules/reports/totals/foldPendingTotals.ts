import { queryRows } from '../../../db/scope';
import { join, raw, sql, type Sql } from '../../../db/sql';
import type { JobHandler } from '../../../jobs/job';
import type { Runtime } from '../../../runtime';
import { TOTALS_TABLES, type TotalsTable } from './tables';

const BATCH_SIZE = 5000;

function buildUpsert({ name, keyColumns, sumColumns, selectRows }: TotalsTable): Sql {
  const keys = raw(keyColumns.join(', '));
  const sums = raw(sumColumns.map((column) => `sum(${column})`).join(', '));
  const additions = sumColumns.map((column) => `${column} = t.${column} + excluded.${column}`);
  return sql`${raw(`folded_${name}`)} AS (
    INSERT INTO ${raw(name)} AS t (${keys}, ${raw(sumColumns.join(', '))})
    SELECT ${keys}, ${sums} FROM (${selectRows(sql`batch`)}) added GROUP BY ${keys} ORDER BY ${keys}
    ON CONFLICT (${keys}) DO UPDATE SET ${raw(additions.join(', '))})`;
}

/** Moves pending sales and refunds into the totals. One statement, so a read counts each once. */
export function buildFoldStatement(batchSize: number): Sql {
  return sql`
    WITH batch AS (
      DELETE FROM pending_totals WHERE id IN (SELECT id FROM pending_totals LIMIT ${batchSize})
      RETURNING id, sale_id
    ), ${join(TOTALS_TABLES.map(buildUpsert))}
    SELECT count(*) AS folded_count FROM batch`;
}

function foldBatch({ sequelize }: Runtime): Promise<number> {
  return sequelize.transaction(async (transaction) => {
    // Two processes would otherwise deadlock on the rows of totals.
    const lock = sql`SELECT pg_advisory_xact_lock(hashtext('pending_totals'))`;
    await queryRows(sequelize, lock, transaction);
    const statement = buildFoldStatement(BATCH_SIZE);
    const [result] = await queryRows<{ foldedCount: number }>(sequelize, statement, transaction);
    return result?.foldedCount ?? 0;
  });
}

export async function foldPendingTotals(runtime: Runtime): Promise<void> {
  let foldedCount;
  do foldedCount = await foldBatch(runtime);
  while (foldedCount === BATCH_SIZE);
}

export const foldPendingTotalsJob: JobHandler = {
  name: 'foldPendingTotals',
  schedule: '* * * * *',
  run: foldPendingTotals,
};
