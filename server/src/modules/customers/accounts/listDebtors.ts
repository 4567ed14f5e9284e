import type { accountsApi, Debtor } from '@persiana/contracts/accounts';
import type { ParsedInputOf } from '@persiana/contracts/core/endpoint';
import { DEBT_AGE_THRESHOLDS, DEBT_AGES, type DebtAge } from '@persiana/domain/accounts/debtAges';
import type { Centavos } from '@persiana/domain/numbers/money';
import { getBusinessDate, type IsoDate } from '@persiana/domain/time';
import { buildPage, buildPageClause } from '../../../db/paging';
import { buildFilter, empty, sql, type Sql } from '../../../db/sql';
import type { RequestContext } from '../../../http/context';

/** The `DebtAge` of a row of `open_charges`. */
function buildAgeExpression(today: IsoDate): Sql {
  return sql`(${DEBT_AGES}::text[])[1 + width_bucket(${today}::date - due_date, ${DEBT_AGE_THRESHOLDS}::integer[])]`;
}

function buildOpenChargeCondition(condition: Sql): Sql {
  return sql`EXISTS (SELECT 1 FROM open_charges WHERE customer_id = c.id AND ${condition})`;
}

export async function getDebtSummary(context: RequestContext) {
  const rows = await context.query<{ age: DebtAge; amount: Centavos }>(sql`
    SELECT ${buildAgeExpression(getBusinessDate())} AS age, sum(amount) AS amount
    FROM (
      SELECT due_date, sum(amount) AS amount FROM open_charges
      WHERE business_id = ${context.businessId} GROUP BY due_date
    ) daily_totals
    GROUP BY 1`);
  return { amounts: Object.fromEntries(rows.map(({ age, amount }) => [age, amount])) };
}

export async function listDebtors(
  context: RequestContext,
  { age, isOverdue, cursor }: ParsedInputOf<typeof accountsApi.listDebtors>,
) {
  const today = getBusinessDate();
  const ageExpression = buildAgeExpression(today);
  const rows = await context.query<Debtor>(sql`
    SELECT debtors.*, aging.*
    FROM (
      SELECT id, name, phone, balance FROM customers c
      WHERE business_id = ${context.businessId} AND balance > 0
        ${buildFilter(age, buildOpenChargeCondition(sql`${ageExpression} = ${age}`))}
        ${isOverdue ? sql`AND ${buildOpenChargeCondition(sql`due_date < ${today}`)}` : empty}
        ${buildPageClause(cursor, { columns: [sql`balance`, sql`id`], type: 'bigint', direction: 'DESC' })}
    ) debtors, LATERAL (
      SELECT json_object_agg(age, amount) AS amounts,
        greatest(0, ${today}::date - min(due_date)) AS overdue_days
      FROM (
        SELECT ${ageExpression} AS age, sum(amount) AS amount, min(due_date) AS due_date
        FROM open_charges WHERE customer_id = debtors.id GROUP BY 1
      ) ages
    ) aging
    ORDER BY balance DESC, id DESC`);
  return buildPage(rows, (row) => row.balance);
}
