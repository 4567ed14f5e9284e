import { z } from 'zod';
import { FINDING_KINDS, REVIEW_STATUSES } from '@persiana/domain/pos/saleReview';
import { defineEndpoint } from './core/endpoint';
import {
  centavosSchema,
  emptySchema,
  idSchema,
  queryFlagSchema,
  timestampSchema,
} from './core/fields';
import { createPageSchema, cursorSchema } from './core/paging';

const saleReviewSchema = z.object({
  id: idSchema.describe('The id of the sale'),
  status: z.enum(REVIEW_STATUSES),
  findings: z.array(z.object({ kind: z.enum(FINDING_KINDS), message: z.string() })),
  soldAt: timestampSchema,
  total: centavosSchema,
  branchName: z.string(),
  cashierName: z.string(),
  resolverName: z.string().nullable(),
});

export type SaleReview = z.infer<typeof saleReviewSchema>;

export const offlineSalesApi = {
  listSaleReviews: defineEndpoint({
    method: 'GET',
    path: '/sale-reviews',
    summary: 'Handed-over sales that broke a rule, newest first',
    access: 'sales.override',
    input: z.object({ isResolved: queryFlagSchema.default(false), cursor: cursorSchema }),
    output: createPageSchema(saleReviewSchema),
    topics: ['offlineSales'],
  }),

  resolveSaleReview: defineEndpoint({
    method: 'POST',
    path: '/sale-reviews/:saleId/resolution',
    summary: 'Accept a sale, which invoices it if it was held, or reverse a held one',
    access: 'sales.override',
    input: z.object({
      commandId: idSchema,
      saleId: idSchema,
      status: z.enum(REVIEW_STATUSES).extract(['accepted', 'reversed']),
    }),
    output: emptySchema,
  }),
};
