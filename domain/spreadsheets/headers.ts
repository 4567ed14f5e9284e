import { maxBy } from 'es-toolkit';
import { tokenizeText } from '../text/search';
import { parseNumberCell } from './numberFormat';
import type { FieldDefinition } from './table';
import type { Cell, Worksheet } from './worksheet';

export const MAX_HEADER_SEARCH_ROWS = 50;
const MAX_HEADER_LENGTH = 80;
const STOP_WORDS = new Set('a al de del el la en of the'.split(' '));

/** "Cód. de Barras", "cod_barras" and "CodBarras" all give "cod barras". */
export function normalizeHeader(header: Cell): string {
  const spaced = String(header)
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .replace(/([a-z])(\d)/gi, '$1 $2')
    .replace(/\b([a-z])\.([a-z])\.([a-z])\b(?:\.([a-z])\b)?/gi, '$1$2$3$4');
  return tokenizeText(spaced)
    .filter((word) => !STOP_WORDS.has(word))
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

/** The row that names the most fields. With unknown names, the first row of several texts. */
export function findHeaderRow(sheet: Worksheet, fields: readonly FieldDefinition[]) {
  const topRows = sheet.rows.slice(0, MAX_HEADER_SEARCH_ROWS);
  const multiCellRows = topRows.filter(({ cells }) => cells.filter(Boolean).length > 1);
  const candidates = multiCellRows.length > 0 ? multiCellRows : topRows;
  const bestRow = maxBy(candidates, (row) => listMatchedFields(row.cells, fields).length);
  if (!bestRow) return undefined;
  const hasNumber = bestRow.cells.some((cell) => parseNumberCell(cell, 0) !== null);
  const knownHeaders = bestRow.cells.filter((cell) => listMatchedFields([cell], fields).length > 0);
  return hasNumber && knownHeaders.length < 2 ? undefined : bestRow;
}
