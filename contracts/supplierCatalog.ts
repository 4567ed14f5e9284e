import { z } from 'zod';
import { FULL_RATE } from '@persiana/domain/numbers/rate';
import { affiliationKeySchema } from './affiliations';
import { defineEndpoint } from './core/endpoint';
import { emptySchema, idSchema, searchTextSchema } from './core/fields';
import { createPageSchema, cursorSchema } from './core/paging';
import { createLinesSchema } from './stock';
import {
  linkedVariantSchema,
  supplierItemSchema,
  supplierPriceChangeSchema,
} from './wholesaleSchemas';

const BULK_TIMEOUT_MS = 10 * 60 * 1000;

export const markupRateSchema = z
  .int()
  .describe('Basis points over the cost')
  .min(0, 'El margen no puede ser negativo.')
  .max(10 * FULL_RATE, 'El margen no puede superar el 1.000 %.');

const searchShape = { search: searchTextSchema, cursor: cursorSchema };

const filterSchema = z.object({ search: searchTextSchema, categoryId: idSchema.optional() });

export type SupplierCatalogFilter = z.infer<typeof filterSchema>;

export const supplierCatalogEndpoints = {
  previewWholesaleList: defineEndpoint({
    method: 'GET',
    path: '/wholesale/list',
    summary: "The business's own wholesale catalog, as a reseller with this price list sees it",
    access: 'wholesale.manage',
    input: z.object({ priceListId: idSchema.optional(), ...searchShape }),
    output: createPageSchema(supplierItemSchema.omit({ available: true })),
    topics: ['wholesale', 'catalog'],
  }),

  listSupplierCatalog: defineEndpoint({
    method: 'GET',
    path: '/wholesale/suppliers/:affiliationId/catalog',
    summary: "A supplier's variants at the reseller's prices, paged by product",
    access: 'wholesale.manage',
    input: affiliationKeySchema.extend({ ...filterSchema.shape, cursor: cursorSchema }),
    output: createPageSchema(supplierItemSchema),
    topics: ['wholesale'],
  }),

  countSupplierProducts: defineEndpoint({
    method: 'GET',
    path: '/wholesale/suppliers/:affiliationId/product-count',
    summary: "How many of a supplier's products a search and a category match",
    access: 'wholesale.manage',
    input: affiliationKeySchema.extend(filterSchema.shape),
    output: z.object({ productCount: z.int() }),
    topics: ['wholesale'],
  }),

  listSupplierCategories: defineEndpoint({
    method: 'GET',
    path: '/wholesale/suppliers/:affiliationId/categories',
    summary: 'The categories of the products that a supplier offers',
    access: 'wholesale.manage',
    input: affiliationKeySchema,
    output: z.object({ items: z.array(z.object({ id: idSchema, name: z.string() })) }),
    topics: ['wholesale'],
  }),

  quoteSupplierItems: defineEndpoint({
    method: 'POST',
    path: '/wholesale/suppliers/:affiliationId/quotes',
    summary: "Today's price and availability of those of the variants that are still offered",
    access: 'wholesale.manage',
    input: affiliationKeySchema.extend({ variantIds: createLinesSchema(idSchema) }),
    output: z.object({ items: z.array(supplierItemSchema) }),
    topics: ['wholesale'],
  }),

  linkProducts: defineEndpoint({
    method: 'POST',
    path: '/wholesale/suppliers/:affiliationId/links',
    summary: "Add a supplier's products to the own catalog, priced with a markup",
    access: 'wholesale.manage',
    input: affiliationKeySchema.extend({
      commandId: idSchema,
      productIds: createLinesSchema(idSchema)
        .nullable()
        .describe('Null links every product that search and categoryId match'),
      ...filterSchema.shape,
      markupRate: markupRateSchema,
      isStoreVisible: z.boolean().default(true),
      isDropship: z.boolean().default(true).describe("The store also sells the supplier's stock"),
    }),
    output: emptySchema,
    timeoutMs: BULK_TIMEOUT_MS,
  }),

  listLinkedVariants: defineEndpoint({
    method: 'GET',
    path: '/wholesale/links',
    summary: "Own variants that follow a supplier's price, by name",
    access: 'wholesale.manage',
    input: z.object(searchShape),
    output: createPageSchema(linkedVariantSchema),
    topics: ['wholesale', 'catalog'],
  }),

  unlinkVariant: defineEndpoint({
    method: 'DELETE',
    path: '/wholesale/links/:linkId',
    summary: "Stop following a supplier's price and selling its stock. The variant stays",
    access: 'wholesale.manage',
    input: z.object({ linkId: idSchema }),
    output: emptySchema,
  }),

  unlinkSupplierProducts: defineEndpoint({
    method: 'POST',
    path: '/wholesale/suppliers/:affiliationId/unlinking',
    summary: "Unlink all of a supplier's products, and optionally archive those with no stock",
    access: 'wholesale.manage',
    input: affiliationKeySchema.extend({ commandId: idSchema, archivesUnstocked: z.boolean() }),
    output: z.object({ archivedCount: z.int() }),
    timeoutMs: BULK_TIMEOUT_MS,
  }),

  listSupplierPriceChanges: defineEndpoint({
    method: 'GET',
    path: '/wholesale/price-changes',
    summary: 'How many linked variants their suppliers have repriced, and the first 100',
    access: 'wholesale.manage',
    input: emptySchema,
    output: z.object({
      items: z.array(supplierPriceChangeSchema),
      changeCount: z.int(),
      checksum: z.string(),
    }),
    topics: ['wholesale', 'catalog'],
  }),

  applySupplierPriceChanges: defineEndpoint({
    method: 'POST',
    path: '/wholesale/price-changes',
    summary:
      'Reprice every such variant with its markup. A 409 if the changes differ from those shown',
    access: 'wholesale.manage',
    input: z.object({ commandId: idSchema, checksum: z.hash('sha256') }),
    output: emptySchema,
    timeoutMs: BULK_TIMEOUT_MS,
  }),
};
