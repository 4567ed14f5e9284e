import {
  listRemainingParts,
  toCreditLine,
  type RefundableLine,
} from '@persiana/domain/refunds/refundLines';
import { RuleViolation } from '@persiana/domain/RuleViolation';
import { empty, sql } from '../../../db/sql';
import {
  assertBranchAccess,
  type CommandContext,
  type RequestContext,
} from '../../../http/context';
import { createNotFoundError } from '../../../http/errors';

export async function getSaleHeader(context: RequestContext, saleId: string, lockClause = empty) {
  const [sale] = await context.query<{
    branchId: string;
    customerId: string | null;
    isHeld: boolean;
  }>(sql`
    SELECT branch_id, customer_id, is_held FROM sales
    WHERE business_id = ${context.businessId} AND id = ${saleId} ${lockClause}`);
  if (!sale) throw createNotFoundError('No encontramos esa venta.');
  return { ...sale, branch: assertBranchAccess(context, sale.branchId) };
}

/** What the customer has kept of a sale. The lock holds off refunds and other documents meanwhile. */
export async function lockSoldGoods(context: CommandContext, saleId: string) {
  const { branch, customerId, isHeld } = await getSaleHeader(
    context,
    saleId,
    sql`FOR NO KEY UPDATE`,
  );
  if (isHeld) {
    throw new RuleViolation(
      'sale_held',
      'Esta venta está retenida hasta que un encargado la acepte.',
    );
  }

  const saleLines = await context.query<RefundableLine>(sql`
    SELECT l.*,
      (SELECT coalesce(sum(quantity), 0) FROM refund_lines WHERE sale_line_id = l.id) AS refunded_quantity
    FROM sale_lines l WHERE l.sale_id = ${saleId} ORDER BY l.id`);
  const lines = listRemainingParts(saleLines).map(toCreditLine);
  if (lines.length === 0)
    throw new RuleViolation('sale_refunded', 'Esta venta se anuló o se devolvió entera.');
  return { branch, customerId, lines };
}
