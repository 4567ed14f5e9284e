import type { CommandContext } from '../../../http/context';
import { recordAudit } from '../../audit';
import { cancelRemoteOrder } from '../crossing/remoteOrders';
import { getPastSupplierAccess } from '../crossing/supplierAccess';
import { lockSupplierOrder } from './lockSupplierOrder';

export async function cancelSupplierOrder(
  context: CommandContext,
  { supplierOrderId }: { supplierOrderId: string },
) {
  const supplierOrder = await lockSupplierOrder(context, supplierOrderId);
  const { supplierName } = await getPastSupplierAccess(context, supplierOrder.affiliationId);
  await cancelRemoteOrder(context, supplierOrder);
  await recordAudit(context, [
    {
      action: 'update',
      entity: 'order',
      entityId: supplierOrderId,
      branchId: supplierOrder.branchId,
      label: `Pedido a ${supplierName}`,
      after: { status: 'cancelled' },
    },
  ]);
  return {};
}
