import { z } from 'zod';
import { defineEndpoint } from './core/endpoint';
import {
  allowBlank,
  amountSchema,
  centavosSchema,
  createOptionalTextSchema,
  createTextSchema,
  cuitSchema,
  emailSchema,
  emptySchema,
  idSchema,
  positiveAmountSchema,
  positiveQuantitySchema,
  searchTextSchema,
  thousandthsSchema,
  timestampSchema,
  versionSchema,
} from './core/fields';
import { createPageSchema, cursorSchema } from './core/paging';
import { createLinesSchema, lotInputShape, lotKeyShape, stockItemShape } from './stock';

export const supplierFieldsSchema = z.object({
  name: createTextSchema(120),
  cuit: allowBlank(cuitSchema),
  phone: createOptionalTextSchema(40),
  email: allowBlank(emailSchema),
  note: createOptionalTextSchema(300),
  isArchived: z.boolean().default(false),
});

const supplierSchema = z.object({
  id: idSchema,
  name: z.string(),
  cuit: z.string().nullable(),
  phone: z.string().nullable(),
  email: z.string().nullable(),
  note: z.string().nullable(),
  isArchived: z.boolean(),
  version: versionSchema,
});

const receiptSummarySchema = z.object({
  id: idSchema,
  branchId: idSchema,
  branchName: z.string(),
  supplierName: z.string().nullable(),
  reference: z.string().nullable(),
  total: centavosSchema,
  productCount: z.int(),
  userName: z.string().nullable(),
  receivedAt: timestampSchema,
});

const receiptLineSchema = z.object({
  ...stockItemShape,
  ...lotKeyShape,
  quantity: thousandthsSchema,
  unitCost: centavosSchema.nullable(),
});

const priceOfferSchema = z.object({
  variantId: idSchema,
  name: z.string(),
  previousCost: centavosSchema,
  cost: centavosSchema,
  price: centavosSchema,
  suggestedPrice: centavosSchema,
});

const receiptDetailSchema = receiptSummarySchema.extend({
  lines: z.array(receiptLineSchema),
  priceOffers: z
    .array(priceOfferSchema)
    .describe('Those whose price and cost have not changed since'),
});

const restockItemSchema = z.object({
  ...stockItemShape,
  sku: z.string().nullable(),
  barcode: z.string().nullable(),
  cost: centavosSchema.nullable(),
  supplierId: idSchema.nullable(),
  supplierName: z.string().nullable(),
  available: thousandthsSchema,
  incoming: thousandthsSchema,
  minimum: thousandthsSchema.nullable(),
  sold: thousandthsSchema,
  transfers: z.array(z.object({ branchId: idSchema, quantity: thousandthsSchema })),
  purchase: thousandthsSchema,
});

export type SupplierFields = z.infer<typeof supplierFieldsSchema>;
export type SupplierRecord = z.infer<typeof supplierSchema>;
export type GoodsReceiptSummary = z.infer<typeof receiptSummarySchema>;
export type GoodsReceiptDetail = z.infer<typeof receiptDetailSchema>;
export type PriceOffer = z.infer<typeof priceOfferSchema>;
export type RestockItem = z.infer<typeof restockItemSchema>;

export const purchasingApi = {
  listSuppliers: defineEndpoint({
    method: 'GET',
    path: '/suppliers',
    summary: 'Suppliers by name',
    access: 'stock.manage',
    input: z.object({ search: searchTextSchema, cursor: cursorSchema }),
    output: createPageSchema(supplierSchema),
    topics: ['purchasing', 'catalog'],
  }),

  createSupplier: defineEndpoint({
    method: 'POST',
    path: '/suppliers',
    summary: 'Add a supplier',
    access: 'stock.manage',
    input: supplierFieldsSchema.extend({ commandId: idSchema }),
    output: z.object({ id: idSchema }),
  }),

  updateSupplier: defineEndpoint({
    method: 'PUT',
    path: '/suppliers/:supplierId',
    summary: 'Edit or archive a supplier',
    access: 'stock.manage',
    input: supplierFieldsSchema.extend({ supplierId: idSchema, version: versionSchema }),
    output: z.object({ id: idSchema }),
  }),

  listGoodsReceipts: defineEndpoint({
    method: 'GET',
    path: '/goods-receipts',
    summary: "Goods received at the user's branches, newest first",
    access: 'stock.manage',
    input: z.object({ branchId: idSchema.optional(), cursor: cursorSchema }),
    output: createPageSchema(receiptSummarySchema),
    topics: ['purchasing'],
  }),

  getGoodsReceipt: defineEndpoint({
    method: 'GET',
    path: '/goods-receipts/:receiptId',
    summary: 'A goods receipt with its lines and its open price offers',
    access: 'stock.manage',
    input: z.object({ receiptId: idSchema }),
    output: receiptDetailSchema,
    topics: ['purchasing', 'catalog'],
  }),

  receiveGoods: defineEndpoint({
    method: 'POST',
    path: '/goods-receipts',
    summary: 'Add received goods to stock and update their costs',
    access: 'stock.manage',
    input: z.object({
      commandId: idSchema,
      branchId: idSchema,
      supplierId: idSchema.nullable().default(null),
      reference: createOptionalTextSchema(60).describe("The supplier's invoice or delivery note"),
      lines: createLinesSchema(
        z.object({
          variantId: idSchema,
          quantity: positiveQuantitySchema,
          unitCost: amountSchema.nullable().default(null),
          ...lotInputShape,
        }),
      ),
    }),
    output: z.object({ id: idSchema }),
  }),

  repriceReceivedGoods: defineEndpoint({
    method: 'POST',
    path: '/goods-receipts/:receiptId/prices',
    summary: "Set retail prices in answer to a receipt's open offers",
    access: 'prices.edit',
    input: z.object({
      commandId: idSchema,
      receiptId: idSchema,
      prices: createLinesSchema(z.object({ variantId: idSchema, price: positiveAmountSchema })),
      includesOtherLists: z
        .boolean()
        .default(false)
        .describe('Own prices in other lists change in the same proportion'),
    }),
    output: emptySchema,
  }),

  listRestockItems: defineEndpoint({
    method: 'GET',
    path: '/restock',
    summary: 'What a branch should bring from other branches or buy, lowest stock first',
    access: 'stock.manage',
    input: z.object({ branchId: idSchema, supplierId: idSchema.optional() }),
    output: z.object({ items: z.array(restockItemSchema), isTruncated: z.boolean() }),
    topics: ['stockAlerts', 'transfers', 'purchasing'],
  }),
};
