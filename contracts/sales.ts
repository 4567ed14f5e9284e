import { z } from 'zod';
import { UNITS } from '@persiana/domain/catalog/units';
import { SALE_CHANNELS } from '@persiana/domain/sales/channels';
import { PAYMENT_METHODS } from '@persiana/domain/sales/payments';
import { VAT_RATES } from '@persiana/domain/tax/vat';
import { defineEndpoint } from './core/endpoint';
import { centavosSchema, idSchema, thousandthsSchema, timestampSchema } from './core/fields';
import { documentSummarySchema } from './documents';

const saleLineSchema = z.object({
  id: idSchema,
  variantId: idSchema.nullable().describe('Null for a charge such as shipping'),
  name: z.string(),
  unit: z.enum(UNITS),
  quantity: thousandthsSchema,
  unitPrice: centavosSchema,
  discount: centavosSchema,
  surcharge: centavosSchema,
  total: centavosSchema,
  vatRate: z.enum(VAT_RATES),
});

const saleSchema = z.object({
  id: idSchema,
  branchId: idSchema,
  channel: z.enum(SALE_CHANNELS),
  status: z.enum(['draft', 'paid', 'cancelled']),
  soldAt: timestampSchema,
  total: centavosSchema,
  lines: z.array(saleLineSchema),
  payments: z.array(
    z.object({
      method: z.enum(PAYMENT_METHODS),
      amount: centavosSchema,
      tendered: centavosSchema.nullable(),
      reference: z.string().nullable(),
    }),
  ),
  invoice: documentSummarySchema.nullable(),
});

export type SaleDetail = z.infer<typeof saleSchema>;

export const salesApi = {
  getSale: defineEndpoint({
    method: 'GET',
    path: '/sales/:saleId',
    summary: 'A sale with its lines, payments and invoice',
    access: 'sales.view',
    input: z.object({ saleId: idSchema }),
    output: saleSchema,
    topics: ['sales', 'documents'],
  }),
};
