import { compact } from 'es-toolkit';
import { formatQuantityWithUnit } from '../catalog/units';
import type { DocumentLine } from '../documents/documentLine';
import { formatFixedPoint } from '../numbers/fixedPoint';
import { formatAmount, formatMoney, MONEY_SCALE, type Centavos } from '../numbers/money';
import type { InvoiceLetter } from '../tax/invoiceLetter';
import { attachNetAmounts, computeVatBreakdown, formatVatRate, removeVat } from '../tax/vat';

export interface PrintedLine {
  sku: string;
  name: string;
  quantity: string;
  unitPrice: string;
  /** The surcharge less the discount, signed. Empty when there is neither. */
  adjustment: string;
  /** Empty unless VAT is shown separately. */
  vatRate: string;
  amount: string;
}

export interface PrintedAmount {
  label: string;
  value: string;
}

function formatAdjustment(amount: Centavos): string {
  if (amount === 0) return '';
  return amount > 0 ? `+${formatAmount(amount)}` : formatAmount(amount);
}

/** Up to four decimals, so that a large quantity still multiplies out to the line's amount. */
function formatNetUnitPrice({ unitPrice, vatRate }: DocumentLine): string {
  return formatFixedPoint(removeVat(unitPrice * 100, vatRate), MONEY_SCALE + 2, MONEY_SCALE);
}

function describeItem({ sku, name, quantity, unit }: DocumentLine) {
  return { sku: sku ?? '', name, quantity: formatQuantityWithUnit(quantity, unit) };
}

function describeGrossLines(lines: readonly DocumentLine[]): PrintedLine[] {
  return lines.map((line) => ({
    ...describeItem(line),
    unitPrice: formatAmount(line.unitPrice),
    adjustment: formatAdjustment(line.surcharge - line.discount),
    vatRate: '',
    amount: formatAmount(line.total),
  }));
}

function describeNetLines(lines: readonly DocumentLine[]): PrintedLine[] {
  return attachNetAmounts(lines).map((line) => ({
    ...describeItem(line),
    unitPrice: formatNetUnitPrice(line),
    adjustment: formatAdjustment(removeVat(line.surcharge - line.discount, line.vatRate)),
    vatRate: formatVatRate(line.vatRate),
    amount: formatAmount(line.net),
  }));
}

/** Net and VAT per rate, and the exempt total: the rows above the total of an A. */
function describeVatBreakdown(lines: readonly DocumentLine[]): PrintedAmount[] {
  const { rows, exempt } = computeVatBreakdown(lines);
  return compact([
    ...rows.flatMap(({ vatRate, net, vat }) => [
      { label: `Neto gravado ${formatVatRate(vatRate)}`, value: formatMoney(net) },
      { label: `IVA ${formatVatRate(vatRate)}`, value: formatMoney(vat) },
    ]),
    exempt > 0 && { label: 'Exento', value: formatMoney(exempt) },
  ]);
}

/** VAT is shown separately only on an A. */
export function describeLines(letter: InvoiceLetter | null, lines: readonly DocumentLine[]) {
  return letter === 'A'
    ? { lines: describeNetLines(lines), subtotals: describeVatBreakdown(lines) }
    : { lines: describeGrossLines(lines), subtotals: [] };
}

/** "2 u. × 1.500,00 (-300,00)". */
export function formatLinePricing({ quantity, unitPrice, adjustment }: PrintedLine): string {
  return compact([`${quantity} × ${unitPrice}`, adjustment && `(${adjustment})`]).join(' ');
}
