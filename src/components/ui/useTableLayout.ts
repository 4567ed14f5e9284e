import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { useFontScale } from '@/hooks/useFontScale';
import { useIsWide } from '@/hooks/useIsWide';
import { metrics } from '@/theme';
import { getMinTableWidth, sizeColumns, type Column } from './tableColumns';

/** Sizes `columns` for `items`, and tells whether they fit the view that is given `onLayout`. */
export function useTableLayout<Item>(columns: Column<Item>[], items: readonly Item[]) {
  const isWide = useIsWide();
  const fontScale = useFontScale();
  const [width, setWidth] = useState<number>();
  const sizedColumns = sizeColumns(columns, items, fontScale);
  const minWidth = Math.max(metrics.tableBreakpoint * fontScale, getMinTableWidth(sizedColumns));
  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen behind another one measures zero.
    if (layout.width > 0) setWidth(layout.width);
  }
  return { sizedColumns, fitsTable: width === undefined ? isWide : width >= minWidth, onLayout };
}
