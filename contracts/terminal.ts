import { z } from 'zod';
import { CHARGE_STATUSES } from '@persiana/domain/pos/terminalCharge';
import { defineEndpoint } from './core/endpoint';
import { idSchema } from './core/fields';
import { saleCommandSchema, terminalIdSchema } from './pos';

const chargeCommandSchema = saleCommandSchema.omit({ isHandedOver: true }).extend({
  terminalId: terminalIdSchema,
  paymentIndex: z.int().min(0).describe('The payment that the terminal charges'),
});

const chargeStateSchema = z.object({
  status: z.enum(CHARGE_STATUSES),
  message: z.string().nullable().describe('Why it was declined or cancelled'),
  isTerminalReachable: z.boolean(),
});

export type ChargeCommand = z.infer<typeof chargeCommandSchema>;
export type ChargeState = z.infer<typeof chargeStateSchema>;

export const terminalApi = {
  chargeSale: defineEndpoint({
    method: 'POST',
    path: '/terminal-charges',
    summary: 'Save a draft sale and charge its card. A repeat only follows up that same charge',
    access: 'sales.create',
    input: chargeCommandSchema,
    output: chargeStateSchema,
  }),

  cancelCharge: defineEndpoint({
    method: 'POST',
    path: '/terminal-charges/:chargeId/cancellation',
    summary: 'Abort or refund a charge, unless its sale is already recorded',
    access: 'sales.create',
    input: z.object({ chargeId: idSchema, branchId: idSchema }),
    output: chargeStateSchema,
  }),
};
