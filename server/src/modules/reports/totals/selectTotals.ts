/** Subqueries of the stored totals plus what is still pending, so they are exact at any moment. */
import type { Period } from '@persiana/contracts/core/period';
import { splitIntoSpans } from '@persiana/domain/reports/dateSpans';
import { join, raw, sql, type Sql } from '../../../db/sql';
import { PAYMENT_TOTALS, PRODUCT_TOTALS, SALE_TOTALS, type TotalsTable } from './tables';

function selectTotals(table: TotalsTable, branchIds: string[], condition: Sql): Sql {
  const isInBranches = sql`branch_id = ANY (${branchIds}::uuid[])`;
  const columns = raw([...table.keyColumns, ...table.sumColumns].join(', '));
  return sql`(
    SELECT * FROM (
      SELECT ${columns} FROM ${raw(table.name)} WHERE ${isInBranches}
      UNION ALL ${table.selectRows(sql`(SELECT * FROM pending_totals WHERE ${isInBranches})`)}
      UNION ALL SELECT ${columns} FROM (${table.payoutRows}) payouts WHERE ${isInBranches}
    ) totals WHERE ${condition})`;
}

export function selectSaleTotals(branchIds: string[], { from, to }: Period): Sql {
  return selectTotals(SALE_TOTALS, branchIds, sql`date BETWEEN ${from} AND ${to}`);
}

export function selectPaymentTotals(branchIds: string[], { from, to }: Period): Sql {
  return selectTotals(PAYMENT_TOTALS, branchIds, sql`date BETWEEN ${from} AND ${to}`);
}

export function selectProductTotals(branchIds: string[], { from, to }: Period): Sql {
  const conditions = splitIntoSpans(from, to).map(
    ({ dayCount, firstDate }) => sql`day_count = ${dayCount} AND first_date = ${firstDate}`,
  );
  return selectTotals(PRODUCT_TOTALS, branchIds, join(conditions, ' OR '));
}
