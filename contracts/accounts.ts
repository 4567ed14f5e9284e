import { z } from 'zod';
import { DEBT_AGES } from '@persiana/domain/accounts/debtAges';
import { ACCOUNT_ENTRY_REASONS, COLLECTION_METHODS } from '@persiana/domain/accounts/entries';
import { defineEndpoint } from './core/endpoint';
import {
  allowBlank,
  centavosSchema,
  createOptionalTextSchema,
  createTextSchema,
  dateSchema,
  emailSchema,
  emptySchema,
  idSchema,
  positiveAmountSchema,
  queryFlagSchema,
  timestampSchema,
  versionSchema,
} from './core/fields';
import { createPageSchema, cursorSchema } from './core/paging';
import { periodSchema } from './core/period';
import { accountTermsSchema, customerSummarySchema } from './customers';
import { documentSummarySchema } from './documentSchemas';

const accountEntrySchema = z.object({
  id: idSchema,
  reason: z.enum(ACCOUNT_ENTRY_REASONS),
  amount: centavosSchema.describe('Centavos: positive for a charge, negative for a payment'),
  balance: centavosSchema.describe('The running balance, this entry included'),
  dueDate: dateSchema.nullable(),
  unpaidAmount: centavosSchema.describe('What is still owed of a charge'),
  note: z.string().nullable(),
  document: documentSummarySchema
    .pick({ kind: true, letter: true, posNumber: true, number: true })
    .nullable()
    .describe('The authorized invoice or note behind the entry'),
  occurredAt: timestampSchema,
  referenceId: idSchema.nullable().describe("Null, as is saleId, outside the user's branches"),
  saleId: idSchema.nullable(),
});

const collectionSchema = z.object({
  id: idSchema,
  number: z.int(),
  branchId: idSchema,
  customer: customerSummarySchema,
  method: z.enum(COLLECTION_METHODS),
  amount: centavosSchema,
  reference: z.string().nullable(),
  balanceAfter: centavosSchema,
  collectedAt: timestampSchema,
  isVoided: z.boolean(),
});

const statementSchema = z.object({
  customer: customerSummarySchema,
  from: dateSchema,
  to: dateSchema,
  openingBalance: centavosSchema,
  entries: z.array(
    accountEntrySchema.pick({
      id: true,
      reason: true,
      amount: true,
      balance: true,
      dueDate: true,
      note: true,
      document: true,
      occurredAt: true,
    }),
  ),
  closingBalance: centavosSchema,
});

const amountsByAgeSchema = z.partialRecord(z.enum(DEBT_AGES), centavosSchema);

const debtorSchema = z.object({
  id: idSchema,
  name: z.string(),
  phone: z.string().nullable(),
  balance: centavosSchema,
  overdueDays: z.int().describe('Of the oldest unpaid charge; 0 when none is overdue'),
  amounts: amountsByAgeSchema,
});

export type AccountEntry = z.infer<typeof accountEntrySchema>;
export type CollectionDetail = z.infer<typeof collectionSchema>;
export type AccountStatement = z.infer<typeof statementSchema>;
export type Debtor = z.infer<typeof debtorSchema>;

const statementInputSchema = periodSchema.safeExtend({ customerId: idSchema });

export const accountsApi = {
  listAccountEntries: defineEndpoint({
    method: 'GET',
    path: '/customers/:customerId/entries',
    summary: "A customer's ledger with its running balance, newest first",
    access: 'customers.view',
    input: z.object({ customerId: idSchema, cursor: cursorSchema }),
    output: createPageSchema(accountEntrySchema),
    topics: ['customers'],
  }),

  setAccountTerms: defineEndpoint({
    method: 'PUT',
    path: '/customers/:customerId/terms',
    summary: "Set a customer's credit limit, payment term and price list",
    access: 'accounts.manage',
    input: accountTermsSchema.extend({ customerId: idSchema, version: versionSchema }),
    output: emptySchema,
  }),

  adjustAccount: defineEndpoint({
    method: 'POST',
    path: '/customers/:customerId/adjustments',
    summary: 'Post an opening balance or a correction. It moves no money',
    access: 'accounts.manage',
    input: z.object({
      commandId: idSchema,
      customerId: idSchema,
      kind: z.enum(['charge', 'payment']),
      amount: positiveAmountSchema,
      note: createTextSchema(120),
      dueDate: allowBlank(dateSchema).describe('Of a charge. The payment term applies if null'),
    }),
    output: emptySchema,
  }),

  collectPayment: defineEndpoint({
    method: 'POST',
    path: '/collections',
    summary: "Record a payment on account. Cash and cards need the user's register to be open",
    access: 'accounts.collect',
    input: z.object({
      commandId: idSchema,
      branchId: idSchema,
      customerId: idSchema,
      method: z.enum(COLLECTION_METHODS),
      amount: positiveAmountSchema,
      reference: createOptionalTextSchema(60),
    }),
    output: z.object({ id: idSchema }),
  }),

  getCollection: defineEndpoint({
    method: 'GET',
    path: '/collections/:collectionId',
    summary: 'The receipt of a payment on account',
    access: 'customers.view',
    input: z.object({ collectionId: idSchema }),
    output: collectionSchema,
    topics: ['customers'],
  }),

  voidCollection: defineEndpoint({
    method: 'POST',
    path: '/collections/:collectionId/void',
    summary: 'Reverse a payment on account: the money leaves and the debt returns',
    access: 'accounts.manage',
    input: z.object({ commandId: idSchema, collectionId: idSchema }),
    output: emptySchema,
  }),

  getStatement: defineEndpoint({
    method: 'GET',
    path: '/customers/:customerId/statement',
    summary: "A customer's statement for a period",
    access: 'customers.view',
    input: statementInputSchema,
    output: statementSchema,
    topics: ['customers'],
  }),

  emailStatement: defineEndpoint({
    method: 'POST',
    path: '/customers/:customerId/statement/email',
    summary: "Email a customer's statement for a period",
    access: 'accounts.collect',
    input: statementInputSchema.safeExtend({ branchId: idSchema, email: emailSchema }),
    output: emptySchema,
  }),

  getDebtSummary: defineEndpoint({
    method: 'GET',
    path: '/debtors/summary',
    summary: 'What all customers owe, by days past due',
    access: 'customers.view',
    input: emptySchema,
    output: z.object({ amounts: amountsByAgeSchema }),
    topics: ['customers'],
  }),

  listDebtors: defineEndpoint({
    method: 'GET',
    path: '/debtors',
    summary: 'Customers who owe, largest balance first, with their debt by days past due',
    access: 'customers.view',
    input: z.object({
      age: z.enum(DEBT_AGES).optional(),
      isOverdue: queryFlagSchema.default(false),
      cursor: cursorSchema,
    }),
    output: createPageSchema(debtorSchema),
    topics: ['customers'],
  }),
};
