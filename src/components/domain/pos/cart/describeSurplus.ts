import { PAYMENT_LABELS, type PaymentMethod } from '@persiana/domain/sales/payments';
import { i18n } from '@/i18n';

/** The label of what an exchange for cheaper goods gives back through `method`. */
export function describeSurplus(method: PaymentMethod): string {
  if (method === 'account') return i18n.t('pos:exchange.accountSurplus');
  return i18n.t('pos:exchange.surplus', { method: PAYMENT_LABELS[method].toLowerCase() });
}
