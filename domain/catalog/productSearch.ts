import { uniq } from 'es-toolkit';
import { buildSearchText } from '../text/search';
import { stripGtinPadding } from './barcode';
import type { VariantAttributes } from './variantName';

export interface SearchableProduct {
  name: string;
  sku: string | null;
  variants: readonly { attrs: VariantAttributes; barcode: string | null }[];
}

/** Starts with the name, because lists also sort by this text. */
export function buildProductSearchText({ name, sku, variants }: SearchableProduct): string {
  const variantTerms = variants.flatMap(({ attrs, barcode }) => [
    ...Object.values(attrs),
    ...(barcode ? [barcode, stripGtinPadding(barcode)] : []),
  ]);
  return buildSearchText([name, sku, ...uniq(variantTerms)]);
}
