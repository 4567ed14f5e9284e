import { create } from 'zustand';
import type { ScanFieldKind } from '@persiana/domain/pos/findScan';

export interface ScanTarget {
  isProductCode(code: string): boolean;
  /** `kind` is that of the field which the scanner typed into. */
  onScan(code: string, kind: ScanFieldKind): void;
}

/** `target` is set while the counter or a stock count is the screen in front. */
export const useScanTargetStore = create<{ target: ScanTarget | null }>(() => ({ target: null }));
