import { z } from 'zod';
import { COUNT_STATUSES } from '@persiana/domain/stockCounts/countStatus';
import { defineEndpoint } from './core/endpoint';
import {
  centavosSchema,
  emptySchema,
  idSchema,
  quantitySchema,
  queryFlagSchema,
  thousandthsSchema,
  timestampSchema,
} from './core/fields';
import { createPageSchema, cursorSchema } from './core/paging';
import { stockItemShape } from './stock';

const countCommandSchema = z.object({ commandId: idSchema, countId: idSchema });

const countEntrySchema = countCommandSchema.extend({
  variantId: idSchema,
  mode: z.enum(['add', 'replace']),
  quantity: quantitySchema,
  countedAt: timestampSchema.optional().describe('For an entry that waited on the device'),
});

const countSummarySchema = z.object({
  id: idSchema,
  branchId: idSchema,
  branchName: z.string(),
  status: z.enum(COUNT_STATUSES),
  startedByName: z.string(),
  startedAt: timestampSchema,
  approvedByName: z.string().nullable(),
  approvedAt: timestampSchema.nullable(),
  lineCount: z.int(),
  differenceCount: z.int(),
});

const countDetailSchema = countSummarySchema.extend({
  differenceCost: centavosSchema.nullable().describe('Null for a role that may not see costs'),
});

const countLineSchema = z.object({
  id: idSchema,
  ...stockItemShape,
  counted: thousandthsSchema,
  expected: thousandthsSchema.describe('The quantity on hand when the variant was counted'),
  countedAt: timestampSchema,
});

const MAX_OVERLAP_DECISIONS = 2000;

const countOverlapSchema = countLineSchema.omit({ id: true, countedAt: true }).extend({
  lineId: idSchema,
  onHand: thousandthsSchema,
  manualChange: thousandthsSchema.describe('Signed total of the movements entered since counting'),
});

const overlapDecisionSchema = countOverlapSchema.pick({ lineId: true, manualChange: true }).extend({
  isSameDifference: z
    .boolean('Elegí una opción.')
    .describe('The movements recorded what the count found, so it is not applied again'),
});

export type CountOverlap = z.infer<typeof countOverlapSchema>;
export type OverlapDecision = z.infer<typeof overlapDecisionSchema>;
export type CountEntryCommand = z.infer<typeof countEntrySchema>;
export type CountSummary = z.infer<typeof countSummarySchema>;
export type CountDetail = z.infer<typeof countDetailSchema>;
export type CountLine = z.infer<typeof countLineSchema>;

export const stockCountsApi = {
  listStockCounts: defineEndpoint({
    method: 'GET',
    path: '/stock-counts',
    summary: "The counts of the user's branches, newest first",
    access: 'stock.count',
    input: z.object({ cursor: cursorSchema }),
    output: createPageSchema(countSummarySchema),
    topics: ['stockCounts'],
  }),

  getStockCount: defineEndpoint({
    method: 'GET',
    path: '/stock-counts/:countId',
    summary: 'A count with its totals',
    access: 'stock.count',
    input: z.object({ countId: idSchema }),
    output: countDetailSchema,
    topics: ['stockCounts'],
  }),

  listCountLines: defineEndpoint({
    method: 'GET',
    path: '/stock-counts/:countId/lines',
    summary: "A count's lines, last counted first",
    access: 'stock.count',
    input: z.object({
      countId: idSchema,
      hasDifference: queryFlagSchema.optional(),
      cursor: cursorSchema,
    }),
    output: createPageSchema(countLineSchema),
    topics: ['stockCounts'],
  }),

  listCountOverlaps: defineEndpoint({
    method: 'GET',
    path: '/stock-counts/:countId/overlaps',
    summary:
      'The differences that a later adjustment, receipt, transfer or import may have recorded',
    access: 'stock.manage',
    input: z.object({ countId: idSchema }),
    output: z.object({ items: z.array(countOverlapSchema) }),
    topics: ['stockCounts', 'stock'],
  }),

  startStockCount: defineEndpoint({
    method: 'POST',
    path: '/stock-counts',
    summary: 'Start a count at a branch, or join the one that is unfinished there',
    access: 'stock.count',
    input: z.object({ commandId: idSchema, branchId: idSchema }),
    output: z.object({ id: idSchema }),
  }),

  recordCountedQuantity: defineEndpoint({
    method: 'POST',
    path: '/stock-counts/:countId/lines',
    summary: "Add to a variant's counted quantity, or replace it with a recount",
    access: 'stock.count',
    input: countEntrySchema,
    output: emptySchema,
  }),

  removeCountLine: defineEndpoint({
    method: 'DELETE',
    path: '/stock-counts/:countId/lines/:lineId',
    summary: 'Leave a variant out of a count',
    access: 'stock.count',
    input: countCommandSchema.extend({ lineId: idSchema }),
    output: emptySchema,
  }),

  submitStockCount: defineEndpoint({
    method: 'POST',
    path: '/stock-counts/:countId/submit',
    summary: 'Hand a count in for approval',
    access: 'stock.count',
    input: countCommandSchema.extend({
      isComplete: z.boolean().default(false).describe('Takes uncounted variants in stock as zero'),
    }),
    output: emptySchema,
  }),

  reviewStockCount: defineEndpoint({
    method: 'POST',
    path: '/stock-counts/:countId/review',
    summary: 'Approve a count and apply its differences, send it back to counting, or cancel it',
    access: 'stock.manage',
    input: countCommandSchema.extend({
      status: z.enum(['approved', 'counting', 'cancelled']),
      decisions: z
        .array(overlapDecisionSchema)
        .max(MAX_OVERLAP_DECISIONS)
        .default([])
        .describe('An approval needs one for each overlap'),
    }),
    output: emptySchema,
  }),
};
