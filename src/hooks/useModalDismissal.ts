import { useRef } from 'react';
import type { View } from 'react-native';
import { useBackButton } from './useBackButton';

/** Closes a modal with Android's back button. Attach the returned ref to the modal's root view. */
export function useModalDismissal(onClose: () => void) {
  useBackButton(onClose);
  return useRef<View>(null);
}
