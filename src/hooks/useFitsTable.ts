import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { metrics } from '@/theme';
import { useIsWide } from './useIsWide';

/** Whether the view that is given `onLayout` is wide enough for table columns. */
export function useFitsTable() {
  const [fitsTable, setFitsTable] = useState(useIsWide());
  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen behind another one measures zero.
    if (layout.width > 0) setFitsTable(layout.width >= metrics.tableBreakpoint);
  }
  return { fitsTable, onLayout };
}
