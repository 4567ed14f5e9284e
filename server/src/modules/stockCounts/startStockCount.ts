import type { ParsedInputOf } from '@persiana/contracts/core/endpoint';
import type { stockCountsApi } from '@persiana/contracts/stockCounts';
import { lockOwnedRow } from '../../db/model';
import type { CommandContext } from '../../http/context';
import { Branch } from '../business';
import { recordCountChange } from './countLifecycle';
import { StockCount } from './models';

export async function startStockCount(
  context: CommandContext,
  { branchId }: ParsedInputOf<typeof stockCountsApi.startStockCount>,
) {
  const { businessId, userId, transaction } = context;
  await lockOwnedRow(context, Branch, branchId);
  const unfinished = await StockCount.findOne({
    where: { branchId, status: ['counting', 'submitted'] },
    transaction,
  });
  if (unfinished) return { id: unfinished.id };

  const count = await StockCount.create(
    { businessId, branchId, status: 'counting', startedBy: userId },
    { transaction },
  );
  await recordCountChange(context, count, null);
  return { id: count.id };
}
