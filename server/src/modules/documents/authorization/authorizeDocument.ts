import { isEqual } from 'es-toolkit';
import { formatDocumentTitle } from '@persiana/domain/documents/document';
import { getBusinessDate } from '@persiana/domain/time';
import { runTransaction } from '../../../db/runTransaction';
import type { Scope } from '../../../db/scope';
import type {
  AuthorizationResult,
  FiscalSeries,
  TaxAuthority,
} from '../../../integrations/taxAuthority';
import { recordAudit } from '../../audit';
import type { Document } from '../models';
import { buildFiscalDocument } from './buildFiscalDocument';

const OUT_OF_SEQUENCE = 10016;

/** The authority has no idempotency key, so an earlier attempt is consulted before it is repeated. */
async function requestAuthorization(
  authority: TaxAuthority,
  series: FiscalSeries,
  document: Document,
): Promise<AuthorizationResult> {
  if (document.number !== null && document.issueDate !== null) {
    const attempt = { number: document.number, date: document.issueDate };
    const found = await authority.consultDocument({ ...series, number: attempt.number });
    if (found && isEqual(found.document, buildFiscalDocument(series, document, attempt))) {
      return { status: 'authorized', cae: found.cae, caeDueDate: found.caeDueDate };
    }
  }
  const attempt = { number: (await authority.getLastNumber(series)) + 1, date: getBusinessDate() };
  await document.update({ number: attempt.number, issueDate: attempt.date });
  return authority.authorizeInvoice(buildFiscalDocument(series, document, attempt));
}

/** Settles one pending document. Throws, leaving it pending, when its outcome is unknown. */
export async function authorizeDocument(
  outer: Scope,
  authority: TaxAuthority,
  series: FiscalSeries,
  document: Document,
): Promise<void> {
  const result = await requestAuthorization(authority, series, document);
  if (result.status === 'rejected' && result.code === OUT_OF_SEQUENCE) {
    throw new Error(`Number ${document.number} of document ${document.id} is out of sequence`);
  }
  const outcome =
    result.status === 'authorized'
      ? { ...result, statusMessage: null }
      : { status: result.status, statusMessage: result.message, number: null, issueDate: null };

  await runTransaction(outer, async (scope) => {
    await document.update(outcome, { transaction: scope.transaction });
    await recordAudit(scope, [
      {
        action: 'update',
        entity: 'document',
        entityId: document.id,
        branchId: document.branchId,
        label: formatDocumentTitle(document.kind, document.letter),
        before: { status: 'pending' },
        after: { status: document.status, number: document.number, cae: document.cae },
      },
    ]);
    scope.publish('documents', document.branchId);
  });
}
