/** The messaging service through which customers write their orders. */
import { z } from 'zod';
import {
  createOptionalTextSchema,
  createTextSchema,
  emptySchema,
} from '@persiana/contracts/core/fields';
import { phoneSchema } from '@persiana/contracts/customers';
import { messageTextSchema } from '@persiana/contracts/orders';
import type { GatewayCall } from './gateway';
import { hasValidSignature, type SignedCall } from './gatewaySignature';

export const inboundMessageSchema = z.object({
  id: createTextSchema(200),
  name: createOptionalTextSchema(120),
  phone: phoneSchema,
  text: messageTextSchema,
});

export type InboundMessage = z.infer<typeof inboundMessageSchema>;

export interface OutboundMessage {
  /** A repeat with the same id is not sent again. */
  id: string;
  phone: string;
  text: string;
}

export interface Messaging {
  sendReply(message: OutboundMessage): Promise<unknown>;
  verifyCallback(call: SignedCall): boolean;
}

export function createMessagingClient(call: GatewayCall, credential: string): Messaging {
  return {
    sendReply: (message) => call('sendReply', message, emptySchema),
    verifyCallback: (callback) => hasValidSignature(credential, callback),
  };
}
