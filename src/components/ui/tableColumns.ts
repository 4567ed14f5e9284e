/** The columns of a table, and the width that each needs for its content. */
import { sumBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { space } from '@/theme';
import { getLegibleAmountWidth } from './FittedAmount';

/** Rows past these do not count, so that loading another page seldom changes the layout. */
const SAMPLE_ROW_COUNT = 100;
const TITLE_CHARACTER_WIDTH = 9;
/** The first column names the record. A text cell fits a date or a long word. */
const MIN_WIDTHS = { first: 176, noWrap: 136, text: 104 };

export interface Column<Item> {
  title: string;
  /** A string is styled for its column; any other node is shown as it is. */
  render(item: Item): ReactNode;
  flex?: number;
  /** Right-aligned, in the monospaced font. */
  isNumeric?: boolean;
  /** Of a numeric column: the figure that the row is read for. */
  isBold?: boolean;
  /** Wide enough for a status tag, a CUIT or a document number to stay on one line. */
  noWrap?: boolean;
}

export interface SizedColumn<Item> extends Column<Item> {
  minWidth: number;
  /** The length of the longest number, which sets the font size of the whole column. */
  numberLength?: number;
}

function measureNumbers<Item>(column: Column<Item>, items: readonly Item[]) {
  const cells = items.slice(0, SAMPLE_ROW_COUNT).map((item) => column.render(item));
  const numberLength = Math.max(
    1,
    ...cells.map((cell) => (typeof cell === 'object' ? 0 : String(cell ?? '').length)),
  );
  const hasElements = cells.some((cell) => typeof cell === 'object' && cell !== null);
  const minWidth = Math.max(
    getLegibleAmountWidth(column.isBold ? 'amount' : 'number', numberLength),
    hasElements ? MIN_WIDTHS.text : 0,
    ...column.title.split(' ').map((word) => word.length * TITLE_CHARACTER_WIDTH),
  );
  return { minWidth, numberLength };
}

function measureText({ noWrap }: Column<never>, index: number) {
  if (index === 0) return { minWidth: MIN_WIDTHS.first };
  return { minWidth: noWrap ? MIN_WIDTHS.noWrap : MIN_WIDTHS.text };
}

export function sizeColumns<Item>(
  columns: Column<Item>[],
  items: readonly Item[],
  fontScale: number,
): SizedColumn<Item>[] {
  return columns.map((column, index) => {
    const size = column.isNumeric ? measureNumbers(column, items) : measureText(column, index);
    return { ...column, ...size, minWidth: size.minWidth * fontScale };
  });
}

/** Includes the gaps and the padding of `TableRow`, and the border of its card. */
export function getMinTableWidth(columns: SizedColumn<never>[]): number {
  const gapsWidth = (columns.length - 1) * space.md;
  return sumBy(columns, ({ minWidth }) => minWidth) + gapsWidth + 2 * (space.lg + 1);
}
