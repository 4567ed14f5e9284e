/** The reasons that a user may give for a manual adjustment. */
export const ADJUSTMENT_REASONS = [
  'correction',
  'expired',
  'damaged',
  'stolen',
  'internalUse',
  'supplierReturn',
] as const;
export type AdjustmentReason = (typeof ADJUSTMENT_REASONS)[number];

export const STOCK_MOVEMENT_REASONS = [
  'initial',
  'import',
  'sale',
  'return',
  'reservation',
  'release',
  'transferOut',
  'transferIn',
  'goodsReceipt',
  'count',
  ...ADJUSTMENT_REASONS,
] as const;
export type StockMovementReason = (typeof STOCK_MOVEMENT_REASONS)[number];

export const STOCK_MOVEMENT_REASON_LABELS: Record<StockMovementReason, string> = {
  initial: 'Stock inicial',
  import: 'Importación',
  sale: 'Venta',
  return: 'Devolución',
  reservation: 'Reserva para un pedido',
  release: 'Reserva liberada',
  transferOut: 'Salida por transferencia',
  transferIn: 'Entrada por transferencia',
  goodsReceipt: 'Ingreso de mercadería',
  count: 'Recuento',
  correction: 'Corrección',
  expired: 'Vencimiento',
  damaged: 'Rotura',
  stolen: 'Robo o pérdida',
  internalUse: 'Consumo interno',
  supplierReturn: 'Devolución al proveedor',
};
