import { maxBy, zip } from 'es-toolkit';
import { tokenizeText } from '../text/search';
import { parseNumberCell } from './numberFormat';
import type { FieldDefinition } from './table';
import type { Cell, Worksheet, WorksheetRow } from './worksheet';

export const MAX_HEADER_SEARCH_ROWS = 50;
const MAX_HEADER_LENGTH = 80;
const STOP_WORDS = new Set('a al de del el la en of the opcional obligatorio'.split(' '));

/** "Cód. de Barras", "cod_barras" and "CodBarras" all give "cod barras". */
export function normalizeHeader(header: Cell): string {
  const spaced = String(header)
    .replace(/^\$(?! ?(precio|costo))/i, 'precio ')
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .replace(/([a-z])(\d)/gi, '$1 $2')
    .replace(/\b([a-z])\.([a-z])\.([a-z])\b(?:\.([a-z])\b)?/gi, '$1$2$3$4');
  return tokenizeText(spaced)
    .filter((word, index) => index === 0 || !STOP_WORDS.has(word))
    .join(' ');
}

export function listMatchedFields(cells: Cell[], fields: readonly FieldDefinition[]) {
  const headers = cells
    .filter((cell) => String(cell).length <= MAX_HEADER_LENGTH)
    .map(normalizeHeader);
  return fields.filter((definition) =>
    definition.headers.some((pattern) => headers.some((header) => pattern.test(header))),
  );
}

function countKnownHeaders(cells: Cell[], fields: readonly FieldDefinition[]): number {
  return cells.filter((cell) => listMatchedFields([cell], fields).length > 0).length;
}

function hasNumber(cells: Cell[]): boolean {
  return cells.some((cell) => parseNumberCell(cell, 0) !== null);
}

/** The row that names the most fields. With unknown names, the first row of several texts. */
export function findHeaderRow(sheet: Worksheet, fields: readonly FieldDefinition[]) {
  const topRows = sheet.rows.slice(0, MAX_HEADER_SEARCH_ROWS);
  const multiCellRows = topRows.filter(({ cells }) => cells.filter(Boolean).length > 1);
  const candidates = multiCellRows.length > 0 ? multiCellRows : topRows;
  const bestRow = maxBy(candidates, (row) => listMatchedFields(row.cells, fields).length);
  if (!bestRow) return undefined;
  const isDataRow = hasNumber(bestRow.cells) && countKnownHeaders(bestRow.cells, fields) < 2;
  return isDataRow ? undefined : bestRow;
}

/** The header row, and the next one if it subdivides it, as "Costo" and "Venta" under "Precio". */
export function listHeaderRows(
  sheet: Worksheet,
  rowNumber: number,
  fields: readonly FieldDefinition[],
) {
  const headerRow = sheet.rows.find((row) => row.rowNumber === rowNumber);
  const nextRow = sheet.rows.find((row) => row.rowNumber === rowNumber + 1);
  if (!headerRow) return [];
  const numericFields = fields.filter((definition) => definition.numberKind);
  const isSubheader =
    nextRow && !hasNumber(nextRow.cells) && countKnownHeaders(nextRow.cells, numericFields) > 1;
  return isSubheader ? [headerRow, nextRow] : [headerRow];
}

export function joinHeaderRows([headerRow, subheaderRow]: WorksheetRow[]): Cell[] {
  let parentHeader: Cell = '';
  return zip(headerRow?.cells ?? [], subheaderRow?.cells ?? []).map(
    ([header = '', subheader = '']) => {
      parentHeader = header || parentHeader;
      return subheader === '' || subheader === header
        ? header
        : `${parentHeader} ${subheader}`.trim();
    },
  );
}
