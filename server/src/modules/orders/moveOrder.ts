import { canMoveOrder } from '@persiana/domain/orders/orderStatus';
import { RuleViolation } from '@persiana/domain/RuleViolation';
import { assertBranchAccess, type CommandContext, type RequestContext } from '../../http/context';
import { assertBranchIsActive } from '../business';
import type { Order } from './models';
import { notifyShopper } from './notifyShopper';
import { getPermittedOrder } from './orderAccess';
import { describeShortages } from './orderStock';
import { markOrderUnread, recordOrderEvent } from './recordOrderEvent';

export async function listOrderDestinations(
  context: RequestContext,
  { orderId }: { orderId: string },
) {
  const { branchId, lines } = await getPermittedOrder(context, orderId);
  const branches = context.branches.filter(
    ({ id, isArchived }) => !isArchived && id !== branchId && context.branchIds.includes(id),
  );
  const items = [];
  for (const { id, name } of branches) {
    items.push({ id, name, shortages: await describeShortages(context, { branchId: id, lines }) });
  }
  return { items };
}

/** The order keeps its prices and its shipping charge. A payment stays at the branch that received it. */
export async function moveOrder(
  context: CommandContext,
  order: Order,
  { branchId }: { branchId: string },
) {
  if (!canMoveOrder(order)) {
    const message = 'Solo cambian de sucursal los pedidos sin aceptar de la tienda o de mensajes.';
    throw new RuleViolation('invalid_transition', message);
  }
  if (branchId === order.branchId) return;
  const origin = assertBranchAccess(context, order.branchId);
  const destination = assertBranchAccess(context, branchId);
  await assertBranchIsActive(context, branchId);

  await order.update(
    { branchId, version: order.version + 1 },
    { transaction: context.transaction },
  );
  await markOrderUnread(context, order);
  await recordOrderEvent(context, order, {
    kind: 'moved',
    note: `De ${origin.name} a ${destination.name}`,
  });
  context.publish('orders', origin.id);
  if (order.delivery.method === 'pickup' && order.lines.length > 0) {
    await notifyShopper(context, order, {
      headline: 'Cambió el lugar de retiro',
      detail: `Vas a retirar tu pedido en ${destination.address}. Te avisamos cuando esté listo.`,
    });
  }
}
