/** A search field that also takes codes from the camera and from a hardware scanner. */
import type { RefObject } from 'react';
import type { TextInput } from 'react-native';
import { Row, SearchBox, Stack } from '@/components/ui';
import { useShortcuts } from '@/hooks/pos/useShortcuts';
import { useHasKeyboard } from '@/hooks/useHasKeyboard';
import { HardwareScannerInput, type HardwareScannerInputProps } from './HardwareScannerInput';
import { ScanButton } from './ScanButton';

interface ScanFieldProps extends HardwareScannerInputProps {
  inputRef: RefObject<TextInput | null>;
  label: string;
  value: string;
  onChangeText(text: string): void;
  /** Receives the field's own text, because a scanner's Enter can arrive before `value` catches up. */
  onSubmit(text: string): void;
}

export function ScanField(props: ScanFieldProps) {
  const { inputRef, onSubmit, onScan, onScanInSheet, ...searchBox } = props;
  const hasKeyboard = useHasKeyboard();
  const focusInput = () => inputRef.current?.focus();
  useShortcuts({ F2: focusInput, Character: focusInput });
  return (
    <Row>
      <Stack fill>
        <SearchBox
          {...searchBox}
          ref={inputRef}
          autoFocus={hasKeyboard}
          submitBehavior="submit"
          // react-native-web reads only this older property.
          blurOnSubmit={false}
          onSubmitEditing={({ nativeEvent }) => onSubmit(nativeEvent.text)}
        />
      </Stack>
      <ScanButton onScan={onScan} />
      <HardwareScannerInput onScan={onScan} onScanInSheet={onScanInSheet} />
    </Row>
  );
}
