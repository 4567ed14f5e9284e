import { z } from 'zod';
import { DEFAULT_MARKUP_RATE } from '@persiana/domain/wholesale/resalePricing';
import { affiliationKeySchema } from './affiliations';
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
} from './core/fields';
import { createPageSchema, cursorSchema } from './core/paging';
import { phoneSchema } from './customers';
import { documentsApi } from './documents';
import { createLinesSchema } from './stock';
import { postalCodeSchema } from './storeConfig';
import { markupRateSchema } from './supplierCatalog';
import {
  dropshipPlanSchema,
  placedSupplierOrderSchema,
  supplierOrderSchema,
  supplierOrderSummarySchema,
} from './wholesaleSchemas';

const supplierOrderKeySchema = z.object({ supplierOrderId: idSchema });

const destinationSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.enum(['branch', 'pickup']) }),
  z.object({
    kind: z.literal('customer'),
    name: createTextSchema(120),
    phone: allowBlank(phoneSchema),
    address: createTextSchema(200),
    postalCode: allowBlank(postalCodeSchema),
    recordsSale: z
      .boolean()
      .default(false)
      .describe("Also creates the customer's order in the own inbox"),
    email: allowBlank(emailSchema).describe('Never sent to the supplier'),
    markupRate: markupRateSchema.default(DEFAULT_MARKUP_RATE),
  }),
]);

const placementSchema = affiliationKeySchema.extend({
  commandId: idSchema,
  expectedTotal: amountSchema.describe("A 409 if the supplier's prices give another total"),
});

export const supplierOrderEndpoints = {
  placeSupplierOrder: defineEndpoint({
    method: 'POST',
    path: '/wholesale/orders',
    summary: "Put an order in a supplier's inbox, for a branch or for a final customer",
    access: 'wholesale.manage',
    input: placementSchema.extend({
      branchId: idSchema,
      lines: createLinesSchema(
        z.object({
          variantId: idSchema.describe("The supplier's"),
          quantity: positiveQuantitySchema,
        }),
      ),
      destination: destinationSchema,
      note: createOptionalTextSchema(500),
    }),
    output: placedSupplierOrderSchema,
  }),

  listSupplierOrders: defineEndpoint({
    method: 'GET',
    path: '/wholesale/orders',
    summary: "The orders that the user's branches placed with suppliers, newest first",
    access: 'wholesale.manage',
    input: z.object({ cursor: cursorSchema }),
    output: createPageSchema(supplierOrderSummarySchema),
    topics: ['wholesale'],
  }),

  getSupplierOrder: defineEndpoint({
    method: 'GET',
    path: '/wholesale/orders/:supplierOrderId',
    summary: 'An order placed with a supplier. It stays readable after the affiliation ends',
    access: 'wholesale.manage',
    input: supplierOrderKeySchema,
    output: supplierOrderSchema,
    topics: ['wholesale'],
  }),

  getSupplierInvoicePdf: defineEndpoint({
    method: 'GET',
    path: '/wholesale/orders/:supplierOrderId/invoice',
    summary: "The supplier's invoice for an order, as a PDF",
    access: 'wholesale.manage',
    input: supplierOrderKeySchema,
    output: documentsApi.getDocumentPdf.output,
  }),

  cancelSupplierOrder: defineEndpoint({
    method: 'POST',
    path: '/wholesale/orders/:supplierOrderId/cancellation',
    summary: 'Cancel an order that the supplier has not shipped',
    access: 'wholesale.manage',
    input: supplierOrderKeySchema.extend({ commandId: idSchema }),
    output: emptySchema,
  }),

  receiveSupplierOrder: defineEndpoint({
    method: 'POST',
    path: '/wholesale/orders/:supplierOrderId/receipt',
    summary: 'Enter a shipped order as goods received, creating the products that are missing',
    access: 'wholesale.manage',
    input: supplierOrderKeySchema.extend({ commandId: idSchema, markupRate: markupRateSchema }),
    output: z.object({ receiptId: idSchema }),
    timeoutMs: 60_000,
  }),

  getDropshipPlan: defineEndpoint({
    method: 'GET',
    path: '/orders/:orderId/dropship',
    summary: 'What suppliers are shipping of an inbox order, and what they could ship',
    access: 'wholesale.manage',
    input: z.object({ orderId: idSchema }),
    output: dropshipPlanSchema,
    topics: ['wholesale', 'orders'],
  }),

  forwardOrder: defineEndpoint({
    method: 'POST',
    path: '/orders/:orderId/dropship',
    summary:
      "Accept a paid inbox order and have a supplier ship these of its variants to the order's address",
    access: 'wholesale.manage',
    input: placementSchema.extend({ orderId: idSchema, variantIds: createLinesSchema(idSchema) }),
    output: placedSupplierOrderSchema,
  }),

  reserveUnsentLines: defineEndpoint({
    method: 'POST',
    path: '/orders/:orderId/own-stock',
    summary: 'Serve from own stock the dropship lines that no supplier is shipping',
    access: 'wholesale.manage',
    input: z.object({ commandId: idSchema, orderId: idSchema }),
    output: emptySchema,
  }),
};
