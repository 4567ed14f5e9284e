import type { Centavos } from '@persiana/domain/numbers/money';
import type { TransactionScope } from '../../db/scope';
import { releaseReservation } from '../stock';
import { acceptOrder, reserveLines } from './acceptOrder';
import type { Order } from './models';

interface LineAssignment {
  variantId: string;
  /** The unit cost of having a supplier ship the variant. Null takes it from own stock. */
  dropshipCost: Centavos | null;
}

/** Changes who ships some variants of a locked order with no sale, and leaves it accepted with the rest reserved. */
export async function reassignOrderLines(
  scope: TransactionScope,
  order: Order,
  assignments: LineAssignment[],
): Promise<void> {
  const costs = Object.fromEntries(
    assignments.map(({ variantId, dropshipCost }) => [variantId, dropshipCost]),
  );
  const lines = order.lines.map((line) =>
    line.variantId in costs ? { ...line, isDropship: costs[line.variantId] !== null } : line,
  );
  await order.update(
    { lines, dropshipCosts: { ...order.dropshipCosts, ...costs }, version: order.version + 1 },
    { transaction: scope.transaction },
  );

  if (order.status === 'new') return acceptOrder(scope, order);
  await releaseReservation(scope, order.id);
  await reserveLines(scope, order);
}
