/** Subqueries of what changes a period's result without being a sale or a return of goods. */
import type { Period } from '@persiana/contracts/core/period';
import { BUSINESS_TIME_ZONE, getDateInterval } from '@persiana/domain/time';
import { raw, sql, type Sql } from '../../../db/sql';

function selectDatedRows(table: string, branchIds: string[], { from, to }: Period): Sql {
  const { start, end } = getDateInterval(from, to);
  return sql`(
    SELECT *, (occurred_at AT TIME ZONE ${BUSINESS_TIME_ZONE})::date AS date FROM ${raw(table)}
    WHERE branch_id = ANY (${branchIds}::uuid[]) AND occurred_at >= ${start} AND occurred_at < ${end})`;
}

export function selectNoteEntries(branchIds: string[], period: Period): Sql {
  return selectDatedRows('note_entries', branchIds, period);
}

export function selectExchangePayouts(branchIds: string[], period: Period): Sql {
  return selectDatedRows('exchange_payouts', branchIds, period);
}
