/** Decides what a printout says. The ticket, the A4 page and the PDF only lay it out. */
import { compact } from 'es-toolkit';
import { formatTaxIdentity } from '../customers/identifiers';
import { DOCUMENT_TYPE_CODES, isFiscalKind } from '../documents/authorityCodes';
import {
  DOCUMENT_KIND_LABELS,
  FINAL_CONSUMER,
  formatDocumentName,
  formatDocumentNumber,
  type Buyer,
  type DocumentHeader,
  type DocumentStatus,
} from '../documents/document';
import type { DocumentLine } from '../documents/documentLine';
import type { Seller } from '../documents/seller';
import { formatMoney, type Centavos } from '../numbers/money';
import { formatCuit } from '../tax/cuit';
import { computeVatBreakdown } from '../tax/vat';
import { VAT_CONDITION_LABELS } from '../tax/vatCondition';
import { formatDate, formatDateTime } from '../time';
import { describeLines, type PrintedLine } from './describeAmounts';
import { buildFiscalQrUrl } from './fiscalQr';

export const STATUS_WARNINGS: Record<DocumentStatus, string | null> = {
  authorized: null,
  pending: 'Comprobante pendiente de autorización. No válido como factura.',
  rejected: 'Comprobante rechazado. No válido como factura.',
  voided: 'Comprobante anulado. No válido como factura.',
  na: 'Documento no válido como factura.',
};

const MONOTRIBUTO_LEGEND =
  'El crédito fiscal discriminado en el presente comprobante, sólo podrá ser computado a efectos del Régimen de Sostenimiento e Inclusión Fiscal para Pequeños Contribuyentes de la Ley Nº 27.618';

const COLUMNS: { key: keyof PrintedLine; title: string; kind: 'text' | 'quantity' | 'price' }[] = [
  { key: 'sku', title: 'Código', kind: 'text' },
  { key: 'name', title: 'Descripción', kind: 'text' },
  { key: 'quantity', title: 'Cantidad', kind: 'quantity' },
  { key: 'unitPrice', title: 'Precio unit.', kind: 'price' },
  { key: 'adjustment', title: 'Desc./Rec.', kind: 'price' },
  { key: 'vatRate', title: 'IVA', kind: 'price' },
  { key: 'amount', title: 'Importe', kind: 'price' },
];

export interface PrintContent {
  seller: Seller;
  buyer: Buyer;
  /** Null for the receipt of a sale with no invoice. */
  document: DocumentHeader | null;
  /** Printed until the document has a date of its own. */
  createdAt: Date | string;
  lines: readonly DocumentLine[];
  total: Centavos;
  /** Rows under the buyer, such as the sale terms. */
  details?: string[];
  showsPrices?: boolean;
  logoUrl?: string | null;
}

export type PrintoutText = ReturnType<typeof describePrintout>;

function describeBuyer(buyer: Buyer): { name: string; rows: string[] } {
  const identification = formatTaxIdentity(buyer);
  if (!identification && buyer.name === FINAL_CONSUMER.name) {
    return { name: 'A CONSUMIDOR FINAL', rows: compact([buyer.address]) };
  }
  const vatCondition = `Condición frente al IVA: ${VAT_CONDITION_LABELS[buyer.vatCondition]}`;
  return { name: buyer.name, rows: compact([identification, vatCondition, buyer.address]) };
}

export function describeSeller(seller: Seller) {
  const { name, legalName, grossIncomeNumber, activityStartDate } = seller;
  return {
    name,
    rows: compact([
      legalName !== name && legalName,
      seller.address,
      `Condición frente al IVA: ${VAT_CONDITION_LABELS[seller.vatCondition]}`,
    ]),
    taxRows: compact([
      `CUIT ${formatCuit(seller.cuit)}`,
      grossIncomeNumber && `Ingresos Brutos: ${grossIncomeNumber}`,
      activityStartDate && `Inicio de actividades: ${formatDate(activityStartDate)}`,
    ]),
  };
}

function listLegends({ document, seller, buyer, lines }: PrintContent): string[] {
  if (document?.letter === 'A' && buyer.vatCondition === 'Monotributo') return [MONOTRIBUTO_LEGEND];
  if (document?.letter !== 'B' || !seller.showsVatTransparency) return [];
  return [
    'Régimen de Transparencia Fiscal al Consumidor (Ley 27.743)',
    `IVA Contenido: ${formatMoney(computeVatBreakdown(lines).vat)}`,
    `Otros Impuestos Nacionales Indirectos: ${formatMoney(0)}`,
  ];
}

function describeAuthorization({ document, seller, buyer, total }: PrintContent) {
  if (!document) return null;
  const { kind, letter, posNumber, number, issueDate, cae, caeDueDate } = document;
  if (!isFiscalKind(kind) || !letter || !number || !issueDate || !cae || !caeDueDate) return null;
  const identity = { kind, letter, posNumber, number, sellerCuit: seller.cuit };
  return {
    rows: [
      'Comprobante autorizado',
      `CAE: ${cae}`,
      `Vencimiento del CAE: ${formatDate(caeDueDate)}`,
    ],
    qrUrl: buildFiscalQrUrl({ ...identity, issueDate, buyer, total, cae }),
  };
}

function formatTypeCode({ kind, letter }: DocumentHeader): string | null {
  if (!letter || !isFiscalKind(kind)) return null;
  return `Cód. ${String(DOCUMENT_TYPE_CODES[kind][letter]).padStart(3, '0')}`;
}

export function describePrintout(content: PrintContent) {
  const { document, showsPrices = true } = content;
  const { lines, subtotals } = describeLines(document?.letter ?? null, content.lines);
  return {
    name: document ? formatDocumentName(document) : 'Ticket',
    title: document ? DOCUMENT_KIND_LABELS[document.kind] : 'Ticket',
    letter: document?.letter ?? null,
    typeCode: document && formatTypeCode(document),
    number: document?.number
      ? `Nº ${formatDocumentNumber(document.posNumber, document.number)}`
      : null,
    date: `Fecha: ${document?.issueDate ? formatDate(document.issueDate) : formatDateTime(content.createdAt)}`,
    warning: STATUS_WARNINGS[document?.status ?? 'na'],
    seller: describeSeller(content.seller),
    buyer: describeBuyer(content.buyer),
    details: content.details ?? [],
    columns: COLUMNS.filter(
      ({ key, kind }) => (showsPrices || kind !== 'price') && lines.some((line) => line[key]),
    ),
    lines,
    subtotals,
    total: showsPrices ? formatMoney(content.total) : null,
    legends: listLegends(content),
    signature:
      document?.kind === 'deliveryNote' ? 'Recibí conforme: firma, aclaración y DNI' : null,
    authorization: describeAuthorization(content),
  };
}
