import { Dimensions, useWindowDimensions } from 'react-native';
import { metrics } from '@/theme';
import { useFontScale } from '../useFontScale';
import { useIsWide } from '../useIsWide';

const MIN_WINDOW_WIDTH = 740;

/** Whether the catalog fits beside the cart. A phone on its side has the width but not the height. */
export function useFitsWideCounter(): boolean {
  const { width } = useWindowDimensions();
  const minWidth = MIN_WINDOW_WIDTH * useFontScale();
  // The window's height would change the layout whenever the soft keyboard opens.
  const screen = Dimensions.get('screen');
  const isTablet = Math.min(screen.width, screen.height) >= metrics.compactBreakpoint;
  return useIsWide() || (isTablet && width >= minWidth);
}
