import { uniqBy } from 'es-toolkit';
import { isBlankCell } from '../spreadsheets/cells';
import { normalizeText } from '../text/search';

/** "38; 39" and "S, M" are lists, whereas "37,5" and "35/36" are single sizes. */
const SIZE_SEPARATOR = /[;|\n]|,(?![05]\b)/;

export function parseSizes(text: string): string[] {
  const sizes = text
    .split(SIZE_SEPARATOR)
    .map((size) => size.trim().replace(/^(\d+)[.,]0$/, '$1'))
    .filter((size) => !isBlankCell(size));
  return uniqBy(sizes, normalizeText);
}
