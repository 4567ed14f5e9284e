import { partition } from 'es-toolkit';
import type { Quantity } from '@persiana/domain/numbers/quantity';
import { generateId } from '../../db/model';
import type { TransactionScope } from '../../db/scope';
import { buildInsert, sql } from '../../db/sql';
import { refreshLowStockAlerts } from './refreshLowStockAlerts';

interface StockMinimum {
  branchId: string;
  variantId: string;
  /** Null removes the minimum, and its alert with it. */
  minimum: Quantity | null;
}

async function deleteMinimums(scope: TransactionScope, minimums: StockMinimum[]) {
  if (minimums.length === 0) return;
  await scope.execute(sql`
    DELETE FROM stock_minimums
    WHERE business_id = ${scope.businessId} AND (branch_id, variant_id) IN (
      SELECT * FROM unnest(
        ${minimums.map(({ branchId }) => branchId)}::uuid[],
        ${minimums.map(({ variantId }) => variantId)}::uuid[]))`);
}

async function upsertMinimums(scope: TransactionScope, minimums: StockMinimum[]) {
  if (minimums.length === 0) return;
  const rows = minimums.map(({ branchId, variantId, minimum }) => ({
    id: generateId(),
    branchId,
    variantId,
    minimum,
  }));
  const savedRows = await scope.query<{ id: string }>(sql`
    ${buildInsert('stock_minimums', scope.businessId, rows)}
    ON CONFLICT (branch_id, variant_id) DO UPDATE SET minimum = excluded.minimum
    RETURNING id`);
  await refreshLowStockAlerts(
    scope,
    savedRows.map(({ id }) => id),
  );
}

export async function setMinimums(scope: TransactionScope, minimums: StockMinimum[]) {
  const [removed, kept] = partition(minimums, ({ minimum }) => minimum === null);
  await deleteMinimums(scope, removed);
  await upsertMinimums(scope, kept);
  for (const branchId of new Set(minimums.map((minimum) => minimum.branchId))) {
    scope.publish('stock', branchId);
  }
}
