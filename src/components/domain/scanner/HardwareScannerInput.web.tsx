import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import type { HardwareScannerInputProps } from './HardwareScannerInput';

/** A longer pause ends a code. */
const KEY_TIMEOUT_MS = 500;
const MIN_CODE_LENGTH = 3;

/**
 * A browser reports keys with no input focused, so `ScanField` sends them to its own field. That field
 * cannot take the focus from a sheet, so those keys are collected here.
 */
export function HardwareScannerInput({ onScanInSheet }: HardwareScannerInputProps) {
  const isListening = useIsFocused() && onScanInSheet !== undefined;
  const reportScan = useEffectEvent((code: string) => onScanInSheet?.(code));

  useEffect(() => {
    if (!isListening) return;
    let keys = '';
    let lastKeyTime = 0;
    function collectKey(event: KeyboardEvent): void {
      const isInField = (event.target as HTMLElement).matches('input, textarea');
      if (isInField || !document.querySelector('[role="dialog"]')) return;
      if (event.timeStamp - lastKeyTime > KEY_TIMEOUT_MS) keys = '';
      lastKeyTime = event.timeStamp;
      if (/^\S$/.test(event.key)) keys += event.key;
      if (event.key !== 'Enter' || keys.length < MIN_CODE_LENGTH) return;
      // The scanner's Enter must not press the focused button or run a shortcut.
      event.preventDefault();
      event.stopPropagation();
      reportScan(keys);
      keys = '';
    }
    window.addEventListener('keydown', collectKey, true);
    return () => window.removeEventListener('keydown', collectKey, true);
  }, [isListening]);

  return null;
}
