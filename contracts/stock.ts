import { z } from 'zod';
import { UNITS } from '@persiana/domain/catalog/units';
import { ADJUSTMENT_REASONS, STOCK_MOVEMENT_REASONS } from '@persiana/domain/stock/movementReasons';
import { defineEndpoint } from './core/endpoint';
import {
  allowBlank,
  createOptionalTextSchema,
  dateSchema,
  emptySchema,
  idSchema,
  positiveQuantitySchema,
  quantitySchema,
  searchTextSchema,
  thousandthsSchema,
  timestampSchema,
} from './core/fields';
import { createPageSchema, cursorSchema } from './core/paging';

/** The most lines in a transfer, a goods receipt or a restock list. */
export const MAX_LINE_COUNT = 200;

export function createLinesSchema<Line extends z.ZodType>(line: Line) {
  return z.array(line).min(1, 'Agregá al menos un producto.').max(MAX_LINE_COUNT);
}

/** A lot as the user types it. */
export const lotInputShape = {
  batchCode: createOptionalTextSchema(40),
  expiry: allowBlank(dateSchema),
};

export const lotKeyShape = { batchCode: z.string().nullable(), expiry: dateSchema.nullable() };

export const stockItemShape = { variantId: idSchema, name: z.string(), unit: z.enum(UNITS) };

const stockFiguresSchema = z.object({
  onHand: thousandthsSchema,
  reserved: thousandthsSchema,
  available: thousandthsSchema.describe('On hand, less what is reserved or expired'),
  inTransit: thousandthsSchema.describe('Sent to the branch and not yet received'),
});

const stockSummarySchema = stockFiguresSchema.extend({
  id: idSchema.describe('The id of the variant'),
  name: z.string(),
  unit: z.enum(UNITS),
  isLow: z.boolean(),
});

const stockLotSchema = stockFiguresSchema.extend({
  id: idSchema.nullable().describe('Null for a lot whose first units are still in transit'),
  ...lotKeyShape,
});

const branchStockSchema = stockFiguresSchema.extend({
  branchId: idSchema,
  branchName: z.string(),
  minimum: thousandthsSchema.nullable(),
  isLow: z.boolean(),
  lots: z.array(stockLotSchema),
});

const variantStockSchema = z.object({ ...stockItemShape, branches: z.array(branchStockSchema) });

const stockMovementSchema = z.object({
  id: idSchema,
  ...lotKeyShape,
  reason: z.enum(STOCK_MOVEMENT_REASONS),
  referenceId: idSchema,
  quantity: thousandthsSchema,
  reserved: thousandthsSchema,
  note: z.string().nullable(),
  userName: z.string().nullable(),
  occurredAt: timestampSchema,
});

const alertShape = { id: idSchema, ...stockItemShape, branchName: z.string() };

const lowStockAlertSchema = z.object({
  ...alertShape,
  available: thousandthsSchema,
  minimum: thousandthsSchema,
  alertedAt: timestampSchema,
});

const expiryAlertSchema = z.object({
  ...alertShape,
  batchCode: z.string().nullable(),
  expiry: dateSchema,
  quantity: thousandthsSchema,
});

const alertFilterSchema = z.object({ branchId: idSchema.optional(), cursor: cursorSchema });

export type StockFigures = z.infer<typeof stockFiguresSchema>;
export type StockSummary = z.infer<typeof stockSummarySchema>;
export type StockLot = z.infer<typeof stockLotSchema>;
export type BranchStock = z.infer<typeof branchStockSchema>;
export type VariantStock = z.infer<typeof variantStockSchema>;
export type StockItem = Omit<VariantStock, 'branches'>;
export type StockMovement = z.infer<typeof stockMovementSchema>;
export type LowStockAlert = z.infer<typeof lowStockAlertSchema>;
export type ExpiryAlert = z.infer<typeof expiryAlertSchema>;

export const stockApi = {
  listStock: defineEndpoint({
    method: 'GET',
    path: '/stock',
    summary: "Variants by name, with their quantities at one branch or all of the user's",
    access: 'stock.view',
    input: z.object({
      branchId: idSchema.optional(),
      productId: idSchema.optional(),
      search: searchTextSchema,
      cursor: cursorSchema,
    }),
    output: createPageSchema(stockSummarySchema),
    topics: ['stock', 'catalog'],
  }),

  getVariantStock: defineEndpoint({
    method: 'GET',
    path: '/stock/:variantId',
    summary: "A variant's quantities by branch and batch",
    access: 'stock.view',
    input: z.object({ variantId: idSchema }),
    output: variantStockSchema,
    topics: ['stock', 'catalog'],
  }),

  listStockMovements: defineEndpoint({
    method: 'GET',
    path: '/stock/movements',
    summary: "A variant's movements at a branch, newest first",
    access: 'stock.view',
    input: z.object({
      branchId: idSchema,
      variantId: idSchema,
      lotId: idSchema.optional(),
      cursor: cursorSchema,
    }),
    output: createPageSchema(stockMovementSchema),
    topics: ['stock'],
  }),

  adjustStock: defineEndpoint({
    method: 'POST',
    path: '/stock/adjustments',
    summary: 'Add to or remove from one lot, with a reason',
    access: 'stock.manage',
    input: z.object({
      commandId: idSchema,
      branchId: idSchema,
      variantId: idSchema,
      ...lotInputShape,
      direction: z.enum(['add', 'remove']),
      quantity: positiveQuantitySchema,
      reason: z.enum(ADJUSTMENT_REASONS),
      note: createOptionalTextSchema(300),
    }),
    output: emptySchema,
  }),

  setStockMinimum: defineEndpoint({
    method: 'PUT',
    path: '/stock/:variantId/minimum',
    summary: "Set a variant's minimum at a branch, or remove it with null",
    access: 'stock.manage',
    input: z.object({
      variantId: idSchema,
      branchId: idSchema,
      minimum: quantitySchema.nullable(),
    }),
    output: emptySchema,
  }),

  listLowStockAlerts: defineEndpoint({
    method: 'GET',
    path: '/stock/alerts/low',
    summary: 'Variants at or under their minimum, latest crossing first',
    access: 'stock.view',
    input: alertFilterSchema,
    output: createPageSchema(lowStockAlertSchema),
    topics: ['stock', 'stockAlerts', 'catalog'],
  }),

  listExpiryAlerts: defineEndpoint({
    method: 'GET',
    path: '/stock/alerts/expiry',
    summary: 'Lots in stock that have expired or soon will, earliest first',
    access: 'stock.view',
    input: alertFilterSchema,
    output: createPageSchema(expiryAlertSchema),
    topics: ['stock', 'catalog'],
  }),

  countStockAlerts: defineEndpoint({
    method: 'GET',
    path: '/stock/alerts/count',
    summary: 'How many alerts of each kind are open',
    access: 'stock.view',
    input: z.object({ branchId: idSchema.optional() }),
    output: z.object({ lowStockCount: z.int(), expiryCount: z.int() }),
    topics: ['stock', 'stockAlerts', 'catalog'],
  }),
};
