import { z } from 'zod';
import { PAYMENT_METHODS } from '@persiana/domain/sales/payments';
import { defineEndpoint } from './core/endpoint';
import { amountSchema, centavosSchema, idSchema, timestampSchema } from './core/fields';

const openRegisterSchema = z.object({
  id: idSchema,
  openedAt: timestampSchema,
  openingFloat: centavosSchema,
  expected: z.partialRecord(z.enum(PAYMENT_METHODS), centavosSchema),
});

export type OpenRegister = z.infer<typeof openRegisterSchema>;

export const registersApi = {
  getCurrentRegister: defineEndpoint({
    method: 'GET',
    path: '/registers/current',
    summary: "The user's open register at a branch, with the expected amount per method",
    access: 'registers.operate',
    input: z.object({ branchId: idSchema }),
    output: z.object({ register: openRegisterSchema.nullable() }),
    topics: ['registers'],
  }),

  openRegister: defineEndpoint({
    method: 'POST',
    path: '/registers',
    summary: 'Open a register with a starting float',
    access: 'registers.operate',
    input: z.object({ commandId: idSchema, branchId: idSchema, openingFloat: amountSchema }),
    output: z.object({ id: idSchema }),
  }),
};
