import type { TransactionScope } from '../../db/scope';
import { auditDocument } from './auditDocument';
import type { Document } from './models';

/** Records the first sale of a locked quote. */
export async function linkDocumentToSale(
  scope: TransactionScope,
  quote: Document,
  saleId: string,
): Promise<void> {
  await quote.update({ saleId }, { transaction: scope.transaction });
  await auditDocument(scope, quote, { before: { status: 'open' }, after: { status: 'converted' } });
}
