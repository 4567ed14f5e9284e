import { formatMoney } from '@persiana/domain/numbers/money';
import { RuleViolation } from '@persiana/domain/RuleViolation';
import { sumPayments, type MethodAmount } from '@persiana/domain/sales/payments';
import type { TransactionScope } from '../../db/scope';
import { getExpectedAmounts } from '../registers';

/** Call after a refund at the counter: its cash must have come out of a register that held it. */
export async function assertCashWasAvailable(
  scope: TransactionScope,
  registerId: string | null,
  refundPayments: readonly MethodAmount[],
): Promise<void> {
  if (sumPayments(refundPayments, 'cash') === 0) return;
  if (registerId === null) {
    const message = 'Para devolver efectivo, abrí tu caja en la sucursal que recibe los productos.';
    throw new RuleViolation('register_closed', message);
  }
  const { cash = 0 } = await getExpectedAmounts(scope, registerId);
  if (cash < 0) {
    const message = `Faltan ${formatMoney(-cash)} en tu caja. Ingresá efectivo o devolvé por otro medio.`;
    throw new RuleViolation('insufficient_cash', message);
  }
}
