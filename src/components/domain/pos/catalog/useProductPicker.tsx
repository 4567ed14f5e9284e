import { useCallback, useState } from 'react';
import type { ProductQuery } from '@persiana/domain/pos/parseProductQuery';
import { resolveListPrice } from '@persiana/domain/pricing/priceLists';
import { findReadyPortion, type ScanResult } from '@/services/pos/catalogIndex';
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
      const portion = findReadyPortion(result);
      if (!portion) return setPending(result);
      const [variant] = result.variants;
      addToCart(variant.variantId, portion, resolveListPrice(variant, priceListId, priceLists));
    },
    [priceListId, priceLists],
  );

  function finishPicking(result: ScanResult): void {
    setPending(null);
    pickProduct(result);
  }

  const PickerSheet = pending?.variants.length === 1 ? QuantitySheet : VariantSheet;
  const pickerSheet = (
    <>
      {pending && (
        <PickerSheet
          {...pending}
          data={data}
          priceListId={priceListId}
          onPick={finishPicking}
          onClose={() => setPending(null)}
        />
      )}
      {customQuery && <CustomLineSheet query={customQuery} onClose={() => setCustomQuery(null)} />}
    </>
  );
  return { pickProduct, pickCustom: setCustomQuery, pickerSheet };
}
