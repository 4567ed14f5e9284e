import { range } from 'es-toolkit';
import { detectNumberFormats } from './detectNumberFormats';
import { findHeaderRow, joinHeaderRows, listHeaderRows, listMatchedFields } from './headers';
import { mapColumns } from './mapColumns';
import type { FieldDefinition, Table, TableChoices, TableColumn, TableLayout } from './table';
import { assertRowCount, type Cell, type Worksheet, type WorksheetRow } from './worksheet';

const MAX_SAMPLE_COUNT = 200;
const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

function getColumnLetters(index: number): string {
  const prefixIndex = Math.floor(index / LETTERS.length) - 1;
  const prefix = prefixIndex < 0 ? '' : getColumnLetters(prefixIndex);
  return prefix + LETTERS.charAt(index % LETTERS.length);
}

function listSamples(rows: WorksheetRow[], columnIndex: number): Cell[] {
  const samples: Cell[] = [];
  for (const { cells } of rows) {
    const cell = cells[columnIndex] ?? '';
    if (cell !== '') samples.push(cell);
    if (samples.length === MAX_SAMPLE_COUNT) break;
  }
  return samples;
}

function listColumns(headerCells: Cell[], rows: WorksheetRow[]): TableColumn[] {
  const columnCount = rows.reduce(
    (max, row) => Math.max(max, row.cells.length),
    headerCells.length,
  );
  return range(columnCount)
    .map((index) => {
      const header = String(headerCells[index] ?? '').replace(/\s+/g, ' ');
      const label = header || `Columna ${getColumnLetters(index)}`;
      return { index, header, label, samples: listSamples(rows, index) };
    })
    .filter(({ header, samples }) => header !== '' || samples.length > 0);
}

/** The first sheet that names every required field, or else the first sheet. */
function findSheetIndex(sheets: readonly Worksheet[], fields: readonly FieldDefinition[]): number {
  const requiredFields = fields.filter((definition) => definition.isRequired);
  const sheetIndex = sheets.findIndex((sheet) => {
    const headerCells = findHeaderRow(sheet, fields)?.cells ?? [];
    return listMatchedFields(headerCells, requiredFields).length === requiredFields.length;
  });
  return Math.max(0, sheetIndex);
}

/** Finds the sheet and its header row. `choices` override each. */
export function findTableLayout(
  sheets: readonly Worksheet[],
  fields: readonly FieldDefinition[],
  choices: TableChoices<string>,
): TableLayout {
  const sheetIndex = choices.sheetIndex ?? findSheetIndex(sheets, fields);
  const sheet = sheets[sheetIndex];
  if (!sheet) throw new RangeError(`sheetIndex ${sheetIndex} is not below ${sheets.length}`);

  const headerRowNumber = choices.headerRowNumber ?? findHeaderRow(sheet, fields)?.rowNumber ?? 0;
  const headerRows = listHeaderRows(sheet, headerRowNumber, fields);
  const repeatsHeader = ({ cells }: WorksheetRow) =>
    headerRows.some((row) => row.cells.every((header, index) => header === (cells[index] ?? '')));
  const rows = sheet.rows.filter((row) => row.rowNumber > headerRowNumber && !repeatsHeader(row));
  assertRowCount(rows.length);

  return {
    sheetIndex,
    headerRowNumber,
    rows,
    columns: listColumns(joinHeaderRows(headerRows), rows),
  };
}

/** Finds each field's column and number format. `choices` override each. */
export function mapTable<Field extends string>(
  layout: TableLayout,
  fields: readonly FieldDefinition<Field>[],
  choices: TableChoices<Field>,
): Table<Field> {
  const { mapping, missingFields, questions } = mapColumns(layout.columns, fields, choices);
  const formats = detectNumberFormats({ ...layout, mapping }, fields, choices.answers);
  return {
    ...layout,
    fields,
    mapping,
    missingFields,
    decimalSeparators: formats.decimalSeparators,
    questions: [...questions, ...formats.questions],
  };
}

export function readTable<Field extends string>(
  sheets: readonly Worksheet[],
  fields: readonly FieldDefinition<Field>[],
  choices: TableChoices<Field> = {},
): Table<Field> {
  return mapTable(findTableLayout(sheets, fields, choices), fields, choices);
}
