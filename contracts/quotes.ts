import { z } from 'zod';
import { defineEndpoint } from './core/endpoint';
import {
  centavosSchema,
  createOptionalTextSchema,
  dateSchema,
  idSchema,
  positiveQuantitySchema,
  rateSchema,
} from './core/fields';
import { documentReferenceSchema } from './documentSchemas';
import { MAX_SALE_LINES } from './pos';
import { stockItemShape } from './stock';
import { catalogEntrySchema } from './sync';

const quoteLineSchema = z.object({ variantId: idSchema, quantity: positiveQuantitySchema });

const quoteTermsSchema = z.object({
  customerId: idSchema.nullable(),
  priceListId: idSchema.nullable(),
  discountRate: rateSchema.nullable(),
  note: z.string().nullable(),
  lines: z
    .array(catalogEntrySchema.extend({ ...quoteLineSchema.shape, name: z.string() }))
    .describe("With today's catalog data"),
  unsoldLines: z
    .array(
      z.object({ ...stockItemShape, quantity: positiveQuantitySchema, unitPrice: centavosSchema }),
    )
    .describe('What is left to sell, at the quoted prices'),
});

export type QuoteTerms = z.infer<typeof quoteTermsSchema>;

export const quotesApi = {
  createQuote: defineEndpoint({
    method: 'POST',
    path: '/quotes',
    summary: 'Issue a quote at the current prices. A sale that names its id converts it',
    access: 'quotes.manage',
    input: z.object({
      commandId: idSchema,
      branchId: idSchema,
      customerId: idSchema.nullable().default(null),
      opportunityId: idSchema.nullable().default(null),
      priceListId: idSchema.nullable().default(null),
      discountRate: rateSchema.nullable().default(null),
      validUntil: dateSchema,
      note: createOptionalTextSchema(500),
      lines: z.array(quoteLineSchema).min(1, 'Agregá al menos un producto.').max(MAX_SALE_LINES),
    }),
    output: documentReferenceSchema,
  }),

  getQuoteTerms: defineEndpoint({
    method: 'GET',
    path: '/quotes/:quoteId',
    summary: 'What a quote was built from, for converting it or writing a new one like it',
    access: 'documents.view',
    input: z.object({ quoteId: idSchema }),
    output: quoteTermsSchema,
    topics: ['catalog', 'sales'],
  }),
};
