/** Amounts are centavos, dates are YYYY-MM-DD, and codes are the authority's own. */
import { z } from 'zod';
import { taxpayerSchema, type Taxpayer } from '@persiana/contracts/taxSettings';
import type { GatewayCall } from './gateway';

const fiscalSeriesSchema = z.object({
  sellerCuit: z.string(),
  posNumber: z.int(),
  typeCode: z.int(),
});

const fiscalDocumentSchema = fiscalSeriesSchema.extend({
  number: z.int(),
  date: z.iso.date(),
  buyer: z.object({
    documentTypeCode: z.int(),
    documentNumber: z.string(),
    vatConditionCode: z.int(),
  }),
  total: z.int(),
  net: z.int(),
  vat: z.int(),
  exempt: z.int(),
  vatRows: z.array(z.object({ rateCode: z.int(), net: z.int(), vat: z.int() })),
  /** The invoice of a credit or debit note. */
  relatedInvoice: z.object({ posNumber: z.int(), typeCode: z.int(), number: z.int() }).nullable(),
});

const authorizationSchema = z.object({
  cae: z.string().regex(/^\d{14}$/),
  caeDueDate: z.iso.date(),
});

const authorizedDocumentSchema = authorizationSchema.extend({ document: fiscalDocumentSchema });

const authorizationResultSchema = z.discriminatedUnion('status', [
  authorizationSchema.extend({
    status: z.literal('authorized'),
    observations: z.string().optional(),
  }),
  z.object({ status: z.literal('rejected'), code: z.int32(), message: z.string() }),
]);

export type FiscalSeries = z.infer<typeof fiscalSeriesSchema>;
export type FiscalDocument = z.infer<typeof fiscalDocumentSchema>;
export type AuthorizedDocument = z.infer<typeof authorizedDocumentSchema>;
export type AuthorizationResult = z.infer<typeof authorizationResultSchema>;

/** A call that gets no answer throws; its outcome is then unknown. */
export interface TaxAuthority {
  authorizeInvoice(document: FiscalDocument): Promise<AuthorizationResult>;
  /** Zero for a series with no documents. */
  getLastNumber(series: FiscalSeries): Promise<number>;
  consultDocument(key: FiscalSeries & { number: number }): Promise<AuthorizedDocument | null>;
  lookupTaxId(cuit: string): Promise<Taxpayer | null>;
}

const lastNumberReplySchema = z.object({ number: z.int32().min(0) });
const consultReplySchema = z.object({ authorization: authorizedDocumentSchema.nullable() });
const lookupReplySchema = z.object({ taxpayer: taxpayerSchema.nullable() });

export function createTaxAuthorityClient(call: GatewayCall): TaxAuthority {
  return {
    authorizeInvoice: (document) => call('authorizeInvoice', document, authorizationResultSchema),
    getLastNumber: async (series) =>
      (await call('getLastNumber', series, lastNumberReplySchema)).number,
    consultDocument: async (key) =>
      (await call('consultDocument', key, consultReplySchema)).authorization,
    lookupTaxId: async (cuit) => (await call('lookupTaxId', { cuit }, lookupReplySchema)).taxpayer,
  };
}
