import { useEffect, useState } from 'react';
import { Animated, Easing, Platform } from 'react-native';

const DURATION_MS = 180;

/** A browser has no native driver, so there the animation would compete with typing and scanning. */
const IS_ANIMATED = Platform.OS !== 'web';

/** Goes from 0 to 1 when the component mounts. */
export function useEntranceProgress(): Animated.Value {
  const [progress] = useState(() => new Animated.Value(IS_ANIMATED ? 0 : 1));
  useEffect(() => {
    if (!IS_ANIMATED) return;
    Animated.timing(progress, {
      toValue: 1,
      duration: DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    }).start();
  }, [progress]);
  return progress;
}
