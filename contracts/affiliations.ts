import { z } from 'zod';
import {
  normalizeSupplierCode,
  SUPPLIER_CODE_LENGTH,
} from '@persiana/domain/wholesale/supplierCode';
import { defineEndpoint } from './core/endpoint';
import {
  amountSchema,
  createOptionalTextSchema,
  createTextSchema,
  emptySchema,
  idSchema,
  searchTextSchema,
  versionSchema,
} from './core/fields';
import { createPageSchema, cursorSchema } from './core/paging';
import {
  affiliatedSupplierSchema,
  listedSupplierSchema,
  resellerSchema,
  supplierProfileSchema,
} from './wholesaleSchemas';

export const affiliationKeySchema = z.object({ affiliationId: idSchema });

export const affiliationEndpoints = {
  getSupplierProfile: defineEndpoint({
    method: 'GET',
    path: '/wholesale/profile',
    summary: "The business's own terms as a supplier, and how many requests await an answer",
    access: 'wholesale.manage',
    input: emptySchema,
    output: z.object({ profile: supplierProfileSchema.nullable(), pendingCount: z.int() }),
    topics: ['wholesale'],
  }),

  saveSupplierProfile: defineEndpoint({
    method: 'PUT',
    path: '/wholesale/profile',
    summary: 'Start selling wholesale, or change its terms',
    access: 'wholesale.manage',
    input: z.object({
      version: versionSchema.describe('0 for the first save'),
      name: createTextSchema(120),
      description: createOptionalTextSchema(200),
      branchId: idSchema.describe('Whose stock is offered, and whose inbox takes the orders'),
      minimumOrder: amountSchema.default(0),
      isListed: z.boolean().default(false),
      acceptsDropship: z.boolean().default(true),
    }),
    output: z.object({ code: z.string() }),
  }),

  searchListedSuppliers: defineEndpoint({
    method: 'GET',
    path: '/wholesale/directory',
    summary: 'Suppliers that have chosen to be listed, by name',
    access: 'wholesale.manage',
    input: z.object({ search: searchTextSchema, cursor: cursorSchema }),
    output: createPageSchema(listedSupplierSchema),
  }),

  requestAffiliation: defineEndpoint({
    method: 'POST',
    path: '/affiliations',
    summary: 'Ask the supplier with this code to be its reseller',
    access: 'wholesale.manage',
    input: z.object({
      commandId: idSchema,
      code: createTextSchema(40)
        .overwrite(normalizeSupplierCode)
        .length(SUPPLIER_CODE_LENGTH, 'El código tiene 8 letras y números, como ABCD-2345.'),
      message: createOptionalTextSchema(300),
    }),
    output: affiliationKeySchema,
  }),

  listResellers: defineEndpoint({
    method: 'GET',
    path: '/wholesale/resellers',
    summary: "The business's resellers, pending requests first",
    access: 'wholesale.manage',
    input: z.object({ cursor: cursorSchema }),
    output: createPageSchema(resellerSchema),
    topics: ['wholesale', 'customers'],
  }),

  listAffiliatedSuppliers: defineEndpoint({
    method: 'GET',
    path: '/wholesale/suppliers',
    summary: 'The suppliers that the business has asked to resell for, by name',
    access: 'wholesale.manage',
    input: z.object({ cursor: cursorSchema }),
    output: createPageSchema(affiliatedSupplierSchema),
    topics: ['wholesale'],
  }),

  getAffiliatedSupplier: defineEndpoint({
    method: 'GET',
    path: '/wholesale/suppliers/:affiliationId',
    summary: "A supplier's terms, and the business's account there",
    access: 'wholesale.manage',
    input: affiliationKeySchema,
    output: affiliatedSupplierSchema,
    topics: ['wholesale'],
  }),

  acceptAffiliation: defineEndpoint({
    method: 'PUT',
    path: '/affiliations/:affiliationId/terms',
    summary: 'Accept a request with these terms, or change those of an active reseller',
    access: 'wholesale.manage',
    input: affiliationKeySchema.extend({
      version: versionSchema,
      priceListId: idSchema.nullable().describe('Null for the retail list'),
      creditLimit: amountSchema.default(0),
    }),
    output: emptySchema,
  }),

  endAffiliation: defineEndpoint({
    method: 'POST',
    path: '/affiliations/:affiliationId/end',
    summary: 'Decline or withdraw a request, or end an affiliation from either side',
    access: 'wholesale.manage',
    input: affiliationKeySchema.extend({ commandId: idSchema }),
    output: emptySchema,
  }),
};
