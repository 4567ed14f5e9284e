import { sortBy } from 'es-toolkit';
import { buildCsvFile } from '../text/csv';
import type { WorksheetRow } from './worksheet';

const MAX_QUOTED_LENGTH = 60;

/** Why a row is skipped (an error), or what is left out of a row that is imported (a warning). */
export interface RowIssue {
  row: number;
  /** How the user knows the row, such as the product's name. */
  name: string;
  reason: string;
}

/** Thrown while reading a row that has to be skipped. `message` is the reason that the user sees. */
export class RowError extends Error {}

export function shortenText(text: string): string {
  // By code point: half of a surrogate pair is not valid text.
  const characters = Array.from(text);
  return characters.length > MAX_QUOTED_LENGTH
    ? `${characters.slice(0, MAX_QUOTED_LENGTH).join('')}…`
    : text;
}

/** Identifies a row that has no name, such as a section heading in the code column. */
export function describeRow({ cells }: WorksheetRow): string {
  return shortenText(cells.filter((cell) => cell !== '').join(' · '));
}

/** A cell's value for the reason of an issue. */
export function quoteValue(text: string): string {
  return `«${shortenText(text)}»`;
}

export function buildRowIssueFile(errors: readonly RowIssue[], warnings: readonly RowIssue[]) {
  const issues = [
    ...errors.map((issue) => ({ ...issue, outcome: 'No se importa' })),
    ...warnings.map((issue) => ({ ...issue, outcome: 'Aviso' })),
  ];
  return buildCsvFile('filas-para-revisar', [
    ['Fila', 'Nombre', 'Resultado', 'Motivo'],
    ...sortBy(issues, ['row']).map(({ row, name, outcome, reason }) => [
      row,
      name,
      outcome,
      reason,
    ]),
  ]);
}
