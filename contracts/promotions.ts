import { z } from 'zod';
import { normalizeCouponCode } from '@persiana/domain/promotions/coupons';
import { PAYMENT_METHOD_CODES } from '@persiana/domain/sales/payments';
import { defineEndpoint } from './core/endpoint';
import {
  createTextSchema,
  emptySchema,
  idSchema,
  positiveAmountSchema,
  rateSchema,
  timestampSchema,
  versionSchema,
} from './core/fields';
import { createPageSchema, cursorSchema } from './core/paging';

export const PROMOTION_KINDS = ['automatic', 'coupon'] as const;
export type PromotionKind = (typeof PROMOTION_KINDS)[number];

const benefitSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('percent'),
    rate: rateSchema.min(1, 'El porcentaje tiene que ser mayor que cero.'),
  }),
  z.object({ type: z.literal('fixed'), amount: positiveAmountSchema }),
  z
    .object({
      type: z.literal('nXm'),
      takeCount: z.int().min(2).max(100),
      payCount: z.int().min(1).max(99),
    })
    .refine(({ takeCount, payCount }) => payCount < takeCount, {
      path: ['payCount'],
      message: 'Tiene que pagar menos unidades de las que lleva.',
    }),
]);

const couponCodeSchema = z
  .string()
  .overwrite(normalizeCouponCode)
  .regex(/^[A-Z0-9_-]{3,30}$/, 'Usá entre 3 y 30 letras, números o guiones.');

const ruleFields = {
  name: createTextSchema(80),
  benefit: benefitSchema,
  startsAt: timestampSchema.nullable().default(null),
  endsAt: timestampSchema.nullable().default(null).describe('Exclusive'),
  productIds: z.array(idSchema).max(500).default([]),
  categoryIds: z.array(idSchema).max(200).default([]),
  weekdays: z.array(z.int().min(0).max(6)).max(7).default([]).describe('0 is Sunday'),
  paymentMethods: z
    .array(z.enum(PAYMENT_METHOD_CODES))
    .max(PAYMENT_METHOD_CODES.length)
    .default([]),
};

const definitionFields = {
  ...ruleFields,
  code: couponCodeSchema.nullable().default(null).describe('Null for an automatic promotion'),
  maxUses: z.int().min(1).max(1_000_000).nullable().default(null),
  isActive: z.boolean().default(true),
};

export const promotionDefinitionSchema = z
  .object(definitionFields)
  .refine(
    ({ startsAt, endsAt }) => !startsAt || !endsAt || Date.parse(startsAt) < Date.parse(endsAt),
    {
      path: ['endsAt'],
      message: 'La fecha final no puede ser anterior a la inicial.',
    },
  )
  .refine(({ code, maxUses }) => code !== null || maxUses === null, {
    path: ['maxUses'],
    message: 'Solo un cupón puede tener límite de usos.',
  });

const promotionSchema = z.object({ id: idSchema, ...ruleFields });

const usageFields = { id: idSchema, ...definitionFields, useCount: z.int() };

const couponSchema = z.object({ ...usageFields, code: couponCodeSchema });

const promotionRecordSchema = z.object({ ...usageFields, version: versionSchema });

const namedRecordsSchema = z.array(z.object({ id: idSchema, name: z.string() }));

const promotionDetailSchema = promotionRecordSchema.extend({
  products: namedRecordsSchema,
  categories: namedRecordsSchema,
});

export type PromotionDefinition = z.infer<typeof promotionDefinitionSchema>;
export type PromotionRecord = z.infer<typeof promotionRecordSchema>;
export type PromotionDetail = z.infer<typeof promotionDetailSchema>;

export const promotionsApi = {
  listCounterPromotions: defineEndpoint({
    method: 'GET',
    path: '/promotions/counter',
    summary: 'What a till applies offline: automatic promotions, and coupons with no use limit',
    access: 'sales.create',
    input: z.object({}),
    output: z.object({
      promotions: z.array(promotionSchema),
      coupons: z.array(couponSchema),
      listedAt: timestampSchema.describe("The server's time for these definitions"),
    }),
    topics: ['promotions'],
  }),

  checkCoupon: defineEndpoint({
    method: 'GET',
    path: '/promotions/coupon',
    summary: 'The coupon with this code, or a 422 that says why it cannot be used today',
    access: 'sales.create',
    input: z.object({ couponCode: createTextSchema(60) }),
    output: couponSchema,
  }),

  listPromotions: defineEndpoint({
    method: 'GET',
    path: '/promotions',
    summary: 'Promotions and coupons, newest first',
    access: 'promotions.manage',
    input: z.object({ kind: z.enum(PROMOTION_KINDS).optional(), cursor: cursorSchema }),
    output: createPageSchema(promotionRecordSchema),
    topics: ['promotions', 'sales', 'orders'],
  }),

  getPromotion: defineEndpoint({
    method: 'GET',
    path: '/promotions/:promotionId',
    summary: 'A promotion with the names of its products and categories',
    access: 'promotions.manage',
    input: z.object({ promotionId: idSchema }),
    output: promotionDetailSchema,
    topics: ['promotions'],
  }),

  createPromotion: defineEndpoint({
    method: 'POST',
    path: '/promotions',
    summary: 'Add an automatic promotion or a coupon',
    access: 'promotions.manage',
    input: promotionDefinitionSchema.safeExtend({ commandId: idSchema }),
    output: z.object({ id: idSchema }),
  }),

  updatePromotion: defineEndpoint({
    method: 'PUT',
    path: '/promotions/:promotionId',
    summary: 'Change, pause or resume a promotion',
    access: 'promotions.manage',
    input: promotionDefinitionSchema.safeExtend({
      commandId: idSchema,
      promotionId: idSchema,
      version: versionSchema,
    }),
    output: emptySchema,
  }),

  archivePromotion: defineEndpoint({
    method: 'DELETE',
    path: '/promotions/:promotionId',
    summary: 'End a promotion and free its code',
    access: 'promotions.manage',
    input: z.object({ promotionId: idSchema }),
    output: emptySchema,
  }),
};
