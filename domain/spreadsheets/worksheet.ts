import { RuleViolation } from '../RuleViolation';

/** Trimmed text, or a number that the file stores as one. An empty cell is the empty string. */
export type Cell = string | number;

export interface WorksheetRow {
  /** As the spreadsheet program shows it, starting at 1. */
  rowNumber: number;
  cells: Cell[];
}

export interface Worksheet {
  name: string;
  /** Empty rows are left out. */
  rows: WorksheetRow[];
}

export const MAX_ROW_COUNT = 100_000;
const MAX_FILE_BYTES = 20 * 1024 * 1024;

export function assertFileSize(byteCount: number): void {
  if (byteCount <= MAX_FILE_BYTES) return;
  throw new RuleViolation(
    'file_too_large',
    'El archivo pesa más de 20 MB. Dividilo en partes e importalas de a una.',
  );
}

export function assertRowCount(rowCount: number): void {
  if (rowCount <= MAX_ROW_COUNT) return;
  throw new RuleViolation(
    'too_many_rows',
    'La planilla tiene más de 100.000 filas. Dividila en partes e importalas de a una.',
  );
}
