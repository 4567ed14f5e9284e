import type { FinanceEntry } from '@persiana/contracts/finance';
import type { ReportFilters } from '@persiana/contracts/reports';
import {
  ENTRY_CATEGORY_LABELS,
  ENTRY_KIND_LABELS,
  getSignedAmount,
} from '@persiana/domain/finance/entries';
import { PAYMENT_LABELS } from '@persiana/domain/sales/payments';
import { formatDate, getBusinessDate, getDateInterval } from '@persiana/domain/time';
import { buildPage, buildPageClause } from '../../db/paging';
import { sql, type Sql } from '../../db/sql';
import type { RequestContext } from '../../http/context';
import type { Reply } from '../../http/route';
import { buildReportFile, listReportBranchIds } from '../reports';

function queryEntries(context: RequestContext, filters: ReportFilters, finalClauses: Sql) {
  const { start, end } = getDateInterval(filters.from, filters.to);
  return context.query<Reply<FinanceEntry>>(sql`
    SELECT e.id, e.kind, e.category, e.method, e.amount, e.note, e.register_id, e.occurred_at,
      e.voided_at IS NOT NULL AS is_voided, b.name AS branch_name, u.name AS user_name
    FROM finance_entries e JOIN branches b ON b.id = e.branch_id JOIN users u ON u.id = e.user_id
    WHERE e.branch_id = ANY (${listReportBranchIds(context, filters)}::uuid[])
      AND e.occurred_at >= ${start} AND e.occurred_at < ${end}
      ${finalClauses}`);
}

export async function listEntries(
  context: RequestContext,
  { cursor, ...filters }: ReportFilters & { cursor?: string },
) {
  const pageClause = buildPageClause(cursor, {
    columns: [sql`e.occurred_at`, sql`e.id`],
    type: 'timestamptz',
    direction: 'DESC',
  });
  return buildPage(await queryEntries(context, filters, pageClause), (row) => row.occurredAt);
}

export async function exportEntries(context: RequestContext, filters: ReportFilters) {
  const entries = await queryEntries(
    context,
    filters,
    sql`AND e.voided_at IS NULL ORDER BY e.occurred_at, e.id`,
  );
  return buildReportFile('gastos-e-ingresos', filters, [
    ['Fecha', 'Sucursal', 'Tipo', 'Categoría', 'Detalle', 'Medio', 'Importe', 'Cargado por'],
    ...entries.map((entry) => [
      formatDate(getBusinessDate(entry.occurredAt)),
      entry.branchName,
      ENTRY_KIND_LABELS[entry.kind],
      ENTRY_CATEGORY_LABELS[entry.category],
      entry.note,
      PAYMENT_LABELS[entry.method],
      { money: getSignedAmount(entry) },
      entry.userName,
    ]),
  ]);
}
