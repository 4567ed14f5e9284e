import { z } from 'zod';
import { UNITS } from '@persiana/domain/catalog/units';
import {
  DELIVERY_SOURCE_KINDS,
  DOCUMENT_KINDS,
  DOCUMENT_STATUSES,
} from '@persiana/domain/documents/document';
import { INVOICE_LETTERS } from '@persiana/domain/tax/invoiceLetter';
import { TAXED_VAT_RATES, VAT_RATES } from '@persiana/domain/tax/vat';
import { BUYER_VAT_CONDITIONS, SELLER_VAT_CONDITIONS } from '@persiana/domain/tax/vatCondition';
import { defineEndpoint } from './core/endpoint';
import {
  centavosSchema,
  createOptionalTextSchema,
  createTextSchema,
  dateSchema,
  emailSchema,
  emptySchema,
  idSchema,
  positiveAmountSchema,
  searchTextSchema,
  thousandthsSchema,
  timestampSchema,
} from './core/fields';
import { textFileSchema } from './core/files';
import { createPageSchema, cursorSchema } from './core/paging';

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
  unit: z.enum(UNITS),
  quantity: thousandthsSchema,
  unitPrice: centavosSchema,
  discount: centavosSchema,
  surcharge: centavosSchema,
  total: centavosSchema,
  vatRate: z.enum(VAT_RATES),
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
  saleId: idSchema.nullable(),
  relatedId: idSchema.nullable().describe('The invoice of a note'),
  createdAt: timestampSchema,
});

