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

const dashboardSchema = z.object({
  date: dateSchema,
  hasProducts: z.boolean(),
  branches: z.array(
    z.object({
      id: idSchema,
      name: z.string(),
      salesTotal: centavosSchema.describe("Only the user's own sales without reports.view"),
      ticketCount: z.int(),
      stockQuantity: thousandthsSchema,
      lowStockCount: z.int(),
      unreadOrderCount: z.int(),
    }),
  ),
  openRegisters: z.array(
    z.object({
      id: idSchema,
      branchId: idSchema,
      userName: z.string(),
      openedAt: timestampSchema,
      expectedCash: centavosSchema,
    }),
  ),
});

export type Dashboard = z.infer<typeof dashboardSchema>;

export const dashboardApi = {
  getDashboard: defineEndpoint({
    method: 'GET',
    path: '/dashboard',
    summary: "Today's figures for each of the user's branches",
    access: 'member',
    input: emptySchema,
    output: dashboardSchema,
    topics: ['business', 'catalog', 'sales', 'stock', 'registers', 'orders'],
  }),
};
