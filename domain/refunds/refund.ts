import type { MethodAmount } from '../sales/payments';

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

interface PaidSale {
  customerId: string | null;
  payments: readonly MethodAmount[];
}

/** The methods that the counter offers. Only its provider can give an online payment back. */
export function listRefundMethods({ customerId, payments }: PaidSale): RefundMethod[] {
  const hasOwnPayment = payments.some(({ method, amount }) => amount > 0 && method !== 'online');
  return REFUND_METHODS.filter((method) => {
    if (method === 'original') return hasOwnPayment;
    return method !== 'account' || customerId !== null;
  });
}
