import { z } from 'zod';
import { REFUND_METHODS } from '@persiana/domain/refunds/refund';
import { defineEndpoint } from './core/endpoint';
import {
  amountSchema,
  centavosSchema,
  createOptionalTextSchema,
  createTextSchema,
  idSchema,
  positiveQuantitySchema,
  thousandthsSchema,
} from './core/fields';
import { overrideIdSchema } from './overrides';
import {
  methodAmountSchema,
  paymentHistorySchema,
  saleHeaderSchema,
  saleLineSchema,
} from './sales';

const MAX_RETURNED_LINES = 500;

const returnedLineSchema = z.object({ saleLineId: idSchema, quantity: positiveQuantitySchema });
const swapLineSchema = returnedLineSchema.extend({ variantId: idSchema });

export const returnSchema = z.object({
  saleId: idSchema,
  lines: z.array(returnedLineSchema).min(1, 'Elegí qué productos vuelven.').max(MAX_RETURNED_LINES),
  method: z.enum(REFUND_METHODS).default('original'),
  reason: createOptionalTextSchema(200),
});

/** The returned half of an exchange. It travels inside the command of the new sale. */
export const exchangeSchema = returnSchema.extend({
  credit: amountSchema.describe('What the device showed the returned goods to be worth'),
});

const swapOptionSchema = z.object({
  saleLineId: idSchema,
  variantId: idSchema,
  attrs: z.record(z.string(), z.string()),
  available: thousandthsSchema.describe('At the branch that takes the return'),
});

const returnableSaleSchema = saleHeaderSchema.omit({ branchId: true }).extend({
  isFromOtherBranch: z.boolean(),
  customerId: idSchema.nullable(),
  sellerId: idSchema.nullable(),
  lines: z.array(saleLineSchema),
  paymentHistory: paymentHistorySchema,
  swapOptions: z.array(swapOptionSchema),
});

export type ReturnableSale = z.infer<typeof returnableSaleSchema>;
export type SwapOption = z.infer<typeof swapOptionSchema>;
export type SwapLine = z.infer<typeof swapLineSchema>;
export type ReturnRequest = z.infer<typeof returnSchema>;
export type Exchange = z.infer<typeof exchangeSchema>;

const refundResultSchema = z.object({
  total: centavosSchema,
  payments: z.array(methodAmountSchema),
});

export const refundsApi = {
  getReturnableSale: defineEndpoint({
    method: 'GET',
    path: '/receipts/:code',
    summary: "A sale of any branch, by its receipt's code, for a return at the given branch",
    access: 'sales.create',
    input: z.object({ code: createTextSchema(40), branchId: idSchema }),
    output: returnableSaleSchema,
    topics: ['sales'],
  }),
  returnGoods: defineEndpoint({
    method: 'POST',
    path: '/sales/:saleId/returns',
    summary: 'Take back part of a sale and refund what was paid for it',
    access: 'sales.create',
    input: returnSchema.extend({
      commandId: idSchema,
      overrideId: overrideIdSchema,
      branchId: idSchema
        .optional()
        .describe("The branch that takes the goods back; by default, the sale's"),
    }),
    output: refundResultSchema,
    idempotencyExclusions: ['overrideId'],
  }),

  swapVariants: defineEndpoint({
    method: 'POST',
    path: '/sales/:saleId/swaps',
    summary:
      'Swap goods evenly for another size or colour. The command id becomes the id of the new sale',
    access: 'sales.create',
    input: z.object({
      commandId: idSchema,
      overrideId: overrideIdSchema,
      saleId: idSchema,
      branchId: idSchema,
      lines: z
        .array(swapLineSchema)
        .min(1, 'Elegí qué talle o color se lleva.')
        .max(MAX_RETURNED_LINES),
    }),
    output: z.object({ saleId: idSchema }),
    idempotencyExclusions: ['overrideId'],
  }),
  cancelSale: defineEndpoint({
    method: 'POST',
    path: '/sales/:saleId/cancellation',
    summary: 'Cancel a sale and refund all that was not returned before',
    access: 'sales.create',
    input: returnSchema.omit({ lines: true }).extend({
      commandId: idSchema,
      overrideId: overrideIdSchema,
      reason: createTextSchema(200),
    }),
    output: refundResultSchema,
    idempotencyExclusions: ['overrideId'],
  }),
};
