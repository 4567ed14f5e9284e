import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Takes over Android's back button while `isEnabled` and the screen is in front. */
export function useBackButton(onPress: () => void, isEnabled = true): void {
  const handlePress = useEffectEvent(onPress);
  const isActive = useIsFocused() && isEnabled && Platform.OS === 'android';
  useEffect(() => {
    if (!isActive) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handlePress();
      return true;
    });
    return () => subscription.remove();
  }, [isActive]);
}
