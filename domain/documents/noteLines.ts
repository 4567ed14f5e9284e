/** The lines of credit and debit notes. An invoice is credited at most once over, rate by rate. */
import { sumBy, uniq } from 'es-toolkit';
import { apportionAmount } from '../numbers/apportionAmount';
import { formatMoney, type Centavos } from '../numbers/money';
import { ONE_UNIT } from '../numbers/quantity';
import { RuleViolation } from '../RuleViolation';
import { isAcceptedNet, removeVat, sumGross, sumNet, type TaxableLine } from '../tax/vat';
import type { DocumentHeader } from './document';
import { toDocumentLine, type DocumentLine } from './documentLine';

export interface CreditedInvoice {
  lines: readonly DocumentLine[];
  /** Its credit notes so far. */
  creditNotes: readonly { lines: readonly TaxableLine[] }[];
}

export function buildAmountLine(name: string, { total, vatRate }: TaxableLine): DocumentLine {
  const amounts = { unitPrice: total, discount: 0, surcharge: 0, total };
  return { variantId: null, name, unit: 'unit', quantity: ONE_UNIT, vatRate, ...amounts };
}

/** What is left to credit at each rate. */
function listBalances({ lines, creditNotes }: CreditedInvoice) {
  return uniq(lines.map((line) => line.vatRate)).map((vatRate) => ({
    vatRate,
    total: sumGross(lines, vatRate) - sumBy(creditNotes, (note) => sumGross(note.lines, vatRate)),
    net: sumNet(lines, vatRate) - sumBy(creditNotes, (note) => sumNet(note.lines, vatRate)),
  }));
}

/** The total of an invoice's credit notes among `documents`, authorized or still to be. */
export function sumCreditNotes(
  invoiceId: string,
  documents: readonly (DocumentHeader & { relatedId: string | null; total: Centavos })[],
): Centavos {
  const creditNotes = documents.filter(
    ({ kind, relatedId, status }) =>
      kind === 'creditNote' && relatedId === invoiceId && status !== 'voided',
  );
  return sumBy(creditNotes, (note) => note.total);
}

export function computeCreditableAmount(invoice: CreditedInvoice): Centavos {
  return sumBy(listBalances(invoice), (balance) => balance.total);
}

/** Credits `amount`: the invoice's own lines when it is whole, otherwise a share of each VAT rate. */
export function buildCreditLines(
  invoice: CreditedInvoice,
  amount: Centavos,
  description: string,
): DocumentLine[] {
  const creditableAmount = computeCreditableAmount(invoice);
  if (amount > creditableAmount) {
    const message = `De esta factura quedan ${formatMoney(creditableAmount)} para acreditar.`;
    throw new RuleViolation('credit_exceeds_invoice', message, 'amount');
  }
  if (amount === creditableAmount && invoice.creditNotes.length === 0) return [...invoice.lines];

  const balances = listBalances(invoice);
  const shares = apportionAmount(
    amount,
    balances.map((balance) => balance.total),
  );
  return balances
    .map(({ vatRate }, index) =>
      buildAmountLine(description, { vatRate, total: shares[index] ?? 0 }),
    )
    .filter((line) => line.total > 0);
}

/** Discounts returned lines by whatever earlier credit notes already took from their VAT rate. */
export function capCreditLines(
  invoice: CreditedInvoice,
  returnedLines: readonly DocumentLine[],
): DocumentLine[] {
  const cappedLines = returnedLines.map((line) => ({ ...line }));
  for (const balance of listBalances(invoice)) {
    const lines = cappedLines.filter((line) => line.vatRate === balance.vatRate);
    const excess = Math.max(0, sumGross(lines, balance.vatRate) - balance.total);
    const reductions = apportionAmount(
      excess,
      lines.map((line) => line.total),
    );
    lines.forEach((line, index) => {
      line.discount += reductions[index] ?? 0;
      line.total -= reductions[index] ?? 0;
    });
  }
  return cappedLines;
}

/**
 * Rounds a credit note so that what is left of the invoice keeps its own correctly rounded net, and
 * the last note leaves zero. The note's net moves by at most a centavo, and only if that is accepted.
 */
export function balanceCreditLines(
  invoice: CreditedInvoice,
  creditLines: readonly DocumentLine[],
): DocumentLine[] {
  const lines = creditLines.map(toDocumentLine);
  for (const { vatRate, ...balance } of listBalances(invoice)) {
    const gross = sumGross(lines, vatRate);
    const net = removeVat(gross, vatRate);
    const netAdjustment = Math.sign(balance.net - removeVat(balance.total - gross, vatRate) - net);
    const firstLine = lines.find((line) => line.vatRate === vatRate);
    if (firstLine && netAdjustment !== 0 && isAcceptedNet(net + netAdjustment, gross, vatRate)) {
      firstLine.netAdjustment = netAdjustment;
    }
  }
  return lines;
}
