import { posApi, type SaleCommand } from '@persiana/contracts/pos';
import { runTransaction } from '../../db/runTransaction';
import { isPermitted, type CommandContext, type RequestContext } from '../../http/context';
import { createForbiddenError } from '../../http/errors';
import { claimCommand, readFirstResult } from '../../http/runIdempotently';
import { recordAudit } from '../audit';
import { recomputeClosedRegister } from '../registers';
import { getStaffMember } from './listStaff';
import { openSaleReview } from './reviews/openSaleReview';
import { loadSaleInputs, type SaleInputs } from './sale/loadSaleInputs';
import { recordCounterSale } from './sale/recordCounterSale';
import { createSaleScope, toCashier, type Register, type SaleScope } from './sale/saleScope';

/** A queued sale belongs to the user of its register, though a manager can send it for them. */
async function createOwnerScope(
  context: CommandContext,
  register: Register,
  command: SaleCommand,
): Promise<SaleScope> {
  const sender = toCashier(context, command.branchId);
  const { branch } = sender;
  if (register.userId === context.userId)
    return createSaleScope(context, sender, register, command);
  if (!command.isHandedOver || !isPermitted(context, 'sales.override', branch.id)) {
    throw createForbiddenError('Esa caja es de otra persona.');
  }

  const user = await getStaffMember(context, branch.id, register.userId);
  const cashier = {
    ...sender,
    user: { ...user, branchIds: [branch.id] },
    branch: { ...branch, role: user.role },
  };
  const scope = createSaleScope(context, cashier, register, command);
  if (!user.hasAccess) {
    scope.reportFinding('access_revoked', `${user.name} ya no tiene acceso a esta sucursal.`);
  }
  await recordAudit(context, [
    {
      action: 'update',
      entity: 'sale',
      entityId: command.commandId,
      branchId: branch.id,
      label: `Venta sin conexión enviada en nombre de ${user.name}`,
    },
  ]);
  return scope;
}

async function recordNewSale(context: CommandContext, command: SaleCommand, inputs: SaleInputs) {
  const { register } = inputs;
  const scope = await createOwnerScope(context, register, command);
  await recordCounterSale(scope, command, inputs);
  await openSaleReview(scope, command);
  if (register.status !== 'open') await recomputeClosedRegister(context, register.id, 'lateSale');
}

/** As under `defineCommand`, except that the command's row shares a round trip with the first reads. */
export function confirmSale(requestContext: RequestContext, command: SaleCommand) {
  const result = { saleId: command.commandId };
  return runTransaction(requestContext, async (context) => {
    const [claim, inputs] = await Promise.all([
      claimCommand(context, posApi.confirmSale, command, result),
      loadSaleInputs(context, command),
    ]);
    if (claim.isRepeat) return readFirstResult<typeof result>(context, claim);
    await recordNewSale(context, command, inputs);
    return result;
  });
}
