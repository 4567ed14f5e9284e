import { createFocusTrap } from 'focus-trap';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { View } from 'react-native';

/** Keeps the keyboard inside a modal, closes it with Escape, and then gives the focus back. */
export function useModalDismissal(onClose: () => void) {
  const ref = useRef<View>(null);
  const closeModal = useEffectEvent(onClose);
  // Read while rendering, before a field with autoFocus takes the focus.
  const [opener] = useState(() => document.activeElement as HTMLElement);

  useEffect(() => {
    const element = ref.current as unknown as HTMLElement;
    element.tabIndex = -1;
    element.style.outline = 'none';
    const trap = createFocusTrap(element, {
      initialFocus: element.contains(document.activeElement) ? false : element,
      fallbackFocus: element,
      delayInitialFocus: false,
      returnFocusOnDeactivate: false,
      allowOutsideClick: true,
      escapeDeactivates: false,
    });
    trap.activate();
    // On the element itself, because a text input stops its keys before they reach the document.
    const closeOnEscape = (event: KeyboardEvent) => event.key === 'Escape' && closeModal();
    element.addEventListener('keydown', closeOnEscape);
    return () => {
      element.removeEventListener('keydown', closeOnEscape);
      trap.deactivate();
      if (document.activeElement === document.body) opener.focus();
    };
  }, [opener]);

  return { ref };
}
