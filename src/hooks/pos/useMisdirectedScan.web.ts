import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { updateCart, useCartStore } from '@/stores/useCartStore';

/** No person sustains this pace for a whole barcode. */
const MAX_KEY_GAP_MS = 50;
const MIN_BARCODE_LENGTH = 5;
const CART_QUANTITY_FIELD = 'input[inputmode="decimal"]:not([role="dialog"] *)';

/** Undoes a scan that was typed into a cart line's quantity, and reports its barcode instead. */
export function useMisdirectedScan(onScan: (barcode: string) => void): void {
  const isFocused = useIsFocused();
  const reportScan = useEffectEvent(onScan);

  useEffect(() => {
    if (!isFocused) return;
    let burstText = '';
    let linesBeforeBurst = useCartStore.getState().cart.lines;
    let lastKeyTime = -Infinity;

    function handleKey({ key, target, timeStamp }: KeyboardEvent): void {
      if (!(target as HTMLElement).matches(CART_QUANTITY_FIELD)) return;
      if (timeStamp - lastKeyTime > MAX_KEY_GAP_MS) {
        burstText = '';
        linesBeforeBurst = useCartStore.getState().cart.lines;
      }
      lastKeyTime = timeStamp;
      if (key.length === 1) burstText += key;
      if (key !== 'Enter' || burstText.length < MIN_BARCODE_LENGTH) return;
      updateCart({ lines: linesBeforeBurst });
      reportScan(burstText);
    }

    document.addEventListener('keydown', handleKey, true);
    return () => document.removeEventListener('keydown', handleKey, true);
  }, [isFocused]);
}
