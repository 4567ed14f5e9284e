import { pick } from 'es-toolkit';
import type { Centavos } from '@persiana/domain/numbers/money';
import type { Quantity } from '@persiana/domain/numbers/quantity';
import { PICKUP } from '@persiana/domain/orders/order';
import { computeResaleCost } from '@persiana/domain/wholesale/resalePricing';
import type { TransactionScope } from '../../../db/scope';
import { reassignOrderLines, recordOrderEvent, type Order } from '../../orders';
import type { SupplierAccess } from '../crossing/supplierAccess';
import type { SupplierVariant } from '../crossing/supplierCatalog';
import { createSupplierOrder } from '../supplierOrders/createSupplierOrder';

interface Forwarding {
  lines: { variantId: string; quantity: Quantity; supplierVariant: SupplierVariant }[];
  expectedTotal: Centavos;
  note: string | null;
}

/** Accepts the reseller's locked order, and orders `lines` from the supplier for the order's address. */
export async function sendLinesToSupplier(
  scope: TransactionScope,
  access: SupplierAccess,
  order: Order,
  { lines, ...terms }: Forwarding,
) {
  await reassignOrderLines(
    scope,
    order,
    lines.map(({ variantId, supplierVariant }) => ({
      variantId,
      dropshipCost: computeResaleCost(supplierVariant, access.vatConditions),
    })),
  );
  await recordOrderEvent(scope, order, {
    kind: 'dropship',
    note: `Pedido a ${access.supplierName}`,
  });

  // All that the supplier learns about the shopper.
  const {
    address,
    postalCode,
    recipient = pick(order.contact, ['name', 'phone']),
  } = order.delivery;
  return createSupplierOrder(scope, access, {
    ...terms,
    branchId: order.branchId,
    lines: lines.map(({ supplierVariant, quantity }) => ({
      variantId: supplierVariant.id,
      quantity,
    })),
    delivery: { ...PICKUP, method: 'own', address, postalCode, recipient },
    source: { orderId: order.id, variantIds: lines.map(({ variantId }) => variantId) },
  });
}
