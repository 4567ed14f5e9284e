import type { InvoiceLetter } from '../tax/invoiceLetter';
import type { BuyerVatCondition } from '../tax/vatCondition';

export const DOCUMENT_KINDS = [
  'invoice',
  'creditNote',
  'debitNote',
  'quote',
  'deliveryNote',
] as const;
export type DocumentKind = (typeof DOCUMENT_KINDS)[number];

export const DOCUMENT_KIND_LABELS: Record<DocumentKind, string> = {
  invoice: 'Factura',
  creditNote: 'Nota de crédito',
  debitNote: 'Nota de débito',
  quote: 'Presupuesto',
  deliveryNote: 'Remito',
};

export const DOCUMENT_STATUSES = ['pending', 'authorized', 'rejected', 'voided', 'na'] as const;
export type DocumentStatus = (typeof DOCUMENT_STATUSES)[number];

/** The buyer as a document records it: later edits of the customer do not change it. */
export interface Buyer {
  name: string;
  vatCondition: BuyerVatCondition;
  cuit: string | null;
  dni: string | null;
  address: string | null;
}

export const FINAL_CONSUMER: Buyer = {
  name: 'Consumidor final',
  vatCondition: 'FinalConsumer',
  cuit: null,
  dni: null,
  address: null,
};

export function formatDocumentTitle(kind: DocumentKind, letter: InvoiceLetter | null): string {
  return letter ? `${DOCUMENT_KIND_LABELS[kind]} ${letter}` : DOCUMENT_KIND_LABELS[kind];
}

export function formatDocumentNumber(posNumber: number, number: number): string {
  return `${String(posNumber).padStart(5, '0')}-${String(number).padStart(8, '0')}`;
}
