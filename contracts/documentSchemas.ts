import { z } from 'zod';
import { UNITS } from '@persiana/domain/catalog/units';
import {
  DELIVERY_SOURCE_KINDS,
  DOCUMENT_KINDS,
  DOCUMENT_STATUSES,
} from '@persiana/domain/documents/document';
import { SOLD_PARTS } from '@persiana/domain/documents/quote';
import { INVOICE_LETTERS } from '@persiana/domain/tax/invoiceLetter';
import { VAT_RATES } from '@persiana/domain/tax/vat';
import { BUYER_VAT_CONDITIONS, SELLER_VAT_CONDITIONS } from '@persiana/domain/tax/vatCondition';
import {
  centavosSchema,
  dateSchema,
  idSchema,
  thousandthsSchema,
  timestampSchema,
} from './core/fields';

export const buyerSchema = z.object({
  name: z.string(),
  vatCondition: z.enum(BUYER_VAT_CONDITIONS),
  cuit: z.string().nullable(),
  dni: z.string().nullable(),
  address: z.string().nullable(),
});

const sellerSchema = z.object({
  name: z.string(),
  legalName: z.string(),
  address: z.string(),
  cuit: z.string(),
  vatCondition: z.enum(SELLER_VAT_CONDITIONS),
  grossIncomeNumber: z.string().nullable(),
  activityStartDate: dateSchema.nullable(),
  showsVatTransparency: z.boolean(),
});

const documentLineSchema = z.object({
  variantId: idSchema.nullable(),
  name: z.string(),
  sku: z.string().nullish(),
  unit: z.enum(UNITS),
  quantity: thousandthsSchema,
  unitPrice: centavosSchema,
  discount: centavosSchema,
  surcharge: centavosSchema,
  total: centavosSchema,
  vatRate: z.enum(VAT_RATES),
  netAdjustment: centavosSchema
    .optional()
    .describe("Added to its rate's net and taken from the VAT"),
});

export const documentSummarySchema = z.object({
  id: idSchema,
  kind: z.enum(DOCUMENT_KINDS),
  letter: z.enum(INVOICE_LETTERS).nullable(),
  status: z.enum(DOCUMENT_STATUSES),
  statusMessage: z
    .string()
    .nullable()
    .describe("Why it is rejected or still pending, or the authority's observations"),
  posNumber: z.int(),
  number: z.int().nullable(),
  issueDate: dateSchema.nullable(),
  seller: sellerSchema.nullable().describe('Null until the document has a number'),
  buyer: buyerSchema,
  total: centavosSchema,
  showsPrices: z.boolean(),
  cae: z.string().nullable(),
  caeDueDate: dateSchema.nullable(),
  validUntil: dateSchema.nullable(),
  saleId: idSchema.nullable().describe('On a quote, its first sale'),
  soldPart: z
    .enum(SOLD_PARTS)
    .nullable()
    .describe("How much of a quote's quantities has been sold"),
  relatedId: idSchema.nullable().describe('The invoice of a note'),
  createdAt: timestampSchema,
});

export const documentDetailSchema = documentSummarySchema.extend({
  branchId: idSchema,
  customerId: idSchema.nullable(),
  customerEmail: z.string().nullable(),
  sourceKind: z.enum(DELIVERY_SOURCE_KINDS).nullable(),
  sourceId: idSchema.nullable(),
  lines: z.array(documentLineSchema),
  note: z.string().nullable(),
  rejectionCode: z.int().nullable(),
  creditedAmount: centavosSchema.describe("The total of an invoice's credit notes"),
  relatedDocuments: z.array(documentSummarySchema),
});

export const printoutSchema = z.object({
  title: z.string(),
  html: z.string(),
  widthMm: z.int(),
  heightMm: z.int().optional(),
});

export const documentReferenceSchema = z.object({ documentId: idSchema });

export type DocumentSummary = z.infer<typeof documentSummarySchema>;
export type DocumentDetail = z.infer<typeof documentDetailSchema>;
