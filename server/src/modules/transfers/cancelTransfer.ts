import type { ParsedInputOf } from '@persiana/contracts/core/endpoint';
import type { transfersApi } from '@persiana/contracts/transfers';
import type { CommandContext } from '../../http/context';
import { lockTransfer } from './lockTransfer';
import { recordTransferEvent } from './recordTransferEvent';

export async function cancelTransfer(
  context: CommandContext,
  { transferId }: ParsedInputOf<typeof transfersApi.cancelTransfer>,
) {
  const transfer = await lockTransfer(context, transferId, 'draft');
  await recordTransferEvent(context, transfer, { kind: 'cancelled' }, 'cancelled');
  return {};
}
