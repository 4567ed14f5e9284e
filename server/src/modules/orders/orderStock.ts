import { groupBy, sumBy } from 'es-toolkit';
import { formatQuantityValue, type Quantity } from '@persiana/domain/numbers/quantity';
import type { Scope } from '../../db/scope';
import { sql } from '../../db/sql';
import { buildAvailableSql } from '../stock';
import type { Order } from './models';

type BranchDemand = Pick<Order, 'branchId' | 'lines'>;

/** The sellable stock of each of the order's variants at its branch, by variant id. */
export async function getAvailableStock(scope: Scope, { branchId, lines }: BranchDemand) {
  const rows = await scope.query<{ variantId: string; available: Quantity }>(sql`
    SELECT ordered.id AS variant_id,
      ${buildAvailableSql(sql`${branchId}::uuid`, sql`ordered.id`)} AS available
    FROM unnest(${lines.map((line) => line.variantId)}::uuid[]) AS ordered (id)`);
  return new Map(rows.map((row) => [row.variantId, row.available]));
}

/** One phrase for each variant that the branch is short of. */
export async function describeShortages(scope: Scope, order: BranchDemand): Promise<string[]> {
  const stock = await getAvailableStock(scope, order);
  const ownLines = order.lines.filter((line) => !line.isDropship);
  return Object.entries(groupBy(ownLines, (line) => line.variantId)).flatMap(
    ([variantId, lines]) => {
      const requested = sumBy(lines, (line) => line.quantity);
      const available = Math.max(0, stock.get(variantId) ?? 0);
      if (requested <= available) return [];
      return `${lines[0]?.name} (piden ${formatQuantityValue(requested)}, hay ${formatQuantityValue(available)})`;
    },
  );
}
