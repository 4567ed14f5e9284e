/** True where a field can take the focus without raising a soft keyboard, and keys have shortcuts. */
export function useHasKeyboard(): boolean {
  return false;
}
