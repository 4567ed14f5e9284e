import { useWindowDimensions } from 'react-native';
import { metrics } from '@/theme';

/** True on an upright phone, where there is no room for a dialog or a labelled header button. */
export function useIsCompact(): boolean {
  return useWindowDimensions().width < metrics.compactBreakpoint;
}
