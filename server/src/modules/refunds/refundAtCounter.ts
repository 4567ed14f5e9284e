import type { ParsedInputOf } from '@persiana/contracts/core/endpoint';
import type { refundsApi } from '@persiana/contracts/refunds';
import { sql } from '../../db/sql';
import { assertBranchAccess, type CommandContext } from '../../http/context';
import { createNotFoundError } from '../../http/errors';
import { verifyOverride } from '../overrides';
import { findOpenRegisterId } from '../registers';
import { assertCashWasAvailable } from './assertCashWasAvailable';
import { createHeldSaleError, refundSale } from './refundSale';

type RefundCommand = ParsedInputOf<typeof refundsApi.returnGoods | typeof refundsApi.cancelSale>;

/** A refund that a user makes, with a manager's authorization and from their own register. */
export async function refundAtCounter(
  context: CommandContext,
  kind: 'return' | 'cancellation',
  command: RefundCommand,
) {
  const { commandId, saleId, overrideId } = command;
  const [sale] = await context.query<{ branchId: string; isHeld: boolean }>(sql`
    SELECT branch_id, is_held FROM sales WHERE business_id = ${context.businessId} AND id = ${saleId}`);
  if (!sale) throw createNotFoundError('No encontramos esa venta.');
  const { id: branchId } = assertBranchAccess(context, sale.branchId);
  if (sale.isHeld) throw createHeldSaleError();

  const registerId = await findOpenRegisterId(context, branchId);
  await verifyOverride(context, { overrideId, branchId, actions: [kind], referenceId: saleId });
  const refund = await refundSale(context, { ...command, id: commandId, kind, registerId });
  await assertCashWasAvailable(context, registerId, refund.payments);
  return refund;
}
