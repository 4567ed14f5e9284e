import { omit } from 'es-toolkit';
import type { ParsedInputOf } from '@persiana/contracts/core/endpoint';
import type { TransferDraft, transfersApi } from '@persiana/contracts/transfers';
import { RuleViolation } from '@persiana/domain/RuleViolation';
import { assertWholeUnits } from '@persiana/domain/stock/assertWholeUnits';
import { sql } from '../../db/sql';
import type { CommandContext } from '../../http/context';
import { assertVersion } from '../../http/errors';
import { attachCatalogData } from '../catalog';
import { listTransferBranches } from './listTransferBranches';
import { assertAccessToEitherEnd, lockTransfer } from './lockTransfer';
import { Transfer } from './models';
import { recordTransferEvent } from './recordTransferEvent';
import { replaceTransferLines } from './transferLines';

async function assertDraftIsValid(context: CommandContext, draft: TransferDraft): Promise<void> {
  assertAccessToEitherEnd(context, draft);
  const { items: branches } = await listTransferBranches(context);
  for (const field of ['fromBranchId', 'toBranchId'] as const) {
    if (branches.some(({ id }) => id === draft[field])) continue;
    throw new RuleViolation('unknown_branch', 'Esa sucursal no está activa.', field);
  }
  if (draft.fromBranchId === draft.toBranchId) {
    throw new RuleViolation(
      'same_branch',
      'Elegí una sucursal distinta de la de origen.',
      'toBranchId',
    );
  }
  const lines = await attachCatalogData(context, draft.lines);
  lines.forEach((line, index) => assertWholeUnits(line, line.quantity, `lines.${index}.quantity`));
}

async function takeNextNumber({ businessId, transaction, query }: CommandContext): Promise<number> {
  await query(sql`SELECT pg_advisory_xact_lock(hashtextextended(${`transfers:${businessId}`}, 0))`);
  const lastNumber = await Transfer.max<number | null, Transfer>('number', {
    where: { businessId },
    transaction,
  });
  return (lastNumber ?? 0) + 1;
}

export async function createTransfer(context: CommandContext, draft: TransferDraft) {
  await assertDraftIsValid(context, draft);
  const { businessId, transaction } = context;
  const number = await takeNextNumber(context);
  const transfer = await Transfer.create(
    { ...omit(draft, ['lines']), businessId, number, status: 'draft' },
    { transaction },
  );
  await replaceTransferLines(context, transfer.id, draft.lines);
  await recordTransferEvent(context, transfer, { kind: 'created' });
  return { id: transfer.id };
}

export async function updateTransfer(
  context: CommandContext,
  { transferId, version, ...draft }: ParsedInputOf<typeof transfersApi.updateTransfer>,
) {
  const transfer = await lockTransfer(context, transferId, 'draft');
  assertVersion(transfer.version, version);
  await assertDraftIsValid(context, draft);
  await transfer.update(
    { ...omit(draft, ['lines']), version: version + 1 },
    { transaction: context.transaction },
  );
  await replaceTransferLines(context, transferId, draft.lines);
  await recordTransferEvent(context, transfer, { kind: 'edited' });
  return {};
}
