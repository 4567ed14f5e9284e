import { sumPayments, type MethodAmount } from '../sales/payments';

/** A swap is an even exchange for another variant of the same product. */
export const REFUND_KINDS = ['return', 'exchange', 'swap', 'cancellation'] as const;
export type RefundKind = (typeof REFUND_KINDS)[number];

export const REFUND_KIND_LABELS: Record<RefundKind, string> = {
  return: 'Devolución',
  exchange: 'Cambio',
  swap: 'Cambio de talle o color',
  cancellation: 'Anulación',
};

/** `original` gives the money back in the ways that the sale was paid. */
export const REFUND_METHODS = ['original', 'cash', 'terminal', 'transfer', 'account'] as const;
export type RefundMethod = (typeof REFUND_METHODS)[number];

export interface PaymentHistory {
  /** The sale's own payments, and those of the returned goods that paid for it. */
  paid: MethodAmount[];
  /** What its refunds gave back or passed on to a new sale. */
  refunded: MethodAmount[];
}

export interface PaidSale {
  customerId: string | null;
  paymentHistory: PaymentHistory;
}

/** Only its provider can give an online payment back. */
function hasOnlinePayment({ paymentHistory }: PaidSale): boolean {
  return sumPayments(paymentHistory.paid, 'online') > 0;
}

/** The methods that the counter offers. */
export function listRefundMethods(sale: PaidSale): RefundMethod[] {
  return REFUND_METHODS.filter((method) => {
    if (method === 'original') return !hasOnlinePayment(sale);
    return method !== 'account' || sale.customerId !== null;
  });
}

/** Money that never entered a drawer does not leave one by default. */
export function getDefaultRefundMethod(sale: PaidSale): RefundMethod {
  return hasOnlinePayment(sale) ? 'transfer' : 'original';
}
