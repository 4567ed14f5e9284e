import { useDebounce } from 'use-debounce';

/** Longer than the gap between a scanner's keystrokes, so that a scan never runs a search. */
const NUMBER_SEARCH_DELAY_MS = 250;

/** What a scan field should search for: words at once, and digits when the typing pauses. */
export function useSearchedText(text: string): string {
  const isNumber = /^\d+$/.test(text);
  const [delayedNumber] = useDebounce(isNumber ? text : '', NUMBER_SEARCH_DELAY_MS);
  return isNumber ? delayedNumber : text;
}
