/** Notes that a manager issues by hand. They move no stock and no cash. */
import type { ParsedInputOf } from '@persiana/contracts/core/endpoint';
import type { documentNotesApi } from '@persiana/contracts/documentNotes';
import {
  balanceCreditLines,
  buildAmountLine,
  buildCreditLines,
} from '@persiana/domain/documents/noteLines';
import { RuleViolation } from '@persiana/domain/RuleViolation';
import type { CommandContext } from '../../../http/context';
import { postAccountEntry } from '../../customers';
import { loadCreditedInvoice, lockDocument } from '../lockInvoice';
import type { Document } from '../models';
import { issueNote, type NewNote } from './issueNote';
import { postNoteEntries } from './noteEntries';

type NoteInput = ParsedInputOf<typeof documentNotesApi.createCreditNote>;

async function lockAuthorizedInvoice(
  context: CommandContext,
  invoiceId: string,
): Promise<Document> {
  const invoice = await lockDocument(context, invoiceId);
  if (invoice.kind !== 'invoice' || invoice.status !== 'authorized') {
    throw new RuleViolation(
      'invoice_not_authorized',
      'Las notas se emiten sobre una factura autorizada.',
    );
  }
  return invoice;
}

async function createNote(context: CommandContext, invoice: Document, note: NewNote & NoteInput) {
  const { customerId, branchId, saleId } = invoice;
  const documentId = await issueNote(context, invoice, note);
  await postNoteEntries(context, saleId);
  if (note.postsToAccount) {
    if (!customerId) {
      throw new RuleViolation(
        'no_customer',
        'Esta factura no tiene un cliente con cuenta.',
        'postsToAccount',
      );
    }
    await postAccountEntry(context, {
      reason: note.kind,
      amount: note.kind === 'creditNote' ? -note.amount : note.amount,
      note: note.reason,
      referenceId: documentId,
      allowsExcess: true,
      customerId,
      branchId,
      saleId,
    });
  }
  return { documentId };
}

export async function createCreditNote(context: CommandContext, input: NoteInput) {
  const invoice = await lockAuthorizedInvoice(context, input.invoiceId);
  const creditedInvoice = await loadCreditedInvoice(context, invoice);
  const lines = balanceCreditLines(
    creditedInvoice,
    buildCreditLines(creditedInvoice, input.amount, input.reason),
  );
  return createNote(context, invoice, { ...input, kind: 'creditNote', lines });
}

export async function createDebitNote(
  context: CommandContext,
  input: ParsedInputOf<typeof documentNotesApi.createDebitNote>,
) {
  const invoice = await lockAuthorizedInvoice(context, input.invoiceId);
  const lines = [buildAmountLine(input.reason, { total: input.amount, vatRate: input.vatRate })];
  return createNote(context, invoice, { ...input, kind: 'debitNote', lines });
}
