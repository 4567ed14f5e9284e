import { useWindowDimensions } from 'react-native';
import { metrics } from '@/theme';

/** True where the side menu replaces the tabs. */
export function useIsWide(): boolean {
  return useWindowDimensions().width >= metrics.wideBreakpoint;
}
