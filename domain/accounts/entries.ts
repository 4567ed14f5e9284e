import { formatMoney, type Centavos } from '../numbers/money';

export const ACCOUNT_ENTRY_REASONS = [
  'sale',
  'refund',
  'collection',
  'voidedCollection',
  'creditNote',
  'debitNote',
  'opening',
  'adjustment',
  'merge',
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
  merge: 'Unificación',
};

export const COLLECTION_METHODS = ['cash', 'transfer', 'terminal', 'online'] as const;
export type CollectionMethod = (typeof COLLECTION_METHODS)[number];

export const DEFAULT_PAYMENT_TERM_DAYS = 30;

export function formatReceiptTitle(number: number): string {
  return `Recibo ${String(number).padStart(8, '0')}`;
}

/** Cash and card vouchers are counted when a register closes, so they must enter one. */
export function requiresRegister(method: CollectionMethod): boolean {
  return method === 'cash' || method === 'terminal';
}

/** A balance in words that do not depend on its sign. */
export function describeBalance(balance: Centavos): { label: string; value: string } {
  return {
    label: balance < 0 ? 'Saldo a favor' : 'Saldo a pagar',
    value: formatMoney(Math.abs(balance)),
  };
}
