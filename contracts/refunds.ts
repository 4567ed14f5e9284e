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
} from './core/fields';
import { overrideIdSchema } from './overrides';
import { methodAmountSchema } from './sales';

const MAX_RETURNED_LINES = 500;

export const returnSchema = z.object({
  saleId: idSchema,
  lines: z
    .array(z.object({ saleLineId: idSchema, quantity: positiveQuantitySchema }))
    .min(1, 'Elegí qué productos vuelven.')
    .max(MAX_RETURNED_LINES),
  method: z.enum(REFUND_METHODS).default('original'),
  reason: createOptionalTextSchema(200),
});

/** The returned half of an exchange. It travels inside the command of the new sale. */
export const exchangeSchema = returnSchema.extend({
  credit: amountSchema.describe('What the device showed the returned goods to be worth'),
});

export type ReturnRequest = z.infer<typeof returnSchema>;
export type Exchange = z.infer<typeof exchangeSchema>;

const refundResultSchema = z.object({
  total: centavosSchema,
  payments: z.array(methodAmountSchema),
});

export const refundsApi = {
  returnGoods: defineEndpoint({
    method: 'POST',
    path: '/sales/:saleId/returns',
    summary: 'Take back part of a sale and refund what was paid for it',
    access: 'sales.create',
    input: returnSchema.extend({ commandId: idSchema, overrideId: overrideIdSchema }),
    output: refundResultSchema,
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
