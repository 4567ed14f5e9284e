import type { PrintFormat } from '@persiana/contracts/documents';
import { formatDocumentName } from '@persiana/domain/documents/document';
import { renderA4Page } from '@persiana/domain/printouts/renderA4Page';
import { renderTicket } from '@persiana/domain/printouts/renderTicket';
import type { Scope } from '../../../db/scope';
import type { RequestContext } from '../../../http/context';
import { getDocument, loadDocument, type StoredDocument } from '../getDocument';
import { loadPrintContent } from './loadPrintContent';
import { renderPdf } from './renderPdf';

export async function renderAttachment(scope: Scope, document: StoredDocument) {
  return {
    filename: `${formatDocumentName(document)}.pdf`,
    contentType: 'application/pdf',
    content: await renderPdf(await loadPrintContent(scope, document)),
  };
}

/** The PDF of a document, ready to attach to an email. */
export async function renderDocumentAttachment(scope: Scope, documentId: string) {
  return renderAttachment(scope, await loadDocument(scope, documentId));
}

export async function getDocumentPdf(context: RequestContext, input: { documentId: string }) {
  const { filename, content } = await renderAttachment(context, await getDocument(context, input));
  return { name: filename, base64: content.toString('base64') };
}

export async function getDocumentPrintout(
  context: RequestContext,
  input: { documentId: string; format: PrintFormat },
) {
  const content = await loadPrintContent(context, await getDocument(context, input));
  if (input.format === 'a4') return renderA4Page(content);
  return renderTicket(content, input.format === 'ticket80' ? 80 : 58);
}
