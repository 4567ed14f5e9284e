/** What the wholesale endpoints tell one business about another. */
import { z } from 'zod';
import { ORDER_STATUSES } from '@persiana/domain/orders/orderStatus';
import { AFFILIATION_STATUSES } from '@persiana/domain/wholesale/affiliationStatus';
import {
  centavosSchema,
  idSchema,
  thousandthsSchema,
  timestampSchema,
  versionSchema,
} from './core/fields';
import { documentSummarySchema } from './documentSchemas';
import { stockItemShape } from './stock';

export const listedSupplierSchema = z.object({
  id: idSchema,
  code: z.string(),
  name: z.string(),
  description: z.string().nullable(),
});

export const supplierProfileSchema = listedSupplierSchema.extend({
  isListed: z.boolean(),
  acceptsDropship: z.boolean(),
  minimumOrder: centavosSchema,
  branchId: idSchema,
  version: versionSchema,
});

const affiliationSchema = z.object({
  id: idSchema,
  status: z.enum(AFFILIATION_STATUSES),
  name: z.string().describe("The other business's name"),
  requestedAt: timestampSchema,
});

const accountSchema = z.object({ balance: centavosSchema, creditLimit: centavosSchema });

/** An affiliation as its supplier sees it. */
export const resellerSchema = affiliationSchema.extend({
  cuit: z.string(),
  contactEmail: z.string(),
  message: z.string().nullable(),
  priceListId: idSchema.nullable(),
  customer: accountSchema
    .extend({ id: idSchema, name: z.string() })
    .nullable()
    .describe("Before acceptance, the customer that already has the reseller's CUIT"),
  version: versionSchema,
});

/** An affiliation as its reseller sees it. */
export const affiliatedSupplierSchema = affiliationSchema.extend({
  code: z.string(),
  terms: accountSchema
    .extend({ minimumOrder: centavosSchema, acceptsDropship: z.boolean() })
    .nullable()
    .describe('Null unless the affiliation is active'),
  orphanedProductCount: z.int().describe('Products still linked after the affiliation closed'),
});

export const supplierItemSchema = z.object({
  id: idSchema,
  ...stockItemShape,
  productId: idSchema,
  sku: z.string().nullable(),
  imageId: idSchema.nullable(),
  unitPrice: centavosSchema,
  available: thousandthsSchema,
  isLinked: z.boolean(),
});

export const supplierOrderSummarySchema = z.object({
  id: idSchema,
  affiliationId: idSchema,
  supplierName: z.string(),
  number: z.int(),
  status: z.enum(ORDER_STATUSES),
  total: centavosSchema,
  recipientName: z.string().nullable().describe('The final customer of a dropship order'),
  receiptId: idSchema.nullable(),
  placedAt: timestampSchema,
});

export const supplierOrderSchema = supplierOrderSummarySchema.extend({
  branchId: idSchema,
  sourceOrderId: idSchema.nullable(),
  isAffiliationActive: z.boolean(),
  address: z.string().nullable().describe('Null for a pickup'),
  trackingCode: z.string().nullable(),
  note: z.string().nullable(),
  cancellationReason: z.string().nullable(),
  lines: z.array(
    z.object({
      ...stockItemShape,
      quantity: thousandthsSchema,
      unitPrice: centavosSchema,
      total: centavosSchema,
    }),
  ),
  invoice: documentSummarySchema
    .pick({ kind: true, letter: true, posNumber: true, number: true })
    .nullable(),
});

export const placedSupplierOrderSchema = z.object({
  supplierOrderId: idSchema,
  sourceOrderId: idSchema.nullable(),
});

export const linkedVariantSchema = z.object({
  id: idSchema,
  productId: idSchema,
  name: z.string(),
  imageId: idSchema.nullable(),
  supplierName: z.string(),
  supplierPrice: centavosSchema.describe('As of the last time that it was applied'),
  markupRate: z.int(),
  price: centavosSchema,
  isDropship: z.boolean(),
});

export const supplierPriceChangeSchema = linkedVariantSchema
  .pick({ id: true, name: true, supplierPrice: true, price: true })
  .extend({ newSupplierPrice: centavosSchema, newPrice: centavosSchema });

const dropshipLineSchema = z.object({
  ...stockItemShape,
  quantity: thousandthsSchema,
  isSuggested: z.boolean().describe('Sold as dropship, or short in own stock'),
  available: thousandthsSchema.describe('At the supplier'),
  unitPrice: centavosSchema.describe("The supplier's"),
});

export const dropshipPlanSchema = z.object({
  offers: z.array(
    z.object({
      affiliationId: idSchema,
      supplierName: z.string(),
      lines: z.array(dropshipLineSchema),
    }),
  ),
  supplierOrders: z.array(supplierOrderSummarySchema),
  hasUnsentLines: z.boolean().describe('Some dropship lines are in no open order at a supplier'),
});

export type ListedSupplier = z.infer<typeof listedSupplierSchema>;
export type SupplierProfileDetail = z.infer<typeof supplierProfileSchema>;
export type Reseller = z.infer<typeof resellerSchema>;
export type AffiliatedSupplier = z.infer<typeof affiliatedSupplierSchema>;
export type SupplierItem = z.infer<typeof supplierItemSchema>;
export type SupplierOrderSummary = z.infer<typeof supplierOrderSummarySchema>;
export type SupplierOrderDetail = z.infer<typeof supplierOrderSchema>;
export type PlacedSupplierOrder = z.infer<typeof placedSupplierOrderSchema>;
export type LinkedVariant = z.infer<typeof linkedVariantSchema>;
export type DropshipPlan = z.infer<typeof dropshipPlanSchema>;
export type DropshipOffer = DropshipPlan['offers'][number];
