import { uniq } from 'es-toolkit';
import { z } from 'zod';
import { DEFAULT_PAYMENT_TERM_DAYS } from '@persiana/domain/accounts/entries';
import { normalizeDni } from '@persiana/domain/customers/identifiers';
import {
  MAX_CUSTOMER_NOTES_LENGTH,
  MAX_CUSTOMER_TAGS,
} from '@persiana/domain/customers/mergeProfiles';
import { SALE_CHANNELS } from '@persiana/domain/sales/channels';
import { BUYER_VAT_CONDITIONS } from '@persiana/domain/tax/vatCondition';
import { defineEndpoint } from './core/endpoint';
import {
  allowBlank,
  amountSchema,
  centavosSchema,
  createOptionalTextSchema,
  createTextSchema,
  cuitSchema,
  emailSchema,
  emptySchema,
  idSchema,
  queryFlagSchema,
  searchTextSchema,
  timestampSchema,
  versionSchema,
} from './core/fields';
import { createChangeFeedSchema, createPageSchema, cursorSchema } from './core/paging';
import { overrideIdSchema } from './overrides';

/** How far back a return without a receipt can find its sale at another branch. */
export const RETURNABLE_PURCHASE_DAYS = 90;

export const dniSchema = z
  .string()
  .overwrite(normalizeDni)
  .regex(/^\d{6,8}$/, 'El DNI tiene entre 6 y 8 dígitos.');

