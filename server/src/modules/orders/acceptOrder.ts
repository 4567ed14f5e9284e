import { RuleViolation } from '@persiana/domain/RuleViolation';
import type { TransactionScope } from '../../db/scope';
import { getBusinessProfile } from '../business';
import { reserveStock } from '../stock';
import { assertOrderTransition, changeOrderStatus } from './changeOrderStatus';
import type { Order } from './models';
import { describeShortages } from './orderStock';

export async function reserveLines(scope: TransactionScope, order: Order): Promise<void> {
  const { allowsNegativeStock } = await getBusinessProfile(scope);
  try {
    await reserveStock(
      scope,
      { referenceId: order.id, branchId: order.branchId, allowsShortage: allowsNegativeStock },
      order.lines.filter((line) => !line.isDropship),
    );
  } catch (error) {
    if (!(error instanceof RuleViolation && error.code === 'insufficient_stock')) throw error;
    // The reservation stops at the first short line. Staff need all of them to call the shopper once.
    const shortages = await describeShortages(scope, order);
    throw new RuleViolation(error.code, `No hay stock suficiente de ${shortages.join(', ')}.`);
  }
}

export async function acceptOrder(scope: TransactionScope, order: Order): Promise<void> {
  assertOrderTransition(order, 'accepted');
  if (order.lines.length === 0) {
    throw new RuleViolation('unconfirmed_lines', 'Primero confirmá los productos del pedido.');
  }
  await reserveLines(scope, order);
  await order.update({ sellerId: scope.userId }, { transaction: scope.transaction });
  await changeOrderStatus(scope, order, 'accepted');
}
