import { useWindowDimensions } from 'react-native';
import { useFontScale } from '../useFontScale';
import { useIsPhoneLandscape } from '../useIsPhoneLandscape';
import { useIsWide } from '../useIsWide';

const MIN_WINDOW_WIDTH = 740;

/** Whether the catalog fits beside the cart. */
export function useFitsWideCounter(): boolean {
  const { width } = useWindowDimensions();
  const minWidth = MIN_WINDOW_WIDTH * useFontScale();
  const isPhoneLandscape = useIsPhoneLandscape();
  return useIsWide() || (!isPhoneLandscape && width >= minWidth);
}
