import type { TextInputProps } from 'react-native';
import type { ScanFieldKind } from '@persiana/domain/pos/findScan';
import { useScanGuard } from '@/hooks/pos/useScanGuard';

interface TextInputOptions {
  scanKind: ScanFieldKind;
  text: string;
  onChangeText(text: string): void;
  onSubmit?(): unknown;
}

/** Binds a text input so that, on a screen that takes scans, a scan neither stays in it nor submits it. */
export function useTextInputProps({ scanKind, text, onChangeText, onSubmit }: TextInputOptions) {
  const guard = useScanGuard(scanKind);
  return {
    value: text,
    onChangeText(nextText: string) {
      guard.recordEdit(nextText, text, onChangeText);
      onChangeText(nextText);
    },
    onSubmitEditing: () => guard.handleEnter(onSubmit),
    // Typing goes on after a scan. react-native-web does not read `submitBehavior`.
    blurOnSubmit: guard.isActive && onSubmit ? false : undefined,
  } satisfies TextInputProps;
}
