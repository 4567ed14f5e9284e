import { z } from 'zod';
import { UNITS } from '@persiana/domain/catalog/units';
import { SALE_GROUPINGS } from '@persiana/domain/reports/groupings';
import { countDays } from '@persiana/domain/reports/intervals';
import { defineEndpoint } from './core/endpoint';
import { centavosSchema, dateSchema, idSchema, thousandthsSchema } from './core/fields';
import { textFileSchema } from './core/files';
import { createPageSchema, cursorSchema } from './core/paging';
import { periodSchema } from './core/period';

const MAX_DAY_COUNT = 731;

export const reportFiltersSchema = periodSchema
  .safeExtend({ branchId: idSchema.optional() })
  .refine((period) => countDays(period) <= MAX_DAY_COUNT, {
    path: ['from'],
    message: 'Elegí un período de hasta dos años.',
  });

const saleFiguresSchema = z.object({
  saleCount: z.int(),
  sold: centavosSchema,
  refunded: centavosSchema.describe('Returns and cancellations made in the period'),
  total: centavosSchema.describe('Sold less refunded'),
});

const salesRowSchema = saleFiguresSchema.extend({
  key: z.string().describe("The date, hour, id or name that the row's sales share"),
  label: z.string(),
  from: dateSchema,
  to: dateSchema,
  saleCount: z.int().nullable().describe('Null where one sale can be in several rows'),
  quantity: thousandthsSchema.nullable().describe('Sold less returned, for a size or a colour'),
  previousTotal: centavosSchema,
});

const salesReportSchema = z.object({
  totals: saleFiguresSchema,
  previousPeriod: periodSchema,
  previousTotals: saleFiguresSchema,
  rows: z.array(salesRowSchema),
  adjustments: z.object({
    creditNotes: centavosSchema.describe('Manual ones, negative and with VAT. Not in the totals'),
    debitNotes: centavosSchema.describe('With VAT. Not in the totals'),
    exchangePayouts: centavosSchema.describe(
      'The part of refunded that refused exchanges paid out',
    ),
  }),
});

const salesFiltersSchema = reportFiltersSchema.safeExtend({ groupBy: z.enum(SALE_GROUPINGS) });

const recordShape = { id: idSchema, name: z.string() };
const productShape = { ...recordShape, unit: z.enum(UNITS), quantity: thousandthsSchema };

const profitSchema = z.object({
  net: centavosSchema.describe('After discounts and returns, and without VAT for an RI seller'),
  uncostedNet: centavosSchema.describe('The part of net that was sold with no cost on record'),
  cost: centavosSchema,
  profit: centavosSchema.describe('net − uncostedNet − cost'),
});

const profitBreakdownSchema = profitSchema.extend({
  net: centavosSchema.describe('productNet + customNet + creditNoteNet + debitNoteNet'),
  productNet: profitSchema.shape.net,
  uncostedProductNet: centavosSchema.describe('The part of productNet that had no cost'),
  customNet: centavosSchema.describe('Lines that are not in the catalog, which never have a cost'),
  creditNoteNet: centavosSchema.describe('Manual credit notes, negative'),
  debitNoteNet: centavosSchema,
  shippingNet: centavosSchema.describe('In neither net nor profit'),
  exchangePayouts: centavosSchema.describe('Paid out in exchanges whose return was refused'),
  profit: centavosSchema.describe('net − uncostedNet − cost − exchangePayouts'),
});

export const PROFIT_ORDERS = ['mostProfit', 'leastProfit', 'mostSold', 'uncosted'] as const;

const stockValueSchema = z.object({
  productCount: z.int(),
  uncostedCount: z.int().describe('Products that costValue leaves out'),
  costValue: centavosSchema,
  retailValue: centavosSchema,
});

const productValueSchema = z.object({
  ...productShape,
  costValue: centavosSchema.nullable(),
  retailValue: centavosSchema,
});

const stockFiltersSchema = reportFiltersSchema.safeExtend({
  selection: z
    .enum(['all', 'unsold'])
    .describe("All of today's stock, or only the products with no net sales in the period"),
});

const commissionSchema = z.object({
  ...recordShape,
  saleCount: z.int(),
  net: centavosSchema.describe('Of the goods, without shipping and payment surcharges'),
  earned: centavosSchema,
  deducted: centavosSchema.describe('For returns and cancellations made in the period'),
  commission: centavosSchema,
});

