import { uniqBy } from 'es-toolkit';
import { z } from 'zod';
import { MAX_TEXT_LENGTHS, VALID_BARCODE } from '@persiana/domain/catalog/productLimits';
import { UNITS } from '@persiana/domain/catalog/units';
import { MAX_OPTION_COUNT, MAX_VARIANT_COUNT } from '@persiana/domain/catalog/variantGrid';
import { getAttributesKey } from '@persiana/domain/catalog/variantName';
import { PRICE_CHANGE_REASONS } from '@persiana/domain/pricing/priceChanges';
import { MAX_PRICE_LIST_COUNT } from '@persiana/domain/pricing/priceLists';
import { DEFAULT_VAT_RATE, VAT_RATES } from '@persiana/domain/tax/vat';
import {
  allowBlank,
  amountSchema,
  centavosSchema,
  createOptionalTextSchema,
  createTextSchema,
  idSchema,
  positiveAmountSchema,
  quantitySchema,
  searchTextSchema,
  thousandthsSchema,
  timestampSchema,
  versionSchema,
} from './core/fields';
import { lotInputShape } from './stock';
import { catalogEntrySchema } from './sync';

export const MAX_PHOTO_COUNT = 8;

export const PRODUCT_VIEWS = [
  'all',
  'outOfStock',
  'inStore',
  'notInStore',
  'wholesale',
  'noBarcode',
  'archived',
] as const;

export const barcodeSchema = z
  .string()
  .regex(VALID_BARCODE, 'El código lleva hasta 48 letras o números, sin espacios.');

export const optionNameSchema = createTextSchema(MAX_TEXT_LENGTHS.optionName);
export const optionValueSchema = createTextSchema(MAX_TEXT_LENGTHS.optionValue);

export const attributesSchema = z
  .record(optionNameSchema, optionValueSchema)
  .refine(
    (attrs) => Object.keys(attrs).length <= MAX_OPTION_COUNT,
    `Una variante admite hasta ${MAX_OPTION_COUNT} opciones.`,
  );

export function createListPricesSchema<Key extends z.core.$ZodRecordKey, Price extends z.ZodType>(
  key: Key,
  price: Price,
) {
  return z
    .record(key, price)
    .refine(
      (prices) => Object.keys(prices).length <= MAX_PRICE_LIST_COUNT,
      'Hay demasiadas listas de precios.',
    );
}

const openingStockSchema = z.object({
  branchId: idSchema,
  quantity: quantitySchema.nullable().default(null),
  ...lotInputShape,
  minimum: quantitySchema.nullable().default(null),
});

const variantDefinitionSchema = z.object({
  variantId: idSchema.nullable().default(null).describe('Null for a new variant'),
  attrs: attributesSchema.default({}),
  barcode: allowBlank(barcodeSchema),
  price: positiveAmountSchema.describe('Retail price in centavos, VAT included'),
  listPrices: createListPricesSchema(idSchema, positiveAmountSchema.nullable().default(null))
    .default({})
    .describe('Own prices in other lists, by list id'),
  stock: z.array(openingStockSchema).max(100).default([]).describe('Read only for a new variant'),
});

export const productDefinitionSchema = z.object({
  name: createTextSchema(MAX_TEXT_LENGTHS.name),
  sku: createOptionalTextSchema(MAX_TEXT_LENGTHS.sku),
  description: createOptionalTextSchema(MAX_TEXT_LENGTHS.description),
  category: createOptionalTextSchema(MAX_TEXT_LENGTHS.category),
  brand: createOptionalTextSchema(MAX_TEXT_LENGTHS.brand),
  supplier: createOptionalTextSchema(MAX_TEXT_LENGTHS.supplier),
  unit: z.enum(UNITS).default('unit'),
  cost: amountSchema.nullable().default(null).describe('Without VAT for an RI seller'),
  vatRate: z.enum(VAT_RATES).default(DEFAULT_VAT_RATE),
  isStoreVisible: z.boolean().default(false),
  isWholesaleVisible: z.boolean().default(false),
  imageIds: z.array(idSchema).max(MAX_PHOTO_COUNT).default([]).describe('The first is the cover'),
  variants: z
    .array(variantDefinitionSchema)
    .min(1)
    .max(MAX_VARIANT_COUNT, `Un producto admite hasta ${MAX_VARIANT_COUNT} variantes.`)
    .refine(
      (variants) =>
        uniqBy(variants, ({ attrs }) => getAttributesKey(attrs)).length === variants.length,
      'Hay dos variantes con las mismas opciones.',
    ),
});

const groupFilterFields = {
  categoryId: idSchema.nullish(),
  brandId: idSchema.nullish(),
  supplierId: idSchema.nullish(),
};

/** What the product list shows. */
export const productFilterSchema = z.object({
  branchId: idSchema,
  search: searchTextSchema,
  view: z.enum(PRODUCT_VIEWS).default('all'),
  ...groupFilterFields,
});

/** The products that meet every given condition. With none, the whole catalog. */
export const productSelectionSchema = z.object({
  ...groupFilterFields,
  productIds: z.array(idSchema).max(1000).nullish(),
});

export const productSummarySchema = z.object({
  id: idSchema,
  name: z.string(),
  sku: z.string().nullable(),
  categoryId: idSchema.nullable(),
  imageId: idSchema.nullable(),
  unit: z.enum(UNITS),
  variantCount: z.int(),
  lowestPrice: centavosSchema,
  available: thousandthsSchema,
});

const restrictedCostSchema = centavosSchema
  .nullable()
  .describe('Null for a role that may not see costs');

export const productDetailSchema = productDefinitionSchema.extend({
  id: idSchema,
  sku: z.string().nullable(),
  description: z.string().nullable(),
  category: z.string().nullable(),
  brand: z.string().nullable(),
  supplier: z.string().nullable(),
  cost: restrictedCostSchema,
  isArchived: z.boolean(),
  version: versionSchema,
  variants: z.array(
    catalogEntrySchema.pick({
      variantId: true,
      attrs: true,
      barcode: true,
      price: true,
      listPrices: true,
    }),
  ),
});

export const variantMatchSchema = catalogEntrySchema.extend({
  id: idSchema.describe('The same as variantId'),
  name: z.string(),
  imageId: idSchema.nullable(),
  available: thousandthsSchema,
  cost: restrictedCostSchema,
});

export const priceChangeSchema = z.object({
  id: idSchema,
  attrs: catalogEntrySchema.shape.attrs,
  priceListName: z.string().nullable().describe('Null for the retail list'),
  previousPrice: centavosSchema.nullable(),
  price: centavosSchema.nullable(),
  reason: z.enum(PRICE_CHANGE_REASONS),
  userName: z.string().nullable(),
  changedAt: timestampSchema,
});

export const productGroupsSchema = z.array(z.object({ id: idSchema, name: z.string() }));
