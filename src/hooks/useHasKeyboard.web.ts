import { useIsWide } from './useIsWide';

const touchScreenQuery = matchMedia('(pointer: coarse)');

/** A tablet on its side is as wide as a computer, so the width alone does not tell them apart. */
export function useHasKeyboard(): boolean {
  return useIsWide() && !touchScreenQuery.matches;
}
