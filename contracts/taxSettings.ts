import { z } from 'zod';
import { BUYER_VAT_CONDITIONS, SELLER_VAT_CONDITIONS } from '@persiana/domain/tax/vatCondition';
import { posNumberSchema } from './business';
import { defineEndpoint } from './core/endpoint';
import {
  createOptionalTextSchema,
  cuitSchema,
  dateSchema,
  emptySchema,
  idSchema,
  positiveAmountSchema,
  versionSchema,
} from './core/fields';

export const REGULATION_SWITCHES = ['issuesAToMonotributo', 'showsVatTransparency'] as const;

export const taxpayerSchema = z.object({
  name: z.string(),
  vatCondition: z.enum(BUYER_VAT_CONDITIONS),
  address: z.string().nullable(),
});

export type Taxpayer = z.infer<typeof taxpayerSchema>;

const taxSettingsSchema = z
  .object({
    version: versionSchema,
    legalName: createOptionalTextSchema(120),
    fiscalAddress: createOptionalTextSchema(200),
    cuit: cuitSchema,
    vatCondition: z.enum(SELLER_VAT_CONDITIONS),
    grossIncomeNumber: createOptionalTextSchema(30),
    activityStartDate: dateSchema.nullable(),
    logoImageId: idSchema.nullable(),
    posNumber: posNumberSchema,
    branches: z.array(z.object({ id: idSchema, posNumber: posNumberSchema.nullable() })).max(500),
    issuesAToMonotributo: z.boolean().nullable(),
    showsVatTransparency: z.boolean().nullable(),
    identificationThreshold: positiveAmountSchema,
  })
  .superRefine((settings, context) => {
    if (settings.vatCondition !== 'RI') return;
    for (const name of REGULATION_SWITCHES) {
      if (settings[name] !== null) continue;
      context.addIssue({ code: 'custom', path: [name], message: 'Respondé sí o no.' });
    }
  });

export const taxSettingsApi = {
  updateTaxSettings: defineEndpoint({
    method: 'PUT',
    path: '/tax-settings',
    summary: "Change the business's fiscal data, its points of sale and the regulation switches",
    access: 'business.manage',
    input: taxSettingsSchema,
    output: emptySchema,
  }),

  testTaxConnection: defineEndpoint({
    method: 'POST',
    path: '/tax-settings/connection-test',
    summary: 'Call the tax authority and, if it answers, send the pending documents now',
    access: 'business.manage',
    input: emptySchema,
    output: z.object({
      problem: z.string().nullable().describe('Null when the authority answered'),
    }),
  }),

  lookupTaxId: defineEndpoint({
    method: 'GET',
    path: '/taxpayers/:cuit',
    summary: 'The name and VAT condition that the tax authority has for a CUIT',
    access: 'customers.edit',
    input: z.object({ cuit: cuitSchema }),
    output: z.discriminatedUnion('status', [
      z.object({ status: z.literal('found'), taxpayer: taxpayerSchema }),
      z.object({ status: z.enum(['unknown', 'unavailable', 'notConnected']) }),
    ]),
  }),
};
