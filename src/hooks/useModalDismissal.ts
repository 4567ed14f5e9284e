import { useEffect, useEffectEvent, useRef } from 'react';
import { BackHandler, type View } from 'react-native';

/** Closes a modal with Android's back button. Attach the returned ref to the modal's root view. */
export function useModalDismissal(onClose: () => void) {
  const closeModal = useEffectEvent(onClose);
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      closeModal();
      return true;
    });
    return () => subscription.remove();
  }, []);
  return useRef<View>(null);
}
