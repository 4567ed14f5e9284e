/** A hardware scanner types into the focused field, which can be a cart line's quantity. */
import { useEffect, useEffectEvent, useRef } from 'react';
import type { TextInputProps } from 'react-native';
import { createStore } from 'zustand';
import { updateCart, useCartStore, type CounterCart } from '@/stores/useCartStore';

/** A longer pause separates what was typed by hand from the scan that follows it. */
const BURST_TIMEOUT_MS = 500;
/** No person sustains this pace. It is a mean because a render can delay any single key. */
const MAX_MEAN_KEY_INTERVAL_MS = 80;
/** Excludes a pasted decimal quantity, which also arrives at once. */
const SHORT_CODE_PATTERN = /^[^.,]{5,}$/;
/** Too long for a quantity, so it is a barcode however slowly the device delivers it. */
const GTIN_PATTERN = /^\d{8,}$/;

interface KeyBurst {
  startTime: number;
  lastKeyTime: number;
  /** Where the burst starts in the field's text. */
  startIndex: number;
  text: string;
  linesBefore: CounterCart['lines'];
}

const scanStore = createStore(() => ({ barcode: '' }));

function findBarcode({ text, startIndex, startTime, lastKeyTime }: KeyBurst): string | null {
  const keys = text.slice(startIndex);
  if (GTIN_PATTERN.test(keys)) return keys;
  const isScannerPace = lastKeyTime - startTime <= keys.length * MAX_MEAN_KEY_INTERVAL_MS;
  return isScannerPace && SHORT_CODE_PATTERN.test(keys) ? keys : null;
}

/** Calls `onScan` with each barcode that `useScanDetection` takes out of a quantity field. */
export function useMisdirectedScan(onScan: (barcode: string) => void): void {
  const reportScan = useEffectEvent(onScan);
  useEffect(() => scanStore.subscribe(({ barcode }) => reportScan(barcode)), []);
}

/** The handlers of a cart quantity field that undo a scan typed into it, and report its barcode. */
export function useScanDetection(): TextInputProps {
  const burstRef = useRef<KeyBurst | null>(null);

  function recordText(text: string): void {
    const now = Date.now();
    const burst = burstRef.current;
    if (burst && now - burst.lastKeyTime <= BURST_TIMEOUT_MS) {
      burstRef.current = { ...burst, text, lastKeyTime: now };
      return;
    }
    // The field selects its text on focus, so the first key replaces it and later keys append.
    const startIndex = burst && text.startsWith(burst.text) ? burst.text.length : 0;
    const linesBefore = useCartStore.getState().cart.lines;
    burstRef.current = { startTime: now, lastKeyTime: now, startIndex, text, linesBefore };
  }

  function extractScan(): void {
    const burst = burstRef.current;
    if (!burst) return;
    const barcode = findBarcode(burst);
    if (barcode === null) return;
    updateCart({ lines: burst.linesBefore });
    scanStore.setState({ barcode });
  }

  return {
    onFocus: () => (burstRef.current = null),
    onChange: ({ nativeEvent }) => recordText(nativeEvent.text),
    onSubmitEditing: extractScan,
  };
}
