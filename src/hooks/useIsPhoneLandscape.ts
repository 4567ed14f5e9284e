import { Dimensions } from 'react-native';
import { metrics } from '@/theme';
import { useIsCompact } from './useIsCompact';
import { useIsWide } from './useIsWide';

/** True on a phone on its side, which has a tablet's width but little height. */
export function useIsPhoneLandscape(): boolean {
  const isCompact = useIsCompact();
  const isWide = useIsWide();
  // The window's height would change the layout whenever the soft keyboard opens.
  const { width, height } = Dimensions.get('screen');
  return !isCompact && !isWide && Math.min(width, height) < metrics.compactBreakpoint;
}
