import type { ReactNode } from 'react';
import { MEASURE_PATTERN } from './measurePattern';

/**
 * Keeps a number with its unit, and an amount in a sentence with its minus sign. Android and iOS
 * follow Unicode's line breaking, which already keeps a hyphen with the digit after it.
 */
export function preventNumberBreaks(content: ReactNode): ReactNode {
  if (typeof content !== 'string') return content;
  return content
    .replace(MEASURE_PATTERN, (measure) => measure.replace(' ', '\u00A0'))
    .replace(/ −(?=\$)/g, ' −\u2060');
}
