/** The shapes in which the order endpoints reply. */
import { z } from 'zod';
import { UNITS } from '@persiana/domain/catalog/units';
import {
  DELIVERY_METHODS,
  ORDER_CHANNELS,
  ORDER_PAYMENT_STATUSES,
  PAYMENT_OPTIONS,
} from '@persiana/domain/orders/order';
import { ORDER_EVENT_KINDS, ORDER_STATUSES } from '@persiana/domain/orders/orderStatus';
import { PAYMENT_METHOD_CODES } from '@persiana/domain/sales/payments';
import {
  centavosSchema,
  dateSchema,
  idSchema,
  thousandthsSchema,
  timestampSchema,
  versionSchema,
} from './core/fields';
import { documentSummarySchema } from './documentSchemas';

export const orderSummarySchema = z.object({
  id: idSchema,
  branchId: idSchema,
  number: z.int(),
  channel: z.enum(ORDER_CHANNELS),
  status: z.enum(ORDER_STATUSES),
  isUnread: z.boolean(),
  hasWithdrawal: z.boolean(),
  contact: z.object({
    name: z.string(),
    email: z.string().nullable(),
    phone: z.string().nullable(),
  }),
  total: centavosSchema,
  activityAt: timestampSchema.describe('When the shopper last placed, paid, wrote or withdrew'),
});

const orderLineSchema = z.object({
  variantId: idSchema,
  name: z.string(),
  unit: z.enum(UNITS),
  quantity: thousandthsSchema,
  unitPrice: centavosSchema,
  total: centavosSchema,
  isDropship: z.boolean(),
  available: thousandthsSchema.describe("Sellable stock at the order's branch"),
  reservedLots: z.array(
    z.object({
      batchCode: z.string().nullable(),
      expiry: dateSchema.nullable(),
      quantity: thousandthsSchema,
    }),
  ),
});

export const orderSchema = orderSummarySchema.extend({
  version: versionSchema,
  customerId: idSchema.nullable(),
  customerName: z.string().nullable(),
  saleId: idSchema.nullable(),
  deliveryNoteId: idSchema.nullable(),
  invoice: documentSummarySchema.nullable(),
  lines: z.array(orderLineSchema).describe('Empty until the lines of a message are confirmed'),
  discount: centavosSchema,
  returnedAmount: centavosSchema.describe("What has been refunded of the order's sale"),
  couponCode: z.string().nullable(),
  note: z.string().nullable(),
  delivery: z.object({
    method: z.enum(DELIVERY_METHODS),
    address: z.string().nullable(),
    postalCode: z.string().nullable(),
    cost: centavosSchema,
    service: z.object({ id: z.string(), name: z.string() }).nullable(),
    recipient: z
      .object({ name: z.string(), phone: z.string().nullable() })
      .optional()
      .describe("The reseller's customer, on a dropship order"),
  }),
  trackingCode: z.string().nullable(),
  carrierStatus: z.string().nullable(),
  isAwaitingSupplier: z.boolean().describe('A dropship line has not been shipped by a supplier'),
  paymentOption: z.enum(PAYMENT_OPTIONS),
  isPaid: z.boolean(),
  payments: z.array(
    z.object({
      id: idSchema,
      method: z.enum(PAYMENT_METHOD_CODES),
      amount: centavosSchema,
      reference: z.string().nullable(),
      status: z.enum(ORDER_PAYMENT_STATUSES),
    }),
  ),
  events: z.array(
    z.object({
      id: idSchema,
      kind: z.enum(ORDER_EVENT_KINDS),
      note: z.string().nullable(),
      userName: z.string().nullable(),
      occurredAt: timestampSchema,
    }),
  ),
  statusMessage: z.string().describe('What the shopper is told about the current status'),
});

export const orderListItemSchema = orderSummarySchema.extend({
  lineCount: z.int(),
  isPaid: z.boolean(),
});

export const proposalSchema = z.object({
  text: z.string().describe('The part of the message'),
  candidates: z.array(
    orderLineSchema.pick({
      variantId: true,
      name: true,
      unit: true,
      quantity: true,
      unitPrice: true,
      available: true,
    }),
  ),
});
