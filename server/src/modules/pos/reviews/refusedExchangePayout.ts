/**
 * An exchange for cheaper goods gives the customer the difference. If its return is refused
 * afterwards, that money has still left the register, so it counts as a refund under the new sale.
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

async function writePayouts(
  scope: TransactionScope,
  { id: saleId, branchId, registerId }: HeldSale,
  payouts: MethodAmount[],
  occurredAt: Date,
): Promise<void> {
  await Promise.all([
    scope.insert(
      'exchange_payouts',
      payouts.map((payout) => ({ ...payout, branchId, saleId, occurredAt })),
    ),
    moveMoney(
      scope,
      { kind: 'refund', referenceId: saleId, branchId, registerId, occurredAt },
      payouts.map(({ method, amount }) => ({ method, amount: -amount })),
    ),
  ]);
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
  await writePayouts(scope, { ...sale, branchId: sale.branch.id }, payouts, sale.soldAt);
  return payouts;
}

/** Does nothing for a sale that has no payout. */
export async function reverseExchangePayout(scope: TransactionScope, sale: HeldSale) {
  const reversals = await scope.query<MethodAmount>(sql`
    SELECT method, -amount AS amount FROM exchange_payouts
    WHERE branch_id = ${sale.branchId} AND sale_id = ${sale.id}`);
  await writePayouts(scope, sale, reversals, new Date());
}
