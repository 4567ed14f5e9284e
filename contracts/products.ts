import { z } from 'zod';
import { UNITS } from '@persiana/domain/catalog/units';
import { DEFAULT_VAT_RATE, VAT_RATES } from '@persiana/domain/tax/vat';
import { defineEndpoint } from './core/endpoint';
import {
  allowBlank,
  amountSchema,
  centavosSchema,
  createOptionalTextSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  positiveAmountSchema,
  quantitySchema,
  searchTextSchema,
  thousandthsSchema,
} from './core/fields';
import { createPageSchema, cursorSchema } from './core/paging';
import { catalogEntrySchema } from './sync';

export const barcodeSchema = z
  .string()
  .regex(/^[!-~]{1,48}$/, 'El código lleva hasta 48 letras o números, sin espacios.');

export const attributesSchema = z
  .record(createTextSchema(40), createTextSchema(80))
  .refine((attrs) => Object.keys(attrs).length <= 3, 'Una variante admite hasta 3 opciones.');

const initialStockSchema = z.object({
  branchId: idSchema,
  quantity: quantitySchema.nullable().default(null),
  batchCode: createOptionalTextSchema(40),
  expiry: allowBlank(dateSchema),
  minimum: quantitySchema.nullable().default(null),
});

const newVariantSchema = z.object({
  attrs: attributesSchema.default({}),
  barcode: allowBlank(barcodeSchema),
  price: positiveAmountSchema.describe('Retail price in centavos, VAT included'),
  stock: z.array(initialStockSchema).max(100).default([]),
});

const productSummarySchema = z.object({
  id: idSchema,
  name: z.string(),
  sku: z.string().nullable(),
  unit: z.enum(UNITS),
  variantCount: z.int(),
  lowestPrice: centavosSchema,
  available: thousandthsSchema,
});

export type ProductSummary = z.infer<typeof productSummarySchema>;

const variantMatchSchema = catalogEntrySchema.extend({
  id: idSchema.describe('The same as variantId'),
  name: z.string(),
  imageId: idSchema.nullable(),
  available: thousandthsSchema,
  cost: centavosSchema.nullable().describe('Null for a role that may not see costs'),
});

const productGroupSchema = z.object({ id: idSchema, name: z.string() });

export type VariantMatch = z.infer<typeof variantMatchSchema>;
/** A category, a brand or a supplier. */
export type ProductGroup = z.infer<typeof productGroupSchema>;

export const productsApi = {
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
    output: z.object({ items: z.array(productGroupSchema) }),
    topics: ['catalog'],
  }),

  listProductGroups: defineEndpoint({
    method: 'GET',
    path: '/product-groups',
    summary: 'The categories, brands and suppliers by which products can be selected',
    access: 'products.view',
    input: z.object({}),
    output: z.object({
      categories: z.array(productGroupSchema),
      brands: z.array(productGroupSchema),
      suppliers: z.array(productGroupSchema),
    }),
    topics: ['catalog', 'purchasing'],
  }),
  listProducts: defineEndpoint({
    method: 'GET',
    path: '/products',
    summary: 'Products by name, with their stock at a branch',
    access: 'products.view',
    input: z.object({ branchId: idSchema, search: searchTextSchema, cursor: cursorSchema }),
    output: createPageSchema(productSummarySchema),
    topics: ['catalog', 'stock'],
  }),

  createProduct: defineEndpoint({
    method: 'POST',
    path: '/products',
    summary: 'Add a product with its variants and opening stock',
    access: 'products.edit',
    input: z.object({
      commandId: idSchema,
      name: createTextSchema(200),
      sku: createOptionalTextSchema(64),
      description: createOptionalTextSchema(5000),
      category: createOptionalTextSchema(120),
      brand: createOptionalTextSchema(120),
      supplier: createOptionalTextSchema(120),
      isStoreVisible: z.boolean().default(false),
      isWholesaleVisible: z.boolean().default(false),
      unit: z.enum(UNITS).default('unit'),
      cost: amountSchema.nullable().default(null),
      vatRate: z.enum(VAT_RATES).default(DEFAULT_VAT_RATE),
      variants: z.array(newVariantSchema).min(1).max(200),
    }),
    output: z.object({ id: idSchema, variantIds: z.array(idSchema) }),
  }),
};
