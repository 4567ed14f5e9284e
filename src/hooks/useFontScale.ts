import { useWindowDimensions } from 'react-native';
import { metrics } from '@/theme';

/** The system's text size factor, as far as the app follows it. Widths that hold text scale by it. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, metrics.maxFontScale);
}
