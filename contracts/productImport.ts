import { z } from 'zod';
import { UNITS } from '@persiana/domain/catalog/units';
import { MAX_VARIANT_COUNT } from '@persiana/domain/catalog/variantGrid';
import {
  MAX_BATCH_BYTES,
  MAX_BATCH_COUNT,
  MAX_BATCH_PRODUCTS,
} from '@persiana/domain/productImport/batches';
import { MAX_TEXT_LENGTHS } from '@persiana/domain/catalog/productLimits';
import { VAT_RATES } from '@persiana/domain/tax/vat';
import { defineEndpoint } from './core/endpoint';
import {
  amountSchema,
  centavosSchema,
  createTextSchema,
  emptySchema,
  idSchema,
  positiveAmountSchema,
  quantitySchema,
  queryFlagSchema,
} from './core/fields';
import { priceListDefinitionSchema } from './priceLists';
import { attributesSchema, barcodeSchema, createListPricesSchema } from './productSchemas';

const BULK_TIMEOUT_MS = 10 * 60 * 1000;

const importedVariantSchema = z.object({
  row: z.int32().min(1),
  attrs: attributesSchema,
  price: positiveAmountSchema.optional().describe('Required to create the variant'),
  listPrices: createListPricesSchema(priceListDefinitionSchema.shape.name, positiveAmountSchema)
    .optional()
    .describe('Own prices in other lists, by list name. An unknown name creates a list'),
  barcode: barcodeSchema.optional(),
  stock: quantitySchema.optional(),
  minimum: quantitySchema.optional(),
});

const importedProductSchema = z.object({
  exportedId: idSchema.optional(),
  name: createTextSchema(MAX_TEXT_LENGTHS.name),
  sku: createTextSchema(MAX_TEXT_LENGTHS.sku).optional(),
  description: createTextSchema(MAX_TEXT_LENGTHS.description).optional(),
  category: createTextSchema(MAX_TEXT_LENGTHS.category).optional(),
  brand: createTextSchema(MAX_TEXT_LENGTHS.brand).optional(),
  supplier: createTextSchema(MAX_TEXT_LENGTHS.supplier).optional(),
  unit: z.enum(UNITS).optional(),
  cost: amountSchema.optional(),
  vatRate: z.enum(VAT_RATES).optional(),
  isStoreVisible: z.boolean().optional(),
  isWholesaleVisible: z.boolean().optional(),
  variants: z.array(importedVariantSchema).min(1).max(MAX_VARIANT_COUNT),
});

const importTotalsSchema = z.object({
  createdCount: z.int(),
  updatedCount: z.int(),
  unchangedCount: z.int(),
  errors: z.array(z.object({ row: z.int(), name: z.string(), reason: z.string() })),
});

const importPreviewSchema = importTotalsSchema.extend({
  creations: z.array(
    z.object({ name: z.string(), variantCount: z.int(), lowestPrice: centavosSchema }),
  ),
  updates: z.array(z.object({ name: z.string(), changes: z.array(z.string()) })),
  renameCount: z.int(),
  firstRename: z.object({ name: z.string(), currentName: z.string() }).nullable(),
});

export type ImportTotals = z.infer<typeof importTotalsSchema>;
export type ImportPreview = z.infer<typeof importPreviewSchema>;

const RENAMES_DESCRIPTION = 'Whether a row with the SKU of a product of another name updates it';

export const productImportApi = {
  startProductImport: defineEndpoint({
    method: 'POST',
    path: '/product-imports',
    summary: 'Start an import, whose stock figures apply to a branch',
    access: 'products.edit',
    input: z.object({
      commandId: idSchema,
      branchId: idSchema,
      batchCount: z.int().min(1).max(MAX_BATCH_COUNT),
    }),
    output: z.object({ id: idSchema }),
  }),

  uploadProductImportBatch: defineEndpoint({
    method: 'PUT',
    path: '/product-imports/:importId/batches',
    summary: 'Stage one batch of products. A repeated batch index is ignored',
    access: 'products.edit',
    input: z.object({
      importId: idSchema,
      batchIndex: z.int().min(0).lt(MAX_BATCH_COUNT),
      products: z.array(importedProductSchema).min(1).max(MAX_BATCH_PRODUCTS),
    }),
    output: emptySchema,
    maxBodyBytes: MAX_BATCH_BYTES,
    timeoutMs: 60_000,
  }),

  previewProductImport: defineEndpoint({
    method: 'GET',
    path: '/product-imports/:importId/preview',
    summary: 'What the staged products would create and change, with the first of each',
    access: 'products.edit',
    input: z.object({
      importId: idSchema,
      acceptsRenames: queryFlagSchema.default(false).describe(RENAMES_DESCRIPTION),
    }),
    output: importPreviewSchema,
    timeoutMs: BULK_TIMEOUT_MS,
  }),

  commitProductImport: defineEndpoint({
    method: 'POST',
    path: '/product-imports/:importId/commit',
    summary: 'Apply the staged products in one transaction',
    access: 'products.edit',
    input: z.object({
      commandId: idSchema,
      importId: idSchema,
      acceptsRenames: z.boolean().default(false).describe(RENAMES_DESCRIPTION),
    }),
    output: importTotalsSchema,
    timeoutMs: BULK_TIMEOUT_MS,
  }),

  getProductImportProgress: defineEndpoint({
    method: 'GET',
    path: '/product-imports/:importId/progress',
    summary: 'How far a running commit is',
    access: 'products.edit',
    input: z.object({ importId: idSchema }),
    output: z.object({ batchCount: z.int(), appliedBatchCount: z.int() }),
  }),

  exportProducts: defineEndpoint({
    method: 'GET',
    path: '/product-export',
    summary: "One page of the catalog with a branch's stock, as CSV rows with no header",
    access: 'costs.view',
    input: z.object({ branchId: idSchema, cursor: idSchema.optional() }),
    output: z.object({
      csvRows: z.string(),
      priceListNames: z.array(z.string()).describe('The lists that have a column'),
      nextCursor: idSchema.nullable(),
    }),
  }),
};
