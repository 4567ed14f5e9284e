import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import type { Shortcuts } from './useShortcuts';

function findHandler(shortcuts: Shortcuts, { key, target }: KeyboardEvent) {
  const element = target as HTMLElement;
  const isInField = element instanceof HTMLInputElement;
  const isCharacter = /^\S$/.test(key);
  const editsText = isInField && element.value !== '' && (isCharacter || key === 'Delete');
  const activatesControl = key === 'Enter' && element.tabIndex >= 0;
  if (editsText || activatesControl) return undefined;
  return shortcuts[key] ?? (isCharacter && !isInField && shortcuts.Character);
}

/** Handles keys while the caller's screen, or its sheet, is the one in front. */
export function useShortcuts(shortcuts: Shortcuts, { isInSheet } = { isInSheet: false }): void {
  const isFocused = useIsFocused();
  const handleKey = useEffectEvent((event: KeyboardEvent) => {
    const openSheetCount = document.querySelectorAll('[role="dialog"]').length;
    if (openSheetCount !== (isInSheet ? 1 : 0)) return;
    if (event.ctrlKey || event.metaKey || event.altKey) return;
    const handler = findHandler(shortcuts, event);
    if (!handler) return;
    // A character goes on to the field that its handler focuses.
    if (event.key in shortcuts) event.preventDefault();
    handler();
  });

  useEffect(() => {
    if (!isFocused) return;
    // In the capture phase, because a text input stops its key events from bubbling.
    document.addEventListener('keydown', handleKey, true);
    return () => document.removeEventListener('keydown', handleKey, true);
  }, [isFocused]);
}