export const phoneSchema = z
  .string()
  .max(30)
  .regex(
    /^[\s(+]*(\d[\s().-]*){6,15}$/,
    'Escribí el teléfono con su código de área, como 341 555-1234.',
  );

export const tagSchema = createTextSchema(30)
  .toLowerCase()
  .regex(/^[^,;]*$/, 'Una etiqueta no lleva comas.');

export const tagsSchema = z.array(tagSchema).max(MAX_CUSTOMER_TAGS).overwrite(uniq);

export const paymentTermSchema = z.int().min(0).max(365).describe('Days');

export const customerDetailsSchema = z
  .object({
    name: createTextSchema(120),
    cuit: allowBlank(cuitSchema),
    dni: allowBlank(dniSchema),
    vatCondition: z.enum(BUYER_VAT_CONDITIONS).default('FinalConsumer'),
    address: createOptionalTextSchema(200),
    email: allowBlank(emailSchema),
    phone: allowBlank(phoneSchema),
    hasOptedIn: z.boolean().default(false),
    tags: tagsSchema.default([]),
    notes: createOptionalTextSchema(MAX_CUSTOMER_NOTES_LENGTH),
  })
  .refine(({ vatCondition, cuit }) => vatCondition === 'FinalConsumer' || cuit !== null, {
    path: ['cuit'],
    message: 'Con esa condición frente al IVA hace falta el CUIT.',
  });

export const accountTermsSchema = z.object({
  creditLimit: amountSchema.default(0),
  paymentTermDays: paymentTermSchema.default(DEFAULT_PAYMENT_TERM_DAYS),
  priceListId: idSchema.nullable().default(null),
});

export const customerSummarySchema = z.object({
  id: idSchema,
  name: z.string(),
  cuit: z.string().nullable(),
  dni: z.string().nullable(),
  vatCondition: z.enum(BUYER_VAT_CONDITIONS),
  address: z.string().nullable(),
  email: z.string().nullable(),
  phone: z.string().nullable(),
  priceListId: idSchema.nullable(),
  creditLimit: centavosSchema,
  balance: centavosSchema.describe("Centavos owed; negative when in the customer's favour"),
  isArchived: z.boolean(),
});

const customerProfileSchema = customerSummarySchema.extend({
  hasOptedIn: z.boolean(),
  unsubscribedAt: timestampSchema.nullable(),
  tags: z.array(z.string()),
  notes: z.string().nullable(),
  paymentTermDays: z.int(),
  priceListName: z.string().nullable(),
  overdueAmount: centavosSchema,
  purchaseCount: z.int().describe("At the user's branches, as is amountSpent"),
  amountSpent: centavosSchema,
  hasOtherBranches: z
    .boolean()
    .describe("Whether the business has a branch that is not the user's"),
  mergedInto: z.object({ id: idSchema, name: z.string() }).nullable(),
  version: versionSchema,
});

const purchaseSchema = z.object({
  id: idSchema.describe('The id of the sale'),
  soldAt: timestampSchema,
  channel: z.enum(SALE_CHANNELS),
  branchName: z.string(),
  lineNames: z.array(z.string()).describe('The first three'),
  total: centavosSchema,
  refundedTotal: centavosSchema,
  isCancelled: z.boolean(),
});

const duplicateSchema = customerSummarySchema.extend({
  matchedField: z.enum(['cuit', 'dni', 'email', 'phone', 'name']),
});

export type CustomerDetails = z.infer<typeof customerDetailsSchema>;
export type AccountTerms = z.infer<typeof accountTermsSchema>;
export type CustomerSummary = z.infer<typeof customerSummarySchema>;
export type CustomerProfile = z.infer<typeof customerProfileSchema>;
export type CustomerPurchase = z.infer<typeof purchaseSchema>;
export type DuplicateCustomer = z.infer<typeof duplicateSchema>;

export const newCustomerSchema = customerDetailsSchema.safeExtend({
  terms: accountTermsSchema.optional().describe('Needs the accounts.manage permission'),
});

export const customersApi = {
  listCustomers: defineEndpoint({
    method: 'GET',
    path: '/customers',
    summary: 'Customers by name, searched by name, CUIT, DNI, phone or email',
    access: 'customers.view',
    input: z.object({
      search: searchTextSchema,
      tag: tagSchema.optional(),
      isArchived: queryFlagSchema.default(false),
      cursor: cursorSchema,
    }),
    output: createPageSchema(customerSummarySchema),
    topics: ['customers'],
  }),

  listCustomerChanges: defineEndpoint({
    method: 'GET',
    path: '/sync/customers',
    summary: 'Customers changed since a cursor, archived ones included; all of them with no cursor',
    access: 'customers.view',
    input: z.object({ cursor: cursorSchema }),
    output: createChangeFeedSchema(customerSummarySchema),
    topics: ['customers'],
  }),

  listCustomerTags: defineEndpoint({
    method: 'GET',
    path: '/customers/tags',
    summary: 'The tags in use',
    access: 'customers.view',
    input: emptySchema,
    output: z.object({ tags: z.array(z.string()) }),
    topics: ['customers'],
  }),

  listDuplicateCustomers: defineEndpoint({
    method: 'POST',
    path: '/customers/duplicates',
    summary: 'Up to three customers who share an identifier with the one being typed',
    access: 'customers.view',
    input: z.object({
      name: createOptionalTextSchema(120),
      cuit: createOptionalTextSchema(30),
      dni: createOptionalTextSchema(30),
      email: createOptionalTextSchema(254),
      phone: createOptionalTextSchema(30),
    }),
    output: z.object({ items: z.array(duplicateSchema) }),
  }),

  getCustomer: defineEndpoint({
    method: 'GET',
    path: '/customers/:customerId',
    summary: "A customer's profile",
    access: 'customers.view',
    input: z.object({ customerId: idSchema }),
    output: customerProfileSchema,
    topics: ['customers', 'sales'],
  }),

  listCustomerPurchases: defineEndpoint({
    method: 'GET',
    path: '/customers/:customerId/purchases',
    summary: "A customer's purchases from every channel, at the user's branches",
    access: 'customers.view',
    input: z.object({ customerId: idSchema, cursor: cursorSchema }),
    output: createPageSchema(purchaseSchema),
    topics: ['sales'],
  }),

  findReturnablePurchases: defineEndpoint({
    method: 'POST',
    path: '/customers/:customerId/returnable-purchases',
    summary:
      "A customer's recent purchases at other branches, for a return. Needs a manager, and is audited",
    access: 'sales.create',
    input: z.object({
      customerId: idSchema,
      branchId: idSchema.describe('The branch that would take the return'),
      overrideId: overrideIdSchema,
    }),
    output: z.object({ items: z.array(purchaseSchema) }),
  }),

  mergeCustomers: defineEndpoint({
    method: 'POST',
    path: '/customers/:customerId/merges',
    summary: "Move a duplicate's balance and history to this customer, and archive it for good",
    access: 'accounts.manage',
    input: z
      .object({ commandId: idSchema, customerId: idSchema, duplicateId: idSchema })
      .refine(({ customerId, duplicateId }) => customerId !== duplicateId, {
        path: ['duplicateId'],
        message: 'Elegí dos clientes distintos.',
      }),
    output: emptySchema,
  }),

  createCustomer: defineEndpoint({
    method: 'POST',
    path: '/customers',
    summary: 'Add a customer',
    access: 'customers.edit',
    input: newCustomerSchema.safeExtend({ commandId: idSchema }),
    output: customerSummarySchema,
  }),

  updateCustomer: defineEndpoint({
    method: 'PUT',
    path: '/customers/:customerId',
    summary: "Replace a customer's details. Credit terms are left as they are",
    access: 'customers.edit',
    input: customerDetailsSchema.safeExtend({ customerId: idSchema, version: versionSchema }),
    output: customerSummarySchema,
  }),

  setCustomerArchived: defineEndpoint({
    method: 'PUT',
    path: '/customers/:customerId/archived',
    summary: 'Archive a customer whose balance is zero, or restore one',
    access: 'accounts.manage',
    input: z.object({ customerId: idSchema, isArchived: z.boolean() }),
    output: emptySchema,
  }),
};
