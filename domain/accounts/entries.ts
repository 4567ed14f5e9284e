export const ACCOUNT_ENTRY_REASONS = [
  'sale',
  'refund',
  'collection',
  'voidedCollection',
  'creditNote',
  'debitNote',
  'opening',
  'adjustment',
] as const;
export type AccountEntryReason = (typeof ACCOUNT_ENTRY_REASONS)[number];

export const ACCOUNT_ENTRY_LABELS: Record<AccountEntryReason, string> = {
  sale: 'Compra',
  refund: 'Devolución',
  collection: 'Pago',
  voidedCollection: 'Pago anulado',
  creditNote: 'Nota de crédito',
  debitNote: 'Nota de débito',
  opening: 'Saldo inicial',
  adjustment: 'Ajuste',
};

export const COLLECTION_METHODS = ['cash', 'transfer', 'terminal', 'online'] as const;
export type CollectionMethod = (typeof COLLECTION_METHODS)[number];

export const DEFAULT_PAYMENT_TERM_DAYS = 30;

export function formatReceiptTitle(number: number): string {
  return `Recibo ${String(number).padStart(8, '0')}`;
}
