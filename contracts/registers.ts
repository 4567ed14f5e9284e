import { z } from 'zod';
import { MAX_AMOUNT } from '@persiana/domain/numbers/money';
import {
  CASH_MOVEMENT_KINDS,
  MONEY_MOVEMENT_KINDS,
} from '@persiana/domain/registers/moneyMovements';
import { SHIFT_STATUSES } from '@persiana/domain/registers/shiftStatus';
import { PAYMENT_METHOD_CODES } from '@persiana/domain/sales/payments';
import { defineEndpoint } from './core/endpoint';
import {
  amountSchema,
  centavosSchema,
  createOptionalTextSchema,
  createTextSchema,
  emptySchema,
  idSchema,
  positiveAmountSchema,
  timestampSchema,
  versionSchema,
} from './core/fields';
import { createPageSchema, cursorSchema } from './core/paging';

const amountsByMethodSchema = z.partialRecord(z.enum(PAYMENT_METHOD_CODES), centavosSchema);

/** Negative when a shift refunded more by a method than it charged. Blank counts as zero. */
const netAmountSchema = centavosSchema
  .min(-MAX_AMOUNT)
  .max(MAX_AMOUNT)
  .nullish()
  .transform((amount) => amount ?? 0);

const openRegisterSchema = z.object({
  id: idSchema,
  openedAt: timestampSchema,
  openingFloat: centavosSchema,
  expected: amountsByMethodSchema,
});

const shiftSchema = openRegisterSchema.extend({
  branchId: idSchema,
  branchName: z.string(),
  userId: idSchema,
  userName: z.string(),
  status: z.enum(SHIFT_STATUSES),
  closedAt: timestampSchema.nullable(),
  counted: amountsByMethodSchema.nullable(),
  lateSaleCount: z.int().describe('Sales that reached the server after the close'),
});

const shiftDetailSchema = shiftSchema.extend({
  note: z.string().nullable(),
  approverName: z.string().nullable(),
  approvedAt: timestampSchema.nullable(),
  version: versionSchema,
  sales: z.object({ count: z.int(), total: centavosSchema, onAccount: centavosSchema }),
  totals: z.array(
    z.object({
      kind: z.enum(MONEY_MOVEMENT_KINDS),
      method: z.enum(PAYMENT_METHOD_CODES),
      amount: centavosSchema,
    }),
  ),
  cashMovements: z.array(
    z.object({
      id: idSchema,
      amount: centavosSchema.describe('Negative for cash taken out'),
      reason: z.string(),
      userName: z.string(),
      occurredAt: timestampSchema,
    }),
  ),
});

export type OpenRegister = z.infer<typeof openRegisterSchema>;
export type Shift = z.infer<typeof shiftSchema>;
export type ShiftDetail = z.infer<typeof shiftDetailSchema>;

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

  listRegisters: defineEndpoint({
    method: 'GET',
    path: '/registers',
    summary: "Shifts, newest first: everyone's for a manager, and otherwise the user's own",
    access: 'registers.operate',
    input: z.object({
      branchId: idSchema.optional(),
      status: z.enum(SHIFT_STATUSES).optional(),
      cursor: cursorSchema,
    }),
    output: createPageSchema(shiftSchema),
    topics: ['registers'],
  }),

  getRegister: defineEndpoint({
    method: 'GET',
    path: '/registers/:registerId',
    summary: 'The summary of a shift',
    access: 'registers.operate',
    input: z.object({ registerId: idSchema }),
    output: shiftDetailSchema,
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

  moveCash: defineEndpoint({
    method: 'POST',
    path: '/registers/:registerId/cash-movements',
    summary: 'Put cash into an open register or take it out',
    access: 'registers.operate',
    input: z.object({
      commandId: idSchema,
      registerId: idSchema,
      kind: z.enum(CASH_MOVEMENT_KINDS),
      amount: positiveAmountSchema,
      reason: createTextSchema(200),
    }),
    output: emptySchema,
  }),

  closeRegister: defineEndpoint({
    method: 'POST',
    path: '/registers/:registerId/close',
    summary: 'Close a register with its count per method. A difference needs a note',
    access: 'registers.operate',
    input: z.object({
      commandId: idSchema,
      registerId: idSchema,
      counted: z.object({
        cash: amountSchema,
        terminal: netAmountSchema,
        transfer: netAmountSchema,
        online: netAmountSchema,
      }),
      note: createOptionalTextSchema(500),
    }),
    output: emptySchema,
  }),

  approveRegister: defineEndpoint({
    method: 'POST',
    path: '/registers/:registerId/approval',
    summary: 'Approve a closed shift',
    access: 'registers.approve',
    input: z.object({ commandId: idSchema, registerId: idSchema, version: versionSchema }),
    output: emptySchema,
  }),
};
