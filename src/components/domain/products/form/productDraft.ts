/** The product form's values. Blanks are null: the form would refill an undefined from its defaults. */
import type { DefaultValues } from 'react-hook-form';
import type { z } from 'zod';
import type { PriceList } from '@persiana/contracts/priceLists';
import type { ProductDetail } from '@persiana/contracts/products';
import type { productDefinitionSchema } from '@persiana/contracts/productSchemas';
import type { VariantAttributes } from '@persiana/domain/catalog/variantName';
import { omitRetailList } from '@persiana/domain/pricing/priceLists';
import { DEFAULT_VAT_RATE } from '@persiana/domain/tax/vat';
import type { AppForm } from '@/hooks/useSchemaForm';

type ProductDraft = z.input<typeof productDefinitionSchema>;

export type ProductForm = AppForm<ProductDraft>;
export type VariantDraft = ProductDraft['variants'][number] & { attrs: VariantAttributes };

export function buildBlankStock(branchId: string) {
  return [{ branchId, quantity: null, minimum: null, batchCode: null, expiry: null }];
}

function fillListPrices(priceLists: PriceList[], ownPrices: Record<string, number> = {}) {
  return Object.fromEntries(
    omitRetailList(priceLists).map(({ id }) => [id, ownPrices[id] ?? null]),
  );
}

export function buildVariantDrafts(
  product: ProductDetail | undefined,
  priceLists: PriceList[],
): VariantDraft[] {
  return (product?.variants ?? []).map((variant) => ({
    ...variant,
    listPrices: fillListPrices(priceLists, variant.listPrices),
    stock: [],
  }));
}

export function buildNewProductDraft(
  branchId: string,
  priceLists: PriceList[],
  barcode: string | null,
): DefaultValues<ProductDraft> {
  return {
    unit: 'unit',
    vatRate: DEFAULT_VAT_RATE,
    imageIds: [],
    variants: [
      {
        variantId: null,
        attrs: {},
        barcode,
        listPrices: fillListPrices(priceLists),
        stock: buildBlankStock(branchId),
      },
    ],
  };
}
