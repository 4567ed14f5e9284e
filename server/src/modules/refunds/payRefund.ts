import type { Centavos } from '@persiana/domain/numbers/money';
import { planRefundPayments } from '@persiana/domain/refunds/planRefundPayments';
import type { RefundMethod } from '@persiana/domain/refunds/refund';
import { RuleViolation } from '@persiana/domain/RuleViolation';
import { sumPayments, type MethodAmount } from '@persiana/domain/sales/payments';
import type { TransactionScope } from '../../db/scope';
import { postAccountEntry } from '../customers';
import { moveMoney } from '../registers';
import { getPaymentHistory, type LockedSale } from '../sales';

export interface RefundPayout {
  id: string;
  method?: RefundMethod;
  /** The branch that takes the goods back and pays. By default, the sale's. */
  branchId?: string;
  /** Null for money that passes through no drawer. */
  registerId: string | null;
  /** False when the caller writes the money ledger itself. An account is credited either way. */
  movesMoney?: boolean;
}

async function creditAccount(
  scope: TransactionScope,
  sale: LockedSale,
  refundId: string,
  amount: Centavos,
) {
  if (amount === 0) return;
  if (sale.customerId === null) {
    const message = 'Esta venta no tiene un cliente con cuenta corriente.';
    throw new RuleViolation('customer_required', message, 'method');
  }
  await postAccountEntry(scope, {
    customerId: sale.customerId,
    reason: 'refund',
    amount: -amount,
    branchId: sale.branchId,
    referenceId: refundId,
    saleId: sale.id,
  });
}

/**
 * Gives `total` less `exchangeCredit` back through the money ledger and the customer's account.
 * Returns those `payments`, and the `creditPayments` that the new sale of an exchange inherits.
 */
export async function payRefund(
  scope: TransactionScope,
  sale: LockedSale,
  {
    id,
    method = 'original',
    branchId = sale.branchId,
    registerId,
    movesMoney = true,
  }: RefundPayout,
  { total, exchangeCredit }: { total: Centavos; exchangeCredit: Centavos },
): Promise<{ payments: MethodAmount[]; creditPayments: MethodAmount[] }> {
  const { paid, refunded } = await getPaymentHistory(scope, sale.id);
  const payments = planRefundPayments(total - exchangeCredit, method, { paid, refunded });
  const creditPayments = planRefundPayments(exchangeCredit, 'original', {
    paid,
    refunded: [...refunded, ...payments],
  });

  if (movesMoney && sumPayments(payments, 'online') > 0) {
    const message = 'Un pago online solo se devuelve cancelando su pedido. Elegí otro medio.';
    throw new RuleViolation('online_refund', message, 'method');
  }

  await creditAccount(scope, sale, id, sumPayments(payments, 'account'));
  if (movesMoney) {
    await moveMoney(
      scope,
      { kind: 'refund', referenceId: id, branchId, registerId },
      payments.map((payment) => ({ ...payment, amount: -payment.amount })),
    );
  }
  return { payments, creditPayments };
}
