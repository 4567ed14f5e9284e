import type { ParsedInputOf } from '@persiana/contracts/core/endpoint';
import type { stockCountsApi } from '@persiana/contracts/stockCounts';
import { RuleViolation } from '@persiana/domain/RuleViolation';
import { sql } from '../../db/sql';
import type { CommandContext } from '../../http/context';
import { changeCountStatus, lockOpenCount } from './countLifecycle';
import { refreshBaselines } from './refreshBaselines';

export async function submitStockCount(
  context: CommandContext,
  { countId, isComplete }: ParsedInputOf<typeof stockCountsApi.submitStockCount>,
) {
  const count = await lockOpenCount(context, countId);
  const lines = await context.query(
    sql`SELECT id FROM stock_count_lines WHERE count_id = ${countId} LIMIT 1`,
  );
  if (lines.length === 0)
    throw new RuleViolation('empty_count', 'Todavía no contaste ningún producto.');

  await refreshBaselines(context, count);
  if (isComplete) {
    await context.execute(sql`
      INSERT INTO stock_count_lines (id, business_id, count_id, variant_id, counted, expected)
      SELECT gen_random_uuid(), business_id, ${countId}::uuid, variant_id, 0, sum(quantity)
      FROM stock_lots WHERE business_id = ${context.businessId} AND branch_id = ${count.branchId}
      GROUP BY business_id, variant_id HAVING sum(quantity) <> 0
      ON CONFLICT (count_id, variant_id) DO NOTHING`);
  }
  await changeCountStatus(context, count, 'submitted');
  return {};
}
