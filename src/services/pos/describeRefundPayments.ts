import { formatMoney } from '@persiana/domain/numbers/money';
import { PAYMENT_LABELS, type MethodAmount } from '@persiana/domain/sales/payments';
import { i18n } from '@/i18n';

/** Tells the manager who authorizes a refund how its money goes back. */
export function describeRefundPayments(payments: readonly MethodAmount[]): string {
  if (payments.length === 0) return i18n.t('sales:refund.noPayout');
  const parts = payments.map(
    ({ method, amount }) => `${formatMoney(amount)} (${PAYMENT_LABELS[method].toLowerCase()})`,
  );
  return i18n.t('sales:refund.payout', { payments: parts.join(' + ') });
}
