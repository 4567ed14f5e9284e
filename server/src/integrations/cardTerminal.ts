import { z } from 'zod';
import { emptySchema } from '@persiana/contracts/core/fields';
import type { GatewayCall } from './gateway';

export interface ChargeRequest {
  /** Our id for the payment. The provider charges each id at most once. */
  paymentId: string;
  /** The provider's id for the device. */
  terminalId: string;
  /** Centavos, surcharge included. */
  amount: number;
  installmentCount: number;
}

const chargeResultSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('approved'), reference: z.string().max(200) }),
  z.object({ status: z.literal('declined'), message: z.string().max(500) }),
  // Pending means that the terminal is waiting for the card.
  z.object({ status: z.enum(['pending', 'notFound']) }),
]);

export type ChargeResult = z.infer<typeof chargeResultSchema>;

/** A call that gets no answer throws; its outcome is then unknown. */
export interface CardTerminal {
  chargeTerminal(request: ChargeRequest): Promise<ChargeResult>;
  getChargeStatus(key: { paymentId: string }): Promise<ChargeResult>;
  /** Refunds the payment or aborts it, and refuses any later charge with its id. Safe to repeat. */
  refundCharge(key: { paymentId: string }): Promise<unknown>;
}

export function createCardTerminalClient(call: GatewayCall): CardTerminal {
  return {
    chargeTerminal: (request) => call('chargeTerminal', request, chargeResultSchema),
    getChargeStatus: (key) => call('getChargeStatus', key, chargeResultSchema),
    refundCharge: (key) => call('refundCharge', key, emptySchema),
  };
}
