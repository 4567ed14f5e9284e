import { sumBy } from 'es-toolkit';
import type { ParsedInputOf } from '@persiana/contracts/core/endpoint';
import type { transfersApi } from '@persiana/contracts/transfers';
import { assertWholeUnits } from '@persiana/domain/stock/assertWholeUnits';
import { assertResolutionIsValid, getOpenDifference } from '@persiana/domain/transfers/discrepancy';
import { sql } from '../../db/sql';
import type { CommandContext } from '../../http/context';
import { createNotFoundError } from '../../http/errors';
import { lockTransfer } from './lockTransfer';
import { recordTransferEvent } from './recordTransferEvent';
import { listTransferLines } from './transferLines';
import { depositAtBranch, withdrawFromOrigin } from './transferMovements';

export async function resolveDiscrepancy(
  context: CommandContext,
  command: ParsedInputOf<typeof transfersApi.resolveDiscrepancy>,
) {
  const { transferId, lineId, outcome, quantity, note } = command;
  const transfer = await lockTransfer(context, transferId, 'discrepancy');
  const lines = await listTransferLines(context, transferId);
  const line = lines.find(({ id }) => id === lineId);
  if (!line) throw createNotFoundError();
  const difference = getOpenDifference(line);
  assertResolutionIsValid(line, outcome, quantity);
  assertWholeUnits(line, Math.abs(difference) - quantity, 'quantity');

  // Missing units are in transit, whereas excess units are still on the origin's books.
  const isExcess = difference > 0;
  const settledLines = [{ ...line, quantity }];
  if (outcome === 'arrived') {
    const arrivedLines = isExcess
      ? await withdrawFromOrigin(context, transfer, settledLines)
      : settledLines;
    await depositAtBranch(context, transfer, transfer.toBranchId, arrivedLines);
  } else if (outcome === 'returned' && !isExcess) {
    await depositAtBranch(context, transfer, transfer.fromBranchId, settledLines);
  }
  await context.execute(
    sql`UPDATE transfer_lines SET resolved = resolved + ${quantity} WHERE id = ${lineId}`,
  );

  const isSettled = sumBy(lines, (each) => Math.abs(getOpenDifference(each))) === quantity;
  const event = { kind: outcome, lineId, quantity, note };
  await recordTransferEvent(context, transfer, event, isSettled ? 'received' : 'discrepancy');
  return {};
}
