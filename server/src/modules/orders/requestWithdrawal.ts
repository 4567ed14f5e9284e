import { formatWithdrawalCode } from '@persiana/domain/orders/order';
import { RuleViolation } from '@persiana/domain/RuleViolation';
import type { TransactionScope } from '../../db/scope';
import { Order } from './models';
import { notifyShopper } from './notifyShopper';
import { markOrderUnread, recordOrderEvent } from './recordOrderEvent';

interface WithdrawalRequest {
  number: number;
  email: string;
  reason: string | null;
}

/** The "botón de arrepentimiento". Returns the request's code; a repeat returns the same one. */
export async function requestWithdrawal(
  scope: TransactionScope,
  { number, email, reason }: WithdrawalRequest,
): Promise<string> {
  const { businessId, transaction } = scope;
  const order = await Order.findOne({
    where: { businessId, number },
    transaction,
    lock: transaction.LOCK.NO_KEY_UPDATE,
  });
  if (order?.contact.email !== email) {
    const message = 'No encontramos un pedido con ese número y ese correo.';
    throw new RuleViolation('unknown_order', message, 'number');
  }
  if (order.status === 'cancelled') {
    throw new RuleViolation('cancelled_order', 'Ese pedido ya está cancelado.', 'number');
  }

  const code = formatWithdrawalCode(order);
  if (order.hasWithdrawal) return code;
  await order.update({ hasWithdrawal: true }, { transaction });
  await markOrderUnread(scope, order);
  await recordOrderEvent(scope, order, { kind: 'withdrawal', note: reason });
  await notifyShopper(scope, order, {
    headline: 'Recibimos tu solicitud de arrepentimiento',
    detail: `Tu código de trámite es ${code}. Te vamos a contactar para coordinar la devolución.`,
  });
  return code;
}
