import type { SelectOnFocusProps } from './selectOnFocusProps';

/**
 * react-native-web's `selectTextOnFocus` selects from a timer. A busy browser handles keys before
 * timers, so the timer would select the first typed keys and the next key would replace them.
 */
export const selectOnFocusProps: SelectOnFocusProps = {
  onFocus(event) {
    const input = event.target as unknown as HTMLInputElement;
    input.select();
    // Safari clears the selection after this event, when the click positions the caret.
    const timer = setTimeout(() => {
      if (document.activeElement === input) input.select();
    });
    input.addEventListener('beforeinput', () => clearTimeout(timer), { once: true });
  },
};
