/** Decides which of a reseller's variants are the same goods as a supplier's. */
import { isEqual } from 'es-toolkit';
import { getBarcodeKey, isGtin } from '../catalog/barcode';
import type { Unit } from '../catalog/units';
import type { VariantAttributes } from '../catalog/variantName';

/** GS1 leaves prefixes 02, 04 and 20–29 to each shop, so two shops may give one code to different goods. */
const IN_STORE_BARCODE_KEY = /^0(2|0[24])/;

interface SupplierVariant {
  variantId: string;
  attrs: VariantAttributes;
  barcode: string | null;
  unit: Unit;
}

export interface OwnVariant {
  id: string;
  productId: string;
  attrs: VariantAttributes;
  barcodeKey: string | null;
  unit: Unit;
  /** An archived product keeps its barcodes, but nothing is matched to it. */
  isArchived: boolean;
  /** The supplier's variants that it is linked to. */
  supplierVariantIds: string[];
}

export function findBarcodeOwner({ barcode }: SupplierVariant, ownVariants: readonly OwnVariant[]) {
  const key = barcode && getBarcodeKey(barcode);
  return key ? ownVariants.find((own) => own.barcodeKey === key) : undefined;
}

/** By an earlier link, or else by a manufacturer's barcode. */
export function findOwnVariant(item: SupplierVariant, ownVariants: readonly OwnVariant[]) {
  const { barcode, unit, variantId } = item;
  const candidates = ownVariants.filter((own) => !own.isArchived && own.unit === unit);
  const linked = candidates.find((own) => own.supplierVariantIds.includes(variantId));
  const isManufacturerBarcode =
    barcode !== null && isGtin(barcode) && !IN_STORE_BARCODE_KEY.test(getBarcodeKey(barcode));
  return linked ?? (isManufacturerBarcode ? findBarcodeOwner(item, candidates) : undefined);
}

/** The own product that new variants join: one that has a match among `siblings`, with the same options. */
export function findOwnProductId(
  siblings: readonly SupplierVariant[],
  ownVariants: readonly OwnVariant[],
) {
  for (const sibling of siblings) {
    const own = findOwnVariant(sibling, ownVariants);
    if (own && isEqual(Object.keys(own.attrs), Object.keys(sibling.attrs))) return own.productId;
  }
  return undefined;
}
