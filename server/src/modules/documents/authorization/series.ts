import {
  DOCUMENT_TYPE_CODES,
  type FiscalDocumentKind,
} from '@persiana/domain/documents/authorityCodes';
import type { InvoiceLetter } from '@persiana/domain/tax/invoiceLetter';

export interface Series {
  businessId: string;
  posNumber: number;
  kind: FiscalDocumentKind;
  letter: InvoiceLetter;
}

export function getTypeCode({ kind, letter }: Series): number {
  return DOCUMENT_TYPE_CODES[kind][letter];
}
