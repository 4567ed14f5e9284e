import { normalizeHeader } from './headers';
import {
  createQuestion,
  type ColumnMapping,
  type FieldDefinition,
  type Question,
  type TableChoices,
  type TableColumn,
} from './table';

const ATYPICAL_COLUMN_PENALTY = 100;
const EMPTY_COLUMN_PENALTY = 200;

/** Lower is better. Infinity means that the header does not name the field. */
function rankColumn({ index, header, samples }: TableColumn, definition: FieldDefinition): number {
  const normalizedHeader = normalizeHeader(header);
  const rank =
    definition.columnIndexes?.indexOf(index) ??
    definition.headers.findIndex((pattern) => pattern.test(normalizedHeader));
  if (rank < 0) return Infinity;
  if (samples.length === 0) return rank + EMPTY_COLUMN_PENALTY;
  if (rank === 0) return rank;
  const typicalCount = samples.filter((cell) => definition.isTypicalValue?.(cell) ?? true).length;
  return typicalCount * 2 < samples.length ? rank + ATYPICAL_COLUMN_PENALTY : rank;
}

function listBestColumns(columns: TableColumn[], definition: FieldDefinition): TableColumn[] {
  const ranks = columns.map((column) => rankColumn(column, definition));
  const bestRank = Math.min(...ranks);
  return bestRank === Infinity ? [] : columns.filter((_column, index) => ranks[index] === bestRank);
}

/** Proposes a column for each field that the user has not mapped. Earlier fields choose first. */
export function mapColumns<Field extends string>(
  columns: TableColumn[],
  fields: readonly FieldDefinition<Field>[],
  choices: TableChoices<Field>,
) {
  const mapping: ColumnMapping<Field> = { ...choices.mapping };
  const questions: Question[] = [];
  const missingFields: FieldDefinition<Field>[] = [];

  for (const definition of fields) {
    const { field, label } = definition;
    const usedIndexes = Object.values(mapping);
    const freeColumns = columns.filter(({ index }) => !usedIndexes.includes(index));
    const candidates = field in mapping ? [] : listBestColumns(freeColumns, definition);
    if (candidates.length > 1 && definition.asksOnTie) {
      const text = `Hay varias columnas que pueden ser «${label}». ¿Cuál usamos?`;
      const options = candidates.map(({ index, label }) => ({ value: String(index + 1), label }));
      const question = createQuestion({ id: `${field}Column`, text, options }, choices.answers);
      questions.push(question);
      mapping[field] = question.answer ? Number(question.answer) - 1 : null;
    } else {
      mapping[field] ??= candidates[0]?.index ?? null;
      if (definition.isRequired && mapping[field] === null) missingFields.push(definition);
    }
  }
  return { mapping, questions, missingFields };
}