const documentDetailSchema = documentSummarySchema.extend({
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

const vatTotalsSchema = z.object({
  net: centavosSchema,
  vat: centavosSchema,
  exempt: centavosSchema,
  total: centavosSchema,
  rows: z.array(
    z.object({ vatRate: z.enum(TAXED_VAT_RATES), net: centavosSchema, vat: centavosSchema }),
  ),
});

const vatBookEntrySchema = vatTotalsSchema.extend({
  id: idSchema,
  kind: z.enum(['invoice', 'creditNote', 'debitNote']),
  letter: z.enum(INVOICE_LETTERS),
  posNumber: z.int(),
  number: z.int(),
  issueDate: dateSchema,
  cae: z.string(),
  buyer: buyerSchema,
});

export const STATUS_FILTERS = [
  'attention',
  'unauthorized',
  'pending',
  'rejected',
  'authorized',
  'voided',
] as const;
export const PRINT_FORMATS = ['a4', 'ticket80', 'ticket58'] as const;

export type DocumentSummary = z.infer<typeof documentSummarySchema>;
export type DocumentDetail = z.infer<typeof documentDetailSchema>;
export type VatTotals = z.infer<typeof vatTotalsSchema>;
export type VatBookEntry = z.infer<typeof vatBookEntrySchema>;
export type StatusFilter = (typeof STATUS_FILTERS)[number];
export type PrintFormat = (typeof PRINT_FORMATS)[number];

export const printoutSchema = z.object({
  title: z.string(),
  html: z.string(),
  widthMm: z.int(),
  heightMm: z.int().optional(),
});

export const documentReferenceSchema = z.object({ documentId: idSchema });

const monthSchema = z.object({
  month: z
    .string()
    .regex(/^20\d\d-(0[1-9]|1[0-2])$/)
    .describe('YYYY-MM'),
});

const noteSchema = z.object({
  commandId: idSchema,
  invoiceId: idSchema,
  amount: positiveAmountSchema.describe('Centavos, VAT included'),
  reason: createTextSchema(200),
  postsToAccount: z.boolean().default(false).describe("Also changes the customer's balance"),
});

export const documentsApi = {
  listDocuments: defineEndpoint({
    method: 'GET',
    path: '/documents',
    summary: 'Documents, newest first',
    access: 'documents.view',
    input: z.object({
      branchId: idSchema.optional(),
      customerId: idSchema.optional(),
      kind: z.enum(DOCUMENT_KINDS).optional(),
      status: z
        .enum(STATUS_FILTERS)
        .optional()
        .describe('"attention" is rejected, or pending for too long'),
      from: dateSchema.optional(),
      to: dateSchema.optional(),
      search: searchTextSchema.describe("A number, a CAE, or a customer's name or CUIT"),
      cursor: cursorSchema,
    }),
    output: createPageSchema(documentSummarySchema),
    topics: ['documents'],
  }),

  listSaleDocuments: defineEndpoint({
    method: 'GET',
    path: '/sales/:saleId/documents',
    summary: 'The documents of a sale, newest first',
    access: 'documents.view',
    input: z.object({ saleId: idSchema }),
    output: z.object({ items: z.array(documentSummarySchema) }),
    topics: ['documents'],
  }),

  getDocument: defineEndpoint({
    method: 'GET',
    path: '/documents/:documentId',
    summary: 'A document with its lines and the other documents of its sale',
    access: 'documents.view',
    input: documentReferenceSchema,
    output: documentDetailSchema,
    topics: ['documents'],
  }),

  getDocumentPrintout: defineEndpoint({
    method: 'GET',
    path: '/documents/:documentId/printout',
    summary: 'A document as a self-contained HTML page',
    access: 'documents.view',
    input: documentReferenceSchema.extend({ format: z.enum(PRINT_FORMATS) }),
    output: printoutSchema,
  }),

  getDocumentPdf: defineEndpoint({
    method: 'GET',
    path: '/documents/:documentId/pdf',
    summary: 'A document as an A4 PDF',
    access: 'documents.view',
    input: documentReferenceSchema,
    output: z.object({ name: z.string(), base64: z.string() }),
  }),

  emailDocument: defineEndpoint({
    method: 'POST',
    path: '/documents/:documentId/emails',
    summary: 'Queue an email with the PDF of a document',
    access: 'documents.view',
    input: documentReferenceSchema.extend({ commandId: idSchema, email: emailSchema }),
    output: emptySchema,
  }),

  retryDocument: defineEndpoint({
    method: 'POST',
    path: '/documents/:documentId/retry',
    summary:
      "Send a pending document now, or a rejected one again with its customer's current data",
    access: 'sales.create',
    input: documentReferenceSchema.extend({
      commandId: idSchema,
      customerId: idSchema.optional().describe('Another customer for a rejected invoice'),
      usesSuggestedLetter: z.boolean().default(false),
    }),
    output: emptySchema,
  }),

  discardDocument: defineEndpoint({
    method: 'POST',
    path: '/documents/:documentId/discard',
    summary: 'Void a rejected or unsent document. Its sale stays valid',
    access: 'documents.manage',
    input: documentReferenceSchema.extend({ commandId: idSchema }),
    output: emptySchema,
  }),

  invoiceSale: defineEndpoint({
    method: 'POST',
    path: '/sales/:saleId/invoice',
    summary: 'Invoice what is left of a sale that has no invoice in force',
    access: 'sales.create',
    input: z.object({
      commandId: idSchema,
      saleId: idSchema,
      customerId: idSchema.nullable().default(null).describe("Null keeps the sale's customer"),
    }),
    output: documentReferenceSchema,
  }),

  createCreditNote: defineEndpoint({
    method: 'POST',
    path: '/documents/:invoiceId/credit-notes',
    summary: 'Credit all or part of an authorized invoice, with no return of goods',
    access: 'documents.manage',
    input: noteSchema,
    output: documentReferenceSchema,
  }),

  createDebitNote: defineEndpoint({
    method: 'POST',
    path: '/documents/:invoiceId/debit-notes',
    summary: 'Add a charge to an authorized invoice',
    access: 'documents.manage',
    input: noteSchema.extend({ vatRate: z.enum(VAT_RATES) }),
    output: documentReferenceSchema,
  }),

  createSaleDeliveryNote: defineEndpoint({
    method: 'POST',
    path: '/sales/:saleId/delivery-note',
    summary: 'Issue the delivery note of a sale, or return the one that it has',
    access: 'sales.create',
    input: z.object({
      commandId: idSchema,
      saleId: idSchema,
      showsPrices: z.boolean().default(false),
      note: createOptionalTextSchema(300),
    }),
    output: documentReferenceSchema,
  }),

  getVatBookTotals: defineEndpoint({
    method: 'GET',
    path: '/vat-book',
    summary: "The totals of a month's authorized documents. Credit notes subtract",
    access: 'reports.view',
    input: monthSchema,
    output: vatTotalsSchema.extend({
      documentCount: z.int(),
      unsettledCount: z.int().describe('Pending or rejected, so not in the book'),
    }),
    topics: ['documents'],
  }),

  listVatBookEntries: defineEndpoint({
    method: 'GET',
    path: '/vat-book/entries',
    summary: "A month's authorized documents by date. Credit notes are negative",
    access: 'reports.view',
    input: monthSchema.extend({ cursor: cursorSchema }),
    output: createPageSchema(vatBookEntrySchema),
    topics: ['documents'],
  }),

  exportVatBook: defineEndpoint({
    method: 'GET',
    path: '/vat-book/export',
    summary: "A month's VAT sales book as CSV",
    access: 'reports.view',
    input: monthSchema,
    output: textFileSchema,
    timeoutMs: 60_000,
  }),
};
