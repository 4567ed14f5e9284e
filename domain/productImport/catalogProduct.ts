import type { Quantity } from '../numbers/quantity';
import type { PricedVariant, ProductDetails } from './importedProduct';

export interface CatalogVariant extends Omit<PricedVariant, 'row'> {
  id: string;
  /** On hand at the branch of the import or export. */
  stock: Quantity;
  reserved: Quantity;
}

/** A stored product, in the terms of a spreadsheet: what an import compares and an export writes. */
export interface CatalogProduct extends ProductDetails {
  id: string;
  name: string;
  isArchived: boolean;
  variants: CatalogVariant[];
}
