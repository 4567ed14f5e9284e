import type { ParsedInputOf } from '@persiana/contracts/core/endpoint';
import type { TransferLine, transfersApi } from '@persiana/contracts/transfers';
import { RuleViolation } from '@persiana/domain/RuleViolation';
import { assertWholeUnits } from '@persiana/domain/stock/assertWholeUnits';
import { sql } from '../../db/sql';
import type { CommandContext } from '../../http/context';
import { lockTransfer } from './lockTransfer';
import { recordTransferEvent } from './recordTransferEvent';
import { listTransferLines } from './transferLines';
import { depositAtBranch } from './transferMovements';

type ReceiveCommand = ParsedInputOf<typeof transfersApi.receiveTransfer>;

function attachReceivedQuantity(
  line: TransferLine,
  entries: ReceiveCommand['lines'],
): TransferLine {
  const index = entries.findIndex((entry) => entry.lineId === line.id);
  const received = entries[index]?.received;
  if (received === undefined) {
    throw new RuleViolation('missing_line', `Falta la cantidad recibida de ${line.name}.`, 'lines');
  }
  if (received !== line.quantity) assertWholeUnits(line, received, `lines.${index}.received`);
  return { ...line, received };
}

export async function receiveTransfer(context: CommandContext, command: ReceiveCommand) {
  const { transferId, note } = command;
  const transfer = await lockTransfer(context, transferId, 'sent');

  const sentLines = await listTransferLines(context, transferId);
  const lines = sentLines.map((line) => attachReceivedQuantity(line, command.lines));
  await context.execute(sql`
    UPDATE transfer_lines l SET received = entry.received
    FROM unnest(${lines.map(({ id }) => id)}::uuid[], ${lines.map(({ received }) => received)}::bigint[])
      AS entry (id, received)
    WHERE l.id = entry.id`);
  const acceptedLines = lines.map((line) => ({
    ...line,
    quantity: Math.min(line.received, line.quantity),
  }));
  await depositAtBranch(context, transfer, transfer.toBranchId, acceptedLines);

  const status = lines.every((line) => line.received === line.quantity)
    ? 'received'
    : 'discrepancy';
  await recordTransferEvent(context, transfer, { kind: status, note }, status);
  return { status: transfer.status };
}
