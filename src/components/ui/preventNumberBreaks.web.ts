import { createElement, type ReactNode } from 'react';

/** Includes the hexadecimal digits of a sale's code. */
const HYPHENATED_NUMBER = /(\b[\dA-F]+(?:-[\dA-F]+)+\b)/;

/** Moves to the next line whole, and breaks only if it is wider than a line. */
const UNBROKEN_STYLE = { display: 'inline-block' };

/**
 * A browser breaks a CUIT or a document number at its hyphens. Non-breaking hyphens would end up in
 * the text that people copy, and would not match a search of the page.
 */
export function preventNumberBreaks(content: ReactNode): ReactNode {
  if (typeof content !== 'string' || !HYPHENATED_NUMBER.test(content)) return content;
  return content
    .split(HYPHENATED_NUMBER)
    .map((part, index) =>
      HYPHENATED_NUMBER.test(part)
        ? createElement('span', { key: index, style: UNBROKEN_STYLE }, part)
        : part,
    );
}
