import { z } from 'zod';
import { DOCUMENT_KINDS, DOCUMENT_STATUSES } from '@persiana/domain/documents/document';
import { INVOICE_LETTERS } from '@persiana/domain/tax/invoiceLetter';
import { BUYER_VAT_CONDITIONS } from '@persiana/domain/tax/vatCondition';
import { centavosSchema, dateSchema, idSchema } from './core/fields';

export const buyerSchema = z.object({
  name: z.string(),
  vatCondition: z.enum(BUYER_VAT_CONDITIONS),
  cuit: z.string().nullable(),
  dni: z.string().nullable(),
  address: z.string().nullable(),
});

export const documentSummarySchema = z.object({
  id: idSchema,
  kind: z.enum(DOCUMENT_KINDS),
  letter: z.enum(INVOICE_LETTERS).nullable(),
  status: z.enum(DOCUMENT_STATUSES),
  statusMessage: z.string().nullable().describe('Why it is rejected or still pending'),
  posNumber: z.int(),
  number: z.int().nullable(),
  issueDate: dateSchema.nullable(),
  buyer: buyerSchema,
  total: centavosSchema,
  cae: z.string().nullable(),
  caeDueDate: dateSchema.nullable(),
});

export type DocumentSummary = z.infer<typeof documentSummarySchema>;

export const documentsApi = {};
