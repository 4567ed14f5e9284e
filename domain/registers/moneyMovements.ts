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
