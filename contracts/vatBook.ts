import { z } from 'zod';
import { INVOICE_LETTERS } from '@persiana/domain/tax/invoiceLetter';
import { TAXED_VAT_RATES } from '@persiana/domain/tax/vat';
import { defineEndpoint } from './core/endpoint';
import { centavosSchema, dateSchema, idSchema } from './core/fields';
import { textFileSchema } from './core/files';
import { createPageSchema, cursorSchema } from './core/paging';
import { buyerSchema } from './documentSchemas';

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

const monthSchema = z.object({
  month: z
    .string()
    .regex(/^20\d\d-(0[1-9]|1[0-2])$/)
    .describe('YYYY-MM'),
});

export type VatTotals = z.infer<typeof vatTotalsSchema>;
export type VatBookEntry = z.infer<typeof vatBookEntrySchema>;

export const vatBookApi = {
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
