import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

function subscribeToKeyboard(onChange: () => void): () => void {
  const showSubscription = Keyboard.addListener('keyboardDidShow', onChange);
  const hideSubscription = Keyboard.addListener('keyboardDidHide', onChange);
  return () => {
    showSubscription.remove();
    hideSubscription.remove();
  };
}

/** The padding that clears the home indicator. Zero while the keyboard covers it. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  const isKeyboardVisible = useSyncExternalStore(subscribeToKeyboard, () => Keyboard.isVisible());
  return isKeyboardVisible ? 0 : bottom;
}
