import type { ParsedInputOf } from '@persiana/contracts/core/endpoint';
import type { offlineSalesApi } from '@persiana/contracts/offlineSales';
import { REVIEW_STATUS_LABELS, REVIEW_TRANSITIONS } from '@persiana/domain/pos/saleReview';
import { assertTransition } from '@persiana/domain/transitions';
import { lockOwnedRow } from '../../../db/model';
import { sql } from '../../../db/sql';
import { assertBranchAccess, type CommandContext } from '../../../http/context';
import { recordAudit } from '../../audit';
import { refundSale } from '../../refunds';
import { lockRegister, recomputeClosedRegister } from '../../registers';
import { acceptHeldSale } from '../../sales';
import { SaleReviewRow } from '../models';
import { reverseExchangePayout } from './refusedExchangePayout';

/** Cancels the sale in the shift that made it. */
async function reverseSale(context: CommandContext, saleId: string, refundId: string) {
  const [sale] = await context.query<{ registerId: string }>(
    sql`SELECT register_id FROM sales WHERE id = ${saleId} `,
  );
  if (!sale) throw new Error(`Sale ${saleId} has a review but no row`);
  const { id: registerId, branchId } = await lockRegister(context, sale.registerId);
  const reason = 'Venta sin conexión no aceptada';
  await refundSale(context, { id: refundId, saleId, kind: 'cancellation', registerId, reason });
  await reverseExchangePayout(context, { id: saleId, branchId, registerId });
  await recomputeClosedRegister(context, registerId, 'reversal');
}

export async function resolveSaleReview(
  context: CommandContext,
  { commandId, saleId, status }: ParsedInputOf<typeof offlineSalesApi.resolveSaleReview>,
) {
  const review = await lockOwnedRow(context, SaleReviewRow, saleId);
  const { branchId, issuesInvoice, status: previousStatus } = review;
  assertBranchAccess(context, branchId);
  assertTransition(REVIEW_TRANSITIONS, REVIEW_STATUS_LABELS, previousStatus, status);

  if (status === 'reversed') await reverseSale(context, saleId, commandId);
  else if (previousStatus === 'held') await acceptHeldSale(context, { saleId, issuesInvoice });

  await review.update(
    { status, resolvedBy: context.userId, resolvedAt: new Date() },
    { transaction: context.transaction },
  );
  await recordAudit(context, [
    {
      action: 'update',
      entity: 'sale',
      entityId: saleId,
      branchId,
      label: 'Revisión de una venta',
      before: { status: REVIEW_STATUS_LABELS[previousStatus] },
      after: { status: REVIEW_STATUS_LABELS[status] },
    },
  ]);
  context.publish('offlineSales', branchId);
  return {};
}
