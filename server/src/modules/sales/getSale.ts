import type { SaleDetail } from '@persiana/contracts/sales';
import { sql } from '../../db/sql';
import { assertBranchAccess, type RequestContext } from '../../http/context';
import { createNotFoundError } from '../../http/errors';
import type { Reply } from '../../http/route';
import { findSaleInvoice } from '../documents';

export async function getSale(context: RequestContext, { saleId }: { saleId: string }) {
  const [sale] = await context.query<Reply<Omit<SaleDetail, 'lines' | 'invoice'>>>(sql`
    SELECT id, branch_id, channel, status, sold_at, total, payments FROM sales
    WHERE business_id = ${context.businessId} AND id = ${saleId}`);
  if (!sale) throw createNotFoundError('No encontramos esa venta.');
  assertBranchAccess(context, sale.branchId);

  const lines = await context.query<SaleDetail['lines'][number]>(sql`
    SELECT id, variant_id, name, unit, quantity, unit_price, discount, surcharge, total, vat_rate
    FROM sale_lines WHERE sale_id = ${saleId} ORDER BY id`);
  return { ...sale, lines, invoice: await findSaleInvoice(context, saleId) };
}
