import { z } from 'zod';
import {
  ENTRY_CATEGORIES,
  ENTRY_KINDS,
  ENTRY_METHODS,
  isCategoryOfKind,
} from '@persiana/domain/finance/entries';
import { INTERVALS } from '@persiana/domain/reports/intervals';
import { defineEndpoint } from './core/endpoint';
import {
  centavosSchema,
  createOptionalTextSchema,
  dateSchema,
  emptySchema,
  idSchema,
  positiveAmountSchema,
  timestampSchema,
} from './core/fields';
import { textFileSchema } from './core/files';
import { createPageSchema, cursorSchema } from './core/paging';
import { reportFiltersSchema } from './reports';

const entryShape = {
  kind: z.enum(ENTRY_KINDS),
  category: z.enum(ENTRY_CATEGORIES, 'Elegí una categoría.'),
  method: z.enum(ENTRY_METHODS),
  amount: positiveAmountSchema,
};

const newEntrySchema = z
  .object({
    ...entryShape,
    commandId: idSchema,
    branchId: idSchema,
    date: dateSchema,
    note: createOptionalTextSchema(200),
    registerId: idSchema.nullable().default(null).describe('The open register whose cash moves'),
  })
  .refine(({ category, kind }) => isCategoryOfKind(category, kind), {
    path: ['category'],
    message: 'Esa categoría no corresponde a este movimiento.',
  })
  .refine(({ registerId, method }) => registerId === null || method === 'cash', {
    path: ['method'],
    message: 'Por una caja solo se mueve efectivo.',
  });

const entrySchema = z.object({
  ...entryShape,
  id: idSchema,
  branchName: z.string(),
  userName: z.string(),
  note: z.string().nullable(),
  registerId: idSchema.nullable(),
  occurredAt: timestampSchema,
  isVoided: z.boolean(),
});

const flowSchema = z.object({ inflow: centavosSchema, outflow: centavosSchema });
const flowRowSchema = flowSchema.extend({ label: z.string() });

const cashFlowSchema = z.object({
  totals: flowSchema,
  intervals: z.array(flowRowSchema.extend({ from: dateSchema, to: dateSchema })),
  methods: z.array(flowRowSchema),
  concepts: z.array(flowRowSchema),
});

const cashFlowFiltersSchema = reportFiltersSchema.safeExtend({ interval: z.enum(INTERVALS) });

export type NewEntry = z.infer<typeof newEntrySchema>;
export type FinanceEntry = z.infer<typeof entrySchema>;
export type CashFlow = z.infer<typeof cashFlowSchema>;
export type FlowRow = z.infer<typeof flowRowSchema>;
export type CashFlowFilters = z.infer<typeof cashFlowFiltersSchema>;

export const financeApi = {
  createEntry: defineEndpoint({
    method: 'POST',
    path: '/finance/entries',
    summary: 'Record an expense, or an income that is not a sale',
    access: 'finance.manage',
    input: newEntrySchema,
    output: z.object({ id: idSchema }),
  }),

  voidEntry: defineEndpoint({
    method: 'POST',
    path: '/finance/entries/:entryId/void',
    summary: 'Void an entry and reverse its money',
    access: 'finance.manage',
    input: z.object({ commandId: idSchema, entryId: idSchema }),
    output: emptySchema,
  }),

  listEntries: defineEndpoint({
    method: 'GET',
    path: '/finance/entries',
    summary: 'Income and expense entries, newest first',
    access: 'finance.manage',
    input: reportFiltersSchema.safeExtend({ cursor: cursorSchema }),
    output: createPageSchema(entrySchema),
    topics: ['finance'],
  }),

  exportEntries: defineEndpoint({
    method: 'GET',
    path: '/finance/entries/export',
    summary: 'The entries that are not voided, as CSV',
    access: 'finance.manage',
    input: reportFiltersSchema,
    output: textFileSchema,
  }),

  getCashFlow: defineEndpoint({
    method: 'GET',
    path: '/finance/cash-flow',
    summary: 'Money that entered and left the business, by interval, method and concept',
    access: 'finance.manage',
    input: cashFlowFiltersSchema,
    output: cashFlowSchema,
    topics: ['registers'],
  }),

  exportCashFlow: defineEndpoint({
    method: 'GET',
    path: '/finance/cash-flow/export',
    summary: 'The cash flow per interval and method as CSV',
    access: 'finance.manage',
    input: cashFlowFiltersSchema,
    output: textFileSchema,
  }),
};
