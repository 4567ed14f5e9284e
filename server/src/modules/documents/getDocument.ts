import type { DocumentDetail, DocumentSummary } from '@persiana/contracts/documentSchemas';
import { sumCreditNotes } from '@persiana/domain/documents/noteLines';
import type { Scope } from '../../db/scope';
import { sql } from '../../db/sql';
import { assertBranchAccess, type RequestContext } from '../../http/context';
import { createNotFoundError } from '../../http/errors';
import type { Reply } from '../../http/route';
import { SUMMARY_COLUMNS } from './documentSql';

export type StoredDocument = Reply<DocumentDetail>;

export async function loadDocument(scope: Scope, documentId: string): Promise<StoredDocument> {
  const [document] = await scope.query<
    Omit<StoredDocument, 'relatedDocuments' | 'creditedAmount'>
  >(sql`
    SELECT ${SUMMARY_COLUMNS}, d.branch_id, d.customer_id, d.source_kind, d.source_id, d.lines, d.note,
      d.rejection_code, (SELECT email FROM customers WHERE id = d.customer_id) AS customer_email
    FROM documents d WHERE d.business_id = ${scope.businessId} AND d.id = ${documentId}`);
  if (!document) throw createNotFoundError('No encontramos ese comprobante.');

  const relatedDocuments = await scope.query<Reply<DocumentSummary>>(sql`
    SELECT ${SUMMARY_COLUMNS} FROM documents d
    WHERE d.sale_id = ANY (${document.saleId}::uuid || ARRAY(SELECT id FROM quote_sales WHERE quote_id = ${documentId}))
      AND d.branch_id = ${document.branchId} AND d.id <> ${documentId}
    ORDER BY d.created_at`);
  return {
    ...document,
    relatedDocuments,
    creditedAmount: sumCreditNotes(documentId, relatedDocuments),
  };
}

export async function getDocument(context: RequestContext, { documentId }: { documentId: string }) {
  const document = await loadDocument(context, documentId);
  assertBranchAccess(context, document.branchId);
  return document;
}
