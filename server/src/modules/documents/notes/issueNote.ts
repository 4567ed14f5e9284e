import { sumBy } from 'es-toolkit';
import type { DocumentLine } from '@persiana/domain/documents/documentLine';
import { balanceCreditLines, capCreditLines } from '@persiana/domain/documents/noteLines';
import type { Centavos } from '@persiana/domain/numbers/money';
import { generateId } from '../../../db/model';
import type { TransactionScope } from '../../../db/scope';
import { auditDocument } from '../auditDocument';
import { queueAuthorization } from '../authorization/queueAuthorization';
import { getSeries } from '../authorization/series';
import { getIssuer } from '../getIssuer';
import { loadCreditedInvoice, lockSaleInvoice } from '../lockInvoice';
import type { Document } from '../models';
import { reverseAccountCredit } from './reverseAccountEntries';

export interface NewNote {
  kind: 'creditNote' | 'debitNote';
  lines: readonly DocumentLine[];
  reason: string | null;
}

export interface ReturnCreditNote {
  id: string;
  invoice: Document;
  /** In the order of the returned lines. */
  lines: readonly DocumentLine[];
  /** How much of a manual note's credit was charged back to the customer's account. */
  reversedCredit: Centavos;
}

/** Saves a note against a locked invoice, with its letter and its buyer, and queues it. */
export async function issueNote(
  scope: TransactionScope,
  invoice: Document,
  { kind, lines, reason }: NewNote,
): Promise<string> {
  const { branchId, saleId, customerId, letter, buyer } = invoice;
  const { posNumber } = await getIssuer(scope, branchId);
  const identity = { id: generateId(), branchId, kind, letter, posNumber, number: null };
  const state = { status: 'pending', total: sumBy(lines, (line) => line.total) };
  const content = { buyer, lines, note: reason };
  await Promise.all([
    scope.insert('documents', [
      { ...identity, ...state, ...content, saleId, customerId, relatedId: invoice.id },
    ]),
    auditDocument(scope, identity, { after: state }),
    queueAuthorization(scope, getSeries(scope, identity)),
  ]);
  return identity.id;
}

/**
 * Credits the returned lines of a sale, up to what is left of its invoice. Resolves with null when
 * there is no invoice or nothing left, so that a refund is never refused on the invoice's account.
 */
export async function issueCreditNote(
  scope: TransactionScope,
  refund: { saleId: string } & Omit<NewNote, 'kind'>,
): Promise<ReturnCreditNote | null> {
  const invoice = await lockSaleInvoice(scope, refund.saleId);
  if (!invoice) return null;
  const creditedInvoice = await loadCreditedInvoice(scope, invoice);
  const lines = balanceCreditLines(creditedInvoice, capCreditLines(creditedInvoice, refund.lines));
  // The refund pays the whole price, which includes what a manual note has already credited.
  const reversedCredit = await reverseAccountCredit(scope, {
    invoiceId: invoice.id,
    maxAmount: sumBy(refund.lines, (line) => line.total) - sumBy(lines, (line) => line.total),
    note: 'Nota de crédito incluida en la devolución',
  });
  if (lines.every((line) => line.total === 0)) return null;
  const id = await issueNote(scope, invoice, { kind: 'creditNote', lines, reason: refund.reason });
  return { id, invoice, lines, reversedCredit };
}
