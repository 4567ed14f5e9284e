import { uniq } from 'es-toolkit';
import type { Unit } from '../catalog/units';
import type { VariantAttributes } from '../catalog/variantName';
import type { Centavos } from '../numbers/money';
import type { Quantity } from '../numbers/quantity';
import type { VatRate } from '../tax/vat';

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
  /** Absent when the file has only the prices of other lists. */
  price?: Centavos;
  /** Own prices in lists other than retail, by list name. */
  listPrices?: Record<string, Centavos>;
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

/** Only a variant with a retail price can be created. */
export type PricedVariant = ImportedVariant & { price: Centavos };

export interface PricedProduct extends ImportedProduct {
  variants: PricedVariant[];
}

export const MISSING_RETAIL_PRICE_REASON =
  'No está en tu catálogo, y para crearlo falta el precio de venta.';

export function hasRetailPrice(variant: ImportedVariant): variant is PricedVariant {
  return variant.price !== undefined;
}

export function listPriceListNames(products: readonly ImportedProduct[]): string[] {
  const variants = products.flatMap((product) => product.variants);
  return uniq(variants.flatMap(({ listPrices = {} }) => Object.keys(listPrices)));
}

export function hasStockFigures(products: readonly ImportedProduct[]): boolean {
  return products.some(({ variants }) => variants.some(({ stock }) => stock !== undefined));
}
