import { z } from 'zod';
import { SELLER_VAT_CONDITIONS } from '@persiana/domain/tax/vatCondition';
import { defineEndpoint } from './core/endpoint';
import {
  centavosSchema,
  createTextSchema,
  cuitSchema,
  dateSchema,
  emptySchema,
  idSchema,
  rateSchema,
  versionSchema,
} from './core/fields';

export const businessSchema = z.object({
  id: idSchema,
  name: z.string(),
  legalName: z.string().nullable(),
  fiscalAddress: z.string().nullable(),
  cuit: z.string(),
  vatCondition: z.enum(SELLER_VAT_CONDITIONS),
  grossIncomeNumber: z.string().nullable(),
  activityStartDate: dateSchema.nullable(),
  logoImageId: idSchema.nullable(),
  posNumber: z.int(),
  issuesAToMonotributo: z.boolean().nullable(),
  showsVatTransparency: z.boolean().nullable(),
  identificationThreshold: centavosSchema,
  plan: z.string(),
  allowsNegativeStock: z.boolean(),
  maxDiscountRate: rateSchema,
  version: versionSchema,
});

export type BusinessProfile = z.infer<typeof businessSchema>;

const POS_NUMBER_MESSAGE = 'El punto de venta es un número entre 1 y 99998.';
export const posNumberSchema = z.int(POS_NUMBER_MESSAGE).min(1).max(99_998);

export const branchDetailsSchema = z.object({
  name: createTextSchema(80),
  address: createTextSchema(200),
});

const branchSchema = branchDetailsSchema.extend({
  id: idSchema,
  isArchived: z.boolean(),
  version: versionSchema,
});

export type BranchRecord = z.infer<typeof branchSchema>;

export const businessApi = {
  createBusiness: defineEndpoint({
    method: 'POST',
    path: '/business',
    summary: 'Create the business of a new account, with its first branch',
    access: 'signedIn',
    input: z.object({
      ownerName: createTextSchema(80),
      name: createTextSchema(120),
      cuit: cuitSchema,
      vatCondition: z.enum(SELLER_VAT_CONDITIONS, 'Elegí tu condición frente al IVA.'),
      posNumber: posNumberSchema,
      branchName: createTextSchema(80),
      branchAddress: createTextSchema(200),
    }),
    output: z.object({ businessId: idSchema }),
  }),

  setNegativeStockPolicy: defineEndpoint({
    method: 'PUT',
    path: '/business/negative-stock',
    summary: 'Allow or block selling more than the stock on record',
    access: 'business.manage',
    input: z.object({ allowsNegativeStock: z.boolean() }),
    output: emptySchema,
  }),

  updateBusinessSettings: defineEndpoint({
    method: 'PUT',
    path: '/business/settings',
    summary: 'Change the trade name and the selling policies',
    access: 'business.manage',
    input: z.object({
      name: createTextSchema(120),
      allowsNegativeStock: z.boolean(),
      maxDiscountRate: rateSchema,
      version: versionSchema,
    }),
    output: emptySchema,
  }),

  listBranches: defineEndpoint({
    method: 'GET',
    path: '/branches',
    summary: "The business's branches",
    access: 'business.manage',
    input: emptySchema,
    output: z.object({ items: z.array(branchSchema) }),
    topics: ['business'],
  }),

  updateBranch: defineEndpoint({
    method: 'PUT',
    path: '/branches/:branchId',
    summary: "Change a branch's name or address",
    access: 'business.manage',
    input: branchDetailsSchema.extend({ branchId: idSchema, version: versionSchema }),
    output: emptySchema,
  }),

  setBranchArchived: defineEndpoint({
    method: 'PUT',
    path: '/branches/:branchId/archived',
    summary: 'Archive a branch that has no stock and no work in progress, or restore one',
    access: 'business.manage',
    input: z.object({ branchId: idSchema, isArchived: z.boolean() }),
    output: emptySchema,
  }),
  createBranch: defineEndpoint({
    method: 'POST',
    path: '/branches',
    summary: 'Add a branch',
    access: 'business.manage',
    input: branchDetailsSchema.extend({ commandId: idSchema }),
    output: z.object({ id: idSchema }),
  }),
};
