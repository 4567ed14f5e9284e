import { assertCountTransition, type CountStatus } from '@persiana/domain/stockCounts/countStatus';
import { formatDateTime } from '@persiana/domain/time';
import { lockOwnedRow } from '../../db/model';
import { assertBranchAccess, type CommandContext } from '../../http/context';
import { createConflictError } from '../../http/errors';
import { recordAudit } from '../audit';
import { StockCount } from './models';

export async function lockCount(context: CommandContext, countId: string): Promise<StockCount> {
  const count = await lockOwnedRow(context, StockCount, countId);
  assertBranchAccess(context, count.branchId);
  return count;
}

/** As `lockCount`, for a count whose lines may still change. */
export async function lockOpenCount(context: CommandContext, countId: string): Promise<StockCount> {
  const count = await lockCount(context, countId);
  if (count.status !== 'counting')
    throw createConflictError('count_closed', 'Ese recuento ya se terminó.');
  return count;
}

/** `previousStatus` is null for a new count. */
export async function recordCountChange(
  context: CommandContext,
  count: StockCount,
  previousStatus: CountStatus | null,
) {
  await recordAudit(context, [
    {
      action: previousStatus ? 'update' : 'create',
      entity: 'stockCount',
      entityId: count.id,
      branchId: count.branchId,
      label: `Recuento del ${formatDateTime(count.startedAt)}`,
      before: previousStatus && { status: previousStatus },
      after: { status: count.status },
    },
  ]);
  context.publish('stockCounts', count.branchId);
}

export async function changeCountStatus(
  context: CommandContext,
  count: StockCount,
  status: CountStatus,
) {
  const previousStatus = count.status;
  assertCountTransition(previousStatus, status);
  await count.update({ status }, { transaction: context.transaction });
  await recordCountChange(context, count, previousStatus);
}
