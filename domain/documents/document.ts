import type { InvoiceLetter } from '../tax/invoiceLetter';
import type { BuyerVatCondition } from '../tax/vatCondition';
import type { IsoDate } from '../time';
import type { TransitionTable } from '../transitions';

export const DOCUMENT_KINDS = [
  'invoice',
  'quote',
  'creditNote',
  'debitNote',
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

export const DELIVERY_SOURCE_KINDS = ['sale', 'order', 'transfer'] as const;
export type DeliverySourceKind = (typeof DELIVERY_SOURCE_KINDS)[number];

/** Quotes and delivery notes need no authorization: their status is `na`. */
export const DOCUMENT_STATUSES = ['pending', 'authorized', 'rejected', 'voided', 'na'] as const;
export type DocumentStatus = (typeof DOCUMENT_STATUSES)[number];

export const DOCUMENT_STATUS_LABELS: Record<DocumentStatus, string> = {
  pending: 'Pendiente',
  authorized: 'Autorizada',
  rejected: 'Rechazada',
  voided: 'Anulada',
  na: 'Emitido',
};

export const DOCUMENT_TRANSITIONS: TransitionTable<DocumentStatus> = {
  pending: ['authorized', 'rejected', 'voided'],
  rejected: ['pending', 'voided'],
  authorized: [],
  voided: [],
  na: [],
};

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

export interface DocumentIdentity {
  kind: DocumentKind;
  letter: InvoiceLetter | null;
  posNumber: number;
  number: number | null;
}

export interface DocumentHeader extends DocumentIdentity {
  status: DocumentStatus;
  issueDate: IsoDate | null;
  cae: string | null;
  caeDueDate: IsoDate | null;
}

export function formatDocumentTitle(kind: DocumentKind, letter: InvoiceLetter | null): string {
  return letter ? `${DOCUMENT_KIND_LABELS[kind]} ${letter}` : DOCUMENT_KIND_LABELS[kind];
}

export function formatDocumentNumber(posNumber: number, number: number): string {
  return `${String(posNumber).padStart(5, '0')}-${String(number).padStart(8, '0')}`;
}

/** "Factura B 00001-00000123", or only the title while there is no number. */
export function formatDocumentName({ kind, letter, posNumber, number }: DocumentIdentity): string {
  const title = formatDocumentTitle(kind, letter);
  return number === null ? title : `${title} ${formatDocumentNumber(posNumber, number)}`;
}

/** Reads "123" or "00001-00000123". */
export function parseDocumentNumber(text: string) {
  const [, posNumber, number] = /^(?:(\d{1,5})\s*-\s*)?(\d{1,8})$/.exec(text.trim()) ?? [];
  if (!number) return null;
  return { posNumber: posNumber ? Number(posNumber) : null, number: Number(number) };
}

/** A pending document with a number was sent, and the authority may have approved it. */
export function isVoidable({ status, number }: Pick<DocumentHeader, 'status' | 'number'>): boolean {
  return status === 'rejected' || (status === 'pending' && number === null);
}
