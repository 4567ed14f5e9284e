import { compact, uniq } from 'es-toolkit';
import { normalizeText } from '@persiana/domain/text/search';
import { generateId } from '../../db/model';
import type { TransactionScope } from '../../db/scope';
import { buildInsert, sql } from '../../db/sql';

type NamedTable = 'categories' | 'brands' | 'suppliers';

/** Creates the names that are new, ignoring case and accents, and returns a look-up of their ids. */
export async function resolveNames(
  scope: TransactionScope,
  table: NamedTable,
  names: (string | null | undefined)[],
): Promise<(name: string | null | undefined) => string | null> {
  const rowsByName = new Map<string, object>();
  for (const name of uniq(compact(names))) {
    const normalizedName = normalizeText(name);
    if (rowsByName.has(normalizedName)) continue;
    rowsByName.set(normalizedName, { id: generateId(), name, normalizedName });
  }
  if (rowsByName.size === 0) return () => null;

  // The no-op update makes RETURNING include the rows that already existed.
  const rows = await scope.query<{ id: string; normalizedName: string }>(sql`
    ${buildInsert(table, scope.businessId, [...rowsByName.values()])}
    ON CONFLICT (business_id, normalized_name)
      DO UPDATE SET normalized_name = excluded.normalized_name
    RETURNING id, normalized_name`);
  const idsByName = new Map(rows.map((row) => [row.normalizedName, row.id]));
  return (name) => (name ? (idsByName.get(normalizeText(name)) ?? null) : null);
}
