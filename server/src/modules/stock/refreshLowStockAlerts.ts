import { uniq } from 'es-toolkit';
import { runTransaction } from '../../db/runTransaction';
import { createScope, queryRows, type TransactionScope } from '../../db/scope';
import { sql, type Sql } from '../../db/sql';
import type { JobHandler } from '../../jobs/job';
import { buildAvailableSql } from './stockSql';

/** Whether the stock of `stock_minimums m` is on the other side of its minimum than last recorded. */
function buildCrossingCondition(): Sql {
  const available = buildAvailableSql(sql`m.branch_id`, sql`m.variant_id`);
  return sql`(m.alerted_at IS NOT NULL) <> (${available} <= m.minimum)`;
}

/** Raises or clears the alerts of minimums that the transaction has locked. */
export async function refreshLowStockAlerts(scope: TransactionScope, minimumIds: string[]) {
  if (minimumIds.length === 0) return;
  const crossings = await scope.query<{ branchId: string }>(sql`
    UPDATE stock_minimums m
    SET alerted_at = CASE WHEN alerted_at IS NULL THEN clock_timestamp() END
    WHERE m.id = ANY (${minimumIds}::uuid[]) AND ${buildCrossingCondition()}
    RETURNING branch_id`);
  for (const branchId of uniq(crossings.map((crossing) => crossing.branchId))) {
    scope.publish('stockAlerts', branchId);
  }
}

/** A lot that expires lowers the available stock with no movement, so a sweep finds those crossings. */
export const sweepLowStockJob: JobHandler = {
  name: 'sweepLowStock',
  // Five minutes after midnight in Argentina.
  schedule: '5 3 * * *',
  async run(runtime) {
    const businesses = await queryRows<{ businessId: string; minimumIds: string[] }>(
      runtime.sequelize,
      sql`
        SELECT business_id, json_agg(id) AS minimum_ids FROM stock_minimums m
        WHERE ${buildCrossingCondition()} GROUP BY business_id`,
    );
    for (const { businessId, minimumIds } of businesses) {
      await runTransaction(createScope(runtime, businessId), async (scope) => {
        await scope.query(sql`
          SELECT id FROM stock_minimums WHERE id = ANY (${minimumIds}::uuid[])
          ORDER BY id FOR NO KEY UPDATE`);
        await refreshLowStockAlerts(scope, minimumIds);
      });
    }
  },
};
