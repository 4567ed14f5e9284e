import {
  TRANSFER_STATUS_LABELS,
  type TransferStatus,
} from '@persiana/domain/transfers/transferStatus';
import { lockOwnedRow } from '../../db/model';
import { assertBranchAccess, type CommandContext, type RequestContext } from '../../http/context';
import { createConflictError } from '../../http/errors';
import { Transfer } from './models';

export function assertAccessToEitherEnd(
  context: RequestContext,
  { fromBranchId, toBranchId }: Pick<Transfer, 'fromBranchId' | 'toBranchId'>,
): void {
  if (!context.branchIds.includes(fromBranchId)) assertBranchAccess(context, toBranchId);
}

/** Locks a transfer of one of the user's branches, and refuses it unless it is in `expectedStatus`. */
export async function lockTransfer(
  context: CommandContext,
  transferId: string,
  expectedStatus: TransferStatus,
) {
  const transfer = await lockOwnedRow(context, Transfer, transferId);
  assertAccessToEitherEnd(context, transfer);
  if (transfer.status !== expectedStatus) {
    const label = TRANSFER_STATUS_LABELS[transfer.status];
    throw createConflictError(
      'status_changed',
      `No se puede: la transferencia figura como «${label}».`,
    );
  }
  return transfer;
}
