/** Builders for set-based SQL. Every interpolated value becomes a bind parameter. */
import { memoize, snakeCase } from 'es-toolkit';
import sql, { empty, join, raw, type Sql } from 'sql-template-tag';
import { tokenizeText } from '@persiana/domain/text/search';

export { empty, join, raw, sql, type Sql };

const describeColumns = memoize((joinedKeys: string) => {
  const fields = joinedKeys.split(',').map((key) => ({ key, column: snakeCase(key) }));
  return { fields, columns: raw(fields.map(({ column }) => `"${column}"`).join(', ')) };
});

/**
 * One INSERT for any number of rows of a business. The columns are the keys of the first row, so all
 * rows must have the same keys. `table` and the keys must never come from user input.
 */
export function buildInsert(table: string, businessId: string, rows: readonly object[]): Sql {
  const { fields, columns } = describeColumns(Object.keys(rows[0] ?? {}).join());
  const records = rows.map((row) => {
    const record: Record<string, unknown> = {};
    for (const { key, column } of fields) {
      const value = (row as Record<string, unknown>)[key];
      if (value !== null) record[column] = value;
    }
    return record;
  });
  return sql`
    INSERT INTO ${raw(table)} (business_id, ${columns})
    SELECT ${businessId}::uuid, ${columns}
    FROM json_populate_recordset(NULL::${raw(table)}, ${JSON.stringify(records)})`;
}

/** `AND condition` when the filter has a value, and nothing otherwise. */
export function buildFilter(value: unknown, condition: Sql): Sql {
  return value === undefined || value === null ? empty : sql`AND (${condition})`;
}

/** Matches a `search_text` column that has a word starting with each word of `search`. */
export function buildSearchFilter(column: Sql, search: string | undefined): Sql {
  const words = tokenizeText(search ?? '');
  if (words.length === 0) return empty;
  const query = words.map((word) => `${word}:*`).join(' & ');
  // The subquery hides the words from the planner, which takes any prefix for a common one and
  // would then read the whole table for a rare word or a code.
  return sql`AND search_vector(${column}) @@ (SELECT ${query}::tsquery)`;
}
