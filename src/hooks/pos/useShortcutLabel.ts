import { useHasKeyboard } from '../useHasKeyboard';

/** Returns a function that passes a key's name through only where there is a keyboard. */
export function useShortcutLabel(): (key: string) => string | undefined {
  const hasKeyboard = useHasKeyboard();
  return (key) => (hasKeyboard ? key : undefined);
}
