import type { ParsedInputOf } from '@persiana/contracts/core/endpoint';
import type { stockCountsApi } from '@persiana/contracts/stockCounts';
import type { Quantity } from '@persiana/domain/numbers/quantity';
import { planCountAdjustment } from '@persiana/domain/stockCounts/planCountAdjustment';
import { sql } from '../../db/sql';
import type { CommandContext } from '../../http/context';
import { lockLots, moveStock, queryVariantRows } from '../stock';
import { changeCountStatus, lockCount } from './countLifecycle';
import { resolveOverlaps } from './countOverlaps';
import type { StockCount } from './models';
import { refreshBaselines } from './refreshBaselines';

interface CountDifference {
  variantId: string;
  name: string;
  difference: Quantity;
}

/** Differences are added to the current stock, so sales made since a variant was counted stand. */
async function applyDifferences(
  context: CommandContext,
  { id, branchId }: StockCount,
): Promise<void> {
  const lines = await queryVariantRows<CountDifference>(
    context,
    sql`
    SELECT l.variant_id, p.name, v.attrs, l.counted - l.expected AS difference
    FROM stock_count_lines l
    JOIN variants v ON v.id = l.variant_id
    JOIN products p ON p.id = v.product_id
    WHERE l.count_id = ${id} AND l.counted <> l.expected`,
  );
  const lotsByVariant = await lockLots(
    context,
    branchId,
    lines.map((line) => line.variantId),
  );
  const changes = lines.flatMap(({ variantId, name, difference }) =>
    planCountAdjustment(lotsByVariant[variantId] ?? [], difference).map((lot) => ({
      ...lot,
      branchId,
      variantId,
      name,
    })),
  );
  await moveStock(context, { reason: 'count', referenceId: id }, changes);
}

export async function reviewStockCount(
  context: CommandContext,
  { countId, status, decisions }: ParsedInputOf<typeof stockCountsApi.reviewStockCount>,
) {
  const count = await lockCount(context, countId);
  await changeCountStatus(context, count, status);
  if (status === 'approved') {
    await refreshBaselines(context, count);
    await resolveOverlaps(context, count, decisions);
    await applyDifferences(context, count);
    await count.update(
      { approvedBy: context.userId, approvedAt: new Date() },
      { transaction: context.transaction },
    );
  }
  return {};
}
