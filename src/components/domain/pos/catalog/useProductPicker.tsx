import { useCallback, useState } from 'react';
import { isSellableQuantity } from '@persiana/domain/catalog/units';
import { ONE_UNIT } from '@persiana/domain/numbers/quantity';
import type { ProductQuery } from '@persiana/domain/pos/parseProductQuery';
import { resolveListPrice } from '@persiana/domain/pricing/priceLists';
import type { ScanResult } from '@/services/pos/catalogIndex';
import { addToCart } from '@/stores/useCartStore';
import type { SaleProps } from '../counterProps';
import { CustomLineSheet } from './CustomLineSheet';
import { QuantitySheet } from './QuantitySheet';
import { VariantSheet } from './VariantSheet';

/** Adds an item, first asking for its variant, weight or price. The caller renders `pickerSheet`. */
export function useProductPicker({ data, sale }: SaleProps) {
  const [pending, setPending] = useState<ScanResult | null>(null);
  const [customQuery, setCustomQuery] = useState<ProductQuery | null>(null);
  const { priceLists } = data;
  const priceListId = sale.priceList?.id ?? null;

  const pickProduct = useCallback(
    (result: ScanResult) => {
      const [variant, ...otherVariants] = result.variants;
      const { quantity = variant.unit === 'unit' ? ONE_UNIT : 0, requestedAmount } = result;
      const isComplete = otherVariants.length === 0 && isSellableQuantity(quantity, variant.unit);
      setPending(isComplete ? null : result);
      if (!isComplete) return;
      const unitPrice = resolveListPrice(variant, priceListId, priceLists);
      addToCart(variant.variantId, { quantity, requestedAmount }, unitPrice);
    },
    [priceListId, priceLists],
  );

  const PickerSheet = pending?.variants.length === 1 ? QuantitySheet : VariantSheet;
  const pickerSheet = (
    <>
      {pending && (
        <PickerSheet
          {...pending}
          data={data}
          priceListId={priceListId}
          onPick={pickProduct}
          onClose={() => setPending(null)}
        />
      )}
      {customQuery && <CustomLineSheet query={customQuery} onClose={() => setCustomQuery(null)} />}
    </>
  );
  return { pickProduct, pickCustom: setCustomQuery, pickerSheet };
}
