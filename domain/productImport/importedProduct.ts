import type { Unit } from '../catalog/units';
import type { VariantAttributes } from '../catalog/variantName';
import type { Centavos } from '../numbers/money';
import type { Quantity } from '../numbers/quantity';
import type { VatRate } from '../tax/vat';

export const MAX_TEXT_LENGTHS = {
  name: 200,
  sku: 64,
  description: 5000,
  category: 120,
  brand: 120,
  supplier: 120,
  optionName: 40,
  optionValue: 80,
};

/** In an import, an absent value leaves the catalog's value as it is. */
export interface ProductDetails {
  sku?: string;
  description?: string;
  category?: string;
  brand?: string;
  supplier?: string;
  unit?: Unit;
  cost?: Centavos;
  vatRate?: VatRate;
  isStoreVisible?: boolean;
  isWholesaleVisible?: boolean;
}

export interface ImportedVariant {
  row: number;
  attrs: VariantAttributes;
  price: Centavos;
  barcode?: string;
  stock?: Quantity;
  minimum?: Quantity;
}

export interface ImportedProduct extends ProductDetails {
  /** The product's id, in a file that Persiana exported. */
  exportedId?: string;
  name: string;
  variants: ImportedVariant[];
}

export function hasStockFigures(products: readonly ImportedProduct[]): boolean {
  return products.some(({ variants }) => variants.some(({ stock }) => stock !== undefined));
}
