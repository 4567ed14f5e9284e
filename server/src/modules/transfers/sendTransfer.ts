import { compact } from 'es-toolkit';
import type { ParsedInputOf } from '@persiana/contracts/core/endpoint';
import type { TransferLine, transfersApi } from '@persiana/contracts/transfers';
import { FINAL_CONSUMER } from '@persiana/domain/documents/document';
import { formatLot } from '@persiana/domain/stock/formatLot';
import { formatTransferName } from '@persiana/domain/transfers/transferStatus';
import { getOwnedRow } from '../../db/model';
import type { CommandContext } from '../../http/context';
import { assertVersion } from '../../http/errors';
import { Branch } from '../business';
import { issueDeliveryNote } from '../documents';
import { lockTransfer } from './lockTransfer';
import type { Transfer } from './models';
import { recordTransferEvent } from './recordTransferEvent';
import { listTransferLines, replaceTransferLines } from './transferLines';
import { withdrawFromOrigin } from './transferMovements';

function issueTransferNote(
  context: CommandContext,
  transfer: Transfer,
  destination: Branch,
  lines: TransferLine[],
) {
  const { name, cuit, vatCondition } = context.business;
  return issueDeliveryNote(context, {
    source: { kind: 'transfer', id: transfer.id },
    branchId: transfer.fromBranchId,
    buyer: {
      ...FINAL_CONSUMER,
      name: `${name} (${destination.name})`,
      cuit,
      vatCondition,
      address: destination.address,
    },
    note: formatTransferName(transfer.number),
    showsPrices: false,
    lines: lines.map((line) => ({
      variantId: line.variantId,
      name: compact([line.name, formatLot(line)]).join(' · '),
      unit: line.unit,
      quantity: line.quantity,
    })),
  });
}

export async function sendTransfer(
  context: CommandContext,
  { transferId, version }: ParsedInputOf<typeof transfersApi.sendTransfer>,
) {
  const transfer = await lockTransfer(context, transferId, 'draft');
  assertVersion(transfer.version, version);
  const destination = await getOwnedRow(context, Branch, transfer.toBranchId);

  const draftLines = await listTransferLines(context, transferId);
  const lotLines = await withdrawFromOrigin(context, transfer, draftLines);
  await replaceTransferLines(context, transferId, lotLines);

  const deliveryNoteId = await issueTransferNote(context, transfer, destination, lotLines);
  await transfer.update({ deliveryNoteId }, { transaction: context.transaction });
  await recordTransferEvent(context, transfer, { kind: 'sent' }, 'sent');
  return {};
}
