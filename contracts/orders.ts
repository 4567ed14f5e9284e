import { z } from 'zod';
import { ORDER_CHANNELS } from '@persiana/domain/orders/order';
import { ORDER_STATUSES } from '@persiana/domain/orders/orderStatus';
import { defineEndpoint } from './core/endpoint';
import {
  allowBlank,
  amountSchema,
  createOptionalTextSchema,
  createTextSchema,
  emailSchema,
  emptySchema,
  idSchema,
  positiveQuantitySchema,
  searchTextSchema,
  versionSchema,
} from './core/fields';
import { createPageSchema, cursorSchema } from './core/paging';
import { phoneSchema } from './customers';
import {
  orderListItemSchema,
  orderSchema,
  orderSummarySchema,
  proposalSchema,
} from './orderSchemas';

export const messageTextSchema = createTextSchema(4000);

const orderKeySchema = z.object({ orderId: idSchema });
const orderCommandSchema = orderKeySchema.extend({ commandId: idSchema });

/** What staff can collect. An online payment is recorded only on the provider's word. */
export const RECEIVABLE_METHODS = ['cash', 'terminal', 'transfer'] as const;

const receivedPaymentSchema = z.object({
  method: z.enum(RECEIVABLE_METHODS),
  reference: createOptionalTextSchema(60),
});

export type OrderListItem = z.infer<typeof orderListItemSchema>;
export type OrderDetail = z.infer<typeof orderSchema>;
export type LineProposal = z.infer<typeof proposalSchema>;

export const ordersApi = {
  listOrders: defineEndpoint({
    method: 'GET',
    path: '/orders',
    summary: "The inbox: the orders of the user's branches, latest activity first",
    access: 'orders.manage',
    input: z.object({
      status: z.enum(ORDER_STATUSES).optional(),
      channel: z.enum(ORDER_CHANNELS).optional(),
      search: searchTextSchema,
      cursor: cursorSchema,
    }),
    output: createPageSchema(orderListItemSchema),
    topics: ['orders'],
  }),

  countUnreadOrders: defineEndpoint({
    method: 'GET',
    path: '/orders/unread',
    summary: 'Unread orders per status and channel, and the latest of them',
    access: 'orders.manage',
    input: emptySchema,
    output: z.object({
      counts: z.array(
        orderSummarySchema.pick({ status: true, channel: true }).extend({ count: z.int() }),
      ),
      latest: orderListItemSchema.nullable(),
    }),
    topics: ['orders'],
  }),

  getOrder: defineEndpoint({
    method: 'GET',
    path: '/orders/:orderId',
    summary: 'An order with its stock, reserved lots, payments and history',
    access: 'orders.manage',
    input: orderKeySchema,
    output: orderSchema,
    topics: ['orders', 'stock', 'documents'],
  }),

  markOrderRead: defineEndpoint({
    method: 'PUT',
    path: '/orders/:orderId/read',
    summary: 'Mark an order as read, for the whole team',
    access: 'orders.manage',
    input: orderKeySchema,
    output: emptySchema,
  }),

  pasteOrderMessage: defineEndpoint({
    method: 'POST',
    path: '/orders',
    summary: 'Start a messaging order from a pasted message',
    access: 'orders.manage',
    input: z.object({
      commandId: idSchema,
      branchId: idSchema,
      text: messageTextSchema,
      contact: z.object({
        name: createTextSchema(120),
        email: allowBlank(emailSchema),
        phone: allowBlank(phoneSchema),
      }),
    }),
    output: orderKeySchema,
  }),

  proposeOrderLines: defineEndpoint({
    method: 'GET',
    path: '/orders/:orderId/proposals',
    summary: "The catalog's best matches for each item written since the lines were last confirmed",
    access: 'orders.manage',
    input: orderKeySchema,
    output: z.object({ proposals: z.array(proposalSchema) }),
    topics: ['orders'],
  }),

  confirmOrderLines: defineEndpoint({
    method: 'PUT',
    path: '/orders/:orderId/lines',
    summary: 'Set the lines, delivery and payment option of a new messaging order',
    access: 'orders.manage',
    input: orderKeySchema
      .extend({
        version: versionSchema,
        customerId: idSchema.nullable().default(null),
        lines: z
          .array(z.object({ variantId: idSchema, quantity: positiveQuantitySchema }))
          .min(1, 'Agregá al menos un producto.')
          .max(200),
        deliveryMethod: z.enum(['pickup', 'own']),
        address: createOptionalTextSchema(200),
        deliveryCost: amountSchema.nullable().default(null),
        paymentOption: z.enum(['transfer', 'onDelivery', 'account']),
      })
      .refine(({ deliveryMethod, address }) => deliveryMethod === 'pickup' || address, {
        path: ['address'],
        message: 'Escribí la dirección de entrega.',
      })
      .refine(({ paymentOption, customerId }) => paymentOption !== 'account' || customerId, {
        path: ['paymentOption'],
        message: 'Elegí un cliente para usar su cuenta corriente.',
      }),
    output: emptySchema,
  }),

  listOrderDestinations: defineEndpoint({
    method: 'GET',
    path: '/orders/:orderId/destinations',
    summary: "The user's other active branches, each with what it lacks for the order",
    access: 'orders.manage',
    input: orderKeySchema,
    output: z.object({
      items: z.array(z.object({ id: idSchema, name: z.string(), shortages: z.array(z.string()) })),
    }),
    topics: ['orders', 'stock', 'business'],
  }),

  moveOrder: defineEndpoint({
    method: 'POST',
    path: '/orders/:orderId/move',
    summary: "Move a new web or messaging order to another of the user's branches",
    access: 'orders.manage',
    input: orderCommandSchema.extend({ branchId: idSchema }),
    output: emptySchema,
  }),

  acceptOrder: defineEndpoint({
    method: 'POST',
    path: '/orders/:orderId/acceptance',
    summary: 'Accept an order and reserve its stock',
    access: 'orders.manage',
    input: orderCommandSchema,
    output: emptySchema,
  }),

  prepareOrder: defineEndpoint({
    method: 'POST',
    path: '/orders/:orderId/preparation',
    summary: 'Mark an order as picked and packed',
    access: 'orders.manage',
    input: orderCommandSchema,
    output: emptySchema,
  }),

  fulfilOrder: defineEndpoint({
    method: 'POST',
    path: '/orders/:orderId/fulfilment',
    summary: 'Ship or deliver an order. The first of the two turns its reservation into the sale',
    access: 'orders.manage',
    input: orderCommandSchema.extend({
      status: z.enum(['shipped', 'delivered']),
      payment: receivedPaymentSchema.nullable().default(null).describe('For an unpaid order'),
      issuesInvoice: z.boolean().default(true),
      issuesDeliveryNote: z.boolean().default(false),
      trackingCode: createOptionalTextSchema(60),
    }),
    output: emptySchema,
  }),

  recordOrderPayment: defineEndpoint({
    method: 'POST',
    path: '/orders/:orderId/payments',
    summary: "Record the payment of an order's total",
    access: 'orders.manage',
    input: orderCommandSchema.extend({ payment: receivedPaymentSchema }),
    output: emptySchema,
  }),

  cancelOrder: defineEndpoint({
    method: 'POST',
    path: '/orders/:orderId/cancellation',
    summary: 'Cancel an order: release its stock or reverse its sale, and refund its payment',
    access: 'orders.manage',
    input: orderCommandSchema.extend({ reason: createOptionalTextSchema(200) }),
    output: emptySchema,
  }),
};
