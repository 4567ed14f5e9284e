import type { Centavos } from '@persiana/domain/numbers/money';
import { formatOrderTitle } from '@persiana/domain/orders/order';
import { RuleViolation } from '@persiana/domain/RuleViolation';
import type { PaymentMethod } from '@persiana/domain/sales/payments';
import type { TransactionScope } from '../../../db/scope';
import { assertDrawerCovers, findOpenRegisterId, moveMoney } from '../../registers';
import type { Order } from '../models';

/** Cash needs the user's drawer. Cards and transfers count in the user's shift if one is open. */
async function selectRegisterId(scope: TransactionScope, branchId: string, method: PaymentMethod) {
  if (method === 'online' || method === 'account') return null;
  const registerId = await findOpenRegisterId(scope, branchId);
  if (method === 'cash' && !registerId) {
    const message = 'Abrí tu caja en la sucursal del pedido para cobrar o devolver efectivo.';
    throw new RuleViolation('register_closed', message);
  }
  return registerId;
}

/** `amount` is positive for a payment and negative for its refund. */
export async function moveOrderMoney(
  scope: TransactionScope,
  order: Order,
  method: PaymentMethod,
  amount: Centavos,
): Promise<void> {
  const { id: referenceId, branchId } = order;
  const registerId = await selectRegisterId(scope, branchId, method);
  if (registerId && method === 'cash' && amount < 0)
    await assertDrawerCovers(scope, registerId, -amount);
  const kind = amount < 0 ? 'refund' : 'sale';
  const note = formatOrderTitle(order);
  await moveMoney(scope, { kind, referenceId, branchId, registerId, note }, [{ method, amount }]);
}
