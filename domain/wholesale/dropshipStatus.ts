import { difference } from 'es-toolkit';
import type { OrderStatus } from '../orders/orderStatus';

/** An order at a supplier, with the variants of the reseller's order that it covers. */
export interface Shipment {
  status: OrderStatus;
  sourceVariantIds: readonly string[];
}

export function hasShipped({ status }: { status: OrderStatus }): boolean {
  return status === 'shipped' || status === 'delivered';
}

export function coversLines(
  shipments: readonly Shipment[],
  lines: readonly { variantId: string }[],
): boolean {
  const variantIds = lines.map((line) => line.variantId);
  return (
    difference(
      variantIds,
      shipments.flatMap((shipment) => shipment.sourceVariantIds),
    ).length === 0
  );
}

/**
 * The status that a reseller's order takes from its suppliers' orders. It stays as it is while any line
 * is the reseller's own, and after a refusal, which the reseller may still make up for.
 */
export function deriveOrderStatus(
  order: { status: OrderStatus; lines: readonly { variantId: string; isDropship: boolean }[] },
  shipments: readonly Shipment[],
): OrderStatus {
  const { status, lines } = order;
  if (status === 'cancelled' || lines.some((line) => !line.isDropship)) return status;
  if (hasShipped(order) && shipments.every((shipment) => shipment.status === 'cancelled'))
    return 'cancelled';
  const delivered = shipments.filter((shipment) => shipment.status === 'delivered');
  if (status === 'delivered' || coversLines(delivered, lines)) return 'delivered';
  return coversLines(shipments.filter(hasShipped), lines) ? 'shipped' : status;
}
