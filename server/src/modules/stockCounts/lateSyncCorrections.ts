import { sumBy } from 'es-toolkit';
import type { Quantity } from '@persiana/domain/numbers/quantity';
import type { StockDemand } from '@persiana/domain/stock/allocateLines';
import type { LotAllocation } from '@persiana/domain/stock/lots';
import type { CountStatus } from '@persiana/domain/stockCounts/countStatus';
import { planCountReversal } from '@persiana/domain/stockCounts/planCountAdjustment';
import type { TransactionScope } from '../../db/scope';
import { sql } from '../../db/sql';
import { moveStock, queryVariantRows, type LotChange } from '../stock';

const LATE_SALE_NOTE = 'El faltante era una venta sin sincronizar';
const LATE_RETURN_NOTE = 'El sobrante era un cambio sin sincronizar';

interface LateSale<Line extends StockDemand = StockDemand> {
  branchId: string;
  soldAt: Date;
  lines: readonly Line[];
}

interface CountedLine {
  id: string;
  countId: string;
  status: CountStatus;
  variantId: string;
  name: string;
}

/** The first count of each sold variant after the sale. No count is approved until commit. */
async function lockCountedLines(scope: TransactionScope, { branchId, soldAt, lines }: LateSale) {
  const counts = await scope.query<{ id: string }>(sql`
    SELECT id FROM stock_counts
    WHERE branch_id = ${branchId} AND (status IN ('counting', 'submitted') OR approved_at > ${soldAt})
    ORDER BY id FOR NO KEY UPDATE`);
  if (counts.length === 0) return [];
  return queryVariantRows<CountedLine>(
    scope,
    sql`
    SELECT DISTINCT ON (l.variant_id) l.id, l.count_id, c.status, l.variant_id, p.name, v.attrs
    FROM stock_count_lines l
    JOIN stock_counts c ON c.id = l.count_id
    JOIN variants v ON v.id = l.variant_id
    JOIN products p ON p.id = v.product_id
    WHERE l.count_id = ANY (${counts.map(({ id }) => id)}::uuid[]) AND l.baseline_at > ${soldAt}
      AND l.variant_id = ANY (${lines.flatMap((line) => line.variantId ?? [])}::uuid[])
    ORDER BY l.variant_id, l.baseline_at`,
  );
}

function addToBaseline(scope: TransactionScope, lineId: string, quantity: Quantity) {
  return scope.execute(
    sql`UPDATE stock_count_lines SET expected = expected + ${quantity} WHERE id = ${lineId}`,
  );
}

function listRemovedLots(scope: TransactionScope, branchId: string, line: CountedLine) {
  return scope.query<LotAllocation>(sql`
    SELECT lot.batch_code, lot.expiry, -sum(m.quantity) AS quantity
    FROM stock_lots lot JOIN stock_movements m ON m.lot_id = lot.id
    WHERE lot.branch_id = ${branchId} AND lot.variant_id = ${line.variantId}
      AND m.reference_id = ${line.countId}
    GROUP BY lot.id HAVING sum(m.quantity) < 0`);
}

/**
 * A count made while `sale` waited on a device took its goods as missing. This removes them from the
 * count's difference and, if it was approved, puts them back. Call it before the sale deducts them.
 */
export async function correctCountsForLateSale(scope: TransactionScope, sale: LateSale) {
  const { branchId } = sale;
  for (const countedLine of await lockCountedLines(scope, sale)) {
    const { id, countId, status, variantId, name } = countedLine;
    const quantity = sumBy(sale.lines, (line) =>
      line.variantId === variantId ? line.quantity : 0,
    );
    await addToBaseline(scope, id, -quantity);
    scope.publish('stockCounts', branchId);
    if (status !== 'approved') continue;

    const lots = planCountReversal(await listRemovedLots(scope, branchId, countedLine), quantity);
    await moveStock(
      scope,
      { reason: 'count', referenceId: countId, note: LATE_SALE_NOTE },
      lots.map((lot) => ({ ...lot, branchId, variantId, name })),
    );
  }
}

/** The same for the goods that a late exchange restocked, which the count took as a surplus. */
export async function correctCountsForLateReturn(
  scope: TransactionScope,
  exchange: LateSale<LotChange>,
) {
  for (const { id, countId, status, variantId } of await lockCountedLines(scope, exchange)) {
    const restocks = exchange.lines.filter((line) => line.variantId === variantId);
    const quantity = sumBy(restocks, (lot) => lot.quantity);
    await addToBaseline(scope, id, quantity);
    scope.publish('stockCounts', exchange.branchId);
    if (status !== 'approved') continue;

    await moveStock(
      scope,
      { reason: 'count', referenceId: countId, note: LATE_RETURN_NOTE },
      restocks.map((lot) => ({ ...lot, quantity: -lot.quantity })),
    );
  }
}
