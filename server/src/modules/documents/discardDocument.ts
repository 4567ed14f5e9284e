import { isVoidable } from '@persiana/domain/documents/document';
import type { CommandContext } from '../../http/context';
import { createConflictError } from '../../http/errors';
import { lockDocument, lockSaleInvoice } from './lockInvoice';
import { postNoteEntries } from './notes/noteEntries';
import { reverseDiscardedNote } from './notes/reverseAccountEntries';
import { voidDocument } from './voidDocument';

/** Without its credit note, an invoice that was replaced would be in force beside its replacement. */
async function assertInvoiceIsNotReplaced(context: CommandContext, invoiceId: string) {
  const { saleId } = await lockDocument(context, invoiceId);
  if (saleId && (await lockSaleInvoice(context, saleId))?.id !== invoiceId) {
    const message =
      'La venta ya se facturó de nuevo: sin esta nota quedaría facturada dos veces. Volvé a enviarla.';
    throw createConflictError('invoice_replaced', message);
  }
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
  if (document.kind === 'creditNote' && document.relatedId) {
    await assertInvoiceIsNotReplaced(context, document.relatedId);
  }
  await voidDocument(context, documentId);
  await reverseDiscardedNote(context, documentId);
  await postNoteEntries(context, document.saleId);
  return {};
}
