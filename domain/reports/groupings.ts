import { INTERVAL_LABELS, INTERVALS, type Interval } from './intervals';

const SALE_DIMENSIONS = ['hour', 'branch', 'channel', 'method', 'seller', 'category'] as const;
export type SaleDimension = (typeof SALE_DIMENSIONS)[number];

export const SALE_GROUPINGS = [...INTERVALS, ...SALE_DIMENSIONS] as const;
export type SaleGrouping = (typeof SALE_GROUPINGS)[number];

export const SALE_GROUPING_LABELS: Record<SaleGrouping, string> = {
  ...INTERVAL_LABELS,
  hour: 'Hora',
  branch: 'Sucursal',
  channel: 'Canal',
  method: 'Medio de pago',
  seller: 'Vendedor',
  category: 'Categoría',
};

export function isInterval(grouping: SaleGrouping): grouping is Interval {
  return grouping in INTERVAL_LABELS;
}
