import { pick, zipWith } from 'es-toolkit';
import type { DocumentLine } from '@persiana/domain/documents/documentLine';
import type { TransactionScope } from '../../../db/scope';
import { postAccountEntry } from '../../customers';
import { getBuyer } from '../getBuyer';
import { issueInvoice, type NewInvoice } from '../issueInvoice';
import type { ReturnCreditNote } from '../notes/issueNote';
import { postNoteEntries } from '../notes/noteEntries';

interface SwapSale extends Pick<NewInvoice, 'business' | 'branch' | 'saleId'> {
  /** One for each line of the credit note. */
  replacements: Pick<DocumentLine, 'variantId' | 'name' | 'sku'>[];
}

/**
 * Invoices the new goods to the credit note's buyer and for its amounts, so that the two cancel out
 * in the VAT book. A discount that a manual note gave stays with the customer.
 */
export async function issueSwapInvoice(
  scope: TransactionScope,
  { invoice, lines: creditLines, reversedCredit }: ReturnCreditNote,
  { replacements, ...sale }: SwapSale,
): Promise<void> {
  const { customerId } = invoice;
  const buyer = customerId ? await getBuyer(scope, customerId) : invoice.buyer;
  const lines = zipWith(creditLines, replacements, (line, replacement) => ({
    ...line,
    ...pick(replacement, ['variantId', 'name', 'sku']),
  }));
  const invoiceId = await issueInvoice(scope, { ...sale, customerId, buyer, lines });
  await postNoteEntries(scope, sale.saleId);
  if (!customerId || reversedCredit === 0) return;
  await postAccountEntry(scope, {
    customerId,
    reason: 'adjustment',
    amount: -reversedCredit,
    note: 'Nota de crédito mantenida en el cambio',
    referenceId: invoiceId,
    saleId: invoice.saleId,
    branchId: invoice.branchId,
  });
}
