import { sumBy } from 'es-toolkit';
import { formatMoney, type Centavos } from '../numbers/money';
import { RuleViolation } from '../RuleViolation';
import { selectInvoiceLetter, type InvoiceLetter } from '../tax/invoiceLetter';
import { computeVatBreakdown, type TaxableLine, type VatBreakdown } from '../tax/vat';
import { REJECTION_CODES } from './authorityCodes';
import type { Buyer, DocumentKind } from './document';

interface InvoicePolicy {
  identificationThreshold: Centavos;
}

interface DraftInvoice {
  letter: InvoiceLetter;
  buyer: Buyer;
  total: Centavos;
}

/** Why the authority would refuse this invoice, in the user's words, or null when it can be sent. */
export function findInvoiceBlocker(
  { identificationThreshold }: InvoicePolicy,
  { letter, buyer, total }: DraftInvoice,
): string | null {
  if (letter === 'A' && !buyer.cuit) return 'La factura A necesita el CUIT del cliente.';
  if (total >= identificationThreshold && !buyer.cuit && !buyer.dni) {
    return `Desde ${formatMoney(identificationThreshold)} hay que identificar al cliente con su DNI o CUIT.`;
  }
  return null;
}

export function assertInvoiceCanBeSent(policy: InvoicePolicy, invoice: DraftInvoice): void {
  const blocker = findInvoiceBlocker(policy, invoice);
  if (blocker) throw new RuleViolation('buyer_not_identified', blocker, 'customerId');
}

/** The amounts that a document declares. A C declares its whole amount as net. */
export function computeFiscalAmounts(
  letter: InvoiceLetter,
  lines: readonly TaxableLine[],
): VatBreakdown {
  if (letter !== 'C') return computeVatBreakdown(lines);
  return { rows: [], net: sumBy(lines, (line) => line.total), vat: 0, exempt: 0 };
}

interface RejectedDocument {
  kind: DocumentKind;
  letter: InvoiceLetter | null;
  buyer: Buyer;
  rejectionCode: number | null;
}

/** The letter that regulation gives an invoice that was rejected for its letter, or null. */
export function suggestInvoiceLetter(document: RejectedDocument): InvoiceLetter | null {
  const { kind, letter, buyer, rejectionCode } = document;
  if (kind !== 'invoice' || letter === 'C') return null;
  if (rejectionCode !== REJECTION_CODES.wrongLetter) return null;
  const seller = { vatCondition: 'RI', issuesAToMonotributo: true } as const;
  const suggestedLetter = selectInvoiceLetter(seller, buyer.vatCondition);
  return suggestedLetter === letter ? null : suggestedLetter;
}
