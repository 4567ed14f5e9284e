export const REFUND_KINDS = ['return', 'exchange', 'cancellation'] as const;
export type RefundKind = (typeof REFUND_KINDS)[number];

export const REFUND_KIND_LABELS: Record<RefundKind, string> = {
  return: 'Devolución',
  exchange: 'Cambio',
  cancellation: 'Anulación',
};

/** `original` gives the money back in the ways that the sale was paid. */
export const REFUND_METHODS = ['original', 'cash', 'terminal', 'transfer', 'account'] as const;
export type RefundMethod = (typeof REFUND_METHODS)[number];
