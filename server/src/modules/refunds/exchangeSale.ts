import type { Exchange } from '@persiana/contracts/refunds';
import { formatMoney } from '@persiana/domain/numbers/money';
import { RuleViolation } from '@persiana/domain/RuleViolation';
import { sumPayments } from '@persiana/domain/sales/payments';
import { generateId } from '../../db/model';
import type { TransactionScope } from '../../db/scope';
import { recordSale, type NewSale } from '../sales';
import { assertCashWasAvailable } from './assertCashWasAvailable';
import { refundSale } from './refundSale';

async function refundReturnedGoods(scope: TransactionScope, exchange: Exchange, newSale: NewSale) {
  const { id, cart, soldAt } = newSale;
  const { total, payments, creditPayments, restocks, customerId } = await refundSale(scope, {
    ...exchange,
    id: generateId(),
    kind: 'exchange',
    branchId: newSale.branch.id,
    registerId: newSale.registerId,
    exchangeSale: { id, total: cart.total, lines: cart.lines, soldAt },
  });
  if (total !== exchange.credit) {
    const message = `Lo que se devuelve vale ${formatMoney(total)}. Empezá el cambio de nuevo.`;
    throw new RuleViolation('credit_changed', message);
  }
  // A later return of the new sale credits the account of that sale's customer.
  if (sumPayments(creditPayments, 'account') > 0 && newSale.customerId !== customerId) {
    const message =
      'Lo que vuelve se compró en cuenta corriente. Hacé el cambio a nombre del mismo cliente.';
    throw new RuleViolation('customer_changed', message);
  }
  await assertCashWasAvailable(scope, newSale.registerId, payments);
  return restocks;
}

/** Why `exchangeSale` would refuse the return, or null if it would accept it. Writes nothing. */
export async function findExchangeRefusal(
  scope: TransactionScope,
  exchange: Exchange,
  newSale: NewSale,
): Promise<string | null> {
  try {
    await scope.runAndRollBack(() => refundReturnedGoods(scope, exchange, newSale));
    return null;
  } catch (error) {
    if (error instanceof RuleViolation) return error.message;
    throw error;
  }
}

/** Takes goods back and records `newSale`, which they pay for as far as they go. */
export async function exchangeSale(scope: TransactionScope, exchange: Exchange, newSale: NewSale) {
  const restocks = await refundReturnedGoods(scope, exchange, newSale);
  const exchangeCredit = Math.min(exchange.credit, newSale.cart.total);
  const result = await recordSale(scope, { ...newSale, exchangeCredit });
  return { ...result, restocks };
}
