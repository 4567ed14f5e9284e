export const MONEY_MOVEMENT_KINDS = [
  'float',
  'sale',
  'refund',
  'collection',
  'cashIn',
  'cashOut',
  'income',
  'expense',
] as const;
export type MoneyMovementKind = (typeof MONEY_MOVEMENT_KINDS)[number];

/** The movements that a user enters by hand, with a reason. */
export const CASH_MOVEMENT_KINDS = ['cashIn', 'cashOut'] as const;
export type CashMovementKind = (typeof CASH_MOVEMENT_KINDS)[number];

export const MONEY_MOVEMENT_KIND_LABELS: Record<MoneyMovementKind, string> = {
  float: 'Efectivo inicial',
  sale: 'Ventas',
  refund: 'Devoluciones',
  collection: 'Cobranzas',
  cashIn: 'Ingresos de efectivo',
  cashOut: 'Retiros de efectivo',
  income: 'Otros ingresos',
  expense: 'Gastos',
};
