import { INTERVAL_LABELS, INTERVALS, type Interval } from './intervals';

/** The names, in lower case, that a variant's attributes may give to each option. */
export const VARIANT_OPTION_NAMES = {
  size: ['talle', 'talles', 'talla', 'tamaño', 'size'],
  color: ['color', 'colores'],
};
export type VariantOption = keyof typeof VARIANT_OPTION_NAMES;

const SALE_DIMENSIONS = [
  'hour',
  'branch',
  'channel',
  'method',
  'seller',
  'category',
  'size',
  'color',
] as const;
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
  size: 'Talle',
  color: 'Color',
};

/** The key of the group with no seller, category, size or colour, and the filter that lists its sales. */
export const UNASSIGNED_KEY = 'none';

export const UNASSIGNED_LABELS = {
  seller: 'Sin vendedor',
  category: 'Sin categoría',
  size: 'Sin talle',
  color: 'Sin color',
};

/** The lines with no product, such as shipping, in a grouping by category, size or colour. */
export const OFF_CATALOG_GROUP = { key: 'offCatalog', label: 'Envíos y varios' } as const;

export function isInterval(grouping: SaleGrouping): grouping is Interval {
  return grouping in INTERVAL_LABELS;
}

export function isVariantOption(grouping: SaleGrouping): grouping is VariantOption {
  return grouping in VARIANT_OPTION_NAMES;
}
