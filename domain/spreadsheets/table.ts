/** The vocabulary of an import: the fields it expects, and the table that a sheet gives for them. */
import { parseNumberCell, type DecimalSeparator } from './numberFormat';
import type { Cell, WorksheetRow } from './worksheet';

export interface FieldDefinition<Field extends string = string> {
  field: Field;
  label: string;
  /** Patterns for the output of `normalizeHeader`, best first. */
  headers: readonly RegExp[];
  /** The field's columns, best first, when they are already known. Overrides `headers`. */
  columnIndexes?: readonly number[];
  isRequired?: boolean;
  /** The column of a numeric field has its number format detected. */
  numberKind?: 'money' | 'quantity';
  /** Except under the first pattern, a column where most values fail this test is a last resort. */
  isTypicalValue?(cell: Cell): boolean;
  /** Asks the user when several columns match equally well, instead of taking the first. */
  asksOnTie?: boolean;
}

export interface TableColumn {
  index: number;
  header: string;
  /** The header, or "Columna C" when there is none. */
  label: string;
  /** The first values that are not empty. */
  samples: Cell[];
}

/** Field to column index. Null or absent means that the field is not imported. */
export type ColumnMapping<Field extends string> = Partial<Record<Field, number | null>>;

/** Something that the file leaves ambiguous. */
export interface Question {
  id: string;
  text: string;
  options: { value: string; label: string }[];
  answer: string | undefined;
}

export type Answers = Record<string, string>;

/** The user's decisions. Whatever is absent is detected. */
export interface TableChoices<Field extends string> {
  sheetIndex?: number;
  /** 0 means that the sheet has no header row. */
  headerRowNumber?: number;
  mapping?: ColumnMapping<Field>;
  answers?: Answers;
}

export interface TableLayout {
  sheetIndex: number;
  headerRowNumber: number;
  columns: TableColumn[];
  /** The rows below the header, without repetitions of the header. */
  rows: WorksheetRow[];
}

export interface Table<Field extends string> extends TableLayout {
  fields: readonly FieldDefinition<Field>[];
  mapping: ColumnMapping<Field>;
  decimalSeparators: Partial<Record<Field, DecimalSeparator>>;
  missingFields: FieldDefinition<Field>[];
  questions: Question[];
}

/** One row, read by field. A field with no column reads as an empty cell. */
export interface TableRecord<Field extends string> {
  rowNumber: number;
  getCell(field: Field): Cell;
  getText(field: Field): string;
  /** An integer with `scale` decimals, or null if the cell is not a number. */
  getNumber(field: Field, scale: number): number | null;
}

export function createQuestion(
  question: Omit<Question, 'answer'>,
  answers: Answers = {},
): Question {
  const answer = question.options.find(({ value }) => value === answers[question.id])?.value;
  return { ...question, answer };
}

export function findColumn<Field extends string>(
  { columns, mapping }: Pick<Table<Field>, 'columns' | 'mapping'>,
  field: Field,
): TableColumn | undefined {
  return columns.find(({ index }) => index === mapping[field]);
}

export function isTableReady<Field extends string>(table: Table<Field>): boolean {
  return table.missingFields.length === 0 && table.questions.every(({ answer }) => answer);
}

export function createRecord<Field extends string>(
  { mapping, decimalSeparators }: Table<Field>,
  { rowNumber, cells }: WorksheetRow,
): TableRecord<Field> {
  function getCell(field: Field): Cell {
    const columnIndex = mapping[field];
    return typeof columnIndex === 'number' ? (cells[columnIndex] ?? '') : '';
  }
  return {
    rowNumber,
    getCell,
    getText: (field) => String(getCell(field)),
    getNumber: (field, scale) => parseNumberCell(getCell(field), scale, decimalSeparators[field]),
  };
}
