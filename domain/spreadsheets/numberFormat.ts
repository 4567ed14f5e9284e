/** Numbers as spreadsheets spell them. Unlike typed input, a whole column decides the notation. */
import Big from 'big.js';
import type { Cell } from './worksheet';

export const DECIMAL_SEPARATORS = ['comma', 'point'] as const;
export type DecimalSeparator = (typeof DECIMAL_SEPARATORS)[number];

const NOTATIONS: Record<DecimalSeparator, RegExp> = {
  comma: /^(-?)(\d*|[1-9]\d{0,2}(?:[.' ]\d{3})+)(?:,(\d*))?$/,
  point: /^(-?)(\d*|[1-9]\d{0,2}(?:[,' ]\d{3})+)(?:\.(\d*))?$/,
};
const AMBIGUOUS_NOTATION = /^-?[1-9]\d{0,2}[.,]\d{3}$/;
const EXPONENT_NOTATION = /^-?\d([.,]\d+)?e[+-]\d{1,2}$/i;
const BARE_NUMBER = /^[\d.,]*$/;
const PESO_MARKS = /ar\$|\$|ars|pesos?|[.,]-+$/gi;
const UNIT_SUFFIX = /(\d) ?(u|un|uds?|unid|unidad|unidades|kgs?|mts?|lts?)\.?$/i;
/** A spreadsheet keeps 15 significant digits; the rest of a double is noise. */
const SIGNIFICANT_DIGITS = 15;

function stripSymbols(text: string): string {
  if (BARE_NUMBER.test(text)) return text;
  return text
    .normalize('NFKC')
    .replace(PESO_MARKS, '')
    .replace(/\s+/g, ' ')
    .replace(UNIT_SUFFIX, '$1')
    .replaceAll('’', "'")
    .trim()
    .replace(/^['+]/, '')
    .replace(/^[-−–] ?(.+)$|^\( ?(.+?) ?\)$|^(.+?) ?-$/, '-$1$2$3');
}

function parseDecimal(text: string, separator: DecimalSeparator): Big | null {
  const match = /\d/.test(text) ? NOTATIONS[separator].exec(text) : null;
  if (!match) return null;
  const [, sign, integerPart = '', fractionPart = ''] = match;
  return new Big(`${sign}0${integerPart.replace(/\D/g, '')}.${fractionPart}0`);
}

function parseCell(cell: Cell, separator: DecimalSeparator): Big | null {
  if (typeof cell === 'number') {
    return Number.isFinite(cell) ? new Big(cell.toPrecision(SIGNIFICANT_DIGITS)) : null;
  }
  const text = stripSymbols(cell);
  if (EXPONENT_NOTATION.test(text)) return new Big(text.replace(',', '.'));
  return parseDecimal(text, separator) ?? parseDecimal(text, getOtherSeparator(separator));
}

function getOtherSeparator(separator: DecimalSeparator): DecimalSeparator {
  return separator === 'comma' ? 'point' : 'comma';
}

/**
 * The cell as an integer with `scale` decimals, rounded half up, or null if it is not a number.
 * `separator` matters only for a cell that reads both ways, such as "1.800".
 */
export function parseNumberCell(cell: Cell, scale: number, separator: DecimalSeparator = 'comma') {
  const value = parseCell(cell, separator);
  if (!value) return null;
  const scaled = value.times(10 ** scale).round(0, Big.roundHalfUp);
  return scaled.eq(0) ? 0 : scaled.toNumber();
}

export function isAmbiguousNumber(cell: Cell): boolean {
  return typeof cell === 'string' && AMBIGUOUS_NOTATION.test(stripSymbols(cell));
}

/** The decimal separator under which an ambiguous cell is a number of thousands. */
export function getSeparatorForThousands(ambiguousCell: Cell): DecimalSeparator {
  return stripSymbols(String(ambiguousCell)).includes('.') ? 'comma' : 'point';
}

/** The separators that some cell proves, because it is a number in that notation only. */
export function listProvenSeparators(cells: readonly Cell[]): DecimalSeparator[] {
  const texts = cells.filter((cell) => typeof cell === 'string').map(stripSymbols);
  return DECIMAL_SEPARATORS.filter((separator) => {
    const otherNotation = NOTATIONS[getOtherSeparator(separator)];
    return texts.some((text) => !otherNotation.test(text) && parseDecimal(text, separator));
  });
}
