import { documentSummarySchema, type DocumentSummary } from '@persiana/contracts/documents';
import type { Scope } from '../../db/scope';
import { Document } from './models';

export async function findSaleInvoice(
  { businessId, transaction }: Scope,
  saleId: string,
): Promise<DocumentSummary | null> {
  const invoice = await Document.findOne({
    where: { businessId, saleId, kind: 'invoice' },
    order: [['id', 'DESC']],
    transaction,
  });
  return invoice && documentSummarySchema.parse(invoice.get());
}
