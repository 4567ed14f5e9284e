import type { HardwareScannerInputProps } from './HardwareScannerInput';

/** A browser reports keys with no input focused, so `ScanField` sends them to its own field. */
export function HardwareScannerInput(_props: HardwareScannerInputProps) {
  return null;
}
