/** The change feeds from which a device keeps its local catalog. */
import { z } from 'zod';
import { UNITS } from '@persiana/domain/catalog/units';
import { VAT_RATES } from '@persiana/domain/tax/vat';
import { defineEndpoint } from './core/endpoint';
import { centavosSchema, dateSchema, idSchema, thousandthsSchema } from './core/fields';
import { createChangeFeedSchema, cursorSchema } from './core/paging';

export const catalogEntrySchema = z.object({
  variantId: idSchema,
  productId: idSchema,
  categoryId: idSchema.nullable(),
  productName: z.string(),
  attrs: z.record(z.string(), z.string()),
  sku: z.string().nullable(),
  barcode: z.string().nullable(),
  unit: z.enum(UNITS),
  vatRate: z.enum(VAT_RATES),
  price: centavosSchema.describe('Retail price in centavos'),
  listPrices: z.record(idSchema, centavosSchema).describe('Own prices in other lists, by list id'),
  isArchived: z.boolean(),
});

const catalogFeedEntrySchema = catalogEntrySchema.extend({
  imageId: idSchema.nullable().describe("The product's cover photo"),
});

const stockEntrySchema = z.object({
  variantId: idSchema,
  lots: z.array(
    z.object({
      batchCode: z.string().nullable(),
      expiry: dateSchema.nullable(),
      available: thousandthsSchema,
    }),
  ),
});

export type CatalogEntry = z.infer<typeof catalogEntrySchema>;
export type CatalogFeedEntry = z.infer<typeof catalogFeedEntrySchema>;
export type StockEntry = z.infer<typeof stockEntrySchema>;

export const syncApi = {
  listCatalogChanges: defineEndpoint({
    method: 'GET',
    path: '/sync/catalog',
    summary: 'Variants changed since a cursor, archived ones included; all of them with no cursor',
    access: 'products.view',
    input: z.object({ cursor: cursorSchema }),
    output: createChangeFeedSchema(catalogFeedEntrySchema),
    topics: ['catalog'],
  }),

  listStockChanges: defineEndpoint({
    method: 'GET',
    path: '/sync/stock',
    summary: 'The lots of each variant whose stock at a branch changed since a cursor',
    access: 'stock.view',
    input: z.object({ branchId: idSchema, cursor: cursorSchema }),
    output: createChangeFeedSchema(stockEntrySchema),
    topics: ['stock'],
  }),
};
