import { z } from 'zod';
import { BUYER_VAT_CONDITIONS } from '@persiana/domain/tax/vatCondition';
import { MAX_AMOUNT } from '@persiana/domain/numbers/money';
import { defineEndpoint } from './core/endpoint';
import {
  allowBlank,
  amountSchema,
  centavosSchema,
  createOptionalTextSchema,
  dateSchema,
  emptySchema,
  idSchema,
} from './core/fields';
import { textFileSchema } from './core/files';
import { customerDetailsSchema, paymentTermSchema, tagsSchema } from './customers';

export const CUSTOMER_IMPORT_BATCH_SIZE = 1000;

const { name, cuit, dni, address, email, phone, notes } = customerDetailsSchema.shape;

/** A null field is a blank cell: an existing customer keeps that value. */
export const importedCustomerSchema = z
  .object({
    row: z.int32().min(1),
    name,
    cuit,
    dni,
    address,
    email,
    phone,
    notes,
    vatCondition: z.enum(BUYER_VAT_CONDITIONS).nullable().default(null),
    tags: tagsSchema.nullable().default(null),
    hasOptedIn: z.boolean().nullable().default(null),
    creditLimit: amountSchema.nullable().default(null),
    paymentTermDays: paymentTermSchema.nullable().default(null),
    priceListName: createOptionalTextSchema(120),
    balance: centavosSchema.min(-MAX_AMOUNT).max(MAX_AMOUNT).nullable().default(null),
    dueDate: allowBlank(dateSchema),
  })
  .refine((row) => (row.vatCondition ?? 'FinalConsumer') === 'FinalConsumer' || row.cuit !== null, {
    path: ['cuit'],
    message: 'La condición de IVA necesita un CUIT.',
  });

const importResultSchema = z.object({
  createdCount: z.int(),
  updatedCount: z.int(),
  unchangedCount: z.int(),
  postedBalance: centavosSchema.describe('The sum of the opening balances that were posted'),
  warnings: z.array(z.object({ row: z.int(), name: z.string(), reason: z.string() })),
});

export type ImportedCustomer = z.infer<typeof importedCustomerSchema>;
export type CustomerImportResult = z.infer<typeof importResultSchema>;

export const customerImportApi = {
  importCustomers: defineEndpoint({
    method: 'POST',
    path: '/customers/import',
    summary:
      'Create or update a batch of customers. A balance opens only an account with no entries',
    access: 'accounts.manage',
    input: z.object({
      commandId: idSchema,
      customers: z.array(importedCustomerSchema).min(1).max(CUSTOMER_IMPORT_BATCH_SIZE),
    }),
    output: importResultSchema,
    maxBodyBytes: 8 * 1024 * 1024,
  }),

  exportCustomers: defineEndpoint({
    method: 'GET',
    path: '/customers/export',
    summary: 'The active customers as CSV, in the format that the import reads',
    access: 'accounts.manage',
    input: emptySchema,
    output: textFileSchema,
    timeoutMs: 60_000,
  }),
};
