import { isVoidable } from '@persiana/domain/documents/document';
import type { Centavos } from '@persiana/domain/numbers/money';
import { sql } from '../../db/sql';
import type { CommandContext } from '../../http/context';
import { createConflictError } from '../../http/errors';
import { postAccountEntry } from '../customers';
import { lockDocument } from './lockInvoice';
import type { Document } from './models';
import { voidDocument } from './voidDocument';

async function reverseAccountEntry(context: CommandContext, note: Document): Promise<void> {
  const { id, customerId, branchId, saleId } = note;
  const [entry] = await context.query<{ customerId: string; amount: Centavos }>(sql`
    SELECT customer_id, amount FROM account_entries
    WHERE customer_id = ${customerId} AND reference_id = ${id}`);
  if (!entry) return;
  await postAccountEntry(context, {
    customerId: entry.customerId,
    reason: 'adjustment',
    amount: -entry.amount,
    note: 'Nota descartada',
    referenceId: id,
    allowsExcess: true,
    branchId,
    saleId,
  });
}

export async function discardDocument(
  context: CommandContext,
  { documentId }: { documentId: string },
) {
  const document = await lockDocument(context, documentId);
  if (!isVoidable(document)) {
    const message =
      'Este comprobante ya se envió a ARCA o está cerrado, así que no se puede descartar.';
    throw createConflictError('not_voidable', message);
  }
  await voidDocument(context, documentId);
  await reverseAccountEntry(context, document);
  return {};
}
