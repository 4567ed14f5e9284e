import { useEffect, useRef } from 'react';
import type { View } from 'react-native';
import { registerOpenModal } from '@/stores/useModalStore';
import { useBackButton } from './useBackButton';

/** Closes a modal with Android's back button. Attach the returned ref to the modal's root view. */
export function useModalDismissal(onClose: () => void) {
  useBackButton(onClose);
  useEffect(() => registerOpenModal(), []);
  return useRef<View>(null);
}
