import type { ParsedInputOf } from '@persiana/contracts/core/endpoint';
import type { documentsApi } from '@persiana/contracts/documents';
import { DOCUMENT_STATUS_LABELS, DOCUMENT_TRANSITIONS } from '@persiana/domain/documents/document';
import {
  assertInvoiceCanBeSent,
  suggestInvoiceLetter,
} from '@persiana/domain/documents/invoiceRules';
import { selectInvoiceLetter } from '@persiana/domain/tax/invoiceLetter';
import { assertTransition } from '@persiana/domain/transitions';
import { assertBranchAccess, type CommandContext } from '../../http/context';
import { auditDocument } from './auditDocument';
import { resumeAuthorization } from './authorization/queueAuthorization';
import { getBuyer } from './getBuyer';
import { lockDocument } from './lockInvoice';
import { Document } from './models';

type Retry = ParsedInputOf<typeof documentsApi.retryDocument>;

/** Gives a rejected invoice, and the notes that wait for it, the customer's current data. */
async function correctInvoice(
  context: CommandContext,
  invoice: Document,
  retry: Retry,
): Promise<void> {
  const { business, businessId, transaction } = context;
  const customerId = retry.customerId ?? invoice.customerId;
  const buyer = await getBuyer(context, customerId);
  const suggestedLetter = retry.usesSuggestedLetter
    ? suggestInvoiceLetter({ ...invoice.get(), buyer })
    : null;
  const letter = suggestedLetter ?? selectInvoiceLetter(business, buyer.vatCondition);
  assertInvoiceCanBeSent(business, { letter, buyer, total: invoice.total });

  await invoice.update({ customerId, buyer, letter }, { transaction });
  await Document.update(
    { customerId, buyer, letter },
    { where: { businessId, relatedId: invoice.id, status: 'pending' }, transaction },
  );
}

function describeForAudit({ status, letter, buyer }: Document) {
  return { status, letter, customerName: buyer.name };
}

async function resubmitDocument(
  context: CommandContext,
  document: Document,
  retry: Retry,
): Promise<void> {
  assertTransition(DOCUMENT_TRANSITIONS, DOCUMENT_STATUS_LABELS, document.status, 'pending');
  const before = describeForAudit(document);
  if (document.kind === 'invoice') await correctInvoice(context, document, retry);
  const { posNumber } = assertBranchAccess(context, document.branchId);
  await document.update(
    { status: 'pending', statusMessage: null, rejectionCode: null, posNumber },
    { transaction: context.transaction },
  );
  await auditDocument(context, document, { before, after: describeForAudit(document) });
}

export async function retryDocument(context: CommandContext, retry: Retry) {
  const document = await lockDocument(context, retry.documentId);
  // An automatic retry may have come first.
  if (document.status === 'authorized') return {};
  if (document.status !== 'pending') await resubmitDocument(context, document, retry);
  await resumeAuthorization(context);
  return {};
}
