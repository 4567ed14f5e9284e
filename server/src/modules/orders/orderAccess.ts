import { getOwnedRow, lockOwnedRow } from '../../db/model';
import type { TransactionScope } from '../../db/scope';
import { assertBranchAccess, type CommandContext, type RequestContext } from '../../http/context';
import { Order } from './models';

/** Every change to an order starts here, so that two people acting on it cannot both win. */
export function lockOrder(scope: TransactionScope, orderId: string): Promise<Order> {
  return lockOwnedRow(scope, Order, orderId);
}

export async function getPermittedOrder(context: RequestContext, orderId: string): Promise<Order> {
  const order = await getOwnedRow(context, Order, orderId);
  assertBranchAccess(context, order.branchId);
  return order;
}

/** Makes a command's handler from a use case that takes the locked order. */
export function withLockedOrder<Input>(
  useCase: (context: CommandContext, order: Order, input: Input) => Promise<unknown>,
) {
  return async (context: CommandContext, input: Input & { orderId: string }) => {
    const order = await lockOrder(context, input.orderId);
    assertBranchAccess(context, order.branchId);
    await useCase(context, order, input);
    return {};
  };
}
