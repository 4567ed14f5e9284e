import type { ParsedInputOf } from '@persiana/contracts/core/endpoint';
import type { stockCountsApi } from '@persiana/contracts/stockCounts';
import { sql } from '../../db/sql';
import type { CommandContext } from '../../http/context';
import { createNotFoundError } from '../../http/errors';
import { lockOpenCount } from './countLifecycle';

export async function removeCountLine(
  context: CommandContext,
  { countId, lineId }: ParsedInputOf<typeof stockCountsApi.removeCountLine>,
) {
  const { branchId } = await lockOpenCount(context, countId);
  const removedLines = await context.query(sql`
    DELETE FROM stock_count_lines WHERE count_id = ${countId} AND id = ${lineId} RETURNING id`);
  if (removedLines.length === 0) throw createNotFoundError();
  context.publish('stockCounts', branchId);
  return {};
}
