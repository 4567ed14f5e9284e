import { z } from 'zod';
import { UNITS } from '@persiana/domain/catalog/units';
import { REFUND_KINDS } from '@persiana/domain/refunds/refund';
import { OFF_CATALOG_GROUP, UNASSIGNED_KEY } from '@persiana/domain/reports/groupings';
import { SALE_CHANNELS } from '@persiana/domain/sales/channels';
import { PAYMENT_METHOD_CODES, SETTLEMENT_METHODS } from '@persiana/domain/sales/payments';
import { VAT_RATES } from '@persiana/domain/tax/vat';
import { defineEndpoint } from './core/endpoint';
import {
  centavosSchema,
  createTextSchema,
  dateSchema,
  emailSchema,
  emptySchema,
  idSchema,
  searchTextSchema,
  thousandthsSchema,
  timestampSchema,
} from './core/fields';
import { createPageSchema, cursorSchema } from './core/paging';
import { buyerSchema, documentSummarySchema } from './documentSchemas';

export const methodAmountSchema = z.object({
  method: z.enum(PAYMENT_METHOD_CODES),
  amount: centavosSchema,
});

export const paymentHistorySchema = z
  .object({ paid: z.array(methodAmountSchema), refunded: z.array(methodAmountSchema) })
  .describe('By method. An exchange credit counts as the payments of the goods that came back');

export const salePaymentSchema = methodAmountSchema.extend({
  tendered: centavosSchema.nullable().default(null),
  reference: z.string().nullable().default(null),
  installmentCount: z.int().nullish(),
});

export const saleLineSchema = z.object({
  id: idSchema,
  variantId: idSchema
    .nullable()
    .describe('Null for shipping and for an item that is not in the catalog'),
  name: z.string(),
  unit: z.enum(UNITS),
  quantity: thousandthsSchema,
  refundedQuantity: thousandthsSchema,
  unitPrice: centavosSchema,
  discount: centavosSchema,
  surcharge: centavosSchema,
  total: centavosSchema,
  vatRate: z.enum(VAT_RATES),
});

export const saleHeaderSchema = z.object({
  id: idSchema,
  branchId: idSchema,
  branchName: z.string(),
  channel: z.enum(SALE_CHANNELS),
  status: z.enum(['draft', 'paid', 'cancelled']),
  isHeld: z.boolean().describe('It has no invoice until a manager accepts it'),
  soldAt: timestampSchema,
  sellerName: z.string().nullable(),
  total: centavosSchema,
  refundedTotal: centavosSchema,
});

const saleSummarySchema = saleHeaderSchema.extend({
  customerName: z.string().nullable(),
  methods: z.array(z.enum(SETTLEMENT_METHODS)),
});

const saleRefundSchema = z.object({
  id: idSchema,
  kind: z.enum(REFUND_KINDS),
  reason: z.string().nullable(),
  branchName: z.string().describe('The branch that took the goods back'),
  userName: z.string().nullable(),
  refundedAt: timestampSchema,
  total: centavosSchema,
  payments: z.array(methodAmountSchema),
  exchangeCredit: centavosSchema.describe('The part of the total that paid for the new sale'),
  exchangeSaleId: idSchema.nullable().describe("Null also outside the user's branches"),
  lines: z.array(z.object({ name: z.string(), quantity: thousandthsSchema })),
});

const saleSchema = saleHeaderSchema.extend({
  sellerId: idSchema.nullable(),
  customerId: idSchema.nullable(),
  customerEmail: z.string().nullable(),
  orderId: idSchema.nullable().describe('The order that became this sale'),
  isSwap: z.boolean().describe('It replaced goods with another size or colour'),
  buyer: buyerSchema,
  lines: z.array(saleLineSchema),
  payments: z.array(salePaymentSchema),
  paymentHistory: paymentHistorySchema,
  exchangeCredit: centavosSchema.describe('The part of the total that returned goods covered'),
  refunds: z.array(saleRefundSchema),
  invoice: documentSummarySchema.nullable(),
});

export const SALE_STATUS_FILTERS = ['paid', 'refunded', 'cancelled', 'held'] as const;

const groupIdSchema = idSchema.or(z.literal(UNASSIGNED_KEY));
const optionValueSchema = createTextSchema(120);

/** Also the query string of the app's sales history. */
export const saleFiltersSchema = z
  .object({
    from: dateSchema,
    to: dateSchema,
    branchId: idSchema,
    registerId: idSchema,
    channel: z.enum(SALE_CHANNELS),
    method: z.enum(SETTLEMENT_METHODS),
    status: z.enum(SALE_STATUS_FILTERS),
    sellerId: groupIdSchema,
    customerId: idSchema,
    categoryId: groupIdSchema,
    productId: idSchema,
    size: optionValueSchema,
    color: optionValueSchema,
    lineKind: z.literal(OFF_CATALOG_GROUP.key),
    hour: z.coerce.number<number | string>().int().min(0).max(23).describe('In Argentina'),
    search: searchTextSchema.describe("A receipt's code or a customer's name"),
  })
  .partial();

export type SaleFilters = z.infer<typeof saleFiltersSchema>;
export type SaleHeader = z.infer<typeof saleHeaderSchema>;
export type SaleSummary = z.infer<typeof saleSummarySchema>;
export type SaleRefund = z.infer<typeof saleRefundSchema>;
export type SaleDetail = z.infer<typeof saleSchema>;

export const salesApi = {
  listSales: defineEndpoint({
    method: 'GET',
    path: '/sales',
    summary: 'Sales that match the filters, newest first',
    access: 'sales.view',
    input: saleFiltersSchema.extend({ cursor: cursorSchema }),
    output: createPageSchema(saleSummarySchema),
    topics: ['sales'],
  }),

  getSalesTotals: defineEndpoint({
    method: 'GET',
    path: '/sales/totals',
    summary: 'Totals of the matching sales. A user who cannot view reports gets only their own',
    access: 'sales.view',
    input: saleFiltersSchema,
    output: z.object({ count: z.int(), total: centavosSchema, refundedTotal: centavosSchema }),
    topics: ['sales'],
  }),

  getSale: defineEndpoint({
    method: 'GET',
    path: '/sales/:saleId',
    summary: 'A sale with its lines, payments, refunds and invoice',
    access: 'sales.view',
    input: z.object({ saleId: idSchema }),
    output: saleSchema,
    topics: ['sales', 'documents'],
  }),

  emailReceipt: defineEndpoint({
    method: 'POST',
    path: '/sales/:saleId/receipt-emails',
    summary: "Email a sale's receipt",
    access: 'sales.view',
    input: z.object({ saleId: idSchema, email: emailSchema }),
    output: emptySchema,
  }),
};
