import { escapeIdentifier } from 'pg';
import { buildCsvFile, formatCsvRows, type CsvCell } from '@persiana/domain/text/csv';
import { readAhead } from '../../db/readAhead';
import type { TransactionScope } from '../../db/scope';
import { raw, sql } from '../../db/sql';

const ROWS_PER_FETCH = 2000;
/** Machinery, not records of the business. */
const INTERNAL_TABLES = [
  'commands',
  'credentials',
  'export_links',
  'manager_pins',
  'payment_totals',
  'pending_totals',
  'product_import_batches',
  'product_totals',
  'sale_totals',
  'series_leases',
];
const INTERNAL_COLUMNS = 'hash|secret|token|credential|^business_id$|^sync_xid$|^search_text$';

/** The tables whose rows are not tied to their business by `business_id`. */
const OWNER_COLUMNS: Record<string, string> = {
  businesses: 'id',
  affiliations: 'supplier_id, reseller_id',
};

export interface ExportedTable {
  name: string;
  columns: string[];
}

/** Read from the schema, so that a table added later is exported too. */
export function listExportedTables(scope: TransactionScope): Promise<ExportedTable[]> {
  return scope.query(sql`
    SELECT table_name AS name, json_agg(column_name ORDER BY ordinal_position)
      FILTER (WHERE column_name !~ ${INTERNAL_COLUMNS} AND data_type <> 'bytea') AS columns
    FROM information_schema.columns
    WHERE table_schema = current_schema() AND table_name <> ALL (${INTERNAL_TABLES}::text[])
    GROUP BY table_name
    HAVING bool_or(column_name = 'business_id') OR table_name = ANY (${Object.keys(OWNER_COLUMNS)}::text[])
    ORDER BY table_name`);
}

function toCell(value: unknown): CsvCell {
  if (value === null || typeof value === 'string' || typeof value === 'number') return value;
  return JSON.stringify(value);
}

/** Reads through a cursor, so that memory does not grow with the table's size. */
async function* readRowBatches(scope: TransactionScope, { name, columns }: ExportedTable) {
  const cursor = raw(escapeIdentifier(`export_${name}`));
  await scope.query(sql`
    DECLARE ${cursor} CURSOR FOR
    SELECT json_build_array(${raw(columns.map(escapeIdentifier).join(', '))}) AS cells
    FROM ${raw(escapeIdentifier(name))}
    WHERE ${scope.businessId}::uuid IN (${raw(OWNER_COLUMNS[name] ?? 'business_id')})`);

  for (;;) {
    const rows = await scope.query<{ cells: unknown[] }>(
      sql`FETCH ${raw(String(ROWS_PER_FETCH))} FROM ${cursor}`,
    );
    if (rows.length === 0) return;
    yield rows.map((row) => row.cells);
  }
}

export async function* readTableCsv(scope: TransactionScope, table: ExportedTable) {
  yield buildCsvFile(table.name, [table.columns]).content;
  for await (const rows of readAhead(readRowBatches(scope, table))) {
    yield formatCsvRows(rows.map((cells) => cells.map(toCell)));
  }
}
