import { sumBy } from 'es-toolkit';
import { formatTaxIdentity } from '../customers/identifiers';
import type { Centavos } from '../numbers/money';
import type { InvoiceLetter } from '../tax/invoiceLetter';
import { formatVatRate, TAXED_VAT_RATES, type VatBreakdown } from '../tax/vat';
import { VAT_CONDITION_LABELS } from '../tax/vatCondition';
import type { CsvCell } from '../text/csv';
import { formatDate, type IsoDate } from '../time';
import { DOCUMENT_TYPE_CODES, type FiscalDocumentKind } from './authorityCodes';
import { formatDocumentNumber, formatDocumentTitle, type Buyer } from './document';

interface BookAmounts extends VatBreakdown {
  total: Centavos;
}

interface BookEntry extends BookAmounts {
  kind: FiscalDocumentKind;
  letter: InvoiceLetter;
  posNumber: number;
  number: number;
  issueDate: IsoDate;
  buyer: Buyer;
  cae: string;
}

/** Documents hold positive amounts; in the book, those of a credit note subtract. */
export function signAmounts(kind: FiscalDocumentKind, amounts: BookAmounts): BookAmounts {
  if (kind !== 'creditNote') return amounts;
  const { rows, net, vat, exempt, total } = amounts;
  return {
    rows: rows.map((row) => ({ ...row, net: -row.net, vat: -row.vat })),
    net: -net,
    vat: -vat,
    exempt: -exempt,
    total: -total,
  };
}

type BookColumn<Value> = [title: string, getValue: (entry: BookEntry) => Value];

const TEXT_COLUMNS: BookColumn<CsvCell>[] = [
  ['Fecha', ({ issueDate }) => formatDate(issueDate)],
  ['Comprobante', ({ kind, letter }) => formatDocumentTitle(kind, letter)],
  ['Código', ({ kind, letter }) => DOCUMENT_TYPE_CODES[kind][letter]],
  ['Número', ({ posNumber, number }) => formatDocumentNumber(posNumber, number)],
  ['CAE', ({ cae }) => cae],
  ['Cliente', ({ buyer }) => buyer.name],
  ['Documento', ({ buyer }) => formatTaxIdentity(buyer)],
  ['Condición frente al IVA', ({ buyer }) => VAT_CONDITION_LABELS[buyer.vatCondition]],
];

const AMOUNT_COLUMNS: BookColumn<Centavos>[] = [
  ['Neto', ({ net }) => net],
  ['IVA', ({ vat }) => vat],
  ['Exento', ({ exempt }) => exempt],
  ['Total', ({ total }) => total],
  ...TAXED_VAT_RATES.flatMap((vatRate): BookColumn<Centavos>[] => {
    const findRow = ({ rows }: BookEntry) => rows.find((row) => row.vatRate === vatRate);
    return [
      [`Neto ${formatVatRate(vatRate)}`, (entry) => findRow(entry)?.net ?? 0],
      [`IVA ${formatVatRate(vatRate)}`, (entry) => findRow(entry)?.vat ?? 0],
    ];
  }),
];

/** A header, a row per document, and a row of totals. The columns are the same every month. */
export function createVatBookBuilder() {
  const totals = AMOUNT_COLUMNS.map(([, getAmount]) => ({ getAmount, money: 0 }));
  return {
    header: [...TEXT_COLUMNS, ...AMOUNT_COLUMNS].map(([title]) => title),

    /** Also adds `entries` to the totals. */
    buildEntryRows(entries: readonly BookEntry[]): CsvCell[][] {
      for (const total of totals) total.money += sumBy(entries, total.getAmount);
      return entries.map((entry) => [
        ...TEXT_COLUMNS.map(([, getText]) => getText(entry)),
        ...AMOUNT_COLUMNS.map(([, getAmount]) => ({ money: getAmount(entry) })),
      ]);
    },

    buildTotalsRow: (): CsvCell[] => [
      ...TEXT_COLUMNS.map((_column, index) => (index === 0 ? 'Total' : null)),
      ...totals.map(({ money }) => ({ money })),
    ],
  };
}
