/** Amounts are centavos, dates are YYYY-MM-DD, and codes are the authority's own. */

export interface FiscalSeries {
  sellerCuit: string;
  posNumber: number;
  typeCode: number;
}

export interface FiscalDocument extends FiscalSeries {
  number: number;
  date: string;
  buyer: { documentTypeCode: number; documentNumber: string; vatConditionCode: number };
  total: number;
  net: number;
  vat: number;
  exempt: number;
  vatRows: { rateCode: number; net: number; vat: number }[];
}

export interface Authorization {
  cae: string;
  caeDueDate: string;
}

export type AuthorizationResult =
  | ({ status: 'authorized' } & Authorization)
  | { status: 'rejected'; code: number; message: string };

/** A call that gets no answer throws; its outcome is then unknown. */
export interface TaxAuthority {
  authorizeInvoice(document: FiscalDocument): Promise<AuthorizationResult>;
  getLastNumber(series: FiscalSeries): Promise<number>;
  consultDocument(
    key: FiscalSeries & { number: number },
  ): Promise<(Authorization & { document: FiscalDocument }) | null>;
}
