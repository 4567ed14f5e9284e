export const STOCK_MOVEMENT_REASONS = [
  'initial',
  'import',
  'sale',
  'return',
  'reservation',
  'release',
] as const;
export type StockMovementReason = (typeof STOCK_MOVEMENT_REASONS)[number];
