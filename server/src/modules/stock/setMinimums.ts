import type { Quantity } from '@persiana/domain/numbers/quantity';
import { generateId } from '../../db/model';
import type { TransactionScope } from '../../db/scope';
import { buildInsert, sql } from '../../db/sql';

interface StockMinimum {
  branchId: string;
  variantId: string;
  minimum: Quantity;
}

export async function setMinimums(scope: TransactionScope, minimums: StockMinimum[]) {
  if (minimums.length === 0) return;
  const rows = minimums.map(({ branchId, variantId, minimum }) => ({
    id: generateId(),
    branchId,
    variantId,
    minimum,
  }));
  await scope.execute(sql`
    ${buildInsert('stock_minimums', scope.businessId, rows)}
    ON CONFLICT (branch_id, variant_id) DO UPDATE SET minimum = excluded.minimum`);
  for (const branchId of new Set(rows.map((row) => row.branchId))) scope.publish('stock', branchId);
}
