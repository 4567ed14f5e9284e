import { z } from 'zod';
import { FULL_RATE } from '@persiana/domain/numbers/rate';
import {
  REPRICING_METHODS,
  ROUNDING_MODES,
  ROUNDING_STEPS,
} from '@persiana/domain/pricing/repricing';
import { defineEndpoint } from './core/endpoint';
import { centavosSchema, idSchema, timestampSchema } from './core/fields';
import { createPageSchema, cursorSchema } from './core/paging';
import { adjustmentRateSchema } from './priceLists';
import { productSelectionSchema } from './productSchemas';

const BULK_TIMEOUT_MS = 120_000;

const ruleSchema = z
  .object({
    method: z.enum(REPRICING_METHODS),
    rate: adjustmentRateSchema
      .min(0, 'El porcentaje no puede ser negativo.')
      .describe('Basis points'),
    roundingStep: z.literal(ROUNDING_STEPS).default(1).describe('Centavos'),
    roundingMode: z.enum(ROUNDING_MODES).default('up'),
  })
  .refine(({ method, rate }) => method !== 'lower' || rate < FULL_RATE, {
    path: ['rate'],
    message: 'La baja tiene que ser menor que el 100 %.',
  });

export const repricingRequestSchema = z.object({
  selection: productSelectionSchema.default({}),
  priceListId: idSchema.nullable().default(null).describe('Null is the retail list'),
  includesOtherLists: z
    .boolean()
    .default(false)
    .describe('A percentage on the retail list also changes own prices in other lists'),
  rule: ruleSchema,
});

const previewSchema = z.object({
  changeCount: z.int(),
  loweredCount: z.int(),
  belowCostCount: z.int(),
  missingCostCount: z.int(),
  excessiveRoundingCount: z.int(),
  firstChanges: z.array(
    z.object({
      name: z.string(),
      priceListName: z.string(),
      previousPrice: centavosSchema,
      price: centavosSchema,
    }),
  ),
  checksum: z.string(),
});

const repricingSchema = z.object({
  id: idSchema,
  rule: ruleSchema,
  priceListName: z.string(),
  groupNames: z.array(z.string()),
  changeCount: z.int(),
  userName: z.string(),
  appliedAt: timestampSchema,
  undoneAt: timestampSchema.nullable(),
});

export type RepricingRequest = z.infer<typeof repricingRequestSchema>;
export type RepricingPreview = z.infer<typeof previewSchema>;
export type Repricing = z.infer<typeof repricingSchema>;

export const repricingsApi = {
  listRepricings: defineEndpoint({
    method: 'GET',
    path: '/repricings',
    summary: 'Bulk price changes, newest first',
    access: 'prices.edit',
    input: z.object({ cursor: cursorSchema }),
    output: createPageSchema(repricingSchema),
    topics: ['catalog'],
  }),

  previewRepricing: defineEndpoint({
    method: 'POST',
    path: '/repricings/preview',
    summary: 'What a bulk price change would do. Nothing is saved.',
    access: 'prices.edit',
    input: repricingRequestSchema,
    output: previewSchema,
    timeoutMs: BULK_TIMEOUT_MS,
  }),

  applyRepricing: defineEndpoint({
    method: 'POST',
    path: '/repricings',
    summary: "Apply a previewed change. A 409 if the result would differ from the preview's.",
    access: 'prices.edit',
    input: repricingRequestSchema.extend({ commandId: idSchema, checksum: z.string().max(64) }),
    output: z.object({ id: idSchema, changeCount: z.int() }),
    timeoutMs: BULK_TIMEOUT_MS,
  }),

  undoRepricing: defineEndpoint({
    method: 'POST',
    path: '/repricings/:repricingId/undo',
    summary: 'Restore the previous prices, except those that were changed again since',
    access: 'prices.edit',
    input: z.object({ commandId: idSchema, repricingId: idSchema }),
    output: z.object({ restoredCount: z.int(), skippedCount: z.int() }),
    timeoutMs: BULK_TIMEOUT_MS,
  }),
};
