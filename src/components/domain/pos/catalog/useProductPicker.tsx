import { useCallback, useState } from 'react';
import { isSellableQuantity } from '@persiana/domain/catalog/units';
import { ONE_UNIT } from '@persiana/domain/numbers/quantity';
import type { ScanResult } from '@/services/pos/catalogIndex';
import { addToCart } from '@/stores/useCartStore';
import type { SaleProps } from '../counterProps';
import { QuantitySheet } from './QuantitySheet';
import { VariantSheet } from './VariantSheet';

/** Adds a product, first asking for its variant or its weight. The caller renders `pickerSheet`. */
export function useProductPicker({ data, sale }: SaleProps) {
  const [pending, setPending] = useState<ScanResult | null>(null);

  const pickProduct = useCallback((result: ScanResult) => {
    const [{ variantId, unit }, ...otherVariants] = result.variants;
    const quantity = result.quantity ?? (unit === 'unit' ? ONE_UNIT : 0);
    const isComplete = otherVariants.length === 0 && isSellableQuantity(quantity, unit);
    setPending(isComplete ? null : result);
    if (isComplete) addToCart(variantId, quantity);
  }, []);

  const PickerSheet = pending?.variants.length === 1 ? QuantitySheet : VariantSheet;
  const pickerSheet = pending && (
    <PickerSheet
      {...pending}
      data={data}
      priceListId={sale.priceList?.id ?? null}
      onPick={pickProduct}
      onClose={() => setPending(null)}
    />
  );
  return { pickProduct, pickerSheet };
}
