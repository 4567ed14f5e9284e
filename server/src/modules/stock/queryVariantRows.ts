import { formatVariantName, type VariantAttributes } from '@persiana/domain/catalog/variantName';
import type { Scope } from '../../db/scope';
import type { Sql } from '../../db/sql';

/** Runs a query that selects a product's `name` and a variant's `attrs`, and merges both into `name`. */
export async function queryVariantRows<Row extends { name: string }>(scope: Scope, statement: Sql) {
  const rows = await scope.query<Row & { attrs: VariantAttributes }>(statement);
  return rows.map((row) => {
    const { attrs, ...columns } = row;
    return { ...columns, name: formatVariantName(row.name, attrs) };
  });
}