const productProfitSchema = profitSchema.extend(productShape);

export type ReportFilters = z.infer<typeof reportFiltersSchema>;
export type SalesFilters = z.infer<typeof salesFiltersSchema>;
export type SalesReport = z.infer<typeof salesReportSchema>;
export type SalesRow = z.infer<typeof salesRowSchema>;
export type Profit = z.infer<typeof profitSchema>;
export type ProfitBreakdown = z.infer<typeof profitBreakdownSchema>;
export type ProductProfit = z.infer<typeof productProfitSchema>;
export type ProfitOrder = (typeof PROFIT_ORDERS)[number];
export type StockFilters = z.infer<typeof stockFiltersSchema>;
export type StockValue = z.infer<typeof stockValueSchema>;
export type ProductValue = z.infer<typeof productValueSchema>;
export type Commission = z.infer<typeof commissionSchema>;

export const reportsApi = {
  getSalesReport: defineEndpoint({
    method: 'GET',
    path: '/reports/sales',
    summary: 'Sales by one grouping, against the period of the same length just before',
    access: 'reports.view',
    input: salesFiltersSchema,
    output: salesReportSchema,
    topics: ['sales'],
  }),

  exportSalesReport: defineEndpoint({
    method: 'GET',
    path: '/reports/sales/export',
    summary: 'The sales report as CSV',
    access: 'reports.view',
    input: salesFiltersSchema,
    output: textFileSchema,
  }),

  getProfitability: defineEndpoint({
    method: 'GET',
    path: '/reports/profitability',
    summary: 'Profit, in total and per branch, at the cost of the day of each sale',
    access: 'reports.view',
    input: reportFiltersSchema,
    output: z.object({
      totals: profitBreakdownSchema,
      branches: z.array(profitBreakdownSchema.extend(recordShape)),
    }),
    topics: ['sales'],
  }),

  listProductProfits: defineEndpoint({
    method: 'GET',
    path: '/reports/profitability/products',
    summary: 'Profit per product',
    access: 'reports.view',
    input: reportFiltersSchema.safeExtend({
      order: z.enum(PROFIT_ORDERS).default('mostProfit'),
      cursor: cursorSchema,
    }),
    output: createPageSchema(productProfitSchema),
    topics: ['sales'],
  }),

  exportProfitability: defineEndpoint({
    method: 'GET',
    path: '/reports/profitability/export',
    summary: 'Profit per product and branch as CSV',
    access: 'reports.view',
    input: reportFiltersSchema,
    output: textFileSchema,
  }),

  getStockValuation: defineEndpoint({
    method: 'GET',
    path: '/reports/stock',
    summary: 'Stock on hand and in transit at current costs and prices, in total and per branch',
    access: 'reports.view',
    input: stockFiltersSchema,
    output: z.object({
      totals: stockValueSchema,
      branches: z.array(stockValueSchema.extend(recordShape)),
    }),
    topics: ['stock', 'catalog'],
  }),

  listProductValues: defineEndpoint({
    method: 'GET',
    path: '/reports/stock/products',
    summary: 'The value of the stock of each product, highest retail value first',
    access: 'reports.view',
    input: stockFiltersSchema.safeExtend({ cursor: cursorSchema }),
    output: createPageSchema(productValueSchema),
    topics: ['stock', 'catalog'],
  }),

  exportStockValuation: defineEndpoint({
    method: 'GET',
    path: '/reports/stock/export',
    summary: 'The value of the stock per product and branch as CSV',
    access: 'reports.view',
    input: stockFiltersSchema,
    output: textFileSchema,
  }),

  listCommissions: defineEndpoint({
    method: 'GET',
    path: '/reports/commissions',
    summary: "Commissions per seller. Where the user cannot view reports, only the user's own",
    access: 'commissions.viewOwn',
    input: reportFiltersSchema,
    output: z.object({ items: z.array(commissionSchema) }),
    topics: ['sales'],
  }),

  exportCommissions: defineEndpoint({
    method: 'GET',
    path: '/reports/commissions/export',
    summary: 'The commissions as CSV',
    access: 'commissions.viewOwn',
    input: reportFiltersSchema,
    output: textFileSchema,
  }),
};
