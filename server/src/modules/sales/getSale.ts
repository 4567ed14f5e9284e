import { salePaymentSchema, type SaleDetail, type SaleRefund } from '@persiana/contracts/sales';
import { sql } from '../../db/sql';
import { assertBranchAccess, type RequestContext } from '../../http/context';
import { createNotFoundError } from '../../http/errors';
import type { Reply } from '../../http/route';
import { findSaleInvoice, getBuyer } from '../documents';
import { getPaymentHistory } from './getPaymentHistory';
import { listSaleLines } from './listSaleLines';
import { IS_SWAP, SALE_HEADER_COLUMNS } from './saleSql';

type SaleRow = Reply<
  Omit<SaleDetail, 'buyer' | 'lines' | 'refunds' | 'invoice' | 'paymentHistory'>
>;

function listRefunds(context: RequestContext, saleId: string) {
  return context.query<Reply<SaleRefund>>(sql`
    SELECT r.id, r.kind, r.reason, r.refunded_at, r.total, r.payments, r.exchange_credit,
      CASE WHEN r.branch_id = ANY (${context.branchIds}::uuid[]) THEN r.exchange_sale_id END
        AS exchange_sale_id,
      (SELECT name FROM branches WHERE id = r.branch_id) AS branch_name,
      (SELECT name FROM users WHERE id = r.user_id) AS user_name,
      (SELECT json_agg(json_build_object('name', l.name, 'quantity', rl.quantity) ORDER BY l.id)
        FROM refund_lines rl JOIN sale_lines l ON l.id = rl.sale_line_id
        WHERE rl.refund_id = r.id) AS lines
    FROM refunds r WHERE r.sale_id = ${saleId} ORDER BY r.refunded_at`);
}

export async function getSale(context: RequestContext, { saleId }: { saleId: string }) {
  const [sale] = await context.query<SaleRow>(sql`
    SELECT ${SALE_HEADER_COLUMNS}, s.payments, s.exchange_credit, s.seller_id, s.customer_id,
      ${IS_SWAP} AS is_swap,
      (SELECT email FROM customers WHERE id = s.customer_id) AS customer_email,
      (SELECT id FROM orders WHERE sale_id = s.id) AS order_id
    FROM sales s WHERE s.business_id = ${context.businessId} AND s.id = ${saleId}`);
  if (!sale) throw createNotFoundError('No encontramos esa venta.');
  assertBranchAccess(context, sale.branchId);

  const [paymentHistory, lines, refunds, invoice] = await Promise.all([
    getPaymentHistory(context, saleId),
    listSaleLines(context, saleId),
    listRefunds(context, saleId),
    findSaleInvoice(context, saleId),
  ]);
  const payments = sale.payments.map((payment) => salePaymentSchema.parse(payment));
  const buyer = invoice?.buyer ?? (await getBuyer(context, sale.customerId));
  return { ...sale, payments, paymentHistory, buyer, lines, refunds, invoice };
}
