import type { ParsedInputOf } from '@persiana/contracts/core/endpoint';
import type { wholesaleApi } from '@persiana/contracts/wholesale';
import { PICKUP, type OrderDelivery } from '@persiana/domain/orders/order';
import { assertBranchAccess, type CommandContext } from '../../../http/context';
import { assertBranchIsActive } from '../../business';
import { getSupplierAccess } from '../crossing/supplierAccess';
import { placeDropshipSale } from '../dropship/placeDropshipSale';
import { createSupplierOrder } from './createSupplierOrder';

type Input = ParsedInputOf<typeof wholesaleApi.placeSupplierOrder>;

function buildDelivery(
  destination: Input['destination'],
  branch: { address: string },
): OrderDelivery {
  if (destination.kind === 'customer') {
    const { name, phone, address, postalCode } = destination;
    return { ...PICKUP, method: 'own', address, postalCode, recipient: { name, phone } };
  }
  return destination.kind === 'branch'
    ? { ...PICKUP, method: 'own', address: branch.address }
    : PICKUP;
}

export async function placeSupplierOrder(context: CommandContext, input: Input) {
  const { affiliationId, branchId, destination } = input;
  await assertBranchIsActive(context, branchId);
  const access = await getSupplierAccess(context, affiliationId);
  if (destination.kind === 'customer' && destination.recordsSale) {
    return placeDropshipSale(context, access, input, destination);
  }
  const delivery = buildDelivery(destination, assertBranchAccess(context, branchId));
  return createSupplierOrder(context, access, { ...input, delivery });
}
