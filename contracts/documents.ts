import { z } from 'zod';
import { DOCUMENT_KINDS } from '@persiana/domain/documents/document';
import { defineEndpoint } from './core/endpoint';
import {
  createOptionalTextSchema,
  dateSchema,
  emailSchema,
  emptySchema,
  idSchema,
  searchTextSchema,
} from './core/fields';
import { createPageSchema, cursorSchema } from './core/paging';
import {
  documentDetailSchema,
  documentReferenceSchema,
  documentSummarySchema,
  printoutSchema,
} from './documentSchemas';

export const STATUS_FILTERS = [
  'attention',
  'unauthorized',
  'pending',
  'rejected',
  'authorized',
  'voided',
] as const;
export const PRINT_FORMATS = ['a4', 'ticket80', 'ticket58'] as const;

export type StatusFilter = (typeof STATUS_FILTERS)[number];
export type PrintFormat = (typeof PRINT_FORMATS)[number];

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
    topics: ['documents', 'sales'],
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
};
