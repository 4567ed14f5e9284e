import { useIsWide } from '../useIsWide';
import { HAS_SHORTCUTS } from './useShortcuts';

/** Returns a function that passes a key's name through only where there is a keyboard. */
export function useShortcutLabel(): (key: string) => string | undefined {
  const isShown = useIsWide() && HAS_SHORTCUTS;
  return (key) => (isShown ? key : undefined);
}
