import type { Centavos } from '../numbers/money';
import { sumPayments, type MethodAmount, type PaymentMethod } from '../sales/payments';
import type { PaymentHistory, RefundMethod } from './refund';

/** Debt is reduced before any money is handed back, and cash leaves the drawer last. */
const NON_CASH_REFUND_ORDER: PaymentMethod[] = ['account', 'online', 'terminal', 'transfer'];

/** Splits a refund over payment methods. The amounts add up to `amount`. */
export function planRefundPayments(
  amount: Centavos,
  refundMethod: RefundMethod,
  { paid, refunded }: PaymentHistory,
): MethodAmount[] {
  if (amount === 0) return [];
  if (refundMethod !== 'original') return [{ method: refundMethod, amount }];

  const payments: MethodAmount[] = [];
  let remaining = amount;
  for (const method of NON_CASH_REFUND_ORDER) {
    const share = Math.min(remaining, sumPayments(paid, method) - sumPayments(refunded, method));
    if (share <= 0) continue;
    payments.push({ method, amount: share });
    remaining -= share;
  }
  if (remaining > 0) payments.push({ method: 'cash', amount: remaining });
  return payments;
}
