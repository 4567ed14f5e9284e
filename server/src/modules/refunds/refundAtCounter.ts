/** The refunds that a user makes, with a manager's authorization and from their own register. */
import type { ParsedInputOf } from '@persiana/contracts/core/endpoint';
import type { refundsApi } from '@persiana/contracts/refunds';
import type { SaleDetail } from '@persiana/contracts/sales';
import { RuleViolation } from '@persiana/domain/RuleViolation';
import { sql } from '../../db/sql';
import { assertBranchAccess, type CommandContext } from '../../http/context';
import { createNotFoundError } from '../../http/errors';
import { verifyOverride } from '../overrides';
import { findOpenRegisterId } from '../registers';
import { IS_SWAP } from '../sales';
import { assertCashWasAvailable } from './assertCashWasAvailable';
import { createHeldSaleError, refundSale } from './refundSale';

type RefundCommand = ParsedInputOf<typeof refundsApi.returnGoods | typeof refundsApi.cancelSale>;

type SaleState = Pick<SaleDetail, 'branchId' | 'isHeld' | 'isSwap' | 'channel'>;

function assertSaleIsCancellable({ isSwap, channel }: SaleState): void {
  if (isSwap) {
    throw new RuleViolation(
      'swap_sale',
      'Un cambio de talle o color no se anula. Hacé otro cambio o una devolución.',
    );
  }
  if (channel !== 'pos') {
    throw new RuleViolation('order_sale', 'Esta venta se anula cancelando su pedido.');
  }
}

export async function refundAtCounter(
  context: CommandContext,
  kind: 'return' | 'cancellation',
  command: RefundCommand & { branchId?: string },
) {
  const { commandId: id, saleId, overrideId } = command;
  // Not locked yet, because a register is always locked before a sale.
  const [sale] = await context.query<SaleState>(sql`
    SELECT branch_id, is_held, channel, ${IS_SWAP} AS is_swap FROM sales s
    WHERE business_id = ${context.businessId} AND id = ${saleId}`);
  if (!sale) throw createNotFoundError('No encontramos esa venta.');
  const { id: branchId } = assertBranchAccess(context, command.branchId ?? sale.branchId);
  if (sale.isHeld) throw createHeldSaleError();
  if (kind === 'cancellation') assertSaleIsCancellable(sale);

  const registerId = await findOpenRegisterId(context, branchId);
  await verifyOverride(context, { overrideId, branchId, actions: [kind], referenceId: saleId });
  const { total, payments } = await refundSale(context, {
    ...command,
    id,
    kind,
    branchId,
    registerId,
  });
  await assertCashWasAvailable(context, registerId, payments);
  return { total, payments };
}
