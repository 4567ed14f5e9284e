/**
 * An exchange for cheaper goods gives the customer the difference. If its return is refused
 * afterwards, that money has still left the register, so the ledger records it under the new sale.
 */
import type { Exchange } from '@persiana/contracts/refunds';
import { planRefundPayments } from '@persiana/domain/refunds/planRefundPayments';
import type { MethodAmount } from '@persiana/domain/sales/payments';
import type { TransactionScope } from '../../../db/scope';
import { sql } from '../../../db/sql';
import { moveMoney } from '../../registers';
import { getPaymentHistory, lockSale, type NewSale } from '../../sales';

interface HeldSale {
  id: string;
  branchId: string;
  registerId: string | null;
}

function subtractFromRegister(scope: TransactionScope, sale: HeldSale, amounts: MethodAmount[]) {
  const { id: referenceId, branchId, registerId } = sale;
  return moveMoney(
    scope,
    { kind: 'refund', referenceId, branchId, registerId },
    amounts.map(({ method, amount }) => ({ method, amount: -amount })),
  );
}

/** Returns what the cashier paid out. Only the server can credit an account or an online payment. */
export async function recordExchangePayout(
  scope: TransactionScope,
  exchange: Exchange,
  sale: NewSale,
): Promise<MethodAmount[]> {
  const surplus = exchange.credit - sale.cart.total;
  if (surplus <= 0) return [];
  const returnedSale = await lockSale(scope, exchange.saleId);
  const { paid } = await getPaymentHistory(scope, returnedSale.id);
  const payouts = planRefundPayments(surplus, exchange.method, { paid, refunded: [] }).filter(
    ({ method }) => method !== 'account' && method !== 'online',
  );
  await subtractFromRegister(scope, { ...sale, branchId: sale.branch.id }, payouts);
  return payouts;
}

/** Does nothing for a sale that has no payout. */
export async function reverseExchangePayout(scope: TransactionScope, sale: HeldSale) {
  const movements = await scope.query<MethodAmount>(sql`
    SELECT method, amount FROM money_movements
    WHERE register_id = ${sale.registerId} AND reference_id = ${sale.id} AND kind = 'refund'`);
  await subtractFromRegister(scope, sale, movements);
}
