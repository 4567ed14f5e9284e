import { uniqBy } from 'es-toolkit';
import { z } from 'zod';
import { CASH_ROUNDING_STEPS } from '@persiana/domain/pos/cashRounding';
import { SCALE_VALUE_KINDS } from '@persiana/domain/pos/scaleLabel';
import { COUNTER_METHODS } from '@persiana/domain/pos/tenders';
import { VAT_RATES } from '@persiana/domain/tax/vat';
import { defineEndpoint, type OutputOf } from './core/endpoint';
import {
  amountSchema,
  createOptionalTextSchema,
  createTextSchema,
  emptySchema,
  idSchema,
  positiveAmountSchema,
  positiveQuantitySchema,
  rateSchema,
  timestampSchema,
  versionSchema,
} from './core/fields';
import { overrideIdSchema } from './overrides';
import { exchangeSchema } from './refunds';

export const MAX_SALE_LINES = 500;

const installmentCountSchema = z.int().min(1).max(60);

export const paymentReferenceSchema = createOptionalTextSchema(60);

export const terminalIdSchema = createTextSchema(80);

const counterPaymentSchema = z
  .object({
    method: z.enum(COUNTER_METHODS),
    amount: amountSchema.describe('Centavos, surcharge included'),
    tendered: amountSchema.nullable().default(null),
    reference: paymentReferenceSchema,
    installmentCount: installmentCountSchema.nullable().default(null),
    surcharge: amountSchema.default(0),
  })
  .refine(({ amount, surcharge }) => surcharge <= amount, {
    path: ['surcharge'],
    message: 'El recargo no puede superar el importe del pago.',
  });

const catalogLineSchema = z.object({
  variantId: idSchema,
  quantity: positiveQuantitySchema,
  unitPrice: amountSchema.describe('The list price that the device showed, in centavos'),
  requestedAmount: positiveAmountSchema
    .optional()
    .describe(
      'For goods sold by amount. It is the subtotal if it buys `quantity`, and is ignored otherwise',
    ),
});

export const customLineSchema = z.object({
  variantId: z.null().describe('An item that is not in the catalog'),
  name: createTextSchema(80),
  quantity: positiveQuantitySchema,
  unitPrice: positiveAmountSchema,
  vatRate: z.enum(VAT_RATES),
});

const cashRoundingStepSchema = z
  .literal(CASH_ROUNDING_STEPS)
  .describe('A sale paid only in cash is rounded down to a multiple of these centavos');

export const manualDiscountSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('percent'), rate: rateSchema }),
  z.object({ type: z.literal('fixed'), amount: amountSchema }),
]);

// Devices keep commands across upgrades, so every field that is added here needs a default.
export const saleCommandSchema = z.object({
  commandId: idSchema,
  branchId: idSchema,
  registerId: idSchema,
  soldAt: timestampSchema,
  lines: z
    .array(z.union([catalogLineSchema, customLineSchema]))
    .min(1)
    .max(MAX_SALE_LINES),
  payments: z.array(counterPaymentSchema).max(10),
  issuesInvoice: z.boolean().default(true),
  customerId: idSchema.nullable().default(null),
  sellerId: idSchema.nullable().default(null).describe("Null is the register's user"),
  priceListId: idSchema.nullable().default(null).describe('Null is the retail list'),
  manualDiscount: manualDiscountSchema.nullable().default(null),
  couponCode: createOptionalTextSchema(60),
  promotionsListedAt: timestampSchema
    .nullable()
    .default(null)
    .describe("The `listedAt` of the device's promotions"),
  cashRoundingStep: cashRoundingStepSchema.default(0),
  allowsCreditExcess: z.boolean().default(false),
  exchange: exchangeSchema.nullable().default(null),
  quoteId: idSchema.nullable().default(null),
  quoteUnsoldQuantity: z
    .int()
    .optional()
    .describe("The sum of the quote's unsold quantities when the till loaded it"),
  overrideId: overrideIdSchema,
  isHandedOver: z
    .boolean()
    .default(false)
    .describe('The customer has the receipt, so broken rules are reported instead of refused'),
});

const installmentPlansSchema = z
  .array(z.object({ count: installmentCountSchema, surchargeRate: rateSchema }))
  .max(20)
  .refine(
    (plans) => uniqBy(plans, (plan) => plan.count).length === plans.length,
    'Hay dos planes con la misma cantidad de cuotas.',
  );

const terminalSchema = z.object({ id: terminalIdSchema, name: createTextSchema(40) });

const scaleFormatSchema = z.object({
  prefix: z
    .string()
    .trim()
    .regex(/^2\d?$/, 'El prefijo es 2, o un número entre 20 y 29.'),
  itemDigitCount: z.int().min(4).max(6),
  valueKind: z.enum(SCALE_VALUE_KINDS),
});

const counterSettingsSchema = z.object({
  installmentPlans: installmentPlansSchema,
  terminals: z.array(terminalSchema.extend({ branchId: idSchema })).max(100),
  scaleFormat: scaleFormatSchema,
  cashRoundingStep: cashRoundingStepSchema,
  version: versionSchema,
});

export const posApi = {
  confirmSale: defineEndpoint({
    method: 'POST',
    path: '/sales',
    summary: 'Confirm a counter sale. The command id becomes the id of the sale',
    access: 'sales.create',
    input: saleCommandSchema,
    output: z.object({ saleId: idSchema }),
    idempotencyExclusions: ['isHandedOver'],
  }),

  getCounterSetup: defineEndpoint({
    method: 'GET',
    path: '/counter/setup',
    summary: "A branch's sellers, terminals, installment plans, scale format and cash rounding",
    access: 'sales.create',
    input: z.object({ branchId: idSchema }),
    output: z.object({
      sellers: z.array(z.object({ id: idSchema, name: z.string() })),
      terminals: z.array(terminalSchema).describe('Empty when the business is not connected'),
      installmentPlans: installmentPlansSchema,
      scaleFormat: scaleFormatSchema,
      cashRoundingStep: cashRoundingStepSchema,
    }),
    topics: ['counterSettings', 'team', 'business'],
  }),

  listBestSellers: defineEndpoint({
    method: 'GET',
    path: '/counter/best-sellers',
    summary: "The products that appear most often in a branch's latest sales",
    access: 'sales.create',
    input: z.object({ branchId: idSchema }),
    output: z.object({ productIds: z.array(idSchema) }),
  }),

  getServerTime: defineEndpoint({
    method: 'GET',
    path: '/counter/time',
    summary: "The server's time, by which a till corrects its own clock",
    access: 'sales.create',
    input: emptySchema,
    output: z.object({ readAt: timestampSchema }),
  }),

  getCounterSettings: defineEndpoint({
    method: 'GET',
    path: '/counter/settings',
    summary: 'The counter settings of the whole business',
    access: 'business.manage',
    input: emptySchema,
    output: counterSettingsSchema,
    topics: ['counterSettings'],
  }),

  saveCounterSettings: defineEndpoint({
    method: 'PUT',
    path: '/counter/settings',
    summary: 'Replace the installment plans, terminals, scale format and cash rounding',
    access: 'business.manage',
    input: counterSettingsSchema.extend({ commandId: idSchema }),
    output: emptySchema,
  }),
};

export type SaleCommand = z.infer<typeof saleCommandSchema>;
export type CounterSettings = z.infer<typeof counterSettingsSchema>;
export type CounterSetup = OutputOf<typeof posApi.getCounterSetup>;
