import { z } from 'zod';
import { FULL_RATE } from '@persiana/domain/numbers/rate';
import { MAX_PRICE_LIST_NAME_LENGTH, PRICE_LIST_KINDS } from '@persiana/domain/pricing/priceLists';
import { defineEndpoint } from './core/endpoint';
import { createTextSchema, emptySchema, idSchema, versionSchema } from './core/fields';

export const adjustmentRateSchema = z
  .int()
  .describe('Basis points added to a price; negative lowers it')
  .gt(-FULL_RATE, 'La baja tiene que ser menor que el 100 %.')
  .max(10 * FULL_RATE, 'El porcentaje no puede superar el 1.000 %.');

const priceListSchema = z.object({
  id: idSchema,
  name: z.string(),
  kind: z.enum(PRICE_LIST_KINDS),
  baseListId: idSchema.nullable(),
  adjustmentRate: adjustmentRateSchema,
  isForCounter: z.boolean().describe('A cashier may pick this list with no override'),
  version: versionSchema,
});

export const priceListDefinitionSchema = z.object({
  name: createTextSchema(MAX_PRICE_LIST_NAME_LENGTH),
  kind: z.enum(PRICE_LIST_KINDS).exclude(['retail']).default('custom'),
  baseListId: idSchema.nullable().default(null).describe('Null is the retail list'),
  adjustmentRate: adjustmentRateSchema.default(0),
  isForCounter: z.boolean().default(false),
});

export type PriceList = z.infer<typeof priceListSchema>;
export type PriceListDefinition = z.infer<typeof priceListDefinitionSchema>;

export const priceListsApi = {
  listPriceLists: defineEndpoint({
    method: 'GET',
    path: '/price-lists',
    summary: 'The price lists in use, retail first',
    access: 'products.view',
    input: z.object({}),
    output: z.object({ items: z.array(priceListSchema) }),
    topics: ['catalog'],
  }),

  createPriceList: defineEndpoint({
    method: 'POST',
    path: '/price-lists',
    summary: 'Add a list. Variants with no price of their own in it follow its base list.',
    access: 'prices.edit',
    input: priceListDefinitionSchema.extend({ commandId: idSchema }),
    output: z.object({ id: idSchema }),
  }),

  updatePriceList: defineEndpoint({
    method: 'PUT',
    path: '/price-lists/:priceListId',
    summary: 'Change a list other than the retail one',
    access: 'prices.edit',
    input: priceListDefinitionSchema.extend({
      commandId: idSchema,
      priceListId: idSchema,
      version: versionSchema,
    }),
    output: emptySchema,
  }),

  archivePriceList: defineEndpoint({
    method: 'DELETE',
    path: '/price-lists/:priceListId',
    summary: 'Archive a list. Whoever had it pays retail prices.',
    access: 'prices.edit',
    input: z.object({ commandId: idSchema, priceListId: idSchema }),
    output: emptySchema,
  }),
};
