/** Each function changes one branch's stock, which only a manager of that branch may do. */
import type { TransferLine } from '@persiana/contracts/transfers';
import { getBusinessDate } from '@persiana/domain/time';
import { formatTransferName } from '@persiana/domain/transfers/transferStatus';
import { assertBranchAccess, type CommandContext } from '../../http/context';
import { allocateStock, moveStock } from '../stock';
import type { Transfer } from './models';

function describeReference({ id, number }: Transfer) {
  return { referenceId: id, note: formatTransferName(number) };
}

/** Takes the lines off the origin's lots, earliest expiry first, and returns a line for each lot. */
export async function withdrawFromOrigin(
  context: CommandContext,
  transfer: Transfer,
  lines: TransferLine[],
): Promise<TransferLine[]> {
  const branchId = transfer.fromBranchId;
  assertBranchAccess(context, branchId);
  // Negative stock is a policy for sales: a transfer moves only units that exist.
  const allocatedLines = await allocateStock(context, lines, {
    branchId,
    date: getBusinessDate(),
    allowsShortage: false,
  });
  const lotLines = allocatedLines.flatMap((line) => line.lots.map((lot) => ({ ...line, ...lot })));
  await moveStock(
    context,
    { reason: 'transferOut', ...describeReference(transfer) },
    lotLines.map((line) => ({ ...line, branchId, quantity: -line.quantity })),
  );
  return lotLines;
}

export async function depositAtBranch(
  context: CommandContext,
  transfer: Transfer,
  branchId: string,
  lines: TransferLine[],
): Promise<void> {
  assertBranchAccess(context, branchId);
  await moveStock(
    context,
    { reason: 'transferIn', ...describeReference(transfer) },
    lines.map((line) => ({ ...line, branchId })),
  );
}
