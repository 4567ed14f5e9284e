import { isVoidable } from '@persiana/domain/documents/document';
import type { CommandContext } from '../../http/context';
import { createConflictError } from '../../http/errors';
import { lockDocument } from './lockInvoice';
import { reverseDiscardedNote } from './notes/reverseNoteEntries';
import { voidDocument } from './voidDocument';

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
  await reverseDiscardedNote(context, documentId);
  return {};
}
