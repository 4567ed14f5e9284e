import { z } from 'zod';
import { defineEndpoint, type ParsedInputOf } from './core/endpoint';
import {
  amountSchema,
  createOptionalTextSchema,
  idSchema,
  positiveQuantitySchema,
  timestampSchema,
} from './core/fields';

export const MAX_SALE_LINES = 500;

const counterPaymentSchema = z.object({
  method: z.enum(['cash']),
  amount: amountSchema,
  tendered: amountSchema.nullable().default(null),
  reference: createOptionalTextSchema(60),
});

const counterLineSchema = z.object({
  variantId: idSchema,
  quantity: positiveQuantitySchema,
  unitPrice: amountSchema.describe('The list price that the device showed, in centavos'),
});

export const posApi = {
  confirmSale: defineEndpoint({
    method: 'POST',
    path: '/sales',
    summary: 'Confirm a counter sale. The command id becomes the id of the sale',
    access: 'sales.create',
    input: z.object({
      commandId: idSchema,
      branchId: idSchema,
      registerId: idSchema,
      soldAt: timestampSchema,
      lines: z.array(counterLineSchema).min(1).max(MAX_SALE_LINES),
      payments: z.array(counterPaymentSchema).max(10),
      issuesInvoice: z.boolean().default(true),
    }),
    output: z.object({ saleId: idSchema }),
  }),
};

export type SaleCommand = ParsedInputOf<typeof posApi.confirmSale>;
