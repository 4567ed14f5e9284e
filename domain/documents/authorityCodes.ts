/** The tax authority's numeric codes. */
import type { InvoiceLetter } from '../tax/invoiceLetter';
import type { TaxedVatRate } from '../tax/vat';
import type { BuyerVatCondition } from '../tax/vatCondition';
import type { Buyer, DocumentKind } from './document';

export const DOCUMENT_TYPE_CODES = {
  invoice: { A: 1, B: 6, C: 11 },
  debitNote: { A: 2, B: 7, C: 12 },
  creditNote: { A: 3, B: 8, C: 13 },
} satisfies Record<string, Record<InvoiceLetter, number>>;

export type FiscalDocumentKind = keyof typeof DOCUMENT_TYPE_CODES;

export function isFiscalKind(kind: DocumentKind): kind is FiscalDocumentKind {
  return kind in DOCUMENT_TYPE_CODES;
}

export const REJECTION_CODES = { outOfSequence: 10016, wrongLetter: 10243 };

export const VAT_RATE_CODES: Record<TaxedVatRate, number> = {
  '0': 3,
  '2.5': 9,
  '5': 8,
  '10.5': 4,
  '21': 5,
  '27': 6,
};

export const VAT_CONDITION_CODES: Record<BuyerVatCondition, number> = {
  RI: 1,
  Monotributo: 6,
  Exento: 4,
  FinalConsumer: 5,
};

export function getBuyerIdentification(buyer: Buyer): { typeCode: number; number: string } {
  if (buyer.cuit) return { typeCode: 80, number: buyer.cuit };
  if (buyer.dni) return { typeCode: 96, number: buyer.dni };
  return { typeCode: 99, number: '0' };
}
