import type { RefundMethod } from '@persiana/domain/refunds/refund';
import { PAYMENT_LABELS } from '@persiana/domain/sales/payments';
import { i18n } from '@/i18n';

/** The label of what an exchange for cheaper goods gives back, with the method chosen for it. */
export function describeSurplus(method: RefundMethod): string {
  const label = method === 'original' ? i18n.t('sales:refund.original') : PAYMENT_LABELS[method];
  return i18n.t('pos:exchange.surplus', { method: label.toLowerCase() });
}
