import type { VatBookEntry, VatTotals } from '@persiana/contracts/vatBook';
import { createVatBookBuilder, signAmounts } from '@persiana/domain/documents/vatBook';
import type { VatBreakdown } from '@persiana/domain/tax/vat';
import { buildCsvFile, formatCsvRows } from '@persiana/domain/text/csv';
import { BUSINESS_TIME_ZONE, shiftDate } from '@persiana/domain/time';
import { buildPage, buildPageClause } from '../../db/paging';
import { readAhead } from '../../db/readAhead';
import { sql, type Sql } from '../../db/sql';
import type { RequestContext } from '../../http/context';

type EntryRow = Omit<VatBookEntry, keyof VatBreakdown> & { amounts: VatBreakdown };

function buildMonthCondition(dateColumn: Sql, month: string): Sql {
  const firstDay = sql`${`${month}-01`}::date`;
  return sql`${dateColumn} >= ${firstDay} AND ${dateColumn} < ${firstDay} + interval '1 month'`;
}

function buildScopeCondition({ businessId, branchIds }: RequestContext): Sql {
  return sql`business_id = ${businessId} AND branch_id = ANY (${branchIds}::uuid[])`;
}

function buildBookSource(context: RequestContext, month: string): Sql {
  return sql`documents
    WHERE ${buildScopeCondition(context)} AND status = 'authorized'
      AND ${buildMonthCondition(sql`issue_date`, month)}`;
}

async function selectEntries(
  context: RequestContext,
  month: string,
  order: Sql,
): Promise<VatBookEntry[]> {
  const rows = await context.query<EntryRow>(sql`
    SELECT id, kind, letter, pos_number, number, issue_date, cae, buyer, total, amounts
    FROM ${buildBookSource(context, month)} ${order}`);
  return rows.map(({ amounts, ...entry }) => ({
    ...entry,
    ...signAmounts(entry.kind, { ...amounts, total: entry.total }),
  }));
}

export async function listVatBookEntries(
  context: RequestContext,
  { month, cursor }: { month: string; cursor?: string },
) {
  const order = buildPageClause(cursor, {
    columns: [sql`issue_date`, sql`id`],
    type: 'date',
    direction: 'ASC',
  });
  return buildPage(await selectEntries(context, month, order), (entry) => entry.issueDate);
}

/** A day at a time, so that a busy month neither fills the heap nor blocks the event loop. */
async function* readDailyEntries(context: RequestContext, month: string) {
  for (let date = `${month}-01`; date.startsWith(month); date = shiftDate(date, 1)) {
    const clause = sql`AND issue_date = ${date} ORDER BY kind DESC, letter, pos_number, number`;
    yield await selectEntries(context, month, clause);
  }
}

export async function exportVatBook(context: RequestContext, { month }: { month: string }) {
  const book = createVatBookBuilder();
  const file = buildCsvFile(`libro-iva-ventas-${month}`, [book.header]);
  for await (const entries of readAhead(readDailyEntries(context, month))) {
    file.content += formatCsvRows(book.buildEntryRows(entries));
  }
  file.content += formatCsvRows([book.buildTotalsRow()]);
  return file;
}

export async function getVatBookTotals(context: RequestContext, { month }: { month: string }) {
  const [totals] = await context.query<
    VatTotals & { documentCount: number; unsettledCount: number }
  >(sql`
    WITH book AS (
      SELECT CASE kind WHEN 'creditNote' THEN -1 ELSE 1 END AS sign, total, amounts
      FROM ${buildBookSource(context, month)}
    ), rates AS (
      SELECT "vatRate", sum(sign * net) AS net, sum(sign * vat) AS vat
      FROM book, jsonb_to_recordset(amounts -> 'rows') AS ("vatRate" text, net bigint, vat bigint)
      GROUP BY "vatRate"
    )
    SELECT count(*) AS document_count, coalesce(sum(sign * total), 0) AS total,
      coalesce(sum(sign * net), 0) AS net, coalesce(sum(sign * vat), 0) AS vat,
      coalesce(sum(sign * exempt), 0) AS exempt,
      (SELECT coalesce(json_agg(rates ORDER BY "vatRate"::numeric DESC), '[]') FROM rates) AS rows,
      (SELECT count(*) FROM documents
        WHERE ${buildScopeCondition(context)} AND status IN ('pending', 'rejected')
          AND ${buildMonthCondition(sql`timezone(${BUSINESS_TIME_ZONE}, created_at)`, month)}
      ) AS unsettled_count
    FROM book, jsonb_to_record(amounts) AS (net bigint, vat bigint, exempt bigint)`);
  if (!totals) throw new Error(`The VAT book totals of ${month} returned no row`);
  return totals;
}
