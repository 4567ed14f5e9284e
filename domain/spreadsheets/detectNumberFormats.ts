import { formatFixedPoint } from '../numbers/fixedPoint';
import {
  DECIMAL_SEPARATORS,
  getSeparatorForThousands,
  isAmbiguousNumber,
  listProvenSeparators,
  parseNumberCell,
  type DecimalSeparator,
} from './numberFormat';
import {
  createQuestion,
  findColumn,
  type Answers,
  type FieldDefinition,
  type Question,
  type Table,
} from './table';
import type { Cell } from './worksheet';

const AMBIGUOUS_DECIMAL_COUNT = 3;

/** Whether amounts such as "1.800" can only be thousands, although no cell shows decimals. */
function hasWholeAmounts(cells: Cell[]): boolean {
  const ambiguousTexts = cells.filter(isAmbiguousNumber).map(String);
  const isPesoNotation = ambiguousTexts.every((text) => /\$\s*\d+\./.test(text));
  // A format that pads 1.8 to "1.800" would also pad 950 to "950.000".
  const isUnpadded =
    ambiguousTexts.some((text) => text.endsWith('0')) &&
    cells.some((cell) => typeof cell === 'string' && /^[$\s]*[1-9]\d{0,2}$/.test(cell));
  const separators = new Set(ambiguousTexts.map(getSeparatorForThousands));
  return separators.size === 1 && (isPesoNotation || isUnpadded);
}

function inferSeparator(definition: FieldDefinition, cells: Cell[], allNumericCells: Cell[]) {
  const proven = listProvenSeparators(cells);
  if (proven.length > 0) return proven.length === 1 ? proven[0] : undefined;
  const provenInFile = listProvenSeparators(allNumericCells);
  const fileSeparator = provenInFile.length === 1 ? provenInFile[0] : undefined;
  if (definition.numberKind === 'quantity') return fileSeparator;
  // Other columns are not enough to give an amount of money three decimals.
  const separator = getSeparatorForThousands(cells.find(isAmbiguousNumber) ?? '');
  return separator === fileSeparator || hasWholeAmounts(cells) ? separator : undefined;
}

function listReadings(cell: Cell): Question['options'] {
  return DECIMAL_SEPARATORS.map((separator) => {
    const value = parseNumberCell(cell, AMBIGUOUS_DECIMAL_COUNT, separator) ?? 0;
    const digits = formatFixedPoint(value, AMBIGUOUS_DECIMAL_COUNT).replace('.', '');
    const meaning = separator === getSeparatorForThousands(cell) ? 'miles' : 'decimales';
    return { value: separator, label: `${digits} (separa ${meaning})` };
  });
}

/** The decimal separator of each numeric column that needs one, or a question where none is evident. */
export function detectNumberFormats<Field extends string>(
  { rows, columns, mapping }: Pick<Table<Field>, 'rows' | 'columns' | 'mapping'>,
  fields: readonly FieldDefinition<Field>[],
  answers: Answers | undefined,
) {
  const numericColumns = fields.flatMap((definition) => {
    const column = findColumn({ columns, mapping }, definition.field);
    if (!column || !definition.numberKind) return [];
    return { definition, column, cells: rows.map((row) => row.cells[column.index] ?? '') };
  });
  const allNumericCells = numericColumns.flatMap(({ cells }) => cells);
  const decimalSeparators: Partial<Record<Field, DecimalSeparator>> = {};
  const questions: Question[] = [];

  for (const { definition, column, cells } of numericColumns) {
    const rowIndex = cells.findIndex(isAmbiguousNumber);
    const cell = cells[rowIndex];
    if (cell === undefined) continue;
    const { field } = definition;
    decimalSeparators[field] = inferSeparator(definition, cells, allNumericCells);
    if (decimalSeparators[field]) continue;
    const text = `En la columna «${column.label}», la fila ${rows[rowIndex]?.rowNumber} dice «${cell}». ¿Qué número es?`;
    const options = listReadings(cell);
    const question = createQuestion({ id: `${field}Decimal`, text, options }, answers);
    questions.push(question);
    decimalSeparators[field] = DECIMAL_SEPARATORS.find((value) => value === question.answer);
  }
  return { decimalSeparators, questions };
}
