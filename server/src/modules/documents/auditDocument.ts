import { formatDocumentName, type DocumentIdentity } from '@persiana/domain/documents/document';
import type { TransactionScope } from '../../db/scope';
import { recordAudit } from '../audit';

/** Records a change to a document, or its creation when there is no `before`, and announces it. */
export function auditDocument(
  scope: TransactionScope,
  document: DocumentIdentity & { id: string; branchId: string },
  change: { before?: object; after: object },
): Promise<void> {
  scope.publish('documents', document.branchId);
  return recordAudit(scope, [
    {
      action: change.before ? 'update' : 'create',
      entity: 'document',
      entityId: document.id,
      branchId: document.branchId,
      label: formatDocumentName(document),
      ...change,
    },
  ]);
}
