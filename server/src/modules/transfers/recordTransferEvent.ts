import type { TransferEvent } from '@persiana/contracts/transfers';
import {
  assertTransferTransition,
  formatTransferName,
  type TransferStatus,
} from '@persiana/domain/transfers/transferStatus';
import { generateId } from '../../db/model';
import type { CommandContext } from '../../http/context';
import { recordAudit } from '../audit';
import type { Transfer } from './models';

type NewEvent = Pick<TransferEvent, 'kind'> &
  Partial<Pick<TransferEvent, 'lineId' | 'quantity' | 'note'>>;

/** Adds to the timeline, moves the transfer to `status`, audits the change and tells both branches. */
export async function recordTransferEvent(
  context: CommandContext,
  transfer: Transfer,
  event: NewEvent,
  status: TransferStatus = transfer.status,
): Promise<void> {
  const { id, fromBranchId, toBranchId, status: previousStatus } = transfer;
  if (status !== previousStatus) {
    assertTransferTransition(previousStatus, status);
    await transfer.update({ status }, { transaction: context.transaction });
  }

  const isNew = event.kind === 'created';
  await Promise.all([
    context.insert('transfer_events', [
      { id: generateId(), transferId: id, userId: context.userId, ...event },
    ]),
    recordAudit(context, [
      {
        action: isNew ? 'create' : 'update',
        entity: 'transfer',
        entityId: id,
        branchId: previousStatus === 'draft' ? fromBranchId : toBranchId,
        label: formatTransferName(transfer.number),
        before: isNew ? null : { status: previousStatus },
        after: event.lineId
          ? { status, outcome: event.kind, quantity: event.quantity }
          : { status },
      },
    ]),
  ]);
  context.publish('transfers', fromBranchId);
  context.publish('transfers', toBranchId);
  // The destination's quantity in transit can change with no movement there.
  context.publish('stock', toBranchId);
}
