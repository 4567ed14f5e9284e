import { createElement, type ReactNode } from 'react';
import { MEASURE_PATTERN } from './measurePattern';

/** Includes the hexadecimal digits of a sale's code. */
const HYPHENATED_NUMBER = /(\b[\dA-F]+(?:-[\dA-F]+)+\b)/;
const NEGATIVE_AMOUNT = /−\$\s[\d.,]*\d/;
const NUMBER_WITH_AFFIX = new RegExp(`(${MEASURE_PATTERN.source}|${NEGATIVE_AMOUNT.source})`, 'i');

/** Moves to the next line whole, and breaks only if it is wider than a line. */
const UNBROKEN_STYLE = { display: 'inline-block' };
const NO_WRAP_STYLE = { whiteSpace: 'nowrap' };

/** `pattern` has one capturing group, so its matches are at the odd indexes of the split text. */
function wrapMatches(
  text: string,
  pattern: RegExp,
  style: object,
  renderRest: (rest: string) => ReactNode = (rest) => rest,
): ReactNode {
  const parts = text.split(pattern);
  if (parts.length === 1) return renderRest(text);
  return parts.map((part, index) =>
    index % 2 === 1 ? createElement('span', { key: index, style }, part) : renderRest(part),
  );
}

/**
 * A browser breaks a CUIT or a document number at its hyphens, and a number from its unit or its
 * minus sign. Non-breaking characters would end up in the text that people copy, and would not
 * match a search of the page.
 */
export function preventNumberBreaks(content: ReactNode): ReactNode {
  if (typeof content !== 'string') return content;
  return wrapMatches(content, HYPHENATED_NUMBER, UNBROKEN_STYLE, (rest) =>
    wrapMatches(rest, NUMBER_WITH_AFFIX, NO_WRAP_STYLE),
  );
}
