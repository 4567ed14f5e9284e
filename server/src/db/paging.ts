/** Keyset paging. A cursor is the sort key of the last row of a page. */
import { z } from 'zod';
import { dateSchema, timestampSchema } from '@persiana/contracts/core/fields';
import { PAGE_SIZE, type Page } from '@persiana/contracts/core/paging';
import { RuleViolation } from '@persiana/domain/RuleViolation';
import { empty, raw, sql, type Sql } from './sql';

export function encodeCursor(value: unknown): string {
  return Buffer.from(JSON.stringify(value)).toString('base64url');
}

export function decodeCursor<Value>(cursor: string, schema: z.ZodType<Value>): Value {
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new RuleViolation('invalid_cursor', 'La página pedida no es válida.', 'cursor');
  }
}

const SORT_KEY_SCHEMAS = {
  text: z.string(),
  timestamptz: timestampSchema,
  date: dateSchema,
  bigint: z.int(),
};

interface SortOrder {
  /** The sort column and the id that breaks ties, such as sql`p.name, p.id`. */
  columns: [Sql, Sql];
  type: keyof typeof SORT_KEY_SCHEMAS;
  direction: 'ASC' | 'DESC';
}

/** The end of a paged query: `AND <after the cursor> ORDER BY … LIMIT …`. Pair with `buildPage`. */
export function buildPageClause(cursor: string | undefined, order: SortOrder): Sql {
  const [sortColumn, idColumn] = order.columns;
  const direction = raw(order.direction);
  let condition = empty;
  if (cursor) {
    const [sortKey, id] = decodeCursor(cursor, z.tuple([SORT_KEY_SCHEMAS[order.type], z.uuid()]));
    const operator = raw(order.direction === 'ASC' ? '>' : '<');
    condition = sql`
      AND (${sortColumn}, ${idColumn}) ${operator} (${sortKey}::${raw(order.type)}, ${id}::uuid)`;
  }
  return sql`${condition}
    ORDER BY ${sortColumn} ${direction}, ${idColumn} ${direction} LIMIT ${PAGE_SIZE + 1}`;
}

export function buildPage<Row extends { id: string }>(
  rows: Row[],
  getSortKey: (row: Row) => string | number | Date,
): Page<Row> {
  const items = rows.slice(0, PAGE_SIZE);
  const lastRow = rows.length > PAGE_SIZE ? items.at(-1) : undefined;
  return { items, nextCursor: lastRow ? encodeCursor([getSortKey(lastRow), lastRow.id]) : null };
}
