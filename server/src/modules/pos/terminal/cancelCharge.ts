import { getOwnedRow } from '../../../db/model';
import type { RequestContext } from '../../../http/context';
import { createForbiddenError } from '../../../http/errors';
import { TerminalCharge } from '../models';
import { settleCharge, transitionCharge } from './settleCharge';

export async function cancelCharge(
  context: RequestContext,
  { chargeId, branchId }: { chargeId: string; branchId: string },
) {
  const { businessId, userId } = context;
  // If the charge request is still on its way, this row keeps it from reaching the terminal.
  await TerminalCharge.bulkCreate(
    [{ id: chargeId, businessId, branchId, userId, status: 'cancelled' }],
    { ignoreDuplicates: true },
  );
  const charge = await getOwnedRow(context, TerminalCharge, chargeId);
  if (charge.userId !== userId) throw createForbiddenError('Ese cobro es de otra persona.');

  await transitionCharge(context, chargeId, { status: 'cancelling' });
  return settleCharge(context, chargeId);
}
