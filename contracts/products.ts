import { z } from 'zod';
import { defineEndpoint } from './core/endpoint';
import {
  createTextSchema,
  emptySchema,
  idSchema,
  searchTextSchema,
  versionSchema,
} from './core/fields';
import { createPageSchema, cursorSchema } from './core/paging';
import {
  priceChangeSchema,
  productDefinitionSchema,
  productDetailSchema,
  productFilterSchema,
  productGroupsSchema,
  productSummarySchema,
  variantMatchSchema,
  type productSelectionSchema,
} from './productSchemas';

export type ProductDefinition = z.infer<typeof productDefinitionSchema>;
export type ProductDetail = z.infer<typeof productDetailSchema>;
export type ProductSummary = z.infer<typeof productSummarySchema>;
export type ProductFilter = z.infer<typeof productFilterSchema>;
export type ProductSelection = z.infer<typeof productSelectionSchema>;
export type VariantMatch = z.infer<typeof variantMatchSchema>;
export type PriceChange = z.infer<typeof priceChangeSchema>;
/** A category, a brand or a supplier. */
export type ProductGroup = z.infer<typeof productGroupsSchema>[number];

export const productsApi = {
  listProducts: defineEndpoint({
    method: 'GET',
    path: '/products',
    summary: 'Products by name, with their stock at a branch',
    access: 'products.view',
    input: productFilterSchema.extend({ cursor: cursorSchema }),
    output: createPageSchema(productSummarySchema),
    topics: ['catalog', 'stock'],
  }),

  countProducts: defineEndpoint({
    method: 'GET',
    path: '/products/count',
    summary: 'How many products match a filter, and how many of them each channel shows',
    access: 'products.edit',
    input: productFilterSchema,
    output: z.object({
      totalCount: z.int(),
      visibleCounts: z.object({ store: z.int(), wholesale: z.int() }),
    }),
    topics: ['catalog'],
  }),

  searchVariants: defineEndpoint({
    method: 'GET',
    path: '/variants',
    summary: 'Variants by name or barcode, with their stock at a branch',
    access: 'products.view',
    input: z.object({ branchId: idSchema, search: searchTextSchema, cursor: cursorSchema }),
    output: createPageSchema(variantMatchSchema),
    topics: ['catalog', 'stock'],
  }),

  listCategories: defineEndpoint({
    method: 'GET',
    path: '/categories',
    summary: 'The categories that have products',
    access: 'products.view',
    input: z.object({}),
    output: z.object({ items: productGroupsSchema }),
    topics: ['catalog'],
  }),

  listProductGroups: defineEndpoint({
    method: 'GET',
    path: '/product-groups',
    summary: 'The categories, brands and suppliers by which products can be selected',
    access: 'products.view',
    input: z.object({}),
    output: z.object({
      categories: productGroupsSchema,
      brands: productGroupsSchema,
      suppliers: productGroupsSchema,
    }),
    topics: ['catalog', 'purchasing'],
  }),

  renameProductGroup: defineEndpoint({
    method: 'PUT',
    path: '/product-groups/:groupId',
    summary: 'Rename a category or a brand',
    access: 'products.edit',
    input: z.object({
      kind: z.enum(['category', 'brand']),
      groupId: idSchema,
      name: createTextSchema(120),
    }),
    output: emptySchema,
  }),

  getProduct: defineEndpoint({
    method: 'GET',
    path: '/products/:productId',
    summary: 'A product with its photos, variants and prices',
    access: 'products.view',
    input: z.object({ productId: idSchema }),
    output: productDetailSchema,
    topics: ['catalog'],
  }),

  listPriceChanges: defineEndpoint({
    method: 'GET',
    path: '/products/:productId/price-changes',
    summary: "A product's price history, newest first",
    access: 'products.view',
    input: z.object({ productId: idSchema, cursor: cursorSchema }),
    output: createPageSchema(priceChangeSchema),
    topics: ['catalog'],
  }),

  createProduct: defineEndpoint({
    method: 'POST',
    path: '/products',
    summary: 'Add a product with its variants and opening stock',
    access: 'products.edit',
    input: productDefinitionSchema.extend({ commandId: idSchema }),
    output: z.object({ id: idSchema, variantIds: z.array(idSchema) }),
  }),

  editProduct: defineEndpoint({
    method: 'PUT',
    path: '/products/:productId',
    summary: "Replace a product's data. Variants that are left out are archived.",
    access: 'products.edit',
    input: productDefinitionSchema.extend({
      commandId: idSchema,
      productId: idSchema,
      version: versionSchema,
    }),
    output: emptySchema,
  }),

  setProductArchived: defineEndpoint({
    method: 'PUT',
    path: '/products/:productId/archived',
    summary: 'Archive or restore a product',
    access: 'products.edit',
    input: z.object({ productId: idSchema, isArchived: z.boolean() }),
    output: emptySchema,
  }),

  setProductVisibility: defineEndpoint({
    method: 'POST',
    path: '/products/visibility',
    summary:
      'Show or hide every product that matches a filter in the store or the wholesale catalog',
    access: 'products.edit',
    input: productFilterSchema.extend({
      commandId: idSchema,
      channel: z.enum(['store', 'wholesale']),
      isVisible: z.boolean(),
    }),
    output: z.object({ changeCount: z.int() }),
    timeoutMs: 120_000,
  }),
};
