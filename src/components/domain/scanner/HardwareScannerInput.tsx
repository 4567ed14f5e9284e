/**
 * React Native delivers a hardware scanner's keys only to a focused text input. This invisible one
 * takes the focus, without the soft keyboard, whenever no other input has it.
 */
import { useIsFocused } from 'expo-router';
import { useEffect, useRef } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { useModalStore } from '@/stores/useModalStore';

/** React Native has no event for the last focused input losing the focus. */
const FOCUS_POLL_INTERVAL_MS = 250;

export interface HardwareScannerInputProps {
  onScan(code: string): void;
  /** Without it, scans are ignored while a sheet is open, as they would change what is out of view. */
  onScanInSheet?(code: string): void;
}

function HiddenInput({ onScan }: HardwareScannerInputProps) {
  const inputRef = useRef<TextInput>(null);

  useEffect(() => {
    const timer = setInterval(() => {
      if (!TextInput.State.currentlyFocusedInput()) inputRef.current?.focus();
    }, FOCUS_POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  function submitCode(code: string): void {
    inputRef.current?.clear();
    if (code !== '') onScan(code);
  }

  return (
    <TextInput
      ref={inputRef}
      accessibilityElementsHidden
      importantForAccessibility="no"
      showSoftInputOnFocus={false}
      autoCapitalize="none"
      autoCorrect={false}
      caretHidden
      submitBehavior="submit"
      onSubmitEditing={({ nativeEvent }) => submitCode(nativeEvent.text.trim())}
      style={styles.hidden}
    />
  );
}

export function HardwareScannerInput({ onScan, onScanInSheet }: HardwareScannerInputProps) {
  const isScreenFocused = useIsFocused();
  const hasOpenModal = useModalStore((state) => state.openIds.length > 0);
  const handler = hasOpenModal ? onScanInSheet : onScan;
  return isScreenFocused && handler ? <HiddenInput onScan={handler} /> : null;
}

const styles = StyleSheet.create({
  hidden: { height: 1, opacity: 0, position: 'absolute', width: 1 },
});
