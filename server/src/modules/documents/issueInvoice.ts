import { sumBy } from 'es-toolkit';
import type { BusinessProfile } from '@persiana/contracts/business';
import type { Buyer } from '@persiana/domain/documents/document';
import { toDocumentLine, type DocumentLine } from '@persiana/domain/documents/documentLine';
import { findInvoiceBlocker } from '@persiana/domain/documents/invoiceRules';
import { selectInvoiceLetter } from '@persiana/domain/tax/invoiceLetter';
import { generateId } from '../../db/model';
import type { TransactionScope } from '../../db/scope';
import { auditDocument } from './auditDocument';
import { queueAuthorization } from './authorization/queueAuthorization';

export interface NewInvoice {
  business: BusinessProfile;
  branch: { id: string; posNumber: number };
  saleId: string;
  customerId: string | null;
  buyer: Buyer;
  lines: readonly DocumentLine[];
}

/**
 * Saves an invoice and queues its authorization, with no round trip beyond the sale's own batch of
 * writes. An invoice that cannot be valid is saved as rejected, so that it never costs the sale.
 */
export async function issueInvoice(scope: TransactionScope, invoice: NewInvoice): Promise<string> {
  const { business, branch, saleId, customerId, buyer } = invoice;
  const letter = selectInvoiceLetter(business, buyer.vatCondition);
  const series = { kind: 'invoice', letter, posNumber: branch.posNumber } as const;
  const identity = { id: generateId(), branchId: branch.id, number: null, ...series };
  const lines = invoice.lines.map((line) => ({
    netAdjustment: line.netAdjustment,
    ...toDocumentLine(line),
  }));
  const total = sumBy(lines, (line) => line.total);
  const statusMessage = findInvoiceBlocker(business, { letter, buyer, total });
  const state = { status: statusMessage ? 'rejected' : 'pending', total };

  await Promise.all([
    scope.insert('documents', [
      { ...identity, ...state, statusMessage, saleId, customerId, buyer, lines },
    ]),
    auditDocument(scope, identity, { after: state }),
    state.status === 'pending' &&
      queueAuthorization(scope, { businessId: scope.businessId, ...series }),
  ]);
  return identity.id;
}
