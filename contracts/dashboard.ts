import { z } from 'zod';
import { defineEndpoint } from './core/endpoint';
import {
  centavosSchema,
  dateSchema,
  emptySchema,
  idSchema,
  thousandthsSchema,
  timestampSchema,
} from './core/fields';

export const ATTENTION_KINDS = [
  'saleReviews',
  'documents',
  'closedRegisters',
  'incomingTransfers',
  'transferDiscrepancies',
  'stockCounts',
  'overdueCustomers',
] as const;

export const FIRST_STEPS = ['products', 'sale', 'fiscalData'] as const;

const salesShape = {
  salesTotal: centavosSchema.describe(
    "Less the day's refunds. Only the user's own sales without reports.view",
  ),
  ticketCount: z.int(),
};

const dashboardSchema = z.object({
  date: dateSchema,
  branches: z.array(
    z.object({
      ...salesShape,
      id: idSchema,
      name: z.string(),
      profit: centavosSchema.nullable().describe('Null without reports.view'),
      stockQuantity: thousandthsSchema,
      lowStockCount: z.int(),
      unreadOrderCount: z.int(),
    }),
  ),
  recentDays: z
    .array(z.object({ ...salesShape, date: dateSchema }))
    .describe('From the same weekday of last week to today'),
  openRegisters: z.array(
    z.object({
      id: idSchema,
      branchName: z.string(),
      userName: z.string(),
      openedAt: timestampSchema,
      expectedCash: centavosSchema,
    }),
  ),
  attention: z.array(z.object({ kind: z.enum(ATTENTION_KINDS), count: z.int() })),
  pendingSteps: z.array(z.enum(FIRST_STEPS)).describe('Empty except for an administrator'),
});

export type Dashboard = z.infer<typeof dashboardSchema>;
export type AttentionKind = (typeof ATTENTION_KINDS)[number];
export type FirstStep = (typeof FIRST_STEPS)[number];

export const dashboardApi = {
  getDashboard: defineEndpoint({
    method: 'GET',
    path: '/dashboard',
    summary: "Today's figures for each of the user's branches, and what needs their attention",
    access: 'member',
    input: emptySchema,
    output: dashboardSchema,
    topics: [
      'business',
      'catalog',
      'sales',
      'stock',
      'stockAlerts',
      'stockCounts',
      'transfers',
      'registers',
      'orders',
      'documents',
      'customers',
      'offlineSales',
    ],
  }),
};
