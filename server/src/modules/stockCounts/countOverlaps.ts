/**
 * A manual movement made after its variant was counted may record the count's own difference or a
 * later event. Only a manager can tell which.
 */
import type { CountOverlap, OverlapDecision } from '@persiana/contracts/stockCounts';
import { RuleViolation } from '@persiana/domain/RuleViolation';
import { computeOverlap, MANUAL_MOVEMENT_REASONS } from '@persiana/domain/stockCounts/countOverlap';
import { getOwnedRow } from '../../db/model';
import type { Scope, TransactionScope } from '../../db/scope';
import { sql } from '../../db/sql';
import { assertBranchAccess, type RequestContext } from '../../http/context';
import { queryVariantRows } from '../stock';
import { StockCount } from './models';

function findOverlaps(scope: Scope, { id, branchId }: StockCount) {
  return queryVariantRows<CountOverlap>(
    scope,
    sql`
    SELECT l.id AS line_id, l.variant_id, p.name, v.attrs, p.unit, l.counted, l.expected,
      stock.on_hand, stock.manual_change
    FROM stock_count_lines l
    JOIN variants v ON v.id = l.variant_id
    JOIN products p ON p.id = v.product_id,
    LATERAL (
      SELECT sum(lot.quantity) AS on_hand, sum(manual.quantity) AS manual_change
      FROM stock_lots lot, LATERAL (
        SELECT sum(m.quantity) AS quantity FROM stock_movements m
        WHERE m.lot_id = lot.id AND m.occurred_at > l.baseline_at
          AND m.reason = ANY (${MANUAL_MOVEMENT_REASONS}::text[])
      ) manual
      WHERE lot.branch_id = ${branchId} AND lot.variant_id = l.variant_id
    ) stock
    WHERE l.count_id = ${id} AND l.counted <> l.expected
      AND sign(stock.manual_change) = sign(l.counted - l.expected)
    ORDER BY p.name, l.id`,
  );
}

export async function listCountOverlaps(context: RequestContext, { countId }: { countId: string }) {
  const count = await getOwnedRow(context, StockCount, countId);
  assertBranchAccess(context, count.branchId);
  return { items: await findOverlaps(context, count) };
}

/** Removes from each difference what is already recorded. Every overlap needs a decision. */
export async function resolveOverlaps(
  scope: TransactionScope,
  count: StockCount,
  decisions: readonly OverlapDecision[],
): Promise<void> {
  for (const { lineId, name, counted, expected, manualChange } of await findOverlaps(
    scope,
    count,
  )) {
    const decision = decisions.find((candidate) => candidate.lineId === lineId);
    if (decision?.manualChange !== manualChange) {
      const message = `El stock de ${name} cambió después de contarlo. Volvé al recuento y tocá Aprobar para revisarlo.`;
      throw new RuleViolation('undecided_overlap', message);
    }
    if (!decision.isSameDifference) continue;
    const overlap = computeOverlap(counted - expected, manualChange);
    await scope.query(
      sql`UPDATE stock_count_lines SET expected = expected + ${overlap} WHERE id = ${lineId}`,
    );
  }
}
