import { sumBy } from 'es-toolkit';
import type { Exchange } from '@persiana/contracts/refunds';
import { formatMoney } from '@persiana/domain/numbers/money';
import { adjustToChargedTotal } from '@persiana/domain/pos/adjustToChargedTotal';
import { PAYMENT_LABELS, type MethodAmount } from '@persiana/domain/sales/payments';
import { formatSaleCode } from '@persiana/domain/sales/saleCode';
import { exchangeSale, findExchangeRefusal } from '../../refunds';
import { recordSale, type NewSale } from '../../sales';
import { correctCountsForLateReturn } from '../../stockCounts';
import { recordExchangePayout } from '../reviews/refusedExchangePayout';
import type { SaleScope } from './saleScope';

function describePayout({ method, amount }: MethodAmount): string {
  return `Se le devolvieron ${formatMoney(amount)} (${PAYMENT_LABELS[method].toLowerCase()}), ya descontados de la caja.`;
}

/**
 * The customer has left with the new goods, so their sale is recorded even if the return is refused
 * or lacks its override. It is then held at the amount paid, and nothing is restocked.
 */
export async function recordHandedOverExchange(
  scope: SaleScope,
  exchange: Exchange,
  sale: NewSale,
) {
  const isUnauthorized = scope.findings.some(({ kind }) => kind === 'override_required');
  const refusal = isUnauthorized
    ? 'No estaba autorizada.'
    : await findExchangeRefusal(scope, exchange, sale);
  if (refusal === null) {
    const { restocks, ...result } = await exchangeSale(scope, exchange, sale);
    const { branch, soldAt } = sale;
    await correctCountsForLateReturn(scope, { branchId: branch.id, soldAt, lines: restocks });
    return result;
  }

  const paidAmount = sumBy(sale.payments, (payment) => payment.amount);
  const payouts = await recordExchangePayout(scope, exchange, sale);
  const sentences = [
    `No se registró la devolución de ${formatMoney(exchange.credit)} de la venta ${formatSaleCode(exchange.saleId)}.`,
    refusal,
    `El cliente se llevó productos por ${formatMoney(sale.cart.total)} y pagó ${formatMoney(paidAmount)}.`,
    ...payouts.map(describePayout),
  ];
  scope.reportFinding('return_refused', sentences.join(' '));
  const cart = adjustToChargedTotal(sale.cart, paidAmount);
  return recordSale(scope, { ...sale, cart, isHeld: true });
}
