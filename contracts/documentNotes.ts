import { z } from 'zod';
import { VAT_RATES } from '@persiana/domain/tax/vat';
import { defineEndpoint } from './core/endpoint';
import { createTextSchema, idSchema, positiveAmountSchema } from './core/fields';
import { documentReferenceSchema } from './documentSchemas';

const noteSchema = z.object({
  commandId: idSchema,
  invoiceId: idSchema,
  amount: positiveAmountSchema.describe('Centavos, VAT included'),
  reason: createTextSchema(200),
  postsToAccount: z.boolean().default(false).describe("Also changes the customer's balance"),
});

export const documentNotesApi = {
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
};
