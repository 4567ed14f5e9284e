import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { metrics } from '@/theme';
import { useFontScale } from './useFontScale';
import { useIsWide } from './useIsWide';

/** Whether the view that is given `onLayout` is wide enough for a table of `columnCount` columns. */
export function useFitsTable(columnCount: number) {
  const isWide = useIsWide();
  const [width, setWidth] = useState<number>();
  const { min, perColumn } = metrics.tableBreakpoint;
  const minWidth = Math.max(min, columnCount * perColumn) * useFontScale();
  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen behind another one measures zero.
    if (layout.width > 0) setWidth(layout.width);
  }
  return { fitsTable: width === undefined ? isWide : width >= minWidth, onLayout };
}
