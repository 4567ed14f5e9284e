import type { SaleCommand } from '@persiana/contracts/pos';
import { isPermitted, type CommandContext } from '../../http/context';
import { createForbiddenError } from '../../http/errors';
import { recordAudit } from '../audit';
import { lockRegister, recomputeClosedRegister } from '../registers';
import { getStaffMember } from './listStaff';
import { openSaleReview } from './reviews/openSaleReview';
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

export async function confirmSale(context: CommandContext, command: SaleCommand) {
  const register = await lockRegister(context, command.registerId);
  const scope = await createOwnerScope(context, register, command);
  await recordCounterSale(scope, command);
  await openSaleReview(scope, command);
  if (register.status !== 'open') await recomputeClosedRegister(context, register.id, 'lateSale');
  return { saleId: command.commandId };
}
